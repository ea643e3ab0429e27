import {LB_PER_KG} from '../units';

/** The units that a harvest file may be in. */
export const FILE_UNITS = ['lb', 'kg', 't', 'short-ton', 'bu'] as const;
export type FileUnit = (typeof FILE_UNITS)[number];

/** A bare "ton" is 1,000 kg on one farm and 2,000 lb on the next, so it has to be asked about. */
export type WrittenUnit = FileUnit | 'ton';

export const FILE_UNIT_NAMES: Record<FileUnit, string> = {
  lb: 'Pounds (lb)',
  kg: 'Kilograms (kg)',
  t: 'Tonnes (1,000 kg)',
  'short-ton': 'Short tons (2,000 lb)',
  bu: 'Bushels (bu)',
};

export const KG_PER_UNIT: Record<Exclude<FileUnit, 'bu'>, number> = {
  lb: 1 / LB_PER_KG,
  kg: 1,
  t: 1000,
  'short-ton': 2000 / LB_PER_KG,
};

const SPELLINGS: [WrittenUnit, string][] = [
  ['lb', 'lbs?|pounds?'],
  ['kg', 'kgs?|kilos?|kilogram(?:me)?s?'],
  ['t', 't|mt|tonnes?|metric ton(?:ne)?s?'],
  ['short-ton', '(?:short|us) tons?'],
  ['bu', 'bu|bushels?'],
  ['ton', 'tons?|tn'],
];

function unitFinder(
  wrap: (spelling: string) => string,
): (text: string) => WrittenUnit | null {
  const patterns = SPELLINGS.map(
    ([unit, spelling]) => [unit, new RegExp(wrap(spelling), 'i')] as const,
  );
  return text => patterns.find(([, each]) => each.test(text))?.[0] ?? null;
}

const unitAmong = unitFinder(spelling => `(?:^| )(?:${spelling})(?: |$)`);

/** The unit named among the words of a heading. The "56 lb" of "bu at 56 lb" is not it. */
export const unitIn = (words: string): WrittenUnit | null =>
  unitAmong(words.replace(/\d\d ?(lbs?|kg)\b(\/bu\w*)?/, ''));

/** The unit that is the whole of a cell: "lbs." or "(kg)". */
export const unitNamed = unitFinder(
  spelling => `^[\\s([]*(?:${spelling})[\\s.)\\]]*$`,
);

/** The unit that a title row gives to the weights: "All weights in kg". */
export const unitStated = unitFinder(
  spelling => `\\b(?:units?|weights?) (?:are )?(?:in )?(?:${spelling})(?: |$)`,
);

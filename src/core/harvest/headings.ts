import {wordsOf} from './cells';
import {unitIn, unitOfWeights, type FileUnit} from './fileUnits';

/** The position of a column that the file does not have. */
export const NO_COLUMN = -1;

/** Columns that are used when their headings are there. */
const SIDE_HEADINGS = {
  unit: /^(net )?(weight |wt )?(units?( of measure)?|uom|einheit)$/,
  bushelWeight: /\b(bu|bushel) (weight|wt)\b|^(lbs?|kg) ?(\/|per) ?bu/,
  farm: /^farm( name)?$/,
  crop: /^(crop|commodity|grain|product|frucht|kultur)( name| type)?$/,
  time: /\b(time|uhrzeit|zeit|heure|hora)\b/,
  ticket: /^(scale )?(ticket|load)( ?#| no| nr| id| number)?$/,
};

/** `empty` is the cart without its load, where `weight` is the cart with it. */
export type Columns = Record<
  'field' | 'weight' | 'empty' | 'date' | keyof typeof SIDE_HEADINGS,
  number
>;

const FIELD = /\b(field|paddock|parcel|schlag|feld|champ|campo)(s|le|name)?\b/;
const ABOUT_FIELD = /\b(area|acres?|ac|ha|size|total|notes?|yield|weight)\b/;
const NET = /\b(net|nett|netto|neto)(weight|wt|gewicht)?\b/;
const GROSS = /\b(gross|brutto|brut|bruto)(weight|wt|gewicht)?\b/;
const TARE = /\b(tare|tara)(weight|wt|gewicht)?\b/;
const START = /\b(start|starting|begin|beginning|before|initial|full)\b/;
const END = /\b(end|ending|finish|after|final|empty)\b/;
const WEIGHT = /\b(weight|wt|mass|gewicht|poids|peso|amount|quantity|qty)\b/;
const NOT_A_LOAD =
  /[/%$€]|\b(per|test|avg|average|price|moisture|shrink|dockage|capacity|running|cumulative|units?|uom|einheit|date|time)\b/;

/** A weight of the cart with its load, and the one to take from it. */
const PAIRS = [
  [GROSS, TARE],
  [START, END],
];

const pairOf = (words: string): RegExp[] | undefined =>
  PAIRS.find(([full]) => full.test(words) && !NET.test(words));

function fieldRank(words: string): number {
  if (FIELD.test(words) && !ABOUT_FIELD.test(words)) {
    return /#|\b(id|no|nr|number|code)\b/.test(words) ? 2 : 3;
  }
  return /^(name|location|plot|block)$/.test(words) ? 1 : 0;
}

/** Net before any other weight, and a weighed amount before the bushels worked out from it. */
function weightRank(words: string): number {
  const bare = words.replace(/\d ?(lbs?|kg)\/bu\w*/, '');
  if (
    [NOT_A_LOAD, SIDE_HEADINGS.bushelWeight, TARE].some(other =>
      other.test(bare),
    )
  ) {
    return 0;
  }
  const unit = unitIn(words);
  const named = unit || [NET, GROSS, WEIGHT].some(word => word.test(words));
  const rank = NET.test(words)
    ? 7
    : END.test(words)
      ? 1
      : pairOf(words)
        ? 3
        : 5;
  return named ? rank + Number(unit !== 'bu') : 0;
}

function dateRank(words: string): number {
  if (/\b(date|datum|fecha|datetime|timestamp)\b/.test(words)) {
    return /\b(plant|sow|seed|print|export)/.test(words) ? 0 : 2;
  }
  return +/^(day|harvested( at| on)?|time|when|year|season)$/.test(words);
}

export const namesField = (heading: string): boolean =>
  fieldRank(wordsOf(heading)) > 0;

export const namesWeight = (heading: string): boolean =>
  weightRank(wordsOf(heading)) > 0;

export const namesTare = (heading = ''): boolean => TARE.test(wordsOf(heading));

/** Every column that shares the highest rank above zero. */
function best(headings: string[], rank: (words: string) => number): number[] {
  const ranks = headings.map(rank);
  const top = Math.max(1, ...ranks);
  return ranks.flatMap((each, index) => (each === top ? [index] : []));
}

function emptyColumn(headings: string[], weight: number): number {
  const [, empty] = pairOf(headings[weight]) ?? [];
  return headings.findIndex(
    words => empty?.test(words) && !NOT_A_LOAD.test(words),
  );
}

function guessWeight(headings: string[]): number | undefined {
  const columns = best(headings, weightRank);
  const words = headings[columns[0]];
  const units = new Set(columns.map(index => unitIn(headings[index])));
  // "Net lb" and "Net kg" are one weight, but "Wet lb" and "Dry lb" are a choice.
  const alone =
    columns.length === 1 ||
    (units.size === columns.length &&
      !units.has(undefined) &&
      !columns.some(index => /\b(wet|dry)\b/.test(headings[index])));
  const has = (word: RegExp): boolean => headings.some(each => word.test(each));
  // One of a pair without the other holds the cart too; so may a plain weight beside a tare.
  const withCart = pairOf(words)
    ? emptyColumn(headings, columns[0]) === NO_COLUMN
    : !NET.test(words) && has(TARE) && !has(GROSS);
  return alone && !withCart ? columns[0] : undefined;
}

/** `confirm` settles each of the three main columns, given a guess where one is safe. */
export function findColumns(
  headings: string[],
  confirm: (name: 'field' | 'weight' | 'date', guess?: number) => number,
): Columns {
  const words = headings.map(wordsOf);
  const fields = best(words, fieldRank);
  const field = confirm('field', fields.length === 1 ? fields[0] : undefined);
  const weight = confirm('weight', guessWeight(words));
  const date = confirm('date', best(words, dateRank)[0] ?? NO_COLUMN);
  const sides = Object.entries(SIDE_HEADINGS).map(([name, pattern]) => [
    name,
    words.findIndex((each, index) => index !== weight && pattern.test(each)),
  ]);
  const empty = emptyColumn(words, weight);
  return {field, weight, date, empty, ...Object.fromEntries(sides)};
}

/** The unit of a weight column: in its heading, else in the titles, else that of the gross weight. */
export const statedUnit = (
  headings: string[],
  titles: string,
  column: number,
): FileUnit | undefined =>
  unitIn(wordsOf(headings[column])) ??
  unitOfWeights(wordsOf(titles)) ??
  unitIn(headings.map(wordsOf).find(pairOf) ?? '');

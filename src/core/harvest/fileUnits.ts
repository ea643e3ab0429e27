import {TABLES} from '../records/tables';
import {LB_PER_KG} from '../units';
import {readNumber, wordsOf} from './cells';

export const FILE_UNITS = {
  lb: {name: 'Pounds (lb)', kg: 1 / LB_PER_KG, spelling: 'lbs?|pounds?'},
  kg: {name: 'Kilograms (kg)', kg: 1, spelling: 'kgs?|kilo(?:gram(?:me)?)?s?'},
  t: {
    name: 'Tonnes (1,000 kg)',
    kg: 1000,
    spelling: 'm?t|tonnes?|metric tons?',
  },
  'short-ton': {
    name: 'Short tons (2,000 lb)',
    kg: 2000 / LB_PER_KG,
    spelling: '(?:short|us) tons?',
  },
  // 1,000 kg on one farm and 2,000 lb on the next, so it has to be asked about.
  ton: {name: 'Tons', kg: null, spelling: 'tons?|tn'},
  bu: {name: 'Bushels (bu)', kg: null, spelling: 'bu|bushels?'},
};

export type FileUnit = keyof typeof FILE_UNITS;

export const UNIT_KEYS = Object.keys(FILE_UNITS) as FileUnit[];

const findUnit = (
  words: string,
  before: string,
  after = '( |$)',
): FileUnit | undefined =>
  UNIT_KEYS.find(unit =>
    words.match(`${before}(${FILE_UNITS[unit].spelling})${after}`),
  );

/** The unit named among the words of a heading. The "56 lb" of "bu at 56 lb" is not it. */
export const unitIn = (words: string): FileUnit | undefined =>
  findUnit(words.replace(/\d\d ?(lbs?|kg)\b(\/bu\w*)?/, ''), '(^| )');

/** The unit that is the whole of a cell: "lbs." or "(kg)". */
export const unitNamed = (cell: string): FileUnit | undefined =>
  findUnit(wordsOf(cell.toLowerCase()), '^', '$');

/** The unit that a title gives to the weights: "All weights in kg". */
export const unitOfWeights = (title: string): FileUnit | undefined =>
  findUnit(wordsOf(title), '\\b(units?|weights?) (are )?(in )?');

const {min, max} = TABLES.products.bushelWeightKg;
/** No grain weighs this many kilograms a bushel, so a bare figure from here up is pounds. */
const SURELY_POUNDS = 40;
const AMOUNT = '(\\d+(?:[.,]\\d+)? ?(?:lbs?|kg))\\b';
const BUSHEL_STATED = new RegExp(
  `\\bbu(?:shels?)?(?: weight| at| of)?[\\s:=@(]*${AMOUNT}|${AMOUNT} ?(?:/|per) ?bu`,
  'i',
);

/** Reads "56 lb", or "56" under "Bushel weight (lb)". */
export function bushelKgIn(cell: string, heading = ''): number | undefined {
  const {point: amount = 0, suffix = ''} = readNumber(cell) ?? {};
  const unit = unitNamed(suffix) ?? unitIn(wordsOf(heading.replace('/', ' ')));
  const inPounds = unit === 'lb' || amount >= SURELY_POUNDS;
  const kg = unit === 'kg' ? amount : inPounds ? amount / LB_PER_KG : 0;
  return kg >= min && kg <= max ? kg : undefined;
}

/** From words such as "Bushels (56 lb)", if they give just one bushel weight. */
export function statedBushelKg(text: string): number | undefined {
  const match = BUSHEL_STATED.exec(text.normalize('NFKC'));
  const alone = text.match(new RegExp(AMOUNT, 'gi'))?.length === 1;
  return match && alone ? bushelKgIn(match[1] ?? match[2]) : undefined;
}

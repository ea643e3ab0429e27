import type {CsvRow} from '../csv/readCsv';
import {wordsOf} from './cells';
import {unitIn} from './fileUnits';
import type {Ask} from './questions';

/** The position of a column that the file does not have. */
export const NO_COLUMN = -1;

/** Empty for a column that the file or the row does not have. */
export const cellOf = ({cells}: CsvRow, column: number): string =>
  column === NO_COLUMN ? '' : (cells[column]?.trim() ?? '');

/** Columns that are used when their headings are there. */
const SIDE_HEADINGS = {
  unit: /^(net )?(weight |wt )?(units?( of measure)?|uom|einheit)$/,
  bushelWeight: /\b(bu|bushel) (weight|wt)\b|^(lbs?|kg) ?(\/|per) ?bu/,
  farm: /^farm( name)?$/,
  crop: /^(crop|commodity|grain|product|frucht|kultur)( name| type)?$/,
  time: /\b(time|uhrzeit|zeit|heure|hora)\b/,
  ticket: /^(scale )?(ticket|load)( ?#| no| nr| id| number)?$/,
};
const MAIN_LABELS = {field: 'Field names', weight: 'Weights', date: 'Dates'};

type Main = keyof typeof MAIN_LABELS;
/** `empty` is the cart without its load, where `weight` is the cart with it. */
export type Columns = Record<
  Main | 'empty' | keyof typeof SIDE_HEADINGS,
  number
>;

const FIELD = /\b(field|paddock|parcel|schlag|feld|champ|campo)(s|le|name)?\b/;
const ABOUT_FIELD = /\b(area|acres?|ac|ha|size|total|notes?|yield|weight)\b/;
const NET = /\b(net|nett|netto|neto)(weight|wt|gewicht)?\b/;
const GROSS = /\b(gross|brutto|brut|bruto)(weight|wt|gewicht)?\b/;
export const TARE = /\b(tare|tara)(weight|wt|gewicht)?\b/;
const START = /\b(start|starting|begin|beginning|before|initial|full)\b/;
const END = /\b(end|ending|finish|after|final|empty)\b/;
const WEIGHT = /\b(weight|wt|mass|gewicht|poids|peso|amount|quantity|qty)\b/;
const NOT_A_LOAD =
  /[/%$€]|\b(per|test|avg|average|price|moisture|shrink|dockage|capacity|running|cumulative|units?|uom|einheit|date|time|(bu|bushel) (weight|wt))\b/;

/** For a weight of the cart with its load, the heading of the one to take from it. */
export const emptyOf = (words: string): RegExp | false =>
  !NET.test(words) && (GROSS.test(words) ? TARE : START.test(words) && END);

function fieldRank(words: string): number {
  if (FIELD.test(words) && !ABOUT_FIELD.test(words)) {
    return /#|\b(id|no|nr|number|code)\b/.test(words) ? 2 : 3;
  }
  return +/^(name|location|plot|block)$/.test(words);
}

/** Net before any other weight, and a weighed amount before the bushels worked out from it. */
function weightRank(words: string): number {
  const bare = words.replace(/\d ?(lbs?|kg)\/bu\w*/, '');
  const unit = unitIn(words);
  const named = unit || [NET, GROSS, WEIGHT].some(word => word.test(words));
  if (!named || NOT_A_LOAD.test(bare) || TARE.test(bare)) {
    return 0;
  }
  const weighed = unit === 'bu' ? 1 : 2;
  if (END.test(words) && !NET.test(words)) {
    return weighed;
  }
  return weighed + (emptyOf(words) ? 2 : 4) + (NET.test(words) ? 2 : 0);
}

function dateRank(words: string): number {
  if (/\b(date|datum|fecha|datetime|timestamp)\b/.test(words)) {
    return /\b(plant|sow|seed|print|export)/.test(words) ? 0 : 2;
  }
  return +/^(day|harvested( at| on)?|time|when|year|season)$/.test(words);
}

export const namesField = (cell: string): boolean => !!fieldRank(wordsOf(cell));

export const namesWeight = (cell = ''): boolean => !!weightRank(wordsOf(cell));

/** Every column that shares the highest rank above zero. */
function best(headings: string[], rank: (words: string) => number): number[] {
  const ranks = headings.map(rank);
  const top = Math.max(1, ...ranks);
  return ranks.flatMap((each, index) => (each === top ? [index] : []));
}

function emptyColumn(headings: string[], weight: number): number {
  const empty = emptyOf(headings[weight]);
  return headings.findIndex(
    each => empty && empty.test(each) && !NOT_A_LOAD.test(each),
  );
}

function guessWeight(headings: string[]): number | undefined {
  const columns = best(headings, weightRank);
  const rivals = columns.map(index => headings[index]);
  // "Net lb" and "Net kg" are one weight, but "Wet lb" and "Dry lb" are a choice.
  const units = new Set(rivals.flatMap(words => unitIn(words) ?? []));
  const same =
    units.size === rivals.length && !/\b(wet|dry)\b/.test(`${rivals}`);
  // One of a pair without the other holds the cart too; so may a plain weight beside a tare.
  const withCart = emptyOf(rivals[0])
    ? emptyColumn(headings, columns[0]) === NO_COLUMN
    : !NET.test(rivals[0]) &&
      TARE.test(`${headings}`) &&
      !GROSS.test(`${headings}`);
  return (rivals.length === 1 || same) && !withCart ? columns[0] : undefined;
}

export function findColumns(headings: string[], ask: Ask): Columns {
  const confirm = (name: Main, guess?: number): number =>
    ask({
      kind: `${name}-column`,
      label: MAIN_LABELS[name],
      text: `Which column has the ${name}s?`,
      options: [
        ...headings.map((label, value) => ({value, label})),
        ...(name === 'date' ? [{value: NO_COLUMN, label: 'None'}] : []),
      ],
      guess,
    });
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

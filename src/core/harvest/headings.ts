import {wordsOf} from './cells';
import {unitIn, unitOfWeights, type WrittenUnit} from './fileUnits';

/** The position of a column that the file does not have. */
export const NO_COLUMN = -1;

/** The columns that the user confirms, by position. */
export type Columns = Record<'field' | 'weight' | 'date', number>;

/** Columns that are used when their headings are there. */
const SIDE_HEADINGS = {
  tare: /\b(tare|tara)(weight|wt|gewicht)?\b/,
  unit: /^(net )?(weight |wt )?(units?( of measure)?|uom|einheit)$/,
  bushelWeight: /\b(bu|bushel) (weight|wt)\b|^(lbs?|kg) ?(\/|per) ?bu/,
  farm: /^farm( name)?$/,
  crop: /^(crop|commodity|grain|product|frucht|kultur)( name| type)?$/,
  time: /\b(time|uhrzeit|zeit|heure|hora)\b/,
  ticket: /^(scale )?(ticket|load)( ?#| no| nr| id| number)?$/,
};

export type AllColumns = Columns & Record<keyof typeof SIDE_HEADINGS, number>;

const {tare: TARE, bushelWeight: BUSHEL_WEIGHT} = SIDE_HEADINGS;
const FIELD = /\b(field|paddock|parcel|schlag|feld|champ|campo)(s|le|name)?\b/;
const ABOUT_FIELD = /\b(area|acres?|ac|ha|size|total|notes?|yield|weight)\b/;
const NET = /\b(net|nett|netto|neto)(weight|wt|gewicht)?\b/;
const GROSS = /\b(gross|brutto|brut|bruto)(weight|wt|gewicht)?\b/;
const WEIGHT = /\b(weight|wt|mass|gewicht|poids|peso|amount|quantity|qty)\b/;
const UNIT = /\b(units?|uom|einheit)\b/;
const NOT_A_LOAD =
  /[/%$€]|\b(per|test|avg|average|price|moisture|shrink|dockage|capacity|running|cumulative)\b/;

const fieldRank = (words: string): number => {
  if (FIELD.test(words) && !ABOUT_FIELD.test(words)) {
    return /#|\b(id|no|nr|number|code)\b/.test(words) ? 2 : 3;
  }
  return /^(name|location|plot|block)$/.test(words) ? 1 : 0;
};

/** Net before any other weight, and a weighed amount before the bushels worked out from it. */
function weightRank(words: string): number {
  const bare = words.replace(/\d ?(lbs?|kg)\/bu\w*/, '');
  if ([NOT_A_LOAD, BUSHEL_WEIGHT, UNIT, TARE].some(other => other.test(bare))) {
    return 0;
  }
  const unit = unitIn(words);
  const weighed = unit === 'bu' ? 0 : 1;
  if (NET.test(words)) {
    return 5 + weighed;
  }
  if (GROSS.test(words)) {
    return 1 + weighed;
  }
  return WEIGHT.test(words) || unit ? 3 + weighed : 0;
}

const dateRank = (words: string): number => {
  if (/\b(date|datum|fecha|datetime|timestamp)\b/.test(words)) {
    return /\b(plant|sow|seed|print|export)/.test(words) ? 0 : 2;
  }
  return /^(day|harvested( at| on)?|time|when|year|season)$/.test(words)
    ? 1
    : 0;
};

export const namesField = (heading: string): boolean =>
  fieldRank(wordsOf(heading)) > 0;

export const namesWeight = (heading: string): boolean =>
  weightRank(wordsOf(heading)) > 0;

/** Every column that shares the highest rank above zero. */
function bestColumns(
  headings: string[],
  rank: (words: string) => number,
): number[] {
  const ranks = headings.map(rank);
  const best = Math.max(1, ...ranks);
  return ranks.flatMap((each, index) => (each === best ? [index] : []));
}

const only = (columns: number[]): number =>
  columns.length === 1 ? columns[0] : NO_COLUMN;

function guessWeight(headings: string[]): number {
  const best = bestColumns(headings, weightRank);
  const units = new Set(best.map(index => unitIn(headings[index])));
  // "Net lb" and "Net kg" are one weight, but "Wet lb" and "Dry lb" are a choice.
  const oneWeight =
    units.size === best.length &&
    !units.has(null) &&
    !best.some(index => /\b(wet|dry)\b/.test(headings[index]));
  const column = oneWeight ? best[0] : only(best);
  if (column === NO_COLUMN || NET.test(headings[column])) {
    return column;
  }
  const hasTare = headings.some(words => TARE.test(words));
  const hasGross = headings.some(words => GROSS.test(words));
  // A gross weight without its tare holds the cart too; so may a plain weight beside a tare.
  const unsure = GROSS.test(headings[column]) ? !hasTare : hasTare && !hasGross;
  return unsure ? NO_COLUMN : column;
}

/** Gives no column where no guess is safe. */
export function guessColumns(headings: string[]): Columns {
  const words = headings.map(wordsOf);
  return {
    field: only(bestColumns(words, fieldRank)),
    weight: guessWeight(words),
    date: bestColumns(words, dateRank)[0] ?? NO_COLUMN,
  };
}

/** The tare is among them only when the chosen weight is a gross one. */
export function allColumns(headings: string[], chosen: Columns): AllColumns {
  const words = headings.map(wordsOf);
  const columns = {...chosen} as AllColumns;
  for (const [name, pattern] of Object.entries(SIDE_HEADINGS)) {
    columns[name as keyof AllColumns] = words.findIndex(
      (each, index) => index !== chosen.weight && pattern.test(each),
    );
  }
  return GROSS.test(words[chosen.weight])
    ? columns
    : {...columns, tare: NO_COLUMN};
}

/** The unit of a weight column: in its heading, else in the titles, else that of the gross weight. */
export function statedUnit(
  {headings, titles}: {headings: string[]; titles: string},
  column: number,
): WrittenUnit | null {
  const words = headings.map(wordsOf);
  return (
    unitIn(words[column] ?? '') ??
    unitOfWeights(wordsOf(titles)) ??
    unitIn(words.find(each => GROSS.test(each)) ?? '')
  );
}

import {unitIn} from './fileUnits';

/** Columns by position. One is missing where no guess is safe. */
export interface ColumnGuesses {
  fieldColumn?: number;
  weightColumn?: number;
  dateColumn: number | null;
}

/** Columns that are used when their headings are there. */
export interface SideColumns {
  /** Set when the weight column is a gross weight. */
  tare: number | null;
  unit: number | null;
  bushelWeight: number | null;
  farm: number | null;
  crop: number | null;
  time: number | null;
  ticket: number | null;
}

/** "NetWeight_lb" and "Net weight (lb)" both become "net weight lb". */
export const wordsOf = (heading: string): string =>
  heading
    .normalize('NFKC')
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[\s_\-.,:;()[\]*]+/g, ' ')
    .trim();

const FIELD = /\b(field|paddock|parcel|schlag|feld|champ|campo)(s|le|name)?\b/;
const ABOUT_FIELD = /\b(area|acres?|ac|ha|size|total|notes?|yield|weight)\b/;
const NET = /\b(net|nett|netto|neto)(weight|wt|gewicht)?\b/;
const GROSS = /\b(gross|brutto|brut|bruto)(weight|wt|gewicht)?\b/;
const TARE = /\b(tare|tara)(weight|wt|gewicht)?\b/;
const WEIGHT = /\b(weight|wt|mass|gewicht|poids|peso|amount|quantity|qty)\b/;
const UNIT = /\b(units?|uom|einheit)\b/;
const BUSHEL_WEIGHT = /\b(bu|bushel) (weight|wt)\b|^(lbs?|kg) ?(\/|per) ?bu/;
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

export const namesGross = (heading: string): boolean =>
  GROSS.test(wordsOf(heading));

/** Every column that shares the highest rank above zero. */
function bestColumns(
  headings: string[],
  rank: (words: string) => number,
): number[] {
  const ranks = headings.map(rank);
  const best = Math.max(1, ...ranks);
  return ranks.flatMap((each, index) => (each === best ? [index] : []));
}

const only = (columns: number[]): number | undefined =>
  columns.length === 1 ? columns[0] : undefined;

function guessWeight(headings: string[]): number | undefined {
  const best = bestColumns(headings, weightRank);
  const units = new Set(best.map(index => unitIn(headings[index])));
  // "Net lb" and "Net kg" are one weight, but "Wet lb" and "Dry lb" are a choice.
  const oneWeight =
    units.size === best.length &&
    !units.has(null) &&
    !best.some(index => /\b(wet|dry)\b/.test(headings[index]));
  const column = oneWeight ? best[0] : only(best);
  if (column === undefined || NET.test(headings[column])) {
    return column;
  }
  const hasTare = headings.some(words => TARE.test(words));
  const hasGross = headings.some(words => GROSS.test(words));
  // A gross weight without its tare holds the cart too; so may a plain weight beside a tare.
  const unsure = GROSS.test(headings[column]) ? !hasTare : hasTare && !hasGross;
  return unsure ? undefined : column;
}

export function guessColumns(headings: string[]): ColumnGuesses {
  const words = headings.map(wordsOf);
  return {
    fieldColumn: only(bestColumns(words, fieldRank)),
    weightColumn: guessWeight(words),
    dateColumn: bestColumns(words, dateRank)[0] ?? null,
  };
}

export function sideColumns(headings: string[], weight: number): SideColumns {
  const words = headings.map(wordsOf);
  const find = (pattern: RegExp): number | null => {
    const index = words.findIndex(each => pattern.test(each));
    return index < 0 || index === weight ? null : index;
  };
  return {
    tare: GROSS.test(words[weight]) ? find(TARE) : null,
    unit: find(/^(net )?(weight |wt )?(units?( of measure)?|uom|einheit)$/),
    bushelWeight: find(BUSHEL_WEIGHT),
    farm: find(/^farm( name)?$/),
    crop: find(/^(crop|commodity|grain|product|frucht|kultur)( name| type)?$/),
    time: find(/\b(time|uhrzeit|zeit|heure|hora)\b/),
    ticket: find(/^(scale )?(ticket|load)( ?#| no| nr| id| number)?$/),
  };
}

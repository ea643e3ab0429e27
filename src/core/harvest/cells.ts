import {numberReadings, splitAmount} from '../units';

/** A cell's value in each way of writing it. One that makes sense in one way only has that value for both. */
export type Readings<Way extends string> = Record<Way, number> & {proves?: Way};

/** The way that a column is written in, unless its cells prove none or both. */
export function provenWay<Way extends string>(
  cells: (Readings<Way> | null)[],
): Way | undefined {
  const proofs = new Set(cells.map(cell => cell?.proves));
  proofs.delete(undefined);
  return proofs.size === 1 ? [...proofs][0] : undefined;
}

export type DecimalMark = 'point' | 'comma';

export interface WrittenNumber extends Readings<DecimalMark> {
  /** What follows the number, such as "lb". */
  suffix: string;
}

/** Digits alone, or a spreadsheet's 1.25E+04. */
const PLAIN = /^\d+(?:(?:[.,]\d+)?e[+-]?\d+)?$/i;

/** Null for a cell that holds no number of zero or more. */
export function readNumber(cell: string): WrittenNumber | null {
  if (PLAIN.test(cell)) {
    const value = Number(cell.replace(',', '.'));
    return {point: value, comma: value, suffix: ''};
  }
  const {digits, suffix} = splitAmount(cell.normalize('NFKC'));
  const [larger, smaller = larger] = numberReadings(digits);
  if (!(larger >= 0) || suffix.startsWith('-')) {
    return null;
  }
  const marks = digits.replace(/[^.,]/g, '');
  if (smaller < larger) {
    return marks === '.'
      ? {point: smaller, comma: larger, suffix}
      : {point: larger, comma: smaller, suffix};
  }
  // The last mark is the decimal one, unless it comes twice.
  const decimal = /(^|[^.])\.$|,,$/.test(marks) ? 'point' : 'comma';
  const proves = marks ? decimal : undefined;
  return {point: larger, comma: larger, suffix, proves};
}

/** False for a blank, or a rule such as "-----". */
export const hasContent = (cell: string): boolean => /[^\s\-=_*+]/.test(cell);

/** A name as it is shown. */
export const tidyName = (cell: string): string =>
  cell.normalize('NFC').replace(/\s+/g, ' ').trim();

/** The same for names that differ in case, spacing or a final full stop. "1 12" and "11 2" stay apart. */
export const nameKey = (name: string): string =>
  name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—]/g, '-')
    .replace(/(\d)\s+(?=\d)/g, '$1_')
    .replace(/[\s\u200B\uFEFF]/g, '')
    .replace(/\.$/, '');

/** "NetWeight_lb" and "Net weight (lb)" both become "net weight lb". */
export const wordsOf = (heading: string): string =>
  heading
    .normalize('NFKC')
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[\s_\-.,:;()[\]*]+/g, ' ')
    .trim();

/** Names, dates and units repeat down a file, so each is read once. */
export function remembering<Value, Key = string>(
  read: (key: Key) => Value,
): (key: Key) => Value {
  const seen = new Map<Key, Value>();
  return key => {
    let value = seen.get(key);
    if (value === undefined) {
      value = read(key);
      seen.set(key, value);
    }
    return value;
  };
}

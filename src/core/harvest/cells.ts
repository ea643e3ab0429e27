import {numberReadings, splitAmount} from '../units';

export type DecimalMark = 'point' | 'comma';

/** What a cell's number is under each decimal mark; null where it cannot be read that way. */
export interface WrittenNumber extends Record<DecimalMark, number | null> {
  /** What follows the number, such as "lb". */
  suffix: string;
}

/** Digits alone, or a spreadsheet's 1.25E+04. */
const PLAIN = /^\d+(?:(?:[.,]\d+)?e[+-]?\d+)?$/i;

const certain = (value: number, suffix = ''): WrittenNumber => ({
  point: value,
  comma: value,
  suffix,
});

/** Null for a cell that holds no number of zero or more. */
export function readNumber(cell: string): WrittenNumber | null {
  if (PLAIN.test(cell)) {
    return certain(Number(cell.replace(',', '.')));
  }
  const {digits, suffix} = splitAmount(cell.normalize('NFKC'));
  const [larger, smaller] = numberReadings(digits);
  if (!(larger >= 0) || suffix.startsWith('-')) {
    return null;
  }
  const lastMark = digits.match(/[.,](?=[^.,]*$)/)?.[0];
  if (!lastMark) {
    return certain(larger, suffix);
  }
  // A mark that comes twice can only be a thousands separator.
  const once = digits.indexOf(lastMark) === digits.lastIndexOf(lastMark);
  const asDecimal = once ? (smaller ?? larger) : null;
  const asThousands = once && smaller === undefined ? null : larger;
  return lastMark === '.'
    ? {point: asDecimal, comma: asThousands, suffix}
    : {point: asThousands, comma: asDecimal, suffix};
}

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

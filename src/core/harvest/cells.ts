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

export const MARKS = ['point', 'comma'] as const;
export type DecimalMark = (typeof MARKS)[number];

/** `suffix` is what follows the number, such as "lb". */
export type WrittenNumber = Readings<DecimalMark> & {suffix: string};

/** Digits alone, or a spreadsheet's 1.25E+04. */
const PLAIN = /^-?\d+(?:(?:[.,]\d+)?e[+-]?\d+)?$/i;
/** A ledger's (40) and 40- are both -40. */
const LEDGER_MINUS = /^\s*(?:\((\d.*)\)|(\d.*)-)\s*$/;

export function readNumber(cell: string): WrittenNumber | null {
  if (PLAIN.test(cell)) {
    const value = Number(cell.replace(',', '.'));
    return {point: value, comma: value, suffix: ''};
  }
  const {digits, suffix} = splitAmount(
    cell.normalize('NFKC').replace(LEDGER_MINUS, '-$1$2'),
  );
  const [large, small] = numberReadings(digits);
  const marks = digits.replace(/[^.,]/g, '');
  if (small !== undefined) {
    const [point, comma] = marks === '.' ? [small, large] : [large, small];
    return {point, comma, suffix};
  }
  // The last mark is the decimal one, unless it comes twice.
  const decimal = /(^|[^.])\.$|,,$/.test(marks) ? 'point' : 'comma';
  const proves = marks ? decimal : undefined;
  return large === undefined
    ? null
    : {point: large, comma: large, suffix, proves};
}

/** False for a blank, or a rule such as "-----". */
export const hasContent = (cell: string): boolean => /[^\s\-=_*+]/.test(cell);

/** A name as it is shown. */
export const tidyName = (cell: string): string =>
  cell.normalize('NFC').replace(/\s+/g, ' ').trim();

/** "NetWeight_lb" and "Net weight (lb)" both become "net weight lb". */
export const wordsOf = (heading: string): string =>
  heading
    .normalize('NFKC')
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[\s_\-.,:;()[\]*]+/g, ' ')
    .trim();

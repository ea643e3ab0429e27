import {readNumber, type DecimalMark} from './cells';
import type {FileUnit} from './fileUnits';
import type {Sheet} from './sheet';

type Readings<Way extends string> = Record<Way, number | null>;

/** The one way in which every cell that can be read only one way is written, if there is one. */
export function provenWay<Way extends string>(
  cells: (Readings<Way> | null)[],
  first: Way,
  second: Way,
): Way | undefined {
  const onlyFirst = cells.some(cell => cell && cell[second] === null);
  const onlySecond = cells.some(cell => cell && cell[first] === null);
  if (onlyFirst === onlySecond) {
    return undefined;
  }
  return onlyFirst ? first : second;
}

/** A cell's only reading, or else the one in the given way. Undefined when that is needed and not known. */
export function pickReading<Way extends string>(
  cell: Readings<Way>,
  first: Way,
  second: Way,
  way: Way | undefined,
): number | undefined {
  if (cell[first] === cell[second] || cell[second] === null) {
    return cell[first]!;
  }
  if (cell[first] === null) {
    return cell[second]!;
  }
  return way && cell[way]!;
}

/**
 * For a weight such as 12,340 where no other weight settles the matter. The file's other numbers or its
 * separator suggest a mark, which is taken only if it also makes a believable load.
 */
export function likelyMark(
  {rows, separator}: Sheet,
  written: string,
  unit: FileUnit,
): DecimalMark | undefined {
  const numbers = rows.slice(0, 200).flatMap(row => row.cells.map(readNumber));
  const byHabit = separator === ',' || (separator === '\t' && unit === 'lb');
  const mark =
    provenWay(numbers, 'point', 'comma') ?? (byHabit ? 'point' : undefined);
  const hasDecimals = written.includes(mark === 'point' ? '.' : ',');
  const believable =
    unit === 'bu' || hasDecimals === (unit === 't' || unit === 'short-ton');
  return believable ? mark : undefined;
}

import type {CsvRow} from '../csv/readCsv';
import {
  hasContent,
  nameKey,
  readNumber,
  remembering,
  tidyName,
  type WrittenNumber,
} from './cells';
import {readDay, splitDateTime, type WrittenDay} from './dates';
import {unitNamed, type WrittenUnit} from './fileUnits';
import {namesWeight, NO_COLUMN, type AllColumns} from './headings';
import type {Sheet} from './sheet';
import {isSummary, SUMMARY_LABEL, totalsFinder} from './totalsRows';

/** A load as it is written, with no choice between readings made yet. */
export interface Entry {
  row: CsvRow;
  field: {name: string; key: string};
  weight: WrittenNumber;
  tare: WrittenNumber | null;
  unit: WrittenUnit | null;
  day: WrittenDay | null;
  time: string;
}

export interface LeftOutRow {
  row: CsvRow;
  reason: string;
  /** It may be a load, so the user has to agree to leaving it out. */
  unreadable: boolean;
}

const TOTALS_ROW = 'is a totals row';
const SPLIT_NUMBER = /^\d+,\d+(\.\d+)?$/;
const SPLIT_THOUSANDS = /^\d{1,3},\d{3}(\.\d+)?$/;

/** Empty for a column that the file or the row does not have. */
export const cellOf = ({cells}: CsvRow, column: number): string =>
  column === NO_COLUMN ? '' : (cells[column] ?? '');

function weightFault(written: string): string {
  if (!written) {
    return 'has no weight';
  }
  return /^[-−(]\s*\d|\d-$/.test(written)
    ? `has a weight below zero (${written})`
    : `has "${written}" where a weight should be`;
}

/** Makes a function that gives a row's entry, or what is wrong with the row. */
function rowReader(
  {rows, headings}: Sheet,
  columns: AllColumns,
): (row: CsvRow) => Entry | string {
  const fieldOf = remembering(cell => ({
    name: tidyName(cell),
    key: nameKey(cell),
    summary: SUMMARY_LABEL.test(cell),
  }));
  const numberOf = remembering(readNumber);
  const unitOf = remembering(unitNamed);
  const dayOf = remembering(readDay);
  const widths = rows.slice(0, 99).map(row => row.cells.length);
  const usualWidth = widths.sort((a, b) => a - b)[
    Math.ceil(widths.length / 2) - 1
  ];

  /** An unquoted 12,340 or "Smith, North" pushes the row's other cells out of their columns. */
  const isShifted = ({cells}: CsvRow): boolean =>
    cells.length > headings.length &&
    (cells.length > usualWidth ||
      (cells[cells.length - 1] === '' ? SPLIT_THOUSANDS : SPLIT_NUMBER).test(
        `${cells[columns.weight]},${cells[columns.weight + 1]}`,
      ));

  return row => {
    if (isShifted(row)) {
      return 'has more cells than there are headings';
    }
    const weight = numberOf(cellOf(row, columns.weight));
    if (!weight) {
      return weightFault(cellOf(row, columns.weight).trim());
    }
    const field = fieldOf(cellOf(row, columns.field));
    const {date, time} = splitDateTime(cellOf(row, columns.date));
    const day = dayOf(date);
    if (
      field.summary ||
      (!field.key && isSummary(row)) ||
      (!day && SUMMARY_LABEL.test(row.cells[0]))
    ) {
      return TOTALS_ROW;
    }
    const tare = numberOf(cellOf(row, columns.tare));
    if (!tare && columns.tare !== NO_COLUMN) {
      return 'has no tare to take from its gross weight';
    }
    const unitText = weight.suffix || cellOf(row, columns.unit).trim();
    const unit = unitOf(unitText);
    if (unitText && !unit) {
      return `is in "${unitText}", which is not lb, kg, t or bu`;
    }
    if (!day && date.trim()) {
      return `has "${cellOf(row, columns.date).trim()}" where a date should be`;
    }
    return {row, field, weight, tare, unit, day, time};
  };
}

/** Why a row that could not be read is not a load at all, if it is not. */
function whyHarmless(
  row: CsvRow,
  weight: string,
  width: number,
): string | null {
  const {cells} = row;
  const alone = cells.filter(cell => cell.trim()).length === 1;
  const isNote =
    /^\s*(#|\/\/) /.test(cells[0]) ||
    (alone && !weight.trim() && (cells.length === 1 || width > 2));
  if (isSummary(row)) {
    return TOTALS_ROW;
  }
  return isNote ? 'is a note with no weight' : null;
}

const startsTable = ({cells}: CsvRow): boolean =>
  !/\d/.test(cells.join()) &&
  cells.filter(cell => cell.trim()).length > 1 &&
  cells.some(cell => !unitNamed(cell) && namesWeight(cell));

/** Tells loads from everything else in the table. Only rows with nothing in them go unreported. */
export function readEntries(
  sheet: Sheet,
  columns: AllColumns,
): {entries: Entry[]; leftOut: LeftOutRow[]} {
  const {rows, headings} = sheet;
  const readings = rows.map(rowReader(sheet, columns));
  const isTotal = totalsFinder(
    readings.some(entry => typeof entry !== 'string' && entry.day),
  );
  const repeatsHeadings = (row: CsvRow): boolean =>
    [columns.field, columns.weight].every(column => {
      const key = nameKey(cellOf(row, column));
      return key !== '' && nameKey(headings[column]).startsWith(key);
    });

  const entries: Entry[] = [];
  const leftOut: LeftOutRow[] = [];
  // A summary under the loads, or a second export, may have other columns or units.
  let inOtherTable = false;
  rows.forEach((row, index) => {
    const entry = readings[index];
    if (typeof entry !== 'string' && !inOtherTable) {
      if (isTotal(entry)) {
        leftOut.push({row, reason: TOTALS_ROW, unreadable: false});
      } else if (entry.field.key) {
        entries.push(entry);
      } else {
        leftOut.push({row, reason: 'has no field name', unreadable: true});
      }
    } else if (repeatsHeadings(row)) {
      inOtherTable = false;
      leftOut.push({row, reason: 'repeats the headings', unreadable: false});
    } else if (row.cells.some(hasContent)) {
      inOtherTable ||= startsTable(row);
      const weight = cellOf(row, columns.weight);
      const reason = whyHarmless(row, weight, headings.length);
      const fault = inOtherTable
        ? 'belongs to a table with other headings'
        : String(entry);
      leftOut.push({row, reason: reason ?? fault, unreadable: !reason});
    }
  });
  return {entries, leftOut};
}

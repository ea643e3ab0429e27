import type {CsvRow} from '../csv/readCsv';
import {
  nameKey,
  readNumber,
  remembering,
  tidyName,
  type WrittenNumber,
} from './cells';
import {readDay, readMinute, splitDateTime, type WrittenDay} from './dates';
import {unitNamed, type WrittenUnit} from './fileUnits';
import {namesWeight, type SideColumns} from './headings';
import type {Sheet} from './sheet';

export interface ChosenColumns extends SideColumns {
  field: number;
  weight: number;
  date: number | null;
}

/** A row that may be a load, with what is written in it and no choice between readings made yet. */
export interface Entry {
  row: CsvRow;
  field: {name: string; key: string};
  weight: WrittenNumber;
  tare: WrittenNumber | null;
  unit: WrittenUnit | null;
  day: WrittenDay | null;
  minute: number | null;
}

export interface LeftOutRow {
  row: CsvRow;
  reason: string;
  /** It may be a load, so the user has to agree to leaving it out. */
  unreadable: boolean;
}

export const TOTALS_ROW = 'is a totals row';

const SUMMARY_LABEL =
  /^\s*(?:(?:grand|sub|field)[ -]?)?(?:total[es]?|totaal|sum|summe|gesamt|all fields|average|avg|mean|count|number of loads)[\s:.]*$/i;
export const TOTAL_WORD = /\b(?:grand |sub-?)?totals?\b(?: for\b)?:?/i;
const SPLIT_NUMBER = /^\d+,\d+(\.\d+)?$/;
const SPLIT_THOUSANDS = /^\d{1,3},\d{3}(\.\d+)?$/;
const HAS_CONTENT = /[^\s\-=_*+]/;

function usualWidth(rows: CsvRow[]): number {
  const widths = rows.slice(0, 99).map(row => row.cells.length);
  return widths.sort((a, b) => a - b)[Math.floor((widths.length - 1) / 2)];
}

/** Tells loads from everything else in the table. Only rows with nothing in them go unreported. */
export function readEntries(
  {rows, headings}: Sheet,
  columns: ChosenColumns,
): {entries: Entry[]; leftOut: LeftOutRow[]} {
  const fieldOf = remembering(cell => ({
    name: tidyName(cell),
    key: nameKey(cell),
    summary: SUMMARY_LABEL.test(cell),
  }));
  const numberOf = remembering(readNumber);
  const unitOf = remembering(unitNamed);
  const dayOf = remembering(cell => (cell.trim() ? readDay(cell) : null));
  const minuteOf = remembering(readMinute);
  const width = Math.max(headings.length, usualWidth(rows));
  const entries: Entry[] = [];
  const leftOut: LeftOutRow[] = [];

  /** An unquoted 12,340 or "Smith, North" pushes the row's other cells out of their columns. */
  const isShifted = (cells: string[]): boolean =>
    cells.length > width ||
    (cells.length > headings.length &&
      (cells[cells.length - 1] === '' ? SPLIT_THOUSANDS : SPLIT_NUMBER).test(
        `${cells[columns.weight]},${cells[columns.weight + 1]}`,
      ));

  /** The entry, or what is wrong with the row. */
  const read = (row: CsvRow): Entry | string => {
    const {cells} = row;
    const cell = (column: number | null): string =>
      column === null ? '' : (cells[column] ?? '');
    const field = fieldOf(cell(columns.field));
    if (isShifted(cells)) {
      return 'has more cells than there are headings';
    }
    const weight = numberOf(cell(columns.weight));
    if (!weight) {
      return weightFault(cell(columns.weight).trim());
    }
    if (field.summary || (!field.key && isSummary(cells))) {
      return TOTALS_ROW;
    }
    const tare = columns.tare === null ? null : numberOf(cell(columns.tare));
    if (columns.tare !== null && !tare) {
      return 'has no tare to take from its gross weight';
    }
    const unitText = weight.suffix || cell(columns.unit).trim();
    const unit = unitText ? unitOf(unitText) : null;
    if (unitText && !unit) {
      return `is in "${unitText}", which is not lb, kg, t or bu`;
    }
    const dateTime = splitDateTime(cell(columns.date));
    const day = dayOf(dateTime[0]);
    if (day && !day['day-first'] && !day['month-first']) {
      return `has "${cell(columns.date).trim()}" where a date should be`;
    }
    if (columns.field > 0 && !day && SUMMARY_LABEL.test(cells[0])) {
      return TOTALS_ROW;
    }
    const time = dateTime[1] || cell(columns.time);
    const minute = time ? minuteOf(time) : null;
    return {row, field, weight, tare, unit, day, minute};
  };

  /** Why a row that could not be read is not a load at all, if it is not. */
  const harmless = ({cells}: CsvRow): string | null => {
    if (isSummary(cells)) {
      return TOTALS_ROW;
    }
    const hasWeight = !!cells[columns.weight]?.trim();
    const alone = cells.filter(each => each.trim()).length === 1;
    const isNote =
      /^\s*(#|\/\/) /.test(cells[0]) ||
      (alone && !hasWeight && (cells.length === 1 || headings.length > 2));
    return isNote ? 'is a note with no weight' : null;
  };

  const repeatsHeadings = ({cells}: CsvRow): boolean =>
    [columns.field, columns.weight].every(column => {
      const key = nameKey(cells[column] ?? '');
      return key !== '' && nameKey(headings[column]).startsWith(key);
    });

  // A summary under the loads, or a second export, may have other columns or units.
  let inOtherTable = false;
  for (const row of rows) {
    const entry = read(row);
    if (typeof entry !== 'string' && !inOtherTable) {
      entries.push(entry);
    } else if (repeatsHeadings(row)) {
      inOtherTable = false;
      leftOut.push({row, reason: 'repeats the headings', unreadable: false});
    } else if (HAS_CONTENT.test(row.cells.join(''))) {
      inOtherTable ||= startsTable(row);
      const reason = harmless(row);
      const fault = inOtherTable
        ? 'belongs to a table with other headings'
        : String(entry);
      leftOut.push({row, reason: reason ?? fault, unreadable: !reason});
    }
  }
  return {entries, leftOut};
}

/** Where two farms each have a "North", the names become "North (Hill)" and "North (River)". */
export function tellFarmsApart(entries: Entry[], column: number | null): void {
  if (column === null) {
    return;
  }
  const keyOf = remembering(nameKey);
  const farmOf = ({row}: Entry): string => row.cells[column] ?? '';
  const farms = new Map<string, Set<string>>();
  for (const entry of entries) {
    const seen = farms.get(entry.field.key) ?? new Set();
    farms.set(entry.field.key, seen.add(keyOf(farmOf(entry))));
  }
  farms.forEach(seen => seen.delete(''));
  for (const entry of entries) {
    if (farms.get(entry.field.key)!.size > 1) {
      const name = `${entry.field.name} (${farmOf(entry).trim() || 'no farm'})`;
      entry.field = {name, key: keyOf(name)};
    }
  }
}

const startsTable = ({cells}: CsvRow): boolean =>
  !/\d/.test(cells.join()) &&
  cells.filter(cell => cell.trim()).length > 1 &&
  cells.some(cell => !unitNamed(cell) && namesWeight(cell));

const isSummary = (cells: string[]): boolean =>
  cells.some(cell => SUMMARY_LABEL.test(cell));

function weightFault(written: string): string {
  if (!written) {
    return 'has no weight';
  }
  return /^[-−(]\s*\d|\d-$/.test(written)
    ? `has a weight below zero (${written})`
    : `has "${written}" where a weight should be`;
}

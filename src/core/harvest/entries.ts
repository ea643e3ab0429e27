import {remembering} from '../collections';
import type {CsvRow} from '../csv/readCsv';
import {nameKey} from '../forms/search';
import {hasContent, readNumber, tidyName, type WrittenNumber} from './cells';
import {readDay, splitDateTime} from './dates';
import {unitNamed, type FileUnit} from './fileUnits';
import {namesWeight, NO_COLUMN, type Columns} from './headings';
import type {LeftOutRow} from './questions';
import type {Sheet} from './sheet';

/** A load as it is written, with no choice between readings made yet. */
export interface Entry {
  row: CsvRow;
  name: string;
  weight: WrittenNumber;
  empty: WrittenNumber | null;
  unit?: FileUnit;
  date: string;
  time: string;
}

const TOTALS_ROW = 'is a totals row';
const SUMMARY_LABEL =
  /^\s*(?:(?:grand|sub|field)[ -]?)?(?:total[es]?|totaal|sum|summe|gesamt|all fields|average|avg|mean|count|number of loads)[\s:.]*$/i;
const TOTAL_WORD = /\b(?:grand |sub-?)?totals?\b(?: for\b)?:?/i;
const SPLIT_NUMBER = /^-?\d+,\d+(\.\d+)?$/;
const SPLIT_THOUSANDS = /^-?\d{1,3},\d{3}(\.\d+)?$/;
/** A total of unrounded loads differs a little from the sum of the rounded ones. */
const ROUNDING_SHARE = 0.001;
const LEAP_YEAR = 2000;

/** Empty for a column that the file or the row does not have. */
export const cellOf = ({cells}: CsvRow, column: number): string =>
  column === NO_COLUMN ? '' : (cells[column]?.trim() ?? '');

const isSummary = ({cells}: CsvRow): boolean =>
  cells.some(cell => SUMMARY_LABEL.test(cell));

/** Makes a function that gives a row's entry, or what is wrong with the row. */
function rowReader(
  {rows, headings}: Sheet,
  columns: Columns,
): (row: CsvRow) => Entry | string {
  const [nameOf, numberOf] = [remembering(tidyName), remembering(readNumber)];
  const unitOf = remembering(unitNamed);
  const isDate = remembering(date => !!readDay(date, LEAP_YEAR));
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
    const written = cellOf(row, columns.weight);
    const weight = numberOf(written);
    const empty = numberOf(cellOf(row, columns.empty));
    const name = nameOf(cellOf(row, columns.field));
    const [date, time] = splitDateTime(cellOf(row, columns.date));
    const unitText = weight?.suffix || cellOf(row, columns.unit);
    const unit = unitText ? unitOf(unitText) : undefined;
    if (isShifted(row)) {
      return 'has more cells than there are headings';
    }
    if (!weight) {
      return written
        ? `has "${written}" where a weight should be`
        : 'has no weight';
    }
    if (
      name
        ? SUMMARY_LABEL.test(name) ||
          (!isDate(date) && SUMMARY_LABEL.test(row.cells[0]))
        : isSummary(row)
    ) {
      return TOTALS_ROW;
    }
    if (!empty && columns.empty !== NO_COLUMN) {
      return `has no weight under "${headings[columns.empty]}"`;
    }
    if (unitText && !unit) {
      return `is in "${unitText}", which is not lb, kg, t or bu`;
    }
    return date && !isDate(date)
      ? `has "${cellOf(row, columns.date)}" where a date should be`
      : {row, name, weight, empty, unit, date, time};
  };
}

/**
 * Fed a file's entries in order, tells the totals that a plain label does not give away: "North total", a sum
 * with no name, or a field's undated sum under its dated loads. A field that is called "Total Acres" stays a field.
 */
function totalsFinder(fileIsDated: boolean): (entry: Entry) => boolean {
  const keyOf = remembering(name => nameKey(name.replace(TOTAL_WORD, '')));
  const nothing = (): number[] => [0, 0];
  const sumFor = remembering(nothing);
  let [whole, stretch] = [nothing(), nothing()];

  return ({name, weight, date, row}) => {
    const readings = [Math.abs(weight.point), Math.abs(weight.comma)];
    const isSum = (sums: number[]): boolean =>
      sums.some(
        (sum, way) => Math.abs(readings[way] - sum) < sum * ROUNDING_SHARE,
      );
    const ofField = sumFor(keyOf(name));
    const lacksDate = fileIsDated && !date;
    const isTotal =
      name && !TOTAL_WORD.test(name)
        ? lacksDate && isSum(ofField)
        : (row.cells.some(cell => TOTAL_WORD.test(cell)) &&
            (lacksDate || !name || ofField[0] > 0)) ||
          (!date && (isSum(stretch) || isSum(whole)));
    if (isTotal) {
      stretch = nothing();
    } else {
      for (const sums of TOTAL_WORD.test(name)
        ? [whole, stretch]
        : [whole, stretch, ofField]) {
        sums[0] += readings[0];
        sums[1] += readings[1];
      }
    }
    return isTotal;
  };
}

const isNote = ({cells}: CsvRow, weight: string, width: number): boolean =>
  /^\s*(#|\/\/) /.test(cells[0]) ||
  (cells.filter(cell => cell.trim()).length === 1 &&
    !weight &&
    (cells.length === 1 || width > 2));

const startsTable = ({cells}: CsvRow): boolean =>
  !/\d/.test(cells.join()) &&
  cells.filter(cell => cell.trim()).length > 1 &&
  cells.some(cell => !unitNamed(cell) && namesWeight(cell));

/** Tells loads from rows that are none, and from rows that may be loads but cannot be read. Only empty rows go unreported. */
export function readEntries(
  sheet: Sheet,
  columns: Columns,
): {entries: Entry[]; others: LeftOutRow[]; unreadable: LeftOutRow[]} {
  const {rows, headings} = sheet;
  const readings = rows.map(rowReader(sheet, columns));
  const isTotal = totalsFinder(
    readings.some(entry => typeof entry !== 'string' && entry.date),
  );
  const repeatsHeadings = (row: CsvRow): boolean =>
    [columns.field, columns.weight].every(column => {
      const key = nameKey(cellOf(row, column));
      return key !== '' && nameKey(headings[column]).startsWith(key);
    });

  const entries: Entry[] = [];
  const [others, unreadable]: LeftOutRow[][] = [[], []];
  // A summary under the loads, or a second export, may have other columns or units.
  let inOtherTable = false;
  rows.forEach((row, index) => {
    const entry = readings[index];
    if (typeof entry !== 'string' && !inOtherTable) {
      if (isTotal(entry)) {
        others.push({row, reason: TOTALS_ROW});
      } else if (entry.name) {
        entries.push(entry);
      } else {
        unreadable.push({row, reason: 'has no field name'});
      }
    } else if (repeatsHeadings(row)) {
      inOtherTable = false;
      others.push({row, reason: 'repeats the headings'});
    } else if (row.cells.some(hasContent)) {
      inOtherTable ||= startsTable(row);
      if (isSummary(row)) {
        others.push({row, reason: TOTALS_ROW});
      } else if (isNote(row, cellOf(row, columns.weight), headings.length)) {
        others.push({row, reason: 'is a note with no weight'});
      } else {
        const reason = inOtherTable
          ? 'belongs to a table with other headings'
          : String(entry);
        unreadable.push({row, reason});
      }
    }
  });
  return {entries, others, unreadable};
}

import {remembering} from '../collections';
import type {CsvRow} from '../csv/readCsv';
import {nameKey} from '../forms/search';
import {
  hasContent,
  MARKS,
  readNumber,
  tidyName,
  type DecimalMark,
  type WrittenNumber,
} from './cells';
import {cellOf, namesWeight, NO_COLUMN, type Columns} from './columns';
import {readAnyDay, splitDateTime} from './dates';
import {unitNamed, type FileUnit} from './fileUnits';
import type {LeftOutRow} from './questions';
import type {Sheet} from './sheet';

/** A load as it is written, with no choice between readings made yet. */
export interface Entry {
  row: CsvRow;
  name: string;
  date: string;
  time: string;
  weight: WrittenNumber;
  empty: WrittenNumber | null;
  unit?: FileUnit;
}

const TOTALS = 'is a totals row';
const HEADINGS = 'repeats the headings';
const NOTE = 'is a note with no weight';

/** It may be a load, so it is left out only if the user agrees. */
export const isUnreadable = ({reason}: LeftOutRow): boolean =>
  ![TOTALS, HEADINGS, NOTE].includes(reason);

const SUMMARY_LABEL =
  /^\s*(?:(?:grand|sub|field)[ -]?)?(?:total[es]?|totaal|sum|summe|gesamt|all fields|average|avg|mean|count|number of loads)[\s:.]*$/i;
const TOTAL_WORD = /\b(?:grand |sub-?)?totals?\b(?: for\b)?:?/i;
const SPLIT_NUMBER = /^-?\d+,\d+(\.\d+)?$/;
const SPLIT_THOUSANDS = /^-?\d{1,3},\d{3}(\.\d+)?$/;
/** A total of unrounded loads differs a little from the sum of the rounded ones. */
const ROUNDING_SHARE = 0.001;

const isSummary = ({cells}: CsvRow): boolean =>
  cells.some(cell => SUMMARY_LABEL.test(cell));

/** Makes a function that gives a row's entry, or what is wrong with the row. */
function rowReader(
  {rows, headings}: Sheet,
  columns: Columns,
): (row: CsvRow) => Entry | string {
  const [nameOf, numberOf] = [remembering(tidyName), remembering(readNumber)];
  const unitOf = remembering(unitNamed);
  const [isDate, split] = [remembering(readAnyDay), remembering(splitDateTime)];
  const isLabel = remembering(cell => SUMMARY_LABEL.test(cell));
  const widths = rows.slice(0, 99).map(row => row.cells.length);
  widths.sort((a, b) => b - a);
  const usualWidth = widths[Math.floor(widths.length / 2)];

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
    const {date, time} = split(cellOf(row, columns.date));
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
    const labelled = isLabel(name) || (!isDate(date) && isLabel(row.cells[0]));
    if (name ? labelled : isSummary(row)) {
      return TOTALS;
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

type Sum = Record<DecimalMark, number>;

const isSum = (weight: Sum, sum: Sum): boolean =>
  MARKS.some(
    mark => Math.abs(Math.abs(weight[mark]) / sum[mark] - 1) < ROUNDING_SHARE,
  );

/**
 * Fed a file's entries in order, tells the totals that a plain label does not give away: "North total", a sum
 * with no name, or a field's undated sum under its dated loads. A field that is called "Total Acres" stays a field.
 */
function totalsFinder(fileIsDated: boolean): (entry: Entry) => boolean {
  const nothing = (): Sum => ({point: 0, comma: 0});
  const sumFor = remembering(nothing);
  const sumOf = remembering(name =>
    sumFor(nameKey(name.replace(TOTAL_WORD, ''))),
  );
  let [whole, stretch] = [nothing(), nothing()];

  return ({name, weight, date, row}) => {
    const ofField = sumOf(name);
    const lacksDate = fileIsDated && !date;
    const isPlain = name && !TOTAL_WORD.test(name);
    const isTotal = isPlain
      ? lacksDate && isSum(weight, ofField)
      : (TOTAL_WORD.test(`${row.cells}`) &&
          (lacksDate || !name || ofField.point > 0)) ||
        (!date && (isSum(weight, stretch) || isSum(weight, whole)));
    if (isTotal) {
      stretch = nothing();
    } else {
      (isPlain ? [whole, stretch, ofField] : [whole, stretch]).forEach(sum => {
        sum.point += Math.abs(weight.point);
        sum.comma += Math.abs(weight.comma);
      });
    }
    return isTotal;
  };
}

/** Tells loads from rows that are none, or cannot be read. Only empty rows go unreported. */
export function readEntries(
  sheet: Sheet,
  columns: Columns,
): {entries: Entry[]; leftOut: LeftOutRow[]} {
  const {rows, headings} = sheet;
  const readings = rows.map(rowReader(sheet, columns));
  const isTotal = totalsFinder(readings.some(each => (each as Entry).date));
  // A summary under the loads, or a second export, may have other columns or units.
  let inOtherTable = false;

  const reasonFor = (row: CsvRow, fault: string): string => {
    const filled = row.cells.filter(cell => cell.trim());
    const repeatsHeadings = [columns.field, columns.weight].every(column => {
      const key = nameKey(cellOf(row, column));
      return key !== '' && nameKey(headings[column]).startsWith(key);
    });
    const startsTable =
      filled.length > 1 &&
      !/\d/.test(`${filled}`) &&
      filled.some(cell => !unitNamed(cell) && namesWeight(cell));
    const isNote =
      /^\s*(#|\/\/) /.test(row.cells[0]) ||
      (filled.length === 1 &&
        !cellOf(row, columns.weight) &&
        (row.cells.length === 1 || headings.length > 2));
    inOtherTable = !repeatsHeadings && (inOtherTable || startsTable);
    if (repeatsHeadings) {
      return HEADINGS;
    }
    if (isSummary(row) || isNote) {
      return isSummary(row) ? TOTALS : NOTE;
    }
    return inOtherTable ? 'belongs to a table with other headings' : fault;
  };

  const leftOut: LeftOutRow[] = [];
  const entries = readings.filter((entry, index): entry is Entry => {
    const row = rows[index];
    if (typeof entry === 'string' || inOtherTable) {
      if (row.cells.some(hasContent)) {
        leftOut.push({row, reason: reasonFor(row, String(entry))});
      }
      return false;
    }
    const reason = isTotal(entry) ? TOTALS : !entry.name && 'has no field name';
    if (reason) {
      leftOut.push({row, reason});
    }
    return !reason;
  });
  return {entries, leftOut};
}

import {readCsv, splitLines, type CsvRow} from '../csv/readCsv';
import {hasContent, readNumber, tidyName} from './cells';
import {namesField, namesWeight} from './columns';
import {unitNamed} from './fileUnits';

export const MAX_FILE_MB = 10;
const MAX_LINES = 100_000;
const MAX_LINE_LENGTH = 5000;
const HEADING_SEARCH_LINES = 60;
const SEPARATORS = ['\t', ';', '|', ','];
const SAVE_AS_CSV = 'Open it in a spreadsheet and save it as "CSV UTF-8".';

/** A harvest file's table, found under whatever titles it has. */
export interface Sheet {
  separator: string;
  headings: string[];
  rows: CsvRow[];
  /** All the text above the headings. */
  titles: string;
}

const filled = ({cells}: CsvRow): string[] => cells.filter(hasContent);

const hasNumber = ({cells}: CsvRow): boolean =>
  cells.some(cell => readNumber(cell)?.suffix === '');

const isHeadingRow = (row: CsvRow): boolean =>
  !hasNumber(row) &&
  filled(row).length > 1 &&
  row.cells.some(namesField) &&
  row.cells.some(namesWeight);

/** "Gross, Tare, Net" under "Weight", or a row of units. */
const continuesHeadings = (row: CsvRow, above: CsvRow): boolean =>
  !row.cells.some(readNumber) &&
  row.cells.join().toLowerCase() !== above.cells.join().toLowerCase() &&
  row.cells.some((cell, index) =>
    unitNamed(cell)
      ? namesWeight(above.cells[index])
      : namesWeight(cell) || /^\s*(lbs?|kg)\b/.test(cell),
  );

const hasWeight = ({cells}: CsvRow, headings: CsvRow): boolean =>
  cells.some(
    (cell, index) => readNumber(cell) && namesWeight(headings.cells[index]),
  );

/** The last row of headings above the first load; the rows above that are titles. */
function findHeadings(top: CsvRow[]): number {
  let found = -1;
  for (const [index, row] of top.entries()) {
    if (isHeadingRow(row)) {
      found = index;
    } else if (found >= 0 && hasWeight(row, top[found])) {
      break;
    }
  }
  return found;
}

/** For headings that are not known words: the first row as wide as the table, which may be a load. */
function findTableTop(top: CsvRow[]): number {
  const widths = top.map(row => filled(row).length).sort((a, b) => a - b);
  const usual = widths[Math.floor(widths.length / 2)];
  return usual > 1 ? top.findIndex(row => filled(row).length >= usual) : -1;
}

function findSeparator(lines: string[]): string | undefined {
  // Quotes only balance under the right separator, and titles need no unquoting to be told from headings.
  const top = lines
    .slice(0, HEADING_SEARCH_LINES)
    .map(line => line.replace(/"/g, ''));
  return (
    SEPARATORS.find(each => findHeadings(readCsv(top, each)) >= 0) ??
    SEPARATORS.find(each => findTableTop(readCsv(top, each)) >= 0)
  );
}

function toLines(text: string): string[] {
  if (/^(PK[^\w\s]{2}|%PDF|\s*<)/.test(text) || text.includes('\x1A\uFFFD')) {
    throw new Error(
      `This is a spreadsheet or a document, not a CSV file. ${SAVE_AS_CSV}`,
    );
  }
  if (text.includes('\uFFFD') || text.includes('\0')) {
    throw new Error(`This file is not UTF-8 text. ${SAVE_AS_CSV}`);
  }
  const lines = splitLines(text);
  if (lines.length > MAX_LINES + 1) {
    throw new Error(
      'This file has over 100,000 lines. Split it, and import each part.',
    );
  }
  const long = lines.findIndex(line => line.length > MAX_LINE_LENGTH);
  if (long >= 0) {
    throw new Error(
      `Line ${long + 1} has over 5,000 characters, so this is not a list of loads. ${SAVE_AS_CSV}`,
    );
  }
  return lines;
}

export function readSheet(text: string): Sheet {
  const lines = toLines(text);
  const separator = findSeparator(lines);
  const all = separator ? readCsv(lines, separator) : [];
  const top = all.slice(0, HEADING_SEARCH_LINES);
  const known = findHeadings(top);
  const start = known >= 0 ? known : findTableTop(top);
  if (!separator || start < 0) {
    throw new Error(
      'This file has no table of loads. It needs a column of field names and a column of weights.',
    );
  }
  const [first, second] = all.slice(start, start + 2);
  const headingRows = hasNumber(first)
    ? []
    : second && continuesHeadings(second, first)
      ? [first, second]
      : [first];
  const rows = all.slice(start + headingRows.length);
  if (!rows.some(row => filled(row).length > 0)) {
    throw new Error('This file has headings but no loads under them.');
  }
  return {
    separator,
    headings: first.cells.map(
      (_, index) =>
        tidyName(headingRows.map(row => row.cells[index]).join(' ')) ||
        `Column ${index + 1}`,
    ),
    rows,
    titles: top
      .slice(0, start)
      .flatMap(row => row.cells)
      .join(' '),
  };
}

/** For use before any of the file is read. */
export function checkSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_MB * 1_000_000) {
    throw new Error(
      `This file is over ${MAX_FILE_MB} MB. Export a shorter period, or split the file, and import each part.`,
    );
  }
}

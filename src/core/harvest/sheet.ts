import {readCsv, splitLines, type CsvRow} from '../csv/readCsv';
import {hasContent, readNumber, tidyName} from './cells';
import {namesField, namesWeight} from './columns';
import {unitNamed} from './fileUnits';

export const MAX_FILE_MB = 10;
const MAX_LINES = 100_000;
const MAX_LINE_LENGTH = 5000;
/** The headings are looked for in so many. */
const TOP_LINES = 60;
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

const filled = ({cells}: CsvRow): number => cells.filter(hasContent).length;

const hasNumber = ({cells}: CsvRow): boolean =>
  cells.some(cell => readNumber(cell)?.suffix === '');

/** "Gross, Tare, Net" under "Weight", or a row of units. */
const continuesHeadings = (row: CsvRow, above: CsvRow): boolean =>
  !row.cells.some(readNumber) &&
  row.cells.join().toLowerCase() !== above.cells.join().toLowerCase() &&
  row.cells.some((cell, index) =>
    unitNamed(cell)
      ? namesWeight(above.cells[index])
      : namesWeight(cell) || /^\s*(lbs?|kg)\b/.test(cell),
  );

/** The last row of headings above the first load; the rows above that are titles. */
function findHeadings(top: CsvRow[]): CsvRow | undefined {
  let found: CsvRow | undefined;
  for (const row of top) {
    const {cells} = row;
    if (
      cells.some(namesField) &&
      cells.some(namesWeight) &&
      filled(row) > 1 &&
      !hasNumber(row)
    ) {
      found = row;
    } else if (
      found?.cells.some(
        (above, at) => namesWeight(above) && readNumber(cells[at] ?? ''),
      )
    ) {
      break;
    }
  }
  return found;
}

/** For headings that are not known words: the first row as wide as the table, which may be a load. */
function findTableTop(top: CsvRow[]): CsvRow | undefined {
  const usual = top.map(filled).sort((a, b) => a - b)[
    Math.floor(top.length / 2)
  ];
  return top.find(row => usual > 1 && filled(row) >= usual);
}

/** Why the text is no list of loads, if it is not. */
function objectionTo(text: string, lines: string[]): string | false {
  const long = lines.findIndex(line => line.length > MAX_LINE_LENGTH);
  if (/^(PK[^\w\s]{2}|%PDF|\s*<)/.test(text) || text.includes('\x1A\uFFFD')) {
    return `This is a spreadsheet or a document, not a CSV file. ${SAVE_AS_CSV}`;
  }
  if (text.includes('\uFFFD') || text.includes('\0')) {
    return `This file is not UTF-8 text. ${SAVE_AS_CSV}`;
  }
  if (lines.length > MAX_LINES + 1) {
    return 'This file has over 100,000 lines. Split it, and import each part.';
  }
  return (
    long >= 0 &&
    `Line ${long + 1} has over 5,000 characters, so this is not a list of loads. ${SAVE_AS_CSV}`
  );
}

export function readSheet(text: string): Sheet {
  const lines = splitLines(text);
  const objection = objectionTo(text, lines);
  if (objection) {
    throw new Error(objection);
  }
  // Quotes only balance under the right separator, and titles need no unquoting to be told from headings.
  const bare = lines.slice(0, TOP_LINES).map(line => line.replace(/"/g, ''));
  const separator =
    SEPARATORS.find(each => findHeadings(readCsv(bare, each))) ??
    SEPARATORS.find(each => findTableTop(readCsv(bare, each)));
  const rows = separator ? readCsv(lines, separator) : [];
  const top = rows.slice(0, TOP_LINES);
  const first = findHeadings(top) ?? findTableTop(top);
  if (!separator || !first) {
    throw new Error(
      'This file has no table of loads. It needs a column of field names and a column of weights.',
    );
  }
  const titles = rows.splice(0, rows.indexOf(first)).flatMap(row => row.cells);
  const depth = rows[1] && continuesHeadings(rows[1], first) ? 2 : 1;
  const over = rows.splice(0, hasNumber(first) ? 0 : depth);
  if (!rows.some(filled)) {
    throw new Error('This file has headings but no loads under them.');
  }
  const headings = first.cells.map(
    (_, at) =>
      tidyName(over.map(row => row.cells[at]).join(' ')) || `Column ${at + 1}`,
  );
  return {separator, headings, rows, titles: titles.join(' ')};
}

/** For use before any of the file is read. */
export function checkSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_MB * 1_000_000) {
    throw new Error(
      `This file is over ${MAX_FILE_MB} MB. Export a shorter period, or split the file, and import each part.`,
    );
  }
}

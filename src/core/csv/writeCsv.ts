export type CsvValue = string | number | null;

const FORMULA_START = /^[=+\-@\t\r]/;
const NEEDS_QUOTES = /[",;\t\r\n]/;

/** A leading apostrophe keeps a spreadsheet from running a name as a formula. */
function textCell(text: string): string {
  const safe = FORMULA_START.test(text) ? `'${text}` : text;
  return NEEDS_QUOTES.test(safe) ? `"${safe.replace(/"/g, '""')}"` : safe;
}

const cell = (value: CsvValue): string =>
  typeof value === 'string' ? textCell(value) : String(value ?? '');

/** Excel needs the BOM to read accents as UTF-8. */
export const writeCsv = (rows: CsvValue[][]): string =>
  `\uFEFF${rows.map(row => `${row.map(cell).join(',')}\r\n`).join('')}`;

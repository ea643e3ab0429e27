export interface CsvRow {
  /** The line of the file on which the row starts, from 1. */
  line: number;
  cells: string[];
}

/** A quoted cell that runs over more lines than this has lost its closing quote. */
const MAX_ROW_LINES = 50;

/** Splits off the BOM and line ends of any kind. */
export const splitLines = (text: string): string[] =>
  text.replace(/^\uFEFF/, '').split(/\r\n?|\n/);

/** Reads RFC 4180 rows, leaving out empty lines. A line break inside a cell becomes \n. */
export function readCsv(lines: string[], separator: string): CsvRow[] {
  const quotedCell = RegExp(
    `[${separator}] *"([^"]*(?:""[^"]*)*)" *(?=[${separator}]|$)`,
  );
  // A line break outside quotes also means that an opening quote was never closed.
  const unclosed = RegExp(`\n|[${separator}] *"[^"]*(?:""[^"]*)*$`);

  /** Null when a quoted cell is still open. A quote in the middle of a cell is part of its text. */
  const cellsOf = (text: string): string[] | null => {
    const parts = (separator + text).split(quotedCell);
    const cells: string[] = [];
    for (let at = 0; at < parts.length; at++) {
      if (at % 2) {
        cells.push(parts[at].replaceAll('""', '"'));
      } else if (parts[at] && unclosed.test(parts[at])) {
        return null;
      } else if (parts[at]) {
        cells.push(...parts[at].slice(1).split(separator));
      }
    }
    return cells;
  };

  const rows: CsvRow[] = [];
  for (let index = 0; index < lines.length; index++) {
    const line = index + 1;
    let text = lines[index];
    let cells = text.includes('"') ? cellsOf(text) : text.split(separator);
    while (!cells) {
      if (++index === lines.length || index - line >= MAX_ROW_LINES) {
        throw new Error(
          `Line ${line} opens a quote (") that is never closed. Remove or close it, and save the file again.`,
        );
      }
      text += `\n${lines[index]}`;
      cells = cellsOf(text);
    }
    if (text) {
      rows.push({line, cells});
    }
  }
  return rows;
}

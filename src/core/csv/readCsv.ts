export interface CsvRow {
  /** The line of the file on which the row starts, from 1. */
  line: number;
  cells: string[];
}

/** A quoted cell with its padding, or else a plain one; then the separator, unless the row ends. */
function cellPattern(separator: string): RegExp {
  const end = `([${separator}]|$)`;
  return new RegExp(
    ` *"([^"]*(?:""[^"]*)*)" *${end}|([^${separator}]*)${end}`,
    'y',
  );
}

const OPEN_QUOTE = /^ *"[^"]*(?:""[^"]*)*$/;

/** Null when the text ends inside a quoted cell. A quote in the middle of a cell is part of its text. */
function splitQuoted(text: string, pattern: RegExp): string[] | null {
  const cells: string[] = [];
  pattern.lastIndex = 0;
  for (;;) {
    const match = pattern.exec(text)!;
    const quoted = match[1];
    if (quoted === undefined) {
      // A line break outside quotes means that an opening quote was never closed.
      if (
        match[3].includes('\n') ||
        (match[3].includes('"') && OPEN_QUOTE.test(text.slice(match.index)))
      ) {
        return null;
      }
      cells.push(match[3]);
    } else {
      cells.push(quoted.includes('"') ? quoted.replace(/""/g, '"') : quoted);
    }
    if (!match[2] && !match[4]) {
      return cells;
    }
  }
}

/** A quoted cell that runs over more lines than this has lost its closing quote. */
const MAX_ROW_LINES = 50;

/** Splits off the BOM and line ends of any kind. */
export const splitLines = (text: string): string[] =>
  text.replace(/^\uFEFF/, '').split(text.includes('\r') ? /\r\n?|\n/ : '\n');

/** Reads RFC 4180 rows, leaving out empty lines. A line break inside a cell becomes \n. */
export function readCsv(lines: string[], separator: string): CsvRow[] {
  const pattern = cellPattern(separator);
  const rows: CsvRow[] = [];
  for (let index = 0; index < lines.length; index++) {
    const line = index + 1;
    let text = lines[index];
    if (text === '') {
      continue;
    }
    let cells = text.includes('"')
      ? splitQuoted(text, pattern)
      : text.split(separator);
    while (!cells) {
      index++;
      if (index === lines.length || index - line >= MAX_ROW_LINES) {
        throw new Error(
          `Line ${line} opens a quote (") that is never closed. Remove or close it, and save the file again.`,
        );
      }
      text += `\n${lines[index]}`;
      cells = splitQuoted(text, pattern);
    }
    rows.push({line, cells});
  }
  return rows;
}

import type {CsvRow} from '../csv/readCsv';

export interface LeftOutRow {
  row: CsvRow;
  reason: string;
}

/** One thing that has to be settled to read a file. `kind` is also the command's option. */
export interface Question<Value = unknown> {
  kind: string;
  label: string;
  text: string;
  options: {value: Value; label: string}[];
  /** What the file itself says, where that is safe to go by. */
  guess?: Value;
  crop?: string;
  rows?: LeftOutRow[];
}

/** Gives the answer, or throws if there is none yet. */
export type Ask = <Value>(question: Question<Value>) => Value;

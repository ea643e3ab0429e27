import type {DecimalMark} from './cells';
import type {DateOrder} from './dates';
import type {LeftOutRow} from './entries';
import {FILE_UNIT_NAMES, FILE_UNITS, type FileUnit} from './fileUnits';

/** What the user has said about a file. Each is needed only where the file leaves it open. */
export interface Answers {
  fieldColumn?: number;
  weightColumn?: number;
  /** Null reads the file as having no dates. */
  dateColumn?: number | null;
  /** For weights that have no unit in their own row. */
  unit?: FileUnit;
  ton?: 't' | 'short-ton';
  decimalMark?: DecimalMark;
  dateOrder?: DateOrder;
  /** By the crop's `nameKey`; the entry under '' serves every other crop. */
  bushelWeightsKg?: Map<string, number>;
  skipUnreadable?: boolean;
  /** For loads that have no date. */
  season?: number;
}

export interface Choice {
  label: string;
  detail?: string;
  answer: Answers;
}

export type ChoiceKind = Exclude<
  keyof Answers,
  'bushelWeightsKg' | 'skipUnreadable'
>;

export interface ChoiceQuestion {
  kind: ChoiceKind;
  text: string;
  choices: Choice[];
  /** The answer that the file suggests, for the user to confirm. */
  guess?: Answers;
}

export type Question =
  | ChoiceQuestion
  | {kind: 'bushelWeightsKg'; text: string; cropKey: string}
  | {kind: 'skipUnreadable'; text: string; rows: LeftOutRow[]};

const COLUMN_SUBJECTS = {
  fieldColumn: 'field names',
  weightColumn: 'net weights',
  dateColumn: 'harvest dates',
};

export function askColumn(
  kind: keyof typeof COLUMN_SUBJECTS,
  headings: string[],
  examples: string[],
): ChoiceQuestion {
  const choices: Choice[] = headings.map((label, index) => ({
    label,
    detail: examples[index]?.trim(),
    answer: {[kind]: index},
  }));
  if (kind === 'dateColumn') {
    choices.push({label: 'No dates', answer: {dateColumn: null}});
  }
  return {
    kind,
    text: `Which column has the ${COLUMN_SUBJECTS[kind]}?`,
    choices,
  };
}

export const askUnit = (heading: string): ChoiceQuestion => ({
  kind: 'unit',
  text: `What unit is "${heading}" in?`,
  choices: FILE_UNITS.map(unit => ({
    label: FILE_UNIT_NAMES[unit],
    answer: {unit},
  })),
});

export const askTon = (): ChoiceQuestion => ({
  kind: 'ton',
  text: 'Which tons are these weights in?',
  choices: (['t', 'short-ton'] as const).map(ton => ({
    label: FILE_UNIT_NAMES[ton],
    answer: {ton},
  })),
});

export function askDecimalMark(line: number, written: string): ChoiceQuestion {
  const [whole, rest] = written.match(/\d+/g) ?? [];
  const decimal: DecimalMark = written.includes('.') ? 'point' : 'comma';
  return {
    kind: 'decimalMark',
    text: `Line ${line} has "${written}". Which number is that?`,
    choices: (['point', 'comma'] as const).map(decimalMark => ({
      label:
        decimalMark === decimal
          ? `${whole} and ${rest}/1000`
          : `${whole}${rest}`,
      detail: `The decimal mark is a ${decimalMark}`,
      answer: {decimalMark},
    })),
  };
}

export const askDateOrder = (
  line: number,
  written: string,
): ChoiceQuestion => ({
  kind: 'dateOrder',
  text: `Line ${line} is dated "${written}". Which comes first, the day or the month?`,
  choices: [
    {label: 'Day first', answer: {dateOrder: 'day-first'}},
    {label: 'Month first', answer: {dateOrder: 'month-first'}},
  ],
});

export const askBushelWeight = (crop: string, cropKey: string): Question => ({
  kind: 'bushelWeightsKg',
  text: `What does a bushel of ${crop || 'this crop'} weigh?`,
  cropKey,
});

export const askSkipUnreadable = (rows: LeftOutRow[]): Question => ({
  kind: 'skipUnreadable',
  text:
    rows.length === 1
      ? 'One row cannot be read. Import without it?'
      : `${rows.length} rows cannot be read. Import without them?`,
  rows,
});

const SEASONS_OFFERED = 10;

export const askSeason = (thisSeason: number): ChoiceQuestion => ({
  kind: 'season',
  text: 'Which season are the undated loads from?',
  choices: Array.from({length: SEASONS_OFFERED}, (_, back) => ({
    label: String(thisSeason - back),
    answer: {season: thisSeason - back},
  })),
});

export const describeLeftOut = ({row, reason}: LeftOutRow): string =>
  `Line ${row.line} ${reason}.`;

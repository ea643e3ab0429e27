import {formatDate} from '../units';
import type {DecimalMark} from './cells';
import type {DateOrder, WrittenDay} from './dates';
import type {LeftOutRow} from './entries';
import {FILE_UNITS, type FileUnit} from './fileUnits';

/** What the user has said about a file. Each is needed only where the file leaves it open. */
export interface Answers {
  /** For weights that have no unit in their own row. */
  unit?: FileUnit;
  ton?: FileUnit;
  decimalMark?: DecimalMark;
  dateOrder?: DateOrder;
  /** For loads that have no date. */
  season?: number;
  /** By the crop's `nameKey`; the entry under '' serves every other crop. */
  bushelWeightsKg?: Map<string, number>;
  skipUnreadable?: boolean;
}

export interface ChoiceQuestion {
  kind: 'unit' | 'ton' | 'decimalMark' | 'dateOrder' | 'season';
  text: string;
  choices: {value: string | number; label: string; detail?: string}[];
}

export type Question =
  | ChoiceQuestion
  | {kind: 'bushelWeightsKg'; text: string; crop: string; cropKey: string}
  | {kind: 'skipUnreadable'; text: string; rows: LeftOutRow[]};

export const UNIT_CHOICES = Object.entries(FILE_UNITS).map(
  ([value, {name}]) => ({value: value as FileUnit, label: name}),
);

export const askUnit = (heading: string): Question => ({
  kind: 'unit',
  text: `What unit is "${heading}" in?`,
  choices: UNIT_CHOICES,
});

export const ASK_TON: Question = {
  kind: 'ton',
  text: 'Which tons are these weights in?',
  choices: UNIT_CHOICES.filter(({label}) => /ton/i.test(label)),
};

export function askDecimalMark(line: number, written: string): Question {
  const [whole, rest] = written.match(/\d+/g)!;
  return {
    kind: 'decimalMark',
    text: `Line ${line} has "${written}". Which number is that?`,
    choices: ['point', 'comma'].map(value => ({
      value,
      label: written.includes(value === 'point' ? '.' : ',')
        ? `${whole} and ${rest}/1000`
        : whole + rest,
      detail: `The decimal mark is a ${value}`,
    })),
  };
}

export const askDateOrder = (
  line: number,
  written: string,
  day: WrittenDay,
): Question => ({
  kind: 'dateOrder',
  text: `Line ${line} is dated "${written}". Which day is that?`,
  choices: (['day-first', 'month-first'] as const).map(value => ({
    value,
    label: formatDate(day[value]),
  })),
});

export const askSeason = (thisSeason: number): Question => ({
  kind: 'season',
  text: 'Which season are the undated loads from?',
  choices: Array.from({length: 10}, (_, back) => ({
    value: thisSeason - back,
    label: String(thisSeason - back),
  })),
});

export const askBushelWeight = (crop: string, cropKey: string): Question => ({
  kind: 'bushelWeightsKg',
  text: `What does a bushel of ${crop || 'this crop'} weigh?`,
  crop,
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

import type {CsvRow} from '../csv/readCsv';
import {formatDate, formatNumber, LB_PER_KG} from '../units';
import type {DecimalMark} from './cells';
import type {DateOrder, WrittenDay} from './dates';
import {FILE_UNITS, type FileUnit} from './fileUnits';
import {NO_COLUMN} from './headings';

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

const range = (from: number, count: number): number[] =>
  Array.from({length: count}, (_, step) => from + step);

export const whichColumn = (
  name: 'field' | 'weight' | 'date',
  headings: string[],
): Question<number> => ({
  kind: `${name}-column`,
  label: {field: 'Field names', weight: 'Weights', date: 'Dates'}[name],
  text: `Which column has the ${name}s?`,
  options: [
    ...headings.map((label, value) => ({value, label})),
    ...(name === 'date' ? [{value: NO_COLUMN, label: 'None'}] : []),
  ],
});

export const whichUnit = (heading: string): Question<FileUnit> => ({
  kind: 'unit',
  label: 'Unit',
  text: `What unit is "${heading}" in?`,
  options: Object.entries(FILE_UNITS).map(([value, {name}]) => ({
    value: value as FileUnit,
    label: name,
  })),
});

export const WHICH_TON: Question<FileUnit> = {
  kind: 'ton',
  label: 'Tons',
  text: 'Which tons are these weights in?',
  options: whichUnit('').options.filter(({label}) => label.includes(',000')),
};

/** The answer is in kg. Every trade bushel is a whole number of pounds, from grass seed's 14 up. */
export function whichBushel(crop: string, guess?: number): Question<number> {
  const trade = range(14, 57).map(lb => lb / LB_PER_KG);
  return {
    kind: 'bushel-weight',
    label: `Bushel of ${crop || 'this crop'}`,
    text: `What does a bushel of ${crop || 'this crop'} weigh?`,
    crop,
    guess,
    options: [...new Set([guess ?? trade[0], ...trade])].map(value => ({
      value,
      label: `${formatNumber(value * LB_PER_KG, 1)} lb (${formatNumber(value, 1)} kg)`,
    })),
  };
}

export const whichMark = (
  line: number,
  written: string,
): Question<DecimalMark> => ({
  kind: 'decimal-mark',
  label: 'Numbers',
  text: `Line ${line} has "${written}". Which number is that?`,
  options: (['point', 'comma'] as const).map(value => ({
    value,
    label: written.includes(value === 'point' ? '.' : ',')
      ? written.replace(/[.,](\d+)/, ' and $1/1000')
      : written.replace(/[.,]/, ''),
  })),
});

export const whichOrder = (
  line: number,
  written: string,
  day: WrittenDay,
): Question<DateOrder> => ({
  kind: 'date-order',
  label: 'Date order',
  text: `Line ${line} is dated "${written}". Which day is that?`,
  options: (['day-first', 'month-first'] as const).map(value => ({
    value,
    label: formatDate(day[value]),
  })),
});

export const whichSeason = (thisSeason: number): Question<number> => ({
  kind: 'season',
  label: 'Season',
  text: 'Which season are the loads with no year from?',
  options: range(thisSeason - 9, 10)
    .reverse()
    .map(value => ({value, label: String(value)})),
});

export const whetherToSkip = (rows: LeftOutRow[]): Question<true> => ({
  kind: 'skip-unreadable',
  label: 'Unreadable rows',
  text:
    rows.length === 1
      ? 'One row cannot be read. Import without it?'
      : `${rows.length} rows cannot be read. Import without them?`,
  options: [{value: true, label: 'Leave out'}],
  rows,
});

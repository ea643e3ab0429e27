import {remembering} from '../collections';
import type {EpochMs} from '../records/types';
import {dateReadings, formatDate} from '../units';
import {provenWay, type Readings} from './cells';
import type {Ask} from './questions';

const ORDERS = ['day-first', 'month-first'] as const;
type DateOrder = (typeof ORDERS)[number];

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\W+/i;
const TWO_SMALL_NUMBERS = /^(\d{1,2})\W+\d{1,2}\b/;
const TIME = /(\d{1,2}):(\d\d)[\d:.\s]*([ap]?)/i;
const SPREADSHEET_DAY_OF_1970 = 25569;
/** Digi-Star scales write 27 October 2026 as 27OC26. */
const DIGI_STAR_MONTHS = 'JA FE MR AP MY JN JL AU SE OC NO DE'.split(' ');

/** A load known only by its season is filed in the middle of it, at midnight. One with a date is filed at noon. */
const undatedIn = (season: number): EpochMs => new Date(season, 6, 1).getTime();

export const isUndated = (at: EpochMs): boolean =>
  at === undatedIn(new Date(at).getFullYear());

/** "3 Oct 2026 to 9 Oct 2026", or "2026" for undated loads. */
export function describeDays(from: EpochMs, to: EpochMs): string {
  const days = [from, to].map(at =>
    isUndated(at) ? new Date(at).getFullYear() : formatDate(at),
  );
  return [...new Set(days)].join(' to ');
}

const dayWords = (date: Date): string => date.toDateString().slice(4);

/** Spells out 27OC26, 20261003, a spreadsheet's day number, or seconds or milliseconds since 1970. */
const spellOut = (text: string): string =>
  text
    .replace(/^(\d\d?)([A-Z]{2})(\d\d)$/, (_, day, month, year) =>
      [`20${year}`, DIGI_STAR_MONTHS.indexOf(month) + 1, day].join('-'),
    )
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/^(\d{5})(?:[.,]\d+)?$/, (_, day) =>
      dayWords(new Date(1970, 0, day - SPREADSHEET_DAY_OF_1970 + 1)),
    )
    .replace(/^(\d{10})(?:\d{3}|[.,]\d+)?$/, (_, s) =>
      dayWords(new Date(s * 1000)),
    );

/** Reads a date that has no time of day in it. One with no year is in `season`, or is null without that. */
function readDay(cell: string, season = NaN): Readings<DateOrder> | null {
  const text = cell.normalize('NFKC').trim().replace(WEEKDAY, '').toUpperCase();
  const days = /^(19[7-9]|2[01]\d)\d([.,]0)?$/.test(text)
    ? [undatedIn(parseInt(text, 10))]
    : dateReadings(spellOut(text), undatedIn(season));
  const first = Number(TWO_SMALL_NUMBERS.exec(text)?.[1]);
  const dayFirst = days.find(at => new Date(at).getDate() === first);
  const monthFirst = days.find(at => new Date(at).getMonth() + 1 === first);
  // Nobody who writes 03.10.2026 means March.
  const dotted = dayFirst && text.includes('.');
  const order = dayFirst ? 'day-first' : 'month-first';
  const oneWay = !dayFirst !== !monthFirst && !dotted;
  return days.length === 0
    ? null
    : {
        'day-first': dayFirst ?? days[0],
        'month-first': (dotted ? dayFirst : monthFirst) ?? days[0],
        proves: oneWay ? order : undefined,
      };
}

/** A date with no year is put in a leap year. */
export const readAnyDay = (cell: string): Readings<DateOrder> | null =>
  readDay(cell, 2000);

/** Makes a function that gives the day of each of a file's `dates`. */
export function dater(
  dates: string[],
  thisSeason: number,
  ask: Ask,
): (date: string, line: number) => EpochMs {
  let season: number, order: DateOrder;
  const askSeason = (): number =>
    (season ??= ask({
      kind: 'season',
      label: 'Season',
      text: 'Which season are the loads with no year from?',
      options: Array.from({length: 10}, (_, age) => thisSeason - age).map(
        value => ({value, label: String(value)}),
      ),
    }));
  const dayOf = remembering(
    date =>
      readDay(date) ?? readDay(date, askSeason()) ?? readDay(`${season}`)!,
  );
  return (date, line) => {
    const day = dayOf(date);
    if (!order && day['day-first'] !== day['month-first']) {
      order = ask({
        kind: 'date-order',
        label: 'Date order',
        text: `Line ${line} is dated "${date.trim()}". Which day is that?`,
        options: ORDERS.map(value => ({value, label: formatDate(day[value])})),
        guess: provenWay([...new Set(dates)].map(readAnyDay)),
      });
    }
    return day[order ?? 'day-first'];
  };
}

/** Splits "2026-10-03T14:22:10" or "10/3/2026 2:22 PM" into its date and its time. */
export function splitDateTime(cell: string): {date: string; time: string} {
  const at = cell.search(/T?\d{1,2}:|$/);
  return {date: cell.slice(0, at), time: cell.slice(at)};
}

/** Minutes since midnight, or '' for no time. A spreadsheet drops the seconds on saving. */
export function readMinute(time: string): string {
  const [, hour, minute, half] = TIME.exec(time.toLowerCase()) ?? [];
  const hours = half ? (+hour % 12) + (half === 'p' ? 12 : 0) : +hour;
  return hour ? String(hours * 60 + Number(minute)) : '';
}

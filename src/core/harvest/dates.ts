import type {EpochMs} from '../records/types';
import {dateReadings} from '../units';

export type DateOrder = 'day-first' | 'month-first';

/** A calendar day as one number: 20261003. */
export type Day = number;

/** A cell's day under each order; null where it cannot be read that way. */
export type WrittenDay = Record<DateOrder, Day | null>;

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\W+/i;
const TWO_SMALL_NUMBERS = /^(\d{1,2})\W+\d{1,2}\W/;
const SPREADSHEET_DAY_OF_1970 = 25569;

function dayAt(at: EpochMs): Day {
  const date = new Date(at);
  return (
    date.getFullYear() * 10000 + (date.getMonth() + 1) * 100 + date.getDate()
  );
}

/** A load known only by its year is filed in the middle of it. */
export const middleOf = (year: number): Day => year * 10000 + 701;

export const yearOf = (day: Day): number => Math.floor(day / 10000);

/** The same for 3 April and 4 March, so that a file read in the other order is still the same file. */
export function dayInEitherOrder(day: Day): Day {
  const swapped =
    yearOf(day) * 10000 + (day % 100) * 100 + (Math.floor(day / 100) % 100);
  return Math.min(day, swapped);
}

/** Noon, so that the day is the same on a phone in the next time zone. */
export const noonOf = (day: Day): EpochMs =>
  new Date(
    yearOf(day),
    (Math.floor(day / 100) % 100) - 1,
    day % 100,
    12,
  ).getTime();

/** A date with no year has no reading. */
const daysOf = (text: string): Day[] => dateReadings(text, NaN).map(dayAt);

/** A year, a spreadsheet's day number, 20261003, or seconds or milliseconds since 1970. */
function dayOfNumber(digits: string): Day | undefined {
  const value = Number(digits);
  switch (digits.length) {
    case 4:
      return daysOf(`${digits}-7-1`)[0];
    case 5:
      return dayAt(
        new Date(1970, 0, 1 + value - SPREADSHEET_DAY_OF_1970).getTime(),
      );
    case 8:
      return daysOf(digits.replace(/(....)(..)/, '$1-$2-'))[0];
    case 10:
      return dayAt(value * 1000);
    case 13:
      return dayAt(value);
    default:
      return undefined;
  }
}

const certain = (day: Day | undefined): WrittenDay => ({
  'day-first': day ?? null,
  'month-first': day ?? null,
});

/** Reads a date that has no time of day in it. */
export function readDay(cell: string): WrittenDay {
  const text = cell.normalize('NFKC').trim().replace(WEEKDAY, '');
  const number = /^(\d+)(?:[.,]\d+)?$/.exec(text);
  if (number) {
    const day = dayOfNumber(number[1]);
    return certain(day && yearOf(day) >= 1970 ? day : undefined);
  }
  const days = daysOf(text);
  const first = TWO_SMALL_NUMBERS.exec(text)?.[1];
  if (!first) {
    return certain(days[0]);
  }
  const dayFirst = days.find(day => day % 100 === Number(first));
  const monthFirst = days.find(
    day => Math.floor(day / 100) % 100 === Number(first),
  );
  // Nobody who writes 03.10.2026 means March.
  return text.includes('.') && dayFirst
    ? certain(dayFirst)
    : {'day-first': dayFirst ?? null, 'month-first': monthFirst ?? null};
}

/** Splits "2026-10-03T14:22:10" or "10/3/2026 2:22 PM" into its date and its time. */
export function splitDateTime(cell: string): [date: string, time: string] {
  const colon = cell.indexOf(':');
  if (colon < 0) {
    return [cell, ''];
  }
  const hourAt = Math.max(0, cell[colon - 2] <= '9' ? colon - 2 : colon - 1);
  const dateEnd = cell[hourAt - 1] === 'T' ? hourAt - 1 : hourAt;
  return [cell.slice(0, dateEnd), cell.slice(hourAt)];
}

const TIME = /(\d{1,2}):(\d\d)[\d:.\s]*([ap]?)/i;

/** Minutes since midnight. Seconds are left out because a spreadsheet drops them on saving. */
export function readMinute(time: string): number | null {
  const match = TIME.exec(time);
  if (!match) {
    return null;
  }
  const half = match[3].toLowerCase();
  const hour = half
    ? (Number(match[1]) % 12) + (half === 'p' ? 12 : 0)
    : Number(match[1]);
  return hour * 60 + Number(match[2]);
}

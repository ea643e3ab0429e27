import type {EpochMs} from '../records/types';
import {dateReadings, formatDate} from '../units';
import type {Readings} from './cells';

export type DateOrder = 'day-first' | 'month-first';
export type WrittenDay = Readings<DateOrder>;

const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\W+/i;
const TWO_SMALL_NUMBERS = /^(\d{1,2})\W+\d{1,2}\W/;
const TIME = /(\d{1,2}):(\d\d)[\d:.\s]*([ap]?)/i;
const SPREADSHEET_DAY_OF_1970 = 25569;

/** A load known only by its season is filed in the middle of it, at midnight. One with a date is filed at noon. */
export const undatedIn = (season: number): EpochMs =>
  new Date(season, 6, 1).getTime();

export const isUndated = (at: EpochMs): boolean =>
  at === undatedIn(new Date(at).getFullYear());

/** "3 Oct 2026 to 9 Oct 2026", or "2026" for undated loads. */
export function describeDays(from: EpochMs, to: EpochMs): string {
  const days = [from, to].map(at =>
    isUndated(at) ? new Date(at).getFullYear() : formatDate(at),
  );
  return [...new Set(days)].join(' to ');
}

/** Spells out a spreadsheet's day number, 20261003, or seconds or milliseconds since 1970. */
function spellOut(digits: string): string {
  const value = Number(digits);
  if (digits.length === 5) {
    return formatDate(+new Date(1970, 0, 1 + value - SPREADSHEET_DAY_OF_1970));
  }
  return digits.length === 10 || digits.length === 13
    ? formatDate(Number(digits.padEnd(13, '0')))
    : digits.replace(/^(....)(..)(..)$/, '$1-$2-$3');
}

const certain = (at: EpochMs, proves?: DateOrder): WrittenDay => ({
  'day-first': at,
  'month-first': at,
  proves,
});

/** Reads a date that has no time of day in it. Null if it is none, or has no year. */
export function readDay(cell: string): WrittenDay | null {
  const text = cell.normalize('NFKC').trim().replace(WEEKDAY, '');
  const digits = /^(\d+)(?:[.,]\d+)?$/.exec(text)?.[1];
  if (/^(19[7-9]|2[01]\d)\d$/.test(digits ?? '')) {
    return certain(undatedIn(Number(digits)));
  }
  const days = dateReadings(digits ? spellOut(digits) : text, NaN);
  const first = Number(TWO_SMALL_NUMBERS.exec(text)?.[1]);
  const dayFirst = days.find(at => new Date(at).getDate() === first);
  const monthFirst = days.find(at => new Date(at).getMonth() + 1 === first);
  // Nobody who writes 03.10.2026 means March.
  if (dayFirst && text.includes('.')) {
    return certain(dayFirst);
  }
  if (dayFirst && monthFirst) {
    return {'day-first': dayFirst, 'month-first': monthFirst};
  }
  const order = dayFirst ? 'day-first' : 'month-first';
  return days.length > 0 ? certain(days[0], first ? order : undefined) : null;
}

/** Splits "2026-10-03T14:22:10" or "10/3/2026 2:22 PM" into its date and its time. */
export function splitDateTime(cell: string): {date: string; time: string} {
  const at = cell.search(/T?\d{1,2}:/);
  return at < 0
    ? {date: cell, time: ''}
    : {date: cell.slice(0, at), time: cell.slice(at)};
}

/** Minutes since midnight, or '' for no time. A spreadsheet drops the seconds on saving. */
export function readMinute(time: string): string {
  const [, hour, minute, half] = TIME.exec(time.toLowerCase()) ?? [];
  const hours = half ? (+hour % 12) + (half === 'p' ? 12 : 0) : +hour;
  return hour ? String(hours * 60 + Number(minute)) : '';
}

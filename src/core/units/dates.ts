import {format} from 'date-fns/format';
import type {EpochMs} from '../records/types';

const MONTHS = Array.from({length: 12}, (_, month) =>
  format(new Date(2000, month), 'MMMM'),
);
const FIRST_YEAR = 1970;
const LAST_YEAR = 2199;

/** "12 Mar 2027", in the phone's time zone. */
export const formatDate = (at: EpochMs): string => format(at, 'd MMM yyyy');

/** Noon, so that the day holds in a neighbouring time zone. Empty if there is no such day. */
function noonOf(year: number, month: number, day: number): EpochMs[] {
  const date = new Date(year, month - 1, day, 12);
  const exists = date.getMonth() === month - 1 && date.getDate() === day;
  return exists && year >= FIRST_YEAR && year <= LAST_YEAR
    ? [date.getTime()]
    : [];
}

/** Every day that the text can mean: two for "3/4/2027". A missing year is that of `now`. */
export function dateReadings(text: string, now: EpochMs): EpochMs[] {
  const parts =
    text
      .toLowerCase()
      .replace(/(\d)(st|nd|rd|th)\b/, '$1')
      .match(/\d+|[a-z]+/g) ?? [];
  if (parts.length < 2 || parts.length > 3) {
    return [];
  }
  const monthOf = (part: string): number =>
    part.length >= 3 && /^[a-z]/.test(part)
      ? MONTHS.findIndex(name => name.toLowerCase().startsWith(part)) + 1
      : Number(part);
  const [first = '', second, third] = parts;
  if (/^\d{4}$/.test(first)) {
    return noonOf(Number(first), monthOf(second), Number(third));
  }
  const year =
    third === undefined
      ? new Date(now).getFullYear()
      : Number(third) + (third.length === 2 ? 2000 : 0);
  return [
    ...new Set([
      ...noonOf(year, monthOf(first), Number(second)),
      ...noonOf(year, monthOf(second), Number(first)),
    ]),
  ];
}

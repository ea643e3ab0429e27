import type {Drawdown, Rate} from './Drawdown';
import {SLICE_MS} from './Slicer';

export const MINUTE_SLICES = 60_000 / SLICE_MS;
const WINDOW_MINUTES = [
  1, 1.25, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10, 12, 15, 20, 30, 45, 60,
];
/** Two such errors are the ±10% of the band. */
const CERTAIN_SHARE = 0.05;
/** Windows agree if they differ by less than this many errors of the shorter. */
const AGREE_SIGMAS = 3;

/** The rates over ever longer windows. The last has all the work that there is. */
export function ratesByWindow(drawdown: Drawdown): Rate[] {
  const rates: Rate[] = [];
  for (const minutes of WINDOW_MINUTES) {
    const slices = minutes * MINUTE_SLICES;
    const rate = drawdown.rate(slices);
    if (rate) {
      rates.push(rate);
    }
    if (slices >= drawdown.length) {
      break;
    }
  }
  return rates;
}

export const isCertain = (rate: Rate, usualKgPerHa: number): boolean =>
  rate.errorKgPerHa <= CERTAIN_SHARE * usualKgPerHa;

export const disagrees = (shorter: Rate, longer: Rate): boolean =>
  Math.abs(shorter.kgPerHa - longer.kgPerHa) >
  AGREE_SIGMAS * shorter.errorKgPerHa;

/** The longest window that every shorter one agrees with. */
export function longRunRate(rates: Rate[]): Rate {
  let longest = rates[0];
  let low = -Infinity;
  let high = Infinity;
  for (const rate of rates) {
    if (rate.kgPerHa < low || rate.kgPerHa > high) {
      break;
    }
    longest = rate;
    low = Math.max(low, rate.kgPerHa - AGREE_SIGMAS * rate.errorKgPerHa);
    high = Math.min(high, rate.kgPerHa + AGREE_SIGMAS * rate.errorKgPerHa);
  }
  return longest;
}

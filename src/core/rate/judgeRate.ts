import type {Drawdown, Rate} from './Drawdown';
import {SLICE_MS} from './Slicer';

export type Verdict = 'under' | 'on' | 'over';

export interface Band {
  verdict: Verdict;
  kgPerHa: number;
  /** Seconds of work, not counting stops and turns. */
  windowS: number;
}

const BAND_SHARE = 0.1;
/** An on-target machine then stays three errors clear of amber. */
const CERTAIN_SHARE = 0.04;
const DECISIVE_SIGMAS = 3.5;
/** A change of rate is believed at the first size, and stays believed down to the second. */
const CHANGE_SIGMAS = {found: 3.6, kept: 2.5};
/** A new colour must clear the edge of the band by this many errors, or a longer window is asked. */
const CLEAR_SIGMAS = 1;
/** Windows agree if they differ by less than this many errors of the shorter. */
const AGREE_SIGMAS = 3;

export const WINDOWS = [
  1, 1.25, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10, 12, 15, 20, 30, 45, 60,
].map(minutes => (minutes * 60_000) / SLICE_MS);

/** The rates over ever longer windows, the last of them being all that there is. */
export function ratesByWindow(drawdown: Drawdown): Rate[] {
  const rates: Rate[] = [];
  for (const slices of WINDOWS) {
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

const isCertain = (rate: Rate, scaleKgPerHa: number): boolean =>
  rate.errorKgPerHa <= CERTAIN_SHARE * scaleKgPerHa;

/** The rate since a change so recent that a window which is certain enough would reach back past it. */
export function findChange(
  drawdown: Drawdown,
  rates: Rate[],
  scaleKgPerHa: number,
  wasFound: boolean,
): Rate | null {
  const certain = rates.find(rate => isCertain(rate, scaleKgPerHa));
  const reach = (certain ?? rates[rates.length - 1]).slices;
  let least = wasFound ? CHANGE_SIGMAS.kept : CHANGE_SIGMAS.found;
  let found: Rate | null = null;
  for (const {slices} of rates) {
    if (slices >= reach || 2 * slices > drawdown.length) {
      break;
    }
    const change = drawdown.change(slices, 2 * reach);
    const sigmas = change ? Math.max(-change.sigmas, change.sigmas / 1.4) : 0;
    if (change && sigmas > least) {
      [found, least] = [change.rate, sigmas];
    }
  }
  return found;
}

/** The longest window that every shorter one agrees with. */
export function steadyRate(rates: Rate[]): Rate {
  let [low, high, steady] = [-Infinity, Infinity, rates[0]];
  for (const rate of rates) {
    if (rate.kgPerHa < low || rate.kgPerHa > high) {
      break;
    }
    steady = rate;
    low = Math.max(low, rate.kgPerHa - AGREE_SIGMAS * rate.errorKgPerHa);
    high = Math.min(high, rate.kgPerHa + AGREE_SIGMAS * rate.errorKgPerHa);
  }
  return steady;
}

function bandOf({kgPerHa, slices}: Rate, targetKgPerHa: number): Band {
  const off = kgPerHa / targetKgPerHa - 1;
  return {
    verdict: off > BAND_SHARE ? 'over' : off < -BAND_SHARE ? 'under' : 'on',
    kgPerHa: Math.max(0, kgPerHa),
    windowS: (slices * SLICE_MS) / 1000,
  };
}

/** Errors from the nearer edge of the band. */
const clearance = (rate: Rate, targetKgPerHa: number): number =>
  Math.abs(
    Math.abs(rate.kgPerHa - targetKgPerHa) - BAND_SHARE * targetKgPerHa,
  ) / rate.errorKgPerHa;

export function judgeBand(
  rates: Rate[],
  change: Rate | null,
  targetKgPerHa: number,
  shown: Verdict | undefined,
): Band | null {
  const convinces = (rate: Rate): boolean =>
    bandOf(rate, targetKgPerHa).verdict === shown ||
    clearance(rate, targetKgPerHa) >= CLEAR_SIGMAS;
  if (change && convinces(change)) {
    return bandOf(change, targetKgPerHa);
  }
  const first = rates.findIndex(
    rate =>
      rate.slices >= WINDOWS[0] &&
      (isCertain(rate, targetKgPerHa) ||
        clearance(rate, targetKgPerHa) >= DECISIVE_SIGMAS),
  );
  if (first < 0) {
    const longest = rates[rates.length - 1];
    return shown &&
      bandOf(longest, targetKgPerHa).verdict === shown &&
      isCertain(longest, 1.6 * targetKgPerHa)
      ? bandOf(longest, targetKgPerHa)
      : null;
  }
  const near = rates.slice(first, first + 3);
  return bandOf(near.find(convinces) ?? near[near.length - 1], targetKgPerHa);
}

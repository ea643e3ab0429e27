import type {Rate} from './Drawdown';
import {SLICE_MS} from './Slicer';
import {isCertain, MINUTE_SLICES} from './windows';

export type Verdict = 'under' | 'on' | 'over';

export interface Band {
  verdict: Verdict;
  kgPerHa: number;
  /** Seconds of work, not counting stops and turns. */
  windowS: number;
}

export interface BandEvidence {
  /** By window, shortest first. */
  rates: Rate[];
  /** The rate since a recent change. */
  change: Rate | null;
  /** Multiplies the margin that amber needs. */
  caution: number;
}

const BAND_SHARE = 0.1;
/** In errors from the band's edge: for a new colour, for one after a change, and for a window that is not yet certain. */
const MARGIN = {colour: 1, change: 0.7, decisive: 4.5};
/** A doubtful new colour is put to this many windows, from the first certain one on. */
const WINDOWS_ASKED = 3;
/** If even these cannot agree on a colour, the longest decides, unless caution is still this high. */
const HIGH_CAUTION = 1.5;
/** A colour on show outlasts this much growth of the error, so that it does not flicker to "Measuring". */
const HOLD_RATIO = 1.6;

/** Chooses the window that the band goes by. Null while none is certain enough. */
export function judgeBand(
  {rates, change, caution}: BandEvidence,
  targetKgPerHa: number,
  shown: Verdict | undefined,
): Band | null {
  const verdictOf = ({kgPerHa}: Rate): Verdict => {
    const off = kgPerHa / targetKgPerHa - 1;
    return off > BAND_SHARE ? 'over' : off < -BAND_SHARE ? 'under' : 'on';
  };
  const marginOf = (rate: Rate): number => {
    const outside =
      Math.abs(rate.kgPerHa - targetKgPerHa) - BAND_SHARE * targetKgPerHa;
    return Math.max(-outside, outside / caution) / rate.errorKgPerHa;
  };
  const convinces = (rate: Rate, margin: number): boolean =>
    verdictOf(rate) === shown || marginOf(rate) >= margin;

  const choose = (): Rate | undefined => {
    if (change && convinces(change, MARGIN.change)) {
      return change;
    }
    const first = rates.findIndex(
      rate =>
        rate.slices >= MINUTE_SLICES &&
        (isCertain(rate, targetKgPerHa) || marginOf(rate) >= MARGIN.decisive),
    );
    if (first < 0) {
      return rates
        .slice(-1)
        .find(
          all =>
            verdictOf(all) === shown &&
            isCertain(all, HOLD_RATIO * targetKgPerHa),
        );
    }
    const asked = rates.slice(first, shown ? first + WINDOWS_ASKED : undefined);
    const mustAnswer = shown && caution < HIGH_CAUTION;
    return (
      asked.find(rate => convinces(rate, MARGIN.colour)) ??
      (mustAnswer ? asked.pop() : undefined)
    );
  };

  const rate = choose();
  return rate
    ? {
        verdict: verdictOf(rate),
        kgPerHa: Math.max(0, rate.kgPerHa),
        windowS: (rate.slices * SLICE_MS) / 1000,
      }
    : null;
}

import type {Drawdown, Rate} from './Drawdown';
import {fitKink, type Kink} from './kink';
import {isCertain, MINUTE_SLICES} from './windows';

/** In errors: enough to believe a change, to go on believing it, and to forget the work before it. */
const EVIDENCE = {found: 2.1, kept: 2, lasting: 4};
/** A steep patch makes the cells read light, never heavy, and so mimics a rise in rate far better than a fall. */
const RISE_DISCOUNT = 2;
/** The size of a common fault. A fit too rough to see one is mostly noise, whatever it shows. */
const FAULT_SHARE = 0.2;
/** Where a certain window is over four minutes, no warning can be quick, and a false one would last. */
const SLOW_WINDOW = {slices: 4 * MINUTE_SLICES, evidenceRatio: 1.3};
/** In certain windows: how far back a change is sought, and how much work the old rate is taken from. */
const REACH = {change: 1.5, history: 8};

function evidenceOf({rate, sigmas}: Kink, usualKgPerHa: number): number {
  const roughness = rate.errorKgPerHa / (FAULT_SHARE * usualKgPerHa);
  return Math.max(-sigmas, sigmas / RISE_DISCOUNT) / Math.hypot(1, roughness);
}

/** Spots a change of rate while a window that is certain enough would still reach back past it. */
export class ChangeFinder {
  private slicesSinceChange = 0;
  private believing = false;

  countSlice(): void {
    this.slicesSinceChange++;
  }

  /** The rate since a recent change, if there was one. */
  find(
    drawdown: Drawdown,
    rates: Rate[],
    usualKgPerHa: number,
    caution: number,
  ): Rate | null {
    const certain = (
      rates.find(rate => isCertain(rate, usualKgPerHa)) ??
      rates[rates.length - 1]
    ).slices;
    const history = Math.min(
      this.slicesSinceChange,
      drawdown.length,
      REACH.history * certain,
    );
    const oldest = Math.min(REACH.change * certain, history - MINUTE_SLICES);
    const strictness =
      certain > SLOW_WINDOW.slices ? SLOW_WINDOW.evidenceRatio : 1;
    let best =
      caution * strictness * (this.believing ? EVIDENCE.kept : EVIDENCE.found);
    let found: Rate | null = null;
    for (const {slices} of rates.filter(rate => rate.slices <= oldest)) {
      const kink = fitKink(drawdown, slices, history - slices);
      const evidence = kink ? evidenceOf(kink, usualKgPerHa) : 0;
      if (kink && evidence > best) {
        found = kink.rate;
        best = evidence;
      }
    }
    this.believing = found !== null;
    if (!found || found.slices < certain) {
      return found;
    }
    if (best > caution * EVIDENCE.lasting) {
      this.slicesSinceChange = found.slices;
      this.believing = false;
    }
    return found.slices === certain ? found : null;
  }
}

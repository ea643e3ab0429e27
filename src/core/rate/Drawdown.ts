import {keepNewest, lastIndexUpTo} from '../coverage/history';
import type {MonotonicMs} from '../ports/common';
import {noFit, refit, type Fit} from './fit';
import type {Sample} from './sample';
import type {Ground} from './grounds';
import {RECALLED_SLICES} from './Passes';
import {SLICE_MS} from './Slicer';

const isSound = ({hypotheses}: Fit): boolean =>
  hypotheses.every(
    ({chance, age, w, r, rr}) =>
      chance > 0 && rr > 0 && Number.isFinite(chance + age + w + r + rr),
  );

/** Follows a weight as it falls against the area worked, and can go back on its last samples. */
export class Drawdown {
  private readonly entries: {sample: Sample; fit: Fit}[] = [];

  constructor(private readonly grounds: Ground[]) {}

  get newest(): Sample | undefined {
    return this.entries[this.entries.length - 1]?.sample;
  }

  get fit(): Fit {
    return this.entries[this.entries.length - 1]?.fit ?? noFit(this.grounds);
  }

  /** A sample that breaks the arithmetic makes the fit start afresh. */
  add(sample: Sample): void {
    const fit = refit(this.fit, this.newest ?? sample, sample);
    if (!isSound(fit)) {
      this.entries.length = 0;
      return;
    }
    this.entries.push({sample, fit});
    keepNewest(this.entries, RECALLED_SLICES);
  }

  /** Forgets the samples that touch a span, and all that they taught. */
  remove(fromMs: MonotonicMs, toMs: MonotonicMs): void {
    const kept = lastIndexUpTo(this.entries, each => each.sample.toMs, fromMs);
    this.entries
      .splice(kept + 1)
      .filter(({sample}) => sample.toMs - SLICE_MS > toMs)
      .forEach(({sample}, index) =>
        this.add(index ? sample : {...sample, joined: false}),
      );
  }
}

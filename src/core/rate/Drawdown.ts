import {keepNewest, lastIndexUpTo} from '../coverage/history';
import type {MonotonicMs} from '../ports/common';
import {BLOCKS, Noise} from './Noise';
import {SLICE_MS} from './Slicer';

/** One slice of work. */
export interface Sample {
  toMs: MonotonicMs;
  ha: number;
  kg: number;
  /** What the noise grows with. */
  loadKg: number;
  /** Nothing but work changed the weight since the sample before. */
  joined: boolean;
}

export interface Rate {
  kgPerHa: number;
  /** One standard error. */
  errorKgPerHa: number;
  slices: number;
}

interface Entry {
  sample: Sample;
  /** How many samples are unbroken up to this one. The sums run over those, about their first. */
  run: number;
  origin: Sample;
  x: number;
  y: number;
  xx: number;
  xy: number;
  noise: Noise;
}

/** A least-squares line, with its sums about the means. */
interface Line {
  count: number;
  ha: number;
  kg: number;
  xx: number;
  xy: number;
}

export const KEPT_SLICES = 3_600_000 / SLICE_MS;
const NO_SUMS = {x: 0, y: 0, xx: 0, xy: 0};
const UNMEASURED = new Noise();

/** Weight against area worked. One slope is fitted, with a level of its own for each unbroken run. */
export class Drawdown {
  private readonly entries: Entry[] = [];

  get length(): number {
    return this.entries.length;
  }

  get newest(): Sample | undefined {
    return this.entries[this.length - 1]?.sample;
  }

  add(sample: Sample): void {
    keepNewest(this.entries, KEPT_SLICES);
    const before = this.entries[this.length - 1];
    const joined = before && sample.joined;
    const origin = joined ? before.origin : sample;
    const sums = joined ? before : NO_SUMS;
    const [x, y] = [sample.ha - origin.ha, sample.kg - origin.kg];
    const entry = {
      sample,
      run: joined ? before.run + 1 : 1,
      origin,
      x: sums.x + x,
      y: sums.y + y,
      xx: sums.xx + x * x,
      xy: sums.xy + x * y,
      noise: before?.noise ?? UNMEASURED,
    };
    this.entries.push(entry);
    entry.noise = entry.noise.with(this.strays(entry));
  }

  /** Forgets the samples that touch a span, and all that they taught about noise. */
  remove(fromMs: MonotonicMs, toMs: MonotonicMs): void {
    const kept = lastIndexUpTo(this.entries, each => each.sample.toMs, fromMs);
    this.entries
      .splice(kept + 1)
      .filter(({sample}) => sample.toMs - SLICE_MS > toMs)
      .forEach(({sample}, index) =>
        this.add(index ? sample : {...sample, joined: false}),
      );
  }

  /** The standard deviation of one slice's weight. */
  get sliceNoiseKg(): number {
    const {noise, sample} = this.entries[this.length - 1];
    return Math.sqrt(noise.ofLevel) * sample.loadKg;
  }

  /** The rate over `slices` samples, leaving out the newest `skipped`. Null if they span no area. */
  rate(slices: number, skipped = 0, scale = 1): Rate | null {
    const end = this.length - skipped;
    const start = Math.max(0, end - slices);
    let [xx, xy, longestRun] = [0, 0, 0];
    for (let to = end; to > start;) {
      const line = this.line(start, to);
      xx += line.xx;
      xy += line.xy;
      longestRun = Math.max(longestRun, line.count);
      to -= line.count;
    }
    return longestRun > 1 && xx > 0
      ? {
          kgPerHa: -xy / xx,
          errorKgPerHa: Math.sqrt(this.varianceKg2(longestRun * scale) / xx),
          slices: end - start,
        }
      : null;
  }

  /**
   * The rate of the newest `slices` samples and of the `earlier` ones before
   * them, if it changed between the two. Both lines pass through one weight
   * there, which halves the error of the newer. `sigmas` is the size of the change.
   */
  change(slices: number, earlier: number): {rate: Rate; sigmas: number} | null {
    const scale = 2;
    const [after, before] = [
      this.rate(slices, 0, scale),
      this.rate(earlier, slices),
    ];
    if (!after || !before) {
      return null;
    }
    const split = this.length - slices;
    const newVariance = after.errorKgPerHa ** 2;
    const oldVariance = before.errorKgPerHa ** 2;
    let {kgPerHa} = after;
    let variance = newVariance;
    let step = kgPerHa - before.kgPerHa;
    let stepVariance = newVariance + oldVariance;
    const {sample, run} = this.entries[split];
    if (run > 1) {
      let runEnd = this.length;
      while (runEnd - this.entries[runEnd - 1].run > split) {
        runEnd -= this.entries[runEnd - 1].run;
      }
      const newer = this.line(split, runEnd);
      const older = this.line(Math.max(0, split - earlier), split);
      const [ahead, behind] = [newer.ha - sample.ha, sample.ha - older.ha];
      const missKg =
        newer.kg + kgPerHa * ahead - (older.kg - before.kgPerHa * behind);
      const missVariance =
        this.varianceKg2(newer.count * scale) / newer.count +
        this.varianceKg2(older.count) / older.count +
        newVariance * ahead ** 2 +
        oldVariance * behind ** 2;
      const ratePull = newVariance * ahead;
      const stepPull = ratePull - oldVariance * behind;
      kgPerHa -= (ratePull * missKg) / missVariance;
      variance -= ratePull ** 2 / missVariance;
      step -= (stepPull * missKg) / missVariance;
      stepVariance -= stepPull ** 2 / missVariance;
    }
    return {
      rate: {kgPerHa, errorKgPerHa: Math.sqrt(variance), slices},
      sigmas: step / Math.sqrt(stepVariance),
    };
  }

  private varianceKg2(slices: number): number {
    const {noise, sample} = this.entries[this.length - 1];
    return noise.over(slices) * sample.loadKg ** 2;
  }

  /** The line through the unbroken samples that end before `end`, from `start` at the earliest. */
  private line(start: number, end: number): Line {
    const last = this.entries[end - 1];
    // The oldest entry has none before it to subtract, unless its run begins with it.
    const count = Math.min(last.run, end - Math.max(start, 0));
    const base = count === last.run ? NO_SUMS : this.sumsBefore(end - count);
    const [x, y] = [(last.x - base.x) / count, (last.y - base.y) / count];
    return {
      count,
      ha: last.origin.ha + x,
      kg: last.origin.kg + y,
      xx: last.xx - base.xx - count * x * x,
      xy: last.xy - base.xy - count * x * y,
    };
  }

  private sumsBefore(index: number): typeof NO_SUMS {
    const {sample, origin, x, y, xx, xy} = this.entries[index];
    const [ownX, ownY] = [sample.ha - origin.ha, sample.kg - origin.kg];
    return {
      x: x - ownX,
      y: y - ownY,
      xx: xx - ownX * ownX,
      xy: xy - ownX * ownY,
    };
  }

  /** For each block size: how far the middle of the last three blocks lies off the line through the outer two. */
  private strays({run, sample}: Entry): number[] {
    const readings: number[] = [];
    const end = this.length;
    for (const block of BLOCKS) {
      if (3 * block > Math.min(run, end)) {
        break;
      }
      const first = this.line(end - 3 * block, end - 2 * block);
      const middle = this.line(end - 2 * block, end - block);
      const last = this.line(end - block, end);
      const share = (middle.ha - first.ha) / (last.ha - first.ha) || 0;
      const offKg = middle.kg - first.kg - share * (last.kg - first.kg);
      const spread = 1 + share ** 2 + (1 - share) ** 2;
      readings.push((block * (offKg / sample.loadKg) ** 2) / spread);
    }
    return readings;
  }
}

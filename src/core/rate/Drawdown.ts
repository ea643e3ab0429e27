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
  /** Nothing but work has changed the weight since the sample before. */
  joined: boolean;
}

export interface Rate {
  kgPerHa: number;
  /** One standard error. */
  errorKgPerHa: number;
  slices: number;
}

/** A run of joined samples: their means, and their sums of squares about those. */
export interface Run {
  slices: number;
  ha: number;
  kg: number;
  xx: number;
  xy: number;
}

/** Of area (x) and weight (y), counted from a run's first sample so that no digits are lost. */
interface Sums {
  x: number;
  y: number;
  xx: number;
  xy: number;
}

interface Entry {
  sample: Sample;
  /** The first sample of its run, and how many the run has up to this one. */
  origin: Sample;
  place: number;
  /** The run's sums without this sample, and with it. */
  before: Sums;
  sums: Sums;
  bows: number[];
  noise: Noise;
}

const KEPT_SLICES = 3_600_000 / SLICE_MS;
const NO_SUMS: Sums = {x: 0, y: 0, xx: 0, xy: 0};
const UNMEASURED = new Noise();

/** Weight against area worked, over the last hour of work. One slope is fitted, with a level of its own for each run. */
export class Drawdown {
  private readonly entries: Entry[] = [];

  get length(): number {
    return this.entries.length;
  }

  get newest(): Sample | undefined {
    return this.entries[this.length - 1]?.sample;
  }

  get noise(): Noise {
    return this.entries[this.length - 1]?.noise ?? UNMEASURED;
  }

  /** The standard deviation of the step from one slice to the next. */
  get stepNoiseKg(): number {
    return Math.sqrt(2 * this.noise.ofLevel) * this.newest!.loadKg;
  }

  add(sample: Sample): void {
    const {entries, noise} = this;
    keepNewest(entries, KEPT_SLICES);
    const last = sample.joined ? entries[entries.length - 1] : undefined;
    const origin = last?.origin ?? sample;
    const before = last?.sums ?? NO_SUMS;
    const x = sample.ha - origin.ha;
    const y = sample.kg - origin.kg;
    const sums = {
      x: before.x + x,
      y: before.y + y,
      xx: before.xx + x * x,
      xy: before.xy + x * y,
    };
    const place = (last?.place ?? 0) + 1;
    const entry: Entry = {sample, origin, place, before, sums, bows: [], noise};
    entries.push(entry);
    entry.bows = BLOCKS.filter(
      block => 3 * block <= Math.min(place, entries.length),
    ).map(block => this.bowKg(block) / sample.loadKg);
    entry.noise = noise.with(
      entry.bows,
      entry.bows.map(
        (_, size) => entries[entries.length - 1 - BLOCKS[size]].bows[size],
      ),
    );
  }

  /** Forgets the samples that touch a span, and what they taught about noise. */
  remove(fromMs: MonotonicMs, toMs: MonotonicMs): void {
    const kept = lastIndexUpTo(this.entries, each => each.sample.toMs, fromMs);
    this.entries
      .splice(kept + 1)
      .filter(({sample}) => sample.toMs - SLICE_MS > toMs)
      .forEach(({sample}, index) =>
        this.add(index ? sample : {...sample, joined: false}),
      );
  }

  /** The variance of a slice that bears on a slope over this many. */
  varianceKg2(slices: number): number {
    return this.noise.over(slices) * this.newest!.loadKg ** 2;
  }

  /** The rate over `slices` samples, leaving out the newest `skipped`. Null if they span no area. */
  rate(slices: number, skipped = 0): Rate | null {
    const end = this.length - skipped;
    const start = Math.max(0, end - slices);
    let xx = 0;
    let xy = 0;
    let longest = 0;
    for (let to = end; to > start;) {
      const run = this.runUpTo(to, start);
      xx += run.xx;
      xy += run.xy;
      longest = Math.max(longest, run.slices);
      to -= run.slices;
    }
    return longest > 1 && xx > 0
      ? {
          kgPerHa: -xy / xx,
          errorKgPerHa: Math.sqrt(this.varianceKg2(longest) / xx),
          slices: end - start,
        }
      : null;
  }

  /** Cuts a run in two, `slices` samples from the newest. Null if a run begins there anyway. */
  cut(
    slices: number,
    earlier: number,
  ): {older: Run; newer: Run; atHa: number} | null {
    const {entries} = this;
    const split = entries.length - slices;
    if (entries[split].place === 1) {
      return null;
    }
    let end = entries.length;
    while (end - entries[end - 1].place > split) {
      end -= entries[end - 1].place;
    }
    return {
      older: this.runUpTo(split, Math.max(0, split - earlier)),
      newer: this.runUpTo(end, split),
      atHa: entries[split].sample.ha,
    };
  }

  /** The joined samples that end just before `end`, from `start` at the earliest. */
  private runUpTo(end: number, start: number): Run {
    const {origin, place, sums} = this.entries[end - 1];
    const slices = Math.min(place, end - start);
    const {before} = this.entries[end - slices];
    const x = (sums.x - before.x) / slices;
    const y = (sums.y - before.y) / slices;
    return {
      slices,
      ha: origin.ha + x,
      kg: origin.kg + y,
      xx: sums.xx - before.xx - slices * x * x,
      xy: sums.xy - before.xy - slices * x * y,
    };
  }

  /** How far the middle of the last three blocks lies off the line through the outer two, scaled to one slice. */
  private bowKg(block: number): number {
    const end = this.length;
    const first = this.runUpTo(end - 2 * block, end - 3 * block);
    const middle = this.runUpTo(end - block, end - 2 * block);
    const last = this.runUpTo(end, end - block);
    const share = (middle.ha - first.ha) / (last.ha - first.ha) || 0;
    const offKg = middle.kg - first.kg - share * (last.kg - first.kg);
    return offKg * Math.sqrt(block / (1 + share ** 2 + (1 - share) ** 2));
  }
}

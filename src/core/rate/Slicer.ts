import {keepNewest} from '../coverage/history';
import type {MonotonicMs} from '../ports/common';
import type {Point} from '../weighing/readings';

/** Long enough for the frame's ringing to cancel in the mean, and to hold a point at one frame a second. */
export const SLICE_MS = 3000;
export const MINUTE_SLICES = 60_000 / SLICE_MS;
/** Half an hour, for fixes that come late. */
const KEPT_SLICES = 600;
/** A tank this far behind the other is silent, not late. */
const STRAGGLER_MS = 15_000;

/** One odd reading, as when the scale changes its unit, hides the step for only a while. */
const STEP_GROWTH = 1.05;

/** The mean weights of a few seconds. */
export interface Slice {
  fromMs: MonotonicMs;
  toMs: MonotonicMs;
  tanksKg: number[];
  totalKg: number;
  /** The variance of `totalKg`, from the scatter of its points. */
  varianceKg2: number;
  /** The variance of rounding the tanks to the scale's steps. */
  roundingKg2: number;
}

interface Sums {
  count: number;
  kg: number;
  kg2: number;
}

/** Gathers the tanks' points into slices, which wait here until location has caught up. */
export class Slicer {
  private readonly open: {fromMs: MonotonicMs; tanks: Sums[]}[] = [];
  private readonly latestMs: MonotonicMs[];
  /** Each tank's last reading, and the least by which its readings have lately differed. */
  private readonly grains: {lastKg: number; stepKg: number}[];
  private takenMs = -Infinity;
  private takenCounts: number[] = [];

  constructor(tankCount: number) {
    this.latestMs = new Array(tankCount).fill(-Infinity);
    this.grains = this.latestMs.map(() => ({lastKg: NaN, stepKg: 0}));
  }

  get newestMs(): MonotonicMs {
    return Math.max(...this.latestMs);
  }

  add(tank: number, {atMs, grossKg}: Point): void {
    if (atMs < this.takenMs || !Number.isFinite(atMs + grossKg)) {
      return;
    }
    const {open} = this;
    const fromMs = Math.floor(atMs / SLICE_MS) * SLICE_MS;
    let index = open.length - 1;
    while (index >= 0 && open[index].fromMs > fromMs) {
      index--;
    }
    if (open[index]?.fromMs !== fromMs) {
      const tanks = this.latestMs.map(() => ({count: 0, kg: 0, kg2: 0}));
      open.splice(++index, 0, {fromMs, tanks});
    }
    const sums = open[index].tanks[tank];
    sums.count++;
    sums.kg += grossKg;
    sums.kg2 += grossKg * grossKg;
    this.latestMs[tank] = atMs;
    const grain = this.grains[tank];
    const movedKg = Math.abs(grossKg - grain.lastKg);
    if (movedKg) {
      grain.stepKg = Math.min(movedKg, STEP_GROWTH * grain.stepKg || movedKg);
    }
    grain.lastKg = grossKg;
    keepNewest(open, KEPT_SLICES);
  }

  /** Hands over the finished slices that end by `untilMs`, less any that lack most of a tank's points. */
  take(untilMs: MonotonicMs): Slice[] {
    const finishedMs = Math.max(
      Math.min(...this.latestMs),
      this.newestMs - STRAGGLER_MS,
    );
    const slices: Slice[] = [];
    while (this.open[0]?.fromMs + SLICE_MS <= Math.min(untilMs, finishedMs)) {
      const {fromMs, tanks} = this.open.shift()!;
      this.takenMs = fromMs + SLICE_MS;
      const full = tanks.every(
        ({count}, tank) =>
          2 * count >
          Math.max(
            this.takenCounts[tank] ?? 0,
            this.open[0]?.tanks[tank].count ?? 0,
          ),
      );
      this.takenCounts = tanks.map(({count}) => count);
      if (full) {
        slices.push(sliceOf(fromMs, tanks, this.grains));
      }
    }
    return slices;
  }
}

function sliceOf(
  fromMs: MonotonicMs,
  tanks: Sums[],
  grains: {stepKg: number}[],
): Slice {
  const tanksKg = tanks.map(({count, kg}) => kg / count);
  let [totalKg, varianceKg2, roundingKg2] = [0, 0, 0];
  tanks.forEach(({count, kg2}, tank) => {
    totalKg += tanksKg[tank];
    roundingKg2 += grains[tank].stepKg ** 2 / 12;
    varianceKg2 += Math.max(0, kg2 / count - tanksKg[tank] ** 2) / count;
  });
  return {
    fromMs,
    toMs: fromMs + SLICE_MS,
    tanksKg,
    totalKg,
    varianceKg2,
    roundingKg2,
  };
}

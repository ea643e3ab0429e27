import type {MonotonicMs} from '../ports/common';
import {PointWindow} from './PointWindow';
import type {Level, Point} from './readings';

/** How long the weight must hold still. Without the scale's word for it, the proof takes longer. */
const FLAGGED = {spanMs: 2000, minPoints: 4};
const UNFLAGGED = {spanMs: 3000, minPoints: 8};
/** A display in steps is damped, so each of its readings already stands for a second or so. */
const STEPPED = {spanMs: 3000, minPoints: 4};
const DAMPED_SHARE = 0.35;
/** On the edge of a step a display flickers. One that stays over the edge for this long has moved. */
const FLICKER_MS = 5000;
/** A glitch clears the scale's flag for a moment. */
const FLAG_MEMORY_MS = 3000;
const AVERAGED_MS = 30_000;
const TAIL_POINTS = 3;
const MIN_DRIFT_KG = 0.5;
const MIN_STEP_KG = 1.5;

/** The most that readings scatter on a machine that stands with its engine running. */
export const standingNoiseKg = (grossKg: number): number =>
  1.5 + 0.0015 * Math.abs(grossKg);

/** Finds the stretches in which a tank's weight holds still, and averages each. */
export class LevelFinder {
  private readonly window = new PointWindow();
  private sinceMs: MonotonicMs | null = null;
  private flaggedAtMs = -Infinity;
  /** The level's mean when it had sharpened fully. */
  private anchorKg = 0;
  private stepKg = 0;
  /** Where the present run of equal readings began, and the level's mean before it. */
  private run = {grossKg: NaN, atMs: 0, meanBeforeKg: NaN};

  add(point: Point, stable: boolean, stepKg: number): void {
    const {window} = this;
    this.stepKg = stepKg;
    if (stable) {
      this.flaggedAtMs = point.atMs;
    }
    if (this.sinceMs !== null && this.leavesLevel(point)) {
      window.clear();
      this.sinceMs = null;
    }
    if (point.grossKg !== this.run.grossKg) {
      this.run = {...point, meanBeforeKg: window.meanKg};
    }
    window.add(point);
    if (this.sinceMs !== null) {
      window.trim(AVERAGED_MS, UNFLAGGED.minPoints);
      this.followCreep(this.sinceMs);
      this.followStep(this.sinceMs);
      return;
    }
    const {spanMs, minPoints} = this.flagged
      ? FLAGGED
      : stepKg || point.atMs - this.run.atMs >= STEPPED.spanMs
        ? STEPPED
        : UNFLAGGED;
    window.trim(spanMs, minPoints);
    if (window.covers(spanMs, minPoints) && this.holdsStill()) {
      this.sinceMs = window.points[0].atMs;
    }
  }

  get level(): Level | null {
    if (this.sinceMs === null) {
      return null;
    }
    // The two ends may belong to the change that came before, or to the one that is beginning.
    const {window} = this;
    const {length} = window.points;
    const edge = Math.min(TAIL_POINTS, Math.floor(length / 5));
    const edgesKg =
      window.sumOfKg(0, edge) + window.sumOfKg(length - edge, length);
    const grossKg = (window.meanKg * length - edgesKg) / (length - 2 * edge);
    return {grossKg, sinceMs: this.sinceMs, stable: this.flagged};
  }

  private get flagged(): boolean {
    return this.window.newestMs - this.flaggedAtMs <= FLAG_MEMORY_MS;
  }

  /** A drain too slow to show within the window makes a new level, or it would pass for sharpening. */
  private followCreep(sinceMs: MonotonicMs): void {
    const {meanKg, scatterKg, newestMs} = this.window;
    if (newestMs - sinceMs <= AVERAGED_MS) {
      this.anchorKg = meanKg;
    } else if (
      Math.abs(meanKg - this.anchorKg) >
      MIN_DRIFT_KG + Math.max(scatterKg, this.stepKg)
    ) {
      this.sinceMs = newestMs;
    }
  }

  /** A move of one step makes a new level at once, with no unsettled time between. */
  private followStep(sinceMs: MonotonicMs): void {
    const {window, run, stepKg} = this;
    if (
      stepKg &&
      run.atMs > sinceMs &&
      window.newestMs - run.atMs >= FLICKER_MS &&
      Math.abs(run.grossKg - run.meanBeforeKg) > 0.6 * stepKg
    ) {
      window.trim(window.newestMs - run.atMs, STEPPED.minPoints);
      this.sinceMs = run.atMs;
    }
  }

  private get mostScatterKg(): number {
    const {stepKg} = this;
    const noiseKg = standingNoiseKg(this.window.meanKg);
    return stepKg ? Math.max(DAMPED_SHARE * noiseKg, 0.7 * stepKg) : noiseKg;
  }

  private holdsStill(): boolean {
    const {window} = this;
    if (window.scatterKg > this.mostScatterKg) {
      return false;
    }
    const {length} = window.points;
    const half = Math.floor(length / 2);
    const driftKg =
      Math.abs(
        window.sumOfKg(0, half) - window.sumOfKg(length - half, length),
      ) / half;
    // On a steady ramp the halves differ by over 1.5 times the scatter.
    return driftKg <= Math.max(MIN_DRIFT_KG, window.scatterKg);
  }

  private leavesLevel({grossKg}: Point): boolean {
    const {window} = this;
    const {length} = window.points;
    const {meanKg, scatterKg} = window;
    const tailKg =
      (window.sumOfKg(length - TAIL_POINTS, length) + grossKg) /
      (TAIL_POINTS + 1);
    return (
      Math.abs(grossKg - meanKg) >
        Math.max(MIN_STEP_KG + 4 * scatterKg, 1.6 * this.stepKg) ||
      Math.abs(tailKg - meanKg) >
        Math.max(MIN_DRIFT_KG + 1.7 * scatterKg, 1.2 * this.stepKg) ||
      scatterKg > 1.5 * this.mostScatterKg
    );
  }
}

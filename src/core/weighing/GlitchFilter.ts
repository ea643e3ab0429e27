import {MovingMedian} from './MovingMedian';
import type {Point} from './readings';

const NOISE_WINDOW_POINTS = 21;
/** A median of fewer could be made of one glitch, which bends three in a row. */
const MIN_NOISE_POINTS = 9;
/** The median size of a second difference of normal noise, in standard deviations. */
const BEND_PER_SIGMA = 1.652;
const LIMIT_SIGMAS = 7;
const LIMIT_STEPS = 2.5;
const MIN_LIMIT_KG = 2;
const MIN_LIMIT_SHARE = 0.001;
const MAX_HELD_POINTS = 5;
/** Faster than any auger. Three glitches that happen to lie on a line are steeper still. */
const MAX_FLOW_KG_PER_S = 150;

/**
 * Holds back a reading that jumps by more than the present noise explains. A real jump is let
 * through once the next two readings bear it out; a glitch never is.
 */
export class GlitchFilter {
  /** Taken from second differences, so that a steady fill does not count as noise. */
  noiseKg = 0;
  private readonly bends = new MovingMedian(NOISE_WINDOW_POINTS);
  private count = 0;
  private previousKg = 0;
  private previousChangeKg = 0;
  /** The last point let through, and the speed of the fill that it belongs to, if one was borne out. */
  private passed: Point | undefined;
  private kgPerMs = 0;
  private held: Point[] = [];

  add(point: Point, stepKg: number): Point[] {
    const {atMs = 0, grossKg = NaN} = this.passed ?? {};
    const limitKg = Math.max(
      LIMIT_SIGMAS * this.noiseKg,
      LIMIT_STEPS * stepKg,
      MIN_LIMIT_KG + MIN_LIMIT_SHARE * Math.abs(grossKg || 0),
    );
    this.measureNoise(point.grossKg);
    const jumpKg = point.grossKg - grossKg;
    const near = Math.abs(jumpKg) <= limitKg;
    const onRamp =
      !near && Math.abs(jumpKg - this.kgPerMs * (point.atMs - atMs)) <= limitKg;
    this.kgPerMs = onRamp ? this.kgPerMs : 0;
    const points = near || onRamp ? [point] : this.hold(point, limitKg);
    if (points.length) {
      this.passed = points[points.length - 1];
      this.held = [];
    }
    return points;
  }

  private hold(point: Point, limitKg: number): Point[] {
    const count = this.held.push(point);
    const run = this.held.slice(-3);
    const [first, second, third] = run.map(({grossKg}) => grossKg);
    const [climbKg, spanMs] = [
      Math.abs(third - first),
      point.atMs - run[0].atMs,
    ];
    if (
      count >= 3 &&
      climbKg <= limitKg + (MAX_FLOW_KG_PER_S * spanMs) / 1000 &&
      Math.abs(first - 2 * second + third) <= limitKg + climbKg / 10
    ) {
      this.kgPerMs = (third - first) / spanMs;
      return run;
    }
    // The machine has started to shake, and the noise figure has not caught up.
    const byWeight = this.held
      .map(({grossKg}) => grossKg)
      .sort((a, b) => a - b);
    const middle = {...point, grossKg: byWeight[(MAX_HELD_POINTS - 1) / 2]};
    return count < MAX_HELD_POINTS ? [] : [middle];
  }

  private measureNoise(grossKg: number): void {
    const changeKg = grossKg - this.previousKg;
    if (++this.count > 2) {
      this.bends.add(this.count, Math.abs(changeKg - this.previousChangeKg));
    }
    if (this.count > MIN_NOISE_POINTS) {
      this.noiseKg = this.bends.median! / BEND_PER_SIGMA;
    }
    this.previousKg = grossKg;
    this.previousChangeKg = changeKg;
  }
}

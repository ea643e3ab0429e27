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
  private previousStepKg = 0;
  private acceptedKg: number | null = null;
  private held: Point[] = [];
  /** The last reading of a fill that has been borne out, and the fill's speed. */
  private ramp: {from: Point; kgPerMs: number} | null = null;

  add(point: Point, stepKg: number): Point[] {
    const limitKg = Math.max(
      LIMIT_SIGMAS * this.noiseKg,
      LIMIT_STEPS * stepKg,
      MIN_LIMIT_KG + MIN_LIMIT_SHARE * Math.abs(this.acceptedKg ?? 0),
    );
    this.measureNoise(point.grossKg);
    const near =
      this.acceptedKg !== null &&
      Math.abs(point.grossKg - this.acceptedKg) <= limitKg;
    const {ramp} = this;
    const onRamp =
      ramp !== null &&
      Math.abs(
        point.grossKg -
          ramp.from.grossKg -
          ramp.kgPerMs * (point.atMs - ramp.from.atMs),
      ) <= limitKg;
    this.ramp = onRamp && !near ? {...ramp, from: point} : null;
    const passed = near || onRamp ? [point] : this.hold(point, limitKg);
    if (passed.length) {
      this.acceptedKg = passed[passed.length - 1].grossKg;
      this.held = [];
    }
    return passed;
  }

  private hold(point: Point, limitKg: number): Point[] {
    const {held} = this;
    held.push(point);
    if (held.length < 3) {
      return [];
    }
    const run = held.slice(-3);
    const [first, second, third] = run.map(({grossKg}) => grossKg);
    const climbKg = Math.abs(third - first);
    const maxClimbKg =
      limitKg + (MAX_FLOW_KG_PER_S * (point.atMs - run[0].atMs)) / 1000;
    if (
      climbKg <= maxClimbKg &&
      Math.abs(first - 2 * second + third) <= limitKg + climbKg / 10
    ) {
      this.ramp = {
        from: point,
        kgPerMs: (third - first) / (point.atMs - run[0].atMs),
      };
      return run;
    }
    if (held.length < MAX_HELD_POINTS) {
      return [];
    }
    // The machine has started to shake, and the noise figure has not caught up.
    const byWeight = held.map(({grossKg}) => grossKg).sort((a, b) => a - b);
    return [{atMs: point.atMs, grossKg: byWeight[(MAX_HELD_POINTS - 1) / 2]}];
  }

  private measureNoise(grossKg: number): void {
    const stepKg = grossKg - this.previousKg;
    if (++this.count > 2) {
      this.bends.add(this.count, Math.abs(stepKg - this.previousStepKg));
    }
    if (this.count > MIN_NOISE_POINTS) {
      this.noiseKg = (this.bends.median ?? 0) / BEND_PER_SIGMA;
    }
    this.previousKg = grossKg;
    this.previousStepKg = stepKg;
  }
}

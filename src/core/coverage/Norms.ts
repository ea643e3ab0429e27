import {sumOf} from '../collections';
import {FIRST_NOISE, loadOf, withBow, type Fall, type Noise} from './noise';
import type {Stretch} from './stretch';

/** The work that the usual rate and speed are taken over. */
const MEMORY_M = 5000;
/** The metres of passes that show the working speed, and the rate. */
const KNOWN_M = {pace: 150, rate: 1200};
/** What a stretch counts for in the rate if it is not surely a pass. */
const UNSURE_WEIGHT = 0.05;
/** No less is assumed: canola at a light rate. */
const LEAST_KG_PER_M = 0.005;
/** Work keeps within these shares of its usual speed. */
const PACE = {fast: 1.4, slow: 0.7};
/** Only spreaders work faster than this, and they put out more than this. */
const PLANTING = {mps: 5.5, kgPerM: 0.1};
/** Bows over so many stretches each way show a part of the tilt's variance. Some is assumed on any ground. */
const TILT = {stretches: 4, perBow: 2, leastBounces: 0.05};

/** From the middle of the first stretch to the middle of the last. */
function fallOver(stretches: Stretch[]): Fall {
  const [first, last] = [stretches[0], stretches[stretches.length - 1]];
  const metres = sumOf(stretches, each => each.metres);
  return {
    metres: metres - (first.metres + last.metres) / 2,
    kg: first.grossKg - last.grossKg,
  };
}

/** An amount for each metre, over the last few kilometres. */
class PerMetre {
  metres = 0;
  private amount = 0;

  get value(): number {
    return this.metres && this.amount / this.metres;
  }

  add(amount: number, metres: number): void {
    const kept = Math.exp(-metres / MEMORY_M);
    this.amount = kept * this.amount + amount;
    this.metres = kept * this.metres + metres;
  }
}

/** What is usual for this machine on this ground. */
export class Norms {
  bounce = FIRST_NOISE;
  private hills = FIRST_NOISE;
  private readonly fall = new PerMetre();
  private readonly time = new PerMetre();
  /** The latest stretches, back to a turn or a break in the weights. */
  private run: Stretch[] = [];

  /** Enough passes have been seen to know the rate. */
  get known(): boolean {
    return this.time.metres > KNOWN_M.rate;
  }

  get kgPerM(): number {
    return Math.max(this.fall.value, LEAST_KG_PER_M);
  }

  /** The standard deviation of what slopes do to the weight, as a share of the load. */
  get tiltShare(): number {
    const {variance} = this.bounce;
    const bow = this.hills.variance - variance;
    return Math.sqrt(TILT.perBow * Math.max(TILT.leastBounces * variance, bow));
  }

  paceOf({mps}: Stretch): 'slow' | 'working' | 'fast' {
    const {time} = this;
    if (time.metres < KNOWN_M.pace) {
      const plants = this.kgPerM < PLANTING.kgPerM;
      return plants && mps > PLANTING.mps ? 'fast' : 'working';
    }
    if (mps * time.value > PACE.fast) {
      return 'fast';
    }
    return mps * time.value < PACE.slow ? 'slow' : 'working';
  }

  /** Takes each stretch once it is old enough for its turns to be known. */
  learn(stretch: Stretch): void {
    const {leg, ground, turnShare, workedM, metres, joined} = stretch;
    if (turnShare || !metres) {
      this.run = [];
      return;
    }
    const isPass =
      ground === 'beside' && (workedM > 0 || this.paceOf(stretch) !== 'fast');
    if (isPass) {
      this.time.add(leg.seconds, metres);
    }
    this.run = [
      ...(joined ? this.run.slice(-2 * TILT.stretches) : []),
      stretch,
    ];
    if (this.run.length > 1) {
      const fall = fallOver(this.run.slice(-2));
      const weight = isPass ? 1 : UNSURE_WEIGHT;
      this.fall.add(weight * fall.kg, weight * fall.metres);
    }
    this.bounce = this.bowed(this.bounce, 1);
    this.hills = this.bowed(this.hills, TILT.stretches);
  }

  /** Holds a stretch against the two that lie `reach` before and after it. */
  private bowed(noise: Noise, reach: number): Noise {
    const span = this.run.slice(-2 * reach - 1);
    if (span.length <= 2 * reach) {
      return noise;
    }
    const falls = [span.slice(0, reach + 1), span.slice(reach)].map(fallOver);
    return withBow(noise, falls, loadOf(span[reach].grossKg));
  }
}

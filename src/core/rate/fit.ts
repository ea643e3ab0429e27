import {firstBelief, revise, type Belief} from './belief';
import {bounceOf, FIRST_BOUNCE, withSample, type Bounce} from './bounce';
import type {Ground} from './grounds';
import type {Hypothesis} from './hypothesis';
import type {Sample} from './sample';

/** All that is known after a sample. It never changes, so an earlier one can be gone back to. */
export interface Fit {
  bounce: Bounce;
  belief: Belief;
  hypotheses: Hypothesis[];
  /** The work that it rests on. */
  slices: number;
  metres: number;
  /** The standard deviation of the step from one slice to the next. */
  stepNoiseKg: number;
  /** The shortest stretch whose own weights could tell the band's colours apart. */
  certainSlices: number;
}

export const noFit = (grounds: Ground[]): Fit => ({
  bounce: FIRST_BOUNCE,
  belief: firstBelief(grounds),
  hypotheses: [],
  slices: 0,
  metres: 0,
  stepNoiseKg: Infinity,
  certainSlices: Infinity,
});

/** Two such errors are the ±10% of the band. */
const CERTAIN_SHARE = 0.05;
/**
 * The chance of a change of rate in a slice. It is lowered where certainty takes
 * longer than `quickSlices`: there no warning can be quick, and a false one would last.
 */
const CHANGE_CHANCE = {most: 0.006, least: 0.0015, quickSlices: 43};
/** Standard deviations, as shares of the usual rate: of a change, and of a slice's drift without one. */
const CHANGE_SHARE = 0.25;
const DRIFT_SHARE = 0.0003;
/** Bounce is measured between neighbouring slices, which share some of it, above all on a damped scale. */
const LASTING_BOUNCE = 1.3;
/** A coarse scale rests on one step for many slices, which all err alike. */
const LASTING_ROUNDING = 2;
/** Lost frames move a slice's mean along the line, by about this share of what a slice puts out. */
const TIMING_SHARE = 0.1;

export function refit(old: Fit, before: Sample, sample: Sample): Fit {
  const {kg, loadKg, joined, usualKgPerHa} = sample;
  const {most, least, quickSlices} = CHANGE_CHANCE;
  const quickness = Math.min(1, quickSlices / old.certainSlices);
  const bounce = withSample(old.bounce, sample);
  const belief = revise(
    old.belief,
    {
      ha: sample.workedHa - before.workedHa,
      metres: sample.drivenM - before.drivenM,
      kg,
      loadKg,
      joined,
      doubtKg2: (usualKgPerHa * sample.doubtHa) ** 2,
      bounceKg2:
        LASTING_BOUNCE * bounceOf(bounce, sample) +
        LASTING_ROUNDING * sample.roundingKg2 +
        (TIMING_SHARE * usualKgPerHa * sample.ha) ** 2,
      driftVariance: (DRIFT_SHARE * usualKgPerHa) ** 2,
      changeVariance: (CHANGE_SHARE * usualKgPerHa) ** 2,
      mendedKgPerHa: sample.mendedKgPerHa,
      changeChance: Math.max(least, most * quickness ** 2),
    },
    old.slices,
  );

  let [tilt, lastingTilt] = [0, 0];
  for (const {ground, chance} of belief) {
    const variance = chance * ground.tiltShare ** 2;
    tilt += variance;
    lastingTilt += (variance * 2 * ground.lengthM) / sample.metres;
  }
  // The variance that white noise would need in a slice to tilt a long line as bounce and ground do.
  const lineNoiseKg2 = loadKg ** 2 * (bounce.variance + lastingTilt);
  const certainKg = CERTAIN_SHARE * usualKgPerHa * sample.ha;
  return {
    bounce,
    belief,
    hypotheses: belief.flatMap(({changes}) => changes),
    slices: old.slices + (joined ? 1 : 0),
    metres: old.metres + sample.metres,
    stepNoiseKg: loadKg * Math.sqrt(2 * bounce.variance + tilt),
    // The slope of a line through n points has a variance of 12 / n³ times theirs.
    certainSlices: Math.cbrt((12 * lineNoiseKg2) / certainKg ** 2),
  };
}

import {sumOf} from '../collections';
import {
  BLANK_LINE,
  follow,
  wanderOver,
  type Step,
  type Wander,
} from '../coverage/line';
import {FIRST_NOISE, withBow, type Fall, type Noise} from '../coverage/noise';
import {branch, chanceOf, likeliest, type Hypothesis} from './hypotheses';

/** One leg of a pass. The fall is since the sample before, over the metres worked. */
export interface Sample extends Fall {
  seconds: number;
  drivenM: number;
  /** The standard error of the metres worked. */
  doubtM: number;
  /** The scatter within the leg, and the variance of rounding to the scale's steps. */
  errorKg: number;
  roundingKg2: number;
  loadKg: number;
  /** What a change of rate is measured against. */
  usualKgPerM: number;
  /** However far a fault has taken the rate, it may come back to this in one change. */
  mendedKgPerM: number;
  /** Nothing but work has changed the weight. */
  joined: boolean;
}

/** All that is known after a sample. It never changes, so an earlier one can be gone back to. */
export interface Fit {
  /** For each kind of ground, when the rate may last have changed, newest first. All the chances add up to 1. */
  grounds: {tilt: Wander; changes: Hypothesis[]}[];
  hypotheses: Hypothesis[];
  bounce: Noise;
  last: Sample | null;
  /** The falls added up, and the work that they took. */
  kg: number;
  seconds: number;
  metres: number;
}

export const MINUTE_S = 60;
const LEG_S = 5;
/** The chance in a leg that the rate changes. It is lowered where certainty takes longer than `quickS`: there no warning can be quick, and a false one would last. */
const CHANGE = {most: 0.012, least: 0.0028, quickS: 155};
/** The standard deviation of a change, as a share of the usual rate. */
const CHANGE_SHARE = 0.18;
/** Bounce is measured between neighbouring legs, which share some of it, above all on a damped scale. */
const LASTING_BOUNCE = 1.3;
/** A coarse scale rests on one step for many legs, which all err alike. */
const LASTING_ROUNDING = 0.6;
/** In shares of the load, as a few readings may scatter little by luck. */
const LEAST_GUESS = 0.0003;
/** Lost frames move a leg's mean along the line, by about this many metres. */
const TIMING_M = 1.2;
/** In variances. One wild leg cannot rule a hypothesis out. */
const MAX_MISS = 30;
/** Two such errors are the ±10% of the band. */
const CERTAIN_SHARE = 0.05;
/** The part of a hill's length over which its errors add up within such a stretch. */
const LASTING_TILT = 0.67;
/** Keeps a merge from dividing by zero. */
const LEAST_CHANCE = 1e-100;
/** More than any machine puts out. */
const ANY_KG_PER_M = 30;

/** Ground whose slopes make the cells read light by about this share of the load. */
export const hills = (share: number, lengthM: number): Wander => ({
  usual: -share,
  spread: share,
  lengthM,
});

/** Knows nothing of the weight or the rate. */
export const noFit = (tilts: Wander[]): Fit => ({
  grounds: tilts.map(tilt => {
    const [tt, rr] = [tilt.spread ** 2, ANY_KG_PER_M ** 2];
    const line = {...BLANK_LINE, t: tilt.usual, tt, rr};
    const chance = 1 / tilts.length;
    return {tilt, changes: [{chance, ageS: MINUTE_S, formerKgPerM: 0, line}]};
  }),
  hypotheses: [],
  bounce: FIRST_NOISE,
  last: null,
  kg: 0,
  seconds: 0,
  metres: 0,
});

const meanOverGrounds = (
  {grounds}: Fit,
  valueOf: (tilt: Wander) => number,
): number =>
  sumOf(grounds, ({tilt, changes}) => chanceOf(changes) * valueOf(tilt));

/** The standard deviation of the step from one sample's weight to the next. */
export const stepNoiseKg = (fit: Fit, {loadKg}: Sample): number =>
  loadKg *
  Math.sqrt(
    2 * fit.bounce.variance + meanOverGrounds(fit, tilt => tilt.spread ** 2),
  );

/** The shortest stretch whose own weights could tell the colours apart. */
export function certainSeconds(fit: Fit): number {
  const {loadKg, usualKgPerM, seconds} = fit.last!;
  const legM = (seconds * fit.metres) / fit.seconds;
  // The variance that white noise would need in a sample to tilt a long line as bounce and ground do.
  const lasting = meanOverGrounds(fit, tilt => tilt.spread ** 2 * tilt.lengthM);
  const variance = fit.bounce.variance + (LASTING_TILT * lasting) / legM;
  const certainShare = (CERTAIN_SHARE * usualKgPerM * legM) / loadKg;
  // The slope of a line through n points has a variance of 12 / n³ times theirs.
  return seconds * Math.cbrt((12 * variance) / certainShare ** 2);
}

/** The scatter within a leg is the first guess, though the frame's ringing makes it read high. */
function bounceAfter({bounce, last}: Fit, sample: Sample): Noise {
  const {errorKg, loadKg, joined} = sample;
  const variance = Math.max(LEAST_GUESS, errorKg / loadKg) ** 2;
  const known =
    bounce.count > FIRST_NOISE.count ? bounce : {...bounce, variance};
  return joined && last?.joined
    ? withBow(known, [last, sample], loadKg)
    : known;
}

/** Weighs every hypothesis by how well it foresaw one more sample. */
export function refit(old: Fit, sample: Sample): Fit {
  const {loadKg, joined, seconds, usualKgPerM} = sample;
  const bounce = bounceAfter(old, sample);
  const step: Step = {
    work: sample.metres,
    kg: old.kg - sample.kg,
    loadKg,
    joined,
    doubtKg2: (usualKgPerM * sample.doubtM) ** 2,
    bounceKg2:
      (LASTING_BOUNCE * bounce.variance * loadKg ** 2 * LEG_S) / seconds +
      LASTING_ROUNDING * sample.roundingKg2 +
      (TIMING_M * usualKgPerM) ** 2,
    rate: {usual: 0, fade: 1, drift: 0},
  };
  const quickness = old.seconds && CHANGE.quickS / certainSeconds(old);
  const top = likeliest(old.grounds.map(({changes}) => likeliest(changes)));
  const change = {
    chance: Math.max(CHANGE.least, CHANGE.most * Math.min(1, quickness) ** 2),
    spread: Math.max(
      CHANGE_SHARE * usualKgPerM,
      Math.abs(top.line.r - sample.mendedKgPerM) / 2,
    ),
  };
  const grounds = old.grounds.map(({tilt, changes}) => {
    const tilting = wanderOver(sample.drivenM, tilt);
    const followed = branch(changes, top, change).map(each => {
      const {line, miss, variance} = follow(each.line, step, tilting);
      const likelihood =
        Math.exp(-Math.min(miss, MAX_MISS) / 2) / Math.sqrt(variance);
      const chance = each.chance * (joined ? likelihood : 1) + LEAST_CHANCE;
      const {ageS, formerKgPerM} = each;
      return {chance, ageS: ageS + seconds, formerKgPerM, line};
    });
    return {tilt, changes: followed};
  });
  const hypotheses = grounds.flatMap(({changes}) => changes);
  const total = chanceOf(hypotheses);
  if (!hypotheses.every(({line}) => line.rr > 0 && total > 0)) {
    // A wild weight has broken the arithmetic.
    return noFit(grounds.map(each => each.tilt));
  }
  hypotheses.forEach(each => (each.chance /= total));
  return {
    grounds,
    hypotheses,
    bounce,
    last: sample,
    kg: step.kg,
    seconds: old.seconds + (joined ? seconds : 0),
    metres: old.metres + sample.metres,
  };
}

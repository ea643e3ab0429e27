import {sumOf} from '../collections';
import {
  BLANK_LINE,
  blend,
  follow,
  wanderOver,
  type Line,
  type Step,
} from '../coverage/line';
import {FIRST_NOISE, withBow, type Fall, type Noise} from '../coverage/noise';

/** One leg of a pass. The fall is since the sample before, over the metres worked. */
export interface Sample extends Fall {
  seconds: number;
  drivenM: number;
  /** The standard error of the metres worked. */
  doubtM: number;
  errorKg: number;
  loadKg: number;
  /** What a change of rate is measured against. */
  usualKgPerM: number;
  /** Nothing but work has changed the weight. */
  joined: boolean;
}

/** One account of what the tanks have been doing. Its rate is in kg/m. */
export interface Hypothesis {
  chance: number;
  /** The work since the rate last changed, and the rate before that. */
  ageS: number;
  formerKgPerM: number;
  line: Line;
}

/** All that is known after a sample. It never changes, so an earlier one can be gone back to. */
export interface Fit {
  /** For each kind of ground, when the rate may last have changed, newest first. All the chances add up to 1. */
  grounds: {tiltShare: number; changes: Hypothesis[]}[];
  hypotheses: Hypothesis[];
  bounce: Noise;
  /** The mean square of the grounds' `tiltShare`, by their chances. */
  tiltVariance: number;
  last: Sample | null;
  /** The falls added up, and the work that they took. */
  kg: number;
  seconds: number;
  metres: number;
}

export const MINUTE_S = 60;
const LEG_S = 5;
/** The distance over which tilt changes much. */
export const TILT_LENGTH_M = 150;
/** The chances in a leg that the rate changes, and that the ground becomes another kind. */
const CHANCE = {change: 0.005, newGround: 0.0002};
/** Standard deviations, as shares of the usual rate: of a change, and of a leg's drift without one. */
const CHANGE_SHARE = 0.19;
const DRIFT_SHARE = 0.0004;
/** Bounce is measured between neighbouring legs, which share some of it, above all on a damped scale. */
const LASTING_BOUNCE = 1.3;
const LEAST_GUESS = 0.0003;
/** Lost frames move a leg's mean along the line, by about this many metres. */
const TIMING_M = 1.2;
/** The hypotheses of one kind of ground. */
const KEPT_CHANGES = 4;
/** Added to ages before they are compared, as no change shows in its first few legs. */
const UNSEEN_S = 18;
/** In variances. One wild leg cannot rule a hypothesis out. */
const MAX_MISS = 30;
/** Keeps a merge from dividing by zero. */
const LEAST_CHANCE = 1e-100;
/** More than any machine puts out. */
const ANY_KG_PER_M = 30;

/** Knows nothing of the weight or the rate. Each `tiltShare` is a kind of ground: the standard deviation, as a share of the load, by which its slopes make the cells read light. */
export const noFit = (tiltShares: number[]): Fit => ({
  grounds: tiltShares.map(tiltShare => {
    const line = {
      ...BLANK_LINE,
      t: -tiltShare,
      tt: tiltShare ** 2,
      rr: ANY_KG_PER_M ** 2,
    };
    const chance = 1 / tiltShares.length;
    return {
      tiltShare,
      changes: [{chance, ageS: MINUTE_S, formerKgPerM: 0, line}],
    };
  }),
  hypotheses: [],
  bounce: FIRST_NOISE,
  tiltVariance: Infinity,
  last: null,
  kg: 0,
  seconds: 0,
  metres: 0,
});

export const chanceOf = (hypotheses: Hypothesis[]): number =>
  sumOf(hypotheses, each => each.chance);

export const likeliest = (hypotheses: Hypothesis[]): Hypothesis =>
  hypotheses.reduce((best, each) => (each.chance > best.chance ? each : best));

/** The chance that the hypothesis holds and the rate is below a limit. A logistic curve stands in for the normal one. */
export const chanceBelow = (
  {chance, line}: Hypothesis,
  kgPerM: number,
): number =>
  chance / (1 + Math.exp((1.702 * (line.r - kgPerM)) / Math.sqrt(line.rr)));

/** The standard deviation of the step from one sample's weight to the next. */
export const stepNoiseKg = (fit: Fit, {loadKg}: Sample): number =>
  loadKg * Math.sqrt(2 * fit.bounce.variance + fit.tiltVariance);

function merge(one: Hypothesis, other: Hypothesis): Hypothesis {
  const chance = one.chance + other.chance;
  const p = one.chance / chance;
  return {
    chance,
    ageS: p * one.ageS + (1 - p) * other.ageS,
    formerKgPerM: p * one.formerKgPerM + (1 - p) * other.formerKgPerM,
    line: blend(one.line, other.line, p),
  };
}

/** Adds the chances that the rate changes just now, and that the machine comes here from the likeliest ground. */
function branch(
  changes: Hypothesis[],
  top: Hypothesis,
  {usualKgPerM}: Sample,
): Hypothesis[] {
  const {line} = likeliest(changes);
  const changed = {
    chance: CHANCE.change * chanceOf(changes),
    ageS: 0,
    formerKgPerM: line.r,
    line: {...line, rr: line.rr + (CHANGE_SHARE * usualKgPerM) ** 2},
  };
  const kept = [changed, ...changes];
  if (kept.length > KEPT_CHANGES) {
    // The two closest in age are merged, so that recent changes are dated finely and old ones coarsely.
    const ratios = changes.map(
      ({ageS}, index) => (ageS + UNSEEN_S) / (kept[index].ageS + UNSEEN_S),
    );
    const closest = ratios.indexOf(Math.min(...ratios));
    kept.splice(closest, 2, merge(kept[closest], kept[closest + 1]));
  }
  const peer = kept.slice(1).filter(({ageS}) => ageS <= top.ageS).length;
  kept[peer] = merge(kept[peer], {...top, chance: CHANCE.newGround});
  return kept;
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
      (TIMING_M * usualKgPerM) ** 2,
    rate: {usual: 0, fade: 1, drift: (DRIFT_SHARE * usualKgPerM) ** 2},
  };
  const top = likeliest(old.grounds.map(({changes}) => likeliest(changes)));
  const grounds = old.grounds.map(({tiltShare, changes}) => {
    const tilt = wanderOver(sample.drivenM, {
      usual: -tiltShare,
      spread: tiltShare,
      lengthM: TILT_LENGTH_M,
    });
    const weighed = ({
      chance,
      ageS,
      formerKgPerM,
      line,
    }: Hypothesis): Hypothesis => {
      const next = follow(line, step, tilt);
      const likelihood = joined
        ? Math.exp(-Math.min(next.miss, MAX_MISS) / 2) /
          Math.sqrt(next.variance)
        : 1;
      return {
        chance: chance * likelihood + LEAST_CHANCE,
        ageS: ageS + seconds,
        formerKgPerM,
        line: next.line,
      };
    };
    return {tiltShare, changes: branch(changes, top, sample).map(weighed)};
  });
  const hypotheses = grounds.flatMap(({changes}) => changes);
  const total = chanceOf(hypotheses);
  if (!hypotheses.every(({line}) => line.rr > 0 && total > 0)) {
    // A wild weight has broken the arithmetic.
    return noFit(grounds.map(each => each.tiltShare));
  }
  hypotheses.forEach(each => (each.chance /= total));
  return {
    grounds,
    hypotheses,
    bounce,
    tiltVariance: sumOf(
      grounds,
      each => chanceOf(each.changes) * each.tiltShare ** 2,
    ),
    last: sample,
    kg: step.kg,
    seconds: old.seconds + (joined ? seconds : 0),
    metres: old.metres + sample.metres,
  };
}

import {sumOf} from '../collections';
import {MINUTE_S, type Fit} from './fit';
import type {Hypothesis} from './hypotheses';

export interface MinuteRate {
  kgPerHa: number;
  /** Holds the truth even if the rate has just changed and the weights have yet to show it. */
  plusMinusKgPerHa: number;
}

/** A change this recent may not have shown yet. */
const RECENT_S = 3 * MINUTE_S;
const SIGMAS = 2.2;
/** A refill cannot be planned by a rate that is less certain than this, or rests on less work. */
const STEADY = {errorShare: 0.1, seconds: 30};

/** The part of the last minute that came after a hypothesis's change. */
const shareOf = ({ageS}: Hypothesis): number => Math.min(1, ageS / MINUTE_S);

const rateOf = (each: Hypothesis): number =>
  each.formerKgPerM + shareOf(each) * (each.line.r - each.formerKgPerM);

/** The rate over the last 60 s of work, by each hypothesis in proportion to its chance. */
export function minuteRate({hypotheses}: Fit, haPerM: number): MinuteRate {
  const mean = sumOf(hypotheses, each => each.chance * rateOf(each));
  const varianceBy = (weightOf: (each: Hypothesis) => number): number =>
    sumOf(
      hypotheses,
      each =>
        weightOf(each) *
        ((rateOf(each) - mean) ** 2 + shareOf(each) ** 2 * each.line.rr),
    ) / sumOf(hypotheses, weightOf) || 0;
  const variance = Math.max(
    varianceBy(each => each.chance),
    varianceBy(each =>
      each.ageS < RECENT_S ? shareOf(each) * each.chance : 0,
    ),
  );
  return {
    kgPerHa: Math.max(0, mean) / haPerM,
    plusMinusKgPerHa: (SIGMAS * Math.sqrt(variance)) / haPerM,
  };
}

/** In kg/m, by each hypothesis in proportion to its chance and its certainty. Null until it is known well. */
export function steadyRate({hypotheses, seconds}: Fit): number | null {
  const certainty = sumOf(hypotheses, ({chance, line}) => chance / line.rr);
  const kgPerM =
    sumOf(hypotheses, ({chance, line}) => (chance * line.r) / line.rr) /
    certainty;
  const known = STEADY.errorShare * kgPerM * Math.sqrt(certainty) > 1;
  return known && seconds >= STEADY.seconds ? kgPerM : null;
}

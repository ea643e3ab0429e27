import type {Hypothesis} from './hypothesis';
import {MINUTE_SLICES} from './Slicer';

export interface MinuteRate {
  kgPerHa: number;
  /** Holds the truth even if the rate has just changed and the weights have yet to show it. */
  plusMinusKgPerHa: number;
}

/** A change this recent may not have shown yet. */
const RECENT_SLICES = 3 * MINUTE_SLICES;
const SIGMAS = 2;

/** The rate over the last 60 s of work, by each hypothesis in proportion to its chance. */
export function minuteRate(hypotheses: Hypothesis[]): MinuteRate {
  const shareOf = ({age}: Hypothesis): number =>
    Math.min(1, age / MINUTE_SLICES);
  const rateOf = (each: Hypothesis): number =>
    each.formerKgPerHa + shareOf(each) * (each.r - each.formerKgPerHa);
  const mean = hypotheses.reduce(
    (sum, each) => sum + each.chance * rateOf(each),
    0,
  );
  let [variance, recentVariance, recent] = [0, 0, Number.MIN_VALUE];
  for (const each of hypotheses) {
    const share = shareOf(each);
    const squared = (rateOf(each) - mean) ** 2 + share ** 2 * each.rr;
    const weight = each.age < RECENT_SLICES ? share * each.chance : 0;
    variance += each.chance * squared;
    recentVariance += weight * squared;
    recent += weight;
  }
  return {
    kgPerHa: Math.max(0, mean),
    plusMinusKgPerHa:
      SIGMAS * Math.sqrt(Math.max(variance, recentVariance / recent)),
  };
}

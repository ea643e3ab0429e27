import type {Hypothesis} from './hypothesis';
import {MINUTE_SLICES} from './Slicer';

export interface MinuteRate {
  kgPerHa: number;
  /** Two standard errors. */
  plusMinusKgPerHa: number;
}

/** The rate over the last 60 s of work, by each hypothesis in proportion to its chance. */
export function minuteRate(hypotheses: Hypothesis[]): MinuteRate {
  let [mean, meanSquare] = [0, 0];
  for (const {chance, age, formerKgPerHa, r, rr} of hypotheses) {
    const share = Math.min(1, age / MINUTE_SLICES);
    const kgPerHa = share * r + (1 - share) * formerKgPerHa;
    mean += chance * kgPerHa;
    meanSquare += chance * (kgPerHa ** 2 + share ** 2 * rr);
  }
  return {
    kgPerHa: Math.max(0, mean),
    plusMinusKgPerHa: 2 * Math.sqrt(meanSquare - mean ** 2),
  };
}

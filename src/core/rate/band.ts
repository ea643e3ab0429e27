import {sum, sumOf} from '../collections';
import {certainSeconds, MINUTE_S, type Fit} from './fit';
import {chanceBelow, type Hypothesis} from './hypotheses';

export type Verdict = 'under' | 'on' | 'over';

export interface Band {
  verdict: Verdict;
  kgPerHa: number;
  /** Seconds of work, not counting stops and turns. */
  windowS: number;
}

/** Each colour's limits as shares of the target, and the chance that it needs to be shown. A slope passes for a high rate more easily than for a low one. */
const COLOURS = [
  {verdict: 'under', low: -Infinity, high: 0.9, needs: 0.4},
  {verdict: 'on', low: 0.9, high: 1.1, needs: 0.4},
  {verdict: 'over', low: 1.1, high: Infinity, needs: 0.75},
] as const;
/** The chance that a colour needs to stay, while no other has what it needs. */
const HELD_CHANCE = 0.3;
/** Green goes once it is this likely that the rate has left the band in the last few minutes. */
const TURNED = {chance: 0.4, seconds: 3 * MINUTE_S};
/** Until this many certain stretches have been worked, a long hill can pass for a wrong rate, and amber needs more. */
const SURVEY_STRETCHES = 6;

/** Null until a colour is likely enough. */
export function judgeBand(
  fit: Fit,
  targetKgPerHa: number,
  haPerM: number,
  shown: Verdict | undefined,
): Band | null {
  const {hypotheses, seconds} = fit;
  // The first leg only gave the line its level, and is not in `seconds`.
  if (seconds + fit.last!.seconds < MINUTE_S) {
    return null;
  }
  const certainS = certainSeconds(fit);
  const surveyed = Math.min(1, seconds / certainS / SURVEY_STRETCHES);
  const target = targetKgPerHa * haPerM;
  const colours = COLOURS.map(({verdict, low, high, needs}) => {
    const parts = hypotheses.map(
      each =>
        chanceBelow(each, high * target) - chanceBelow(each, low * target),
    );
    const chance = sum(parts);
    const mostDoubt = (1 - needs) * (verdict === 'on' ? 1 : surveyed ** 2);
    return {verdict, low, high, parts, chance, earned: 1 - chance < mostDoubt};
  });
  const colour =
    colours.find(({earned}) => earned) ??
    colours.find(
      ({verdict, chance}) => verdict === shown && chance > HELD_CHANCE,
    );
  if (!colour) {
    return null;
  }
  const {verdict, low, high, parts, chance} = colour;
  const turnedChance = sumOf(hypotheses, (each, index) =>
    each.ageS < Math.min(seconds, TURNED.seconds)
      ? each.chance - parts[index]
      : 0,
  );
  if (verdict === 'on' && turnedChance > TURNED.chance) {
    return null;
  }
  const meanOf = (valueOf: (each: Hypothesis) => number): number =>
    sumOf(hypotheses, (each, index) => parts[index] * valueOf(each)) / chance;
  const share = meanOf(({line}) =>
    Math.max(0, low, Math.min(high, line.r / target)),
  );
  const stretchS = meanOf(({ageS}) => Math.min(seconds, certainS, ageS));
  return {
    verdict,
    kgPerHa: share * targetKgPerHa,
    windowS: MINUTE_S * Math.max(1, Math.round(stretchS / MINUTE_S)),
  };
}

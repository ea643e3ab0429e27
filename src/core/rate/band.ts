import {sumOf} from '../collections';
import {
  chanceBelow,
  MINUTE_S,
  certainSeconds,
  type Fit,
  type Hypothesis,
} from './fit';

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
  if (seconds + fit.last!.seconds < MINUTE_S) {
    return null;
  }
  const certainS = certainSeconds(fit);
  const surveyed = Math.min(1, seconds / certainS / SURVEY_STRETCHES);
  const target = targetKgPerHa * haPerM;
  const partIn = (
    {low, high}: (typeof COLOURS)[number],
    each: Hypothesis,
  ): number =>
    chanceBelow(each, high * target) - chanceBelow(each, low * target);

  const chances = COLOURS.map(colour =>
    sumOf(hypotheses, each => partIn(colour, each)),
  );
  const colour =
    COLOURS.find(
      ({verdict, needs}, index) =>
        1 - chances[index] <
        (1 - needs) * (verdict === 'on' ? 1 : surveyed ** 2),
    ) ??
    COLOURS.find(
      ({verdict}, index) => verdict === shown && chances[index] > HELD_CHANCE,
    );
  const recent = hypotheses.filter(
    ({ageS}) => ageS < Math.min(seconds, TURNED.seconds),
  );
  if (
    !colour ||
    (colour.verdict === 'on' &&
      sumOf(recent, each => each.chance - partIn(colour, each)) > TURNED.chance)
  ) {
    return null;
  }
  const {verdict, low, high} = colour;
  const meanOf = (valueOf: (each: Hypothesis) => number): number =>
    sumOf(hypotheses, each => partIn(colour, each) * valueOf(each)) /
    chances[COLOURS.indexOf(colour)];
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

import {sumOf} from '../collections';
import {blend, type Line} from '../coverage/line';

/** One account of what the tanks have been doing. Its rate is in kg/m. */
export interface Hypothesis {
  chance: number;
  /** The work since the rate last changed, and the rate before that. */
  ageS: number;
  formerKgPerM: number;
  line: Line;
}

/** The chance in a leg that the ground becomes another kind. */
const NEW_GROUND_CHANCE = 0.0002;
/** The hypotheses of one kind of ground. */
const KEPT_CHANGES = 4;
/** Added to ages before they are compared, as no change shows in its first few legs. */
const UNSEEN_S = 18;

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

/** Adds the chances that the rate changes just now, by about `spread`, and that the machine comes here from the ground of `top`. */
export function branch(
  changes: Hypothesis[],
  top: Hypothesis,
  {chance, spread}: {chance: number; spread: number},
): Hypothesis[] {
  const {line} = likeliest(changes);
  const changed = {
    chance: chance * chanceOf(changes),
    ageS: 0,
    formerKgPerM: line.r,
    line: {...line, rr: line.rr + spread ** 2},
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
  kept[peer] = merge(kept[peer], {...top, chance: NEW_GROUND_CHANCE});
  return kept;
}

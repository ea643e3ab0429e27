import {rollOver, type Ground} from './grounds';
import {
  blank,
  follow,
  likeliest,
  merge,
  type Hypothesis,
  type Step,
} from './hypothesis';

/** For each kind of ground, when the rate may last have changed, newest first. All the chances add up to 1. */
export type Belief = {ground: Ground; chance: number; changes: Hypothesis[]}[];

export const firstBelief = (grounds: Ground[]): Belief =>
  grounds.map(ground => ({
    ground,
    chance: ground.prior,
    changes: [blank(ground.prior, ground.tiltShare ** 2)],
  }));

/** The chance in a slice of coming onto other ground. */
const NEW_GROUND_CHANCE = 0.0002;
/** How many hypotheses a kind of ground keeps. One that is all but ruled out is not worth many. */
const KEPT = {likely: 6, unlikely: 1, likelyFrom: 0.02};
/** Added to ages before they are compared, as no change shows in its first few slices. */
const UNSEEN_SLICES = 6;

/** Merges the neighbours that are closest in age, so that recent changes are dated finely and old ones coarsely. */
function thin(changes: Hypothesis[], most: number): void {
  while (changes.length > most) {
    const ages = changes.map(({age}) => age + UNSEEN_SLICES);
    const ratios = ages.slice(1).map((age, index) => age / ages[index]);
    const closest = ratios.indexOf(Math.min(...ratios));
    changes.splice(closest, 2, merge(changes[closest], changes[closest + 1]));
  }
}

/** Adds the hypothesis that the rate changes just now, and weighs them all by one more slice. */
export function revise(belief: Belief, step: Step): Belief {
  const next = belief.map(({ground, chance, changes}) => {
    const best = likeliest(changes);
    const changed = {
      ...best,
      chance: step.changeChance * chance,
      age: 0,
      formerKgPerHa: best.r,
      rr: best.rr + step.changeVariance,
    };
    const kept = [changed, ...changes];
    thin(kept, chance > KEPT.likelyFrom ? KEPT.likely : KEPT.unlikely);
    const roll = rollOver(ground, step.metres);
    const gain = 1 + (NEW_GROUND_CHANCE * ground.prior) / chance;
    const followed = kept.map(each => follow(each, step, roll, gain));
    return {
      ground,
      chance: followed.reduce((sum, each) => sum + each.chance, 0),
      changes: followed,
    };
  });
  const total = next.reduce((sum, each) => sum + each.chance, 0);
  for (const each of next) {
    each.chance /= total;
    each.changes.forEach(change => (change.chance /= total));
  }
  return next;
}

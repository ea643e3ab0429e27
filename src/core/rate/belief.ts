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
export type Belief = {
  ground: Ground;
  chance: number;
  /** How much of the field so far has been such ground. */
  share: number;
  changes: Hypothesis[];
}[];

export const firstBelief = (grounds: Ground[]): Belief =>
  grounds.map(ground => ({
    ground,
    chance: 1 / grounds.length,
    share: 1 / grounds.length,
    changes: [blank(1 / grounds.length, rollOver(ground, 0))],
  }));

/** The chance in a slice of coming onto other ground. It goes by the shares, but no kind is ever ruled out. */
const NEW_GROUND = {chance: 0.0007, leastShare: 0.01};
/** The first shares count as so many slices. */
const SHARE_SLICES = 30;
/** How many hypotheses a kind of ground keeps. One that is all but ruled out is not worth many. */
const KEPT = {likely: 5, unlikely: 2, likelyFrom: 0.02};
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

/** Adds the hypotheses that the rate or the ground changes just now, and weighs them all by one more slice. */
export function revise(belief: Belief, step: Step, slices: number): Belief {
  const bests = belief.map(({changes}) => likeliest(changes));
  const top = likeliest(bests);
  const next = belief.map(({ground, chance, share, changes}, index) => {
    const best = bests[index];
    const changed = {
      ...best,
      chance: step.changeChance * chance,
      age: 0,
      formerKgPerHa: best.r,
      rr:
        best.rr +
        Math.max(step.changeVariance, (best.r - step.mendedKgPerHa) ** 2),
    };
    const kept = [changed, ...changes];
    thin(kept, chance > KEPT.likelyFrom ? KEPT.likely : KEPT.unlikely);
    const peer = Math.max(0, kept.filter(({age}) => age <= top.age).length - 1);
    kept[peer] = merge(kept[peer], {
      ...top,
      chance: NEW_GROUND.chance * (share + NEW_GROUND.leastShare),
    });
    const roll = rollOver(ground, step.metres);
    const followed = kept.map(each => follow(each, step, roll));
    return {
      ground,
      chance: followed.reduce((sum, each) => sum + each.chance, 0),
      share: share + (chance - share) / (slices + SHARE_SLICES),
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

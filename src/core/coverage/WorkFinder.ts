import type {Leg} from '../log/entries';
import {Norms} from './Norms';
import {Route} from './Route';
import {FIRST_STORIES, tell, type Story} from './stories';
import type {Setting, Stretch} from './stretch';

/** Sets the scale of turns where the width is not known. */
const USUAL_WIDTH_M = 12;
/** A turn has shown by the time that this many more legs have come. */
const LEARNING_LAG = 6;
/** A first pass shows only when the second lies beside it, and the rate only after both, so the latest legs are gone over again: often at first, and then every so many. */
const HINDSIGHT = {legs: 280, everyLegs: 110};
/** Work that has stopped must start again, so a dip in the newest legs does not end it more cheaply than one in the middle. */
const IDLE_END_COST = 2;

/** Finds the driving in which product went out. */
export class WorkFinder {
  /** For each leg added, the metres of it that were worked. Later legs may revise earlier entries. */
  readonly workedM: number[] = [];
  totalM = 0;
  readonly route: Route;
  readonly norms = new Norms();
  /** For each stretch of the route: the stories that end there, and the one that `workedM` follows. */
  private readonly told: {stories: Story[]; chosen: number}[] = [];
  private reviewAt = 0;

  constructor(widthM: number | null) {
    this.route = new Route(widthM ?? USUAL_WIDTH_M);
  }

  add(leg: Leg, setting: Setting): void {
    const {route, norms, told} = this;
    const {stretches} = route;
    const index = this.workedM.push(0) - 1;
    let from = route.add(leg, setting);
    if (index >= this.reviewAt) {
      this.reviewAt = index + Math.min(HINDSIGHT.everyLegs, index / 4);
      from = Math.min(from, index - HINDSIGHT.legs);
    }
    if (index >= LEARNING_LAG) {
      norms.learn(stretches[stretches.length - 1 - LEARNING_LAG]);
    }
    told.splice(0, told.length + 1 - stretches.length);
    const oldest = stretches[0].index;
    // The stories that led to the oldest stretch are gone, unless it is the first.
    for (
      let at = Math.max(from - oldest, oldest ? 1 : 0);
      at < stretches.length;
      at++
    ) {
      const stories = told[at - 1]?.stories ?? FIRST_STORIES;
      const before: Stretch = stretches[at - 1] ?? stretches[at];
      told[at] = {
        stories: tell(stories, before, stretches[at], norms),
        chosen: -1,
      };
    }
    this.choose();
  }

  /** Follows the likeliest story back until it meets the one that was followed before. */
  private choose(): void {
    const {told} = this;
    let at = told.length - 1;
    const costs = told[at].stories.map(
      ({cost, working}) => cost + (working ? 0 : IDLE_END_COST),
    );
    let chosen = costs.indexOf(Math.min(...costs));
    for (; at >= 0 && told[at].chosen !== chosen; at--) {
      const stretch = this.route.stretches[at];
      const {workedM, from} = told[at].stories[chosen];
      this.totalM += workedM - stretch.workedM;
      this.workedM[stretch.index] = stretch.workedM = workedM;
      told[at].chosen = chosen;
      chosen = from;
    }
  }
}

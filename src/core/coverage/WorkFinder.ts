import {Norms} from './Norms';
import {Route} from './Route';
import type {Leg, Stretch} from './stretch';
import {FIRST_STORIES, tell, type Story} from './stories';

export type {Leg, Stretch};

/** Sets the scale of turns where the width is not known. */
const USUAL_WIDTH_M = 12;
/** A turn has shown by the time that this many more legs have come. */
const LEARNING_LAG = 6;
/** What is learnt later is applied to this many legs back, and no more often than this. */
const HINDSIGHT = {legs: 500, everyLegs: 50, rateChange: 1.2};

/** Work that has stopped must start again, so a dip in the newest legs does not end it more cheaply than one in the middle. */
const IDLE_END_COST = 2;

/** Finds the driving in which product went out. */
export class WorkFinder {
  /** For each leg added, the metres of it that were worked. Later legs may revise earlier entries. */
  readonly workedM: number[] = [];
  private sumM = 0;
  private readonly route: Route;
  readonly norms = new Norms();
  /** For each stretch of the route: the stories that end there, and the one that `workedM` follows. */
  private readonly told: {stories: Story[]; chosen: number}[] = [];
  private review = {at: 0, from: Infinity, kgPerM: 0};

  constructor(widthM: number | null) {
    this.route = new Route(widthM ?? USUAL_WIDTH_M);
  }

  get totalM(): number {
    return this.sumM;
  }

  /** The index of the first stretch that may yet prove to be in a turn. */
  get unsettledFrom(): number {
    return this.route.turns.unsettledFrom;
  }

  /** Returns what is known of the leg, which later legs add to. */
  add(leg: Leg): Stretch {
    const {route, norms, told} = this;
    const stretch = route.add(leg);
    const {stretches} = route;
    this.workedM.push(0);
    told.splice(0, told.length + 1 - stretches.length);
    norms.learn(stretches, stretches.length - 1 - LEARNING_LAG);
    const from = Math.min(route.changedFrom, this.reviewFrom(stretch.index));
    const first = Math.max(
      from - stretches[0].index,
      stretches[0].index ? 1 : 0,
    );
    for (let at = first; at < stretches.length; at++) {
      const stories = told[at - 1]?.stories ?? FIRST_STORIES;
      told[at] = {
        stories: tell(stories, stretches[at - 1], stretches[at], norms),
        chosen: -1,
      };
    }
    this.choose();
    return stretch;
  }

  /** A first pass shows only when the second lies beside it, and the rate only after both. */
  private reviewFrom(index: number): number {
    const {review} = this;
    const {kgPerM} = this.norms;
    review.from = Math.min(review.from, this.route.passFrom);
    if (index - review.at < Math.min(HINDSIGHT.everyLegs, review.at / 4)) {
      return Infinity;
    }
    const changed =
      Math.max(kgPerM / review.kgPerM, review.kgPerM / kgPerM) >
      HINDSIGHT.rateChange;
    this.review = {
      at: index,
      from: Infinity,
      kgPerM: changed ? kgPerM : review.kgPerM,
    };
    return Math.max(changed ? 0 : review.from, index - HINDSIGHT.legs);
  }

  /** Follows the likeliest story back until it meets the one that was followed before. */
  private choose(): void {
    const {told} = this;
    const costs = told[told.length - 1].stories.map(
      ({cost, working}) => cost + (working ? 0 : IDLE_END_COST),
    );
    let chosen = costs.indexOf(Math.min(...costs));
    for (
      let at = told.length - 1;
      at >= 0 && told[at].chosen !== chosen;
      at--
    ) {
      const stretch = this.route.stretches[at];
      const {workedM, from} = told[at].stories[chosen];
      this.sumM += workedM - stretch.workedM;
      this.workedM[stretch.index] = stretch.workedM = workedM;
      told[at].chosen = chosen;
      chosen = from;
    }
  }
}

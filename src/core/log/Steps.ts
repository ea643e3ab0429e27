import {median} from './arithmetic';
import type {Leg} from './entries';

/** A step is judged on this many legs to each side. */
export const SIDE_LEGS = 12;
const NEAR_LEGS = 4;
const MIN_STEP_KG = 25;
const REMEMBERED_LEGS = 100;
/** Until the ground has shown otherwise, it is taken to swing the reading by this share. */
const FIRST_SWING = 0.003;

/** Watches one tank under way for a step that is beyond what this ground and this meter do. */
export class Steps {
  private count = 3;
  private trendKg = 0;
  private swing = FIRST_SWING;

  constructor(private readonly tank: number) {}

  /** Whether the weight stepped in the leg that now has SIDE_LEGS after it. `legs` are the latest of a stretch. */
  stepped(legs: Leg[]): boolean {
    const kgs = legs.map(leg => leg.kg![this.tank]);
    const middle = kgs.length - 1 - SIDE_LEGS;
    const acrossKg = kgs[middle + 1] - kgs[middle - 1] - this.trendKg;
    const loadKg = Math.max(MIN_STEP_KG, Math.abs(kgs[0]));
    const limitKg = MIN_STEP_KG + 4 * this.swing * loadKg;
    const share = 1 / Math.min(REMEMBERED_LEGS, ++this.count);
    const usualKg = Math.max(-limitKg / 2, Math.min(limitKg / 2, acrossKg));
    this.swing += share * (Math.abs(usualKg) / loadKg - this.swing);
    this.trendKg = Math.min(0, this.trendKg + share * usualKg);
    if (Math.abs(acrossKg) < limitKg / 4) {
      return false;
    }
    // A hill only ever comes back to the upper edge, so a step has to leave that edge behind.
    const level = kgs.map(
      (kg, index) => kg - (this.trendKg * (index - middle)) / 2,
    );
    const nearBefore = kgs.slice(Math.max(0, middle - NEAR_LEGS), middle);
    const riseKg =
      median(kgs.slice(middle + 1, middle + 1 + NEAR_LEGS)) -
      Math.max(...nearBefore, ...level.slice(0, middle));
    const fallKg = median(nearBefore) - Math.max(...level.slice(middle + 1));
    // A fill on the go is a slope rather than a step.
    return acrossKg > 0
      ? riseKg > limitKg
      : fallKg > limitKg && -acrossKg > 0.6 * fallKg;
  }
}

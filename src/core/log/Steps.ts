import {median} from './arithmetic';

/** A step is judged on this many legs to each side. */
export const SIDE_LEGS = 12;
/** A machine is on or off a bank within so many. */
export const BANK_LEGS = 3;
const NEAR_LEGS = 4;
const MIN_STEP_KG = 25;
const REMEMBERED_LEGS = 100;
/** Until the ground has shown otherwise, it is taken to swing the reading by this share. */
const FIRST_SWING = 0.003;

/** Knows what this ground and this meter do to one tank's weight under way, and so what is a step. */
export class Steps {
  private count = 3;
  /** Both are across two legs. */
  private trendKg = 0;
  private swing = FIRST_SWING;

  learn(beforeKg: number, afterKg: number): void {
    const loadKg = Math.max(MIN_STEP_KG, Math.abs(beforeKg));
    const mostKg = this.limitKg(loadKg) / 2;
    const acrossKg = afterKg - beforeKg - this.trendKg;
    const usualKg = Math.max(-mostKg, Math.min(mostKg, acrossKg));
    const share = 1 / Math.min(REMEMBERED_LEGS, ++this.count);
    this.swing += share * (Math.abs(usualKg) / loadKg - this.swing);
    this.trendKg = Math.min(0, this.trendKg + share * usualKg);
  }

  /** Whether the weight stepped in the leg at `middle` of these. */
  stepped(kgs: number[], middle: number): boolean {
    const limitKg = this.limitKg(Math.abs(kgs[0]));
    const acrossKg = kgs[middle + 1] - kgs[middle - 1] - this.trendKg;
    if (Math.abs(acrossKg) < limitKg / 4) {
      return false;
    }
    // A hill only ever comes back to the upper edge, so a step has to leave that edge behind.
    const level = kgs.map(
      (kg, index) => kg - (this.trendKg * (index - middle)) / 2,
    );
    const nearBefore = kgs.slice(Math.max(0, middle - NEAR_LEGS), middle);
    const riseKg =
      median(level.slice(middle + 1, middle + 1 + NEAR_LEGS)) -
      Math.max(...nearBefore, ...level.slice(0, middle));
    const fallKg = median(nearBefore) - Math.max(...level.slice(middle + 1));
    // A fill on the go is a slope rather than a step. A fall with few legs after it may be a bank.
    return acrossKg > 0
      ? riseKg > limitKg && acrossKg > 0.3 * riseKg
      : kgs.length - middle > BANK_LEGS &&
          fallKg > limitKg &&
          -acrossKg > 0.6 * fallKg;
  }

  private limitKg(loadKg: number): number {
    return MIN_STEP_KG + 4 * this.swing * loadKg;
  }
}

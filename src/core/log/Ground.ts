import type {Leg, LogMs} from './entries';
import type {Legs} from './Legs';
import type {Timeline} from './Timeline';

/** The driving in the log so far. */
export class Ground {
  readonly legs: Legs;
  /** The metres worked before each leg, and after the last. */
  readonly workedBeforeM: Float64Array;
  private readonly blindLegs: number[];

  constructor({legs, blindLegs, work: {workedM}}: Timeline) {
    this.legs = legs;
    this.blindLegs = blindLegs;
    const beforeM = (this.workedBeforeM = new Float64Array(legs.length + 1));
    for (let index = 0; index < legs.length; index++) {
      beforeM[index + 1] = beforeM[index] + workedM[index];
    }
  }

  /** The first leg that lies mostly after this moment. */
  legAt(at: LogMs): number {
    let [low, high] = [0, this.workedBeforeM.length - 1];
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.legs.middleAt(middle) < at) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }

  legsIn(fromAt: LogMs, toAt: LogMs): Leg[] {
    return this.legs.slice(this.legAt(fromAt), this.legAt(toAt));
  }

  workedM(fromAt: LogMs, toAt: LogMs): number {
    const {workedBeforeM} = this;
    return workedBeforeM[this.legAt(toAt)] - workedBeforeM[this.legAt(fromAt)];
  }

  /** The part of this driving that had no location. */
  blindShare(fromAt: LogMs, toAt: LogMs): number {
    const [from, to] = [this.legAt(fromAt), this.legAt(toAt)];
    return to > from
      ? (this.blindLegs[to] - this.blindLegs[from]) / (to - from)
      : 0;
  }
}

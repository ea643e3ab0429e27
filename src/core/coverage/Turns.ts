import type {Stretch} from './stretch';

/** Half way between a field's corner, which is worked, and a U-turn. */
const REVERSAL_DEG = 135;
/** Less steering than the first is no part of a turn, and more than the second may be the start of one. */
const STRAIGHT_DEG = 12;
const BEGUN_DEG = 35;
/** A reversal that takes longer than this is a curve. One that skips two passes fits in it. */
const LONGEST_TURN = {widths: 4, leastM: 40};
/** A radius of 6 m. A heading changes faster only when the machine backs up. */
const FULL_LOCK_DEG_PER_M = 9.5;
/** Circling that goes on is marked this far back only. */
const LONGEST_STRETCHES = 40;
/** Two turns this close are one manoeuvre, such as backing into a corner. */
const SHUNT_M = 30;
/** Steering that belongs to a turn is clear of a heading's noise, and a fair part of the turn's sharpest. */
const STEERING = {leastDeg: 25, sharpness: 0.2};
/** An implement is lifted and lowered within this many widths of the steering. */
const HEADLAND_WIDTHS = 1.5;

const sharpnessOf = ({turnedDeg, metres}: Stretch): number =>
  Math.min(FULL_LOCK_DEG_PER_M, Math.abs(turnedDeg) / Math.max(1, metres));

/** Marks the headland turns among a route's stretches. Curves and single corners are not turns. */
export class Turns {
  /** The latest turn: the indexes of its first and last steering, and its most degrees in a metre. */
  private turn = {first: -Infinity, last: -Infinity, sharpest: 0};
  private sinceTurnM = Infinity;

  constructor(
    private readonly stretches: Stretch[],
    private readonly widthM: number,
  ) {}

  /** The index of the first stretch that may yet prove to be in a turn. */
  get unsettledFrom(): number {
    const {index: newest, turnedDeg: newestDeg} =
      this.stretches[this.stretches.length - 1];
    let from = Math.abs(newestDeg) < STRAIGHT_DEG ? newest + 1 : newest;
    const reach = Math.max(
      this.turn.last + 1,
      this.backFrom(newest, this.longestM),
    );
    for (let index = newest, deg = 0; index >= reach; index--) {
      const {turnedDeg} = this.at(index)!;
      deg += turnedDeg;
      if (Math.abs(deg) > BEGUN_DEG && Math.abs(turnedDeg) > BEGUN_DEG / 2) {
        from = index - 1;
      }
    }
    return from;
  }

  private get longestM(): number {
    return Math.max(LONGEST_TURN.leastM, LONGEST_TURN.widths * this.widthM);
  }

  /** Takes in the newest stretch. Returns the index of the earliest that it changed. */
  follow(newest: Stretch): number {
    const {index} = newest;
    newest.inHeadland = this.sinceTurnM < HEADLAND_WIDTHS * this.widthM;
    this.sinceTurnM += newest.metres;
    // Steering passes through straight ahead in a bulb turn, so one stretch may lie between.
    if (index - this.turn.last <= 2 && this.steers(index)) {
      this.turn.first = Math.max(this.turn.first, index - LONGEST_STRETCHES);
      this.turn.last = index;
    } else if (!this.findReversal(index) && index > this.turn.last + 1) {
      return index;
    }
    if (this.turn.last === index) {
      this.sinceTurnM = 0;
    }
    return this.mark();
  }

  private at(index: number): Stretch | undefined {
    return this.stretches[index - this.stretches[0].index];
  }

  private steers(index: number): boolean {
    const stretch = this.at(index);
    return (
      stretch !== undefined &&
      Math.abs(stretch.turnedDeg) >= STEERING.leastDeg &&
      sharpnessOf(stretch) >= STEERING.sharpness * this.turn.sharpest
    );
  }

  /** Starts a turn if a reversal ends with this stretch. */
  private findReversal(last: number): boolean {
    const before = this.turn;
    let leftM = this.longestM + this.at(last)!.metres;
    let [first, deg, sharpest] = [last + 1, 0, 0];
    while (Math.abs(deg) < REVERSAL_DEG) {
      const stretch = this.at(--first);
      if (!stretch || first <= before.last || leftM < 0) {
        return false;
      }
      deg += stretch.turnedDeg;
      leftM -= stretch.metres;
      sharpest = Math.max(sharpest, sharpnessOf(stretch));
    }
    this.turn = {first, last, sharpest};
    while (
      first > before.last + 1 &&
      (this.steers(first - 1) || this.steers(first - 2))
    ) {
      first--;
    }
    const shunts = this.backFrom(first, SHUNT_M) <= before.last;
    this.turn.first = shunts ? before.last - 1 : first;
    return true;
  }

  /** The index of the stretch that lies `metres` before another, or of the oldest. */
  private backFrom(index: number, metres: number): number {
    while (metres > 0 && this.at(index - 1)) {
      metres -= this.at(--index)!.metres;
    }
    return index;
  }

  private mark(): number {
    const {first, last} = this.turn;
    // A turn that fills no stretch is sharper than any of them shows.
    const uTurn = Math.min(FULL_LOCK_DEG_PER_M, 360 / Math.PI / this.widthM);
    const sharpest = Math.max(this.turn.sharpest, last - first < 2 ? uTurn : 0);
    const from = this.backFrom(first, HEADLAND_WIDTHS * this.widthM);
    for (let index = from; index <= last + 1; index++) {
      const stretch = this.at(index);
      if (!stretch) {
        continue;
      }
      stretch.inHeadland = true;
      // Steering starts and ends part of the way through a stretch.
      const inside = index > first && index < last;
      const end = this.at(index <= first ? first : last) ?? stretch;
      if (
        inside ||
        (index >= first - 1 && stretch.turnedDeg * end.turnedDeg > 0)
      ) {
        const share = inside ? 1 : Math.min(1, sharpnessOf(stretch) / sharpest);
        stretch.turnShare = Math.max(stretch.turnShare, share);
      }
    }
    return from;
  }
}

import {sumOf} from '../collections';
import type {Stretch} from './stretch';

/** Less steering in a leg than the first is none, the second is clear of a heading's noise, and the third is sure. */
const STEERING_DEG = {none: 12, likely: 25, sure: 50};
/** Half way between a field's corner, which is worked, and a U-turn. */
const REVERSAL_DEG = 135;
/** A machine that steers through more than this has swung out first, as in a bulb turn. */
const BULB_DEG = 205;
/** The swing hides in the legs on either side, where steering left and right cancel. It fills about this much of each. */
const SWING_SHARE = 0.25;
/** The longest straight inside a turn, as when passes are skipped or the machine backs into a corner. */
const STRAIGHT = {widths: 4, leastM: 40};
/** At a radius of 6 m, and what a heading seems to do when the machine backs up. */
const DEG_PER_M = {fullLock: 9.5, backing: 13};
/** Circling that goes on is marked this far back only. */
const LONGEST_STRETCHES = 40;

const degOf = ({leg}: Stretch): number => leg.turnedDeg;

const sharpnessOf = (stretch: Stretch): number =>
  Math.abs(degOf(stretch)) / Math.max(1, stretch.metres);

/** The degrees in a metre of half a circle between two passes. */
const uTurnSharpness = (apartM: number): number => 360 / Math.PI / apartM;

function sweptDeg(stretches: Stretch[]): number {
  let deg = 0;
  const headings = stretches.map(stretch => (deg += degOf(stretch)));
  return Math.max(0, ...headings) - Math.min(0, ...headings);
}

/** Marks the headland turns among a route's stretches. Curves and single corners are not turns. */
export class Turns {
  /** The index of the first stretch that may yet prove to be in a turn. */
  unsettledFrom = 0;
  /** The latest steering, by its first and last index. It is a turn once it has reversed the machine. */
  private manoeuvre = {first: 0, last: -Infinity, isTurn: false};
  private straightM = Infinity;

  constructor(
    private readonly stretches: Stretch[],
    private readonly widthM: number,
  ) {}

  /** Takes in the newest stretch. Returns the index of the earliest that it changed. */
  follow(newest: Stretch): number {
    const {index} = newest;
    const deg = Math.abs(degOf(newest));
    const steers = deg >= STEERING_DEG.likely;
    const goesOn = this.goesOn(newest);
    if (steers && goesOn) {
      const first = Math.max(this.manoeuvre.first, index - LONGEST_STRETCHES);
      this.manoeuvre = {...this.manoeuvre, first, last: index};
    } else if (steers) {
      this.manoeuvre = {first: index, last: index, isTurn: false};
    }
    this.straightM = steers ? 0 : this.straightM + newest.metres;
    const {first, last} = this.manoeuvre;
    const marks = index <= last + 1;
    if (marks) {
      this.mark();
    }
    const pending = (steers || goesOn) && !this.manoeuvre.isTurn;
    const settledTo = deg < STEERING_DEG.none ? index + 1 : index;
    this.unsettledFrom = pending ? first - 1 : settledTo;
    return marks ? first - 1 : index;
  }

  /** One straight leg ends no manoeuvre. More do, unless it is left half done or the steering after them is sure. */
  private goesOn(newest: Stretch): boolean {
    const {first, last, isTurn} = this.manoeuvre;
    const {widths, leastM} = STRAIGHT;
    if (newest.index - last <= 2) {
      return true;
    }
    return (
      this.straightM < Math.max(leastM, widths * this.widthM) &&
      Math.abs(
        isTurn ? degOf(newest) : sumOf(this.span(first - 1, last + 1), degOf),
      ) > STEERING_DEG.sure
    );
  }

  private span(first: number, last: number): Stretch[] {
    const oldest = this.stretches[0].index;
    return this.stretches.slice(Math.max(0, first - oldest), last + 1 - oldest);
  }

  private mark(): void {
    const {first, last} = this.manoeuvre;
    const steered = this.span(first, last);
    // Steering starts and ends part of the way through a stretch.
    const touched = this.span(first - 1, last + 1);
    const deg = sweptDeg(touched);
    if (deg < REVERSAL_DEG) {
      return;
    }
    this.manoeuvre.isTurn = true;
    const isBulb =
      deg > BULB_DEG &&
      steered.every(each => sharpnessOf(each) < DEG_PER_M.backing);
    // A turn that is over within two legs is one half circle, however tight.
    const sharpness =
      steered.length > 2
        ? Math.min(DEG_PER_M.fullLock, uTurnSharpness(this.widthM))
        : uTurnSharpness(this.spacingM(touched));
    for (const stretch of touched) {
      const {index} = stretch;
      const end = steered[index <= first ? 0 : steered.length - 1];
      if (isBulb) {
        stretch.turnShare = steered.includes(stretch) ? 1 : SWING_SHARE;
      } else if (index > first && index < last) {
        stretch.turnShare = 1;
      } else if (degOf(stretch) * degOf(end) > 0) {
        stretch.turnShare = Math.min(1, sharpnessOf(stretch) / sharpness);
      }
    }
  }

  /** How far apart the passes before and after a turn lie, in whole widths. */
  private spacingM([from, ...rest]: Stretch[]): number {
    const to = rest.pop() ?? from;
    const {x, y} = from.course;
    const apartM = Math.abs((to.x - from.x) * y - (to.y - from.y) * x);
    return this.widthM * Math.max(1, Math.round(apartM / this.widthM));
  }
}

import type {MonotonicMs} from '../ports/common';
import {GAP_MS, metresBetween, type Place, type Position} from './FixFilter';
import {keepNewest, lastIndexUpTo} from './history';
import {drivesBySpeed, MotionJudge, type Motion} from './MotionJudge';

/** A piece of driving: its shift east and north, and its length. */
export interface Stride extends Place {
  metres: number;
}

/** What is known at a fix. The sums run from the first fix. */
export interface Mark {
  atMs: MonotonicMs;
  motion: Motion;
  drivenM: number;
  /** Time in which the machine rolled, with no stop and no gap. */
  rollingMs: number;
  /** Time in gaps, and the part of it that could not be bridged. */
  gapMs: number;
  lostMs: number;
}

type Sum = Exclude<keyof Mark, 'atMs' | 'motion'>;

/** An hour at one fix a second. */
const KEPT_MARKS = 3600;
/** A stride slower than this, or than half of the one before, had a stop in it. */
const ROLLING_MPS = 0.35;
/** Slowing to this share of the speed from one fix to the next is braking, which counts as part of the stop. */
const BRAKING_SHARE = 0.7;
const MAX_BRIDGE_MS = 31_000;
/** A gap crossed at this share of the earlier pace, or more, had no room for a turn. */
const STRAIGHT_PACE_SHARE = 0.8;
const PACE_SPAN_MS = 10_000;
/** Past these, the line across a gap is a trip on the road rather than part of the field. */
const MAX_FIELD_MPS = 9;
const MAX_CROSSING_M = 2000;
/** In wanders: the ends of a gap this close are one place. */
const SAME_PLACE_WANDERS = 2;
/** Two strides whose chord is this share of their sum, or more, bend by under 60°. */
const GENTLE_CHORD_SHARE = 0.87;

const timeOf = (mark: Mark): number => mark.atMs;

const strideOf = (from: Place, to: Place, metres: number): Stride => ({
  x: to.x - from.x,
  y: to.y - from.y,
  metres,
});

/** The odometer: distance driven and motion, fix by fix. */
export class Track {
  private readonly marks: Mark[];
  private judge: MotionJudge;
  private last: Position;
  /** Where the distance has been counted up to, and where the stride before that began. */
  private anchor: Position;
  private earlier: Position | null = null;

  constructor(first: Position) {
    const sums = {drivenM: 0, rollingMs: 0, gapMs: 0, lostMs: 0};
    this.marks = [{atMs: first.atMs, motion: 'unknown', ...sums}];
    this.judge = new MotionJudge(first);
    this.last = first;
    this.anchor = first;
  }

  get oldest(): Mark {
    return this.marks[0];
  }

  get newest(): Mark {
    return this.marks[this.marks.length - 1];
  }

  /** Returns the driving that this position proves, if any. */
  add(now: Position): Stride | null {
    const {drivenM, rollingMs, gapMs, lostMs} = this.newest;
    const inGap = now.atMs - this.last.atMs > GAP_MS;
    const motion = inGap ? 'unknown' : this.judge.add(now);
    const mark = {atMs: now.atMs, motion, drivenM, rollingMs, gapMs, lostMs};
    this.marks.push(mark);
    keepNewest(this.marks, KEPT_MARKS);
    const stride = inGap
      ? this.crossGap(now)
      : (this.strideBySpeed(now) ?? this.strideByPosition(now));
    if (stride) {
      mark.drivenM += stride.metres;
      this.anchor = now;
    }
    this.last = now;
    return stride;
  }

  markAt(atMs: MonotonicMs): Mark | undefined {
    return this.marks[lastIndexUpTo(this.marks, timeOf, atMs)];
  }

  /** A running sum at any time, level beyond the first and last fix. */
  sumAt(sum: Sum, atMs: MonotonicMs): number {
    const index = lastIndexUpTo(this.marks, timeOf, atMs);
    const before = this.marks[index];
    const after = this.marks[index + 1];
    if (!before || !after) {
      return (before ?? after)[sum];
    }
    const share = (atMs - before.atMs) / (after.atMs - before.atMs);
    return before[sum] + share * (after[sum] - before[sum]);
  }

  sumOver(sum: Sum, fromMs: MonotonicMs, toMs: MonotonicMs): number {
    return this.sumAt(sum, toMs) - this.sumAt(sum, fromMs);
  }

  /** The last time at which no more than `drivenM` had been driven, and whose sums are final. */
  timeAt(drivenM: number): MonotonicMs {
    const index = lastIndexUpTo(this.marks, mark => mark.drivenM, drivenM);
    return Math.min(this.marks[Math.max(0, index)].atMs, this.anchor.atMs);
  }

  /** The receiver's speed comes from the Doppler shift and does not wander, so it is the better measure. */
  private strideBySpeed(now: Position): Stride | null {
    const {last, anchor} = this;
    if (!drivesBySpeed(last, now)) {
      return null;
    }
    const meanMps = (now.speedMps! + (last.speedMps ?? now.speedMps!)) / 2;
    const metres = (meanMps * (now.atMs - last.atMs)) / 1000;
    const missedM = metresBetween(anchor, last);
    this.earlier = null;
    if (now.speedMps! < BRAKING_SHARE * (last.speedMps ?? 0)) {
      return strideOf(last, now, metres);
    }
    // Driving that had no speed is made up from the positions; wander at a stop is not.
    if (missedM >= (meanMps / 2) * ((last.atMs - anchor.atMs) / 1000)) {
      this.spread(missedM + metres, now.atMs);
      return strideOf(anchor, now, missedM + metres);
    }
    this.newest.rollingMs += now.atMs - last.atMs;
    return strideOf(last, now, metres);
  }

  private strideByPosition(now: Position): Stride | null {
    const {anchor, earlier} = this;
    let metres = metresBetween(anchor, now);
    if (this.newest.motion !== 'moving' || metres < now.wanderM) {
      return null;
    }
    let leastMps = ROLLING_MPS;
    if (earlier) {
      // Noise adds as much to the chord of two strides as to one, so the difference is free of it.
      const earlierM = metresBetween(earlier, anchor);
      const chordM = metresBetween(earlier, now);
      if (chordM > GENTLE_CHORD_SHARE * (earlierM + metres)) {
        metres = chordM - earlierM;
      }
      const earlierMps = (1000 * earlierM) / (anchor.atMs - earlier.atMs);
      leastMps = Math.max(leastMps, earlierMps / 2);
    }
    if ((1000 * metres) / (now.atMs - anchor.atMs) >= leastMps) {
      this.spread(metres, now.atMs);
    }
    this.earlier = anchor;
    return strideOf(anchor, now, metres);
  }

  /** Shares a stride with no stop in it among the fixes that it spans. */
  private spread(metres: number, untilMs: MonotonicMs): void {
    const fromMs = this.anchor.atMs;
    this.newest.rollingMs += untilMs - fromMs;
    for (let i = this.marks.length - 2; this.marks[i]?.atMs > fromMs; i--) {
      const mark = this.marks[i];
      mark.rollingMs += mark.atMs - fromMs;
      mark.drivenM += (metres * (mark.atMs - fromMs)) / (untilMs - fromMs);
    }
  }

  /** The straight line is the least that was driven. It is all of it if the pace was held, or the machine stood. */
  private crossGap(now: Position): Stride {
    const {last, anchor} = this;
    const spanMs = now.atMs - last.atMs;
    const lineM = metresBetween(last, now);
    const expectedM =
      (this.sumOver('drivenM', anchor.atMs - PACE_SPAN_MS, anchor.atMs) *
        spanMs) /
      PACE_SPAN_MS;
    const stayed = lineM < SAME_PLACE_WANDERS * now.wanderM;
    const inField =
      lineM <= Math.min(MAX_CROSSING_M, (MAX_FIELD_MPS * spanMs) / 1000);
    const explained = stayed
      ? this.markAt(last.atMs)?.motion !== 'moving'
      : inField && lineM >= STRAIGHT_PACE_SHARE * expectedM;
    this.newest.gapMs += spanMs;
    if (!explained || spanMs > MAX_BRIDGE_MS) {
      this.newest.lostMs += spanMs;
    }
    this.judge = new MotionJudge(now);
    this.earlier = null;
    return stayed || !inField
      ? strideOf(now, now, 0)
      : strideOf(anchor, now, metresBetween(anchor, now));
  }
}

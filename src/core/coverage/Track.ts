import type {MonotonicMs} from '../ports/common';
import {GAP_MS, metresBetween, type Place, type Position} from './FixFilter';
import {keepNewest, lastIndexUpTo} from './history';
import {drivesBySpeed, DriveJudge, type Motion} from './DriveJudge';

/** A piece of driving: its shift east and north, and its length. */
interface Stride extends Place {
  metres: number;
}

/** What is known at a fix. The sums run from the first fix. */
interface Mark {
  atMs: MonotonicMs;
  motion: Motion;
  lat: number;
  lon: number;
  drivenM: number;
  turnedDeg: number;
  /** Time in which the machine rolled, with no stop and no gap. */
  rollingMs: number;
  gapMs: number;
}

type Sum = Exclude<keyof Mark, 'atMs' | 'motion'>;

/** An hour at one fix a second. */
const KEPT_MARKS = 3600;
/** A stride slower than this, or than half of the one before, had a stop in it. */
const ROLLING_MPS = 0.35;
/** Braking shifts the load, so it counts as part of the stop. */
const BRAKING_MS = 3000;
/** Past these, the line across a gap is a trip on the road rather than part of the field. */
const CROSSING = {mps: 9, metres: 2000};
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

/** The distance driven, the heading and the motion, fix by fix. */
export class Track {
  /** Over the last stride. */
  paceMps = 0;
  private readonly marks: Mark[];
  private judge: DriveJudge;
  private last: Position;
  /** Where the distance has been counted up to, and where the stride before that began. */
  private anchor: Position;
  private earlier: Position | null = null;
  private stopped = true;
  /** The driving since the heading was last taken. */
  private chord: Place = {x: 0, y: 0};
  private headingDeg: number | null = null;

  constructor(first: Position) {
    const {atMs, lat, lon} = first;
    const sums = {drivenM: 0, turnedDeg: 0, rollingMs: 0, gapMs: 0};
    this.marks = [{atMs, lat, lon, motion: 'unknown', ...sums}];
    this.judge = new DriveJudge(first);
    this.last = first;
    this.anchor = first;
  }

  get oldest(): Mark {
    return this.marks[0];
  }

  get newest(): Mark {
    return this.marks[this.marks.length - 1];
  }

  /** The sums are final up to this time. */
  get countedMs(): MonotonicMs {
    return this.anchor.atMs;
  }

  add(now: Position): void {
    const {drivenM, turnedDeg, rollingMs, gapMs} = this.newest;
    const {atMs, lat, lon} = now;
    const inGap = now.atMs - this.last.atMs > GAP_MS;
    const motion = inGap ? 'unknown' : this.judge.add(now);
    const mark = {
      atMs,
      lat,
      lon,
      motion,
      drivenM,
      turnedDeg,
      rollingMs,
      gapMs,
    };
    this.marks.push(mark);
    keepNewest(this.marks, KEPT_MARKS);
    const stride = inGap
      ? this.crossGap(now)
      : (this.strideBySpeed(now) ?? this.strideByPosition(now));
    if (stride) {
      mark.drivenM += stride.metres;
      mark.turnedDeg += this.steer(stride, now.wanderM);
      this.paceMps = (1000 * stride.metres) / (atMs - this.anchor.atMs);
      this.anchor = now;
      this.stopped = false;
    } else if (motion === 'standing' && !this.stopped) {
      this.stopSince(this.anchor.atMs - BRAKING_MS);
    }
    this.last = now;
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

  /** The change of heading, which is taken over no less than the receiver's wander. */
  private steer(stride: Stride, wanderM: number): number {
    const [x, y] = [this.chord.x + stride.x, this.chord.y + stride.y];
    if (Math.hypot(x, y) < wanderM) {
      this.chord = {x, y};
      return 0;
    }
    const headingDeg = (Math.atan2(x, y) * 180) / Math.PI;
    const turnedDeg = headingDeg - (this.headingDeg ?? headingDeg);
    this.headingDeg = headingDeg;
    this.chord = {x: 0, y: 0};
    return ((turnedDeg + 540) % 360) - 180;
  }

  /** The receiver's speed comes from the Doppler shift and does not wander, so it is the better measure. */
  private strideBySpeed(now: Position): Stride | null {
    const {last, anchor} = this;
    if (!drivesBySpeed(last, now)) {
      return null;
    }
    const meanMps = (now.speedMps! + (last.speedMps || now.speedMps!)) / 2;
    const metres = (meanMps * (now.atMs - last.atMs)) / 1000;
    const missedM = metresBetween(anchor, last);
    this.earlier = null;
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
        metres = Math.max(0, chordM - earlierM);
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

  private stopSince(fromMs: MonotonicMs): void {
    const first = Math.max(0, lastIndexUpTo(this.marks, timeOf, fromMs));
    const {rollingMs} = this.marks[first];
    this.marks.slice(first).forEach(mark => (mark.rollingMs = rollingMs));
    this.stopped = true;
  }

  /** The straight line across a gap counts, as the least that was driven. */
  private crossGap(now: Position): Stride {
    const gapMs = now.atMs - this.last.atMs;
    const lineM = metresBetween(this.last, now);
    const crossed =
      lineM >= SAME_PLACE_WANDERS * now.wanderM &&
      lineM <= Math.min(CROSSING.metres, (CROSSING.mps * gapMs) / 1000);
    this.newest.gapMs += gapMs;
    this.judge = new DriveJudge(now);
    this.earlier = null;
    const from = crossed ? this.anchor : now;
    return strideOf(from, now, metresBetween(from, now));
  }
}

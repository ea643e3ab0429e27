import type {MonotonicMs} from '../ports/common';
import type {Fix} from '../ports/location';
import {drivesBySpeed, DriveJudge, type Motion} from './DriveJudge';
import {
  FixFilter,
  GAP_MS,
  metresBetween,
  type LatLon,
  type Place,
  type Position,
} from './FixFilter';
import {keepNewest, lastIndexUpTo} from './history';

export type {Motion};

/** A few seconds of driving, and where it ended. */
export interface Travel extends LatLon {
  metres: number;
  /** The change of heading, clockwise. */
  turnedDeg: number;
}

/** What is known at a fix, with all the travel since the first. */
interface Mark extends Travel {
  atMs: MonotonicMs;
  motion: Motion;
  /** When the last stride ended, and its pace. */
  countedMs: MonotonicMs;
  paceMps: number;
}

/** For weights that come late: an hour at one fix a second. */
const KEPT_MARKS = 3600;
/** The slowest receivers report every 5 s. */
const FIX_INTERVAL_MS = 6000;
/** Past these, the line across a gap is a trip on the road rather than part of the field. */
const CROSSING = {mps: 9, metres: 2000};
/** In wanders: the ends of a gap this close are one place. */
const SAME_PLACE_WANDERS = 2;
/** Two strides whose chord is this share of their sum, or more, bend by under 60°. */
const GENTLE_CHORD_SHARE = 0.87;

/** Adds up the driving in strides, fix by fix. */
class Track {
  mark: Mark;
  private judge: DriveJudge;
  private last: Position;
  /** Where the last stride ended, and where it began if it was measured by position. */
  private anchor: Position;
  private earlier: Position | null = null;
  /** Where the heading was last taken. */
  private sighted: Place & {headingDeg?: number};

  constructor(first: Position) {
    const {atMs, lat, lon} = first;
    const unmoved = {metres: 0, turnedDeg: 0, countedMs: atMs, paceMps: 0};
    this.mark = {atMs, lat, lon, motion: 'unknown', ...unmoved};
    this.judge = new DriveJudge(first);
    this.last = this.anchor = this.sighted = first;
  }

  add(now: Position): void {
    const {atMs, lat, lon} = now;
    const inGap = atMs - this.last.atMs > GAP_MS;
    const motion = inGap ? 'unknown' : this.judge.add(now);
    const mark = (this.mark = {...this.mark, atMs, lat, lon, motion});
    const metres = inGap
      ? this.crossGap(now)
      : (this.strideBySpeed(now) ?? this.strideByPosition(now));
    if (metres !== null) {
      mark.metres += metres;
      mark.turnedDeg += this.steer(now);
      mark.paceMps = (1000 * metres) / (atMs - mark.countedMs);
      mark.countedMs = atMs;
      this.anchor = now;
    }
    this.last = now;
  }

  /** The change of heading, which is taken over no less than the receiver's wander. */
  private steer(now: Position): number {
    const {sighted} = this;
    if (metresBetween(sighted, now) < now.wanderM) {
      return 0;
    }
    const {x, y} = now;
    const headingDeg =
      (Math.atan2(x - sighted.x, y - sighted.y) * 180) / Math.PI;
    this.sighted = {x, y, headingDeg};
    return (
      ((headingDeg - (sighted.headingDeg ?? headingDeg) + 540) % 360) - 180
    );
  }

  /** The receiver's speed comes from the Doppler shift and does not wander, so it is the better measure. */
  private strideBySpeed(now: Position): number | null {
    const {last, anchor} = this;
    if (!drivesBySpeed(last, now)) {
      return null;
    }
    const meanMps = (now.speedMps! + (last.speedMps || now.speedMps!)) / 2;
    const missedM = metresBetween(anchor, last);
    this.earlier = null;
    // Driving that had no speed is made up from the positions; wander at a stop is not.
    const drove = missedM >= (meanMps * (last.atMs - anchor.atMs)) / 2000;
    return (meanMps * (now.atMs - last.atMs)) / 1000 + (drove ? missedM : 0);
  }

  private strideByPosition(now: Position): number | null {
    const {anchor, earlier} = this;
    const metres = metresBetween(anchor, now);
    if (this.mark.motion !== 'moving' || metres < now.wanderM) {
      return null;
    }
    this.earlier = anchor;
    // Noise adds as much to the chord of two strides as to one, so the difference is free of it.
    const earlierM = metresBetween(earlier ?? anchor, anchor);
    const chordM = metresBetween(earlier ?? anchor, now);
    return chordM > GENTLE_CHORD_SHARE * (earlierM + metres)
      ? Math.max(0, chordM - earlierM)
      : metres;
  }

  /** The straight line across a gap counts, as the least that was driven. */
  private crossGap(now: Position): number {
    const seconds = (now.atMs - this.last.atMs) / 1000;
    const lineM = metresBetween(this.anchor, now);
    this.judge = new DriveJudge(now);
    this.earlier = null;
    return lineM >= SAME_PLACE_WANDERS * now.wanderM &&
      lineM <= Math.min(CROSSING.metres, CROSSING.mps * seconds)
      ? lineM
      : 0;
  }
}

/** How far a machine drives and steers, from location fixes. */
export class Odometer {
  private readonly filter = new FixFilter();
  private readonly marks: Mark[] = [];
  private track: Track | null = null;
  private taken = {metres: 0, turnedDeg: 0};

  /** When the last usable fix was measured. */
  get locatedMs(): MonotonicMs {
    return this.track?.mark.atMs ?? -Infinity;
  }

  addFix(fix: Fix): void {
    const position = this.filter.add(fix);
    if (position) {
      this.track?.add(position);
      this.track ??= new Track(position);
      this.marks.push(this.track.mark);
      keepNewest(this.marks, KEPT_MARKS);
    }
  }

  motionAt(atMs: MonotonicMs): Motion {
    return this.markAt(atMs, FIX_INTERVAL_MS)?.motion ?? 'unknown';
  }

  /** The driving since the last that was taken. Null while location is missing; what is proved across the gap comes with the next. */
  take(atMs: MonotonicMs): Travel | null {
    const {taken} = this;
    const mark = this.markAt(atMs, GAP_MS);
    if (!mark) {
      return null;
    }
    const {motion, lat, lon, turnedDeg} = mark;
    // The pace is held since the last stride, or equal spans would get unequal numbers of strides.
    const sinceMs =
      Math.min(FIX_INTERVAL_MS, mark.atMs - mark.countedMs) + atMs - mark.atMs;
    const aheadM = motion === 'moving' ? (mark.paceMps * sinceMs) / 1000 : 0;
    const metres = Math.max(0, mark.metres + aheadM - taken.metres);
    this.taken = {metres: taken.metres + metres, turnedDeg};
    return {metres, turnedDeg: turnedDeg - taken.turnedDeg, lat, lon};
  }

  private markAt(atMs: MonotonicMs, withinMs: number): Mark | null {
    const mark = this.marks[lastIndexUpTo(this.marks, each => each.atMs, atMs)];
    return mark && atMs - mark.atMs <= withinMs ? mark : null;
  }
}

import type {MonotonicMs} from '../ports/common';
import type {Fix} from '../ports/location';
import type {Motion} from './DriveJudge';
import {FixFilter, GAP_MS, type Place, type Position} from './FixFilter';
import {Track, type Stride} from './Track';

export type {Motion};

/** A few seconds of driving, and where it ended. */
export interface Travel {
  metres: number;
  /** The change of heading, clockwise. */
  turnedDeg: number;
  lat: number;
  lon: number;
}

/** The slowest receivers report every 5 s. */
const FIX_INTERVAL_MS = 6000;

/** How far a machine drives and steers, from location fixes. */
export class Odometer {
  private readonly filter = new FixFilter();
  private track: Track | null = null;
  private position: Position | null = null;
  /** The driving since the heading was last taken. */
  private chord: Place = {x: 0, y: 0};
  private headingDeg: number | null = null;
  private turnedDeg = 0;
  private pace = {atMs: -Infinity, mps: 0};
  private takenM = 0;

  addFix(fix: Fix): void {
    const position = this.filter.add(fix);
    if (!position) {
      return;
    }
    this.position = position;
    const stride = this.track?.add(position);
    this.track ??= new Track(position);
    if (stride) {
      const {atMs} = position;
      this.pace = {atMs, mps: (1000 * stride.metres) / (atMs - this.pace.atMs)};
      this.steer(stride, position.wanderM);
    }
  }

  motionAt(atMs: MonotonicMs): Motion {
    const mark = this.track?.markAt(atMs);
    return mark && atMs - mark.atMs <= FIX_INTERVAL_MS
      ? mark.motion
      : 'unknown';
  }

  /** The driving since the last that was taken. Null while location is missing; what is proved across the gap comes with the next. */
  take(atMs: MonotonicMs): Travel | null {
    const {track, position, pace, turnedDeg} = this;
    if (!track || !position || atMs - position.atMs > GAP_MS) {
      return null;
    }
    // The pace is held since the last stride, or equal spans would get unequal numbers of strides.
    const sinceMs = Math.max(0, Math.min(FIX_INTERVAL_MS, atMs - pace.atMs));
    const aheadM =
      track.newest.motion === 'moving' ? (pace.mps * sinceMs) / 1000 : 0;
    const metres = Math.max(
      0,
      track.sumAt('drivenM', atMs) + aheadM - this.takenM,
    );
    this.takenM += metres;
    this.turnedDeg = 0;
    return {metres, turnedDeg, lat: position.lat, lon: position.lon};
  }

  private steer(stride: Stride, wanderM: number): void {
    const [x, y] = [this.chord.x + stride.x, this.chord.y + stride.y];
    if (Math.hypot(x, y) < wanderM) {
      this.chord = {x, y};
      return;
    }
    const headingDeg = (Math.atan2(x, y) * 180) / Math.PI;
    this.turnedDeg +=
      ((headingDeg - (this.headingDeg ?? headingDeg) + 540) % 360) - 180;
    this.headingDeg = headingDeg;
    this.chord = {x: 0, y: 0};
  }
}

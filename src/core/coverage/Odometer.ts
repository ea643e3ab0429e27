import type {MonotonicMs} from '../ports/common';
import type {Fix} from '../ports/location';
import type {Motion} from './DriveJudge';
import {FixFilter, GAP_MS} from './FixFilter';
import {Track} from './Track';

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

/** Less than this is rounding. */
const SLACK_MS = 1;

/** How far a machine drives and steers, from location fixes. */
export class Odometer {
  private readonly filter = new FixFilter();
  private track: Track | null = null;
  private taken = {metres: 0, deg: 0};

  /** When the last usable fix was measured. */
  get locatedMs(): MonotonicMs {
    return this.track?.newest.atMs ?? -Infinity;
  }

  /** `between` is final up to this time. */
  get settledMs(): MonotonicMs {
    return this.track?.countedMs ?? -Infinity;
  }

  addFix(fix: Fix): void {
    const position = this.filter.add(fix);
    if (position) {
      this.track?.add(position);
      this.track ??= new Track(position);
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
    const {track, taken} = this;
    if (!track || atMs - this.locatedMs > GAP_MS) {
      return null;
    }
    const {motion, lat, lon, turnedDeg} = track.newest;
    // The pace is held since the last stride, or equal spans would get unequal numbers of strides.
    const sinceMs = Math.max(
      0,
      Math.min(FIX_INTERVAL_MS, atMs - track.countedMs),
    );
    const aheadM = motion === 'moving' ? (track.paceMps * sinceMs) / 1000 : 0;
    const metres = Math.max(
      0,
      track.sumAt('drivenM', atMs) + aheadM - taken.metres,
    );
    this.taken = {metres: taken.metres + metres, deg: turnedDeg};
    return {metres, turnedDeg: turnedDeg - taken.deg, lat, lon};
  }

  /** The driving in a span of the last hour, and whether the machine rolled throughout. Null if location had a gap in it. */
  between(
    fromMs: MonotonicMs,
    toMs: MonotonicMs,
  ): (Travel & {rolling: boolean}) | null {
    const {track} = this;
    if (
      !track ||
      fromMs < track.oldest.atMs ||
      track.sumOver('gapMs', fromMs, toMs) > SLACK_MS
    ) {
      return null;
    }
    return {
      metres: track.sumOver('drivenM', fromMs, toMs),
      turnedDeg: track.sumOver('turnedDeg', fromMs, toMs),
      lat: track.sumAt('lat', toMs),
      lon: track.sumAt('lon', toMs),
      rolling:
        track.sumOver('rollingMs', fromMs, toMs) >= toMs - fromMs - SLACK_MS,
    };
  }
}

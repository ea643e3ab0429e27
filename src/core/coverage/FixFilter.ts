import type {MonotonicMs} from '../ports/common';
import type {Fix} from '../ports/location';

/** Metres east and north of an arbitrary origin. */
export interface Place {
  x: number;
  y: number;
}

export interface LatLon {
  lat: number;
  lon: number;
}

export interface Position extends Place, LatLon {
  atMs: MonotonicMs;
  /** How far the receiver wanders: about two standard deviations. */
  wanderM: number;
  speedMps: number | null;
}

/** Two missed fixes from a receiver that reports every 5 s are not yet a gap. */
export const GAP_MS = 16_000;

const METRES_PER_DEGREE = 111_195;
/** Closer fixes share their error, so they add work and no knowledge. */
const MIN_INTERVAL_MS = 750;
/** Worse than this comes from masts or Wi-Fi, not from satellites. */
const WORST_ACCURACY_M = 50;
/** A phone in a swaying cab is never placed better, whatever it claims. */
const BEST_ACCURACY_M = 2;
/** Accuracy and jitter are averaged over about this many fixes. */
const ACCURACY_FIXES = 5;
const JITTER_FIXES = 20;
/** Jitter is the mean miss of a straight-line forecast; wander is at least this multiple of it. */
const WANDER_PER_JITTER = 2.2;
/** A miss of more than this many wanders is a jump. */
const JUMP_WANDERS = 1.8;
/** With these a machine can brake, turn back or set off between two fixes. */
const MAX_SWERVE_MPS2 = 1.5;
const SET_OFF_MPS = 3;
/** Faster than any machine, on the road too. */
const MAX_MPS = 45;
/** Harder than any machine speeds up. */
const MAX_SURGE_MPS2 = 6;
const AT_REST: Place = {x: 0, y: 0};

export const metresBetween = (a: Place, b: Place): number =>
  Math.hypot(a.x - b.x, a.y - b.y);

/** Adds up the steps between fixes, so neither latitude nor the date line distorts it. */
export function stepBetween(from: LatLon, to: LatLon): Place {
  const eastDeg = ((to.lon - from.lon + 540) % 360) - 180;
  return {
    x: eastDeg * METRES_PER_DEGREE * Math.cos((to.lat * Math.PI) / 180),
    y: (to.lat - from.lat) * METRES_PER_DEGREE,
  };
}

function believableSpeed(
  {atMs, speedMps}: Fix,
  last: Fix | null,
): number | null {
  if (speedMps === null || !(speedMps >= 0 && speedMps <= MAX_MPS)) {
    return null;
  }
  const surges =
    last &&
    speedMps - (last.speedMps ?? speedMps) >
      (MAX_SURGE_MPS2 * (atMs - last.atMs)) / 1000;
  return surges ? null : speedMps;
}

/** Turns fixes into a path in metres, with the receiver's jumps taken out. */
export class FixFilter {
  private last: Fix | null = null;
  private place: Place = {x: 0, y: 0};
  /** The last fix that was no jump. */
  private trusted: LatLon = {lat: 0, lon: 0};
  private velocity = AT_REST;
  private reportedVelocity = AT_REST;
  private accuracyM = 0;
  private jitterM = 0;

  /** Null for a fix that is left out. */
  add(fix: Fix): Position | null {
    const {last} = this;
    const tooSoon = last && fix.atMs - last.atMs < MIN_INTERVAL_MS;
    const usable =
      Number.isFinite(fix.atMs + fix.lat + fix.lon) &&
      fix.accuracyM <= WORST_ACCURACY_M;
    if (tooSoon || !usable) {
      return null;
    }
    const claimedM = Math.max(BEST_ACCURACY_M, fix.accuracyM);
    this.accuracyM += (claimedM - this.accuracyM) / (last ? ACCURACY_FIXES : 1);
    if (!last || this.advance(stepBetween(last, fix), fix.atMs - last.atMs)) {
      this.trusted = fix;
    }
    this.last = fix;
    return {
      atMs: fix.atMs,
      ...this.place,
      lat: this.trusted.lat,
      lon: this.trusted.lon,
      wanderM: this.wanderM(),
      speedMps: believableSpeed(fix, last),
    };
  }

  private wanderM(): number {
    return Math.max(this.accuracyM, WANDER_PER_JITTER * this.jitterM);
  }

  /** A jump is a step that fits neither the course so far nor the step before it. The course is held instead, and the answer is false. */
  private advance(step: Place, spanMs: number): boolean {
    if (spanMs > GAP_MS) {
      this.place = {x: this.place.x + step.x, y: this.place.y + step.y};
      this.velocity = this.reportedVelocity = AT_REST;
      return true;
    }
    const seconds = spanMs / 1000;
    const reported = {x: step.x / seconds, y: step.y / seconds};
    const missM =
      seconds *
      Math.min(
        metresBetween(reported, this.velocity),
        metresBetween(reported, this.reportedVelocity),
      );
    const swerveMps = Math.min(
      MAX_SWERVE_MPS2 * seconds,
      SET_OFF_MPS + 2 * Math.hypot(this.velocity.x, this.velocity.y),
    );
    const wanderM = this.wanderM();
    const possible = metresBetween(reported, AT_REST) <= MAX_MPS;
    const fits =
      possible && missM <= JUMP_WANDERS * wanderM + swerveMps * seconds;
    if (fits) {
      this.velocity = reported;
    }
    this.jitterM +=
      (Math.min(missM / seconds, wanderM) - this.jitterM) / JITTER_FIXES;
    this.reportedVelocity = reported;
    this.place = {
      x: this.place.x + this.velocity.x * seconds,
      y: this.place.y + this.velocity.y * seconds,
    };
    return fits;
  }
}

import {metresBetween, type Position} from './FixFilter';
import {keepNewest} from './history';

export type Motion = 'moving' | 'standing' | 'unknown';

/** A receiver at rest reports a speed of up to a few tenths. */
const DRIVING_MPS = 0.5;
const RESTING_MPS = 0.17;
const RESTING_FIXES = 4;
/** Counts of fixes to look back by; a sparse ladder keeps the cost of a fix small. */
const LOOK_BACK = [1, 2, 3, 4, 6, 8, 12, 16, 24, 32, 48];
const KEPT_FIXES = 49;
/**
 * Wander grows with the root of time and then levels off. In wanders per root
 * second: a shift that it all but never makes, and one that it seldom makes.
 */
const BEYOND_WANDER = 0.55;
const WITHIN_WANDER = 0.3;
const WANDER_LEVELS_OFF_S = 45;
/** In wanders: a shift that no length of standing explains. */
const CREPT_WANDERS = 3.5;
const DRIVING_SPAN_S = {least: 2.5, most: 17};
/** At a steady pace the later half of a span makes half of its way. */
const LATER_HALF_SHARE = 0.4;
/** Positions alone need this long to tell a stop from slow driving. */
const STANDING_AFTER_S = 10;
/** A machine that took longer than that to show as moving is creeping, and is given this long to show it again. */
const CREEP_PATIENCE_S = 120;

const secondsBetween = (from: Position, to: Position): number =>
  (to.atMs - from.atMs) / 1000;

/** By the worse of the two, as a receiver that has just started closes in on its place. */
const wandersBetween = (from: Position, to: Position): number =>
  metresBetween(from, to) / Math.max(from.wanderM, to.wanderM);

/** The shift between two positions, in wanders per root second. */
const shiftBetween = (from: Position, to: Position): number =>
  wandersBetween(from, to) /
  Math.sqrt(Math.min(secondsBetween(from, to), WANDER_LEVELS_OFF_S));

/** Whether the receiver's own speed shows driving. One slow reading alone may be noise. */
export const drivesBySpeed = (before: Position, now: Position): boolean =>
  now.speedMps !== null &&
  now.speedMps >= DRIVING_MPS &&
  now.speedMps + (before.speedMps ?? 0) >= 2 * DRIVING_MPS;

/** Tells driving from wander: by the receiver's speed where it has one, else by how far the positions get. */
export class DriveJudge {
  private recent: Position[];
  private lastMoved: Position;
  private mayCreepUntilMs = -Infinity;
  private droveBySpeed = false;
  /** Some phones report 0 for an unknown speed, so a 0 means nothing until another value has come. */
  private speedWorks = false;

  constructor(first: Position) {
    this.recent = [first];
    this.lastMoved = first;
  }

  add(now: Position): Motion {
    this.speedWorks ||= Boolean(now.speedMps);
    const last = this.back(0);
    const drives = drivesBySpeed(last, now);
    if (this.droveBySpeed && !drives && now.speedMps !== null) {
      // The way made before this stop must not pass for driving on.
      this.recent = [last];
    }
    this.droveBySpeed = drives;
    this.recent.push(now);
    keepNewest(this.recent, KEPT_FIXES);
    const crept = wandersBetween(this.lastMoved, now) > CREPT_WANDERS;
    const since = drives
      ? now
      : (this.drivenFrom(now) ?? (crept ? this.lastMoved : null));
    if (!since) {
      return this.stands(now) ? 'standing' : 'unknown';
    }
    const seconds = secondsBetween(since, now);
    const patienceS = seconds > STANDING_AFTER_S ? CREEP_PATIENCE_S : 0;
    this.mayCreepUntilMs = now.atMs + 1000 * patienceS;
    this.lastMoved = now;
    return 'moving';
  }

  private back(fixes: number): Position {
    return this.recent[Math.max(0, this.recent.length - 1 - fixes)];
  }

  /** The latest position from which the machine has surely driven, and is driving still. */
  private drivenFrom(now: Position): Position | null {
    for (const fixes of LOOK_BACK) {
      const from = this.back(fixes);
      const seconds = secondsBetween(from, now);
      if (fixes >= this.recent.length || seconds > DRIVING_SPAN_S.most) {
        break;
      }
      if (
        seconds >= DRIVING_SPAN_S.least &&
        shiftBetween(from, now) > BEYOND_WANDER
      ) {
        const half = this.back(Math.ceil(fixes / 2));
        const [x, y] = [now.x - from.x, now.y - from.y];
        const later = (now.x - half.x) * x + (now.y - half.y) * y;
        return later >= LATER_HALF_SHARE * (x * x + y * y) ? from : null;
      }
    }
    return null;
  }

  private stands(now: Position): boolean {
    const hasSpeed = this.speedWorks && now.speedMps !== null;
    const latest = this.recent.slice(1).slice(-RESTING_FIXES);
    const meanMps =
      latest.reduce((sum, each) => sum + (each.speedMps ?? 0), 0) /
      latest.length;
    // Phones round a creep down to 0, so only the positions can confirm a flat 0.
    if (hasSpeed && meanMps > 0) {
      return meanMps < RESTING_MPS;
    }
    const sinceMs = Math.max(this.lastMoved.atMs, this.recent[0].atMs);
    return (
      now.atMs > this.mayCreepUntilMs &&
      (hasSpeed || now.atMs - sinceMs >= STANDING_AFTER_S * 1000) &&
      LOOK_BACK.every(fixes => {
        const from = this.back(fixes);
        return (
          from.atMs < sinceMs ||
          secondsBetween(from, now) < DRIVING_SPAN_S.least ||
          shiftBetween(from, now) < WITHIN_WANDER
        );
      })
    );
  }
}

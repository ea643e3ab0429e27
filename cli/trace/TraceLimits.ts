import type {Timeline} from '../../src/core/log/Timeline';
import type {MonotonicMs} from '../../src/core/ports/common';

const DAY_MS = 24 * 3_600_000;
const MAX_GAP_MS = 7 * DAY_MS;
/** With no line for this long, nothing more happens until the next. */
export const TICKED_MS = 15_000;
/** The result has an entry for every 5 s of them. */
const MAX_DAYS = 14;
/** A locked phone can be handed minutes of weights at once. */
const WEIGHTS = {perS: 200, atOnce: 5000};
/** Each tap and answer reads the open field's log again, and each relaunch parses it too. */
const MOST_IN_A_FIELD = {
  taps: 600,
  relaunches: 50,
  'unanswered questions': 100,
  'stops and steps': 20_000,
};

export function checkCount(
  count: number,
  what: keyof typeof MOST_IN_A_FIELD,
): void {
  if (count > MOST_IN_A_FIELD[what]) {
    throw new Error(`one field has over ${MOST_IN_A_FIELD[what]} ${what}`);
  }
}

/** Refuses what no machine or operator does, and what would cost far more than the lines that ask for it. */
export class TraceLimits {
  private tickedMs = 0;
  private backlog = 0;
  private relaunches = 0;

  pass(ms: MonotonicMs): void {
    if (ms > MAX_GAP_MS) {
      throw new Error('"t" is more than a week after the line before');
    }
    this.tickedMs += Math.min(ms, TICKED_MS);
    if (this.tickedMs > MAX_DAYS * DAY_MS) {
      throw new Error(`the trace holds over ${MAX_DAYS} days of readings`);
    }
    this.backlog = Math.max(0, this.backlog - (ms * WEIGHTS.perS) / 1000);
  }

  weigh(): void {
    if (++this.backlog > WEIGHTS.atOnce) {
      throw new Error(
        `the scale gives over ${WEIGHTS.perS} weights a second; "t" is in milliseconds`,
      );
    }
  }

  tap(button: string): void {
    this.relaunches =
      button === 'start' ? 0 : this.relaunches + Number(button === 'relaunch');
    checkCount(this.relaunches, 'relaunches');
  }

  /** The log that is in use reaches a little way back into the last field. */
  check({said, revision}: Timeline): void {
    checkCount(said.length, 'taps');
    checkCount(revision, 'stops and steps');
  }
}

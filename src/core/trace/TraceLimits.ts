import type {MonotonicMs} from '../ports/common';

const DAY_MS = 24 * 3_600_000;
const MAX_GAP_MS = 7 * DAY_MS;
/** With no line for this long, nothing more happens until the next. */
export const TICKED_MS = 15_000;
/** The result has an entry for every 5 s of them. */
const MAX_DAYS = 14;
/** A locked phone can be handed minutes of weights at once. */
const WEIGHTS = {perS: 200, atOnce: 5000};
/** Each tap reads the open field's log again, and each relaunch parses it too. */
const MOST_IN_A_FIELD = {taps: 600, relaunches: 50};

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

  /** `logged` counts the taps and answers in the log that is in use, which reaches back into the last field. */
  tap(button: string, logged: number): void {
    const {taps, relaunches} = MOST_IN_A_FIELD;
    this.relaunches =
      button === 'start' ? 0 : this.relaunches + Number(button === 'relaunch');
    if (logged > taps || this.relaunches > relaunches) {
      throw new Error(
        `one field has over ${taps} taps or ${relaunches} relaunches`,
      );
    }
  }
}

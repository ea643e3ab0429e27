import type {MonotonicMs} from '../ports/common';
import {stepBetween, UPTIME_RANGE_MS} from './order';

/** How much slower than the phone's the scale's clock may run, by the protocol. */
const MAX_DRIFT = 500e-6;

/**
 * A queue drains or grows. Frames that keep the same lag for this long are not
 * queued but live, and the lag is the two clocks having parted.
 */
const STEADY_MS = 3000;
const STEADY_JITTER_MS = 400;

/**
 * Places the scale's time on the phone's clock. No frame arrives before it was
 * measured, so the quickest to arrive ties the clocks together and the rest
 * keep the scale's own spacing from it.
 */
export class Timeline {
  private last: {uptimeMs: number; atMs: MonotonicMs} | null = null;
  private steady = {sinceMs: -Infinity, firstLagMs: Infinity, leastLagMs: 0};

  /** Takes readings in order. A clock that was restarted or set back says nothing of the time between. */
  place(
    uptimeMs: number,
    arrivedAtMs: MonotonicMs,
    restarted = false,
  ): MonotonicMs {
    const {last} = this;
    const stepMs = last
      ? stepBetween(last.uptimeMs, uptimeMs, UPTIME_RANGE_MS)
      : 0;
    const byOwnClockMs =
      last && !restarted && stepMs >= 0
        ? last.atMs + stepMs * (1 + MAX_DRIFT)
        : Infinity;
    const lagMs = Math.max(0, arrivedAtMs - byOwnClockMs);
    const atMs = Math.min(
      arrivedAtMs,
      byOwnClockMs + this.partedMs(lagMs, arrivedAtMs),
    );
    this.last = {uptimeMs, atMs};
    return atMs;
  }

  private partedMs(lagMs: number, arrivedAtMs: MonotonicMs): number {
    const {steady} = this;
    if (Math.abs(lagMs - steady.firstLagMs) > STEADY_JITTER_MS) {
      this.startSteady(lagMs, arrivedAtMs);
      return 0;
    }
    steady.leastLagMs = Math.min(steady.leastLagMs, lagMs);
    if (arrivedAtMs - steady.sinceMs < STEADY_MS) {
      return 0;
    }
    this.startSteady(lagMs - steady.leastLagMs, arrivedAtMs);
    return steady.leastLagMs;
  }

  private startSteady(lagMs: number, sinceMs: MonotonicMs): void {
    this.steady = {sinceMs, firstLagMs: lagMs, leastLagMs: lagMs};
  }
}

import type {MonotonicMs} from '../ports/common';

/** How much slower than the phone's the scale's clock may run, by the protocol. */
const MAX_DRIFT = 500e-6;

/**
 * A queue drains or grows. Frames that keep the same lag for this long are not
 * queued but live, and the lag is the two clocks having parted.
 */
const STEADY_MS = 3000;
const STEADY_JITTER_MS = 400;

/** The shortest way from one value of a wrapping counter to another; negative if that is backwards. */
export function stepBetween(from: number, to: number, range = 2 ** 32): number {
  const forward = (((to - from) % range) + range) % range;
  return forward < range / 2 ? forward : forward - range;
}

/**
 * Places the scale's time on the phone's clock. No frame arrives before it was
 * measured, so the quickest to arrive ties the clocks together and the rest
 * keep the scale's own spacing from it.
 */
export class Timeline {
  private last = {uptimeMs: 0, atMs: Infinity};
  /** The frames since `sinceMs` have all lagged about as much as the first. */
  private steady = {sinceMs: -Infinity, firstLagMs: Infinity, leastLagMs: 0};

  /** Takes readings in order. A clock that was restarted or set back says nothing of the time between. */
  place(uptimeMs: number, nowMs: MonotonicMs, restarted = false): MonotonicMs {
    const {last, steady} = this;
    const stepMs = stepBetween(last.uptimeMs, uptimeMs);
    let atMs =
      restarted || stepMs < 0
        ? nowMs
        : Math.min(nowMs, last.atMs + stepMs * (1 + MAX_DRIFT));
    steady.leastLagMs = Math.min(steady.leastLagMs, nowMs - atMs);
    const keptLag =
      Math.abs(nowMs - atMs - steady.firstLagMs) <= STEADY_JITTER_MS;
    if (!keptLag || nowMs - steady.sinceMs >= STEADY_MS) {
      atMs = Math.min(nowMs, atMs + (keptLag ? steady.leastLagMs : 0));
      const lagMs = nowMs - atMs;
      this.steady = {sinceMs: nowMs, firstLagMs: lagMs, leastLagMs: lagMs};
    }
    this.last = {uptimeMs, atMs};
    return atMs;
  }
}

import type {MonotonicMs} from '../ports/common';
import type {Frame} from './codec';
import {stepBetween, UPTIME_RANGE_MS, type Verdict} from './order';

type Stamp = Pick<Frame, 'bootId' | 'uptimeMs'>;

/**
 * Late frames come in a clump, or among fresh ones. Refused frames that run on
 * alone for this long are the scale's real stream, as when it reuses a boot id.
 */
const TAKEOVER_MS = 2000;
const TAKEOVER_FRAMES = 4;

const stepMs = (from: Stamp, to: Stamp): number =>
  stepBetween(from.uptimeMs, to.uptimeMs, UPTIME_RANGE_MS);

/** Orders frames by the scale's boot id and clock. */
export class UptimeGate {
  private last: Stamp | null = null;
  private formerBootId: number | null = null;
  private refused: {last: Stamp; sinceMs: MonotonicMs; count: number} | null =
    null;

  judge(frame: Stamp, arrivedAtMs: MonotonicMs): Verdict {
    let verdict = this.compare(frame);
    if (verdict === 'outOfOrder' && this.takesOver(frame, arrivedAtMs)) {
      verdict = 'restarted';
    }
    if (verdict === 'next' || verdict === 'restarted') {
      if (this.last && this.last.bootId !== frame.bootId) {
        this.formerBootId = this.last.bootId;
      }
      this.last = frame;
      this.refused = null;
    }
    return verdict;
  }

  private compare(frame: Stamp): Verdict {
    if (!this.last) {
      return 'next';
    }
    if (frame.bootId !== this.last.bootId) {
      return frame.bootId === this.formerBootId ? 'outOfOrder' : 'restarted';
    }
    const step = stepMs(this.last, frame);
    if (step === 0) {
      return 'repeated';
    }
    return step > 0 ? 'next' : 'outOfOrder';
  }

  private takesOver(frame: Stamp, arrivedAtMs: MonotonicMs): boolean {
    const run = this.refused;
    if (
      !run ||
      run.last.bootId !== frame.bootId ||
      stepMs(run.last, frame) <= 0
    ) {
      this.refused = {last: frame, sinceMs: arrivedAtMs, count: 1};
      return false;
    }
    run.last = frame;
    run.count++;
    return (
      run.count >= TAKEOVER_FRAMES && arrivedAtMs - run.sinceMs >= TAKEOVER_MS
    );
  }
}

import type {Stop} from '../core/ports/common';
import type {Clock} from '../core/ports/devices';
import {nativePhone} from './nativePhone';

const startMs = nativePhone.elapsedMs();

/** A one-off timer that also runs behind a locked screen. */
export function after(ms: number, run: () => void): Stop {
  let stopped = false;
  void nativePhone.delay(ms).then(() => stopped || run());
  return () => {
    stopped = true;
  };
}

export const clock: Clock = {
  wallMs: () => Date.now(),
  monotonicMs: () => nativePhone.elapsedMs() - startMs,
  every(intervalMs, tick) {
    const timer = setInterval(tick, intervalMs);
    return () => clearInterval(timer);
  },
};

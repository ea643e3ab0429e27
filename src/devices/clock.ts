import type {Stop} from '../core/ports/common';
import type {Clock} from '../core/ports/devices';
import {nativePhone} from './nativePhone';

const startMs = nativePhone.elapsedMs();

/** A timer that also runs behind a locked screen. */
export function repeat(ms: number, tick: () => void): Stop {
  let stopped = false;
  const wait = async (): Promise<void> => {
    await nativePhone.delay(ms);
    if (!stopped) {
      void wait();
      tick();
    }
  };
  void wait();
  return () => (stopped = true);
}

export const clock: Clock = {
  wallMs: () => Date.now(),
  monotonicMs: () => nativePhone.elapsedMs() - startMs,
  every(intervalMs, tick) {
    const timer = setInterval(tick, intervalMs);
    return () => clearInterval(timer);
  },
};

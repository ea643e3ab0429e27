import type {Stop} from '../core/ports/common';
import type {Devices} from '../core/ports/devices';
import type {Fix, LocationProblem} from '../core/ports/location';

const GOOD_ACCURACY_M = 30;
/** Any worse may be in the neighbour's field. */
const WORST_ACCURACY_M = 100;
const MAX_FIX_AGE_MS = 15_000;
const PATIENCE_MS = 20_000;

/** Reports once: the first good fix, else the best usable one within a short wait, else what is wrong. */
export function findPin(
  {location, clock}: Devices,
  onResult: (result: Fix | LocationProblem) => void,
  goodAccuracyM = GOOD_ACCURACY_M,
): Stop {
  let best: Fix | null = null;
  let ended = false;
  const stops: Stop[] = [];
  const stop = (): void => {
    ended = true;
    stops.forEach(each => each());
  };
  const end = (result: Fix | LocationProblem): void => {
    if (!ended) {
      stop();
      onResult(result);
    }
  };

  stops.push(
    clock.every(PATIENCE_MS, () => end(best ?? 'unavailable')),
    location.watch(
      fix => {
        // A cached fix may be from the yard.
        if (
          clock.monotonicMs() - fix.atMs > MAX_FIX_AGE_MS ||
          fix.accuracyM > WORST_ACCURACY_M
        ) {
          return;
        }
        best = best && best.accuracyM < fix.accuracyM ? best : fix;
        if (best.accuracyM <= goodAccuracyM) {
          end(best);
        }
      },
      problem => problem === 'denied' && end(problem),
    ),
  );
  if (ended) {
    // The watch answered before it could be stopped.
    stop();
  }
  return stop;
}

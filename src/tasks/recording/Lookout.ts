import type {Stop} from '../../core/ports/common';
import type {Devices} from '../../core/ports/devices';
import type {Fix, LocationProblem} from '../../core/ports/location';

const FIX_STALE_MS = 15_000;
/** Longer than a lunch break, after which Android would not let the app wake from a pocket. */
const IDLE_MS = 60 * 60_000;

export type LocationStatus = 'ok' | 'waiting' | LocationProblem;

/** Holds the screen and location on while there is work, and spares the battery of a field left overnight. */
export class Lookout {
  private stops: Stop[] = [];
  private wokenAtMs = -Infinity;
  private fixAtMs = -Infinity;
  private problem: LocationProblem | null = null;

  constructor(
    private readonly devices: Devices,
    private readonly onFix: (fix: Fix) => void,
  ) {}

  get location(): LocationStatus {
    return this.nowMs - this.fixAtMs < FIX_STALE_MS
      ? 'ok'
      : (this.problem ?? 'waiting');
  }

  wake(): void {
    const {phone, location} = this.devices;
    this.wokenAtMs = this.nowMs;
    if (!this.stops.length) {
      this.stops = [phone.stayAwake()];
      this.stops.push(
        location.watch(
          fix => {
            [this.fixAtMs, this.problem] = [fix.atMs, null];
            this.onFix(fix);
          },
          problem => (this.problem = problem),
        ),
      );
    }
  }

  restIfIdle(): void {
    if (this.nowMs - this.wokenAtMs > IDLE_MS) {
      this.rest();
    }
  }

  rest(): void {
    this.stops.forEach(stop => stop());
    this.stops = [];
  }

  private get nowMs(): number {
    return this.devices.clock.monotonicMs();
  }
}

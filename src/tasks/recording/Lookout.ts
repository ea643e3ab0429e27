import type {Stop} from '../../core/ports/common';
import type {Devices} from '../../core/ports/devices';
import type {Fix, LocationProblem} from '../../core/ports/location';

const FIX_STALE_MS = 15_000;
/** Longer than a lunch break, after which Android would not let the app wake from a pocket. */
const IDLE_MS = 60 * 60_000;

export type LocationStatus = 'ok' | 'waiting' | LocationProblem;

/** Holds the screen and location on while there is work, and spares the battery of a field left overnight. */
export class Lookout {
  private stopAwake: Stop | null = null;
  private stopWatch: Stop | null = null;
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

  /** With no field open it only follows the location, for the passes made before one is opened. */
  wake(fieldOpen: boolean): void {
    const {phone, location} = this.devices;
    this.wokenAtMs = this.nowMs;
    if (fieldOpen) {
      this.stopAwake ??= phone.stayAwake();
    }
    this.stopWatch ??= location.watch(
      fix => {
        [this.fixAtMs, this.problem] = [fix.atMs, null];
        this.onFix(fix);
      },
      problem => (this.problem = problem),
    );
  }

  restIfIdle(fieldOpen: boolean): void {
    if (this.nowMs - this.wokenAtMs > (fieldOpen ? IDLE_MS : FIX_STALE_MS)) {
      this.rest();
    } else if (!fieldOpen) {
      this.stopAwake?.();
      this.stopAwake = null;
    }
  }

  rest(): void {
    this.stopAwake?.();
    this.stopWatch?.();
    this.stopAwake = this.stopWatch = null;
  }

  private get nowMs(): number {
    return this.devices.clock.monotonicMs();
  }
}

import type {NearbyScale} from '../ports/bluetooth';
import type {MonotonicMs} from '../ports/common';

interface HeardScale extends NearbyScale {
  heardAtMs: MonotonicMs;
}

const FORGET_AFTER_MS = 15_000;
const BAR_FLOORS_DBM = [-80, -65];

/** Three bars for a scale on this machine, one for a scale across the yard. */
export const signalBars = (rssiDbm: number): number =>
  1 + BAR_FLOORS_DBM.filter(floorDbm => rssiDbm >= floorDbm).length;

/** The scales heard of late. A signal jumps by 10 dB from one packet to the next, so it is smoothed. */
export class NearbyScales {
  private readonly heard = new Map<string, HeardScale>();

  hear(scale: NearbyScale, atMs: MonotonicMs): void {
    const formerDbm = this.heard.get(scale.id)?.rssiDbm ?? scale.rssiDbm;
    const rssiDbm = formerDbm + (scale.rssiDbm - formerDbm) / 5;
    this.heard.set(scale.id, {...scale, rssiDbm, heardAtMs: atMs});
  }

  /** By bars and then by id, so that scales side by side do not trade places under a finger. */
  list(nowMs: MonotonicMs): HeardScale[] {
    return [...this.heard.values()]
      .filter(({heardAtMs}) => nowMs - heardAtMs <= FORGET_AFTER_MS)
      .sort(
        (a, b) =>
          signalBars(b.rssiDbm) - signalBars(a.rssiDbm) ||
          (a.id < b.id ? -1 : 1),
      );
  }
}

import {IndicatorReader} from '../../core/indicators/IndicatorReader';
import {UnitWatch} from '../../core/indicators/UnitWatch';
import type {MonotonicMs} from '../../core/ports/common';
import type {Clock} from '../../core/ports/devices';
import type {EpochMs, IndicatorSetup} from '../../core/records/types';
import type {TimedFrame} from '../../core/weighing/readings';

/** Now, unless the phone's clock is behind that of the last note. */
export const laterThan = (notedAt: EpochMs, clock: Clock): EpochMs =>
  Math.max(Math.round(clock.wallMs()), notedAt + 1);

/** Reads a paired indicator, and keeps what its keys have done in step with the scale's record. */
export class IndicatorSource {
  private reader: IndicatorReader;
  units: UnitWatch;
  private rekeyed = false;

  constructor(
    /** As it should be on record. The later `notedAt` stands. */
    public setup: IndicatorSetup,
    private readonly clock: Clock,
    private readonly onKey: () => void,
  ) {
    this.reader = new IndicatorReader(setup);
    this.units = new UnitWatch(setup.step);
  }

  get trouble(): string | null {
    const {format} = this.reader;
    return format === this.setup.format
      ? this.reader.trouble
      : `It now sends ${format}, not ${this.setup.format}, so it may be another machine's. Pair it again if it is this one's.`;
  }

  accept(bytes: Uint8Array, atMs: MonotonicMs): TimedFrame[] {
    const {reader, setup} = this;
    const frames = reader.accept(bytes, atMs);
    if (!frames.length || reader.format !== setup.format) {
      return [];
    }
    const {keys} = reader;
    const {scales, stable} = reader.display!;
    const unitless = scales[0]?.unit === null ? scales[0] : null;
    const converted = unitless && keys[0].unit !== setup.keys[0].unit;
    if (converted) {
      this.units = new UnitWatch(null);
    } else if (unitless && stable) {
      this.units.add(unitless.amount);
    }
    // A change that was only seen, and not followed, must not displace a key that another phone did follow.
    const followed = keys.some(
      (now, at) => now.offsetKg !== setup.keys[at].offsetKg,
    );
    if (converted || followed || this.units.step !== setup.step) {
      this.note();
      this.onKey();
    }
    frames[0].restarted ||= this.rekeyed;
    this.rekeyed = false;
    return frames;
  }

  /** Makes the keys, as this phone has them, the latest word. */
  note(): void {
    const {setup, reader, units} = this;
    const notedAt = laterThan(setup.notedAt, this.clock);
    this.setup = {...setup, keys: reader.keys, step: units.step, notedAt};
  }

  /** Takes on what another phone has followed since. */
  follow(setup: IndicatorSetup): void {
    if (setup.notedAt > this.setup.notedAt) {
      this.rekeyed = this.reader.display !== null;
      [this.setup, this.reader] = [setup, new IndicatorReader(setup)];
      this.units = new UnitWatch(setup.step);
    }
  }
}

import {FrameSequencer} from '../../core/frames/FrameSequencer';
import {judgeLink, type LinkState} from '../../core/live/link';
import {SteadyWeights} from '../../core/live/steady';
import type {Address, BluetoothStatus} from '../../core/ports/bluetooth';
import type {MonotonicMs, Stop} from '../../core/ports/common';
import type {Devices} from '../../core/ports/devices';
import type {Scale} from '../../core/records/types';
import {same} from '../../core/sync/parts';
import type {Reading, TimedFrame} from '../../core/weighing/readings';
import {ScaleReader, SILENCE_MS} from '../../core/weighing/ScaleReader';
import {IndicatorSource} from './IndicatorSource';

const TICK_MS = 500;

interface LinkEvents {
  /** Before they are read. */
  onBytes(bytes: Uint8Array): void;
  onReading(reading: Reading): void;
  /** The link's state or age may have changed with no frame. */
  onChange(): void;
  /** An indicator's key was followed, and belongs on record. */
  onKey(): void;
}

/** All that is known of one scale, for as long as this phone is on its equipment. */
export class ScaleLink {
  latest: Reading | null = null;
  steady = new SteadyWeights();
  /** Each tank's lowest settled weight since the last field or calibration: what a fill since then began from. */
  lowsKg: number[] = [];
  /** One for the whole link, so that a scale that restarts between two connections is noticed. */
  readonly sequencer = new FrameSequencer();
  readonly indicator: IndicatorSource | null;
  private status: BluetoothStatus = 'unknown';
  private reader: ScaleReader;
  private upSinceMs: MonotonicMs | null = null;
  private heard = false;
  private stops: Stop[] = [];

  constructor(
    private scale: Scale,
    private readonly devices: Devices,
    private readonly events: LinkEvents,
  ) {
    this.reader = new ScaleReader(scale.calibrationFactors);
    this.indicator = scale.indicator
      ? new IndicatorSource(scale.indicator, devices.clock, events.onKey)
      : null;
  }

  isFor({id, adapterIds}: Scale): boolean {
    return id === this.scale.id && same(adapterIds, this.scale.adapterIds);
  }

  /** Weights read under other factors are forgotten. */
  follow(scale: Scale): void {
    if (!same(scale.calibrationFactors, this.scale.calibrationFactors)) {
      this.reader = new ScaleReader(scale.calibrationFactors);
      [this.steady, this.lowsKg] = [new SteadyWeights(), []];
    }
    if (scale.indicator) {
      this.indicator?.follow(scale.indicator);
    }
    this.scale = scale;
  }

  hold(): void {
    const {bluetooth, clock} = this.devices;
    const {onChange} = this.events;
    if (!this.stops.length) {
      this.stops = [
        bluetooth.watchStatus(status => {
          this.status = status;
          onChange();
        }),
        this.connect(),
        clock.every(TICK_MS, onChange),
      ];
    }
  }

  /** Frees the scale for another phone. */
  letGo(): void {
    this.stops.forEach(stop => stop());
    [this.stops, this.upSinceMs, this.heard] = [[], null, false];
  }

  get up(): boolean {
    return this.upSinceMs !== null;
  }

  get ageMs(): number | null {
    return this.latest && this.devices.clock.monotonicMs() - this.latest.atMs;
  }

  get state(): LinkState {
    return judgeLink(this.status, this.up, this.heard ? this.ageMs : null);
  }

  get droppedFrames(): number {
    return this.sequencer.dropped;
  }

  /** Why a link that is up gives no weight, where that can be told. */
  get trouble(): string | null {
    const quietSinceMs = Math.max(
      this.upSinceMs ?? Infinity,
      this.latest?.atMs ?? -Infinity,
    );
    if (this.devices.clock.monotonicMs() - quietSinceMs <= SILENCE_MS) {
      return null;
    }
    return !this.latest && this.droppedFrames
      ? 'It sends readings that this app does not know. Update the app or the scale.'
      : (this.indicator?.trouble ?? null);
  }

  /** An adapter is sought under every id that a phone has confirmed, and the first to answer is kept. */
  private connect(): Stop {
    const {bluetooth, clock} = this.devices;
    const addresses: Address[] = this.indicator
      ? (this.scale.adapterIds ?? []).map(id => ({kind: 'adapter', id}))
      : [{kind: 'scale', id: this.scale.id}];
    const setUp = (sinceMs: MonotonicMs | null): void => {
      this.upSinceMs = sinceMs;
      this.events.onChange();
    };
    const stops = new Map<Address, Stop>();
    let answered: Address | undefined;
    for (const address of addresses) {
      const stop =
        !answered &&
        bluetooth.link(address, {
          onConnected: () => {
            answered = address;
            stops.forEach(
              (stopOther, other) => other !== address && stopOther(),
            );
            setUp(clock.monotonicMs());
          },
          onDisconnected: () => setUp(null),
          onBytes: bytes => this.receive(bytes),
        });
      stops.set(address, stop || (() => {}));
    }
    return () => stops.forEach(stop => stop());
  }

  private receive(bytes: Uint8Array): void {
    const nowMs = this.devices.clock.monotonicMs();
    this.events.onBytes(bytes);
    if (this.indicator) {
      this.indicator.accept(bytes, nowMs).forEach(frame => this.read(frame));
    } else {
      const frame = this.sequencer.accept(bytes, nowMs);
      if (frame) {
        this.read(frame);
      }
    }
  }

  private read(frame: TimedFrame): void {
    const reading = this.reader.add(frame);
    [this.latest, this.heard] = [reading, true];
    this.steady.add(reading);
    if (reading.restarted) {
      this.lowsKg = [];
    }
    this.steady.tanks.forEach((weight, tank) => {
      this.lowsKg[tank] = Math.min(
        this.lowsKg[tank] ?? Infinity,
        weight?.referenceKg ?? Infinity,
      );
    });
    this.events.onReading(reading);
  }
}

import {FrameSequencer} from '../../core/frames/FrameSequencer';
import {judgeLink, type LinkState} from '../../core/live/link';
import {SteadyWeights} from '../../core/live/steady';
import type {BluetoothStatus} from '../../core/ports/bluetooth';
import type {MonotonicMs, Stop} from '../../core/ports/common';
import type {Devices} from '../../core/ports/devices';
import type {Scale} from '../../core/records/types';
import {same} from '../../core/sync/parts';
import type {Reading} from '../../core/weighing/readings';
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
    this.indicator?.follow(scale.indicator!);
    this.scale = scale;
  }

  /** Letting go frees the scale for another phone. */
  hold(wanted: boolean): void {
    if (!wanted) {
      this.stops.forEach(stop => stop());
      [this.stops, this.upSinceMs, this.heard] = [[], null, false];
    } else if (!this.stops.length) {
      this.stops = this.connect();
    }
  }

  /** An adapter is sought under every id that a phone has confirmed, and the first to be heard is kept. */
  private connect(): Stop[] {
    const {devices, scale, events} = this;
    const setUp = (up: boolean): void => {
      this.upSinceMs = up ? devices.clock.monotonicMs() : null;
      events.onChange();
    };
    const kind = scale.indicator ? 'adapter' : 'scale';
    const ids = scale.indicator ? (scale.adapterIds ?? []) : [scale.id];
    const links: Stop[] = ids.map((id, at) =>
      devices.bluetooth.link(
        {kind, id},
        {
          onConnected: () => setUp(true),
          onDisconnected: () => setUp(false),
          onBytes: bytes => {
            links.forEach((stop, other) => other !== at && stop());
            this.receive(bytes);
          },
        },
      ),
    );
    const stopStatus = devices.bluetooth.watchStatus(status => {
      this.status = status;
      events.onChange();
    });
    const stopTicks = devices.clock.every(TICK_MS, events.onChange);
    return [...links, stopStatus, stopTicks];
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

  /** Why a link that is up gives no weight, where that can be told. */
  get trouble(): string | null {
    const quietSinceMs = Math.max(
      this.upSinceMs ?? Infinity,
      this.latest?.atMs ?? -Infinity,
    );
    if (this.devices.clock.monotonicMs() - quietSinceMs <= SILENCE_MS) {
      return null;
    }
    return !this.latest && this.sequencer.dropped
      ? 'It sends readings that this app does not know. Update the app or the scale.'
      : (this.indicator?.trouble ?? null);
  }

  private receive(bytes: Uint8Array): void {
    const nowMs = this.devices.clock.monotonicMs();
    this.upSinceMs ??= nowMs;
    this.events.onBytes(bytes);
    const source = this.indicator ?? this.sequencer;
    for (const frame of source.accept(bytes, nowMs)) {
      const reading = this.reader.add(frame);
      this.latest = reading;
      this.heard = true;
      this.steady.add(reading);
      const lowsKg = reading.restarted ? [] : this.lowsKg;
      this.lowsKg = this.steady.tanks.map((weight, tank) =>
        Math.min(lowsKg[tank] ?? Infinity, weight?.referenceKg ?? Infinity),
      );
      this.events.onReading(reading);
    }
  }
}

import {FrameSequencer} from '../../core/frames';
import {judgeLink, type LinkState} from '../../core/live/link';
import {SteadyWeights} from '../../core/live/steady';
import type {BluetoothStatus} from '../../core/ports/bluetooth';
import type {Stop} from '../../core/ports/common';
import type {Devices} from '../../core/ports/devices';
import type {Reading} from '../../core/weighing/readings';
import {ScaleReader} from '../../core/weighing/ScaleReader';

const TICK_MS = 500;

interface LinkEvents {
  onReading(reading: Reading): void;
  /** The link's state or age may have changed with no frame. */
  onChange(): void;
}

/** All that is known of one scale, from the first search for it until `stop`. */
export class ScaleLink {
  up = false;
  latest: Reading | null = null;
  steady = new SteadyWeights();
  /** One for the whole link, so that a scale that restarts between two connections is noticed. */
  readonly sequencer = new FrameSequencer();
  private status: BluetoothStatus = 'unknown';
  private reader: ScaleReader;
  private stops: Stop[] = [];

  constructor(
    readonly serial: string,
    private factors: number[],
    private readonly devices: Devices,
    private readonly events: LinkEvents,
  ) {
    this.reader = new ScaleReader(factors);
  }

  start(): void {
    const {bluetooth, clock, phone} = this.devices;
    const {onChange} = this.events;
    const setUp = (up: boolean): void => {
      this.up = up;
      onChange();
    };
    this.stops = [
      bluetooth.watchStatus(status => {
        this.status = status;
        onChange();
      }),
      bluetooth.link(this.serial, {
        onConnected: () => setUp(true),
        onDisconnected: () => setUp(false),
        onBytes: bytes => this.receive(bytes),
      }),
      clock.every(TICK_MS, onChange),
      phone.watchForeground(onChange),
    ];
  }

  stop(): void {
    this.stops.forEach(stop => stop());
  }

  /** Weights read under other factors are forgotten. */
  setFactors(factors: number[]): void {
    if (factors.some((factor, tank) => factor !== this.factors[tank])) {
      this.factors = factors;
      this.reader = new ScaleReader(factors);
      this.steady = new SteadyWeights();
    }
  }

  get ageMs(): number | null {
    return this.latest && this.devices.clock.monotonicMs() - this.latest.atMs;
  }

  get state(): LinkState {
    return judgeLink(this.status, this.up, this.ageMs);
  }

  private receive(bytes: Uint8Array): void {
    const frame = this.sequencer.accept(
      bytes,
      this.devices.clock.monotonicMs(),
    );
    if (!frame) {
      return;
    }
    const reading = this.reader.add(frame);
    this.latest = reading;
    this.steady.add(reading);
    this.events.onReading(reading);
  }
}

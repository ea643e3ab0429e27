import {createStore} from 'zustand/vanilla';
import type {Devices} from '../../src/core/ports/devices';
import type {EpochMs} from '../../src/core/records/types';
import type {Handset, PhoneParts, PhoneRequest} from './handset';
import {Launch} from './Launch';
import {Random} from './Random';
import {ALL_WELL, type Switches, type SwitchStore} from './switches';

const UUID_GROUPS = [8, 4, 4, 4, 12];

export class SimulatedPhone implements Handset {
  readonly switches: SwitchStore = createStore(() => ALL_WELL);
  readonly requests: PhoneRequest[] = [];
  launch: Launch;
  private readonly random: Random;

  constructor(
    readonly parts: PhoneParts,
    readonly trueWallMs: () => EpochMs,
  ) {
    this.random = new Random(parts.seed);
    this.launch = new Launch(this);
  }

  get devices(): Devices {
    return this.launch.devices;
  }

  get keptAwake(): boolean {
    return this.launch.awakeHolds.size > 0;
  }

  set(switches: Partial<Switches>): void {
    this.switches.setState(switches);
    this.launch.releaseQueue();
  }

  lock(): void {
    this.set({locked: true, queueing: true});
  }

  /** The burst arrives, and then the app comes to the front. Use `set` for the other order. */
  unlock(): void {
    this.set({queueing: false});
    this.set({locked: false});
  }

  /** Ends the app without warning. `devices` then belongs to its next launch, on the same storage. */
  kill(): void {
    this.launch.killed = true;
    this.launch = new Launch(this);
  }

  note(request: PhoneRequest): void {
    this.requests.push(request);
  }

  newId(): string {
    const digit = (): string =>
      Math.floor(this.random.between(0, 16)).toString(16);
    return UUID_GROUPS.map(length => Array.from({length}, digit).join('')).join(
      '-',
    );
  }
}

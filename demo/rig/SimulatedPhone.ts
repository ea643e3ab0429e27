import {createStore} from 'zustand/vanilla';
import type {Devices} from '../../src/core/ports/devices';
import type {EpochMs} from '../../src/core/records/types';
import {Launch} from './Launch';
import {Random} from './Random';
import {ALL_WELL, type Switches, type SwitchStore} from './switches';

/** What is not simulated: tests keep these in memory, and the demo uses the browser's. */
export type PhoneParts = Pick<Devices, 'keyValue' | 'openSql' | 'files'> & {
  fetch: typeof fetch;
  /** Seeds the phone's ids, so each phone needs its own. */
  seed: number;
};

/** Something that the app asked the phone to do. */
export type PhoneRequest = 'buzz' | 'bluetoothSettings' | 'appSettings';

const UUID_GROUPS = [8, 4, 4, 4, 12];

export class SimulatedPhone {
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

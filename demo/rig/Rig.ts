import type {EpochMs} from '../../src/core/records/types';
import type {Machine} from './Machine';
import {STEP_MS} from './presets';
import type {PhoneParts} from './handset';
import {SimulatedPhone} from './SimulatedPhone';

/** Machines in a yard and the phones near them, all on one clock. Time passes only by `step`. */
export class Rig {
  readonly phones: SimulatedPhone[] = [];
  /** The machine that the phones ride on, but for those in `elsewhere`. */
  machine: Machine;
  readonly elsewhere = new Map<SimulatedPhone, Machine>();

  constructor(
    readonly machines: Machine[],
    public wallMs: EpochMs,
  ) {
    [this.machine] = machines;
  }

  addPhone(parts: PhoneParts): SimulatedPhone {
    const phone = new SimulatedPhone(parts, () => this.wallMs);
    this.phones.push(phone);
    return phone;
  }

  step(): void {
    this.wallMs += STEP_MS;
    const ticks = new Map(
      this.machines.map(machine => [machine, machine.step()]),
    );
    for (const phone of this.phones) {
      // A scale talks to one phone at a time.
      const isTaken = (machine: Machine): boolean =>
        this.phones.some(
          other => other !== phone && other.launch.radio.holds(machine),
        );
      phone.launch.step(
        ticks,
        this.elsewhere.get(phone) ?? this.machine,
        isTaken,
      );
    }
  }
}

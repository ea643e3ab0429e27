import {Machine} from '../rig/Machine';
import {PRESETS, STEP_MS, type Preset} from '../rig/presets';
import {Rig} from '../rig/Rig';
import {SimulatedPhone} from '../rig/SimulatedPhone';
import type {Switches} from '../rig/switches';
import {installSampleFarm} from '../sample/installSampleFarm';
import {RIDES_ALONG} from './address';
import {browserFiles} from './browserFiles';
import {BrowserDriver} from './storage/BrowserDriver';
import {keyValue, local} from './storage/local';
import {snapshots} from './storage/snapshots';

const SAVED_KEY = 'rig';
const SAVE_EVERY_MS = 1000;
/** A hidden tab's timers come late. Time beyond this is dropped rather than caught up. */
const MAX_CATCH_UP_MS = 60_000;
/** The page is drawn, and saves end, between stretches of this length. */
const STRETCH_MS = 5000;

interface SavedRig {
  machines: Machine[];
  riding: number;
  wallMs: number;
  switches: Switches;
  speed: number;
}

/** The rig in a browser: one of each machine and a phone, run by the real clock and kept across reloads. */
export class Demo {
  readonly phone: SimulatedPhone;
  private readonly ownRig: Rig;
  private ownSpeed: number;
  private dueMs = 0;
  private linkedSerial: string | undefined;
  private readonly running = new AbortController();

  constructor() {
    const saved: SavedRig | null = JSON.parse(local.get(SAVED_KEY) ?? 'null');
    this.ownRig = new Rig(
      (Object.keys(PRESETS) as Preset[]).map((preset, seed) =>
        saved?.machines[seed]
          ? Machine.restore(saved.machines[seed])
          : new Machine({preset, seed}),
      ),
      Math.max(saved?.wallMs ?? 0, Date.now()),
    );
    this.ownRig.machine = this.ownRig.machines[saved?.riding ?? 0];
    this.ownSpeed = saved?.speed ?? 1;
    this.phone = new SimulatedPhone(
      {
        keyValue,
        openSql: BrowserDriver.open,
        files: browserFiles,
        fetch: (...request) => fetch(...request),
        seed: Math.random(),
      },
      () => this.rig.wallMs,
    );
    this.phone.set({...saved?.switches});
    this.phone.unlock();
  }

  /** The demo whose machines and clock this phone uses. A reload of its window makes a new one. */
  private get host(): Demo {
    return (RIDES_ALONG && window.parent.opener?.demo) || this;
  }

  get rig(): Rig {
    return this.host.ownRig;
  }

  /** Rig seconds for each real one. */
  get speed(): number {
    return this.host.ownSpeed;
  }

  set speed(speed: number) {
    this.host.ownSpeed = speed;
  }

  get machine(): Machine {
    return this.rig.machine;
  }

  /** The machine whose scale the app has asked for. */
  get linkedMachine(): Machine | undefined {
    const [serial] = this.phone.launch.radio.wantedSerials;
    return this.rig.machines.find(machine => machine.spec.serial === serial);
  }

  start(): void {
    let lastMs = performance.now();
    this.repeat(STEP_MS, () => {
      const nowMs = performance.now();
      const speed = this.host === this ? this.speed : 0;
      this.pass(Math.min(MAX_CATCH_UP_MS, (nowMs - lastMs) * speed));
      lastMs = nowMs;
    });
    this.repeat(SAVE_EVERY_MS, () => this.save());
    window.addEventListener(
      'pagehide',
      () => {
        this.save();
        // Lets go of the scale, for another phone on the same machine.
        this.phone.kill();
      },
      {
        signal: this.running.signal,
      },
    );
  }

  /** Nothing is written after this. */
  stop(): void {
    this.running.abort();
    this.phone.kill();
  }

  /** Lets rig time pass as fast as the page can take it. */
  async advance(seconds: number): Promise<void> {
    for (let leftMs = seconds * 1000; leftMs > 0; leftMs -= STRETCH_MS) {
      this.pass(Math.min(leftMs, STRETCH_MS));
      await new Promise(resolve => setTimeout(resolve));
    }
  }

  /** Moves the phone to another machine; the one that it leaves stops. */
  ride(machine: Machine): void {
    if (machine !== this.machine) {
      this.machine.stop();
      this.rig.machine = machine;
    }
  }

  restartApp(): void {
    window.location.reload();
  }

  async loadSampleFarm(): Promise<void> {
    this.phone.set({online: true});
    await installSampleFarm(this.phone, this.machine, window.location.origin);
    this.restartApp();
  }

  async startOver(): Promise<void> {
    this.stop();
    local.keys('').forEach(local.remove);
    await snapshots.clear();
    this.restartApp();
  }

  private repeat(intervalMs: number, tick: () => void): void {
    const timer = setInterval(tick, intervalMs);
    this.running.signal.addEventListener('abort', () => clearInterval(timer));
  }

  private pass(ms: number): void {
    if (!this.rig.phones.includes(this.phone)) {
      this.rig.phones.push(this.phone);
    }
    // Choosing other equipment in the app is climbing into its cab.
    const linked = this.linkedMachine;
    if (linked && linked.spec.serial !== this.linkedSerial) {
      this.linkedSerial = linked.spec.serial;
      this.ride(linked);
    }
    for (this.dueMs += ms; this.dueMs >= STEP_MS; this.dueMs -= STEP_MS) {
      this.rig.step();
    }
  }

  private save(): void {
    const {machines, machine, wallMs} = this.rig;
    const saved: SavedRig = {
      machines,
      riding: machines.indexOf(machine),
      wallMs,
      switches: this.phone.switches.getState(),
      speed: this.speed,
    };
    local.set(SAVED_KEY, JSON.stringify(saved));
  }
}

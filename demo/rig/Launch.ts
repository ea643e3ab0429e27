import type {Stop} from '../../src/core/ports/common';
import type {Devices} from '../../src/core/ports/devices';
import type {Fix, LocationSource} from '../../src/core/ports/location';
import type {Handset} from './handset';
import type {Machine, Tick} from './Machine';
import {STEP_MS} from './presets';
import {Radio} from './Radio';
import type {Switches} from './switches';

/** An hour of frames at the highest rate. */
const MAX_QUEUED = 36_000;
const NEVER = new Promise<never>(() => {});

/** One run of the app on a simulated phone: its clock, and all that it has subscribed to. */
export class Launch {
  readonly radio = new Radio(event => this.deliver(event));
  readonly awakeHolds = new Set<object>();
  readonly devices: Devices;
  /** A killed app hears nothing more, and nothing that it does has any effect. */
  killed = false;
  private nowMs = 0;
  private readonly queue: (() => void)[] = [];
  private readonly fixListeners = new Set<{onFix(fix: Fix): void}>();
  private readonly timers = new Set<{
    intervalMs: number;
    dueMs: number;
    tick(): void;
  }>();

  constructor(private readonly phone: Handset) {
    this.devices = this.makeDevices();
  }

  step(
    ticks: Map<Machine, Tick>,
    beside: Machine,
    isTaken: (machine: Machine) => boolean,
  ): void {
    if (this.killed) {
      return;
    }
    const switches = this.phone.switches.getState();
    const atMs = (this.nowMs += STEP_MS);
    ticks.forEach((tick, machine) =>
      this.radio.hear(
        machine,
        tick,
        machine === beside,
        switches,
        isTaken(machine),
      ),
    );
    const fix = ticks.get(beside)?.fix;
    if (fix && switches.location === 'allowed') {
      this.deliver(() =>
        this.fixListeners.forEach(({onFix}) => onFix({...fix, atMs})),
      );
    }
    for (const timer of switches.locked ? [] : this.timers) {
      if (timer.dueMs <= atMs) {
        timer.dueMs = atMs + timer.intervalMs;
        timer.tick();
      }
    }
  }

  releaseQueue(): void {
    while (!this.killed && !this.phone.switches.getState().queueing) {
      const event = this.queue.shift();
      if (!event) {
        return;
      }
      event();
    }
  }

  private deliver(event: () => void): void {
    if (this.queue.length < MAX_QUEUED) {
      this.queue.push(event);
    }
    this.releaseQueue();
  }

  /** Reports a switch soon, as a permission check is never instant, and then at each change. */
  private watch<Name extends keyof Switches>(
    name: Name,
    listener: (value: Switches[Name]) => void,
  ): Stop {
    const {switches} = this.phone;
    let stopped = false;
    let last: Switches[Name] | undefined;
    const report = (): void => {
      const value = switches.getState()[name];
      if (!stopped && !this.killed && value !== last) {
        listener((last = value));
      }
    };
    void Promise.resolve().then(report);
    const unsubscribe = switches.subscribe(report);
    return () => {
      stopped = true;
      unsubscribe();
    };
  }

  private watchLocation: LocationSource['watch'] = (onFix, onProblem) => {
    const stopFixes = hold(this.fixListeners, {onFix});
    const stopProblems = this.watch(
      'location',
      state => state !== 'allowed' && onProblem(state),
    );
    return () => {
      stopFixes();
      stopProblems();
    };
  };

  private whileAlive<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.killed ? NEVER : work();
  }

  private makeDevices(): Devices {
    const {phone, radio} = this;
    const {keyValue, openSql, files, fetch} = phone.parts;
    const switches = phone.switches.getState;
    return {
      bluetooth: {
        watchStatus: listener => this.watch('bluetooth', listener),
        openSettings: async () => phone.note('bluetoothSettings'),
        scan: onFound => radio.scan(onFound),
        link: ({id}, listener) => radio.link(id, listener),
      },
      location: {watch: this.watchLocation},
      network: {
        watchOnline: listener => this.watch('online', listener),
        fetch: async (...request) => {
          if (this.killed || !switches().online) {
            throw new TypeError('Network request failed');
          }
          return fetch(...request);
        },
      },
      clock: {
        wallMs: () => phone.trueWallMs() + switches().wallOffsetMs,
        monotonicMs: () => this.nowMs,
        every: (intervalMs, tick) =>
          hold(this.timers, {intervalMs, dueMs: this.nowMs + intervalMs, tick}),
      },
      phone: {
        watchForeground: listener =>
          this.watch('locked', locked => listener(!locked)),
        stayAwake: () => hold(this.awakeHolds, {}),
        buzz: () => phone.note('buzz'),
        openAppSettings: async () => phone.note('appSettings'),
      },
      keyValue: {
        get: key => this.whileAlive(() => keyValue.get(key)),
        set: (key, value) => this.whileAlive(() => keyValue.set(key, value)),
        remove: key => this.whileAlive(() => keyValue.remove(key)),
      },
      openSql: async fileName => {
        const driver = await this.whileAlive(() => openSql(fileName));
        return {
          select: (sql, params) =>
            this.whileAlive(() => driver.select(sql, params)),
          batch: statements => this.whileAlive(() => driver.batch(statements)),
          close: () => this.whileAlive(() => driver.close()),
        };
      },
      files,
      newId: () => phone.newId(),
    };
  }
}

function hold<Item>(items: Set<Item>, item: Item): Stop {
  items.add(item);
  return () => items.delete(item);
}

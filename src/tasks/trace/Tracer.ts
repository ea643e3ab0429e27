import {createStore} from 'zustand/vanilla';
import {messageOf} from '../../core/forms';
import {decodeFrame} from '../../core/frames/codec';
import {isInTouch} from '../../core/live/link';
import type {MonotonicMs, Stop} from '../../core/ports/common';
import type {SessionView} from '../../core/session/view';
import type {Recorder} from '../recording/Recorder';
import type {ScaleFeed} from '../scale/ScaleFeed';
import type {Workspace} from '../Workspace';
import {Tape} from './Tape';
import {tapsBetween, type Phase} from './taps';

export const MAX_TRACE_MB = 30;
const SAVE_EVERY_MS = 10_000;
/** A replay needs a settled weight before its first tap. */
const LEAD_IN_MS = 5000;
const MAX_BREAK_MS = 24 * 3_600_000;

interface TracerState {
  on: boolean;
  bytes: number;
  full: boolean;
  failure: string | null;
}

const hexOf = (bytes: Uint8Array): string =>
  Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');

/** While switched on, keeps what one machine's scale sends, the fixes and the taps, as a trace for `replay`. */
export class Tracer {
  readonly store = createStore<TracerState>(() => ({
    on: false,
    bytes: 0,
    full: false,
    failure: null,
  }));
  private readonly tape: Tape;
  private stops: Stop[] = [];
  private stopLocation: Stop | null = null;
  /** What turns the phone's clock into the trace's. */
  private shiftMs = 0;
  private savedAtMs = -Infinity;

  constructor(
    private readonly workspace: Workspace,
    private readonly scale: ScaleFeed,
    private readonly recorder: Recorder,
  ) {
    this.tape = new Tape(workspace.database);
  }

  async start(): Promise<void> {
    await this.tape.load();
    const {on, bytes} = this.tape.head;
    if (on) {
      this.listen();
    }
    if (on && bytes) {
      this.tape.tap(this.timeOf(this.nowMs), 'relaunch');
    }
    this.publish(null);
  }

  async stop(): Promise<void> {
    if (this.stops.length) {
      this.stopListening();
      await this.save();
    }
  }

  /** Switched on again, it carries on the same recording. */
  switchTo(on: boolean): Promise<void> {
    this.stopListening();
    this.tape.head.on = on && !this.full;
    if (this.tape.head.on) {
      this.listen();
    }
    return this.save();
  }

  async erase(): Promise<void> {
    this.stopListening();
    await this.tape.erase();
    this.publish(null);
  }

  async share(): Promise<void> {
    const {files, clock} = this.workspace.devices;
    const day = new Date(clock.wallMs()).toISOString().slice(0, 10);
    await files.share(`recording-${day}.jsonl`, await this.tape.text());
  }

  private get nowMs(): MonotonicMs {
    return this.workspace.devices.clock.monotonicMs();
  }

  private get full(): boolean {
    return this.tape.head.bytes >= MAX_TRACE_MB * 1e6;
  }

  private get isOurScale(): boolean {
    return this.scale.store.getState().scale?.id === this.tape.head.scaleId;
  }

  private timeOf(atMs: MonotonicMs): number {
    return Math.round(atMs + this.shiftMs);
  }

  private listen(): void {
    const {head} = this.tape;
    const breakMs = head.bytes
      ? this.workspace.devices.clock.wallMs() - head.wallMs
      : 0;
    this.shiftMs =
      head.t + Math.min(Math.max(0, breakMs), MAX_BREAK_MS) - this.nowMs;
    let last: Uint8Array;
    this.stops = [
      this.scale.onBytes(bytes => {
        last = bytes;
        this.noteScale();
        this.followLocation();
        if (head.setup.indicator) {
          this.add(this.nowMs, {type: 'bytes', hex: hexOf(bytes)});
        }
      }),
      // The app's own frames are written as they were placed in time, since a trace has no uptime.
      this.scale.onReading(({atMs}) => {
        const frame = !head.setup.indicator && decodeFrame(last);
        if (frame) {
          const {seq, raw, stable} = frame;
          this.add(atMs, {type: 'frame', seq, raw, stable});
        }
      }),
      this.recorder.store.subscribe(() => this.noteTaps()),
      this.scale.store.subscribe(() => this.followLocation()),
    ];
  }

  private stopListening(): void {
    this.stops.forEach(stop => stop());
    this.stopLocation?.();
    [this.stops, this.stopLocation] = [[], null];
  }

  private followLocation(): void {
    const inUse =
      isInTouch(this.scale.store.getState().link) ||
      this.recorder.store.getState().state;
    if (inUse && this.isOurScale) {
      this.stopLocation ??= this.workspace.devices.location.watch(
        ({atMs, lat, lon, accuracyM, speedMps}) =>
          this.add(atMs, {type: 'fix', lat, lon, accuracyM, speedMps}),
        () => {},
      );
    } else {
      this.stopLocation?.();
      this.stopLocation = null;
    }
  }

  private noteScale(): void {
    const {head} = this.tape;
    const {scale} = this.scale.store.getState();
    if (scale && !head.scaleId) {
      head.scaleId = scale.id;
      head.setup = {indicator: scale.indicator ?? undefined};
      this.shiftMs = -this.nowMs;
    }
  }

  private noteMachine({widthM, tanks}: SessionView): void {
    const {tareOffsetsKg, calibrationFactors} =
      this.scale.store.getState().scale!;
    Object.assign(this.tape.head.setup, {
      widthM,
      halves: tanks.some(({assignment}) => (assignment.rowShare ?? 1) < 1),
      tanks: tanks.map(({assignment}, tank) => ({
        product: assignment.productId,
        targetKgPerHa: assignment.targetRateKgPerHa,
        tareKg: tareOffsetsKg[tank],
        factor: calibrationFactors[tank],
      })),
    });
  }

  private noteTaps(): void {
    const {tape} = this;
    const {head} = tape;
    const view = this.isOurScale
      ? this.recorder.store.getState().status?.view
      : undefined;
    const phase: Phase | null = view
      ? {
          sessionId: view.session.id,
          state: view.finishing ? 'finishing' : view.session.state,
        }
      : null;
    const taps = head.t < LEAD_IN_MS ? [] : tapsBetween(head.phase, phase);
    for (const tap of taps) {
      if (tap === 'reopen') {
        const finish = head.taps
          .map(({button}) => button)
          .lastIndexOf('finish');
        head.taps[finish].button = 'pause';
      } else if (tap !== 'pause' || !view?.pausedBy) {
        tape.tap(
          this.timeOf(this.nowMs),
          tap,
          tap === 'start' ? view?.field.areaHa : undefined,
        );
      }
    }
    if (view && !head.setup.tanks) {
      this.noteMachine(view);
    }
    head.phase = head.t < LEAD_IN_MS ? null : phase;
    if (taps.length) {
      void this.save();
    }
  }

  private add(atMs: MonotonicMs, event: object): void {
    const {head} = this.tape;
    if (!this.isOurScale) {
      return;
    }
    this.tape.add({t: this.timeOf(atMs), ...event});
    head.t = this.timeOf(this.nowMs);
    head.wallMs = this.workspace.devices.clock.wallMs();
    // Timers stall behind a locked screen, so the lines themselves drive the saving.
    if (this.full) {
      void this.switchTo(false);
    } else if (this.nowMs - this.savedAtMs >= SAVE_EVERY_MS) {
      void this.save();
    }
  }

  private async save(): Promise<void> {
    this.savedAtMs = this.nowMs;
    this.publish(await this.tape.save().then(() => null, messageOf));
  }

  private publish(failure: string | null): void {
    const {on, bytes} = this.tape.head;
    this.store.setState({on, bytes, full: this.full, failure});
  }
}

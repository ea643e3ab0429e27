import {messageOf} from '../../core/forms';
import type {MonotonicMs, Stop} from '../../core/ports/common';
import type {Scale} from '../../core/records/types';
import {declineOffer} from '../../core/session/entries';
import type {LiveSession} from '../../core/session/LiveSession';
import {zeroKgOf} from '../../core/session/opening';
import type {Verdict} from '../../core/session/Answers';
import {sessionView, type SessionView} from '../../core/session/view';
import type {ScaleFeed} from '../scale/ScaleFeed';
import type {Workspace} from '../Workspace';
import {Alerts} from './Alerts';
import {Journal} from './Journal';
import {Lookout, type LocationStatus} from './Lookout';

const PULSE_MS = 1000;
/** Frames that queued while the app was held up arrive within this of its running again. */
const BACKLOG_GRACE_MS = 2000;

export interface RecordingStatus {
  view: SessionView;
  location: LocationStatus;
  /** Why the last write failed. It is tried again each second. */
  writeFailure: string | null;
}

/** One open session, fed by the scale and the phone's location, and written down as it goes. */
export class Recording {
  readonly journal: Journal;
  private readonly alerts: Alerts;
  private readonly lookout: Lookout;
  private stops: Stop[] = [];
  private foreground = true;
  private pulsedAtMs: MonotonicMs;
  private patientUntilMs: MonotonicMs = 0;
  private writeFailure: string | null = null;

  constructor(
    private readonly workspace: Workspace,
    private readonly scale: ScaleFeed,
    readonly live: LiveSession,
    private readonly onStatus: (status: RecordingStatus) => void,
  ) {
    this.journal = new Journal(workspace.database, live);
    this.alerts = new Alerts(workspace.notifier, live.checkpoint.pausedBy);
    this.lookout = new Lookout(workspace.devices, fix => {
      live.addFix(fix);
      this.pulseIfDue();
    });
    this.pulsedAtMs = this.nowMs;
  }

  start(): void {
    const {clock, phone} = this.workspace.devices;
    this.followCalibration(this.scale.store.getState().scale);
    // Timers stall behind a locked screen, so frames and fixes drive the pulse too.
    this.stops = [
      () => this.lookout.rest(),
      clock.every(PULSE_MS, () => this.pulse()),
      phone.watchForeground(foreground => {
        this.foreground = foreground;
        this.awaitBacklog();
      }),
      this.scale.onReading(reading => {
        this.lookout.wake();
        this.live.addReading(reading);
        this.awaitBacklog();
        this.pulseIfDue();
        if (this.live.sampler.count) {
          void this.write();
        }
      }),
      this.scale.store.subscribe((state, before) => {
        if (state.scale !== before.scale) {
          this.followCalibration(state.scale);
        }
      }),
    ];
    this.lookout.wake();
    this.publish();
  }

  stop(): void {
    this.stops.forEach(stop => stop());
    this.stops = [];
  }

  /** Carries out a tap at once, and resolves when it is on disk or its failure is on screen. */
  async act<Result>(change: (live: LiveSession) => Result): Promise<Result> {
    if (this.stops.length) {
      this.lookout.wake();
    }
    this.live.advance(this.nowMs);
    const result = change(this.live);
    this.publish();
    await this.write();
    return result;
  }

  /** A zero that has moved is put right on the scale too, for the cards and for the next field. */
  decline(tankIndex: number, offerId: number, verdict: Verdict): Promise<void> {
    return this.act(live => {
      const {scale} = this.scale.store.getState();
      if (
        declineOffer(live, tankIndex, offerId, verdict) &&
        verdict === 'zeroMoved' &&
        scale
      ) {
        const tareOffsetsKg = scale.tareOffsetsKg.map((tareKg, index) =>
          index < live.ledgers.length
            ? live.ledgers[index].state.zeroKg / scale.calibrationFactors[index]
            : tareKg,
        );
        this.journal.add({table: 'scales', record: {...scale, tareOffsetsKg}});
      }
    });
  }

  private get nowMs(): MonotonicMs {
    return this.workspace.devices.clock.monotonicMs();
  }

  private followCalibration(scale: Scale | null): void {
    if (scale) {
      this.live.ledgers.forEach((ledger, index) =>
        ledger.recalibrate({
          scaleId: scale.id,
          factor: scale.calibrationFactors[index],
          zeroKg: zeroKgOf(scale, index),
        }),
      );
    }
  }

  private awaitBacklog(): void {
    this.patientUntilMs = this.nowMs + BACKLOG_GRACE_MS;
  }

  private pulseIfDue(): void {
    if (this.nowMs - this.pulsedAtMs >= 1.5 * PULSE_MS) {
      this.pulse();
    }
  }

  private pulse(): void {
    const {live, nowMs} = this;
    if (nowMs - this.pulsedAtMs > PULSE_MS + BACKLOG_GRACE_MS) {
      this.awaitBacklog();
    }
    this.pulsedAtMs = nowMs;
    // Behind a locked screen a silent link may only be a queue. Its frames' own times will tell.
    const mayBeQueued =
      this.scale.store.getState().linkUp &&
      (!this.foreground || nowMs < this.patientUntilMs);
    if (!mayBeQueued) {
      live.pauseIfScaleLost(nowMs);
    }
    live.advance(nowMs);
    if (live.applying) {
      this.lookout.wake();
    }
    this.lookout.restIfIdle();
    this.publish();
    if (this.writeFailure !== null || this.journal.behind) {
      void this.write();
    }
  }

  private async write(): Promise<void> {
    const failure = await this.journal.write().then(() => null, messageOf);
    if (failure !== this.writeFailure) {
      this.writeFailure = failure;
      this.publish();
    }
  }

  private publish(): void {
    if (this.stops.length) {
      const {nowMs, writeFailure} = this;
      const view = sessionView(this.live);
      this.alerts.review(view, nowMs);
      this.onStatus({
        view,
        writeFailure,
        location: this.lookout.location,
      });
    }
  }
}

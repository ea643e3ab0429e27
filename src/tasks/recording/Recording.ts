import {messageOf} from '../../core/forms';
import type {MonotonicMs, Stop} from '../../core/ports/common';
import type {Notifier} from '../../core/ports/devices';
import type {Scale} from '../../core/records/types';
import {declineOffer, type Verdict} from '../../core/session/entries';
import type {LiveSession} from '../../core/session/LiveSession';
import {changesOf} from '../../core/session/records';
import {Reviser} from '../../core/session/revision';
import {
  idleView,
  sessionView,
  type IdleView,
  type SessionView,
} from '../../core/session/view';
import type {Weigher} from '../../core/session/Weigher';
import type {ScaleFeed} from '../scale/ScaleFeed';
import type {Workspace} from '../Workspace';
import {Alerts} from './Alerts';
import {Journal} from './Journal';
import {Lookout, type LocationStatus} from './Lookout';

const PULSE_MS = 1000;
/** Frames that queued while the app was held up arrive within this of its running again. */
const BACKLOG_GRACE_MS = 2000;

export interface Cab extends Workspace {
  /** For what has a banner of its own on the Apply tab. */
  alarm: Notifier['notify'];
}

export interface RecordingStatus {
  view: SessionView;
  location: LocationStatus;
  /** Why the last write failed. It is tried again each second. */
  writeFailure: string | null;
}

export type Shown =
  {status: RecordingStatus; idle: null} | {status: null; idle: IdleView};

/** One machine's log and its open session, if it has one: fed by the scale and the phone's location, and written down as they go. */
export class Recording {
  readonly journal: Journal;
  private readonly alerts: Alerts;
  private readonly lookout: Lookout;
  private readonly reviser = new Reviser();
  private stops: Stop[] = [];
  private foreground = true;
  private pulsedAtMs: MonotonicMs;
  private patientUntilMs: MonotonicMs = 0;
  private writeFailure: string | null = null;

  constructor(
    private readonly workspace: Cab,
    private readonly scale: ScaleFeed,
    readonly equipmentId: string,
    readonly weigher: Weigher,
    private readonly onShow: (shown: Shown) => void,
  ) {
    this.journal = new Journal(workspace.database, weigher);
    this.alerts = new Alerts({notify: workspace.alarm});
    this.lookout = new Lookout(workspace.devices, fix => {
      weigher.odometer.addFix(fix);
      this.pulseIfDue();
    });
    this.pulsedAtMs = this.nowMs;
  }

  get live(): LiveSession | null {
    return this.journal.live;
  }

  start(): void {
    const {clock, phone} = this.workspace.devices;
    const {scale, weigher, lookout} = this;
    const isOwn = (): boolean =>
      scale.store.getState().equipment?.id === this.equipmentId;
    // Timers stall behind a locked screen, so frames and fixes drive the pulse too.
    this.stops = [
      () => lookout.rest(),
      clock.every(PULSE_MS, () => this.pulse()),
      phone.watchForeground(foreground => {
        this.foreground = foreground;
        this.awaitBacklog();
      }),
      scale.onReading(reading => {
        if (isOwn()) {
          this.followCalibration(scale.store.getState().scale);
          lookout.wake(this.live !== null);
          (this.live ?? weigher).addReading(reading);
          this.awaitBacklog();
          this.pulseIfDue();
          if (this.live?.sampler.count) {
            void this.write();
          }
        }
      }),
    ];
  }

  async stop(): Promise<void> {
    this.stops.forEach(stop => stop());
    this.stops = [];
    this.weigher.segment.close(this.nowMs);
    await this.write();
  }

  /** Carries out a tap at once, and resolves when it is on disk or its failure is on screen. */
  async act<Result>(change: () => Result): Promise<Result> {
    const {weigher} = this;
    weigher.nowMs = this.nowMs;
    const result = change();
    if (this.live && this.stops.length) {
      this.lookout.wake(true);
    }
    this.revise();
    this.publish();
    await this.write();
    return result;
  }

  /** A zero that has moved is put right on the scale too, for the cards and for the next field. */
  decline(tankIndex: number, offerId: number, verdict: Verdict): Promise<void> {
    return this.act(() => {
      const offer = declineOffer(this.weigher, tankIndex, offerId, verdict);
      const scale = this.mended ?? this.scale.store.getState().scale;
      if (offer && verdict === 'zeroMoved' && scale) {
        const tareOffsetsKg = [...scale.tareOffsetsKg];
        tareOffsetsKg[tankIndex] +=
          offer.kg / scale.calibrationFactors[tankIndex];
        this.mended = {...scale, tareOffsetsKg};
        this.journal.add({table: 'scales', record: this.mended, from: scale});
      }
    });
  }

  /** The scale's record with a mended tare, until the feed has read that back. */
  private mended: Scale | null = null;
  private calibrated: Scale | null = null;

  private get nowMs(): MonotonicMs {
    return this.workspace.devices.clock.monotonicMs();
  }

  private followCalibration(scale: Scale | null): void {
    if (scale && scale !== this.calibrated) {
      [this.calibrated, this.mended] = [scale, null];
      this.weigher.calibrate({
        scaleId: scale.id,
        taresKg: scale.tareOffsetsKg,
        factors: scale.calibrationFactors,
      });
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
    const {live, weigher, lookout, nowMs} = this;
    if (nowMs - this.pulsedAtMs > PULSE_MS + BACKLOG_GRACE_MS) {
      this.awaitBacklog();
    }
    this.pulsedAtMs = weigher.nowMs = nowMs;
    // Behind a locked screen a silent link may only be a queue. Its frames' own times will tell.
    const mayBeQueued =
      this.scale.store.getState().linkUp &&
      (!this.foreground || nowMs < this.patientUntilMs);
    if (!mayBeQueued) {
      live?.pauseIfScaleLost(nowMs);
      weigher.segment.pulse(nowMs);
    }
    live?.advance();
    if (live?.applying) {
      lookout.wake(true);
    }
    lookout.restIfIdle(live !== null);
    if (this.reviser.isDue(weigher)) {
      this.revise();
    }
    this.publish();
    if (this.writeFailure !== null || this.journal.behind) {
      void this.write();
    }
  }

  private revise(): void {
    const saved = this.weigher.previous;
    const revision = this.reviser.revise(this.weigher);
    if (saved && revision) {
      const before = changesOf(saved);
      this.journal.add(
        ...changesOf(revision.records).map(
          (change, index) =>
            ({...change, from: before[index].record}) as typeof change,
        ),
      );
    }
    if (revision?.matters) {
      this.workspace.notifier.notify(
        'The last field was revised',
        'Its end weight has changed. Its report says why.',
      );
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
    const {live, weigher, nowMs, writeFailure} = this;
    if (!this.stops.length) {
      return;
    }
    if (live) {
      const view = sessionView(live);
      this.alerts.review(view, nowMs);
      this.onShow({
        status: {view, writeFailure, location: this.lookout.location},
        idle: null,
      });
    } else {
      const idle = idleView(weigher);
      this.alerts.reviewIdle(idle, nowMs);
      this.onShow({status: null, idle});
    }
  }
}

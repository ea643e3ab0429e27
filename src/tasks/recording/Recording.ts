import {messageOf} from '../../core/forms';
import type {MonotonicMs, Stop} from '../../core/ports/common';
import {declineOffer, type Verdict} from '../../core/session/entries';
import type {LiveSession} from '../../core/session/LiveSession';
import {editsOf} from '../../core/session/records';
import {Reviser} from '../../core/session/revision';
import {Sampler} from '../../core/session/Sampler';
import {
  idleView,
  sessionView,
  type IdleView,
  type SessionView,
} from '../../core/session/view';
import type {Weigher} from '../../core/session/Weigher';
import type {Reading} from '../../core/weighing/readings';
import type {ScaleFeed} from '../scale/ScaleFeed';
import type {Workspace} from '../Workspace';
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

export interface Shown {
  status: RecordingStatus | null;
  /** Set in its place while the phone is on a machine with no field open. */
  idle: IdleView | null;
}

/** One machine's log and its open session, if it has one: fed by the scale and the phone's location, and written down as they go. */
export class Recording {
  readonly journal: Journal;
  private readonly lookout: Lookout;
  private readonly reviser = new Reviser();
  private readonly sampler = new Sampler();
  private stops: Stop[];
  private foreground = true;
  private pulsedAtMs: MonotonicMs;
  private patientUntilMs: MonotonicMs = 0;
  private writeFailure: string | null = null;

  constructor(
    private readonly workspace: Workspace,
    private readonly scale: ScaleFeed,
    readonly equipmentId: string,
    readonly weigher: Weigher,
    private readonly onShow: (shown: Shown) => void,
  ) {
    const {database, devices} = workspace;
    this.journal = new Journal(database, weigher);
    this.pulsedAtMs = this.nowMs;
    // Timers stall behind a locked screen, so frames and fixes drive the pulse too.
    this.lookout = new Lookout(devices, fix => {
      weigher.odometer.addFix(fix);
      this.pulseIfDue();
    });
    this.stops = [
      () => this.lookout.rest(),
      devices.clock.every(PULSE_MS, () => this.pulse()),
      devices.phone.watchForeground(foreground => {
        this.foreground = foreground;
        this.awaitBacklog();
      }),
      scale.onReading(reading => this.addReading(reading)),
    ];
  }

  get live(): LiveSession | null {
    return this.journal.live;
  }

  async stop(): Promise<void> {
    this.stops.splice(0).forEach(stop => stop());
    this.weigher.segment.close(this.nowMs);
    await this.write();
  }

  /** Carries out a tap at once, and resolves when it is on disk or its failure is on screen. */
  async act<Result>(change: () => Result): Promise<Result> {
    this.weigher.nowMs = this.nowMs;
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
      const from = this.scale.store.getState().scale;
      if (offer && verdict === 'zeroMoved' && from) {
        const tareOffsetsKg = [...from.tareOffsetsKg];
        tareOffsetsKg[tankIndex] +=
          offer.kg / from.calibrationFactors[tankIndex];
        const record = {...from, tareOffsetsKg};
        this.journal.add([{table: 'scales', record, from}]);
      }
    });
  }

  private get nowMs(): MonotonicMs {
    return this.workspace.devices.clock.monotonicMs();
  }

  private addReading(reading: Reading): void {
    const {live, weigher} = this;
    const {equipment, scale} = this.scale.store.getState();
    if (equipment?.id !== this.equipmentId || !scale) {
      return;
    }
    weigher.calibrate({
      scaleId: scale.id,
      taresKg: scale.tareOffsetsKg,
      factors: scale.calibrationFactors,
    });
    this.lookout.wake(live !== null);
    (live ?? weigher).addReading(reading);
    const samples = live ? this.sampler.samplesOf(live, reading) : [];
    if (samples.length) {
      this.journal.add(samples);
      void this.write();
    }
    this.awaitBacklog();
    this.pulseIfDue();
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
    const saved = this.weigher.previous!;
    const revision = this.reviser.revise(this.weigher);
    this.journal.add(revision ? editsOf([saved], [revision.records]) : []);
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
    const {live, weigher, writeFailure} = this;
    const {location} = this.lookout;
    if (this.stops.length) {
      this.onShow({
        status: live && {view: sessionView(live), writeFailure, location},
        idle: live ? null : idleView(weigher),
      });
    }
  }
}

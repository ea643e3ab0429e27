import type {MonotonicMs} from '../ports/common';
import type {Fix} from '../ports/location';
import {MAX_PAUSES} from '../records/tables';
import type {SessionFlag} from '../records/types';
import {MotionJudge} from '../weighing/MotionJudge';
import type {Reading} from '../weighing/readings';
import {SILENCE_MS} from '../weighing/ScaleReader';
import {settleEnd, takeEnd, weighEnd} from './endWeight';
import type {Plan} from './plan';
import {Sampler} from './Sampler';
import type {SessionCheckpoint} from './state';
import {Survey} from './Survey';
import {TankLedger} from './TankLedger';
import {bookUnmetered, watchForFall} from './unmetered';

export const SCALE_LOST_MS = 10_000;

/** An open session: its states, and the readings and fixes that it is fed. Only `apply` enters applying. */
export class LiveSession {
  readonly ledgers: TankLedger[];
  readonly survey: Survey;
  readonly sampler: Sampler;
  private readonly motion = new MotionJudge();
  /** Session time runs on the monotonic clock, so a change of the phone's clock moves nothing. */
  private readonly startedAtMs: MonotonicMs;
  private lastFrameAtMs: MonotonicMs | null = null;
  private applyingSinceMs: MonotonicMs = 0;
  /** Applying began with the scale in touch, or it has been since. */
  private expectsFrames = false;

  constructor(
    readonly checkpoint: SessionCheckpoint,
    private nowMs: MonotonicMs,
  ) {
    const {tanks, elapsedS} = checkpoint;
    this.startedAtMs = nowMs - elapsedS * 1000;
    this.ledgers = tanks.map(tank => new TankLedger(tank, this));
    this.survey = new Survey(checkpoint);
    this.sampler = new Sampler(checkpoint);
  }

  get applying(): boolean {
    return this.checkpoint.session.state === 'applying';
  }

  get scaleLive(): boolean {
    return (
      this.lastFrameAtMs !== null &&
      this.nowMs - this.lastFrameAtMs <= SILENCE_MS
    );
  }

  addReading(reading: Reading): void {
    const {atMs} = reading;
    this.pauseIfScaleLost(atMs);
    this.bridgeSilence(reading);
    this.lastFrameAtMs = atMs;
    this.expectsFrames = true;
    const {coverage, meters} = this.survey;
    const ground = coverage.motionAt(atMs);
    const tanks = reading.tanks.slice(0, this.ledgers.length);
    const standing = this.motion.isStanding(atMs, tanks, ground);
    const circumstances = {
      applying: this.applying,
      parked: ground === 'standing',
      delivery: this.checkpoint.session.delivery,
    };
    const atS = this.secondsAt(atMs);
    tanks.forEach((tank, index) => {
      const ledger = this.ledgers[index];
      const {state, tracker} = ledger;
      const wasRising = tracker.balance?.rising;
      if (ledger.observe(atMs, tank, standing, circumstances)) {
        state.weighedAtS = atS;
      }
      if (circumstances.applying) {
        if (tracker.underWay && tracker.balance?.rising) {
          meters.excludeFill(index, atMs, wasRising ?? false);
        } else {
          meters.addPoints(index, tank.points);
        }
      }
      if (this.checkpoint.finishing && standing && tank.level?.stable) {
        settleEnd(ledger);
      }
      this.sampler.offer(index, atS, tank);
    });
  }

  addFix(fix: Fix): void {
    const {session} = this.checkpoint;
    this.survey.coverage.addFix(fix);
    if (this.applying && session.lat === null) {
      Object.assign(session, {lat: fix.lat, lon: fix.lon});
    }
  }

  /** Moves the session's clock, area and rates on to `nowMs`. Call it before every tap, and each second. */
  advance(nowMs: MonotonicMs): void {
    const {checkpoint} = this;
    this.nowMs = Math.max(this.nowMs, nowMs);
    const elapsedS = this.secondsAt(this.nowMs);
    if (this.applying) {
      checkpoint.applyingS += elapsedS - checkpoint.elapsedS;
    }
    checkpoint.elapsedS = elapsedS;
    this.survey.update(this.nowMs);
  }

  /** The caller vouches that no frame from before `atMs` is still on its way. */
  pauseIfScaleLost(atMs: MonotonicMs): void {
    const lostAtMs = (this.lastFrameAtMs ?? Infinity) + SCALE_LOST_MS;
    if (this.applying && this.expectsFrames && atMs > lostAtMs) {
      this.interrupt('scaleLost', Math.max(lostAtMs, this.applyingSinceMs));
    }
  }

  /** A pause that the operator did not ask for. */
  interrupt(
    cause: NonNullable<SessionCheckpoint['pausedBy']>,
    atMs: MonotonicMs,
  ): void {
    this.flag(cause);
    if (this.applying) {
      this.checkpoint.pausedBy = cause;
      this.leaveApplying(atMs);
    }
  }

  /** False while a tank has no start weight. */
  apply(): boolean {
    const {checkpoint, ledgers, nowMs} = this;
    this.catchUp();
    ledgers.forEach(ledger => ledger.carryOver());
    if (this.applying || ledgers.some(ledger => ledger.netKg === null)) {
      return this.applying;
    }
    this.reopen();
    this.noteBlindPause();
    for (const ledger of ledgers) {
      // An unload that the scale has not seen by now came out earlier.
      delete ledger.state.unloadedAtKg;
      bookUnmetered(ledger);
      if (!this.scaleLive) {
        ledger.assumeFilled();
      }
    }
    checkpoint.session.state = 'applying';
    checkpoint.pausedBy = null;
    checkpoint.session.pauses = checkpoint.session.pauses.map(span => ({
      ...span,
      toS: span.toS ?? checkpoint.elapsedS,
    }));
    this.applyingSinceMs = nowMs;
    this.expectsFrames =
      nowMs - (this.lastFrameAtMs ?? -Infinity) <= SCALE_LOST_MS;
    this.survey.coverage.setApplying(nowMs, true);
    return true;
  }

  pause(): void {
    if (this.applying) {
      this.leaveApplying(this.nowMs);
    }
    this.catchUp();
  }

  /** Takes the end weights for the summary. */
  finish(): void {
    if (this.checkpoint.finishing) {
      return;
    }
    this.pause();
    this.noteBlindPause();
    this.checkpoint.finishing = true;
    for (const ledger of this.ledgers) {
      takeEnd(ledger, weighEnd(ledger, this.scaleLive));
    }
  }

  /** Goes back from the summary to the session. */
  reopen(): void {
    if (this.checkpoint.finishing) {
      this.checkpoint.finishing = false;
      this.ledgers.forEach(ledger => (ledger.state.end = null));
    }
  }

  replan(plan: Plan): void {
    this.survey.replan(plan, this.nowMs);
  }

  flag(flag: SessionFlag): void {
    const {session} = this.checkpoint;
    if (!session.flags.includes(flag)) {
      session.flags = [...session.flags, flag];
    }
  }

  deleteLoads(ids: string[]): void {
    const {checkpoint} = this;
    checkpoint.loads = checkpoint.loads.map(load =>
      ids.includes(load.id) ? {...load, deleted: true} : load,
    );
  }

  addedKg(tankIndex: number): number {
    return this.checkpoint.loads.reduce(
      (sum, load) =>
        sum +
        (load.tankIndex === tankIndex && !load.deleted ? load.addedKg : 0),
      0,
    );
  }

  private noteBlindPause(): void {
    const {pausedBy, session} = this.checkpoint;
    if (pausedBy && !this.scaleLive) {
      const {fromS} = session.pauses[session.pauses.length - 1];
      this.survey.noteBlindPause(this.startedAtMs + fromS * 1000, this.nowMs);
    }
  }

  private catchUp(): void {
    if (this.scaleLive) {
      this.ledgers.forEach(ledger => ledger.catchUp());
    }
  }

  private leaveApplying(atMs: MonotonicMs): void {
    const {session} = this.checkpoint;
    session.state = 'paused';
    session.pauses = [
      ...session.pauses,
      {fromS: this.secondsAt(atMs), toS: null},
    ].slice(-MAX_PAUSES);
    this.survey.coverage.setApplying(atMs, false);
    this.ledgers.forEach(watchForFall);
  }

  private bridgeSilence(reading: Reading): void {
    const {atMs, upSinceMs = -Infinity} = reading;
    const fromMs = this.lastFrameAtMs;
    if (fromMs !== null && !reading.restarted && atMs - fromMs <= SILENCE_MS) {
      return;
    }
    this.ledgers.forEach((ledger, index) => {
      const sinceMs =
        fromMs ?? this.startedAtMs + ledger.state.weighedAtS * 1000;
      // A restart while the app was closed shows only in how long the scale has been on.
      const restarted =
        reading.restarted ||
        (fromMs === null && !ledger.state.typed && upSinceMs > sinceMs);
      if (restarted) {
        ledger.carryOver();
        this.survey.meters.exclude(index, sinceMs, atMs);
      }
      if (ledger.netKg !== null) {
        const travelledM = this.survey.coverage.travelledM(sinceMs, atMs);
        ledger.bridge({
          durationS: (atMs - sinceMs) / 1000,
          restarted,
          travelledM,
        });
      }
    });
  }

  private secondsAt(atMs: MonotonicMs): number {
    return Math.max(0, atMs - this.startedAtMs) / 1000;
  }
}

import {Coverage} from '../coverage/Coverage';
import type {MonotonicMs} from '../ports/common';
import type {Fix} from '../ports/location';
import {MAX_PAUSES, TABLES} from '../records/tables';
import type {SessionFlag} from '../records/types';
import {MotionJudge} from '../weighing/MotionJudge';
import type {Reading} from '../weighing/readings';
import {SILENCE_MS} from '../weighing/ScaleReader';
import {settleEnd, takeEnd, weighEnd} from './endWeight';
import {ProductMeters} from './ProductMeters';
import {Sampler} from './Sampler';
import type {SessionCheckpoint} from './state';
import {TankLedger} from './TankLedger';
import {bookUnmetered, watchForFall} from './unmetered';

export const SCALE_LOST_MS = 10_000;
/** A fill on the go is noticed only once it has outgrown what slope could do. */
const FILL_UNNOTICED_MS = 45_000;
const MAX_BLIND_M = 150;
/** Assumed where location does not say. */
const WORKING_MPS = 2.5;

/** An open session: its states, and the readings and fixes that it is fed. Only `apply` enters applying. */
export class LiveSession {
  readonly ledgers: TankLedger[];
  meters: ProductMeters;
  readonly sampler: Sampler;
  private coverage: Coverage;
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
    const {session, tanks, widthM, elapsedS} = checkpoint;
    this.startedAtMs = nowMs - elapsedS * 1000;
    this.ledgers = tanks.map(tank => new TankLedger(tank, this));
    this.coverage = new Coverage(widthM, {
      areaHa: session.measuredAreaHa ?? 0,
      partial: session.flags.includes('partialArea'),
    });
    this.meters = new ProductMeters(this.coverage, tanks);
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
    const ground = this.coverage.motionAt(atMs);
    const tanks = reading.tanks.slice(0, this.ledgers.length);
    const standing = this.motion.isStanding(atMs, tanks, ground);
    const circumstances = {
      applying: this.applying,
      parked: ground === 'standing',
    };
    const atS = this.secondsAt(atMs);
    tanks.forEach((tank, index) => {
      const ledger = this.ledgers[index];
      const {state, tracker} = ledger;
      const wasRising = tracker.balance?.rising;
      if (ledger.observe(atMs, tank, standing, circumstances)) {
        state.weighedAtS = atS;
      }
      if (
        circumstances.applying &&
        tracker.underWay &&
        tracker.balance?.rising
      ) {
        this.meters.exclude(
          index,
          wasRising ? atMs - SILENCE_MS : atMs - FILL_UNNOTICED_MS,
          atMs,
        );
      } else if (circumstances.applying) {
        this.meters.addPoints(index, tank.points);
      }
      if (this.checkpoint.finishing && standing && tank.level?.stable) {
        settleEnd(ledger);
      }
      this.sampler.offer(index, atS, tank);
    });
  }

  addFix(fix: Fix): void {
    const {session} = this.checkpoint;
    this.coverage.addFix(fix);
    if (this.applying && session.lat === null) {
      Object.assign(session, {lat: fix.lat, lon: fix.lon});
    }
  }

  /** Moves the session's clock, area and rates on to `nowMs`. Call it before every tap, and each second. */
  advance(nowMs: MonotonicMs): void {
    const {checkpoint} = this;
    const {session} = checkpoint;
    this.nowMs = Math.max(this.nowMs, nowMs);
    const elapsedS = this.secondsAt(this.nowMs);
    if (this.applying) {
      checkpoint.applyingS += elapsedS - checkpoint.elapsedS;
      this.meters.refresh(this.nowMs);
    }
    checkpoint.elapsedS = elapsedS;
    const {areaHa, partial} = this.coverage.totals(this.nowMs);
    const measured = areaHa >= TABLES.sessions.measuredAreaHa.min;
    session.measuredAreaHa = measured ? areaHa : null;
    // Fixes that arrive late close the gap again.
    if (measured && (partial || checkpoint.areaMissed)) {
      this.flag('partialArea');
    } else if (session.flags.includes('partialArea')) {
      session.flags = session.flags.filter(flag => flag !== 'partialArea');
    }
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
    this.coverage.setApplying(nowMs, true);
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

  /** Takes up an edited width or target. The rate is measured anew, and the area so far stands. */
  replan(widthM: number | null, targetsKgPerHa: (number | null)[]): void {
    const {checkpoint, nowMs} = this;
    let changed = widthM !== checkpoint.widthM;
    if (changed) {
      const {areaHa, partial} = this.coverage.totals(nowMs);
      const unmeasured = checkpoint.widthM === null && checkpoint.applyingS > 0;
      checkpoint.widthM = widthM;
      this.coverage = new Coverage(widthM, {
        areaHa,
        partial: partial || unmeasured || widthM === null,
      });
      this.coverage.setApplying(nowMs, this.applying);
    }
    checkpoint.tanks.forEach(({assignment}, index) => {
      changed ||= assignment.targetRateKgPerHa !== targetsKgPerHa[index];
      assignment.targetRateKgPerHa = targetsKgPerHa[index];
    });
    if (changed) {
      this.meters = new ProductMeters(this.coverage, checkpoint.tanks);
    }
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

  /** Work that went on through a pause with no scale is in the amount, and cannot be kept out of the rate. */
  private noteBlindPause(): void {
    const {checkpoint, nowMs} = this;
    const {pauses} = checkpoint.session;
    if (!checkpoint.pausedBy || this.scaleLive) {
      return;
    }
    const fromMs = this.startedAtMs + pauses[pauses.length - 1].fromS * 1000;
    const travelledM =
      this.coverage.travelledM(fromMs, nowMs) ??
      ((nowMs - fromMs) / 1000) * WORKING_MPS;
    if (travelledM > MAX_BLIND_M) {
      checkpoint.areaMissed = true;
      this.advance(nowMs);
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
    this.coverage.setApplying(atMs, false);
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
        this.meters.exclude(index, sinceMs, atMs);
      }
      if (ledger.netKg !== null) {
        const travelledM = this.coverage.travelledM(sinceMs, atMs);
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

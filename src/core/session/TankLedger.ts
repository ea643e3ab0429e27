import type {MonotonicMs} from '../ports/common';
import type {Weighing} from '../weighing/Gauge';
import type {TankReading} from '../weighing/readings';
import type {Silence} from '../weighing/restartJump';
import {
  MIN_CHANGE_KG,
  MIN_FILL_KG,
  type Circumstances,
} from '../weighing/StopWatcher';
import {TankBalance} from '../weighing/TankBalance';
import {TankTracker} from '../weighing/TankTracker';
import {Answers, type AnswerEvents} from './Answers';
import {OfferList} from './OfferList';
import {
  TAKE_OVER_OFFER_ID,
  type TankCalibration,
  type TankState,
} from './state';

const SAME_ZERO_KG = 0.001;

/** One tank's account in an open session: its start weight, and what it holds and has used. */
export class TankLedger {
  readonly tracker: TankTracker;
  readonly offers: OfferList;
  readonly answers: Answers;
  private applying = false;
  /** The level that gave the start weight, and goes on sharpening it. */
  private startSinceMs: MonotonicMs | null = null;

  constructor(
    readonly state: TankState,
    events: AnswerEvents,
  ) {
    this.tracker = new TankTracker(
      state.balance && new TankBalance(state.balance),
      {
        onRiseEnded: () => this.offers.closeRise(),
        onLeftStop: () => this.answers.leaveStop(this.applying),
        onStepDown: kg => this.answers.takeBackVisitor(kg),
        onJump: ({kg, likely}) =>
          this.offers.add({kg, kind: 'jump', likely, unseen: true}),
      },
    );
    this.offers = new OfferList(state, this.tracker);
    this.answers = new Answers(this, events);
  }

  /** The net weight, with typed fills that the scale has not seen. */
  get netKg(): number | null {
    const {balance} = this.tracker;
    return (
      balance &&
      balance.grossKg -
        this.state.zeroKg +
        Math.max(0, this.state.expectedKg - balance.riseKg)
    );
  }

  get drainedKg(): number {
    return this.state.balance?.drainedKg ?? 0;
  }

  /** Recorded unloads that the scale has yet to see. */
  get toUnloadKg(): number {
    return Math.max(0, (this.state.unloadedAtKg ?? -Infinity) - this.drainedKg);
  }

  /** What has left the tank, taking every rise on offer for a fill. */
  usedKg(addedKg: number): number {
    const {balance} = this.tracker;
    const {assignment, offers, expectedKg, zeroKg} = this.state;
    if (!balance || assignment.startKg === null) {
      return 0;
    }
    const offeredKg = offers.reduce((sum, offer) => sum + offer.kg, 0);
    return (
      assignment.startKg +
      addedKg +
      offeredKg -
      expectedKg +
      this.toUnloadKg -
      (balance.state.floorKg - zeroKg)
    );
  }

  observe(
    atMs: MonotonicMs,
    reading: TankReading,
    standing: boolean,
    {applying, parked, delivery}: Omit<Circumstances, 'unloading'>,
  ): Weighing | null {
    const {state, tracker} = this;
    this.applying = applying;
    if (applying) {
      this.answers.fixRise(null);
      this.startSinceMs = null;
    }
    // Written out, as a spread here slows every frame.
    const weighing = tracker.observe(atMs, reading, standing, {
      applying,
      parked,
      delivery,
      unloading: this.toUnloadKg > MIN_CHANGE_KG,
    });
    if (!weighing || !tracker.balance) {
      return null;
    }
    const {level} = weighing;
    if (!state.balance) {
      this.open(tracker.balance);
      const weighedHere =
        !tracker.balance.rising &&
        state.assignment.startKg === weighing.grossKg - state.zeroKg;
      this.startSinceMs = weighedHere && level ? level.sinceMs : null;
    } else if (level && level.sinceMs === this.startSinceMs) {
      state.assignment.startKg = level.grossKg - state.zeroKg;
    }
    state.typed = false;
    state.riseUnseen &&= tracker.balance.rising;
    if (state.nextOfferId === TAKE_OVER_OFFER_ID && !tracker.balance.rising) {
      state.nextOfferId++;
    }
    return weighing;
  }

  bridge(silence: Silence): void {
    this.tracker.bridge(silence);
    this.state.riseUnseen = true;
    this.offers.watchingTyped = false;
    this.answers.fixRise(null);
  }

  /** A tap needs the weight now, settled or not. */
  catchUp(): void {
    const {tracker} = this;
    const {bestKg} = tracker.gauge;
    if (!tracker.balance && bestKg !== null) {
      this.open((tracker.balance = TankBalance.at(bestKg)));
    }
    tracker.catchUp();
  }

  /** A session that follows straight on starts from the last one's end weight, if the scale has given none. */
  carryOver(): void {
    const {previous, expectedKg} = this.state;
    if (this.netKg === null && previous?.carried) {
      this.assumeWeight(previous.endKg);
      this.state.expectedKg = expectedKg;
    }
  }

  /** Work that begins with no scale takes the typed fills as in, or they would swallow a later one. */
  assumeFilled(): void {
    const {state, tracker} = this;
    if (state.expectedKg && tracker.balance && !tracker.balance.rising) {
      tracker.balance.shift(state.expectedKg);
      tracker.latest = null;
      state.expectedKg = 0;
    }
  }

  /** Typed, or carried over from the last field, where the scale has given no weight. */
  assumeWeight(netKg: number): void {
    const {state, tracker} = this;
    if (tracker.balance) {
      this.offers.closeRise();
      tracker.balance.moveFloor(netKg + state.zeroKg);
    } else {
      this.open((tracker.balance = TankBalance.at(netKg + state.zeroKg)));
    }
    tracker.latest = null;
    Object.assign(state, {typed: true, expectedKg: 0, unloadedAtKg: undefined});
    this.bridge({durationS: 0, restarted: false, travelledM: null});
  }

  /**
   * The scale was tared, calibrated or changed elsewhere. A new factor on the same scale re-weighs what is in
   * the tank and leaves "used" as it is. Any other change that it makes to the weight is questioned.
   */
  recalibrate({zeroKg, ...gain}: TankCalibration): void {
    const {state, tracker} = this;
    const {scaleId, factor} = state.gain ?? gain;
    const sameScale = scaleId === gain.scaleId;
    state.gain = gain;
    if (
      sameScale &&
      factor === gain.factor &&
      Math.abs(zeroKg - state.zeroKg) <= SAME_ZERO_KG
    ) {
      return;
    }
    if (tracker.balance) {
      const netKg = tracker.balance.grossKg - state.zeroKg;
      const reweighedKg = sameScale ? netKg * (gain.factor / factor - 1) : 0;
      tracker.balance.shift(zeroKg - state.zeroKg + reweighedKg);
      this.moveStart(reweighedKg);
    }
    tracker.latest = null;
    state.zeroKg = zeroKg;
    this.bridge({durationS: 0, restarted: true, travelledM: null});
  }

  setStart(startKg: number): void {
    this.state.assignment.startKg = startKg;
    this.startSinceMs = null;
  }

  moveStart(byKg: number): void {
    this.setStart((this.state.assignment.startKg ?? 0) + byKg);
  }

  private open(balance: TankBalance): void {
    const {state} = this;
    const {previous} = state;
    const netKg = balance.state.floorKg - state.zeroKg;
    const sinceFinishKg = netKg - (previous?.endKg ?? netKg);
    state.balance = balance.state;
    // What an estimate missed went on the last field, not on this one.
    const followsOn = previous?.carried && !previous.estimated;
    state.assignment.startKg =
      previous && (followsOn || sinceFinishKg > MIN_FILL_KG)
        ? previous.endKg
        : netKg;
    if (sinceFinishKg > MIN_FILL_KG) {
      const leftoverKg = Math.min(sinceFinishKg, previous?.toUnloadKg ?? 0);
      state.unloadedAtKg = state.drainedAtPauseKg = leftoverKg;
      this.answers.fixRise(
        this.offers.addRise(sinceFinishKg - leftoverKg, 'yard'),
      );
    } else {
      balance.state.drainedKg = state.assignment.startKg - netKg;
    }
  }
}

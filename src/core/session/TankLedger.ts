import type {MonotonicMs} from '../ports/common';
import type {SessionFlag} from '../records/types';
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
import type {Offer, TankState} from './state';

const SAME_ZERO_KG = 0.001;

export type Verdict = 'notAFill' | 'zeroMoved' | 'applied';

/** One tank's account in an open session: its start weight, and the changes that wait for an answer. */
export class TankLedger {
  readonly tracker: TankTracker;
  /** The level that gave the start weight, and goes on sharpening it. */
  private startSinceMs: MonotonicMs | null = null;
  private applying = false;

  constructor(
    readonly state: TankState,
    private readonly flag: (flag: SessionFlag) => void,
  ) {
    this.tracker = new TankTracker(
      state.balance && new TankBalance(state.balance),
      {
        onRiseEnded: () => this.closeRise(),
        onLeftStop: () => this.leaveStop(),
        onJump: ({kg, likely}) =>
          this.addOffer({kg, kind: 'jump', likely, unseen: true}),
      },
    );
  }

  /** Closed offers, then the one for a rise that may still change. */
  get offers(): Offer[] {
    const open = this.openOffer;
    return open ? [...this.state.offers, open] : this.state.offers;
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
      expectedKg -
      (balance.state.floorKg - zeroKg)
    );
  }

  observe(
    atMs: MonotonicMs,
    reading: TankReading,
    standing: boolean,
    circumstances: Circumstances,
  ): Weighing | null {
    const {state, tracker} = this;
    this.applying = circumstances.applying;
    const weighing = tracker.observe(atMs, reading, standing, circumstances);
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
    return weighing;
  }

  bridge(silence: Silence): void {
    this.tracker.bridge(silence);
    this.state.riseUnseen = true;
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

  /** Typed, or carried over from the last field, where the scale has given no weight. */
  assumeWeight(netKg: number): void {
    const {state, tracker} = this;
    if (tracker.balance) {
      this.closeRise();
      tracker.balance.moveFloor(netKg + state.zeroKg);
    } else {
      this.open((tracker.balance = TankBalance.at(netKg + state.zeroKg)));
    }
    tracker.latest = null;
    Object.assign(state, {typed: true, expectedKg: 0});
    this.bridge({durationS: 0, restarted: false, travelledM: null});
  }

  /** The scale was tared, calibrated or changed elsewhere. What that does to the weight is questioned. */
  changeZero(zeroKg: number): void {
    const {state, tracker} = this;
    if (Math.abs(zeroKg - state.zeroKg) > SAME_ZERO_KG) {
      tracker.balance?.shift(zeroKg - state.zeroKg);
      tracker.latest = null;
      state.zeroKg = zeroKg;
      this.bridge({durationS: 0, restarted: true, travelledM: null});
    }
  }

  setStart(startKg: number): void {
    this.state.assignment.startKg = startKg;
    this.startSinceMs = null;
  }

  /** Settles an offer as fills of `filledKg` in all, which the operator may have edited. */
  acceptOffer(offer: Offer, filledKg: number): void {
    const open = this.takeOffer(offer);
    if (offer.kind === 'yard') {
      // The scale's weight stands, so a different fill means a different start.
      this.moveStart(offer.kg - filledKg);
    } else if (open && filledKg - offer.kg > MIN_FILL_KG) {
      this.state.expectedKg = filledKg - offer.kg;
    } else if (open) {
      this.tracker.expectTopUp();
    }
  }

  declineOffer(offer: Offer, verdict: Verdict): void {
    const open = this.takeOffer(offer);
    if (verdict === 'zeroMoved') {
      this.state.zeroKg += offer.kg;
      this.flag('zeroMoved');
    } else if (offer.kind === 'yard') {
      this.moveStart(offer.kg);
    } else if (open && this.state.balance) {
      this.state.balance.declinedKg += offer.kg;
    } else if (verdict === 'notAFill') {
      this.flag('riseDeclined');
    }
  }

  /** A typed fill is either inside the start weight already, or one that the scale is about to see. */
  noteTypedFill(kg: number, inStartWeight: boolean): void {
    if (inStartWeight) {
      this.moveStart(-kg);
    } else {
      this.state.expectedKg += kg;
    }
  }

  /** What the scale saw of a removed fill is on offer again, so it cannot drop out of the sum unasked. */
  withdrawFill(kg: number): void {
    const unseenKg = Math.min(kg, this.state.expectedKg);
    this.state.expectedKg -= unseenKg;
    if (kg - unseenKg > MIN_CHANGE_KG) {
      this.closeRise();
      this.addOffer({
        kg: kg - unseenKg,
        kind: 'rise',
        likely: 'fill',
        unseen: false,
      });
    }
  }

  /** Flags a declined rise that never went away. */
  private leaveStop(): void {
    const {state} = this;
    if (state.balance && state.balance.declinedKg > MIN_FILL_KG) {
      this.flag('riseDeclined');
    }
    if (state.balance) {
      state.balance.declinedKg = 0;
    }
    if (this.applying && !this.tracker.balance?.rising) {
      state.expectedKg = 0;
    }
  }

  private open(balance: TankBalance): void {
    const {state} = this;
    const {previous} = state;
    const netKg = balance.state.floorKg - state.zeroKg;
    const sinceFinishKg = netKg - (previous?.endKg ?? netKg);
    state.balance = balance.state;
    state.assignment.startKg =
      previous && (previous.carried || sinceFinishKg > MIN_FILL_KG)
        ? previous.endKg
        : netKg;
    if (sinceFinishKg > MIN_FILL_KG) {
      this.offerRise(sinceFinishKg, 'yard');
    } else {
      balance.state.drainedKg = state.assignment.startKg - netKg;
    }
  }

  private get openOffer(): Offer | null {
    const {nextOfferId, expectedKg, riseUnseen, assignment} = this.state;
    const kg = (this.tracker.balance?.riseKg ?? 0) - expectedKg;
    return kg > (expectedKg ? MIN_FILL_KG : MIN_CHANGE_KG)
      ? {
          id: nextOfferId,
          tankIndex: assignment.tankIndex,
          kg,
          kind: 'rise',
          likely: 'fill',
          unseen: riseUnseen,
        }
      : null;
  }

  private closeRise(): void {
    const riseKg = this.tracker.balance?.closeRise() ?? 0;
    if (riseKg > 0) {
      this.offerRise(riseKg, 'rise');
    }
  }

  /** What was typed for it already is not offered again. */
  private offerRise(riseKg: number, kind: Offer['kind']): void {
    const {state} = this;
    const kg = riseKg - state.expectedKg;
    if (kg > MIN_FILL_KG) {
      this.addOffer({
        kg,
        kind,
        likely: 'fill',
        unseen: kind === 'rise' && state.riseUnseen,
      });
    }
    state.expectedKg = 0;
  }

  private addOffer(offer: Omit<Offer, 'id' | 'tankIndex'>): void {
    const {state} = this;
    state.offers = [
      ...state.offers,
      {
        ...offer,
        id: state.nextOfferId++,
        tankIndex: state.assignment.tankIndex,
      },
    ];
  }

  /** Removes the offer, and says whether it was the open one. */
  private takeOffer({id}: Offer): boolean {
    const {state} = this;
    state.offers = state.offers.filter(offer => offer.id !== id);
    if (id !== state.nextOfferId) {
      return false;
    }
    this.tracker.balance?.closeRise();
    Object.assign(state, {nextOfferId: id + 1, expectedKg: 0});
    return true;
  }

  private moveStart(byKg: number): void {
    this.setStart((this.state.assignment.startKg ?? 0) + byKg);
  }
}

import type {LoadEvent, SessionFlag} from '../records/types';
import {MIN_CHANGE_KG, MIN_FILL_KG} from '../weighing/StopWatcher';
import {isSameFill} from './OfferList';
import type {Offer} from './state';
import type {TankLedger} from './TankLedger';

/** Heavier than any bag. */
const MIN_VISITOR_KG = 55;

export type Verdict = 'notAFill' | 'zeroMoved' | 'applied';

export interface AnswerEvents {
  flag(flag: SessionFlag): void;
  deleteLoads(ids: string[]): void;
}

/** What the operator's word on a fill does to a tank's account. */
export class Answers {
  /** The last rise weighed at this stop that can no longer shrink by itself, and what became of it. */
  private fixedRise: {
    offer: Offer;
    loadIds: string[];
    inStart: boolean;
  } | null = null;

  constructor(
    private readonly ledger: TankLedger,
    private readonly events: AnswerEvents,
  ) {}

  /** Settles an offer as fills of `filledKg` in all, which the operator may have edited. */
  acceptOffer(offer: Offer, filledKg: number, loadIds: string[]): void {
    const {ledger} = this;
    const open = ledger.offers.take(offer);
    if (open || offer.id === this.fixedRise?.offer.id) {
      const asWeighed = Math.abs(filledKg - offer.kg) < MIN_CHANGE_KG;
      // A top-up is too small to hold whoever was weighed with the fill before it.
      if (!this.fixedRise?.loadIds.length || offer.kg >= MIN_VISITOR_KG) {
        this.fixedRise = asWeighed ? {offer, loadIds, inStart: false} : null;
      }
    }
    if (offer.kind === 'yard') {
      // The scale's weight stands, so a different fill means a different start.
      ledger.moveStart(offer.kg - filledKg);
      this.noteStartFills(loadIds, 'yard');
    } else if (
      open &&
      filledKg - offer.kg > MIN_FILL_KG &&
      // What an unseen fill lacks went out during the silence.
      !(offer.unseen && ledger.tracker.steady)
    ) {
      this.expect(filledKg - offer.kg);
    } else if (open) {
      ledger.tracker.expectTopUp();
    }
  }

  declineOffer(offer: Offer, verdict: Verdict): void {
    const {ledger} = this;
    const open = ledger.offers.take(offer);
    if (verdict === 'zeroMoved') {
      ledger.state.zeroKg += offer.kg;
      this.events.flag('zeroMoved');
    } else if (offer.kind === 'yard') {
      ledger.moveStart(offer.kg);
      this.fixedRise &&= {offer, loadIds: [], inStart: true};
    } else if (open && ledger.state.balance) {
      ledger.state.balance.declinedKg += offer.kg;
    } else if (verdict === 'notAFill') {
      this.leaveUncounted(offer.kg);
    }
  }

  /** A typed fill is inside the start weight, a rise that was declined, or one that the scale is about to see. */
  noteTypedFill(kg: number, loadIds: string[], inStartWeight: boolean): void {
    const {state} = this.ledger;
    const {balance, uncountedKg = 0} = state;
    if (inStartWeight) {
      this.ledger.moveStart(-kg);
      this.noteStartFills(loadIds, 'typed');
    } else if (balance && isSameFill(kg, balance.declinedKg)) {
      balance.declinedKg = 0;
    } else if (isSameFill(kg, uncountedKg)) {
      state.uncountedKg = 0;
    } else {
      this.expect(kg);
    }
  }

  /** What the scale saw of a removed fill is on offer again, so it cannot drop out of the sum unasked. */
  withdrawFill({id, addedKg}: Pick<LoadEvent, 'id' | 'addedKg'>): void {
    const {state, offers} = this.ledger;
    const origin = state.startFills?.[id];
    let kg = addedKg;
    this.fixedRise = null;
    for (const unseen of origin
      ? []
      : (['expectedKg', 'neverSeenKg'] as const)) {
      const unseenKg = state[unseen] ?? 0;
      state[unseen] = Math.max(0, unseenKg - kg);
      kg = Math.max(0, kg - unseenKg);
    }
    if (origin === 'typed' || (origin && kg <= MIN_CHANGE_KG)) {
      this.ledger.moveStart(kg);
    } else if (kg > MIN_CHANGE_KG) {
      offers.closeRise();
      offers.add({kg, kind: origin ?? 'rise', likely: 'fill', unseen: false});
    }
  }

  /** Somebody who steps off was weighed with this stop's rise. It is offered again without them. */
  takeBackVisitor(kg: number): boolean {
    const {fixedRise} = this;
    const {offers} = this.ledger;
    if (kg < MIN_VISITOR_KG) {
      return false;
    }
    if (!fixedRise || kg > fixedRise.offer.kg + MIN_CHANGE_KG) {
      return offers.withdrawRider(kg);
    }
    const {offer, loadIds, inStart} = fixedRise;
    const restKg = offer.kg - kg;
    this.events.deleteLoads(loadIds);
    offers.take(offer);
    this.fixedRise = null;
    if (inStart) {
      this.ledger.moveStart(-kg);
    } else if (restKg > (offer.kind === 'yard' ? MIN_FILL_KG : MIN_CHANGE_KG)) {
      const steppedOff = offer.steppedOff || loadIds.length > 0;
      this.fixRise(offers.add({...offer, kg: restKg, steppedOff}));
    } else if (offer.kind === 'yard') {
      this.ledger.moveStart(restKg);
    }
    return true;
  }

  fixRise(offer: Offer | null): void {
    this.fixedRise = offer && {offer, loadIds: [], inStart: false};
  }

  /** Flags a declined rise that never went away. */
  leaveStop(applying: boolean): void {
    const {state, tracker, offers} = this.ledger;
    this.fixedRise = null;
    if (state.balance && state.balance.declinedKg > MIN_FILL_KG) {
      this.leaveUncounted(state.balance.declinedKg);
    }
    if (state.balance) {
      state.balance.declinedKg = 0;
    }
    if (applying && !tracker.balance?.rising) {
      offers.stopExpecting(0);
    }
  }

  private expect(kg: number): void {
    this.ledger.state.expectedKg += kg;
    this.ledger.offers.watchingTyped = true;
  }

  private noteStartFills(loadIds: string[], origin: 'yard' | 'typed'): void {
    const startFills = (this.ledger.state.startFills ??= {});
    loadIds.forEach(id => (startFills[id] = origin));
  }

  private leaveUncounted(kg: number): void {
    this.ledger.state.uncountedKg = (this.ledger.state.uncountedKg ?? 0) + kg;
    this.events.flag('riseDeclined');
  }
}

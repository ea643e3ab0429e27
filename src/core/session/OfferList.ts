import {MIN_CHANGE_KG, MIN_FILL_KG} from '../weighing/StopWatcher';
import type {TankTracker} from '../weighing/TankTracker';
import type {Offer, TankState} from './state';

/** Tickets and counts of bags are this close to the scale. */
const SAME_FILL_SHARE = 0.1;

export const isSameFill = (typedKg: number, weighedKg: number): boolean =>
  weighedKg > MIN_CHANGE_KG &&
  Math.abs(typedKg - weighedKg) <=
    Math.max(MIN_FILL_KG, SAME_FILL_SHARE * weighedKg);

/** One tank's changes of weight that wait for an answer. The last may be open: a rise that can still change. */
export class OfferList {
  /** The scale has been heard throughout since the last fill was typed. */
  watchingTyped = false;

  constructor(
    private readonly state: TankState,
    private readonly tracker: TankTracker,
  ) {}

  get all(): Offer[] {
    const {open} = this;
    return open ? [...this.state.offers, open] : this.state.offers;
  }

  get open(): Offer | null {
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

  /** A fill typed while the scale is offering one is that same fill. */
  matching(typedKg: number): Offer | null {
    return (
      this.all.find(
        ({kg, likely}) => likely === 'fill' && isSameFill(typedKg, kg),
      ) ?? this.open
    );
  }

  add(offer: Omit<Offer, 'id' | 'tankIndex'>): Offer {
    const {state} = this;
    const added = {
      ...offer,
      id: state.nextOfferId++,
      tankIndex: state.assignment.tankIndex,
    };
    state.offers = [...state.offers, added];
    return added;
  }

  /** What was typed for it already is not offered again. */
  addRise(riseKg: number, kind: Offer['kind']): Offer | null {
    const {state} = this;
    const kg = riseKg - state.expectedKg;
    const unseen = kind === 'rise' && state.riseUnseen;
    this.stopExpecting(riseKg);
    return kg > MIN_FILL_KG
      ? this.add({kg, kind, likely: 'fill', unseen})
      : null;
  }

  stopExpecting(seenKg: number): void {
    const {state} = this;
    const shortKg = state.expectedKg - seenKg;
    if (this.watchingTyped && shortKg > MIN_FILL_KG) {
      state.neverSeenKg = (state.neverSeenKg ?? 0) + shortKg;
    }
    state.expectedKg = 0;
  }

  closeRise(): void {
    const riseKg = this.tracker.balance?.closeRise() ?? 0;
    if (riseKg > 0) {
      this.addRise(riseKg, 'rise');
    }
  }

  /** An unanswered rise that leaves again in one step was somebody riding along. */
  withdrawRider(kg: number): boolean {
    const rider = this.state.offers.find(
      offer => offer.kind === 'rise' && Math.abs(offer.kg - kg) < MIN_CHANGE_KG,
    );
    if (rider) {
      this.take(rider);
    }
    return rider !== undefined;
  }

  /** Removes the offer, and says whether it was the open one. */
  take({id}: Offer): boolean {
    const {state} = this;
    state.offers = state.offers.filter(offer => offer.id !== id);
    if (id !== state.nextOfferId) {
      return false;
    }
    this.tracker.balance?.closeRise();
    Object.assign(state, {nextOfferId: id + 1, expectedKg: 0});
    return true;
  }
}

import type {Draft, LoadEvent} from '../records/types';
import {takeEnd, typedEnd, weighEnd} from './endWeight';
import type {LiveSession} from './LiveSession';
import {TAKE_OVER_OFFER_ID, type Offer} from './state';
import type {Verdict} from './Answers';
import {noteUnload, withdrawUnload} from './unloads';

/** Well past any tank, and short of a slip of several digits. */
const MAX_TANK_KG = 100_000;
export const TYPED_WEIGHT = {min: 0, max: MAX_TANK_KG};
export const TYPED_LOAD = {min: 0.01, max: MAX_TANK_KG};

/** One lot's share of a fill or an unload. Its id is made with the form, so a second tap adds nothing. */
export type LoadPart = Pick<
  LoadEvent,
  'id' | 'lotId' | 'addedKg' | 'viaTender' | 'guessed'
>;

export interface LoadEntry {
  tankIndex: number;
  /** Negative amounts are unloads. */
  parts: LoadPart[];
  /** The offer that this answers; null for a typed amount. */
  offerId: number | null;
  /** A typed fill that went in before the start weight was taken. */
  inStartWeight?: boolean;
  /** Whether an unload that the scale has not just seen came out earlier. Left out, the likelier is taken. */
  alreadyOut?: boolean;
  overdraws?: boolean;
}

const findOffer = (
  live: LiveSession,
  tankIndex: number,
  id: number | null,
): Offer | undefined =>
  live.ledgers[tankIndex].offers.all.find(offer => offer.id === id);

export function recordLoad(live: LiveSession, entry: LoadEntry): void {
  const {checkpoint} = live;
  const {session} = checkpoint;
  const {tankIndex, parts, offerId} = entry;
  const ledger = live.ledgers[tankIndex];
  const kg = parts.reduce((sum, part) => sum + part.addedKg, 0);
  const ids = parts.map(part => part.id);
  const offer =
    offerId === null && kg > 0 && !entry.inStartWeight
      ? ledger.offers.matching(kg)
      : findOffer(live, tankIndex, offerId);
  if (
    (offerId !== null && !offer) ||
    checkpoint.loads.some(load => load.id === parts[0].id)
  ) {
    return;
  }
  if (offer) {
    ledger.answers.acceptOffer(offer, kg, ids);
    if (offer.id === TAKE_OVER_OFFER_ID) {
      checkpoint.inferredLoadIds?.push(...ids);
    }
  } else if (kg > 0) {
    ledger.answers.noteTypedFill(kg, ids, entry.inStartWeight ?? false);
    live.flag('typedWeight');
  } else {
    noteUnload(ledger, -kg, {...entry, delivery: session.delivery});
  }
  const at = session.startedAt + Math.round(checkpoint.elapsedS * 1000);
  checkpoint.loads = [
    ...checkpoint.loads,
    ...parts.map((part): Draft<LoadEvent> => ({
      ...part,
      sessionId: session.id,
      tankIndex,
      at,
    })),
  ];
  if (kg > 0) {
    ledger.state.assignment.lotId = parts[parts.length - 1].lotId;
  }
  if (entry.overdraws) {
    live.flag('overdrawn');
  }
  // A fill that the scale missed changes what is left in the tank.
  if (
    !offer &&
    kg > 0 &&
    ledger.state.end &&
    ledger.state.end.source !== 'typed'
  ) {
    takeEnd(ledger, weighEnd(ledger, live.scaleLive));
  }
}

/** Returns the offer that it settled, if it was still waiting. */
export function declineOffer(
  live: LiveSession,
  tankIndex: number,
  offerId: number,
  verdict: Verdict,
): Offer | null {
  const offer = findOffer(live, tankIndex, offerId);
  if (offer) {
    live.ledgers[tankIndex].answers.declineOffer(offer, verdict);
  }
  return offer ?? null;
}

/** Takes back a fill or an unload that was recorded by mistake. */
export function removeLoad(live: LiveSession, id: string): void {
  const {checkpoint} = live;
  const load = checkpoint.loads.find(
    other => other.id === id && !other.deleted,
  );
  if (!load) {
    return;
  }
  live.deleteLoads([id]);
  const ledger = live.ledgers[load.tankIndex];
  if (load.addedKg > 0) {
    ledger.answers.withdrawFill(load);
  } else {
    withdrawUnload(ledger, -load.addedKg);
  }
}

/** A typed weight is the start weight until there is one, the end weight in the summary, else the present one. */
export function typeWeight(
  live: LiveSession,
  tankIndex: number,
  netKg: number,
): void {
  const {checkpoint} = live;
  const ledger = live.ledgers[tankIndex];
  if (checkpoint.finishing && ledger.netKg !== null) {
    takeEnd(ledger, typedEnd(ledger, netKg, live.scaleLive));
  } else {
    ledger.assumeWeight(netKg);
    ledger.state.weighedAtS = checkpoint.elapsedS;
    ledger.state.end = checkpoint.finishing ? weighEnd(ledger, false) : null;
  }
  live.flag('typedWeight');
}

export function typeStartWeight(
  live: LiveSession,
  tankIndex: number,
  netKg: number,
): void {
  const ledger = live.ledgers[tankIndex];
  if (ledger.netKg === null) {
    typeWeight(live, tankIndex, netKg);
  } else {
    ledger.setStart(netKg);
    live.flag('typedWeight');
  }
}

export function acceptEstimate(live: LiveSession, tankIndex: number): void {
  const ledger = live.ledgers[tankIndex];
  const {end} = ledger.state;
  if (end?.source === 'estimate') {
    ledger.state.end = {...end, source: 'accepted'};
  }
}

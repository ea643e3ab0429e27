import type {RateEstimate} from '../rate/RateMeter';
import type {Draft, LoadEvent, TankAssignment} from '../records/types';
import {MIN_FILL_KG} from '../weighing/StopWatcher';
import {saveBlock, type SaveBlock} from './closing';
import {endKgOf} from './endWeight';
import type {LiveSession} from './LiveSession';
import type {ProductMeter} from './ProductMeters';
import type {EndWeight, Offer, SessionCheckpoint} from './state';
import type {TankLedger} from './TankLedger';
import {fallenKg, roadSagKg} from './unmetered';

export interface OfferView extends Offer {
  /** False while the weight is still going up. */
  settled: boolean;
}

export interface TankView {
  assignment: Draft<TankAssignment>;
  /** Set while the tank's weight comes from the operator rather than the scale. */
  typedKg: number | null;
  addedKg: number;
  /** Typed fills that a working scale has not seen go in. */
  unseenKg: number;
  /** Gone since applying last ended; in the summary, since the end weight was taken. */
  fallenKg: number;
  /** Recorded unloads that the scale has yet to see. The end weight allows for them. */
  toUnloadKg: number;
  previousProductId: string | null;
  end: {kg: number; source: EndWeight['source']; ageS: number} | null;
}

export interface ProductView {
  productId: string;
  tankIndexes: number[];
  targetKgPerHa: number | null;
  usedKg: number;
  estimate: RateEstimate | null;
  /** How far what is in the tanks will go. */
  rangeHa: number | null;
  /** What more the rest of the field needs; 0 when the tanks hold enough. */
  toLoadKg: number | null;
}

/** All that the screens show of an open session. */
export interface SessionView extends Pick<
  SessionCheckpoint,
  'session' | 'widthM' | 'finishing' | 'pausedBy'
> {
  applyingS: number;
  scaleLive: boolean;
  tanks: TankView[];
  products: ProductView[];
  /** Empty while applying, when a rise is remembered but not shown. */
  offers: OfferView[];
  loads: Draft<LoadEvent>[];
  saveBlock: SaveBlock | null;
}

const sum = (values: number[]): number =>
  values.reduce((total, value) => total + value, 0);

function tankView(live: LiveSession, ledger: TankLedger): TankView {
  const {assignment, typed, expectedKg, previous, end, weighedAtS} =
    ledger.state;
  const endKg = endKgOf(ledger);
  const unseenKg = expectedKg - (ledger.tracker.balance?.riseKg ?? 0);
  const ageS =
    end?.source === 'estimate'
      ? Math.floor(live.checkpoint.elapsedS - weighedAtS)
      : 0;
  return {
    assignment: {...assignment},
    typedKg: typed ? ledger.netKg : null,
    addedKg: live.addedKg(assignment.tankIndex),
    unseenKg:
      (ledger.state.neverSeenKg ?? 0) +
      (live.scaleLive && unseenKg > MIN_FILL_KG ? unseenKg : 0),
    fallenKg:
      end?.source === 'estimate' || end?.absolute
        ? 0
        : Math.round(fallenKg(ledger)),
    toUnloadKg:
      ledger.toUnloadKg > MIN_FILL_KG ? Math.round(ledger.toUnloadKg) : 0,
    previousProductId: previous?.productId ?? null,
    end: end && endKg !== null ? {kg: endKg, source: end.source, ageS} : null,
  };
}

function productView(
  live: LiveSession,
  {productId, tankIndexes, targetKgPerHa, estimate}: ProductMeter,
): ProductView {
  const {session} = live.checkpoint;
  const ledgers = tankIndexes.map(index => live.ledgers[index]);
  const usedKg = sum(
    tankIndexes.map(index =>
      Math.max(
        0,
        live.ledgers[index].usedKg(live.addedKg(index)) -
          roadSagKg(live.ledgers[index], session.delivery),
      ),
    ),
  );
  const known = {productId, tankIndexes, targetKgPerHa, usedKg, estimate};
  const kgPerHa = estimate?.steadyKgPerHa ?? targetKgPerHa;
  if (
    session.delivery ||
    kgPerHa === null ||
    kgPerHa <= 0 ||
    ledgers.some(ledger => ledger.netKg === null)
  ) {
    return {...known, rangeHa: null, toLoadKg: null};
  }
  const heldKg = ledgers.map(ledger => Math.max(0, ledger.netKg ?? 0));
  const measuredHa = session.flags.includes('partialArea')
    ? null
    : session.measuredAreaHa;
  const restHa = ledgers[0].state.toCoverHa - (measuredHa ?? usedKg / kgPerHa);
  return {
    ...known,
    rangeHa: sum(heldKg) / kgPerHa,
    toLoadKg: restHa > 0 ? Math.max(0, restHa * kgPerHa - sum(heldKg)) : null,
  };
}

export function sessionView(live: LiveSession): SessionView {
  const {session, widthM, finishing, pausedBy, applyingS, loads} =
    live.checkpoint;
  const offersOf = ({offers, state, tracker}: TankLedger): OfferView[] =>
    offers.all.map(offer => ({
      ...offer,
      settled:
        offer.id !== state.nextOfferId || tracker.steady || !live.scaleLive,
    }));
  return {
    session: {...session},
    widthM,
    finishing,
    pausedBy,
    applyingS: Math.floor(applyingS),
    scaleLive: live.scaleLive,
    tanks: live.ledgers.map(ledger => tankView(live, ledger)),
    products: live.survey.meters.products.map(product =>
      productView(live, product),
    ),
    offers: live.applying ? [] : live.ledgers.flatMap(offersOf),
    loads: loads.filter(load => !load.deleted),
    saveBlock: saveBlock(live),
  };
}

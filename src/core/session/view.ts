import type {Draft, LoadEvent, TankAssignment} from '../records/types';
import {MIN_FILL_KG} from '../weighing/StopWatcher';
import type {Advice} from './advice';
import {saveBlock, type SaveBlock} from './closing';
import {endKgOf} from './endWeight';
import type {LiveSession} from './LiveSession';
import {plannedColumns} from './plan';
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

/** All that the screens show of an open session. */
export interface SessionView
  extends
    Advice,
    Pick<SessionCheckpoint, 'session' | 'widthM' | 'finishing' | 'pausedBy'> {
  applyingS: number;
  scaleLive: boolean;
  tanks: TankView[];
  /** Empty while applying, when a rise is remembered but not shown. */
  offers: OfferView[];
  loads: Draft<LoadEvent>[];
  saveBlock: SaveBlock | null;
}

const usedKgOf = (live: LiveSession, index: number): number =>
  Math.max(
    0,
    live.ledgers[index].usedKg(live.addedKg(index)) -
      roadSagKg(live.ledgers[index], live.checkpoint.session.delivery),
  );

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
    assignment: {
      ...assignment,
      ...plannedColumns(
        live.survey.meters.plan.tanks[assignment.tankIndex],
        usedKgOf(live, assignment.tankIndex),
      ),
    },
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

export function adviceOf(live: LiveSession): Advice {
  const {flags, measuredAreaHa, delivery} = live.checkpoint.session;
  return live.survey.meters.advise({
    tanks: live.ledgers.map((ledger, index) => ({
      heldKg: ledger.netKg,
      usedKg: usedKgOf(live, index),
    })),
    coveredHa: flags.includes('partialArea') ? null : measuredAreaHa,
    delivery,
  });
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
    ...adviceOf(live),
    offers: live.applying ? [] : live.ledgers.flatMap(offersOf),
    loads: loads.filter(load => !load.deleted),
    saveBlock: saveBlock(live),
  };
}

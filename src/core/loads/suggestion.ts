import {sumOf} from '../collections';
import {SWEEPINGS_KG} from '../inventory/layers';
import {lotsInStock, type LotBalance} from '../inventory/lots';
import type {Session} from '../records/types';
import type {LoadPart} from '../session/entries';
import type {SessionView} from '../session/view';
import {drawsOn, overdrawsOf, type Draw} from './draws';

export interface LoadedTank extends Pick<Session, 'equipmentId' | 'delivery'> {
  tankIndex: number;
  /** The product that is being moved, then any other that may be. */
  productIds: string[];
}

export interface LotOption extends LotBalance {
  /** What a fill could take from a tender or, for a tender, of machines' leftovers. */
  onTenderKg: number;
  /** What the tank can have of it. */
  heldKg: number;
}

export interface LoadSources {
  lots: LotOption[];
  /** The lots in the tank from the top down, then that of the machine's last fill. */
  recentLotIds: (string | null)[];
  /** Where the operator has just said that the last fill came from, unless the tender's records can tell. */
  saidViaTender?: boolean;
  /** The farm has a tender. */
  tendered: boolean;
}

/** Whether the tenders hold most of a fill of these lots. */
const tenderSupplies = (lots: LotOption[], kg: number): boolean =>
  sumOf(lots, option => option.onTenderKg) > Math.max(SWEEPINGS_KG, kg / 2);

/** The lots that could be meant, likeliest first. Ties keep their order, the oldest purchase first. */
function likelyLots(
  {lots, recentLotIds}: LoadSources,
  kg: number,
  unloading: boolean,
  viaTender: boolean,
): LotOption[] {
  const recentFirst = [
    ...new Set([
      ...recentLotIds.flatMap(id => lots.filter(({lot}) => lot.id === id)),
      ...lots,
    ]),
  ];
  const recent = recentFirst.filter(({lot}) => recentLotIds.includes(lot.id));
  const ranks = unloading
    ? [recentFirst.filter(lot => lot.heldKg > Math.min(SWEEPINGS_KG, kg / 2))]
    : [
        recentFirst.filter(lot => viaTender && tenderSupplies([lot], kg)),
        recentFirst.filter(lot => viaTender && tenderSupplies([lot], 0)),
        recent.filter(lot => viaTender || lot.remainingKg > kg / 2),
        lotsInStock(lots, kg),
        lots.filter(lot => lot.onTenderKg > 0),
        recent,
      ];
  return [...new Set(ranks.flat())];
}

function guessedOf(lot: boolean, source: boolean): LoadPart['guessed'] {
  if (lot) {
    return source ? 'both' : 'lot';
  }
  return source ? 'source' : null;
}

/** What the operator has chosen. The rest follows the suggestion. */
export interface LoadPicks {
  lotId?: string | null;
  viaTender?: boolean;
  /** Already given to other lots. */
  shares?: LoadPart[];
}

export interface LoadPlan extends Pick<LoadSources, 'lots' | 'tendered'> {
  shares: LoadPart[];
  /** What the chosen lot takes. */
  rest: LoadPart;
  restKg: number;
  /** All that the chosen lot has, if that is too little for the rest. */
  likelyShareKg: number | null;
  /** So many of the `lots` could be meant, and come first. */
  likelyCount: number;
  overdraws: Draw[];
}

/** Where a fill of `kg` comes from, or an unload goes. */
export function suggestLoad(
  sources: LoadSources,
  {id, kg, unloading}: {id: string; kg: number; unloading: boolean},
  {shares = [], ...picks}: LoadPicks = {},
): LoadPlan {
  const restKg = kg - sumOf(shares, share => share.addedKg);
  const lots = sources.lots.filter(
    ({lot}) => !shares.some(share => share.lotId === lot.id),
  );
  const lotGuessed = picks.lotId === undefined;
  const said =
    picks.viaTender ?? (unloading ? undefined : sources.saidViaTender);
  const meant = lots.filter(({lot}) => lotGuessed || lot.id === picks.lotId);
  const viaTender =
    sources.tendered && (said ?? (!unloading && tenderSupplies(meant, restKg)));
  const likely = likelyLots({...sources, lots}, restKg, unloading, viaTender);
  const {lotId = likely[0]?.lot.id ?? null} = picks;
  const rest: LoadPart = {
    id: `${id}.${shares.length}`,
    addedKg: unloading ? -restKg : restKg,
    lotId,
    viaTender,
    guessed: guessedOf(lotGuessed, said === undefined),
  };
  const chosen = lots.find(({lot}) => lot.id === lotId);
  const leftKg = chosen?.[viaTender ? 'onTenderKg' : 'remainingKg'] ?? 0;
  // A guessed unload goes back to whichever lots the tank holds.
  const returnableKg = sumOf(meant, option => option.heldKg);
  return {
    shares,
    rest,
    restKg,
    likelyShareKg: leftKg > 0 && leftKg < restKg ? leftKg : null,
    lots: [...new Set([...likely, ...[...sources.lots].reverse()])],
    likelyCount: likely.length,
    tendered: sources.tendered,
    overdraws: overdrawsOf(
      drawsOn(sources.lots, [...shares, rest]),
      returnableKg,
    ),
  };
}

/** Until work begins, what an unload takes out is the product before this one. */
export function loadedTank(
  {session: {equipmentId, delivery, state}, tanks}: SessionView,
  tankIndex: number,
  unloading: boolean,
): LoadedTank {
  const {assignment, previousProductId} = tanks[tankIndex];
  const {productId} = assignment;
  const leftoverId = unloading && state === 'loading' && previousProductId;
  const productIds = [...new Set([leftoverId || productId, productId])];
  return {equipmentId, delivery, tankIndex, productIds};
}

import {SWEEPINGS_KG} from '../inventory/layers';
import {lotsInStock, type LotBalance} from '../inventory/lots';
import type {LoadEvent} from '../records/types';
import type {SessionView} from '../session/view';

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
  saidViaTender: boolean | null;
  /** The farm has a tender. */
  tendered: boolean;
}

/** Whether the tenders hold most of a fill of these lots. */
const tenderSupplies = (lots: LotOption[], kg: number): boolean =>
  lots.reduce((sum, option) => sum + option.onTenderKg, 0) >
  Math.max(SWEEPINGS_KG, kg / 2);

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

/** What the operator has chosen. The rest follows the suggestion. */
export type SourcePicks = Partial<Pick<LoadEvent, 'lotId' | 'viaTender'>>;

export interface Suggestion extends Pick<
  LoadEvent,
  'lotId' | 'viaTender' | 'guessed'
> {
  /** Likeliest first. */
  likely: LotOption[];
}

/** Where a fill of `kg` comes from, or an unload goes. */
export function suggestLoad(
  sources: LoadSources,
  kg: number,
  unloading: boolean,
  picks: SourcePicks = {},
): Suggestion {
  const lotGuessed = picks.lotId === undefined;
  const said = picks.viaTender ?? (unloading ? null : sources.saidViaTender);
  const meant = sources.lots.filter(
    ({lot}) => lotGuessed || lot.id === picks.lotId,
  );
  const viaTender =
    sources.tendered && (said ?? (!unloading && tenderSupplies(meant, kg)));
  const likely = likelyLots(sources, kg, unloading, viaTender);
  const {lotId = likely[0]?.lot.id ?? null} = picks;
  if (said === null) {
    return {lotId, viaTender, likely, guessed: lotGuessed ? 'both' : 'source'};
  }
  return {lotId, viaTender, likely, guessed: lotGuessed ? 'lot' : null};
}

/** The product before this one, for as long as it is what an unload would take out. */
export function leftoverProductId(
  {session, tanks}: SessionView,
  tankIndex: number,
): string | null {
  const {assignment, previousProductId} = tanks[tankIndex];
  return session.state === 'loading' &&
    previousProductId !== assignment.productId
    ? previousProductId
    : null;
}

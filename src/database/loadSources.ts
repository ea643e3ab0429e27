import {totalKg} from '../core/inventory/layers';
import {parcelsAt, sourceGuessed} from '../core/inventory/parcels';
import {tankKey} from '../core/inventory/trace';
import {overruling, type Load} from '../core/loads/draws';
import type {LoadedTank, LoadSources} from '../core/loads/suggestion';
import type {EpochMs, LoadEvent, TankAssignment} from '../core/records/types';
import type {Database} from './Database';
import {lotBalances, tracedLots} from './lots';
import {readHoldings} from './lotTrace';

/** The second tank is filled from the same place as the first. */
const SAME_SOURCE_MS = 15 * 60_000;

export const hasTender = async (database: Database): Promise<boolean> =>
  (await database.list('equipment', "type = 'tender'")).length > 0;

/** Where a tank's next fill could come from, or its unload go. */
export async function loadSources(
  database: Database,
  tank: LoadedTank,
  now: EpochMs,
): Promise<LoadSources> {
  const {tanks, parcels} = await readHoldings(database);
  const key = tankKey(tank);
  const held =
    tanks[key] ?? parcels.filter(each => each.tank === key && !each.goneAt);
  const waiting = parcelsAt(parcels, now, tank.delivery);
  const [last] = await database.select<LoadEvent & {handedKg: number}>(
    `SELECT lotId, viaTender, guessed, at,
       (SELECT TOTAL(handedKg) FROM lotMoves WHERE lotId = fill.lotId AND sessionId = fill.sessionId) AS handedKg
     FROM loadEvents fill WHERE deleted = 0 AND addedKg > 0 AND (SELECT productId FROM lots WHERE id = lotId) = ?
       AND sessionId IN (SELECT id FROM sessions WHERE equipmentId = ? ORDER BY startedAt DESC LIMIT 2)
     ORDER BY at DESC, id DESC LIMIT 1`,
    [tank.productIds[0], tank.equipmentId],
  );
  const said =
    last &&
    now - last.at < SAME_SOURCE_MS &&
    !sourceGuessed(last) &&
    !(last.viaTender && last.handedKg > 0);
  const balances = await Promise.all(
    tank.productIds.map(id => lotBalances(database, id)),
  );
  return {
    lots: balances.flat().map(balance => ({
      ...balance,
      onTenderKg: totalKg(waiting, balance.lot.id),
      heldKg: Math.min(totalKg(held, balance.lot.id), balance.loadedKg),
    })),
    recentLotIds: [...held.map(layer => layer.lotId).reverse(), last?.lotId],
    saidViaTender: said ? Boolean(last.viaTender) : undefined,
    tendered: await hasTender(database),
  };
}

/** Where the lot trace finds that a tank's loads came from and went, if that is not as they were recorded. */
export async function readOverruling(
  database: Database,
  {sessionId, tankIndex}: Pick<TankAssignment, 'sessionId' | 'tankIndex'>,
): Promise<Load[]> {
  const loads = await database.list('loadEvents', 'sessionId = ?', [sessionId]);
  const moves = await tracedLots(database, sessionId);
  const isOwn = (each: {tankIndex: number}): boolean =>
    each.tankIndex === tankIndex;
  return overruling(loads.filter(isOwn), moves.filter(isOwn));
}

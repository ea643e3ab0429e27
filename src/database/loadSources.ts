import {
  onTenderKg,
  type LotOption,
  type TankHistory,
  type Tendered,
} from '../core/loads/suggestion';
import type {EpochMs} from '../core/records/types';
import type {Database} from './Database';
import {lotBalances} from './lots';

const OF_PRODUCT = 'lotId IN (SELECT id FROM lots WHERE productId = ?)';

/** A product's lots, each with what is in stock and what is on a tender. */
export async function lotOptions(
  database: Database,
  productId: string,
  now: EpochMs,
): Promise<LotOption[]> {
  const tendered = await database.select<Tendered & {lotId: string}>(
    `SELECT lotId,
       TOTAL(CASE WHEN delivery = 1 AND viaTender = 0 THEN addedKg END) AS drawnKg,
       TOTAL(CASE WHEN delivery = 0 AND viaTender = 1 THEN addedKg END) AS handedOnKg,
       MAX(CASE WHEN delivery = 1 THEN at END) AS drawnAt
     FROM loadEvents JOIN sessions ON sessions.id = sessionId
     WHERE loadEvents.deleted = 0 AND ${OF_PRODUCT} GROUP BY lotId`,
    [productId],
  );
  const kgByLot = new Map(
    tendered.map(row => [row.lotId, onTenderKg(row, now)]),
  );
  return (await lotBalances(database, productId)).map(balance => ({
    ...balance,
    onTenderKg: kgByLot.get(balance.lot.id) ?? 0,
  }));
}

export async function lastFillOf(
  database: Database,
  equipmentId: string,
  productId: string,
  now: EpochMs,
): Promise<TankHistory['lastFill']> {
  const [fill] = await database.list(
    'loadEvents',
    `addedKg > 0 AND ${OF_PRODUCT}
     AND (SELECT equipmentId FROM sessions WHERE id = sessionId) = ?
     ORDER BY at DESC, id DESC LIMIT 1`,
    [productId, equipmentId],
  );
  return fill ? {...fill, ageMs: now - fill.at} : null;
}

export const hasTender = async (database: Database): Promise<boolean> =>
  (await database.list('equipment', "type = 'tender'")).length > 0;

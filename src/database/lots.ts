import {
  balanceOf,
  stockByProduct,
  type LotBalance,
  type ProductStock,
} from '../core/inventory/lots';
import type {SqlValue} from '../core/ports/storage';
import type {EpochMs, Product, SessionState} from '../core/records/types';
import {listByName} from './catalog';
import type {Database} from './Database';
import {fromRows, type Row} from './rows';

export interface LotFill {
  id: string;
  sessionId: string;
  addedKg: number;
  viaTender: 0 | 1;
  at: EpochMs;
  /** These are null until a restore has brought the session. */
  state: SessionState | null;
  delivery: 0 | 1 | null;
  fieldName: string | null;
  equipmentName: string | null;
}

export interface SavedLot {
  balance: LotBalance;
  product: Product | null;
  /** A fill or a session's tank names it. */
  used: boolean;
}

interface LotHistory extends SavedLot {
  /** Newest first. */
  fills: LotFill[];
  fieldNames: string[];
}

/** Fills count whatever became of their session: the product did leave the yard. */
const LOADED_KG = `(SELECT TOTAL(addedKg) FROM loadEvents
  WHERE lotId = lots.id AND deleted = 0 AND viaTender = 0)`;

async function balancesWhere(
  database: Database,
  clause: string,
  params: SqlValue[],
): Promise<LotBalance[]> {
  const rows = await database.select<Row>(
    `SELECT *, ${LOADED_KG} AS loadedKg FROM lots WHERE ${clause} ORDER BY purchasedAt, id`,
    params,
  );
  const lots = fromRows(
    'lots',
    rows.map(({loadedKg: _, ...row}) => row),
  );
  return lots.map((lot, index) => balanceOf(lot, Number(rows[index].loadedKg)));
}

/** The lots of one product, or of all, oldest purchase first. */
export const lotBalances = (
  database: Database,
  productId?: string,
): Promise<LotBalance[]> =>
  productId
    ? balancesWhere(database, 'deleted = 0 AND productId = ?', [productId])
    : balancesWhere(database, 'deleted = 0', []);

/** A lot stays listed even if another phone has deleted its product. */
export async function readStock(database: Database): Promise<ProductStock[]> {
  const deleted = await database.select<Row>(
    'SELECT * FROM products WHERE deleted = 1',
  );
  return stockByProduct(
    [
      ...(await listByName(database, 'products')),
      ...fromRows('products', deleted),
    ],
    await lotBalances(database),
  );
}

/** Finds a deleted lot too. */
export async function readLot(
  database: Database,
  lotId: string,
): Promise<SavedLot> {
  const [balance] = await balancesWhere(database, 'id = ?', [lotId]);
  if (!balance) {
    throw new Error('This lot is not on this phone yet.');
  }
  const uses = await database.select(
    `SELECT 1 FROM loadEvents WHERE lotId = ? AND deleted = 0
     UNION ALL SELECT 1 FROM tankAssignments tank JOIN sessions ON sessions.id = sessionId
       WHERE lotId = ? AND tank.deleted = 0 AND sessions.deleted = 0 AND state != 'discarded'
     LIMIT 1`,
    [lotId, lotId],
  );
  const product = await database.get('products', balance.lot.productId);
  return {balance, product, used: uses.length > 0};
}

export async function lotHistory(
  database: Database,
  lotId: string,
): Promise<LotHistory> {
  const saved = await readLot(database, lotId);
  const fills = await database.select<LotFill>(
    `SELECT fill.id, sessionId, addedKg, viaTender, at, state, delivery,
       (SELECT name FROM fields WHERE id = fieldId) AS fieldName,
       (SELECT name FROM equipment WHERE id = equipmentId) AS equipmentName
     FROM loadEvents fill LEFT JOIN sessions ON sessions.id = sessionId
     WHERE lotId = ? AND fill.deleted = 0 ORDER BY at DESC`,
    [lotId],
  );
  // A tank carries its lot on to the next field without a new fill.
  const fields = await database.select<{name: string}>(
    `SELECT name FROM fields WHERE id IN (
       SELECT fieldId FROM sessions WHERE deleted = 0 AND state != 'discarded' AND id IN (
         SELECT sessionId FROM loadEvents WHERE lotId = ? AND deleted = 0 AND addedKg > 0
         UNION SELECT sessionId FROM tankAssignments WHERE lotId = ? AND deleted = 0))
     ORDER BY name COLLATE NOCASE`,
    [lotId, lotId],
  );
  return {...saved, fills, fieldNames: fields.map(field => field.name)};
}

/** The lots that were edited or drawn from after the given time, on any phone. */
export async function lotsChangedSince(
  database: Database,
  since: EpochMs,
): Promise<Set<string>> {
  const rows = await database.select<{id: string}>(
    `SELECT id FROM lots WHERE updatedAt > ?
     UNION SELECT lotId FROM loadEvents WHERE updatedAt > ?`,
    [since, since],
  );
  return new Set(rows.map(row => row.id));
}

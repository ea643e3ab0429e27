import {groupBy, sumOf} from '../core/collections';
import {
  balanceOf,
  OVERDRAW_TOLERANCE_KG,
  placesOf,
  type LotPlaces,
  type LotBalance,
} from '../core/inventory/lots';
import type {LotMove} from '../core/inventory/trace';
import type {EpochMs, LotSource, Product, Session} from '../core/records/types';
import {UNTOUCHED_KG} from '../core/session/totals';
import {listByName} from './catalog';
import type {Database} from './Database';
import {readHoldings, TRACED_TABLES, updateTrace} from './lotTrace';
import {fromRows, type Row} from './rows';

/** The tables whose commits can change what is shown of a lot. */
export const LOT_TABLES = [...TRACED_TABLES, 'lots', 'products'] as const;

/** What became of a lot in one session. */
export type LotUse = Session & LotMove;

export interface SavedLot {
  balance: LotBalance;
  product: Product | null;
  /** A fill or a session's tank names it. */
  used: boolean;
}

interface LotHistory extends SavedLot {
  places: LotPlaces;
  /** Newest first. */
  uses: LotUse[];
  appliedKgByField: Map<string, number>;
}

/** Fills count whatever became of their session. The trace then moves those that the tenders' weights gainsay. */
const LOADED_KG = `((SELECT TOTAL(addedKg) FROM loadEvents WHERE lotId = lots.id AND deleted = 0 AND viaTender = 0)
  + (SELECT TOTAL(drawnKg - recordedKg) FROM lotMoves WHERE lotId = lots.id))`;

async function balancesWhere(
  database: Database,
  clause: string,
  id: string,
): Promise<LotBalance[]> {
  await updateTrace(database);
  const rows = await database.select<Row>(
    `SELECT *, ${LOADED_KG} AS loadedKg FROM lots WHERE ${clause} ORDER BY purchasedAt, id`,
    [id],
  );
  return fromRows('lots', rows).map((lot, at) =>
    balanceOf(lot, Number(rows[at].loadedKg)),
  );
}

/** The lots of one product, or of all, oldest purchase first. */
export const lotBalances = (
  database: Database,
  productId = '',
): Promise<LotBalance[]> =>
  balancesWhere(database, "deleted = 0 AND ? IN ('', productId)", productId);

/**
 * Every lot by product, even one that another phone has deleted. Those with something left come first, the newest first
 * among them. A product's first lot gives its total.
 */
export async function readStock(
  database: Database,
): Promise<
  {product: Product; productKg: number | null; balance: LotBalance}[]
> {
  const balances = (await lotBalances(database))
    .reverse()
    .sort((a, b) => Math.sign(b.remainingKg) - Math.sign(a.remainingKg));
  const lotsOf = groupBy(balances, ({lot}) => lot.productId);
  const deleted = await database.select<Row>(
    'SELECT * FROM products WHERE deleted = 1',
  );
  const products = await listByName(database, 'products');
  return products.concat(fromRows('products', deleted)).flatMap(product =>
    (lotsOf.get(product.id) ?? []).map((balance, index, lots) => ({
      product,
      productKg: index ? null : sumOf(lots, lot => lot.remainingKg),
      balance,
    })),
  );
}

/** Finds a deleted lot too. */
export async function readLot(
  database: Database,
  lotId: string,
): Promise<SavedLot> {
  const [balance] = await balancesWhere(database, 'id = ?', lotId);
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
  const uses = await database.select<LotUse>(
    `SELECT id, sessions.startedAt, state, fieldId, equipmentId, delivery,
       TOTAL(drawnKg) AS drawnKg, TOTAL(handedKg) AS handedKg, TOTAL(appliedKg) AS appliedKg
     FROM lotMoves CROSS JOIN sessions ON id = sessionId WHERE lotId = ?
     GROUP BY id ORDER BY 2 DESC`,
    [lotId],
  );
  const appliedKg = (some: LotUse[]): number =>
    sumOf(some, use => use.appliedKg);
  const applied = uses.filter(use => use.appliedKg > UNTOUCHED_KG);
  const byField = [...groupBy(applied, use => use.fieldId)];
  const holdings = await readHoldings(database);
  return {
    ...saved,
    places: placesOf(saved.balance, holdings, appliedKg(uses)),
    uses: uses.filter(
      use => use.drawnKg || use.handedKg || use.appliedKg > UNTOUCHED_KG,
    ),
    appliedKgByField: new Map(byField.map(([id, own]) => [id, appliedKg(own)])),
  };
}

/** The moves that did something with a real lot. */
export const MOVED = `lotId != '' AND (drawnKg != 0 OR handedKg != 0 OR appliedKg > ${UNTOUCHED_KG})`;

/** What became of each lot in each of a session's tanks, which may differ from what its fills name. */
export async function tracedLots(
  database: Database,
  sessionId: string,
): Promise<(LotMove & {lotId: string})[]> {
  await updateTrace(database);
  return database.select(
    `SELECT * FROM lotMoves WHERE startedAt = (SELECT startedAt FROM sessions WHERE id = ?) AND sessionId = ? AND ${MOVED}`,
    [sessionId, sessionId],
  );
}

/** Of the sessions begun between these times, those that took the last of a lot which is overdrawn now. */
export async function overdrawingSessionIds(
  database: Database,
  from: EpochMs,
  to = from,
): Promise<Set<string>> {
  await updateTrace(database);
  // The LIMIT has each lot's sum worked out once.
  const rows = await database.select<{sessionId: string}>(
    `SELECT sessionId FROM (SELECT id, ${LOADED_KG} - purchasedKg - ${OVERDRAW_TOLERANCE_KG} AS overKg FROM lots
       WHERE id IN (SELECT lotId FROM lotMoves WHERE startedAt BETWEEN ? AND ?) LIMIT -1)
     CROSS JOIN lotMoves move WHERE overKg > 0 AND lotId = id AND startedAt BETWEEN ? AND ? AND drawnKg > 0
       AND overKg > (SELECT TOTAL(MAX(0, drawnKg)) FROM lotMoves WHERE lotId = id AND startedAt > move.startedAt)`,
    [from, to, from, to],
  );
  return new Set(rows.map(row => row.sessionId));
}

/** The vendors and places in the yard that lots have come from, the latest first. */
export const lotSources = (
  database: Database,
): Promise<{source: LotSource; sourceName: string}[]> =>
  database.select(
    `SELECT source, sourceName, MAX(updatedAt) FROM lots WHERE deleted = 0 AND sourceName != ''
     GROUP BY source, sourceName COLLATE NOCASE ORDER BY 3 DESC`,
  );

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

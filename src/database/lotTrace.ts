import {
  spellsOf,
  traceLots,
  type Holdings,
  type LotMove,
  type TankRecord,
  type TracedLoad,
} from '../core/inventory/trace';
import type {SqlValue, Statement} from '../core/ports/storage';
import {TABLES} from '../core/records/tables';
import type {EpochMs} from '../core/records/types';
import type {Database} from './Database';
import {overRows} from './syncWrites';

/*
 * The trace is kept in three tables that never leave the phone. `lotMoves` has what became of each lot in each tank
 * and session, and `holdings` what was on board at the end of each spell of work. Triggers note in `traceState` the
 * earliest session that has changed since, so only its spell and those after it are traced again.
 */

const NEVER = 9e15;

/** The tables whose commits can move a lot. */
export const TRACED_TABLES = [
  'sessions',
  'tankAssignments',
  'loadEvents',
] as const;

// Naming every state lets the index find the dates.
const SINCE = `state IN ('${TABLES.sessions.state.values.join("', '")}') AND startedAt >= ? AND sessions.deleted = 0`;

async function tankRecords(
  database: Database,
  since: EpochMs,
): Promise<TankRecord[]> {
  const records = await database.select<TankRecord>(
    `SELECT sessionId, tankIndex, productId, lotId, startKg, endKg,
       equipmentId, fieldId, state, delivery, startedAt, finishedAt
     FROM sessions CROSS JOIN tankAssignments tank ON sessionId = sessions.id
     WHERE ${SINCE} AND tank.deleted = 0 ORDER BY startedAt, finishedAt IS NULL, finishedAt, sessionId, tankIndex`,
    [since],
  );
  const byTank = new Map<string, TankRecord>();
  for (const record of records) {
    record.loads = [];
    byTank.set(record.sessionId + record.tankIndex, record);
  }
  // What is unloaded may be the product before this one.
  const loads = await database.select<TracedLoad & {tank: string}>(
    `SELECT sessionId || tankIndex AS tank, lotId, addedKg, viaTender, guessed, at,
       CASE WHEN addedKg < 0 THEN (SELECT productId FROM lots WHERE id = lotId) END AS productId
     FROM sessions CROSS JOIN loadEvents load ON sessionId = sessions.id
     WHERE ${SINCE} AND load.deleted = 0 ORDER BY at, load.id`,
    [since],
  );
  for (const load of loads) {
    const record = byTank.get(load.tank);
    if (record) {
      load.productId ??= record.productId;
      record.loads.push(load);
    }
  }
  return records;
}

async function holdingsBy(
  database: Database,
  at: EpochMs,
): Promise<{closedAt: EpochMs; holdings: Holdings}> {
  const [row] = await database.select<{closedAt: EpochMs; json: string}>(
    'SELECT * FROM holdings WHERE closedAt <= ? ORDER BY closedAt DESC LIMIT 1',
    [at],
  );
  return row
    ? {closedAt: row.closedAt, holdings: JSON.parse(row.json)}
    : {closedAt: -NEVER, holdings: {tanks: {}, parcels: []}};
}

const rowOf = (move: LotMove): SqlValue[] => [
  move.lotId ?? '',
  move.startedAt,
  move.sessionId,
  move.tankIndex,
  move.drawnKg,
  move.recordedKg,
  move.handedKg,
  move.appliedKg,
];

/** Stores the moves since the given time, rewriting only from the first session whose moves have changed. */
async function moveStatements(
  database: Database,
  since: EpochMs,
  moves: LotMove[],
): Promise<Statement[]> {
  const stored = await database.select<LotMove>(
    'SELECT * FROM lotMoves WHERE startedAt >= ? ORDER BY startedAt',
    [since],
  );
  const outdated = new Map(stored.map(move => [rowOf(move).join(), move]));
  const added = moves.find(move => !outdated.delete(rowOf(move).join()));
  const [removed] = outdated.values();
  const from = Math.min(added?.startedAt ?? NEVER, removed?.startedAt ?? NEVER);
  return [
    ['DELETE FROM lotMoves WHERE startedAt >= ?', [from]],
    ...overRows(
      moves.filter(move => move.startedAt >= from).map(rowOf),
      values => `INSERT OR REPLACE INTO lotMoves ${values}`,
    ),
  ];
}

async function retrace(database: Database): Promise<void> {
  const [{changes, staleAt}] = await database.select<{
    changes: number;
    staleAt: EpochMs;
  }>('SELECT * FROM traceState');
  if (staleAt === NEVER) {
    return;
  }
  let {closedAt: since, holdings} = await holdingsBy(database, staleAt);
  const statements: Statement[] = [
    ['DELETE FROM holdings WHERE closedAt > ?', [since]],
    // A change made meanwhile leaves it stale.
    [`UPDATE traceState SET staleAt = ${NEVER} WHERE changes = ?`, [changes]],
  ];
  const moves = spellsOf(await tankRecords(database, since)).flatMap(spell => {
    const traced = traceLots(spell.records, holdings);
    holdings = traced.holdings;
    statements.push([
      'INSERT INTO holdings VALUES (?, ?)',
      [spell.closedAt, JSON.stringify(holdings)],
    ]);
    return traced.moves;
  });
  statements.push(...(await moveStatements(database, since, moves)));
  // A full disk must not keep a fill from being answered. The last trace serves, and the next read tries again.
  await database.save([], statements).catch(() => {});
}

const latest = new WeakMap<Database, Promise<void>>();

/** Brings `lotMoves` up to date. Call it before reading that table. */
export function updateTrace(database: Database): Promise<void> {
  const run = (): Promise<void> => retrace(database);
  const next = latest.get(database)?.then(run, run) ?? run();
  latest.set(database, next);
  return next;
}

/** What is in the machines and on the tenders now. */
export async function readHoldings(database: Database): Promise<Holdings> {
  await updateTrace(database);
  return (await holdingsBy(database, NEVER)).holdings;
}

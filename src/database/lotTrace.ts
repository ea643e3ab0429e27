import {groupBy} from '../core/collections';
import {inTurn} from '../core/inTurn';
import {TENDER_HOLDS_MS, type Load} from '../core/inventory/parcels';
import {
  traceLots,
  type Holdings,
  type LotMove,
  type Tank,
} from '../core/inventory/trace';
import type {SqlValue, Statement} from '../core/ports/storage';
import {TABLES} from '../core/records/tables';
import type {EpochMs} from '../core/records/types';
import type {Database} from './Database';
import {overRows} from './statements';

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

/** The tanks' sessions, split where the farm stood idle for two weeks. What was worked out before then stands. */
async function spellsSince(
  database: Database,
  since: EpochMs,
): Promise<{tanks: Tank[]; closedAt: EpochMs}[]> {
  const tanks = await database.select<Tank>(
    `SELECT sessionId, tankIndex, productId, lotId, startKg, endKg,
       equipmentId, fieldId, state, delivery, startedAt, finishedAt
     FROM sessions CROSS JOIN tankAssignments tank ON sessionId = sessions.id
     WHERE ${SINCE} AND tank.deleted = 0 ORDER BY startedAt, finishedAt IS NULL, finishedAt, sessionId, tankIndex`,
    [since],
  );
  // What is unloaded may be the product before this one.
  const loads = await database.select<Load & {tank: string}>(
    `SELECT sessionId || tankIndex AS tank, lotId, addedKg, viaTender, guessed, at,
       CASE WHEN addedKg < 0 THEN (SELECT productId FROM lots WHERE id = lotId) END AS productId
     FROM sessions CROSS JOIN loadEvents load ON sessionId = sessions.id
     WHERE ${SINCE} AND load.deleted = 0 ORDER BY at, load.id`,
    [since],
  );
  const loadsOf = groupBy(loads, load => load.tank);
  const spells = [{tanks: [] as Tank[], closedAt: since}];
  for (const tank of tanks) {
    const {startedAt, finishedAt} = tank;
    tank.loads = loadsOf.get(tank.sessionId + tank.tankIndex) ?? [];
    tank.loads.forEach(load => (load.productId ??= tank.productId));
    if (startedAt >= spells[0].closedAt) {
      spells.unshift({tanks: [], closedAt: startedAt + TENDER_HOLDS_MS});
    }
    const lastAt =
      finishedAt ?? Math.max(startedAt, ...tank.loads.map(load => load.at));
    spells[0].tanks.push(tank);
    spells[0].closedAt = Math.max(spells[0].closedAt, lastAt + TENDER_HOLDS_MS);
  }
  return spells.reverse().slice(1);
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

/** Stores the tanks' moves, rewriting only from the first session whose moves have changed. */
async function moveStatements(
  database: Database,
  since: EpochMs,
  tanks: Tank[],
): Promise<Statement[]> {
  const moves = tanks.flatMap(tank => tank.moves);
  const stored = await database.select<LotMove>(
    'SELECT * FROM lotMoves WHERE startedAt >= ? ORDER BY startedAt',
    [since],
  );
  const outdated = new Map(stored.map(move => [rowOf(move).join(), move]));
  const added = moves.find(move => !outdated.delete(rowOf(move).join()));
  const [removed] = outdated.values();
  const from = Math.min(added?.startedAt ?? NEVER, removed?.startedAt ?? NEVER);
  const rows = moves.filter(move => move.startedAt >= from).map(rowOf);
  return [
    ['DELETE FROM lotMoves WHERE startedAt >= ?', [from]],
    ...overRows(rows, values => `INSERT OR REPLACE INTO lotMoves ${values}`),
  ];
}

async function retrace(database: Database): Promise<void> {
  const [{changes, staleAt}] = await database.select<Record<string, number>>(
    'SELECT * FROM traceState',
  );
  if (staleAt === NEVER) {
    return;
  }
  let {closedAt: since, holdings} = await holdingsBy(database, staleAt);
  const spells = await spellsSince(database, since);
  const closings = spells.map(({tanks, closedAt}) => {
    holdings = traceLots(tanks, holdings);
    return [closedAt, JSON.stringify(holdings)];
  });
  const tanks = spells.flatMap(spell => spell.tanks);
  const statements: Statement[] = [
    ['DELETE FROM holdings WHERE closedAt > ?', [since]],
    ...overRows(closings, values => `INSERT INTO holdings ${values}`),
    ...(await moveStatements(database, since, tanks)),
    // A change made meanwhile leaves it stale.
    [`UPDATE traceState SET staleAt = ${NEVER} WHERE changes = ?`, [changes]],
  ];
  // A full disk must not keep a fill from being answered. The last trace serves, and the next read tries again.
  await database.save([], statements).catch(() => {});
}

const turns = new WeakMap<Database, ReturnType<typeof inTurn>>();

/** Brings `lotMoves` up to date. Call it before reading that table. */
export function updateTrace(database: Database): Promise<void> {
  const turn = turns.get(database) ?? inTurn();
  turns.set(database, turn);
  return turn(() => retrace(database));
}

/** What is in the machines and on the tenders now. */
export async function readHoldings(database: Database): Promise<Holdings> {
  await updateTrace(database);
  return (await holdingsBy(database, NEVER)).holdings;
}

import {groupBy} from '../core/collections';
import {
  seasonSpan,
  type FlaggedRow,
  type ReportFilter,
  type SavedState,
} from '../core/reports/report';
import {reportCsv} from '../core/reports/reportCsv';
import {shownFlags} from '../core/session/flags';
import type {Database} from './Database';
import {MOVED, overdrawingSessionIds} from './lots';
import {chosenSessions, reportRows} from './reportRows';
import {readCatalog} from './reports';

export const SESSIONS_PER_PAGE = 200;

async function flaggedRows(
  database: Database,
  filter: ReportFilter,
  state: SavedState,
  limit = '',
): Promise<FlaggedRow[]> {
  const rows = await reportRows(database, filter, state, limit);
  const overdrawing = await overdrawingSessionIds(
    database,
    rows[rows.length - 1]?.session.startedAt ?? 0,
    rows[0]?.session.startedAt ?? 0,
  );
  return rows.map(({session, tanks, totals}) => {
    const overdrawn = overdrawing.has(session.id);
    const flags = shownFlags(session, totals.negative, overdrawn);
    return {session, tanks, totals, flags};
  });
}

/** A page of the table from the given row on, and where the `next` begins. */
export async function sessionTable(
  database: Database,
  filter: ReportFilter,
  state: SavedState = 'finished',
  from = 0,
): Promise<{items: FlaggedRow[]; next: number | null}> {
  const limit = `LIMIT ${SESSIONS_PER_PAGE + 1} OFFSET ${from}`;
  const items = await flaggedRows(database, filter, state, limit);
  const older = items.splice(SESSIONS_PER_PAGE);
  return {items, next: older.length ? from + SESSIONS_PER_PAGE : null};
}

export async function countDiscarded(
  database: Database,
  filter: ReportFilter,
): Promise<number> {
  const [from, params] = chosenSessions(filter, 'discarded');
  return (await database.select(`SELECT id ${from}`, params)).length;
}

export async function exportReport(
  database: Database,
  filter: ReportFilter,
): Promise<string> {
  const rows = await flaggedRows(database, filter, 'finished');
  const moves = await database.select<{tank: string; lotId: string}>(
    `SELECT sessionId || tankIndex AS tank, lotId FROM lotMoves WHERE startedAt BETWEEN ? AND ? AND ${MOVED}`,
    seasonSpan(filter.season),
  );
  const movesOf = groupBy(moves, move => move.tank);
  const catalog = await readCatalog(database);
  return reportCsv(rows, filter, catalog, tank =>
    (movesOf.get(tank.sessionId + tank.tankIndex) ?? [tank]).flatMap(
      ({lotId}) => catalog.lots.get(lotId!) ?? [],
    ),
  );
}

import {groupBy} from '../core/collections';
import {
  seasonSpan,
  type FlaggedRow,
  type ReportFilter,
  type ReportRow,
  type SavedState,
} from '../core/reports/report';
import {reportCsv} from '../core/reports/reportCsv';
import {shownFlags} from '../core/session/flags';
import type {Database} from './Database';
import {MOVED, overdrawingSessionIds} from './lots';
import {chosenSessions, reportRows} from './reportRows';
import {readCatalog} from './reports';

export const SESSIONS_PER_PAGE = 200;

async function withFlags(
  database: Database,
  rows: ReportRow[],
): Promise<FlaggedRow[]> {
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

interface SessionPage {
  rows: FlaggedRow[];
  /** How many sessions pass the filter. */
  counts: Record<SavedState, number>;
  /** Those shown, which differ from those asked for when the sessions have gone. */
  state: SavedState;
  page: number;
}

/** A page of the table, counted from 0. */
export async function sessionTable(
  database: Database,
  filter: ReportFilter,
  wantedState: SavedState = 'finished',
  wantedPage = 0,
): Promise<SessionPage> {
  const [finished, params] = chosenSessions(filter, 'finished');
  const [discarded] = chosenSessions(filter, 'discarded');
  const [counts] = await database.select<SessionPage['counts']>(
    `SELECT (SELECT COUNT(*) ${finished}) AS finished, (SELECT COUNT(*) ${discarded}) AS discarded`,
    [...params, ...params],
  );
  const state = counts[wantedState] > 0 ? wantedState : 'finished';
  const page = wantedPage * SESSIONS_PER_PAGE < counts[state] ? wantedPage : 0;
  const limit = `LIMIT ${SESSIONS_PER_PAGE} OFFSET ${page * SESSIONS_PER_PAGE}`;
  const rows = await reportRows(database, filter, state, limit);
  return {rows: await withFlags(database, rows), counts, state, page};
}

export async function exportReport(
  database: Database,
  filter: ReportFilter,
): Promise<string> {
  const rows = await withFlags(
    database,
    await reportRows(database, filter, 'finished'),
  );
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

import {groupBy} from '../core/collections';
import {
  seasonStart,
  type FlaggedRow,
  type ReportFilter,
  type ReportRow,
  type SavedState,
} from '../core/reports/report';
import {REPORT_HEAD, reportLines} from '../core/reports/reportCsv';
import {shownFlags} from '../core/session/flags';
import {UNTOUCHED_KG} from '../core/session/totals';
import type {Database} from './Database';
import {overdrawingSessionIds} from './lots';
import {chosenSeasons} from './reportChoices';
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
  return rows.map(row => {
    const {session, totals} = row;
    const overdrawn = overdrawing.has(session.id);
    return {...row, flags: shownFlags(session, totals.negative, overdrawn)};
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
  const count = async (state: SavedState): Promise<number> => {
    const [from, params] = chosenSessions(filter, state);
    const [{n}] = await database.select<{n: number}>(
      `SELECT COUNT(*) AS n ${from}`,
      params,
    );
    return n;
  };
  const counts = {
    finished: await count('finished'),
    discarded: await count('discarded'),
  };
  const state = counts[wantedState] > 0 ? wantedState : 'finished';
  const page = wantedPage * SESSIONS_PER_PAGE < counts[state] ? wantedPage : 0;
  const limit = `LIMIT ${SESSIONS_PER_PAGE} OFFSET ${page * SESSIONS_PER_PAGE}`;
  return {
    rows: await withFlags(
      database,
      await reportRows(database, filter, state, limit),
    ),
    counts,
    state,
    page,
  };
}

/** A season at a time, so that only one season's records are in memory. */
export async function exportReport(
  database: Database,
  filter: ReportFilter,
): Promise<string> {
  const catalog = await readCatalog(database);
  let csv = REPORT_HEAD;
  for (const season of await chosenSeasons(database, filter)) {
    const rows = await reportRows(database, {...filter, season}, 'finished');
    const flagged = await withFlags(database, rows);
    const moves = await database.select<{tank: string; lotId: string}>(
      `SELECT sessionId || tankIndex AS tank, lotId FROM lotMoves WHERE startedAt BETWEEN ? AND ?
         AND lotId != '' AND (drawnKg != 0 OR handedKg != 0 OR appliedKg > ${UNTOUCHED_KG})`,
      [seasonStart(season), seasonStart(season + 1)],
    );
    const movesOf = groupBy(moves, move => move.tank);
    csv += reportLines(flagged, {
      catalog,
      productId: filter.productId,
      lotIdsOf: (sessionId, {tankIndex, lotId}) =>
        movesOf.get(sessionId + tankIndex)?.map(move => move.lotId) ??
        (lotId ? [lotId] : []),
    });
  }
  return csv;
}

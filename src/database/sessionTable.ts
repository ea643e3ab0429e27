import type {SqlValue} from '../core/ports/storage';
import type {Session} from '../core/records/types';
import type {
  ReportFilter,
  ReportRow,
  ReportTank,
  SavedState,
} from '../core/reports/report';
import {REPORT_HEAD, reportLines} from '../core/reports/reportCsv';
import {shownFlags} from '../core/session/flags';
import {sessionTotals, type TankWeights} from '../core/session/totals';
import type {Database} from './Database';
import {chosenSeasons} from './reportChoices';
import {inSeason, TANK_FILLS, where} from './reportFilter';
import {readCatalog} from './reports';

export const SESSIONS_PER_PAGE = 200;

type SessionRow = ReportRow['session'] &
  Pick<Session, 'measuredAreaHa' | 'typedAreaHa'> & {
    flags: string;
    measured: string | null;
    fieldAreaHa: number | null;
  };

type TankRow = TankWeights & {
  sessionId: string;
  lotId: string | null;
  fillLotIds: string | null;
};

function chosenSessions(
  filter: ReportFilter,
  state: SavedState,
): [sql: string, params: SqlValue[]] {
  const [clause, params] = where([
    ['state = ?', state],
    ...inSeason('startedAt', filter.season),
    ['fieldId = ?', filter.fieldId],
    ['equipmentId = ?', filter.equipmentId],
    [
      `EXISTS (SELECT 1 FROM tankAssignments
         WHERE sessionId = sessions.id AND deleted = 0 AND productId = ?)`,
      filter.productId,
    ],
  ]);
  return [`FROM sessions WHERE deleted = 0 ${clause}`, params];
}

/** Saved sessions with their totals, newest first. */
async function reportRows(
  database: Database,
  filter: ReportFilter,
  state: SavedState,
  limit = '',
): Promise<ReportRow[]> {
  const [from, params] = chosenSessions(filter, state);
  const chosen = `${from} ORDER BY startedAt DESC, rowid DESC ${limit}`;
  const sessions = await database.select<SessionRow>(
    `SELECT id, fieldId, equipmentId, delivery, startedAt, finishedAt, measuredAreaHa, typedAreaHa, flags,
       measured, (SELECT areaHa FROM fields WHERE id = fieldId) AS fieldAreaHa ${chosen}`,
    params,
  );
  const tankRows = await database.select<TankRow>(
    `SELECT sessionId, tankIndex, lotId, productId, startKg, endKg, unmeteredKg, targetRateKgPerHa, rowShare, seedsPerKg,
       (SELECT TOTAL(addedKg) ${TANK_FILLS}) AS addedKg,
       (SELECT GROUP_CONCAT(lotId) ${TANK_FILLS}) AS fillLotIds
     FROM tankAssignments tank WHERE deleted = 0 AND sessionId IN (SELECT id ${chosen})
     ORDER BY sessionId, tankIndex`,
    params,
  );
  const tanksOf = new Map(sessions.map(({id}) => [id, [] as ReportTank[]]));
  for (const tank of tankRows) {
    const lotIds = new Set(tank.fillLotIds?.split(','));
    if (tank.lotId) {
      lotIds.add(tank.lotId);
    }
    tanksOf.get(tank.sessionId)?.push({...tank, lotIds: [...lotIds]});
  }
  return sessions.map(row => {
    const session = {
      ...row,
      delivery: Boolean(row.delivery),
      flags: JSON.parse(row.flags),
      measured: row.measured && JSON.parse(row.measured),
    };
    const tanks = tanksOf.get(row.id)!;
    const totals = sessionTotals(session, tanks, row.fieldAreaHa ?? NaN);
    return {
      session,
      tanks,
      totals,
      flags: shownFlags(session, totals.negative),
    };
  });
}

interface SessionPage {
  rows: ReportRow[];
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
    rows: await reportRows(database, filter, state, limit),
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
    csv += reportLines(rows, catalog);
  }
  return csv;
}

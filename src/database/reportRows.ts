import type {SqlValue} from '../core/ports/storage';
import {groupBy} from '../core/collections';
import type {Session} from '../core/records/types';
import type {
  ReportFilter,
  ReportRow,
  ReportTank,
  SavedState,
} from '../core/reports/report';
import {sessionTotals} from '../core/session/totals';
import type {Database} from './Database';
import {inSeason, TANK_FILLS, where} from './reportFilter';

type SessionRow = Omit<ReportRow['session'], 'flags' | 'measured'> &
  Pick<Session, 'measuredAreaHa' | 'typedAreaHa'> & {
    flags: string;
    measured: string | null;
    fieldAreaHa: number | null;
  };

export function chosenSessions(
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
export async function reportRows(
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
  const tankRows = await database.select<ReportTank & {sessionId: string}>(
    `SELECT sessionId, tankIndex, lotId, productId, startKg, endKg, unmeteredKg, targetRateKgPerHa, rowShare, seedsPerKg,
       (SELECT TOTAL(addedKg) ${TANK_FILLS}) AS addedKg
     FROM tankAssignments tank WHERE deleted = 0 AND sessionId IN (SELECT id ${chosen})
     ORDER BY sessionId, tankIndex`,
    params,
  );
  const tanksOf = groupBy(tankRows, tank => tank.sessionId);
  return sessions.map(row => {
    const session = {
      ...row,
      delivery: Boolean(row.delivery),
      flags: JSON.parse(row.flags),
      measured: row.measured && JSON.parse(row.measured),
    };
    const tanks = tanksOf.get(row.id) ?? [];
    const totals = sessionTotals(session, tanks, row.fieldAreaHa ?? NaN);
    return {session, tanks, totals};
  });
}

import {groupBy} from '../core/collections';
import type {SqlValue} from '../core/ports/storage';
import {
  seasonSpan,
  type ReportFilter,
  type ReportRow,
  type SavedState,
} from '../core/reports/report';
import {sessionTotals} from '../core/session/totals';
import type {Database} from './Database';
import {updateTrace} from './lotTrace';

/** The fills and unloads of the tank assignment that a query calls `tank`. */
export const TANK_FILLS = `FROM loadEvents
  WHERE sessionId = tank.sessionId AND tankIndex = tank.tankIndex AND deleted = 0`;

export const chosenSessions = (
  {season, fieldId, equipmentId, productId}: ReportFilter,
  state: SavedState,
): [sql: string, params: SqlValue[]] => [
  `FROM sessions WHERE deleted = 0 AND state = '${state}' AND startedAt BETWEEN ? AND ?
     AND ? IN ('', fieldId) AND ? IN ('', equipmentId)
     AND ? IN (SELECT '' UNION ALL SELECT productId FROM tankAssignments WHERE sessionId = sessions.id AND deleted = 0)`,
  [...seasonSpan(season), fieldId ?? '', equipmentId ?? '', productId ?? ''],
];

/** Saved sessions with their totals, newest first. */
export async function reportRows(
  database: Database,
  filter: ReportFilter,
  state: SavedState,
  limit = '',
): Promise<ReportRow[]> {
  await updateTrace(database);
  const [from, params] = chosenSessions(filter, state);
  const chosen = `${from} ORDER BY startedAt DESC, rowid DESC ${limit}`;
  const sessions = await database.select<ReportRow['session']>(
    `SELECT id, fieldId, equipmentId, state, delivery, startedAt, finishedAt, measuredAreaHa, typedAreaHa, flags,
       measured, (SELECT areaHa FROM fields WHERE id = fieldId) AS fieldAreaHa ${chosen}`,
    params,
  );
  const allTanks = await database.select<ReportRow['tanks'][0]>(
    `SELECT sessionId, tankIndex, lotId, productId, startKg, endKg, unmeteredKg, targetRateKgPerHa, rowShare, seedsPerKg,
       (SELECT TOTAL(addedKg) ${TANK_FILLS}) AS addedKg,
       (SELECT TOTAL(appliedKg) FROM lotMoves WHERE delivery AND startedAt = chosen.startedAt
          AND sessionId = chosen.id AND tankIndex = tank.tankIndex) AS untakenKg
     FROM (SELECT id, startedAt, delivery ${chosen}) chosen CROSS JOIN tankAssignments tank
     WHERE deleted = 0 AND sessionId = chosen.id ORDER BY sessionId, tankIndex`,
    params,
  );
  const tanksOf = groupBy(allTanks, tank => tank.sessionId);
  return sessions.map(session => {
    session.delivery = Boolean(session.delivery);
    session.flags = JSON.parse(`${session.flags}`);
    session.measured = JSON.parse(`${session.measured}`);
    const tanks = tanksOf.get(session.id) ?? [];
    const totals = sessionTotals(session, tanks, session.fieldAreaHa ?? NaN);
    return {session, tanks, totals};
  });
}

import {pagesOf, type Page} from '../core/log/pages';
import type {EpochMs, Session} from '../core/records/types';
import {LOOK_BACK_MS} from '../core/session/Weigher';
import type {Database} from './Database';

/** Days of work, for a machine that has never finished a field. */
const MAX_PAGES = 2000;

/** Every phone's pages since shortly before the machine's last session ended. */
export async function readPages(
  database: Database,
  equipmentId: string,
  previous: Pick<Session, 'id' | 'finishedAt'> | undefined,
  untilAt: EpochMs | null = null,
): Promise<Page[]> {
  // Dates alone would not do, since a phone's clock can be set back.
  const records = await database.list(
    'logPages',
    `id IN (SELECT id FROM logPages WHERE equipmentId = ? AND toAt BETWEEN ? AND ?
       UNION SELECT id FROM logPages WHERE afterSessionId = ?)
     ORDER BY toAt DESC LIMIT ${MAX_PAGES}`,
    [
      equipmentId,
      (previous?.finishedAt ?? 0) - LOOK_BACK_MS,
      untilAt === null ? Number.MAX_SAFE_INTEGER : untilAt + LOOK_BACK_MS,
      previous?.id ?? '',
    ],
  );
  return pagesOf(records);
}

export async function lastPageSeq(
  database: Database,
  equipmentId: string,
  deviceId: string,
): Promise<number> {
  const [{seq}] = await database.select<{seq: number | null}>(
    'SELECT MAX(seq) AS seq FROM logPages WHERE equipmentId = ? AND deviceId = ?',
    [equipmentId, deviceId],
  );
  return seq ?? 0;
}

/** Grows whenever another phone's page of this machine arrives, or arrives again. */
export async function lastArrival(
  database: Database,
  equipmentId: string,
  deviceId: string,
): Promise<number> {
  const [{row}] = await database.select<{row: number | null}>(
    'SELECT MAX(rowid) AS row FROM logPages INDEXED BY pagesByPhone WHERE equipmentId = ? AND deviceId <> ?',
    [equipmentId, deviceId],
  );
  return row ?? 0;
}

/** Two phones' clocks may be this far apart. */
const SKEW_MS = 10 * 60_000;
/** Ten machines take over two weeks to finish this many fields, and a phone is not out of signal for longer. */
export const REVIEWED_SESSIONS = 500;

export interface SharedSession {
  id: string;
  /** When the machine's next session began, if one has. */
  nextAt: EpochMs | null;
  /** These change whenever its logs do, and whenever its amounts or those of the session before do. */
  logs: string;
  amounts: number;
}

const stampsOf = (table: string): string =>
  `(SELECT TOTAL(updatedAt % 1000000007) FROM ${table} WHERE sessionId IN (session.id, session.previousId))`;

/** The latest saved sessions around which both this phone and another logged. */
export function sharedSessions(
  database: Database,
  deviceId: string,
): Promise<SharedSession[]> {
  return database.select(
    `SELECT session.id AS id, nextAt, COUNT(*) || ' ' || TOTAL(page.toAt - page.fromAt) AS logs,
       ${stampsOf('tankAssignments')} + ${stampsOf('loadEvents')} AS amounts
     FROM (SELECT id, equipmentId, previousId, startedAt,
             (SELECT MIN(startedAt) FROM sessions AS later WHERE later.equipmentId = saved.equipmentId
              AND later.startedAt > saved.finishedAt + ${SKEW_MS}) AS nextAt
           FROM sessions AS saved
           WHERE state = 'finished' AND deleted = 0 ORDER BY startedAt DESC LIMIT ${REVIEWED_SESSIONS}) AS session
     LEFT JOIN sessions AS previous ON previous.id = session.previousId
     JOIN logPages AS page ON page.equipmentId = session.equipmentId
       AND page.toAt BETWEEN IFNULL(previous.finishedAt, 0) - ${SKEW_MS} AND IFNULL(nextAt + ${SKEW_MS}, 1e15)
     GROUP BY session.id HAVING MAX(page.deviceId = ?) AND MAX(page.deviceId <> ?) ORDER BY session.startedAt`,
    [deviceId, deviceId],
  );
}

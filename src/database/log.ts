import {pagesOf, type Page} from '../core/log/pages';
import type {Draft, EpochMs, Session} from '../core/records/types';
import {LOOK_BACK_MS} from '../core/session/Weigher';
import type {Database} from './Database';

/** Days of work, for a machine that has never finished a field. */
const MAX_PAGES = 2000;

/** Every phone's pages since shortly before the machine's last session ended. */
export async function readPages(
  database: Database,
  equipmentId: string,
  previous: Pick<Draft<Session>, 'id' | 'finishedAt'> | null,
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

/** Two phones' clocks may be this far apart. */
const SKEW_MS = 10 * 60_000;
/** A phone is not out of signal for longer than this many of its machines' fields. */
const REVIEWED_SESSIONS = 50;

/** The latest saved sessions during which both this phone and another logged. `extent` changes as those logs grow. */
export function sharedSessions(
  database: Database,
  deviceId: string,
): Promise<{id: string; extent: string}[]> {
  return database.select(
    `SELECT session.id AS id, COUNT(*) || ' ' || TOTAL(page.toAt - page.fromAt) || ' ' || session.finishedAt AS extent
     FROM (SELECT id, equipmentId, previousId, startedAt, finishedAt FROM sessions
           WHERE state = 'finished' AND deleted = 0 ORDER BY startedAt DESC LIMIT ${REVIEWED_SESSIONS}) AS session
     LEFT JOIN sessions AS previous ON previous.id = session.previousId
     JOIN logPages AS page ON page.equipmentId = session.equipmentId
       AND page.toAt BETWEEN IFNULL(previous.finishedAt, 0) - ${SKEW_MS} AND session.finishedAt + ${LOOK_BACK_MS}
     GROUP BY session.id HAVING MAX(page.deviceId = ?) AND MAX(page.deviceId <> ?) ORDER BY session.startedAt`,
    [deviceId, deviceId],
  );
}

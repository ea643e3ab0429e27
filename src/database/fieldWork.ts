import type {LatLon} from '../core/coverage/FixFilter';
import type {
  EpochMs,
  Product,
  ProductKind,
  Session,
} from '../core/records/types';
import {seasonOf, seasonStart} from '../core/reports/report';
import type {FieldWork} from '../core/session/fieldChoice';
import {UNTOUCHED_KG} from '../core/session/totals';
import {listByName} from './catalog';
import type {Database} from './Database';
import {TANK_FILLS} from './reportRows';

/** Work on a field within this long is one job; after it, a second pass covers the field anew. */
const SAME_JOB_MS = 14 * 86_400_000;

/** The area of a field that has lately had this product. Any seed counts for another, as ground is planted once. */
export async function coveredHa(
  database: Database,
  {fieldId, startedAt}: Pick<Session, 'fieldId' | 'startedAt'>,
  {id, kind}: Product,
): Promise<number> {
  const [{areaHa}] = await database.select<{areaHa: number}>(
    `SELECT TOTAL(IFNULL(typedAreaHa, measuredAreaHa)) AS areaHa FROM sessions
     WHERE fieldId = ? AND deleted = 0 AND +state = 'finished' AND delivery = 0 AND startedAt >= ?
       AND EXISTS (SELECT 1 FROM tankAssignments JOIN products ON products.id = productId
         WHERE sessionId = sessions.id AND (productId = ? OR (kind = 'seed' AND kind = ?)))`,
    [fieldId, startedAt - SAME_JOB_MS, id, kind],
  );
  return areaHa;
}

/** What has been done on each field this season, and where. Sessions in which nothing went out are no job. */
export async function readFieldWork(
  database: Database,
  now: EpochMs,
): Promise<FieldWork> {
  const sessions = await database.select<{
    fieldId: string;
    kind: ProductKind;
    at: EpochMs;
    areaHa: number | null;
  }>(
    `SELECT fieldId, kind, startedAt AS at, IFNULL(typedAreaHa, measuredAreaHa) AS areaHa FROM sessions
     JOIN tankAssignments tank ON tank.sessionId = sessions.id AND tank.deleted = 0
     JOIN products ON products.id = productId
     WHERE state = 'finished' AND startedAt >= ? AND sessions.deleted = 0 AND delivery = 0
       AND startKg + (SELECT TOTAL(addedKg) ${TANK_FILLS}) - endKg > ${UNTOUCHED_KG}
     GROUP BY startedAt, sessions.id, kind ORDER BY startedAt DESC`,
    [seasonStart(seasonOf(now))],
  );
  const jobs: FieldWork['jobs'] = {seed: new Map(), fertilizer: new Map()};
  for (const {fieldId, kind, at, areaHa} of sessions) {
    const job = jobs[kind].get(fieldId) ?? {lastAt: at, doneHa: 0};
    if (job.doneHa !== null && at >= job.lastAt - SAME_JOB_MS) {
      jobs[kind].set(fieldId, {...job, doneHa: areaHa && job.doneHa + areaHa});
    }
  }
  const places = await database.select<LatLon & {fieldId: string}>(
    `SELECT fieldId, lat, lon, MAX(startedAt) FROM sessions
     WHERE lat IS NOT NULL AND +state = 'finished' AND deleted = 0 AND delivery = 0 GROUP BY +fieldId`,
  );
  const workedAt = new Map(places.map(place => [place.fieldId, place]));
  return {fields: await listByName(database, 'fields'), jobs, workedAt};
}

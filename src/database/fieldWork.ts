import {subDays} from 'date-fns/subDays';
import type {LatLon} from '../core/coverage/FixFilter';
import type {
  EpochMs,
  Product,
  ProductKind,
  Session,
} from '../core/records/types';
import {seasonOf, seasonStart} from '../core/reports/report';
import type {FieldJob} from '../core/session/fieldChoice';
import {UNTOUCHED_KG} from '../core/session/totals';
import type {Database} from './Database';
import {TANK_FILLS} from './reportRows';

/** Work on a field within this long is one job; after it, a second pass covers the field anew. */
const SAME_JOB_DAYS = 14;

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
    [fieldId, subDays(startedAt, SAME_JOB_DAYS).getTime(), id, kind],
  );
  return areaHa;
}

/** Each field's latest job of this season with this kind of product. Sessions in which nothing went out are none. */
export async function latestJobs(
  database: Database,
  kind: ProductKind,
  now: EpochMs,
): Promise<Map<string, FieldJob>> {
  const sessions = await database.select<{
    fieldId: string;
    at: EpochMs;
    areaHa: number | null;
  }>(
    `SELECT fieldId, startedAt AS at, IFNULL(typedAreaHa, measuredAreaHa) AS areaHa FROM sessions
     WHERE state = 'finished' AND startedAt >= ? AND deleted = 0 AND delivery = 0
       AND EXISTS (SELECT 1 FROM tankAssignments tank JOIN products ON products.id = productId
         WHERE tank.sessionId = sessions.id AND tank.deleted = 0 AND kind = ?
           AND startKg + (SELECT TOTAL(addedKg) ${TANK_FILLS}) - endKg > ${UNTOUCHED_KG})
     ORDER BY startedAt DESC`,
    [seasonStart(seasonOf(now)), kind],
  );
  const jobs = new Map<string, FieldJob>();
  for (const {fieldId, at, areaHa} of sessions) {
    const job = jobs.get(fieldId);
    if (!job) {
      jobs.set(fieldId, {kind, lastAt: at, doneHa: areaHa});
    } else if (
      job.doneHa !== null &&
      at >= subDays(job.lastAt, SAME_JOB_DAYS).getTime()
    ) {
      job.doneHa = areaHa && job.doneHa + areaHa;
    }
  }
  return jobs;
}

/** Where work on each field last began. */
export async function workedPlaces(
  database: Database,
): Promise<Map<string, LatLon>> {
  const rows = await database.select<LatLon & {fieldId: string}>(
    `SELECT fieldId, lat, lon, MAX(startedAt) FROM sessions
     WHERE lat IS NOT NULL AND +state = 'finished' AND deleted = 0 AND delivery = 0 GROUP BY +fieldId`,
  );
  return new Map(rows.map(row => [row.fieldId, row]));
}

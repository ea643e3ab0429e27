import {
  planImport,
  type FieldMatches,
  type ImportPlan,
  type NewLoad,
  type SavedLoad,
} from '../core/harvest/plan';
import type {Load} from '../core/harvest/readHarvest';
import type {SqlValue, Statement} from '../core/ports/storage';
import {TABLES} from '../core/records/tables';
import type {EpochMs} from '../core/records/types';
import {seasonOf} from '../core/reports/report';
import type {Database} from './Database';

export interface HarvestImport {
  importId: string;
  fileName: string;
  /** The days of its first and last loads. */
  from: EpochMs;
  to: EpochMs;
  loadCount: number;
  weightKg: number;
}

/** Android binds at most 999 values in a statement. */
const LOADS_PER_STATEMENT = 190;

const markDirty = (importId: string): Statement => [
  `INSERT OR REPLACE INTO syncMeta (tableName, recordId, dirty, lastSyncedAt)
   SELECT 'harvestRecords', id, 1,
     (SELECT lastSyncedAt FROM syncMeta WHERE tableName = 'harvestRecords' AND recordId = id)
   FROM harvestRecords WHERE importId = ? AND deleted = 0`,
  [importId],
];

const commit = (database: Database, statements: Statement[]): Promise<void> =>
  database.commit(statements, {
    tables: ['harvestRecords', 'syncMeta'],
    origin: 'edit',
  });

/** What importing the loads would add, given what is here already. */
export async function previewImport(
  database: Database,
  loads: Load[],
  matches: FieldMatches,
  lookalikesAreNew = false,
): Promise<ImportPlan> {
  const years = [...new Set(loads.map(load => load.harvestedAt))].map(seasonOf);
  // An id begins with its load's year. The + keeps the search on the ids.
  const saved = await database.select<SavedLoad>(
    'SELECT id, fieldId, weightKg, importId FROM harvestRecords WHERE id > ? AND id < ? AND +deleted = 0',
    [String(Math.min(...years)), String(Math.max(...years) + 1)],
  );
  return planImport(loads, matches, saved, lookalikesAreNew);
}

/** Stamps and marks as `Database.save` does, but many loads to a statement: a file may hold 100,000. */
export function saveImport(
  database: Database,
  loads: NewLoad[],
  {
    importId,
    fileName,
    importedAt,
  }: {importId: string; fileName: string; importedAt: EpochMs},
): Promise<void> {
  const name = fileName.slice(-TABLES.harvestRecords.importedFrom.maxLength);
  const statements: Statement[] = [];
  for (let from = 0; from < loads.length; from += LOADS_PER_STATEMENT) {
    const batch = loads.slice(from, from + LOADS_PER_STATEMENT);
    const params: SqlValue[] = [];
    for (const {id, fieldId, crop, weightKg, harvestedAt} of batch) {
      params.push(id, fieldId, crop, weightKg, harvestedAt);
    }
    statements.push([
      `INSERT OR REPLACE INTO harvestRecords
         (importedFrom, importId, updatedAt, deleted, id, fieldId, crop, weightKg, harvestedAt)
       WITH loads (loadId, fieldId, crop, weightKg, harvestedAt)
         AS (VALUES ${Array(batch.length).fill('(?, ?, ?, ?, ?)').join(', ')})
       SELECT ?, ?, MAX(?, IFNULL((SELECT updatedAt + 1 FROM harvestRecords WHERE id = loadId), 0)), 0, *
       FROM loads`,
      [...params, name, importId, Math.round(importedAt)],
    ]);
  }
  return commit(database, [...statements, markDirty(importId)]);
}

export function removeImport(
  database: Database,
  importId: string,
  now: EpochMs,
): Promise<void> {
  return commit(database, [
    markDirty(importId),
    [
      `UPDATE harvestRecords SET deleted = 1, updatedAt = MAX(?, updatedAt + 1)
       WHERE importId = ? AND deleted = 0`,
      [Math.round(now), importId],
    ],
  ]);
}

/** The latest harvest first. */
export function listImports(database: Database): Promise<HarvestImport[]> {
  return database.select(
    `SELECT importId, importedFrom AS fileName, MIN(harvestedAt) AS "from", MAX(harvestedAt) AS "to",
       COUNT(*) AS loadCount, TOTAL(weightKg) AS weightKg
     FROM harvestRecords WHERE deleted = 0 GROUP BY importId ORDER BY "to" DESC`,
  );
}

import {groupBy, sumOf} from '../core/collections';
import {tally} from '../core/harvest/repeats';
import {
  unpack,
  type LoadRecord,
  type SavedLoad,
} from '../core/harvest/savedLoads';
import type {Statement} from '../core/ports/storage';
import {TABLES} from '../core/records/tables';
import type {EpochMs} from '../core/records/types';
import type {CropHarvest} from '../core/reports/fieldTotals';
import type {ReportFilter} from '../core/reports/report';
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

/** Every import's loads of these seasons, repeats included, in the order of saving. */
export async function savedLoads(
  database: Database,
  from: number,
  to = from,
): Promise<SavedLoad[]> {
  const records = await database.select<LoadRecord>(
    `SELECT id, updatedAt, importId, fieldId, crop, weightKg, harvestedAt FROM harvestRecords
     WHERE deleted = 0 AND harvestedAt >= ? AND harvestedAt < ? ORDER BY updatedAt, id`,
    [+new Date(from, 0), +new Date(to + 1, 0)],
  );
  return records.map(unpack);
}

/** One season's crops, field by field, the earliest first. */
export async function cropsOf(
  database: Database,
  filter: ReportFilter & {season: number},
): Promise<CropHarvest[]> {
  const {loads} = tally(await savedLoads(database, filter.season));
  const wanted = [...loads.values()].filter(
    ({fieldId}) => fieldId === (filter.fieldId ?? fieldId),
  );
  return [
    ...groupBy(wanted, load => load.fieldId + load.crop.toLowerCase()).values(),
  ]
    .sort(([a], [b]) => a.harvestedAt - b.harvestedAt)
    .map(group => ({
      fieldId: group[0].fieldId,
      crop: group[0].crop,
      weightKg: sumOf(group, load => load.weightKg),
    }));
}

/** Many loads go in a statement, as a file may hold 100,000. Their stamp passes every earlier import's, whatever the clock says. */
export async function saveImport(
  database: Database,
  loads: LoadRecord[],
  fileName: string,
  now: EpochMs,
): Promise<void> {
  const [{importId}] = loads;
  const name = fileName.slice(-TABLES.harvestRecords.importedFrom.maxLength);
  const [{latest}] = await database.select<{latest: number}>(
    'SELECT MAX(updatedAt) AS latest FROM harvestRecords',
  );
  const statements: Statement[] = [];
  for (let from = 0; from < loads.length; from += LOADS_PER_STATEMENT) {
    const batch = loads.slice(from, from + LOADS_PER_STATEMENT);
    statements.push([
      `INSERT INTO harvestRecords (importedFrom, importId, updatedAt, deleted, id, fieldId, crop, weightKg, harvestedAt)
       SELECT ?, ?, ?, 0, * FROM (VALUES ${batch.map(() => '(?, ?, ?, ?, ?)').join()})`,
      [
        name,
        importId,
        Math.max(Math.round(now), latest + 1),
        ...batch.flatMap(load => [
          load.id,
          load.fieldId,
          load.crop,
          load.weightKg,
          load.harvestedAt,
        ]),
      ],
    ]);
  }
  await commit(database, [...statements, markDirty(importId)]);
}

export const removeImport = (
  database: Database,
  importId: string,
  now: EpochMs,
): Promise<void> =>
  commit(database, [
    markDirty(importId),
    [
      `UPDATE harvestRecords SET deleted = 1, updatedAt = MAX(?, updatedAt + 1)
       WHERE importId = ? AND deleted = 0`,
      [Math.round(now), importId],
    ],
  ]);

/** The latest harvest first. */
export const listImports = (database: Database): Promise<HarvestImport[]> =>
  database.select(
    `SELECT importId, importedFrom AS fileName, MIN(harvestedAt) AS "from", MAX(harvestedAt) AS "to",
       COUNT(*) AS loadCount, TOTAL(weightKg) AS weightKg
     FROM harvestRecords WHERE deleted = 0 GROUP BY importId ORDER BY "to" DESC`,
  );

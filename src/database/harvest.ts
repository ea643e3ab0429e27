import {groupBy, sumOf} from '../core/collections';
import {fieldOf, tally} from '../core/harvest/repeats';
import {hashOf, idOf, unpack, type SavedLoad} from '../core/harvest/savedLoads';
import type {Statement} from '../core/ports/storage';
import {TABLES} from '../core/records/tables';
import type {EpochMs, HarvestRecord} from '../core/records/types';
import type {CropHarvest} from '../core/reports/fieldTotals';
import {seasonSpan} from '../core/reports/report';
import type {Database} from './Database';
import {overRows} from './statements';

export interface HarvestImport {
  importId: string;
  fileName: string;
  /** The days of its first and last loads. */
  from: EpochMs;
  to: EpochMs;
  loadCount: number;
  weightKg: number;
}

const markDirty = (importId: string): Statement => [
  `INSERT OR REPLACE INTO syncMeta (tableName, recordId, dirty, lastSyncedAt)
   SELECT 'harvestRecords', id, 1,
     (SELECT lastSyncedAt FROM syncMeta WHERE tableName = 'harvestRecords' AND recordId = id)
   FROM harvestRecords WHERE importId = ? AND deleted = 0 ORDER BY id`,
  [importId],
];

const commit = (database: Database, statements: Statement[]): Promise<void> =>
  database.commit(statements, {
    tables: ['harvestRecords', 'syncMeta'],
    origin: 'edit',
  });

const DURING =
  'FROM harvestRecords WHERE deleted = 0 AND harvestedAt BETWEEN ? AND ?';

/** Every import's loads of these seasons, repeats included, in the order of saving. Or their sums, field by field. */
export async function savedLoads(
  database: Database,
  from: number,
  to: number,
  summed = false,
): Promise<SavedLoad[]> {
  const figures = summed
    ? `TOTAL(weightKg) AS weightKg, MIN(harvestedAt) AS harvestedAt ${DURING} GROUP BY fieldId, LOWER(crop)`
    : `weightKg, harvestedAt ${DURING} ORDER BY updatedAt, id`;
  const records = await database.select<HarvestRecord>(
    `SELECT id, updatedAt, importId, fieldId, crop, ${figures}`,
    [seasonSpan(from)[0], seasonSpan(to)[1]],
  );
  return records.map(unpack);
}

/** One season's crops, field by field, the earliest first. */
export async function cropsOf(
  database: Database,
  season: number,
): Promise<CropHarvest[]> {
  // One import holds no repeats, nor do those of the first release, whose ids have fewer parts.
  const [{mayRepeat}] = await database.select<{mayRepeat: number}>(
    `SELECT MIN(importId) != MAX(importId) AND MAX(id GLOB '*_*_*_*_*_*_*') AS mayRepeat ${DURING}`,
    seasonSpan(season),
  );
  const groups = groupBy(
    tally(await savedLoads(database, season, season, !mayRepeat)),
    copies => fieldOf(copies) + copies[0].crop.toLowerCase(),
  );
  return [...groups.values()]
    .sort((a, b) => a[0][0].harvestedAt - b[0][0].harvestedAt)
    .map(loads => ({
      fieldId: fieldOf(loads[0]),
      crop: loads[0][0].crop,
      weightKg: sumOf(loads, copies => copies[0].weightKg),
      overlaps: loads.some(copies => copies[0].doubt === 'beside'),
    }));
}

/** The loads' stamp passes every earlier import's, whatever the clock says. */
export async function saveImport(
  database: Database,
  loads: SavedLoad[],
  fileName: string,
  now: EpochMs,
): Promise<void> {
  const [{importId}] = loads;
  const prefix = hashOf(importId);
  const name = fileName.slice(-TABLES.harvestRecords.importedFrom.maxLength);
  const [{latest}] = await database.select<{latest: number}>(
    'SELECT MAX(updatedAt) AS latest FROM harvestRecords',
  );
  const inserts = overRows(
    loads.map(load => [
      idOf(prefix, load),
      load.fieldId,
      load.crop,
      load.weightKg,
      load.harvestedAt,
    ]),
    values => `INSERT INTO harvestRecords (importedFrom, importId, updatedAt, deleted, id, fieldId, crop, weightKg, harvestedAt)
      SELECT ?, ?, ?, 0, * FROM (${values})`,
    [name, importId, Math.max(Math.round(now), latest + 1)],
  );
  await commit(database, [...inserts, markDirty(importId)]);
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

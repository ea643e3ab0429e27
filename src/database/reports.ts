import {fieldsOfSeason, type FieldSeason} from '../core/reports/fieldTotals';
import {
  seasonOf,
  seasonStart,
  type Catalog,
  type ReportFilter,
} from '../core/reports/report';
import {listByName} from './catalog';
import type {Database} from './Database';
import {cropsOf} from './harvest';
import {reportRows} from './reportRows';
import {fromRows, type Row} from './rows';

export async function readCatalog(database: Database): Promise<Catalog> {
  const catalog: Record<string, unknown> = {};
  for (const table of ['fields', 'products', 'equipment', 'lots'] as const) {
    const rows = await database.select<Row>(`SELECT * FROM ${table}`);
    catalog[table] = new Map(
      fromRows(table, rows).map(each => [each.id, each]),
    );
  }
  return catalog as Catalog;
}

/** Whether a session's own record, tanks or fills have yet to be backed up. */
export async function isUnsynced(
  database: Database,
  id: string,
): Promise<boolean> {
  const dirty = (table: string, column: string): string =>
    `SELECT 1 FROM ${table} CROSS JOIN syncMeta WHERE ${column} = ? AND tableName = '${table}' AND recordId = id AND dirty = 1`;
  const rows = await database.select(
    `${dirty('sessions', 'id')} UNION ${dirty('tankAssignments', 'sessionId')} UNION ${dirty('loadEvents', 'sessionId')}`,
    [id, id, id],
  );
  return rows.length > 0;
}

/** Newest first. One index lookup finds each. */
export async function listSeasons(
  database: Database,
): Promise<{all: number[]; lastWorked?: number; lastHarvested?: number}> {
  const seasons = async (
    column: string,
    from: string,
    before = 9e15,
  ): Promise<number[]> => {
    const [latest] = await database.select<{at: number}>(
      `SELECT ${column} AS at FROM ${from} AND deleted = 0 AND ${column} < ? ORDER BY 1 DESC LIMIT 1`,
      [before],
    );
    const season = latest && seasonOf(latest.at);
    return latest
      ? [season, ...(await seasons(column, from, seasonStart(season)))]
      : [];
  };
  const worked = [
    ...(await seasons('startedAt', "sessions WHERE state = 'finished'")),
    ...(await seasons('startedAt', "sessions WHERE state = 'discarded'")),
  ];
  const harvested = await seasons('harvestedAt', 'harvestRecords WHERE 1');
  const all = [...new Set([...worked, ...harvested])].sort((a, b) => b - a);
  const lastWorked = all.find(season => worked.includes(season));
  return {all, lastWorked, lastHarvested: harvested[0]};
}

export const FIELDS_PER_PART = 100;

/**
 * Whole seasons, back from `newest`, until they hold `FIELDS_PER_PART` fields; `next` is the one to go on from. With
 * `harvest`, every input stands beside the crops, so only the season and the field narrow it.
 */
export async function fieldTotals(
  database: Database,
  chosen: ReportFilter & {harvest?: boolean},
  newest: number | null = null,
): Promise<{items: FieldSeason[]; next: number | null}> {
  const {harvest, fieldId} = chosen;
  const fields = await listByName(database, 'fields');
  const seasons = chosen.season
    ? [chosen.season]
    : (await listSeasons(database)).all;
  const items: FieldSeason[] = [];
  for (const season of seasons.filter(each => each <= (newest ?? each))) {
    if (items.length >= FIELDS_PER_PART) {
      return {items, next: season};
    }
    const filter = harvest ? {fieldId, season} : {...chosen, season};
    const rows = await reportRows(
      database,
      {...filter, equipmentId: null},
      'finished',
    );
    const crops = harvest ? await cropsOf(database, season) : [];
    const own = crops.filter(crop => !fieldId || crop.fieldId === fieldId);
    items.push(...fieldsOfSeason(filter, fields, rows, own));
  }
  return {items, next: null};
}

import {groupBy, sumOf} from '../core/collections';
import type {Records} from '../core/records/types';
import {
  fieldsOfSeason,
  type Pass,
  type FieldSeason,
} from '../core/reports/fieldTotals';
import type {Catalog, ReportFilter} from '../core/reports/report';
import {listByName} from './catalog';
import type {Database} from './Database';
import {cropsOf} from './harvest';
import {updateTrace} from './lotTrace';
import {chosenSeasons} from './reportChoices';
import {inSeason, where} from './reportFilter';
import {reportRows} from './reportRows';
import {fromRows, type Row} from './rows';

export async function readCatalog(database: Database): Promise<Catalog> {
  const byId = async <T extends keyof Catalog>(
    table: T,
  ): Promise<Map<string, Records[T]>> => {
    const rows = await database.select<Row>(`SELECT * FROM ${table}`);
    return new Map(fromRows(table, rows).map(record => [record.id, record]));
  };
  return {
    fields: await byId('fields'),
    products: await byId('products'),
    equipment: await byId('equipment'),
    lots: await byId('lots'),
  };
}

/** Those of the sessions whose own record, tanks or fills have not been backed up. */
export async function unsyncedSessionIds(
  database: Database,
  ids: string[],
): Promise<Set<string>> {
  const dirty = (table: string, sessionId: string): string =>
    `EXISTS (SELECT 1 FROM ${table} part CROSS JOIN syncMeta
       WHERE part.${sessionId} = sessions.id AND tableName = '${table}' AND recordId = part.id AND dirty = 1)`;
  const rows = await database.select<{id: string}>(
    `SELECT id FROM sessions WHERE id IN (${ids.map(() => '?').join()}) AND (${dirty('sessions', 'id')}
       OR ${dirty('tankAssignments', 'sessionId')} OR ${dirty('loadEvents', 'sessionId')})`,
    ids,
  );
  return new Set(rows.map(row => row.id));
}

/** One season's passes, newest first. A tender's is what no machine recorded taking from it. */
async function passesOf(
  database: Database,
  filter: ReportFilter,
): Promise<Pass[]> {
  await updateTrace(database);
  const [clause, params] = where(inSeason('startedAt', filter.season));
  const untaken = groupBy(
    await database.select<{sessionId: string; productId: string; kg: number}>(
      `SELECT sessionId, productId, appliedKg AS kg FROM lotMoves JOIN tankAssignments USING (sessionId, tankIndex)
       WHERE deleted = 0 AND sessionId IN (SELECT id FROM sessions WHERE state = 'finished' AND delivery = 1 ${clause})
       ${clause}`,
      [...params, ...params],
    ),
    move => move.sessionId + move.productId,
  );
  const all = {...filter, equipmentId: null};
  return (await reportRows(database, all, 'finished')).flatMap(row =>
    row.totals.products.flatMap(total => {
      const {id, delivery} = row.session;
      const kg = delivery
        ? sumOf(untaken.get(id + total.productId) ?? [], move => move.kg)
        : total.appliedKg;
      const wanted = !filter.productId || total.productId === filter.productId;
      return wanted && kg > 0 && total.areaHa !== 0 ? {row, total, kg} : [];
    }),
  );
}

export const FIELDS_PER_PART = 100;

interface Part {
  items: FieldSeason[];
  /** The newest season that is left to read. */
  next: number | null;
}

/** Whole seasons until they hold `FIELDS_PER_PART` fields: the newest first, and each season's fields by name. */
async function fieldSeasons(
  database: Database,
  filter: ReportFilter,
  fromSeason: number | null,
  withCrops: boolean,
): Promise<Part> {
  const fields = await listByName(database, 'fields');
  const seasons = await chosenSeasons(database, filter);
  const items: FieldSeason[] = [];
  const newest = fromSeason ?? Infinity;
  for (const season of seasons.filter(each => each <= newest)) {
    if (items.length >= FIELDS_PER_PART) {
      return {items, next: season};
    }
    const passes = await passesOf(database, {...filter, season});
    const crops = withCrops ? await cropsOf(database, {...filter, season}) : [];
    items.push(...fieldsOfSeason({...filter, season}, fields, passes, crops));
  }
  return {items, next: null};
}

export const fieldTotals = (
  database: Database,
  filter: ReportFilter,
  fromSeason: number | null = null,
): Promise<Part> => fieldSeasons(database, filter, fromSeason, false);

/** Every input beside the harvest, so only the season and the field narrow it. */
export const harvestComparison = (
  database: Database,
  filter: ReportFilter,
  fromSeason: number | null = null,
): Promise<Part> =>
  fieldSeasons(
    database,
    {...filter, productId: null, equipmentId: null},
    fromSeason,
    true,
  );

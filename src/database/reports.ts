import type {Records} from '../core/records/types';
import {
  fieldsOfSeason,
  type FieldInput,
  type FieldSeason,
} from '../core/reports/fieldTotals';
import type {Catalog, ReportFilter} from '../core/reports/report';
import {listByName} from './catalog';
import type {Database} from './Database';
import {cropsOf} from './harvest';
import {chosenSeasons} from './reportChoices';
import {inSeason, TANK_FILLS, where} from './reportFilter';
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

/**
 * One season's products, field by field. `kg` is `tankTotal` in SQL, so that the tanks need not all be fetched.
 * Equipment that the filter leaves out adds nothing, but still keeps a tender from counting.
 */
function inputsOf(
  database: Database,
  filter: ReportFilter,
): Promise<FieldInput[]> {
  const [clause, params] = where([
    ...inSeason('startedAt', filter.season),
    ['fieldId = ?', filter.fieldId],
    ['productId = ?', filter.productId],
  ]);
  // The LIMIT has each tank's sum worked out once. The target comes from the row that gives the MAX.
  return database.select(
    `SELECT fieldId, productId, targetRateKgPerHa, SUM(delivery) = COUNT(*) AS byDelivery,
       TOTAL(wanted * kg * (1 - delivery)) AS appliedKg, TOTAL(wanted * kg * delivery) AS deliveredKg
     FROM (SELECT fieldId, productId, targetRateKgPerHa, startedAt, delivery, ? IN ('', equipmentId) AS wanted,
         MAX(0, startKg + (SELECT TOTAL(addedKg) ${TANK_FILLS}) - endKg) AS kg
       FROM sessions JOIN tankAssignments tank ON tank.sessionId = sessions.id AND tank.deleted = 0
       WHERE sessions.deleted = 0 AND state = 'finished' ${clause} LIMIT -1)
     GROUP BY fieldId, productId HAVING MAX(wanted * startedAt) > 0`,
    [filter.equipmentId ?? '', ...params],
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
  const fieldIds = (await listByName(database, 'fields')).map(({id}) => id);
  const seasons = await chosenSeasons(database, filter);
  const items: FieldSeason[] = [];
  const newest = fromSeason ?? Infinity;
  for (const season of seasons.filter(each => each <= newest)) {
    if (items.length >= FIELDS_PER_PART) {
      return {items, next: season};
    }
    const inputs = await inputsOf(database, {...filter, season});
    const crops = withCrops ? await cropsOf(database, {...filter, season}) : [];
    items.push(...fieldsOfSeason(season, fieldIds, inputs, crops));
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

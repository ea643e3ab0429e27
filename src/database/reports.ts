import type {SqlValue} from '../core/ports/storage';
import type {Records, Session} from '../core/records/types';
import {
  fieldSeasons,
  type DayHarvest,
  type FieldSeason,
  type TankUse,
} from '../core/reports/fieldTotals';
import {
  seasonStart,
  type Catalog,
  type ReportFilter,
  type ReportRow,
  type ReportTank,
  type SavedState,
} from '../core/reports/report';
import {reportCsv} from '../core/reports/reportCsv';
import {shownFlags} from '../core/session/flags';
import {sessionTotals, type TankWeights} from '../core/session/totals';
import {listByName} from './catalog';
import type {Database} from './Database';
import {fromRows, type Row} from './rows';

type Condition = [sql: string, value: SqlValue];

const NO_LIMIT = -1;

const TANK_FILLS = `FROM loadEvents
  WHERE sessionId = tank.sessionId AND tankIndex = tank.tankIndex AND deleted = 0`;
const TANK_WEIGHTS = `tank.productId, tank.startKg, tank.endKg, tank.unmeteredKg, tank.targetRateKgPerHa,
  (SELECT TOTAL(addedKg) ${TANK_FILLS}) AS addedKg`;

/** Joins the conditions that have a value. */
function where(conditions: Condition[]): [sql: string, params: SqlValue[]] {
  const set = conditions.filter(([, value]) => value !== null);
  return [
    set.map(([sql]) => ` AND ${sql}`).join(''),
    set.map(([, value]) => value),
  ];
}

const inSeason = (column: string, season: number | null): Condition[] => [
  [`${column} >= ?`, season && seasonStart(season)],
  [`${column} < ?`, season && seasonStart(season + 1)],
];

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

type SessionRow = ReportRow['session'] &
  Pick<Session, 'measuredAreaHa' | 'typedAreaHa'> & {
    flags: string;
    measured: string | null;
    fieldAreaHa: number | null;
  };

type TankRow = TankWeights & {
  sessionId: string;
  lotId: string | null;
  fillLotIds: string | null;
};

/** Saved sessions with their totals, newest first. */
async function reportRows(
  database: Database,
  filter: ReportFilter,
  state: SavedState,
  limit = NO_LIMIT,
): Promise<ReportRow[]> {
  const [clause, params] = where([
    ['state = ?', state],
    ...inSeason('startedAt', filter.season),
    ['fieldId = ?', filter.fieldId],
    ['equipmentId = ?', filter.equipmentId],
    [
      `EXISTS (SELECT 1 FROM tankAssignments
         WHERE sessionId = sessions.id AND deleted = 0 AND productId = ?)`,
      filter.productId,
    ],
  ]);
  const chosen = `FROM sessions WHERE deleted = 0 ${clause}
    ORDER BY startedAt DESC LIMIT ${limit}`;
  const sessions = await database.select<SessionRow>(
    `SELECT id, fieldId, equipmentId, delivery, startedAt, finishedAt, measuredAreaHa, typedAreaHa, flags,
       measured, (SELECT areaHa FROM fields WHERE id = fieldId) AS fieldAreaHa ${chosen}`,
    params,
  );
  const tankRows = await database.select<TankRow>(
    `SELECT tank.sessionId, tank.tankIndex, tank.lotId, ${TANK_WEIGHTS},
       (SELECT GROUP_CONCAT(lotId) ${TANK_FILLS}) AS fillLotIds
     FROM tankAssignments tank WHERE deleted = 0 AND sessionId IN (SELECT id ${chosen})
     ORDER BY sessionId, tankIndex`,
    params,
  );
  const tanksOf = new Map(sessions.map(({id}) => [id, [] as ReportTank[]]));
  for (const tank of tankRows) {
    const lotIds = new Set(tank.fillLotIds?.split(','));
    if (tank.lotId) {
      lotIds.add(tank.lotId);
    }
    tanksOf.get(tank.sessionId)?.push({...tank, lotIds: [...lotIds]});
  }
  return sessions.map(row => {
    const session = {
      ...row,
      delivery: Boolean(row.delivery),
      flags: JSON.parse(row.flags),
      measured: row.measured && JSON.parse(row.measured),
    };
    const tanks = tanksOf.get(row.id)!;
    const totals = sessionTotals(session, tanks, row.fieldAreaHa ?? NaN);
    return {
      session,
      tanks,
      totals,
      flags: shownFlags(session, totals.negative),
    };
  });
}

/** Over all seasons, the table stops at this many. A season shows all of its own, and the export has every one. */
export const MAX_LISTED_SESSIONS = 1000;

export async function sessionTable(
  database: Database,
  filter: ReportFilter,
): Promise<Record<SavedState, ReportRow[]> & {cut: boolean}> {
  const limit = filter.season ? NO_LIMIT : MAX_LISTED_SESSIONS;
  const finished = await reportRows(database, filter, 'finished', limit);
  const discarded = await reportRows(database, filter, 'discarded');
  return {finished, discarded, cut: finished.length === limit};
}

export async function exportReport(
  database: Database,
  filter: ReportFilter,
): Promise<string> {
  return reportCsv(
    await reportRows(database, filter, 'finished'),
    await readCatalog(database),
  );
}

/** The sessions whose own record, tanks or fills have not been backed up. */
export async function unsyncedSessionIds(
  database: Database,
): Promise<Set<string>> {
  const dirty = (table: string): string =>
    `SELECT recordId AS id FROM syncMeta WHERE dirty = 1 AND tableName = '${table}'`;
  const rows = await database.select<{id: string}>(
    `${dirty('sessions')}
     UNION SELECT sessionId FROM tankAssignments WHERE id IN (${dirty('tankAssignments')})
     UNION SELECT sessionId FROM loadEvents WHERE id IN (${dirty('loadEvents')})`,
  );
  return new Set(rows.map(row => row.id));
}

function tankUses(
  database: Database,
  filter: ReportFilter,
): Promise<TankUse[]> {
  const [clause, params] = where([
    ...inSeason('startedAt', filter.season),
    ['fieldId = ?', filter.fieldId],
    ['productId = ?', filter.productId],
  ]);
  const {equipmentId} = filter;
  return database.select(
    `SELECT fieldId, startedAt, delivery, ${equipmentId ? 'equipmentId = ?' : 1} AS wanted, ${TANK_WEIGHTS}
     FROM sessions JOIN tankAssignments tank ON tank.sessionId = sessions.id AND tank.deleted = 0
     WHERE sessions.deleted = 0 AND state = 'finished' ${clause} ORDER BY startedAt`,
    equipmentId ? [equipmentId, ...params] : params,
  );
}

const fieldIdsByName = async (database: Database): Promise<string[]> =>
  (await listByName(database, 'fields')).map(field => field.id);

export async function fieldTotals(
  database: Database,
  filter: ReportFilter,
): Promise<FieldSeason[]> {
  return fieldSeasons(
    await tankUses(database, filter),
    [],
    await fieldIdsByName(database),
  );
}

/** Every input beside the harvest, so only the season and the field narrow it. */
export async function harvestComparison(
  database: Database,
  filter: ReportFilter,
): Promise<FieldSeason[]> {
  const [clause, params] = where([
    ...inSeason('harvestedAt', filter.season),
    ['fieldId = ?', filter.fieldId],
  ]);
  return fieldSeasons(
    await tankUses(database, {...filter, productId: null, equipmentId: null}),
    await database.select<DayHarvest>(
      `SELECT harvestedAt, fieldId, crop, TOTAL(weightKg) AS weightKg FROM harvestRecords
       WHERE deleted = 0 ${clause} GROUP BY harvestedAt, fieldId, crop`,
      params,
    ),
    await fieldIdsByName(database),
  );
}

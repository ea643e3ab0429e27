import {startOfYear} from 'date-fns/startOfYear';
import {
  seasonOf,
  type FilterChoices,
  type ReportFilter,
  type SavedState,
  type Seasons,
} from '../core/reports/report';
import {listByName} from './catalog';
import type {Database} from './Database';

/** Newest first. One index lookup finds each. */
async function seasonsIn(
  database: Database,
  table: string,
  column: string,
  clause = '1',
): Promise<number[]> {
  const seasons: number[] = [];
  let before = Number.MAX_SAFE_INTEGER;
  for (;;) {
    const [latest] = await database.select<{at: number}>(
      `SELECT ${column} AS at FROM ${table} WHERE deleted = 0 AND ${clause} AND ${column} < ?
       ORDER BY ${column} DESC LIMIT 1`,
      [before],
    );
    if (!latest) {
      return seasons;
    }
    seasons.push(seasonOf(latest.at));
    before = startOfYear(latest.at).getTime();
  }
}

export async function listSeasons(database: Database): Promise<Seasons> {
  const ofSessions = (state: SavedState): Promise<number[]> =>
    seasonsIn(database, 'sessions', 'startedAt', `state = '${state}'`);
  const worked = [
    ...(await ofSessions('finished')),
    ...(await ofSessions('discarded')),
  ];
  const harvested = await seasonsIn(database, 'harvestRecords', 'harvestedAt');
  return {
    all: [...new Set([...worked, ...harvested])].sort((a, b) => b - a),
    lastWorked: worked.length ? Math.max(...worked) : null,
    lastHarvested: harvested[0] ?? null,
  };
}

/** Newest first. */
export const chosenSeasons = async (
  database: Database,
  {season}: ReportFilter,
): Promise<number[]> => (season ? [season] : (await listSeasons(database)).all);

export const filterChoices = async (
  database: Database,
): Promise<FilterChoices> => ({
  seasons: await listSeasons(database),
  fields: await listByName(database, 'fields'),
  products: await listByName(database, 'products'),
  equipment: await listByName(database, 'equipment'),
});

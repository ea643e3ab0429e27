import {endOfYear} from 'date-fns/endOfYear';
import type {SqlValue} from '../core/ports/storage';
import {seasonStart} from '../core/reports/report';

type Condition = [sql: string, value: SqlValue];

/** Joins the conditions that have a value, each after an AND. */
export function where(
  conditions: Condition[],
): [sql: string, params: SqlValue[]] {
  const set = conditions.filter(([, value]) => value !== null);
  return [
    set.map(([sql]) => ` AND ${sql}`).join(''),
    set.map(([, value]) => value),
  ];
}

export const inSeason = (
  column: string,
  season: number | null,
): Condition[] => [
  [`${column} >= ?`, season && seasonStart(season)],
  [`${column} <= ?`, season && endOfYear(seasonStart(season)).getTime()],
];

/** The fills and unloads of the tank assignment that a query calls `tank`. */
export const TANK_FILLS = `FROM loadEvents
  WHERE sessionId = tank.sessionId AND tankIndex = tank.tankIndex AND deleted = 0`;

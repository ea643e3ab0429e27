import type {EpochMs} from '../core/records/types';
import type {Database} from './Database';

/** The seeds per kg of each of a product's lots, by id. */
export async function lotSeedCounts(
  database: Database,
  productId: string,
): Promise<Map<string, number | null>> {
  const lots = await database.list('lots', 'productId = ?', [productId]);
  return new Map(lots.map(lot => [lot.id, lot.seedsPerKg ?? null]));
}

/** What a tank was worked down to between two times; null if it was not worked. */
export async function lowestSampleKg(
  database: Database,
  sessionId: string,
  tankIndex: number,
  from: EpochMs,
  to: EpochMs,
): Promise<number | null> {
  const [{kg}] = await database.select<{kg: number | null}>(
    `SELECT MIN(kg) AS kg FROM samples
     WHERE sessionId = ? AND at > ? AND at <= ? AND tankIndex = ? AND mode = 'applying' AND deleted = 0`,
    [sessionId, from, to, tankIndex],
  );
  return kg;
}

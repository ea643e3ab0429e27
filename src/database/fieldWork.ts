import {subDays} from 'date-fns/subDays';
import type {EpochMs, Product} from '../core/records/types';
import type {Database} from './Database';

/** Work on a field within this long is one job; after it, a second pass covers the field anew. */
const SAME_JOB_DAYS = 14;

/** The area of a field that has lately had this product. Any seed counts for another, as ground is planted once. */
export async function coveredHa(
  database: Database,
  fieldId: string,
  product: Pick<Product, 'id' | 'kind'>,
  now: EpochMs,
): Promise<number> {
  const [{areaHa}] = await database.select<{areaHa: number}>(
    `SELECT TOTAL(IFNULL(typedAreaHa, measuredAreaHa)) AS areaHa FROM sessions
     WHERE fieldId = ? AND deleted = 0 AND +state = 'finished' AND delivery = 0 AND startedAt >= ?
       AND EXISTS (SELECT 1 FROM tankAssignments JOIN products ON products.id = productId
         WHERE sessionId = sessions.id AND (productId = ? OR (kind = 'seed' AND kind = ?)))`,
    [fieldId, subDays(now, SAME_JOB_DAYS).getTime(), product.id, product.kind],
  );
  return areaHa;
}

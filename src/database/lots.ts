import {balanceOf, type LotBalance} from '../core/inventory/lots';
import type {Database} from './Database';
import {fromRows, type Row} from './rows';

/** Fills count whatever became of their session: the product did leave the yard. */
const LOADED_KG = `(SELECT TOTAL(addedKg) FROM loadEvents
  WHERE lotId = lots.id AND deleted = 0 AND viaTender = 0)`;

/** The lots of one product, or of all, oldest purchase first. */
export async function lotBalances(
  database: Database,
  productId?: string,
): Promise<LotBalance[]> {
  const rows = await database.select<Row>(
    `SELECT *, ${LOADED_KG} AS loadedKg FROM lots
     WHERE deleted = 0 ${productId ? 'AND productId = ?' : ''} ORDER BY purchasedAt, id`,
    productId ? [productId] : [],
  );
  return rows.map(({loadedKg, ...row}) =>
    balanceOf(fromRows('lots', [row])[0], Number(loadedKg)),
  );
}

import {OPEN_STATES} from '../core/records/tables';
import type {Equipment, Product} from '../core/records/types';
import type {Database} from './Database';

/**
 * What each tank is taken to hold: its product in the open session, or else in the last one.
 * A tank that has had none holds the farm's only product, if there is just one.
 */
export async function productsOn(
  database: Database,
  {id, tankCount}: Pick<Equipment, 'id' | 'tankCount'>,
): Promise<(Product | null)[]> {
  const tanks = await database.list(
    'tankAssignments',
    `sessionId = IFNULL(
       (SELECT id FROM sessions WHERE state IN (?, ?, ?) AND +equipmentId = ? AND deleted = 0),
       (SELECT id FROM sessions WHERE equipmentId = ? AND deleted = 0 ORDER BY startedAt DESC LIMIT 1))
     ORDER BY tankIndex`,
    [...OPEN_STATES, id, id],
  );
  const some = await database.list('products', '1 LIMIT 2');
  const only = some.length === 1 ? some[0] : null;
  return Promise.all(
    Array.from({length: tankCount}, (_, index) =>
      tanks[index] ? database.get('products', tanks[index].productId) : only,
    ),
  );
}

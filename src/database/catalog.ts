import {fold} from '../core/forms/search';
import {OPEN_STATES} from '../core/records/tables';
import type {Draft, Equipment, Records, TableName} from '../core/records/types';
import {formatCount} from '../core/units';
import type {Database} from './Database';

/** The named things that a session is made of. */
export type CatalogTable = 'equipment' | 'fields' | 'products';

const IS_OPEN = `equipmentId = ? AND state IN ('${OPEN_STATES.join("', '")}')`;
const IS_OF_PRODUCT =
  'id IN (SELECT sessionId FROM tankAssignments WHERE deleted = 0 AND productId = ?)';

type Use = [table: TableName, clause: string, words: (count: number) => string];

const sessions = (count: number): string => formatCount(count, 'session');

/** What keeps a record from being deleted. Discarded sessions count, since a discard can be undone. */
const USES: Record<CatalogTable, Use[]> = {
  equipment: [
    ['sessions', IS_OPEN, () => 'an open session. Finish that field first'],
  ],
  fields: [
    ['sessions', 'fieldId = ?', sessions],
    [
      'harvestRecords',
      'fieldId = ?',
      count => `${formatCount(count, 'load')} in a harvest import`,
    ],
  ],
  products: [
    ['lots', 'productId = ?', count => formatCount(count, 'inventory lot')],
    ['sessions', IS_OF_PRODUCT, sessions],
  ],
};

async function usesOf(
  database: Database,
  catalogTable: CatalogTable,
  id: string,
): Promise<string[]> {
  const uses: string[] = [];
  for (const [table, clause, words] of USES[catalogTable]) {
    const [{count}] = await database.select<{count: number}>(
      `SELECT COUNT(*) AS count FROM ${table} WHERE deleted = 0 AND ${clause}`,
      [id],
    );
    if (count) {
      uses.push(words(count));
    }
  }
  return uses;
}

/** In the order that people count in: "Field 2" before "Field 10". */
export async function listByName<T extends CatalogTable>(
  database: Database,
  table: T,
): Promise<Records[T][]> {
  const keyed = (await database.list(table)).map(record => ({
    record,
    key: fold(record.name.replace(/\d+/g, digits => digits.padStart(12, '0'))),
  }));
  keyed.sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key));
  return keyed.map(({record}) => record);
}

/** Throws the reason if the record has to stay. */
export async function checkDeletable(
  database: Database,
  table: CatalogTable,
  record: Records[CatalogTable],
): Promise<void> {
  const uses = (await usesOf(database, table, record.id)).join(' and ');
  if (uses) {
    throw new Error(`${record.name} cannot be deleted: it has ${uses}.`);
  }
}

/** A soft delete, so that it reaches the account's other phones. */
export async function deleteFromCatalog<T extends CatalogTable>(
  database: Database,
  table: T,
  record: Records[T],
): Promise<void> {
  await checkDeletable(database, table, record);
  await database.put(table, {...record, deleted: true}, record);
}

/** Saves all but the paired scale, which only pairing changes. */
export async function saveEquipment(
  database: Database,
  details: Omit<Draft<Equipment>, 'scaleId'>,
  shown?: Equipment | null,
): Promise<void> {
  if (new Set(details.tankLabels.map(fold)).size < details.tankLabels.length) {
    throw new Error('Give the two tanks different labels.');
  }
  const saved = await database.get('equipment', details.id);
  if (
    saved &&
    saved.tankCount !== details.tankCount &&
    (await usesOf(database, 'equipment', saved.id)).length
  ) {
    throw new Error(
      `The number of tanks cannot change while ${saved.name} has an open session. Finish that field first.`,
    );
  }
  const scaleId = (shown ?? saved)?.scaleId ?? null;
  await database.put('equipment', {...details, scaleId}, shown);
}

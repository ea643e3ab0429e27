import {fold} from '../core/forms/search';
import {OPEN_STATES} from '../core/records/tables';
import type {Draft, Equipment, Records} from '../core/records/types';
import {formatCount} from '../core/units';
import type {Database} from './Database';

/** The named things that a session is made of. */
export type CatalogTable = 'equipment' | 'fields' | 'products';

const IS_OPEN = `state IN (${OPEN_STATES.map(state => `'${state}'`).join(', ')})`;

async function countOf(
  database: Database,
  table: string,
  clause: string,
  id: string,
): Promise<number> {
  const [{count}] = await database.select<{count: number}>(
    `SELECT COUNT(*) AS count FROM ${table} WHERE deleted = 0 AND ${clause}`,
    [id],
  );
  return count;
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

async function hasOpenSession(
  database: Database,
  equipmentId: string,
): Promise<boolean> {
  return (
    (await countOf(
      database,
      'sessions',
      `equipmentId = ? AND ${IS_OPEN}`,
      equipmentId,
    )) > 0
  );
}

/** Discarded sessions count too, since a discard can be undone. */
async function reasonToKeep(
  database: Database,
  table: CatalogTable,
  id: string,
): Promise<string | null> {
  if (table === 'equipment') {
    return (await hasOpenSession(database, id))
      ? 'it has an open session. Finish that field first'
      : null;
  }
  const usedBy =
    table === 'fields'
      ? 'fieldId = ?'
      : 'id IN (SELECT sessionId FROM tankAssignments WHERE deleted = 0 AND productId = ?)';
  const sessions = await countOf(database, 'sessions', usedBy, id);
  const lots =
    table === 'products'
      ? await countOf(database, 'lots', 'productId = ?', id)
      : 0;
  const harvested =
    table === 'fields'
      ? await countOf(database, 'harvestRecords', 'fieldId = ?', id)
      : 0;
  const uses = [
    lots && formatCount(lots, 'inventory lot'),
    sessions && formatCount(sessions, 'session'),
    harvested && `${formatCount(harvested, 'load')} in a harvest import`,
  ].filter(Boolean);
  return uses.length ? `it has ${uses.join(' and ')}` : null;
}

/** Throws the reason if the record has to stay. */
export async function checkDeletable(
  database: Database,
  table: CatalogTable,
  record: Records[CatalogTable],
): Promise<void> {
  const reason = await reasonToKeep(database, table, record.id);
  if (reason) {
    throw new Error(`${record.name} cannot be deleted: ${reason}.`);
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
    (await hasOpenSession(database, saved.id))
  ) {
    throw new Error(
      `The number of tanks cannot change while ${saved.name} has an open session. Finish that field first.`,
    );
  }
  await database.put(
    'equipment',
    {
      ...details,
      scaleId: (shown ?? saved)?.scaleId ?? null,
    },
    shown,
  );
}

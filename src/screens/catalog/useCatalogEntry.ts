import {useState} from 'react';
import type {FormPageProps} from '../../components/FormPage';
import {useFarm, useStored} from '../../contexts';
import {textInput, withCheck, type Input} from '../../core/forms';
import {nameKey} from '../../core/forms/search';
import {TABLES} from '../../core/records/tables';
import type {Records} from '../../core/records/types';
import {
  checkDeletable,
  deleteFromCatalog,
  type CatalogTable,
} from '../../database/catalog';
import {CATALOGS} from './catalogs';

interface CatalogEntry<Saved> {
  /** Made when the editor opens, so that saving twice makes one record. */
  id: string;
  /** Null until it has been saved. */
  saved: Saved | null;
  name: Input<string>;
  reread(): Promise<unknown>;
  /** For the FormPage. */
  page: Partial<FormPageProps>;
}

/** What the equipment, field and product editors share. */
export function useCatalogEntry<T extends CatalogTable>(
  table: T,
  routeId: string | undefined,
): CatalogEntry<Records[T]> {
  const {database, devices} = useFarm();
  const [id] = useState(() => routeId ?? devices.newId());
  const query = useStored([table, 'entry', id], [table], async () => ({
    saved: await database.get(table, id),
    others: await database.list(table, 'id <> ?', [id]),
  }));
  const {saved = null, others = []} = query.data ?? {};
  const {noun} = CATALOGS[table];

  return {
    id,
    saved,
    reread: query.refetch,
    // Two of one name could not be told apart in the cab, in a report or by a harvest file.
    name: withCheck(textInput(TABLES[table].name, saved?.name), typed => {
      const key = nameKey(typed);
      const twin = others.find(other => nameKey(other.name) === key);
      return twin
        ? `You already have "${twin.name}". Choose another name.`
        : null;
    }),
    page: {
      title: `${routeId || saved ? 'Edit' : 'New'} ${noun}`,
      pending: routeId && !query.data ? query : undefined,
      deletion: saved
        ? {
            label: `Delete ${noun}`,
            title: `Delete ${saved.name}?`,
            message: 'It is removed from every phone on this account.',
            check: () => checkDeletable(database, table, saved),
            onConfirm: () => deleteFromCatalog(database, table, saved),
          }
        : undefined,
    },
  };
}

import type {ReactElement} from 'react';
import ListCard from '../../components/ListCard';
import ListPage from '../../components/ListPage';
import {capitalised} from '../../components/options';
import {useSettings} from '../../contexts';
import type {CatalogTable} from '../../database/catalog';
import type {ScreenProps} from '../routes';
import {CATALOGS, useByName} from './catalogs';

const CatalogList = <T extends CatalogTable>({
  route,
  navigation,
}: ScreenProps<'CatalogList'>): ReactElement => {
  const table = route.params.table as T;
  const {noun, icon, editor, emptyMessage: message, details} = CATALOGS[table];
  const units = useSettings();
  const query = useByName(table);
  const edit = (id?: string): void => navigation.navigate(editor, {id});
  const add = {icon: 'plus', label: `Add ${noun}`, onPress: edit} as const;
  return (
    <ListPage
      title={capitalised(table)}
      onBack={navigation.goBack}
      action={query.data?.length ? add : undefined}
      query={query}
      items={query.data}
      keyOf={record => record.id}
      nameOf={record => record.name}
      renderItem={record => (
        <ListCard
          icon={icon}
          title={record.name}
          detail={details(record, units).filter(Boolean).join(' · ')}
          onPress={() => edit(record.id)}
        />
      )}
      empty={{icon, title: `No ${table} yet`, message, actions: [add]}}
    />
  );
};

export default CatalogList;

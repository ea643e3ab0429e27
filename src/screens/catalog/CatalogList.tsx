import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import type {IconName} from '../../components/glyphs';
import ListCard from '../../components/ListCard';
import ListPage from '../../components/ListPage';
import {useStored} from '../../contexts';
import type {Records} from '../../core/records/types';
import {listByName, type CatalogTable} from '../../database/catalog';
import {NOUNS} from './useCatalogEntry';

interface Props<T extends CatalogTable> {
  table: T;
  title: string;
  icon: IconName;
  emptyMessage: string;
  detailOf: (record: Records[T]) => (string | false)[];
  /** Opens the editor, on a new record when there is no id. */
  onEdit: (id?: string) => void;
}

const CatalogList = <T extends CatalogTable>({
  table,
  title,
  icon,
  emptyMessage,
  detailOf,
  onEdit,
}: Props<T>): ReactElement => {
  const navigation = useNavigation();
  const query = useStored([table, 'byName'], [table], database =>
    listByName(database, table),
  );
  const add = {
    icon: 'plus',
    label: `Add ${NOUNS[table]}`,
    onPress: () => onEdit(),
  } as const;
  return (
    <ListPage
      title={title}
      onBack={navigation.goBack}
      action={query.data?.length ? add : undefined}
      query={query}
      items={query.data}
      nameOf={record => record.name}
      keyOf={record => record.id}
      renderItem={record => (
        <ListCard
          icon={icon}
          title={record.name}
          detail={detailOf(record).filter(Boolean).join(' · ')}
          onPress={() => onEdit(record.id)}
        />
      )}
      empty={{
        icon,
        title: `No ${title.toLowerCase()} yet`,
        message: emptyMessage,
        actions: [add],
      }}
    />
  );
};

export default CatalogList;

import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import ListPage from '../../components/ListPage';
import {useStoredParts} from '../../contexts';
import {withSeasonTotals} from '../../core/reports/fieldTotals';
import {fieldTotals} from '../../database/reports';
import CropRows from '../harvest/CropRows';
import ExportButtons from './ExportButtons';
import FieldCard from './FieldCard';
import {NO_SESSIONS, SESSION_TABLES, type ViewProps} from './SessionsView';
import TableRow from './TableRow';

const NOTHING_TO_COMPARE = {
  icon: 'barley',
  title: 'Nothing to compare',
  message:
    "Import your grain cart's CSV to see each field's harvest beside its inputs, or widen the filters.",
} as const;

/** Each field's inputs: under the season's totals, or over its harvest. */
const FieldsView = ({
  filter,
  catalog,
  header,
  harvest,
}: ViewProps): ReactElement => {
  const navigation = useNavigation();
  const query = useStoredParts(
    ['fieldTotals', filter, harvest],
    [...SESSION_TABLES, 'harvestRecords'],
    (database, newest) => fieldTotals(database, {...filter, harvest}, newest),
  );
  const {data} = query;
  return (
    <ListPage
      title="Reports"
      query={query}
      items={harvest ? data : data && withSeasonTotals(data)}
      keyOf={totals => totals.season + totals.fieldId}
      renderItem={totals => (
        <FieldCard totals={totals} catalog={catalog}>
          {harvest && <CropRows totals={totals} catalog={catalog} />}
        </FieldCard>
      )}
      more={
        query.hasNextPage && {
          label: 'Show older seasons',
          onPress: () => query.fetchNextPage({cancelRefetch: false}),
        }
      }
      empty={harvest ? NOTHING_TO_COMPARE : NO_SESSIONS}
      header={
        <>
          {header}
          {harvest && (
            <ActionButton
              icon="file-import"
              label="Import harvest"
              onPress={() => navigation.navigate('HarvestImport')}
            />
          )}
          {!harvest && !!data?.length && <ExportButtons filter={filter} />}
          {!!data?.length && <TableRow />}
        </>
      }
    />
  );
};

export default FieldsView;

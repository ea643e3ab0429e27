import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import ListPage from '../../components/ListPage';
import {useStored, useStoredParts} from '../../contexts';
import type {FieldSeason} from '../../core/reports/fieldTotals';
import {formatCount} from '../../core/units';
import {listImports, type HarvestImport} from '../../database/harvest';
import {harvestComparison} from '../../database/reports';
import {
  olderSeasonsLink,
  SESSION_TABLES,
  type ViewProps,
} from '../reports/reportView';
import TableHeadings from '../reports/TableHeadings';
import ComparisonCard from './ComparisonCard';
import ImportCard from './ImportCard';

const HarvestView = ({filter, catalog, header}: ViewProps): ReactElement => {
  const navigation = useNavigation();
  const [wantsImports, setWantsImports] = useState(false);
  const query = useStoredParts(
    ['harvestComparison', filter],
    [...SESSION_TABLES, 'harvestRecords'],
    (database, fromSeason) => harvestComparison(database, filter, fromSeason),
  );
  const imports =
    useStored('imports', ['harvestRecords'], listImports).data ?? [];
  const showsImports = wantsImports && imports.length > 0;

  return (
    <ListPage<FieldSeason | HarvestImport>
      title="Reports"
      query={query}
      items={showsImports ? imports : query.data}
      keyOf={item =>
        'importId' in item ? item.importId : item.season + item.fieldId
      }
      renderItem={item =>
        'importId' in item ? (
          <ImportCard {...item} />
        ) : (
          <ComparisonCard totals={item} catalog={catalog} />
        )
      }
      more={!showsImports && olderSeasonsLink(query)}
      empty={{
        icon: 'barley',
        title: 'Nothing to compare',
        message:
          "Import your grain cart's CSV to see each field's harvest beside its inputs, or widen the filters.",
      }}
      header={
        <>
          {header}
          <ActionButton
            icon="file-import"
            label="Import harvest"
            onPress={() => {
              setWantsImports(false);
              navigation.navigate('HarvestImport');
            }}
          />
          {imports.length > 0 && (
            <ActionButton
              kind="link"
              label={
                showsImports
                  ? 'Show the comparison'
                  : `Show ${formatCount(imports.length, 'import')}`
              }
              onPress={() => setWantsImports(!showsImports)}
            />
          )}
          {!showsImports && !!query.data?.length && <TableHeadings />}
        </>
      }
    />
  );
};

export default HarvestView;

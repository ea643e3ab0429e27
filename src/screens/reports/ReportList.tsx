import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement, type ReactNode} from 'react';
import ActionButton from '../../components/ActionButton';
import Banner from '../../components/Banner';
import ListPage from '../../components/ListPage';
import {useStored, useStoredParts} from '../../contexts';
import {
  withSeasonTotals,
  type FieldSeason,
} from '../../core/reports/fieldTotals';
import type {
  Catalog,
  FlaggedRow,
  ReportFilter,
} from '../../core/reports/report';
import {formatCount} from '../../core/units';
import {LOT_TABLES} from '../../database/lots';
import {fieldTotals} from '../../database/reports';
import {countDiscarded, sessionTable} from '../../database/sessionTable';
import ExportButtons from './ExportButtons';
import FieldCard from './FieldCard';
import SessionCard from './SessionCard';
import TableRow from './TableRow';

interface Props {
  view: 'sessions' | 'fields' | 'harvest';
  filter: ReportFilter;
  catalog: Catalog;
  /** The view switch and the filters. */
  children: ReactNode;
}

const NO_SESSIONS = {
  icon: 'chart-bar',
  title: 'No finished sessions',
  message: 'Finish a field on the Apply tab, or widen the filters.',
} as const;
const NO_HARVEST = {
  icon: 'barley',
  title: 'Nothing to compare',
  message:
    "Import your grain cart's CSV to see each field's harvest beside its inputs, or widen the filters.",
} as const;

/** The sessions, or each field's inputs: under the season's totals, or over its harvest. */
const ReportList = ({view, filter, catalog, children}: Props): ReactElement => {
  const {navigate} = useNavigation();
  const [bySession, harvest] = [view === 'sessions', view === 'harvest'];
  const [wantsDiscarded, setWantsDiscarded] = useState(false);
  const {data: discardedCount = 0} = useStored(
    ['discarded', filter],
    ['sessions'],
    database => countDiscarded(database, filter),
  );
  const discarded = bySession && wantsDiscarded && discardedCount > 0;
  const toggle = (): void => setWantsDiscarded(!discarded);
  const state = discarded ? 'discarded' : 'finished';
  const query = useStoredParts<FlaggedRow | FieldSeason>(
    ['report', view, filter, state],
    [...LOT_TABLES, 'fields', 'harvestRecords'],
    async (database, from) => {
      if (bySession) {
        return sessionTable(database, filter, state, from ?? 0);
      }
      const {items, next} = await fieldTotals(
        database,
        {...filter, harvest},
        from,
      );
      return {items: harvest ? items : withSeasonTotals(items), next};
    },
  );
  const tabled = !!query.data?.length && !discarded;

  const header = (
    <>
      {children}
      {harvest ? (
        <ActionButton
          icon="file-import"
          label="Import harvest"
          onPress={() => navigate('HarvestImport')}
        />
      ) : (
        tabled && <ExportButtons filter={filter} />
      )}
      {discarded && (
        <Banner
          message="Discarded sessions are never counted or exported. Open one to bring it back."
          actions={[{label: 'Show finished sessions', onPress: toggle}]}
        />
      )}
      {bySession && !discarded && discardedCount > 0 && (
        <ActionButton
          kind="link"
          label={`Show ${formatCount(discardedCount, 'discarded session')}`}
          onPress={toggle}
        />
      )}
      {tabled && <TableRow />}
    </>
  );
  return (
    <ListPage
      title="Reports"
      header={header}
      query={query}
      items={query.data}
      keyOf={item =>
        'session' in item ? item.session.id : item.season + item.fieldId
      }
      renderItem={item =>
        'session' in item ? (
          <SessionCard row={item} catalog={catalog} />
        ) : (
          <FieldCard totals={item} catalog={catalog} harvest={harvest} />
        )
      }
      more={
        query.hasNextPage && {
          label: `Show older ${bySession ? 'sessions' : 'seasons'}`,
          onPress: () => query.fetchNextPage({cancelRefetch: false}),
        }
      }
      empty={harvest ? NO_HARVEST : NO_SESSIONS}
    />
  );
};

export default ReportList;

import {useState, type ReactElement, type ReactNode} from 'react';
import ActionButton from '../../components/ActionButton';
import Banner from '../../components/Banner';
import ListPage from '../../components/ListPage';
import {useStored} from '../../contexts';
import type {
  Catalog,
  ReportFilter,
  SavedState,
} from '../../core/reports/report';
import {formatCount, formatNumber} from '../../core/units';
import {TRACED_TABLES} from '../../database/lotTrace';
import {unsyncedSessionIds} from '../../database/reports';
import {SESSIONS_PER_PAGE, sessionTable} from '../../database/sessionTable';
import ExportButtons from './ExportButtons';
import SessionCard from './SessionCard';
import TableRow from './TableRow';

/** What the Reports tab hands to each of its views. */
export interface ViewProps {
  filter: ReportFilter;
  catalog: Catalog;
  /** The view switch and the filters. */
  header: ReactNode;
  harvest: boolean;
}

export const SESSION_TABLES = [...TRACED_TABLES, 'fields', 'lots'] as const;

export const NO_SESSIONS = {
  icon: 'chart-bar',
  title: 'No finished sessions',
  message: 'Finish a field on the Apply tab, or widen the filters.',
} as const;

const START = {state: 'finished' as SavedState, page: 0, filterKey: ''};

const SessionsView = ({filter, catalog, header}: ViewProps): ReactElement => {
  const filterKey = JSON.stringify(filter);
  const [place, setPlace] = useState(START);
  const wanted = place.filterKey === filterKey ? place : START;
  const query = useStored(
    ['sessionTable', filter, wanted],
    SESSION_TABLES,
    database => sessionTable(database, filter, wanted.state, wanted.page),
  );
  const {rows = [], counts, state = wanted.state, page = 0} = query.data ?? {};
  const ids = rows.map(row => row.session.id);
  const unsynced = useStored(['unsyncedRows', ids], ['syncMeta'], database =>
    unsyncedSessionIds(database, ids),
  ).data;

  const show =
    (nextState: SavedState, nextPage = 0) =>
    (): void =>
      setPlace({state: nextState, page: nextPage, filterKey});
  const newer = page * SESSIONS_PER_PAGE;
  const older = (counts?.[state] ?? 0) - newer - rows.length;
  const discarded = state === 'discarded';

  return (
    <ListPage
      title="Reports"
      query={query}
      items={query.data?.rows}
      keyOf={row => row.session.id}
      renderItem={row => (
        <SessionCard
          row={row}
          catalog={catalog}
          unsynced={unsynced?.has(row.session.id)}
        />
      )}
      more={
        older > 0 && {
          label: `Show older sessions (${formatNumber(older)})`,
          onPress: show(state, page + 1),
        }
      }
      empty={NO_SESSIONS}
      header={
        <>
          {header}
          {discarded ? (
            <Banner
              message="Discarded sessions are never counted or exported. Open one to bring it back."
              actions={[
                {label: 'Show finished sessions', onPress: show('finished')},
              ]}
            />
          ) : (
            rows.length > 0 && <ExportButtons filter={filter} />
          )}
          {!discarded && !!counts?.discarded && (
            <ActionButton
              kind="link"
              label={`Show ${formatCount(counts.discarded, 'discarded session')}`}
              onPress={show('discarded')}
            />
          )}
          {newer > 0 && (
            <ActionButton
              kind="link"
              label={`Show newer sessions (${formatNumber(newer)})`}
              onPress={show(state, page - 1)}
            />
          )}
          {!discarded && rows.length > 0 && <TableRow />}
        </>
      }
    />
  );
};

export default SessionsView;

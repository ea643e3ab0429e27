import {useState, type ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import Banner from '../../components/Banner';
import ListPage from '../../components/ListPage';
import {useStored} from '../../contexts';
import {formatCount} from '../../core/units';
import {
  MAX_LISTED_SESSIONS,
  sessionTable,
  unsyncedSessionIds,
} from '../../database/reports';
import ExportButtons from './ExportButtons';
import {NO_SESSIONS, SESSION_TABLES, type ViewProps} from './reportView';
import SessionCard from './SessionCard';

const SessionsView = ({filter, catalog, header}: ViewProps): ReactElement => {
  const [wantsDiscarded, setWantsDiscarded] = useState(false);
  const query = useStored(['reportRows', filter], SESSION_TABLES, database =>
    sessionTable(database, filter),
  );
  const unsynced = useStored('unsynced', ['syncMeta'], unsyncedSessionIds).data;
  const {finished, discarded = [], cut} = query.data ?? {};
  const showsDiscarded = wantsDiscarded && discarded.length > 0;
  const toggle = (): void => setWantsDiscarded(!showsDiscarded);

  return (
    <ListPage
      title="Reports"
      query={query}
      items={showsDiscarded ? discarded : finished}
      keyOf={row => row.session.id}
      renderItem={row => (
        <SessionCard
          row={row}
          catalog={catalog}
          discarded={showsDiscarded}
          unsynced={unsynced?.has(row.session.id) ?? false}
        />
      )}
      empty={NO_SESSIONS}
      header={
        <>
          {header}
          {showsDiscarded ? (
            <Banner
              message="Discarded sessions are never counted or exported. Open one to bring it back."
              actions={[{label: 'Show finished sessions', onPress: toggle}]}
            />
          ) : (
            <>
              {!!finished?.length && <ExportButtons filter={filter} />}
              {cut && (
                <Banner
                  message={`These are the latest ${formatCount(MAX_LISTED_SESSIONS, 'session')}. Choose a season for older ones. The export has them all.`}
                />
              )}
              {discarded.length > 0 && (
                <ActionButton
                  kind="link"
                  label={`Show ${formatCount(discarded.length, 'discarded session')}`}
                  onPress={toggle}
                />
              )}
            </>
          )}
        </>
      }
    />
  );
};

export default SessionsView;

import type {PendingQuery} from '../../components/Pending';
import {useStored} from '../../contexts';
import type {Neighbours} from '../../core/session/boundaries';
import type {SessionRecords} from '../../core/session/records';
import {readNeighbours, readSession} from '../../database/sessions';
import {
  useCatalog,
  useSessionNames,
  type SessionNames,
} from './useSessionNames';

export interface LoadedSession {
  records: SessionRecords;
  neighbours: Neighbours;
  names: SessionNames;
}

export function useSessionRecords(id: string): {
  query: PendingQuery;
  loaded: LoadedSession | null;
} {
  const query = useStored(
    ['session', id],
    ['sessions', 'tankAssignments', 'loadEvents'],
    async database => {
      const records = await readSession(database, id);
      return {
        records,
        neighbours: await readNeighbours(database, records.session),
      };
    },
  );
  const catalog = useCatalog();
  const records = query.data?.records;
  const names = useSessionNames(
    records?.session ?? {fieldId: '', equipmentId: ''},
    records?.tanks.map(tank => tank.productId) ?? [],
  );
  return {
    query: records ? catalog : query,
    loaded: query.data && names ? {...query.data, names} : null,
  };
}

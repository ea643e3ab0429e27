import type {PendingQuery} from '../../components/Pending';
import {useStored} from '../../contexts';
import type {SessionRecords} from '../../core/session/records';
import {readSession} from '../../database/sessions';
import {
  useCatalog,
  useSessionNames,
  type SessionNames,
} from './useSessionNames';

export interface LoadedSession {
  records: SessionRecords;
  names: SessionNames;
}

export function useSessionRecords(id: string): {
  query: PendingQuery;
  loaded: LoadedSession | null;
} {
  const query = useStored(
    ['session', id],
    ['sessions', 'tankAssignments', 'loadEvents'],
    database => readSession(database, id),
  );
  const catalog = useCatalog();
  const records = query.data;
  const names = useSessionNames(
    records?.session ?? {fieldId: '', equipmentId: ''},
    records?.tanks.map(tank => tank.productId) ?? [],
  );
  return {
    query: records ? catalog : query,
    loaded: records && names ? {records, names} : null,
  };
}

import {optionsByName} from '../../components/options';
import {useStored} from '../../contexts';
import {NO_FIELD} from '../../core/records/types';
import {NO_FIELD_NAME} from '../../core/reports/report';
import type {Neighbours} from '../../core/session/boundaries';
import type {SessionRecords} from '../../core/session/records';
import {TRACED_TABLES} from '../../database/lotTrace';
import {readNeighbours} from '../../database/sessions';
import {useByName} from '../catalog/catalogs';

export const useNeighbours = ({session}: SessionRecords): Neighbours =>
  useStored(
    ['neighbours', session.id, session.previousId],
    TRACED_TABLES,
    database => readNeighbours(database, session),
  ).data ?? {before: [], after: []};

/** The fields that a session can be put on. A tender needs none. */
export function useFieldOptions({
  session,
}: SessionRecords): ReturnType<typeof optionsByName> {
  const fields = useByName('fields').data ?? [];
  const none = session.delivery ? [{id: NO_FIELD, name: NO_FIELD_NAME}] : [];
  return optionsByName([...none, ...fields]);
}

import {useStored} from '../../contexts';
import type {Session} from '../../core/records/types';
import {overdrawingSessionIds} from '../../database/lots';
import {TRACED_TABLES} from '../../database/lotTrace';

/** Whether a session took more than a lot had left. */
export const useOverdrawing = ({
  id,
  startedAt,
}: Pick<Session, 'id' | 'startedAt'>): boolean =>
  useStored(['overdrawing', id], [...TRACED_TABLES, 'lots'], async database =>
    (await overdrawingSessionIds(database, startedAt)).has(id),
  ).data ?? false;

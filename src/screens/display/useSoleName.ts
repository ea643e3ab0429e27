import {useEffect} from 'react';
import {useFarm, useStored} from '../../contexts';
import type {LiveDevice} from '../../core/sync/live';
import {localStateStatement} from '../../database/statements';

/** The name of the one machine under a code. It is kept, so that a card that is no longer shared says whose it was. */
export function useSoleName(
  shareCode: string,
  devices: LiveDevice[] | null | undefined,
): string {
  const {database} = useFarm();
  const key = `cardName.${shareCode}`;
  const kept = useStored(key, ['favourites'], () =>
    database.localState<string>(key),
  ).data;
  const live = devices?.length
    ? devices.length === 1
      ? devices[0].deviceName
      : ''
    : null;
  useEffect(() => {
    if (live !== null) {
      database
        .commit([localStateStatement(key, live)], {
          tables: ['favourites'],
          origin: 'sync',
        })
        .catch(() => {});
    }
  }, [database, key, live]);
  return live ?? kept ?? '';
}

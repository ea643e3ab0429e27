import {useIsFocused} from '@react-navigation/native';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {Database} from '../database/Database';
import {useFarm} from './FarmProvider';
import type {Tables} from './refreshOnCommit';

/**
 * Reads the phone's database, and again whenever one of `tables` commits. A hidden screen waits until it is shown.
 * `key` names the read and holds whatever it depends on. `read` gives null, not undefined, for nothing.
 */
export function useStored<Data>(
  key: string | readonly unknown[],
  tables: Tables,
  read: (database: Database) => Promise<Data>,
): UseQueryResult<Data> {
  const {database} = useFarm();
  return useQuery({
    queryKey: ['stored', key],
    queryFn: () => read(database),
    meta: {tables},
    enabled: useIsFocused(),
    staleTime: Infinity,
    retry: false,
  });
}

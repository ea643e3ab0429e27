import {useIsFocused} from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {Database} from '../database/Database';
import {useFarm} from './FarmProvider';
import type {Tables} from './refreshOnCommit';

type Key = string | readonly unknown[];

interface StoredOptions {
  queryKey: QueryKey;
  meta: {tables: Tables};
  enabled: boolean;
  staleTime: number;
  retry: false;
}

const useStoredOptions = (key: Key, tables: Tables): StoredOptions => ({
  queryKey: ['stored', key],
  meta: {tables},
  enabled: useIsFocused(),
  staleTime: Infinity,
  retry: false,
});

/**
 * Reads the phone's database, and again whenever one of `tables` commits. A hidden screen waits until it is shown.
 * `key` names the read and holds whatever it depends on. `read` gives null, not undefined, for nothing.
 */
export function useStored<Data>(
  key: Key,
  tables: Tables,
  read: (database: Database) => Promise<Data>,
): UseQueryResult<Data> {
  const {database} = useFarm();
  return useQuery({
    ...useStoredOptions(key, tables),
    queryFn: () => read(database),
  });
}

/** The same for a list that is read a part at a time. Each part says where the `next` begins; the first is read from null. */
export function useStoredParts<Item>(
  key: Key,
  tables: Tables,
  read: (
    database: Database,
    from: number | null,
  ) => Promise<{items: Item[]; next: number | null}>,
): UseInfiniteQueryResult<Item[]> {
  const {database} = useFarm();
  return useInfiniteQuery({
    ...useStoredOptions(key, tables),
    initialPageParam: null as number | null,
    queryFn: ({pageParam}) => read(database, pageParam),
    getNextPageParam: part => part.next,
    select: ({pages}) => pages.flatMap(part => part.items),
  });
}

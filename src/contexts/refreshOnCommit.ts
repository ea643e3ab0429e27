import type {Query, QueryClient} from '@tanstack/react-query';
import type {Stop} from '../core/ports/common';
import type {Commit, Database} from '../database/Database';

export type Tables = readonly Commit['tables'][number][];

/** A restore commits page after page. Screens follow it no faster than this. */
const SYNC_REFRESH_MS = 1000;

/** Marks a stored query stale when one of its tables commits. Only those on screen read again. */
export function refreshOnCommit(
  database: Database,
  queries: QueryClient,
): Stop {
  const synced = new Set<Tables[number]>();
  let resting: ReturnType<typeof setTimeout> | undefined;

  const refresh = async (changed: Tables): Promise<void> => {
    const predicate = ({meta}: Query): boolean =>
      changed.some(table =>
        (meta?.tables as Tables | undefined)?.includes(table),
      );
    // A first read that began before the commit would otherwise be taken as fresh.
    await queries.cancelQueries({predicate});
    await queries.invalidateQueries({predicate});
  };

  const refreshSynced = (): void => {
    resting = undefined;
    if (synced.size) {
      void refresh([...synced]);
      synced.clear();
      resting = setTimeout(refreshSynced, SYNC_REFRESH_MS);
    }
  };

  const unsubscribe = database.subscribe(({tables, origin}) => {
    if (origin === 'edit') {
      void refresh(tables);
      return;
    }
    tables.forEach(table => synced.add(table));
    if (resting === undefined) {
      refreshSynced();
    }
  });
  return () => {
    unsubscribe();
    clearTimeout(resting);
  };
}

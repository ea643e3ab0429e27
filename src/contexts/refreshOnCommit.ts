import type {Query, QueryClient} from '@tanstack/react-query';
import type {Stop} from '../core/ports/common';
import type {Commit, Database} from '../database/Database';

export type Tables = readonly Commit['tables'][number][];

/** Marks a stored query stale when one of its tables commits. Only those on screen read again. */
export function refreshOnCommit(
  database: Database,
  queries: QueryClient,
): Stop {
  const refresh = async ({promise, queryKey}: Query): Promise<void> => {
    // A read under way may have missed the commit, and its end would clear the mark. It is not
    // cancelled, or commits that come faster than it reads would keep a screen on its spinner.
    await promise?.catch(() => {});
    await queries.invalidateQueries(
      {queryKey, exact: true},
      {cancelRefetch: false},
    );
  };

  return database.subscribe(({tables}) =>
    queries
      .getQueryCache()
      .getAll()
      .filter(({meta}) =>
        (meta?.tables as Tables | undefined)?.some(table =>
          tables.includes(table),
        ),
      )
      .forEach(refresh),
  );
}

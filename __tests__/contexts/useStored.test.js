import {QueryClient, QueryObserver} from '@tanstack/react-query';
import fc from 'fast-check';
import {refreshOnCommit} from '../../src/contexts/refreshOnCommit';
import {Database} from '../../src/database/Database';
import {openApp} from '../support/app';
import {afterThisTest} from '../support/cleanups';

const fieldNamed = name => ({id: name, name, areaHa: 1, lat: null, lon: null});

test('a list reads again only for its own tables, and only while it is shown', async () => {
  const app = await openApp({seed: true, switches: {online: false}});
  await app.openTab('Settings');
  await app.press('Fields');
  const list = jest.spyOn(app.database, 'list');
  const listReads = () =>
    list.mock.calls.filter(([table, clause]) => table === 'fields' && !clause)
      .length;

  await app.act(() =>
    app.database.commit([], {tables: ['samples', 'syncMeta'], origin: 'edit'}),
  );
  expect(listReads()).toBe(0);
  await app.press('North 160');
  await app.act(() => app.database.put('fields', fieldNamed('East')));
  expect(listReads()).toBe(0);
  await app.press('Close');
  expect(listReads()).toBe(1);
  expect(app.screen.getByText('East')).toBeOnTheScreen();
});

test('a read that fails says why, and can be tried again', async () => {
  const app = await openApp({seed: true});
  await app.openTab('Settings');
  jest
    .spyOn(app.database, 'list')
    .mockRejectedValueOnce({message: 'disk I/O error'});
  await app.press('Fields');
  expect(app.screen.getByText('disk I/O error')).toBeOnTheScreen();
  await app.press('Try again');
  expect(app.screen.getByText('North 160')).toBeOnTheScreen();
});

describe('with a slow database', () => {
  const READ_MS = 50;

  /** A screen that shows how many commits there had been when its read began. */
  function openScreen() {
    jest.useFakeTimers();
    afterThisTest(() => jest.useRealTimers());
    const database = new Database({batch: async () => {}});
    const queries = new QueryClient({defaultOptions: {queries: {gcTime: 0}}});
    const screen = {commits: 0, reads: 0};
    const options = {
      queryKey: ['fields'],
      queryFn: () => {
        screen.reads++;
        return new Promise(resolve =>
          setTimeout(resolve, READ_MS, screen.commits),
        );
      },
      meta: {tables: ['fields']},
      staleTime: Infinity,
    };
    const observer = new QueryObserver(queries, options);
    refreshOnCommit(database, queries);
    observer.subscribe(() => {});
    return Object.assign(screen, {
      shown: () => observer.getCurrentResult().data,
      focus: enabled => observer.setOptions({...options, enabled}),
      refetch: () => {
        observer.refetch();
      },
      wait: ms => jest.advanceTimersByTimeAsync(ms),
      commit: (origin = 'edit') => {
        screen.commits++;
        return database.commit([], {tables: ['fields'], origin});
      },
    });
  }

  test.each(['edit', 'sync'])(
    'commits (%s) that come faster than it reads never hold a screen back, and share its reads',
    async origin => {
      const screen = openScreen();
      for (let ms = 10; ms <= 2000; ms += 10) {
        await screen.commit(origin);
        await screen.wait(10);
        const behindMs = ms - 10 * (screen.shown() ?? 0);
        expect(behindMs).toBeLessThanOrEqual(2 * READ_MS);
      }
      await screen.wait(2 * READ_MS);
      expect(screen.shown()).toBe(200);
      expect(screen.reads).toBeLessThanOrEqual(2 + 2000 / READ_MS);
    },
  );

  test('whatever the order of commits, reads and leaving the screen, it ends on the last commit', async () => {
    const step = fc.oneof(
      fc.constantFrom(['commit'], ['refetch']),
      fc.tuple(fc.constant('focus'), fc.boolean()),
      fc.tuple(fc.constant('wait'), fc.constantFrom(0, 10, 40, READ_MS)),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(step, {maxLength: 12}), async steps => {
        const screen = openScreen();
        for (const [name, value] of steps) {
          await screen[name](value);
        }
        screen.focus(true);
        await screen.wait(2 * READ_MS);
        expect(screen.shown()).toBe(screen.commits);
      }),
      {seed: 1, numRuns: 300},
    );
  });
});

import {QueryClient, QueryObserver} from '@tanstack/react-query';
import {refreshOnCommit} from '../../src/contexts/refreshOnCommit';
import {openApp} from '../support/app';
import {afterThisTest} from '../support/cleanups';
import {openDatabase} from '../support/database';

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

describe('refreshOnCommit', () => {
  async function watch(queryFn) {
    const database = await openDatabase();
    jest.useFakeTimers();
    const queries = new QueryClient();
    const observer = new QueryObserver(queries, {
      queryKey: ['fields'],
      queryFn,
      meta: {tables: ['fields']},
    });
    afterThisTest(() => jest.useRealTimers());
    afterThisTest(refreshOnCommit(database, queries));
    afterThisTest(observer.subscribe(() => {}));
    return {
      observer,
      commit: origin => database.commit([], {tables: ['fields'], origin}),
    };
  }

  test('a restore of 200 pages is followed once a second, to its last page', async () => {
    let pages = 0;
    const read = jest.fn(async () => pages);
    const {observer, commit} = await watch(read);
    while (pages < 200) {
      pages++;
      await commit('sync');
      await jest.advanceTimersByTimeAsync(10);
    }
    await jest.advanceTimersByTimeAsync(2000);
    expect(read.mock.calls.length).toBeLessThanOrEqual(5);
    expect(observer.getCurrentResult().data).toBe(200);
  });

  test('a first read that a commit overtakes is read again', async () => {
    const slowly = () =>
      new Promise(resolve => setTimeout(resolve, 50, 'before'));
    const {observer, commit} = await watch(
      jest.fn(async () => 'after').mockImplementationOnce(slowly),
    );
    await commit('edit');
    await jest.advanceTimersByTimeAsync(100);
    expect(observer.getCurrentResult().data).toBe('after');
  });
});

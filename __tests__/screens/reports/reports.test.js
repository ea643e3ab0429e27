import {waitFor} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {FIELDS_PER_PART} from '../../../src/database/reports';
import {SESSIONS_PER_PAGE} from '../../../src/database/sessionTable';
import {
  APRIL_20,
  exportedRows,
  saveRecord,
  saveSession,
} from '../../database/savedRecords';
import {openApp} from '../../support/app';

async function openReports({extraFields = 0, ...options} = {}) {
  const app = await openApp({
    seed: true,
    ...options,
    prepare: async database => {
      await saveRecord(database, 'products', {
        id: 'urea',
        name: 'Urea',
        bushelWeightKg: null,
      });
      await saveSession(database, {
        id: 'morning',
        tanks: [{startKg: 320}, {startKg: 320}],
        measuredAreaHa: 30,
        flags: ['scaleLost'],
        measured: {fieldId: 'field', tanks: [], loads: []},
      });
      await saveSession(database, {
        id: 'evening',
        tanks: [
          {startKg: 630},
          {productId: 'urea', startKg: 6400, targetRateKgPerHa: null},
        ],
      });
      await saveSession(database, {
        id: 'mistake',
        state: 'discarded',
        tanks: [{startKg: 999}],
      });
      await saveSession(database, {
        id: 'old',
        startedAt: APRIL_20 - 365 * 86_400_000,
        tanks: [{startKg: 64}],
      });
      for (let n = 0; n < extraFields; n++) {
        const id = `extra ${n}`;
        await saveRecord(database, 'fields', {id, name: id});
        await saveSession(database, {id, fieldId: id, tanks: [{startKg: 2}]});
      }
    },
  });
  await app.openTab('Reports');
  return app;
}

const listed = app =>
  app.screen
    .queryAllByTestId(/^session-/)
    .map(card => card.props.testID.slice(8))
    .sort();

test('the table opens on the latest season, with rates and marks', async () => {
  const app = await openReports({switches: {online: false}});
  expect(listed(app)).toEqual(['evening', 'morning']);
  expect(app.screen.getByTestId('session-morning')).toHaveTextContent(
    /30 ha covered.*Corn 111640 kg21.3 kg\/hatarget 20.*Scale lost.*Corrected.*Not backed up/,
  );
  await app.set({online: true});
  await app.advance(30);
  await waitFor(
    () => expect(app.screen.queryAllByText('Not backed up')).toEqual([]),
    {timeout: 20_000},
  );
});

test('filters narrow the table and the export', async () => {
  const app = await openReports();
  await app.press('Season: 2026');
  await app.press('All seasons');
  expect(listed(app)).toEqual(['evening', 'morning', 'old']);
  await app.press('Product: All products');
  await app.press(app.screen.getByRole('radio', {name: 'Urea'}));
  expect(listed(app)).toEqual(['evening']);
  await app.press('Export CSV');
  expect(exportedRows(app.files.saved[0].text)).toHaveLength(1);
});

test("a field's rate is over the area that its sessions covered, under the season's totals", async () => {
  const app = await openReports({seed: {settings: {weightUnit: 'bu'}}});
  await app.press('Fields');
  expect(app.screen.getByTestId('field-field-2026')).toHaveTextContent(
    /Corn 11150 bu0.781 bu\/hatarget 0.787420 Apr · over 64 haUrea6,400 kg100 kg\/ha.*No bushel weight/,
  );
  expect(app.screen.getByTestId('season-2026')).toHaveTextContent(
    /Corn 11150 bu.*Urea6,400 kg/,
  );
});

test('a discarded session is reached by a link of its own, and opens', async () => {
  const app = await openReports();
  await app.press('Show 1 discarded session');
  expect(listed(app)).toEqual(['mistake']);
  expect(app.screen.queryByText('Export CSV')).toBeNull();
  await app.press(app.screen.getByTestId('session-mistake'));
  expect(app.screen.queryByText('Show finished sessions')).toBeNull();
});

test('the finished sessions return when the last discarded one is brought back', async () => {
  const app = await openReports();
  await app.press('Show 1 discarded session');
  await app.act(() =>
    saveSession(app.database, {id: 'mistake', tanks: [{startKg: 999}]}),
  );
  expect(listed(app)).toEqual(['evening', 'mistake', 'morning']);
});

test('a large farm reaches its older records by a link at the end of each view', async () => {
  const extraFields = Math.max(FIELDS_PER_PART, SESSIONS_PER_PAGE);
  const app = await openReports({extraFields, switches: {online: false}});
  await app.press('Season: 2026');
  await app.press('All seasons');
  // Only the first few rows are mounted, so the rest are read from the list itself.
  const rows = () => app.screen.UNSAFE_getByType(FlatList).props.data;
  await app.press('Show older sessions');
  expect(
    rows()
      .slice(SESSIONS_PER_PAGE)
      .map(row => row.session.id),
  ).toEqual(['evening', 'morning', 'old']);

  const seasons = () => rows().flatMap(row => (row.fieldId ? row.season : []));
  const latest = Array(extraFields + 1).fill(2026);
  for (const view of ['Fields', 'Harvest']) {
    await app.press(view);
    expect(seasons()).toEqual(latest);
    await app.press('Show older seasons');
    expect(seasons()).toEqual([...latest, 2025]);
    expect(app.screen.queryByText('Show older seasons')).toBeNull();
  }
});

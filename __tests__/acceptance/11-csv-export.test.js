import {
  APRIL_20,
  exportedRows,
  saveRecord,
  saveSession,
} from '../database/savedRecords';
import {openApp} from '../support/app';

test('Check 11: two finished sessions export as 2 data rows with field, product, kg and dates', async () => {
  const app = await openApp({
    seed: true,
    prepare: async database => {
      await saveRecord(database, 'fields', {id: 'river', name: 'Rivière'});
      await saveSession(database, {
        id: 'first',
        tanks: [
          {startKg: 1000, fills: [500], endKg: 300},
          {startKg: 200, endKg: 150},
        ],
      });
      await saveSession(database, {
        id: 'second',
        fieldId: 'river',
        startedAt: APRIL_20 + 86_400_000,
        tanks: [{startKg: 300, endKg: 20}],
      });
    },
  });

  await app.openTab('Reports');
  await app.press('Export CSV');

  expect(app.files.saved).toHaveLength(1);
  const [{name, text}] = app.files.saved;
  expect(name).toMatch(/^planter-tracker-2026-04-2\d\.csv$/);
  expect(exportedRows(text)).toMatchObject([
    {
      Field: 'Rivière',
      Products: 'Corn 111',
      'Applied kg': '280',
      Started: '2026-04-21 07:15',
      Finished: '2026-04-21 09:15',
    },
    {
      Field: 'North 160',
      Products: 'Corn 111',
      'Applied kg': '1250',
      Started: '2026-04-20 07:15',
      Finished: '2026-04-20 09:15',
    },
  ]);
  expect(app.screen.getByText('The report was saved.')).toBeOnTheScreen();

  await app.press('Share');
  expect(app.files.shared).toEqual(app.files.saved);
});

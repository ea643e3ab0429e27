import {describeBalance, lotTitle} from '../../src/core/inventory/lots';
import {lotBalances, lotHistory, readLot} from '../../src/database/lots';
import {openDatabase} from '../support/database';
import {saveBasics, saveRecord, saveSession} from './savedRecords';

let database;
beforeEach(async () => {
  database = await openDatabase();
  await saveBasics(database);
});

test('a lot is drawn by fills whatever became of their session', async () => {
  await saveSession(database, {
    id: 'finished',
    tanks: [
      {
        fills: [1000, -200, {addedKg: 9, deleted: true}],
      },
    ],
  });
  await saveSession(database, {
    id: 'discarded',
    state: 'discarded',
    tanks: [{fills: [300]}],
  });
  await saveSession(database, {
    id: 'open',
    state: 'loading',
    tanks: [{fills: [400]}],
  });
  const [balance] = await lotBalances(database);
  expect(balance).toMatchObject({
    loadedKg: 1500,
    remainingKg: 3500,
    overdrawnKg: 0,
  });
  expect(lotTitle(balance.lot)).toBe('Co-op, 12 March');
});

test('a lot never shows less than zero', async () => {
  await saveRecord(database, 'loadEvents', {id: 'fill', addedKg: 5140});
  const [balance] = await lotBalances(database);
  expect(describeBalance(balance, kg => `${kg} kg`)).toBe(
    '0 left, 140 kg overdrawn',
  );
});

test('a lot that is emptied exactly is not overdrawn by rounding', async () => {
  await saveRecord(database, 'lots', {id: 'lot', purchasedKg: 0.3});
  await saveSession(database, {id: 'a', tanks: [{fills: [0.1, 0.2]}]});
  expect(await lotBalances(database)).toMatchObject([
    {remainingKg: 0, overdrawnKg: 0},
  ]);
});

test("lists one product's lots, oldest first, and keeps a deleted lot readable", async () => {
  await saveRecord(database, 'lots', {id: 'older', purchasedAt: 1});
  await saveRecord(database, 'lots', {id: 'other', productId: 'urea'});
  await saveRecord(database, 'lots', {id: 'gone', deleted: true});
  expect(
    (await lotBalances(database, 'product')).map(({lot}) => lot.id),
  ).toEqual(['older', 'lot']);
  expect((await lotHistory(database, 'gone')).balance.remainingKg).toBe(5000);
});

test('a lot goes to the field that it is carried on to, with no fill there', async () => {
  await saveRecord(database, 'fields', {id: 'south', name: 'South'});
  await saveSession(database, {id: 'a', tanks: [{fills: [900], endKg: 400}]});
  await saveSession(database, {
    id: 'b',
    fieldId: 'south',
    tanks: [{lotId: 'lot', startKg: 400}],
  });
  expect((await lotHistory(database, 'lot')).appliedKgByField).toEqual(
    new Map([
      ['field', 500],
      ['south', 400],
    ]),
  );
});

test.each([
  ['a fill', {tanks: [{fills: [100]}]}, true],
  ['a tank that carried it on', {tanks: [{lotId: 'lot'}]}, true],
  [
    'a fill taken back',
    {tanks: [{fills: [{addedKg: 100, deleted: true}]}]},
    false,
  ],
  ['a discarded tank', {state: 'discarded', tanks: [{lotId: 'lot'}]}, false],
])('whether a lot is in use after %s', async (_, session, used) => {
  await saveSession(database, {id: 'only', ...session});
  expect(await readLot(database, 'lot')).toMatchObject({used});
});

import {bushelKgOfCrop} from '../../src/core/reports/fieldTotals';
import {NO_FILTER} from '../../src/core/reports/report';
import {fieldTotals, listSeasons, isUnsynced} from '../../src/database/reports';
import {
  exportReport,
  SESSIONS_PER_PAGE,
  sessionTable,
} from '../../src/database/sessionTable';
import {openDatabase} from '../support/database';
import {
  APRIL_20,
  exportedRows,
  saveBasics,
  saveRecord,
  saveSession,
} from './savedRecords';

let database;
beforeEach(async () => {
  database = await openDatabase();
  await saveBasics(database);
  await saveRecord(database, 'fields', {
    id: 'south',
    name: '=Côte, "sud"',
    areaHa: 10,
  });
  await saveRecord(database, 'products', {id: 'urea', name: 'Urea'});
  await saveRecord(database, 'equipment', {id: 'tender', name: 'Tender'});
});

const save = (id, tanks, session) =>
  saveSession(database, {id, tanks, ...session});
const totals = async filter =>
  (await fieldTotals(database, {...NO_FILTER, ...filter})).items;
const listed = async filter =>
  (await sessionTable(database, {...NO_FILTER, ...filter})).items.map(
    row => row.session.id,
  );
const exported = async filter =>
  exportedRows(await exportReport(database, {...NO_FILTER, ...filter}));
const BY_TENDER = {equipmentId: 'tender', delivery: true};

test("a field's sessions and tanks add up product by product", async () => {
  await save('a', [{startKg: 1000, fills: [500], endKg: 300}, {startKg: 100}]);
  await save('b', [
    {startKg: 300, fills: [-100]},
    {productId: 'urea', startKg: 80},
  ]);
  expect(await totals()).toMatchObject([
    {
      fieldId: 'field',
      season: 2026,
      inputs: [
        {productId: 'product', totalKg: 1500},
        {productId: 'urea', totalKg: 80},
      ],
    },
  ]);
});

test('a tank that comes out below zero counts as 0 and is flagged', async () => {
  await save('a', [{startKg: 100, endKg: 400}, {startKg: 50}]);
  expect((await totals())[0].inputs[0].totalKg).toBe(50);
  expect((await exported())[0].Flags).toBe('Check the scale');
});

test('discarded and open sessions, and deleted fills, are never counted or exported', async () => {
  await save('kept', [{startKg: 100, fills: [{addedKg: 900, deleted: true}]}]);
  await save('discarded', [{startKg: 500}], {state: 'discarded'});
  await save('open', [{startKg: 500}], {state: 'applying'});
  expect((await totals())[0].inputs[0].totalKg).toBe(100);
  expect(await exported()).toHaveLength(1);
  expect(
    (await sessionTable(database, NO_FILTER, 'discarded')).items,
  ).toMatchObject([{session: {id: 'discarded'}}]);
});

test("a tender's session counts only where nothing else put its product on that field in that season", async () => {
  await save('planted', [{startKg: 900}]);
  await save(
    'brought',
    [{startKg: 1000}, {productId: 'urea', startKg: 700}],
    BY_TENDER,
  );
  await save('last year', [{startKg: 400}], {
    ...BY_TENDER,
    startedAt: APRIL_20 - 365 * 86_400_000,
  });
  expect((await totals()).map(field => field.inputs)).toMatchObject([
    [
      {
        productId: 'product',
        totalKg: 900,
        deliveredKg: 1000,
        byDelivery: false,
      },
      {productId: 'urea', totalKg: 700, byDelivery: true},
    ],
    [{productId: 'product', totalKg: 400, byDelivery: true}],
  ]);
  const [tenderOnly] = await totals({equipmentId: 'tender'});
  expect(tenderOnly.inputs[0]).toMatchObject({totalKg: 0, deliveredKg: 1000});
});

test("a season is a calendar year in the phone's time zone", async () => {
  const newYear = new Date(2026, 0, 1).getTime();
  await save('eve', [{startKg: 3}], {startedAt: newYear - 1});
  await save('day', [{startKg: 2}], {startedAt: newYear});
  expect(await listed({season: 2025})).toEqual(['eve']);
  expect(await listed({season: 2026})).toEqual(['day']);
  expect((await totals()).map(field => field.season)).toEqual([2026, 2025]);
  expect((await exported()).map(row => row.Started)).toEqual([
    '2026-01-01 00:00',
    '2025-12-31 23:59',
  ]);
  expect(await listSeasons(database)).toEqual({
    all: [2026, 2025],
    lastWorked: 2026,
    lastHarvested: undefined,
  });
});

test('the pages hold every session once, also of those that began together', async () => {
  const count = SESSIONS_PER_PAGE + 5;
  for (let n = 0; n < count; n++) {
    await save(`session ${n}`, [{startKg: 1}]);
  }
  const first = await sessionTable(database, NO_FILTER);
  const last = await sessionTable(database, NO_FILTER, 'finished', first.next);
  const rows = [...first.items, ...last.items];
  expect([first.items.length, rows.length, last.next]).toEqual([
    SESSIONS_PER_PAGE,
    count,
    null,
  ]);
  expect(rows.every(row => row.tanks.length === 1)).toBe(true);
  expect(new Set(rows.map(row => row.session.id)).size).toBe(count);
});

describe("a field's rate", () => {
  const DAY_MS = 86_400_000;
  const input = async () => (await totals())[0].inputs[0];

  test('is over the area planted, between the dates of its sessions, with the latest target', async () => {
    await save('a', [{startKg: 400}], {measuredAreaHa: 20});
    await save('b', [{startKg: 260, targetRateKgPerHa: 22}], {
      typedAreaHa: 10,
      startedAt: APRIL_20 + DAY_MS,
    });
    expect(await input()).toMatchObject({
      totalKg: 660,
      areaHa: 30,
      rateKgPerHa: 22,
      targetRateKgPerHa: 22,
      firstAt: APRIL_20,
      lastAt: APRIL_20 + DAY_MS + 2 * 3_600_000,
    });
  });

  test('adds up over a second pass', async () => {
    await save('a', [{startKg: 6400}], {measuredAreaHa: 63});
    await save('b', [{startKg: 3200}], {measuredAreaHa: 62});
    expect(await input()).toMatchObject({areaHa: 64, rateKgPerHa: 150});
  });

  test('is over its own rows for a hybrid in each half of the planter', async () => {
    const half = {startKg: 640, rowShare: 0.5};
    await save('a', [half, {...half, productId: 'urea'}], {measuredAreaHa: 64});
    expect(await input()).toMatchObject({areaHa: 32, rateKgPerHa: 20});
  });

  test('and its dates pass over sessions in which nothing, or only a calibration, went out', async () => {
    await save('nothing', [{startKg: 500, endKg: 499.5}], {
      startedAt: APRIL_20 - 9 * DAY_MS,
    });
    expect(await totals()).toEqual([]);
    await save('calibration', [{startKg: 6}], {startedAt: APRIL_20 - DAY_MS});
    await save('a', [{startKg: 400}], {measuredAreaHa: 20});
    expect(await input()).toMatchObject({
      totalKg: 406,
      areaHa: 20,
      rateKgPerHa: 20,
      firstAt: APRIL_20,
    });
  });
});

test("a product filter's export totals that product alone, and keeps the other tank's columns", async () => {
  await save('a', [{startKg: 640}, {productId: 'urea', startKg: 6400}]);
  expect(await exported({productId: 'product'})).toMatchObject([
    {
      Products: 'Corn 111',
      'Applied kg': '640',
      'Tank 2 product': 'Urea',
      'Tank 2 used kg': '6400',
    },
  ]);
});

test('lot numbers follow the columns of the first release', async () => {
  await saveRecord(database, 'lots', {id: 'lot', lotNumber: 'B4471'});
  await save('a', [{fills: [500]}]);
  const [row] = await exported();
  expect(Object.entries(row).slice(38)).toEqual([
    ['Tank 2 used kg', ''],
    ['Tank 1 lot numbers', 'B4471'],
    ['Tank 2 lot numbers', ''],
  ]);
});

test.each([
  ['Yellow Corn', 25.401],
  ['SOYBEAN', 27.216],
  ['Sorghum', 25],
  ['Buckwheat', null],
  ['', 25],
])('a harvest of %j is shown in bushels of %s kg', (crop, kg) => {
  const sown = [
    {kind: 'seed', name: 'Sorghum 84', bushelWeightKg: 25},
    {kind: 'fertilizer', name: 'Urea', bushelWeightKg: null},
  ];
  expect(bushelKgOfCrop(crop, sown)).toEqual(kg && expect.closeTo(kg));
});

test('each filter narrows the table, the totals and the export alike', async () => {
  await save('a', [{startKg: 1}]);
  await save('b', [{productId: 'urea', startKg: 2}], {
    fieldId: 'south',
    equipmentId: 'tender',
  });
  for (const filter of [
    {fieldId: 'south'},
    {productId: 'urea'},
    {equipmentId: 'tender'},
  ]) {
    expect(await listed(filter)).toEqual(['b']);
    expect(await totals(filter)).toMatchObject([{inputs: [{totalKg: 2}]}]);
    expect(await exported(filter)).toMatchObject([{'Applied kg': '2'}]);
  }
});

test('the export has one row a session, with columns for each product and each tank', async () => {
  await saveRecord(database, 'lots', {
    id: 'shed',
    source: 'yard',
    sourceName: '',
    deleted: true,
  });
  await save(
    'a',
    [
      {startKg: 100, fills: [500, {addedKg: 50, lotId: 'shed'}], endKg: 250},
      {startKg: 100, lotId: 'lot'},
    ],
    {
      fieldId: 'south',
      measuredAreaHa: 20,
      flags: ['scaleLost'],
      measured: {fieldId: 'field', tanks: [], loads: []},
    },
  );
  const [row, ...others] = await exported();
  expect(others).toEqual([]);
  expect(row).toMatchObject({
    Field: '\'=Côte, "sud"',
    Products: 'Corn 111',
    'Applied kg': '500',
    'Delivered kg': '',
    Started: '2026-04-20 07:15',
    Finished: '2026-04-20 09:15',
    Equipment: 'Planter',
    'Area ha': '20',
    'Area from': 'Measured',
    Flags: 'Scale lost, Corrected',
    'Product 1 lb': '1102.31',
    'Product 1 rate kg/ha': '25',
    'Product 1 target kg/ha': '20',
    'Product 1 rate lb/ac': '22.304',
    'Product 2 name': '',
    'Tank 1 fills kg': '550',
    'Tank 1 used kg': '400',
    'Tank 2 lots': 'Co-op, 12 March 2026',
    'Tank 2 used kg': '100',
  });
  expect(row['Tank 1 lots'].split(' + ').sort()).toEqual([
    'Co-op, 12 March 2026',
    'Yard, 12 March 2026',
  ]);
});

test('the export gives two products a rate each, and keeps a delivery out of the applied columns', async () => {
  await save('a', [{startKg: 640}, {productId: 'urea', startKg: 6400}], {
    startedAt: APRIL_20 + 1,
  });
  await save('b', [{startKg: 1000}], BY_TENDER);
  expect(await exported()).toMatchObject([
    {
      Products: 'Corn 111 + Urea',
      'Product 1 rate kg/ha': '10',
      'Product 2 rate kg/ha': '100',
    },
    {
      'Applied kg': '',
      'Delivered kg': '1000',
      'Delivered lb': '2204.62',
      'Product 1 name': 'Corn 111',
      'Product 1 kg': '',
      'Tank 1 used kg': '1000',
      'Product 1 rate kg/ha': '',
      'Tank 2 product': '',
    },
  ]);
});

test('a session is unsynced while it, a tank or a fill of it is', async () => {
  for (const id of ['a', 'b', 'c', 'd']) {
    await save(id, [{fills: [1]}]);
  }
  await database.save(
    [],
    [
      [
        "UPDATE syncMeta SET dirty = recordId IN ('a', 'b-tank-0', 'c-fill-0-0')",
        [],
      ],
    ],
  );
  expect(
    await Promise.all([...'abcd'].map(id => isUnsynced(database, id))),
  ).toEqual([true, true, true, false]);
});

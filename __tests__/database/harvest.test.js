import fc from 'fast-check';
import {outcomesOf, planImport} from '../../src/core/harvest/plan';
import {hashOf} from '../../src/core/harvest/savedLoads';
import {deleteFromCatalog} from '../../src/database/catalog';
import {
  listImports,
  removeImport,
  savedLoads,
  saveImport,
} from '../../src/database/harvest';
import {fieldTotals} from '../../src/database/reports';
import {read} from '../core/harvest/cartFiles';
import {openDatabase, openDriver} from '../support/database';
import {saveBasics, saveRecord, saveSession} from './savedRecords';

const HEADINGS = 'Field,Date,Time,Net kg\n';
const MONDAY =
  'North 160,2026-10-19,14:05:31,20000\nNorth 160,2026-10-19,14:50:02,21000\n';
const TUESDAY = 'North 160,2026-10-20,09:10:00,19000\n';

async function openPhone(options) {
  const database = await openDatabase(options);
  await saveBasics(database);
  return database;
}

let importCount = 0;

/** As the import's last page does it. Gives what that page says of each name's loads. */
async function importText(database, text, options = {}) {
  const {
    importId = `import-${importCount++}`,
    chosen,
    answers,
    otherCart,
  } = options;
  const plan = planImport(
    read(text, answers),
    {
      fields: await database.list('fields'),
      saved: await savedLoads(database, 2025, 2026),
    },
    {importId, file: hashOf(text), matches: new Map(chosen), otherCart},
  );
  if (plan.newsCount > 0) {
    await saveImport(database, plan.loads, `${importId}.csv`, 1000);
  }
  return {
    ...plan,
    ...Object.fromEntries(plan.names.flatMap(outcomesOf)),
    byWeightCount: plan.loads.filter(load => load.doubt === 'byWeight').length,
    besideOthers: plan.loads.some(load => load.doubt === 'beside'),
  };
}

async function kgByField(database) {
  const {items} = await fieldTotals(database, {harvest: true});
  return Object.fromEntries(
    items.map(({fieldId, crops}) => [fieldId, crops[0].weightKg]),
  );
}

const harvestedKg = async database => (await kgByField(database)).field ?? 0;

/** Gives each phone the other's records, as a backup would. */
async function exchange(...phones) {
  const records = await Promise.all(
    phones.map(phone => phone.list('harvestRecords')),
  );
  for (const [index, phone] of phones.entries()) {
    await phone.save(
      records[1 - index].map(record => ({table: 'harvestRecords', record})),
    );
  }
}

test('identical loads in one file all count, and the file again adds nothing', async () => {
  const database = await openPhone();
  const text = `Field,Date,kg\n${'North 160,2026-10-19,20000\n'.repeat(400)}`;
  await importText(database, text, {importId: 'import'});
  const again = await importText(database, text);
  expect(again).toMatchObject({'already imported': 400, newsCount: 0});
  expect(await harvestedKg(database)).toBe(400 * 20000);
  expect(await listImports(database)).toEqual([
    {
      importId: 'import',
      fileName: 'import.csv',
      from: new Date(2026, 9, 19, 12).getTime(),
      to: new Date(2026, 9, 19, 12).getTime(),
      loadCount: 400,
      weightKg: 8e6,
    },
  ]);
});

test('the file re-saved and re-sorted by a spreadsheet adds nothing', async () => {
  const database = await openPhone();
  await importText(database, HEADINGS + MONDAY);
  await importText(
    database,
    'Net (kg);FIELD;Date\r\n21.000,0;NORTH160;10/19/26 2:50 PM\r\n20.000,0;north 160;10/19/26 2:05 PM',
  );
  expect(await harvestedKg(database)).toBe(41000);
});

test('the file with its questions answered another way is corrected, and counts once', async () => {
  const database = await openPhone();
  const text = 'Field;Date;Net\nNorth 160;10/03/2026;22046,2';
  await importText(database, text, {
    answers: {'date-order': 'month-first', unit: 'kg'},
  });
  const again = await importText(database, text, {
    answers: {'date-order': 'day-first', unit: 'lb'},
  });
  expect(again.corrected).toBe(1);
  expect(await harvestedKg(database)).toBeCloseTo(10000);
});

test('11 October and 10 November are two days', async () => {
  const database = await openPhone();
  for (const day of ['2026-10-11', '2026-11-10']) {
    await importText(database, `${HEADINGS}North 160,${day},14:05,20000`);
  }
  expect(await harvestedKg(database)).toBe(40000);
});

describe('a name that is matched to another field', () => {
  async function misfiled() {
    const database = await openPhone();
    await saveRecord(database, 'fields', {id: 'south', name: 'South'});
    await importText(database, HEADINGS + MONDAY);
    return database;
  }
  const chosen = [['North 160', 'south']];

  test.each([
    ['the same file', MONDAY, 41000],
    ['a later export', MONDAY + TUESDAY, 60000],
  ])(
    'in %s moves its loads, until that import is removed',
    async (_, rows, kg) => {
      const database = await misfiled();
      const plan = await importText(database, HEADINGS + rows, {
        chosen,
        importId: 'move',
      });
      expect(plan['moved from another field']).toBe(2);
      expect(await kgByField(database)).toEqual({south: kg});
      await removeImport(database, 'move', 2000);
      expect(await kgByField(database)).toEqual({field: 41000});
    },
  );

  test('leaves the loads that the file does not hold, and is remembered next season', async () => {
    const database = await misfiled();
    await importText(database, HEADINGS + TUESDAY, {chosen});
    expect(await kgByField(database)).toEqual({field: 41000, south: 19000});
    const next = await importText(
      database,
      HEADINGS + TUESDAY.replace('2026', '2027'),
    );
    expect(next.names).toMatchObject([{fieldId: 'south'}]);
  });

  test('can be moved back by the first file', async () => {
    const database = await misfiled();
    await importText(database, HEADINGS + MONDAY + TUESDAY, {chosen});
    await importText(database, HEADINGS + MONDAY, {
      chosen: [['North 160', 'field']],
    });
    expect(await kgByField(database)).toEqual({field: 41000, south: 19000});
  });
});

test('different exports of one harvest on two offline phones count once', async () => {
  const phones = [await openPhone(), await openPhone()];
  await importText(phones[0], HEADINGS + MONDAY);
  await importText(
    phones[1],
    'Field,Date,lb\nNorth 160,10/19/26,44100\nNorth 160,10/19/26,46300\nNorth 160,10/20/26,41880',
  );
  await exchange(...phones);
  for (const phone of phones) {
    expect(await harvestedKg(phone)).toBeCloseTo(60000, -2);
  }
});

test("loads that the user called another cart's stay so, when either cart's next export comes", async () => {
  const database = await openPhone();
  const cart = (...weights) =>
    ['Field,Date,kg', ...weights.map(kg => `North 160,2026-10-19,${kg}`)].join(
      '\n',
    );
  await importText(database, cart(100, 200));
  await importText(database, cart(200, 100), {otherCart: true});
  expect((await importText(database, cart(200, 100))).newsCount).toBe(0);
  await importText(database, cart(100, 200, 400));
  expect(await harvestedKg(database)).toBe(1000);
});

test("the first release's loads all count as they did, and a new import knows them", async () => {
  const database = await openPhone();
  const north = hashOf('north160');
  // The second is the first's lookalike, which the user added as another load.
  for (const [importId, id, weightKg] of [
    ['red', `20261019_845__20000_${north}_1`, 20000],
    ['blue', `20261019_845__20000_${north}_2`, 20000],
    ['red', `20261019_890__21000_${north}_1`, 21000],
  ]) {
    const harvestedAt = new Date(2026, 9, 19, 12).getTime();
    await database.put('harvestRecords', {
      id,
      importId,
      weightKg,
      harvestedAt,
      fieldId: 'field',
      crop: '',
      importedFrom: 'old.csv',
    });
  }
  expect(await harvestedKg(database)).toBe(61000);
  const plan = await importText(database, HEADINGS + MONDAY + TUESDAY);
  expect(plan).toMatchObject({
    'already imported': 2,
    'to add': 1,
    byWeightCount: 0,
  });
  expect(await harvestedKg(database)).toBe(80000);
});

test('a field that has a harvest cannot be deleted', async () => {
  const database = await openPhone();
  await importText(database, HEADINGS + MONDAY);
  await expect(
    deleteFromCatalog(
      database,
      'fields',
      await database.get('fields', 'field'),
    ),
  ).rejects.toThrow(
    'North 160 cannot be deleted: it has 2 loads in a harvest import.',
  );
});

test('removing an early export leaves the loads that a later one holds', async () => {
  const database = await openPhone();
  const early =
    'Field,Date,kg\nNorth 160,2026-10-19,10000\nNorth 160,2026-10-19,10100';
  await importText(database, early, {importId: 'early'});
  await importText(database, `${early}\nNorth 160,2026-10-20,10200`);
  await removeImport(database, 'early', 2000);
  expect(await harvestedKg(database)).toBe(30300);
});

test('a later export adds only its new loads, even if the cart has renamed the field', async () => {
  const database = await openPhone();
  await importText(database, HEADINGS + MONDAY);
  const later = (HEADINGS + MONDAY + TUESDAY).replace(/North 160/g, 'N160');
  await importText(database, later, {
    importId: 'later',
    chosen: [['N160', 'field']],
  });
  expect(await harvestedKg(database)).toBe(60000);
});

test.each([
  ['time', 'Time', '14:05', '14:07'],
  ['ticket', 'Ticket', '0101', 'B101'],
])(
  "a second cart's load of the same weight is told apart by its %s",
  async (_, heading, first, second) => {
    const database = await openPhone();
    for (const mark of [first, second, first.replace(/^0/, '')]) {
      await importText(
        database,
        `Field,Date,kg,${heading}\nNorth 160,2026-10-19,20000,${mark}`,
      );
    }
    expect(await harvestedKg(database)).toBe(40000);
  },
);

describe('a later export of the same loads in another form', () => {
  const UNITS = {
    kg: kg => kg,
    // The cart counts in steps of 20 lb.
    lb: kg => Math.round((kg * 2.20462) / 20) * 20,
    t: kg => (kg / 1000).toFixed(2),
    'bu at 56 lb': kg => Math.round((kg * 2.20462) / 56),
  };
  const form = fc.record({
    unit: fc.constantFrom(...Object.keys(UNITS)),
    columns: fc.subarray(['Date', 'Time', 'Ticket']),
  });
  const exportOf = (weightsKg, {unit, columns}) =>
    [
      ['Field', `Net ${unit}`, ...columns],
      ...weightsKg.map((kg, n) => {
        const cells = {
          Date: `2026-10-${19 + Math.floor(n / 12)}`,
          Time: `${8 + (n % 12)}:05`,
          Ticket: 101 + n,
        };
        return [
          'North 160',
          UNITS[unit](kg),
          ...columns.map(name => cells[name]),
        ];
      }),
    ]
      .map(cells => cells.join(';'))
      .join('\n');

  test('adds only its new loads, whatever its unit and columns', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(fc.integer({min: 19_000, max: 21_000}), {
          minLength: 2,
          maxLength: 30,
        }),
        form,
        form,
        async (weightsKg, first, later) => {
          const database = await openPhone();
          const some = weightsKg.slice(0, weightsKg.length / 2);
          await importText(database, exportOf(some, first));
          await importText(database, exportOf(weightsKg, later), {
            importId: 'later',
          });
          const again = await importText(database, exportOf(weightsKg, first));
          expect(again.newsCount).toBe(0);
          const allKg = weightsKg.reduce((sum, kg) => sum + kg);
          expect(Math.abs((await harvestedKg(database)) - allKg)).toBeLessThan(
            20 * weightsKg.length,
          );
        },
      ),
      {seed: 1, numRuns: 60},
    ));

  test('counts each load of the imports that are left once, whichever are removed', () =>
    fc.assert(
      fc.asyncProperty(
        fc.uniqueArray(fc.integer({min: 300, max: 400}), {
          minLength: 30,
          maxLength: 30,
        }),
        fc.uniqueArray(
          fc.record({
            form,
            count: fc.integer({min: 1, max: 30}),
            removed: fc.boolean(),
          }),
          {selector: ({count}) => count, maxLength: 5},
        ),
        async (steps, exports) => {
          const database = await openPhone();
          const weightsKg = steps.map(step => step * 60);
          const keptCounts = [0];
          for (const {form: shape, count, removed} of exports) {
            const {newsCount} = await importText(
              database,
              exportOf(weightsKg.slice(0, count), shape),
              {importId: `${count}`},
            );
            keptCounts.push(newsCount && !removed ? count : 0);
          }
          for (const {count} of exports.filter(({removed}) => removed)) {
            await removeImport(database, `${count}`, 2000);
          }
          const heldKg = weightsKg
            .slice(0, Math.max(...keptCounts))
            .reduce((sum, kg) => sum + kg, 0);
          expect(Math.abs((await harvestedKg(database)) - heldKg)).toBeLessThan(
            30 * 13,
          );
        },
      ),
      {seed: 2, numRuns: 40},
    ));

  test('is known by its time after a spreadsheet has spoilt its tickets', async () => {
    const database = await openPhone();
    const load = 'Field,Date,Time,kg,Ticket\nNorth 160,2026-10-19,14:05,20000';
    await importText(database, `${load},202610190001`);
    const plan = await importText(database, `${load},2.0261E+11`);
    expect(plan).toMatchObject({newsCount: 0, byWeightCount: 0});
  });
});

describe('a wet and a dry export of one harvest', () => {
  const wet = HEADINGS + MONDAY + TUESDAY;
  const dry =
    'Field,Date,Time,Dry lb\nNorth 160,10/19/26,2:05 PM,41887.8\nNorth 160,10/19/26,2:50 PM,46297';
  const untimed = text => text.replace(/,(Time|\d+:[^,]*)/g, '');

  test.each([
    ['wet', wet, dry],
    ['dry', dry, wet],
  ])(
    'on two offline phones counts once, dry, when the %s one is first',
    async (_, ...texts) => {
      const phones = [await openPhone(), await openPhone()];
      await importText(phones[0], texts[0], {importId: 'a'});
      await importText(phones[1], texts[1], {importId: 'b'});
      await exchange(...phones);
      for (const phone of phones) {
        expect(await harvestedKg(phone)).toBeCloseTo(19000 + 21000 + 19000, 0);
      }
    },
  );

  test('corrects the loads that have shrunk, until the dry one is removed', async () => {
    const database = await openPhone();
    await importText(database, wet);
    expect(await importText(database, dry, {importId: 'dry'})).toMatchObject({
      corrected: 1,
      'already imported': 1,
      besideOthers: false,
    });
    expect((await importText(database, `${wet}\n`)).newsCount).toBe(0);
    await removeImport(database, 'dry', 2000);
    expect(await harvestedKg(database)).toBe(60000);
  });

  test('with no times may be two carts, so both count, with a warning that stays', async () => {
    const database = await openPhone();
    await importText(database, untimed(wet));
    expect((await importText(database, untimed(dry))).besideOthers).toBe(true);
    expect((await fieldTotals(database, {harvest: true})).items).toMatchObject([
      {crops: [{weightKg: expect.closeTo(100_000, 0), overlaps: true}]},
    ]);
  });

  test.each([
    ['one minute in common', MONDAY, ['14:05', '15:30']],
    [
      'midnight for every load',
      MONDAY.replace(/14:\d\d/g, '00:00'),
      ['00:00', '00:00'],
    ],
  ])('is not seen in two carts with %s', async (_, first, times) => {
    const database = await openPhone();
    await importText(database, HEADINGS + first);
    const rows = times.map(time => `North 160,2026-10-19,${time},18000\n`);
    await importText(database, HEADINGS + rows.join(''));
    expect(await harvestedKg(database)).toBe(77000);
  });
});

test("a second cart's loads all count when only a few match the first cart's by weight", async () => {
  const database = await openPhone();
  const cart = (...weights) =>
    ['Field,Date,kg', ...weights.map(kg => `North 160,2026-10-19,${kg}`)].join(
      '\n',
    );
  await importText(database, cart(20000, 20100, 20200), {importId: 'red'});
  await importText(database, cart(20000, 20110, 20300), {importId: 'blue'});
  expect(await harvestedKg(database)).toBe(120_710);
  await importText(database, cart(20000, 20100, 20200, 20300));
  expect(await harvestedKg(database)).toBe(141_010);
});

test('a skipped name can be brought in later, and a name that fits two fields is not guessed', async () => {
  const database = await openPhone();
  await saveRecord(database, 'fields', {id: 'a', name: 'Home'});
  await saveRecord(database, 'fields', {id: 'b', name: 'HOME'});
  const text = `${HEADINGS}${MONDAY}Home,2026-10-20,10:00,500`;
  await importText(database, text);
  expect(await harvestedKg(database)).toBe(41000);
  await importText(database, text, {chosen: [['Home', 'b']]});
  expect(await kgByField(database)).toEqual({field: 41000, b: 500});
});

test('removing an import takes out its loads alone, and they can be imported again', async () => {
  const database = await openPhone();
  await importText(database, HEADINGS + MONDAY, {importId: 'monday'});
  await importText(database, HEADINGS + TUESDAY, {importId: 'tuesday'});
  const [{id}] = await database.list('harvestRecords', "importId = 'monday'");
  await database.save(
    [],
    [['UPDATE syncMeta SET dirty = 0, lastSyncedAt = 7', []]],
  );

  await removeImport(database, 'monday', 500);
  expect(await harvestedKg(database)).toBe(19000);
  expect(await database.get('harvestRecords', id)).toMatchObject({
    deleted: true,
    updatedAt: 1001,
  });
  expect(
    await database.select('SELECT lastSyncedAt FROM syncMeta WHERE dirty = 1'),
  ).toEqual([{lastSyncedAt: 7}, {lastSyncedAt: 7}]);

  await importText(database, HEADINGS + MONDAY);
  expect(await harvestedKg(database)).toBe(60000);
});

test('a failed save keeps none of the file', async () => {
  const driver = await openDriver();
  const database = await openPhone({driver});
  driver.failWrite();
  await expect(importText(database, HEADINGS + MONDAY)).rejects.toThrow(
    'disk is full',
  );
  expect(await harvestedKg(database)).toBe(0);
});

test('the comparison keeps seasons and crops apart', async () => {
  const database = await openPhone();
  await saveSession(database, {id: 'a', tanks: [{startKg: 1200}]});
  await importText(
    database,
    'Field,Date,Crop,kg\nNorth 160,2026-10-19,Corn,100\nNorth 160,2026-10-20,CORN,50\nNorth 160,2026-07-20,Rye,30\nNorth 160,2025-10-19,Beans,70',
  );
  expect((await fieldTotals(database, {harvest: true})).items).toMatchObject([
    {
      season: 2026,
      inputs: [{totalKg: 1200}],
      crops: [
        {crop: 'Rye', weightKg: 30},
        {crop: 'Corn', weightKg: 150},
      ],
    },
    {season: 2025, inputs: [], crops: [{crop: 'Beans', weightKg: 70}]},
  ]);
});

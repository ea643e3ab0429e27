import fc from 'fast-check';
import {guessColumns} from '../../src/core/harvest/headings';
import {matchFields, totalsByName} from '../../src/core/harvest/plan';
import {readHarvest} from '../../src/core/harvest/readHarvest';
import {readSheet} from '../../src/core/harvest/sheet';
import {NO_FILTER} from '../../src/core/reports/report';
import {
  listImports,
  previewImport,
  removeImport,
  saveImport,
} from '../../src/database/harvest';
import {harvestComparison} from '../../src/database/reports';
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

async function importText(
  database,
  text,
  {importId = 'import', chosen = [], answers = {}} = {},
) {
  const sheet = readSheet(text);
  const {loads} = readHarvest(sheet, guessColumns(sheet.headings), {
    season: 2026,
    ...answers,
  });
  const found = matchFields(totalsByName(loads), await database.list('fields'));
  const plan = await previewImport(
    database,
    loads,
    new Map([...found, ...chosen]),
  );
  await saveImport(database, plan.loads, {
    importId,
    fileName: `${importId}.csv`,
    importedAt: 1000,
  });
  return plan;
}

const harvestedKg = async database =>
  (await database.list('harvestRecords')).reduce(
    (sum, load) => sum + load.weightKg,
    0,
  );

test('identical loads in one file all count, and the file again adds nothing', async () => {
  const database = await openPhone();
  const text = `Field,Date,kg\n${'North 160,2026-10-19,20000\n'.repeat(400)}`;
  await importText(database, text);
  const again = await importText(database, text, {importId: 'renamed'});
  expect(again.names).toMatchObject([{loadCount: 0, repeatCount: 400}]);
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

test('the file with its questions answered the other way adds nothing', async () => {
  const database = await openPhone();
  const text = 'Field;Date;Net\nNorth 160;10/03/2026;12340';
  await importText(database, text, {
    answers: {dateOrder: 'month-first', unit: 'kg'},
  });
  await importText(database, text, {
    answers: {dateOrder: 'day-first', unit: 'lb'},
  });
  expect(await harvestedKg(database)).toBe(12340);
});

test('a later export adds only its new loads, even if the cart has renamed the field', async () => {
  const database = await openPhone();
  await importText(database, HEADINGS + MONDAY);
  const later = (HEADINGS + MONDAY + TUESDAY).replace(/North 160/g, 'N160');
  await importText(database, later, {
    importId: 'later',
    chosen: [['n160', 'field']],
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
          expect(again.loads).toEqual([]);
          expect(await database.list('harvestRecords')).toHaveLength(
            weightsKg.length,
          );
        },
      ),
      {seed: 1, numRuns: 60},
    ));

  test('is known by its time after a spreadsheet has spoilt its tickets', async () => {
    const database = await openPhone();
    const load = 'Field,Date,Time,kg,Ticket\nNorth 160,2026-10-19,14:05,20000';
    await importText(database, `${load},202610190001`);
    const plan = await importText(database, `${load},2.0261E+11`);
    expect(plan).toMatchObject({loads: [], lookalikeCount: 0});
  });

  test('with other weights is added, but not without a warning', async () => {
    const database = await openPhone();
    await importText(database, HEADINGS + MONDAY);
    const dry = (HEADINGS + MONDAY + TUESDAY).replace(/000\n/g, '400\n');
    expect((await importText(database, dry)).besideCount).toBe(2);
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
  await importText(database, text, {chosen: [['home', 'b']]});
  expect(await harvestedKg(database)).toBe(41500);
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
  expect(await database.get('harvestRecords', id)).toMatchObject({
    deleted: false,
    updatedAt: 1002,
  });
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
  expect((await harvestComparison(database, NO_FILTER)).items).toMatchObject([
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

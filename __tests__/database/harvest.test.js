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
  const {loads} = readHarvest(readSheet(text), answers);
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
      importedAt: 1000,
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
  const text = 'Field;Date;kg\nNorth 160;10/03/2026;12,340';
  await importText(database, text, {
    answers: {dateOrder: 'month-first', decimalMark: 'point'},
  });
  await importText(database, text, {
    answers: {dateOrder: 'day-first', decimalMark: 'comma'},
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
  expect(await harvestComparison(database, NO_FILTER)).toMatchObject([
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

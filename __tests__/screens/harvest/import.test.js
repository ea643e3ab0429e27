import {listImports} from '../../../src/database/harvest';
import {saveRecord} from '../../database/savedRecords';
import {openApp} from '../../support/app';

const CART =
  'Field,Date,Net kg\nNorth 160,2026-10-19,20000\nNorth 160,2026-10-19,20000\n';

async function choose(app, text, name = 'cart.csv') {
  app.files.toPick = {name, text};
  await app.openTab('Reports');
  await app.press('Harvest');
  await app.press('Import harvest');
  await app.press('Choose file');
}

async function answer(app, label, choice) {
  await app.press(new RegExp(`^${label}:`));
  await app.press(choice);
}

async function importFile(app, ...file) {
  await choose(app, ...file);
  await app.press('Next');
  await app.press('Save');
}

test('asks what the file leaves open, and keeps skipped names and rows in sight', async () => {
  const app = await openApp({seed: true});
  await choose(
    app,
    'Field;Amount\nN160;1,000\nNeighbour;5\nN160;n/a\nTotal;1,005',
  );

  app.see('What unit is "Amount" in?');
  expect(app.screen.getByRole('button', {name: 'Next'})).toBeDisabled();
  await answer(app, 'Unit', 'Bushels (bu)');
  await answer(app, 'Numbers', '1000');
  await app.press('Bushel of this crop: Choose');
  await app.type('Search', '56');
  await app.press('56 lb (25.4 kg)');
  await answer(app, 'Season', '2025');
  app.see(/has "n\/a" where a weight should be/);
  await answer(app, 'Unreadable rows', 'Leave out');
  await app.press('Next');

  expect(app.screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  await answer(app, 'Field for N160', 'North 160');
  await app.press('Skip the rest');
  for (const text of [
    'Save 1 load?',
    '1 load skipped',
    'Line 4 is left out',
    'Line 5 is left out',
  ]) {
    app.see(text);
  }
  await app.press('Save');
  expect(app.screen.getByTestId('field-field-2025')).toHaveTextContent(
    /Harvest25,401 kg/,
  );
});

test('a failed save is shown and can be tried again; the file again adds nothing; an import can be removed', async () => {
  const app = await openApp({seed: true, switches: {online: false}});
  await choose(app, CART);
  await app.press('Next');
  app.phone.parts.driver.failWrite();
  await app.press('Save');
  app.see(/disk is full/);
  await app.press('Save');
  app.see('40,000 kg');

  await choose(app, CART, 'copy of cart.csv');
  await app.press('Next');
  app.see('2 loads already imported');
  await app.press('Done');

  await app.press('Import harvest');
  app.see(/^19 Oct 2026\s2 loads/);
  await app.press('Remove cart.csv');
  await app.press('Remove');
  await app.press('Back');
  app.see('Nothing to compare');
});

test("a second cart's load of the same weight can be added, though nothing tells it apart", async () => {
  const app = await openApp({seed: true});
  await importFile(app, CART);

  await choose(
    app,
    'Field,Date,Net kg\nNorth 160,2026-10-19,20000',
    'blue.csv',
  );
  await app.press('Next');
  app.see('1 load matched by weight alone');
  app.see('Nothing to add');
  await app.press('Other loads');
  await app.press('Save');
  app.see('60,000 kg');
});

test('the guessed columns and unit can be overruled', async () => {
  const app = await openApp({seed: true});
  await choose(app, 'Where,Date,Net kg\nNorth 160,2026-10-19,22046.2');
  expect(app.screen.getByRole('button', {name: 'Next'})).toBeDisabled();
  await answer(app, 'Field names', 'Where');
  await answer(app, 'Unit', 'Pounds (lb)');
  await app.press('Next');
  app.see('10,000 kg');
});

test('a file in bushels is offered the bushel of its crop, and is compared in bushels', async () => {
  const app = await openApp({
    seed: {settings: {weightUnit: 'bu', areaUnit: 'ac'}},
  });
  await choose(
    app,
    'Field,Date,Crop,Net bu\nNorth 160,10/03/2025,Soybeans,8000',
  );
  app.see('60 lb (27.2 kg)');
  await answer(app, 'Date order', '3 Oct 2025');
  await app.press('Next');
  await app.press('Save');
  app.see('8,000 bu', /^[\d.]+ bu\/ac$/, 'At 60 lb a bushel');
});

test("a file's own bushel weight is shown", async () => {
  const app = await openApp();
  await choose(app, 'Field,Year,Bushels (55.5 lb/bu)\nNorth,2026,100');
  app.see('55.5 lb (25.2 kg)');
});

test('the season just imported is shown, whatever the filter was', async () => {
  const app = await openApp({seed: true});
  await importFile(app, CART);
  await answer(app, 'Season', '2026');
  await importFile(app, 'Field,Date,Net kg\nNorth 160,2024-10-19,7000');
  expect(app.screen.getByTestId('field-field-2024')).toHaveTextContent(
    /Harvest7,000 kg/,
  );
});

test('two phones that import different exports offline end with each load once', async () => {
  const offline = {switches: {online: false}};
  const prepare = database => saveRecord(database, 'fields', {id: 'field'});
  const first = await openApp({prepare, ...offline});
  await importFile(first, CART);
  const second = await openApp({rig: first.rig, prepare, ...offline});
  await importFile(
    second,
    'Year;Field;Tonnes\n2026;North 160;20\n2026;North 160;20\n2026;North 160;5',
  );

  for (const app of [first, second]) {
    await app.set({online: true});
  }
  await second.advance(240);
  for (const app of [first, second]) {
    expect(app.screen.getByText('99,208 lb')).toBeTruthy();
    expect(await listImports(app.database)).toHaveLength(2);
  }
});

test('a file with no readable row says why', async () => {
  const app = await openApp();
  await choose(app, 'Field,Date,kg\nNorth,week 41,100');
  app.see(/^No row can be read as a load. Line 2 has "week 41"/);
  expect(app.screen.getByRole('button', {name: 'Next'})).toBeDisabled();
});

test('a spreadsheet is refused with what to do', async () => {
  const app = await openApp();
  await choose(app, 'PK\x03\x04', 'cart.xlsx');
  app.see(/save it as "CSV UTF-8"/);
  app.see('Choose file');
});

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

async function next(app, times) {
  for (let page = 0; page < times; page++) {
    await app.press('Next');
  }
}

test('asks what the file leaves open, and keeps skipped names and rows in sight', async () => {
  const app = await openApp({seed: true});
  await choose(
    app,
    'Field;Amount\nN160;1,000\nNeighbour;5\nN160;n/a\nTotal;1,005',
  );
  await next(app, 1);

  app.see('What unit is "Amount" in?');
  expect(app.screen.getByRole('button', {name: 'Next'})).toBeDisabled();
  await app.press('Bushels (bu)');
  await next(app, 1);
  await app.press('1000');
  await next(app, 1);
  await app.type('Bushel weight', '25,4');
  await next(app, 1);
  await app.press('2025');
  await next(app, 1);
  app.see(/has "n\/a" where a weight should be/);
  await app.press('Leave out');

  expect(app.screen.getByRole('button', {name: 'Next'})).toBeDisabled();
  await app.press('Field for N160: Choose a field');
  await app.press('North 160');
  await app.press('Skip the rest');
  await next(app, 1);
  for (const text of [
    'Add 1 load?',
    '1 load skipped',
    'Line 4 is left out',
    'Line 5 is left out',
  ]) {
    app.see(text);
  }
  await app.press('Save');
  expect(app.screen.getByTestId('field-field-2025')).toHaveTextContent(
    /Harvest25,400 kg/,
  );
});

test('a failed save is shown and can be tried again; the file again adds nothing; an import can be removed', async () => {
  const app = await openApp({seed: true, switches: {online: false}});
  await choose(app, CART);
  await next(app, 2);
  app.phone.parts.driver.failWrite();
  await app.press('Save');
  app.see(/disk is full/);
  await app.press('Save');
  app.see('40,000 kg');

  await choose(app, CART, 'copy of cart.csv');
  await next(app, 2);
  app.see('2 loads already imported');
  await app.press('Done');

  await app.press('Show 1 import');
  app.see(/^19 Oct 2026\s2 loads/);
  await app.press('Remove cart.csv');
  await app.press('Remove');
  app.see('Nothing to compare');
});

test("a second cart's load of the same weight can be added, though nothing tells it apart", async () => {
  const app = await openApp({seed: true});
  await choose(app, CART);
  await next(app, 2);
  await app.press('Save');

  await choose(
    app,
    'Field,Date,Net kg\nNorth 160,2026-10-19,20000',
    'blue.csv',
  );
  await next(app, 2);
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
  await app.press('Field names: Choose a column');
  await app.press('Where');
  await app.press('Unit: Kilograms (kg)');
  await app.press('Pounds (lb)');
  await next(app, 2);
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
  await next(app, 1);
  expect(app.screen.getByLabelText('Bushel weight')).toHaveDisplayValue('60');
  await next(app, 1);
  await app.press('3 Oct 2025');
  await next(app, 2);
  await app.press('Save');
  app.see('8,000 bu', /^[\d.]+ bu\/ac$/, 'At 60 lb a bushel');
});

test('two phones that import one file offline end with its loads once', async () => {
  const offline = {switches: {online: false}};
  const prepare = database => saveRecord(database, 'fields', {id: 'field'});
  const importOn = async app => {
    await choose(app, CART);
    await next(app, 2);
    await app.press('Save');
  };
  const first = await openApp({prepare, ...offline});
  await importOn(first);
  const second = await openApp({rig: first.rig, prepare, ...offline});
  await importOn(second);

  for (const app of [first, second]) {
    await app.set({online: true});
  }
  await second.advance(120);
  for (const {database} of [first, second]) {
    expect(
      await database.select('SELECT * FROM syncMeta WHERE dirty = 1'),
    ).toEqual([]);
    expect(await database.list('harvestRecords')).toHaveLength(2);
  }
});

test('a spreadsheet is refused with what to do', async () => {
  const app = await openApp();
  await choose(app, 'PK\x03\x04', 'cart.xlsx');
  app.see(/save it as "CSV UTF-8"/);
  app.see('Choose file');
});

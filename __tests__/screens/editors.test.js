import {fireEvent} from '@testing-library/react-native';
import {openApp} from '../support/app';
import {startSeededField} from '../support/tanks';

async function openSettings(options, ...presses) {
  const app = await openApp(options);
  await app.openTab('Settings');
  await pressEach(app, ...presses);
  return app;
}

async function pressEach(app, ...names) {
  for (const name of names) {
    await app.press(name);
  }
}

async function typeEach(app, entries) {
  for (const [label, text] of Object.entries(entries)) {
    await app.type(label, text);
  }
}

const expectValue = (app, label, text) =>
  expect(app.screen.getByLabelText(label)).toHaveDisplayValue(text);

describe('fields', () => {
  test('a double tap saves one field, which reads back as typed and follows the area unit', async () => {
    const app = await openSettings({}, 'Fields', 'Add field');
    await typeEach(app, {Name: 'River flat', Area: '158,25'});
    const save = app.control('Save');
    await app.act(() => [1, 2].forEach(() => fireEvent.press(save)));
    expect(await app.database.list('fields')).toHaveLength(1);
    app.see('158.25 ac');
    await pressEach(app, 'Back', 'Hectares', 'Fields');
    app.see('64.04 ha');
  });

  test('bad entries are named beside their fields, and an ambiguous number is asked about', async () => {
    const app = await openSettings({seed: true}, 'Fields', 'Add field');
    await typeEach(app, {Name: 'north160', Area: '1,250'});
    await app.press('Save');
    app.see('You already have "North 160". Choose another name.');
    app.see(/can be read two ways/);

    await app.type('Name', 'Big one');
    await pressEach(app, '1250 ha', 'Save');
    app.see('1,250 ha');
  });

  test('renaming in another unit leaves the area as it was', async () => {
    const app = await openSettings(
      {seed: {settings: {areaUnit: 'ac'}}},
      'Fields',
      'North 160',
    );
    expectValue(app, 'Area', '158.1');
    await app.type('Name', 'North quarter');
    await app.press('Save');
    expect(await app.database.get('fields', 'field')).toMatchObject({
      name: 'North quarter',
      areaHa: 64,
    });
  });

  test('typed text outlives a failed save, and is not dropped without a question', async () => {
    const app = await openSettings({}, 'Fields', 'Add field');
    await typeEach(app, {Name: 'River flat', Area: '80'});
    jest
      .spyOn(app.database, 'put')
      .mockRejectedValueOnce({message: 'The disk is full'});
    await app.press('Save');
    app.see('The disk is full');
    await pressEach(app, 'Close', 'Keep editing');
    expectValue(app, 'Name', 'River flat');
    await pressEach(app, 'Close', 'Discard');
    app.see('No fields yet');
  });

  test("the pin comes from the phone's location, once that is allowed", async () => {
    const app = await openSettings(
      {seed: true, switches: {location: 'denied'}},
      'Fields',
      'North 160',
      'Use my location',
    );
    await app.advance(2);
    await app.press('Open settings');
    expect(app.phone.requests).toContain('appSettings');

    await app.set({location: 'allowed'});
    await app.press('Use my location');
    await app.advance(3);
    app.see(/°\sN, .*°\sW$/);
    await app.press('Save');
    expect((await app.database.get('fields', 'field')).lat).toBeGreaterThan(0);
  });

  test('with no position the editor says so, and sets no pin', async () => {
    const app = await openSettings(
      {seed: true, switches: {location: 'unavailable'}},
      'Fields',
      'North 160',
      'Use my location',
    );
    await app.advance(25);
    app.see(/^The phone could not find its position/);
    expect(app.screen.queryByLabelText('Remove pin')).toBeNull();
  });

  test('one of 300 is found by any of its words, in the list and in a picker', async () => {
    const names = Array.from({length: 300}, (_, index) => `Section ${index}`);
    const app = await openSettings(
      {
        prepare: database =>
          database.save(
            [...names, 'West of Côté’s'].map(name => ({
              table: 'fields',
              record: {id: name, name, areaHa: 1, lat: null, lon: null},
            })),
          ),
      },
      'Fields',
    );
    await app.type('Search', 'cotes WEST');
    app.see('West of Côté’s');
    expect(app.screen.queryByText(/^Section/)).toBeNull();
    await app.type('Search', 'east');
    app.see('No name matches. Try fewer letters.');
    expect(app.screen.queryByText('No fields yet')).toBeNull();

    await app.press('Back');
    await app.openTab('Reports');
    await app.press('Field: All fields');
    await app.type('Search', 'section299');
    await app.press('Section 299');
    expect(app.screen.getByLabelText('Field: Section 299')).toBeOnTheScreen();
  });

  test('a field with no sessions is deleted after a question', async () => {
    const app = await openSettings(
      {seed: true},
      'Fields',
      'North 160',
      'Delete field',
    );
    app.see('Delete North 160?');
    await app.press('Delete');
    app.see('No fields yet');
  });
});

describe('products', () => {
  test('a standard bushel makes the target rate bushels an acre', async () => {
    const app = await openSettings({}, 'bu', 'Products', 'Add product');
    app.see('No bushel weight, so shown in lb');
    await app.press('Soybeans');
    await typeEach(app, {Name: 'Beans', 'Target rate': '1.5'});
    await app.press('Save');
    app.see('Seed · Target 1.5 bu/ac · 60 lb/bu');
    await pressEach(app, 'Back', 'lb', 'Products');
    app.see(/Target 90 lb\/ac/);
  });

  test('a seed count is not taken for a weight, but lime may go on by the ton', async () => {
    const app = await openSettings({}, 'Products', 'Add product');
    await typeEach(app, {Name: 'Lime', 'Target rate': '140000'});
    await app.press('Save');
    app.see(/^That looks like a seed count. Enter a weight in lb\/ac/);
    await app.type('Target rate', '8000');
    await pressEach(app, 'Fertilizer', 'Save');
    app.see('Fertilizer · Target 8,000 lb/ac');
  });

  test('a population that fertilizer does not show cannot keep it from being saved', async () => {
    const app = await openSettings({}, 'Products', 'Add product');
    await typeEach(app, {Name: 'Urea', 'Target population': 'lots'});
    await pressEach(app, 'Fertilizer', 'Save');
    expect(await app.database.list('products')).toMatchObject([
      {name: 'Urea', kind: 'fertilizer'},
    ]);
  });

  test('a product with a lot says why it stays', async () => {
    const app = await openSettings(
      {seed: true},
      'Products',
      'Corn 111',
      'Delete product',
    );
    app.see('Corn 111 cannot be deleted: it has 1 inventory lot.');
  });
});

describe('equipment', () => {
  test('one tank is saved with one label and capacity, whatever the second held', async () => {
    const app = await openSettings(
      {},
      'Equipment',
      'Add equipment',
      'Spreader',
    );
    await typeEach(app, {
      Name: 'Buggy',
      'Working width': '60 ft',
      'Tank 2 capacity': 'lots',
    });
    await app.press('1 tank');
    await app.type('Tank capacity', '500 kg');
    await app.press('Save');
    app.see('Spreader · 1 tank · 60 ft · No scale');
    expect(await app.database.list('equipment')).toMatchObject([
      {tankLabels: ['Tank'], capacitiesKg: [500]},
    ]);
  });

  test('two tanks cannot share a label', async () => {
    const app = await openSettings({}, 'Equipment', 'Add equipment');
    await typeEach(app, {Name: 'Planter', 'Tank 1 label': 'right'});
    await app.press('Save');
    app.see('Give the two tanks different labels.');
    expect(await app.database.list('equipment')).toEqual([]);
  });

  test('Pair scale saves first, and a later save keeps the scale', async () => {
    const app = await openSettings(
      {},
      'Equipment',
      'Add equipment',
      'Pair scale',
    );
    app.see('Fill this in.');
    await app.type('Name', 'Planter');
    await app.press('Pair scale');
    const [equipment] = await app.database.list('equipment');
    await app.act(() =>
      app.database.put('equipment', {...equipment, scaleId: 'A1'}),
    );
    await app.press('Back');

    expectValue(app, 'Name', 'Planter');
    await app.type('Name', '24-row planter');
    await app.press('Save');
    expect(await app.database.list('equipment')).toMatchObject([
      {name: '24-row planter', scaleId: 'A1'},
    ]);
  });
});

test('the cab follows edits made during a field, which cannot lose its tanks or itself', async () => {
  const app = await openApp({
    seed: {equipment: {widthM: null}},
    weights: [500, 500],
  });
  const band = () => app.screen.getByTestId('rate-band');
  await startSeededField(app);
  await app.press('Apply');
  expect(band()).toHaveTextContent(/Amount only/);

  await app.openTab('Settings');
  await pressEach(app, 'Fields', 'North 160', 'Delete field');
  app.see('North 160 cannot be deleted: it has 1 session.');
  await pressEach(app, 'Close', 'Back', 'Products', 'Corn 111');
  await app.type('Target rate', '31.5');
  await pressEach(app, 'Save', 'Back', 'Equipment', 'Corn planter');
  await app.type('Working width', '18');
  await pressEach(app, '1 tank', 'Save');
  app.see(/^The number of tanks cannot change/);
  await pressEach(app, '2 tanks', 'Save', 'Back');

  await app.openTab('Apply');
  await app.advance(5);
  expect(band()).toHaveTextContent(/31\.5/);
  expect(band()).not.toHaveTextContent(/Amount only/);
});

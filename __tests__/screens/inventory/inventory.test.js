import {saveRecord, saveSession} from '../../database/savedRecords';
import {openApp} from '../../support/app';

async function openLotLoadedWith(fillKg) {
  const app = await openApp({
    seed: true,
    prepare: database =>
      saveSession(database, {id: 'a', tanks: [{fills: [fillKg], endKg: 140}]}),
  });
  await app.openTab('Inventory');
  await app.press(app.screen.getByTestId('lot-lot'));
  return app;
}

test('a lot is added in the unit of its product, and listed under it', async () => {
  const app = await openApp({
    seed: {settings: {weightUnit: 'bu'}, lot: {deleted: true}},
    prepare: database =>
      saveRecord(database, 'products', {id: 'urea', name: 'Urea'}),
  });
  await app.openTab('Inventory');
  await app.press('Add a lot');
  await app.press('Save');
  app.see('Choose a product.');
  app.see('Enter a number.');

  await app.press('Product: Choose a product');
  await app.press('Corn 111');
  await app.type('Amount purchased', '12,5');
  await app.type('Vendor name', 'Prairie Seed');
  await app.type('Date purchased', '2 Mar 2026');
  await app.press('Save');

  for (const text of [
    'Prairie Seed',
    'Vendor · 2 Mar 2026',
    '12.5 bu left',
    '12.5 bu in stock',
  ]) {
    app.see(text);
  }
  const [lot] = await app.database.list('lots');
  expect(lot.purchasedKg).toBeCloseTo(317.5);
});

test('a lot shows where it is and the fields that it went to, and cannot be edited to less than was loaded', async () => {
  const app = await openLotLoadedWith(4600);
  app.see('Less than 10% left');
  expect(app.screen.getByTestId('lot-places')).toHaveTextContent(
    'Where it isIn stock400 kgIn machines140 kgApplied4,460 kg',
  );
  expect(app.screen.getByTestId('lot-fields')).toHaveTextContent(
    /North 1604,460 kg/,
  );

  await app.press('Edit lot');
  await app.type('Amount purchased', '4000');
  await app.press('Save');
  app.see(
    '4,600 kg has been loaded from this lot, so it cannot be less than that.',
  );
  await app.type('Amount purchased', '6000');
  await app.press('Save');
  app.see('1,400 kg left');
});

test('an overdrawn lot says so, still takes a note, and deleting it leads back to the list', async () => {
  const app = await openLotLoadedWith(5140);
  app.see('0 left, 140 kg overdrawn');
  await app.press('Edit lot');
  await app.type('Notes', 'Short delivery?');
  await app.press('Save');
  app.see('Short delivery?');

  await app.press('Edit lot');
  await app.press('Delete lot');
  await app.press('Delete');
  app.see('No lots yet');
});

test('a second lot takes its vendor in one tap and a number to tell it by, and no date years ahead', async () => {
  const app = await openApp({seed: true});
  await app.openTab('Inventory');
  await app.press('Add lot');
  await app.type('Amount purchased', '900');
  await app.press(app.screen.getByRole('radio', {name: 'Co-op'}));
  await app.type('Lot number', 'B4471');
  await app.type('Date purchased', '12 Mar 2062');
  await app.press('Save');
  app.see('That is over a year from now. Check the year.');
  await app.type('Date purchased', '12 Mar 2026');
  await app.press('Save');
  app.see('Co-op · B4471');
});

test.each([
  [1250.5 / 2.20462, /1,250.5 lb leftPurchased1,250.5 lb/],
  [6000, /13,228 lb leftPurchased13,228 lb/],
])(
  'a purchase keeps the digits that were typed, and gains none',
  async (purchasedKg, shown) => {
    const app = await openApp({
      seed: {settings: {weightUnit: 'lb'}, lot: {purchasedKg}},
    });
    await app.openTab('Inventory');
    expect(app.screen.getByTestId('lot-lot')).toHaveTextContent(shown);
  },
);

import {openApp} from '../support/app';
import {startSeededField, weightsShown} from '../support/tanks';

async function chooseBushels(app) {
  await app.openTab('Settings');
  await app.press(app.screen.getByRole('radio', {name: 'bu'}));
  await app.openTab('Apply');
}

test('Check 6: 254 kg of a product at 25.4 kg a bushel shows as 10 bu', async () => {
  const app = await openApp({
    seed: true,
    machine: {calm: false},
    weights: [254, 508],
  });
  await startSeededField(app);
  expect(weightsShown(app)).toEqual(['254', '508']);

  await chooseBushels(app);
  expect(weightsShown(app)).toEqual(['10', '20']);
  expect(app.screen.getByLabelText('Left: 10 bu')).toBeTruthy();
  app.see('Total 30 bu');
});

test('a product with no bushel weight shows in kg, with a note', async () => {
  const app = await openApp({
    seed: {product: {bushelWeightKg: null}},
    weights: [254, 0],
  });
  await startSeededField(app);
  await chooseBushels(app);
  expect(app.screen.getByLabelText('Left: 254 kg')).toBeTruthy();
  expect(
    app.screen.getAllByText('No bushel weight, so shown in kg'),
  ).not.toEqual([]);
});

test('two different products are not added up in bushels', async () => {
  const app = await openApp({seed: true, weights: [254, 272]});
  const corn = await app.database.get('products', 'product');
  await app.act(async () => {
    await app.database.put('products', {
      ...corn,
      id: 'wheat',
      bushelWeightKg: 27.2,
    });
    await app.farm.recorder.begin({
      equipmentId: 'equipment',
      fieldId: 'field',
      productIds: ['product', 'wheat'],
    });
  });
  await chooseBushels(app);
  expect(weightsShown(app)).toEqual(['10', '10']);
  app.see('Total 526 kg');
});

import {openApp} from '../../support/app';
import {startSeededField} from '../../support/tanks';

const band = app => app.screen.getByTestId('rate-band');

async function startApplying(options) {
  const app = await openApp({seed: true, weights: [1000, 800], ...options});
  await startSeededField(app);
  await app.press('Apply');
  app.machine.drive();
  return app;
}

test('the band is green on target, amber beyond 10%, and plain when paused', async () => {
  const app = await startApplying();
  await app.advance(120);
  expect(band(app)).toHaveTextContent(/ON TARGETTarget 24 · last 2 min60 s: 2/);
  const usedKg = app.machine.truth.appliedKg.reduce((a, b) => a + b);
  const [shownKg] = app.screen
    .getByTestId('used')
    .props['aria-label'].match(/\d+/);
  expect(Math.abs(shownKg - usedKg)).toBeLessThan(1.5);

  app.machine.meter = 1.3;
  await app.advance(150);
  expect(band(app)).toHaveTextContent(/(29|30|31)% OVER/);
  await app.press('Pause');
  expect(band(app)).toHaveTextContent(/^–.*Not applyingTarget 24/);
});

test('a minute that is mostly noise stays in small print', async () => {
  const app = await startApplying({machine: {calm: false}});
  await app.advance(25);
  expect(band(app)).toHaveTextContent(/^–.*Measuring.*60 s: [\d.]+ ± \d/);
});

test('a target reads as it was typed', async () => {
  const app = await startApplying({
    seed: {product: {targetRateKgPerHa: 178.5}},
  });
  expect(band(app)).toHaveTextContent(/Target 178\.5/);
});

test('with no target the band gives the average, and no verdict', async () => {
  const app = await startApplying({seed: {product: {targetRateKgPerHa: null}}});
  await app.advance(180);
  expect(band(app)).toHaveTextContent(/^2[34].*AverageNo target/);
});

test('with location denied there is an amount but no rate, and the band leads to the settings', async () => {
  const app = await startApplying({
    switches: {location: 'denied'},
    machine: {calm: false},
  });
  await app.advance(120);
  expect(band(app)).toHaveTextContent(/^–.*Amount only/);
  expect(app.screen.getByTestId('used')).toHaveTextContent(/^1\d kg/);
  await app.press('Allow location');
  expect(app.phone.requests).toEqual(['appSettings']);
});

test('with no width the band leads to the equipment, and then measures', async () => {
  const app = await startApplying({seed: {equipment: {widthM: null}}});
  await app.press('Set the width');
  await app.type('Working width', '18.3');
  await app.press('Save');
  await app.advance(120);
  expect(band(app)).toHaveTextContent(/ON TARGET/);
});

test('two products have a band and an amount each', async () => {
  const app = await openApp({
    seed: {product: {targetRateKgPerHa: 110}},
    machine: {preset: 'drill'},
    weights: [2000, 2000],
  });
  await app.act(async () => {
    await app.database.put('products', {
      ...(await app.database.get('products', 'product')),
      id: 'starter',
      name: 'Starter',
      targetRateKgPerHa: 100,
    });
    await app.farm.recorder.begin({
      equipmentId: 'equipment',
      fieldId: 'field',
      productIds: ['product', 'starter'],
    });
  });
  await app.advance(5);
  await app.press('Apply');
  app.machine.drive();
  await app.advance(120);
  const [seed, starter] = app.screen.getAllByTestId('rate-band');
  expect(seed).toHaveTextContent(/^Corn 111.*ON TARGET/);
  expect(starter).toHaveTextContent(/^Starter.*30% UNDER/);
  expect(app.screen.getAllByTestId('used')).toHaveLength(2);
});

test('a tank that gives nothing is named, until that is dismissed', async () => {
  const app = await startApplying({weights: [1000, 0]});
  await app.advance(180);
  const warning = 'Right: 0% of the flow. Empty or blocked?';
  app.see(warning);
  await app.press('Dismiss');
  await app.advance(30);
  expect(app.screen.queryByText(/of the flow/)).toBeNull();
});

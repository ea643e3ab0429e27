import {saveSession} from '../../database/savedRecords';
import {START_MS} from '../../support/rig';
import {
  adding,
  applied,
  change,
  finish,
  openField,
  pick,
  pour,
  RIVER,
  SHED_LOT,
  stock,
  TENDER,
  UREA,
  UREA_LOT,
} from './work';

/** A spreader's saved session, ready to be corrected: 200 kg at the start, 800 kg from Co-op, and 400 kg left. */
async function correct() {
  const app = await openField({
    machine: {preset: 'spreader'},
    weights: [200],
    prepare: adding(RIVER, SHED_LOT, TENDER, UREA, UREA_LOT),
  });
  await pour(app, 0, 800);
  await app.press('Confirm');
  await app.press('Apply');
  await app.weigh(400);
  await finish(app);
  await app.press('Save');
  await app.press('Correct');
  return app;
}

test('a corrected weight changes the amount, and what was measured is kept', async () => {
  const app = await correct();
  await change(app, 'Hopper end');
  await app.press('Set');
  expect(app.screen.queryByText('Corrected')).toBeNull();

  await change(app, 'Hopper end');
  await app.type('Hopper end', '350');
  await app.press('Set');
  expect(applied(app)).toHaveTextContent(/^650 kg/);
  app.see('Corrected');
  expect(app.screen.getByTestId('measured')).toHaveTextContent(
    /Start 200 \+ fills 800 − end 400/,
  );
});

test('a corrected field and area move the amount in reports, and change the rate', async () => {
  const app = await correct();
  await pick(app, 'Field', 'River flat');
  await change(app, 'area');
  await app.type('Area', '12,5');
  await app.press('Set');
  expect(app.screen.getByTestId('rate')).toHaveTextContent(/^48 kg\/ha/);
  app.see('As first saved: North 160');
  await app.press('Back');
  await app.openTab('Reports');
  app.see('River flat');
  expect(app.screen.queryByText('North 160')).toBeNull();
});

test('a corrected product brings its target, and says that its lot is drawn in place of the first', async () => {
  const app = await correct();
  await change(app, 'Hopper product');
  await pick(app, 'Product', 'Urea');
  app.see(
    /800 kg of Corn 111 goes back to Co-op.*\s800 kg of Urea comes out of Bin/,
  );
  await app.press('Set');
  expect(applied(app)).toHaveTextContent(/^600 kg.*Urea applied/);
  expect(await stock(app)).toEqual({lot: 5000, shed: 300, bin: 3200});
  expect(await app.database.list('tankAssignments')).toMatchObject([
    {productId: 'urea', lotId: 'bin', targetRateKgPerHa: 200},
  ]);
});

test('a product that is changed back leaves the stock as it was', async () => {
  const app = await correct();
  await change(app, 'Hopper product');
  await pick(app, 'Product', 'Urea');
  await pick(app, 'Product', 'Corn 111');
  expect(app.screen.queryByText('Stock will change')).toBeNull();
  await app.press('Set');
  expect(app.screen.queryByText('Corrected')).toBeNull();
});

test('a corrected lot that has too little is overdrawn only after a question, and until it is corrected again', async () => {
  const app = await correct();
  await change(app, 'Hopper fill');
  await pick(app, 'Lot', /Shed/);
  app.see(/^500 kg more than Shed/);
  expect(app.screen.queryByText('Set')).toBeNull();
  await app.press('Cancel');
  expect(await stock(app)).toMatchObject({lot: 4200, shed: 300});

  await change(app, 'Hopper fill');
  await pick(app, 'Lot', /Shed/);
  await app.press('Record anyway');
  app.see('Lot overdrawn');
  expect(await stock(app)).toMatchObject({lot: 5000, shed: -500});

  await change(app, 'Hopper fill');
  await pick(app, 'Lot', /Co-op/);
  await app.press('Set');
  expect(app.screen.queryByText('Lot overdrawn')).toBeNull();
});

test('a fill that really came from the tender goes back on its lot', async () => {
  const app = await correct();
  await change(app, 'Hopper fill');
  await app.press('From stock');
  await app.press('Set');
  await app.act(() =>
    saveSession(app.database, {
      id: 'run',
      equipmentId: 'tender',
      delivery: true,
      startedAt: START_MS - 60_000,
      tanks: [{fills: [800]}],
    }),
  );
  expect(await stock(app)).toMatchObject({lot: 3400});
  await change(app, 'Hopper fill');
  await app.press('From the tender');
  await app.press('Set');
  expect(applied(app)).toHaveTextContent(/^600 kg/);
  expect(await stock(app)).toMatchObject({lot: 4200});
});

test('a missed unload and a missed fill are added, and a fill of 0 is removed', async () => {
  const app = await correct();
  await change(app, 'Hopper fill');
  await app.type('Amount', '0');
  await app.press('Set');
  await app.press('Add Hopper fill');
  await app.press('Set');
  app.see('Enter a number.');
  await app.type('Amount', '900');
  await app.press('Set');
  await app.press('Add Hopper unload');
  await app.type('Amount', '150');
  await app.press('Set');
  expect(applied(app)).toHaveTextContent(/^550 kg/);
  expect(await stock(app)).toMatchObject({lot: 4250});
});

test('a tank that had no fill is given its lot by hand', async () => {
  const app = await correct();
  await change(app, 'Hopper fill');
  await app.type('Amount', '0');
  await app.press('Set');
  await change(app, 'Hopper product');
  await pick(app, 'Lot', /Shed/);
  await app.press('Set');
  expect(await app.database.list('tankAssignments')).toMatchObject([
    {productId: 'product', lotId: 'shed'},
  ]);
});

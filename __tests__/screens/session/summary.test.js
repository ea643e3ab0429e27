import {
  adding,
  applied,
  applyField,
  choice,
  finish,
  loads,
  openField,
  pour,
  RIVER,
  stock,
  UREA,
  UREA_LOT,
} from './work';

const stateOf = app => app.screen.getByTestId('state-bar');

/** As `applyField`, with both tanks filled from the lot. */
async function applyFromLot(options) {
  const app = await openField(options);
  for (const [tank, kg] of [1000, 800].entries()) {
    await pour(app, tank, kg);
    await app.press('Confirm');
  }
  await app.press('Apply');
  await app.weigh(700, 600);
  return app;
}

test('four taps go from one field to applying on the next, which starts where the first ended', async () => {
  const app = await applyField({prepare: adding(RIVER)});
  await finish(app);
  await app.press('Next field');
  app.see('North 160 is saved.');
  await app.press('River flat');
  await app.advance(1);
  await app.press('Apply');
  app.see('River flat');
  expect(stateOf(app)).toHaveTextContent(/^APPLYING/);
  expect(
    await app.database.list('sessions', "state = 'finished'"),
  ).toMatchObject([{fieldId: 'field'}]);

  await app.weigh(600, 550);
  await finish(app);
  expect(applied(app)).toHaveTextContent(/^150 kg/);
});

test("Change product keeps the field, and the old product's leftovers go back to their own lot", async () => {
  const app = await applyFromLot({prepare: adding(UREA, UREA_LOT)});
  await finish(app);
  await app.press('Change product');
  app.see(/^It last held 700 kg of Corn 111/);
  await app.press(choice(app, /Urea/));
  expect(choice(app, /Urea/)).toBeChecked();
  await app.press('Start');
  await app.advance(10);
  expect(stateOf(app)).toHaveTextContent(/^LOADING/);

  await app.weigh(0, 0);
  for (let tank = 0; tank < 2; tank++) {
    await app.press('No, it was unloaded');
    expect(choice(app, /^Corn 111 ·/)).toBeChecked();
    await app.press('Record');
  }
  await pour(app, 0, 900);
  await app.press('Confirm');
  await app.press('Apply');
  await app.weigh(500, 0);
  await finish(app);
  await app.press('Save');
  app.see('North 160');
  expect(applied(app)).toHaveTextContent(/^400 kg.*Urea applied/);
  expect(await stock(app)).toEqual({lot: 4500, bin: 3100});
});

test('going back from the summary carries on with the same session', async () => {
  const app = await applyField();
  await finish(app);
  await app.press('Back');
  await app.press('Apply');
  await app.weigh(600, 600);
  await finish(app);
  expect(applied(app)).toHaveTextContent(/^600 kg/);
});

test('leftovers unloaded after Finish leave the total alone, whether recorded before or after', async () => {
  const app = await applyFromLot();
  await finish(app);
  await pour(app, 0, -700);
  app.see('Weight has left since Finish');
  await app.press('It was unloaded');
  await app.press('Record');

  await app.press('Fill or unload');
  await app.press('Unload');
  await app.press(choice(app, 'Right'));
  await app.type('Amount', '600');
  await app.press('No');
  await app.press('Record');
  app.see('Still to come out');
  expect(applied(app)).toHaveTextContent(/^500 kg/);
  await pour(app, 1, -600);
  expect(app.screen.queryByText(/Still to come out|since Finish/)).toBeNull();
  await app.press('Save');
  expect(applied(app)).toHaveTextContent(/^500 kg/);
  expect(await stock(app)).toEqual({lot: 4500});
});

test('a discarded session leaves its fill drawn, and comes back with Undo', async () => {
  const app = await applyField();
  await app.press('Load');
  await pour(app, 0, 300);
  await app.press('Confirm');
  await finish(app);
  await app.press('Discard');
  app.see('Discard this session?');
  await app.press('Discard');
  app.see('Discarded');
  expect(await app.database.list('sessions')).toMatchObject([
    {state: 'discarded'},
  ]);
  expect(await stock(app)).toEqual({lot: 4700});

  await app.press('Undo');
  app.see('Saved');
  expect(app.screen.queryByText('Discarded')).toBeNull();
  expect(applied(app)).toHaveTextContent(/^500 kg/);
  expect(await app.database.list('sessions')).toMatchObject([
    {state: 'finished'},
  ]);
});

test('a session begun with the wrong product is discarded, and its fill is offered to the right one', async () => {
  const app = await openField({
    machine: {preset: 'spreader'},
    prepare: adding(UREA, UREA_LOT),
  });
  await pour(app, 0, 900);
  await app.press('Later');
  await finish(app);
  await app.press('Later');
  await app.press('Discard');
  await app.press('Discard');
  await app.press('Back');
  await app.press('Start a field');
  await app.press('North 160');
  await app.press(choice(app, /Urea/));
  await app.advance(10);
  await app.press('Confirm');
  expect(await stock(app)).toEqual({lot: 5000, bin: 3100});
  expect(await loads(app)).toHaveLength(1);
});

test('finishing on the move blocks Save until one tap accepts both estimates', async () => {
  const app = await openField({machine: {calm: false}, weights: [1000, 800]});
  await app.press('Apply');
  app.machine.drive();
  await app.advance(120);
  await app.press('Finish field');
  expect(app.control('Save')).toBeDisabled();
  app.see(/^Estimate from .*: Left [\d,]+ kg, Right [\d,]+ kg\.$/);
  await app.press('Use estimate');
  await app.press('Save');
  app.see('Estimated end');
});

test('a typed area gives the rate, and reads back as typed', async () => {
  const app = await applyField();
  await finish(app);
  await app.press(/^Change area/);
  await app.type('Area', '31,25');
  await app.press('Set');
  app.see('31.25 ha');
  expect(app.screen.getByTestId('rate')).toHaveTextContent(
    /^16 kg\/ha.*Target 24 \(−33%\)/,
  );
});

test('two tanks that would both round up still add up to the amount shown', async () => {
  const app = await applyField();
  await finish(app);
  for (const [side, kg] of [
    ['Left', '700.3'],
    ['Right', '600.4'],
  ]) {
    await app.press(new RegExp(`^Change ${side} end weight`));
    await app.type(`${side} end`, kg);
    await app.press('Set');
  }
  expect(applied(app)).toHaveTextContent(/^499 kg/);
  expect(app.screen.getByTestId('tank-sum-0')).toHaveTextContent(
    /700 kgApplied300 kg/,
  );
  expect(app.screen.getByTestId('tank-sum-1')).toHaveTextContent(
    /601 kgApplied199 kg/,
  );
});

test('a tank that ends heavier than it began counts as 0, and says "Check the scale"', async () => {
  const app = await applyField();
  await finish(app);
  expect(app.screen.queryByText('Check the scale')).toBeNull();
  await app.press(/^Change Left end weight/);
  await app.type('Left end', '1100');
  await app.press('Set');
  app.see('Check the scale');
  expect(app.screen.getByTestId('tank-sum-0')).toHaveTextContent(/Applied0 kg/);
  expect(applied(app)).toHaveTextContent(/^200 kg/);

  await app.press('Save');
  app.see('Saved');
  app.see('Check the scale');
});

test('with Bluetooth denied, a field and its refill are recorded from typed weights', async () => {
  const app = await openField({switches: {bluetooth: 'denied'}});
  await app.press('Apply');
  await app.type('Left weight now', '1000');
  await app.type('Right weight now', '800');
  // The dialog's Apply comes before the one in the page's footer.
  await app.press(app.screen.getAllByRole('button', {name: 'Apply'})[0]);
  await app.advance(30);
  expect(stateOf(app)).toHaveTextContent(/^APPLYING/);
  await app.press('Load');
  await app.type('Amount', '250');
  await app.press('Record');

  await finish(app);
  expect(app.control('Save')).toBeDisabled();
  await app.press('Type it');
  await app.type('Left end', '700');
  await app.type('Right end', '600');
  await app.press('Set');
  await app.press('Save');
  app.see('Saved');
  app.see('Typed weight');
  expect(applied(app)).toHaveTextContent(/^750 kg/);
});

test('the summary says what its rate leaves out, and gives a rate on target no sign', async () => {
  const app = await openField({weights: [1000, 800]});
  await app.weigh(950, 800);
  await app.press('Apply');
  app.machine.drive();
  await app.advance(600);
  app.machine.stop();
  await app.advance(20);
  await finish(app);
  app.see(
    '50 kg of this went out while not applying',
    /^The rate leaves out/,
    /^Target .* \(±0%\)$/,
  );
});

test('a session started on the wrong field is moved on the summary, with no correction', async () => {
  const app = await applyField({prepare: adding(RIVER)});
  await finish(app);
  await app.press('Field: North 160');
  await app.press(choice(app, /River flat/));
  await app.press('Save');
  expect(await app.database.list('sessions')).toMatchObject([
    {fieldId: 'river', state: 'finished', measured: null},
  ]);
});

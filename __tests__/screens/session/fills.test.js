import {fireEvent} from '@testing-library/react-native';
import {
  about,
  adding,
  applied,
  applyField,
  choice,
  finish,
  loads,
  openField,
  pour,
  SHED_LOT,
  stock,
  UREA,
  UREA_LOT,
} from './work';

test('a fill is split over two lots, and a share can be undone', async () => {
  const app = await openField({prepare: adding(SHED_LOT)});
  await pour(app, 0, 800);
  await app.press(choice(app, /Shed/));
  await app.press('Split over lots');
  expect(app.screen.getByLabelText(/^From Shed/)).toHaveDisplayValue('300');
  await app.type(/^From Shed/, '900');
  await app.press('Split');
  app.see('Enter less than 800 kg.');
  await app.type(/^From Shed/, '100');
  await app.press('Split');
  app.see('The other 700 kg came from');

  await app.press(/^Undo the split/);
  await app.press('Split over lots');
  await app.press('Split');
  expect(choice(app, /Co-op/)).toBeChecked();
  await app.press('Confirm');
  expect(await stock(app)).toEqual({shed: 0, lot: 4500});
});

test('a first fill is offered the oldest lot that has enough for it', async () => {
  const app = await openField({
    seed: {lot: {purchasedKg: 100}},
    prepare: adding(SHED_LOT),
  });
  await pour(app, 0, 40);
  expect(choice(app, /Co-op/)).toBeChecked();
  await pour(app, 0, 160);
  expect(choice(app, /Shed/)).toBeChecked();
});

test('a split that comes to more than a changed amount is refused', async () => {
  const app = await openField({prepare: adding(SHED_LOT)});
  await pour(app, 0, 800);
  await app.press(choice(app, /Shed/));
  await app.press('Split over lots');
  await app.press('Split');
  await app.press('Change amount');
  await app.type('Amount', '250');
  await app.press('Confirm');
  app.see(/split comes to more than the amount/);
  expect(await loads(app)).toEqual([]);
});

test('an overdraw is recorded only after a question, which can be backed out of', async () => {
  const app = await openField({seed: {lot: {purchasedKg: 300}}});
  await pour(app, 0, 500);
  await app.press('Confirm');
  app.see(/^200 kg more than .*Co-op.* has left\.$/);
  await app.press('Go back');
  app.see('Left filled');
  expect(await loads(app)).toEqual([]);

  await app.press('Confirm');
  await app.press('Record anyway');
  expect(await stock(app)).toEqual({lot: -200});
  await finish(app);
  app.see('Lot overdrawn');
});

test('a tap that lands twice confirms one tank, not both', async () => {
  const app = await openField();
  await app.weigh(500, 400);
  await app.advance(10);
  await app.press('One at a time');
  for (const timestamp of [1000, 1150]) {
    const touch = {nativeEvent: {pageX: 260, pageY: 560, timestamp}};
    await app.act(() => fireEvent.press(app.control('Confirm'), touch));
  }
  app.see('Right filled');
  expect(await loads(app)).toMatchObject([{tankIndex: 0}]);
});

test('a fill made without pausing is offered at Finish, and Save waits for its answer', async () => {
  const app = await applyField();
  await pour(app, 0, 450);
  app.machine.drive();
  await app.advance(60);
  app.machine.stop();
  await app.weigh(1000, 600);
  expect(app.screen.queryByText('Left filled')).toBeNull();
  await finish(app);
  await app.press('Later');
  expect(app.control('Save')).toBeDisabled();
  await app.press('Answer');
  await app.press('Confirm');
  await app.press('Save');
  expect(applied(app)).toHaveTextContent(/^650 kg/);
});

test('a fill from the wrong lot is taken back on the summary and confirmed again', async () => {
  const app = await openField({prepare: adding(SHED_LOT)});
  await pour(app, 0, 200);
  await app.press('Confirm');
  await app.press('Apply');
  await app.weigh(50, 0);
  await finish(app);
  await app.press(/^Take back Left fill/);
  await app.press('Take back');
  await app.press(choice(app, /Shed/));
  await app.press('Confirm');
  expect(applied(app)).toHaveTextContent(/^150 kg/);
  expect(await stock(app)).toEqual({lot: 5000, shed: 100});
});

test('a typed fill in bushels with a decimal comma counts once when the scale sees it', async () => {
  const app = await openField({seed: {settings: {weightUnit: 'bu'}}});
  await app.press('Load');
  await app.press('Type');
  await app.press('Record');
  app.see('Enter a number.');
  await app.type('Amount', '20,5');
  await app.press('Record');
  await pour(app, 0, 520.7);
  expect(app.screen.queryByText('Left filled')).toBeNull();
  await app.press('Apply');
  await app.weigh(254, 0);
  await finish(app);
  expect(applied(app)).toHaveTextContent(/^10.5 bu/);
  expect(await stock(app)).toEqual({lot: 4479});
});

test('a fill that is already in the start weight draws its lot and adds nothing', async () => {
  const app = await openField({weights: [1000, 0]});
  await app.press('Load');
  await app.press('Type');
  await app.type('Amount', '2000');
  expect(app.screen.queryByText('Is it in the start weight?')).toBeNull();
  await app.type('Amount', '1000');
  await app.press('Yes');
  await app.press('Record');
  await app.press('Apply');
  await app.weigh(300, 0);
  await finish(app);
  expect(applied(app)).toHaveTextContent(/^700 kg/);
  expect(await stock(app)).toEqual({lot: 4000});
});

test("a lot picked for one tank does not follow the form to the other tank's product", async () => {
  const app = await openField({prepare: adding(SHED_LOT, UREA, UREA_LOT)}, [
    'Corn 111',
    'Urea',
  ]);
  await app.press('Load');
  await app.press('Type');
  await app.press(choice(app, /Shed/));
  await app.press(choice(app, 'Right'));
  await app.type('Amount', '250');
  await app.press('Record');
  expect(await loads(app)).toMatchObject([{tankIndex: 1, lotId: 'bin'}]);
});

test('with no lot, one is added from the form, and the typed amount is still there', async () => {
  const app = await openField({seed: {lot: {deleted: true}}});
  await app.press('Load');
  await app.press('Type');
  await app.type('Amount', '400');
  expect(choice(app, /No lot/)).toBeChecked();
  await app.press('Add a lot');
  await app.type('Amount purchased', '1000');
  await app.press('Yard');
  await app.press('Save');
  await app.press('Record');
  expect(Object.values(await stock(app))).toEqual([600]);
});

test('leftovers go to a lot that did not give them only after a question, and a spill to none', async () => {
  const app = await applyField();
  await app.press('Pause');
  await app.advance(10);
  await pour(app, 1, -600);
  await app.press('No, it was unloaded');
  expect(choice(app, 'Right')).toBeChecked();
  expect(app.screen.getByLabelText('Amount')).toHaveDisplayValue('600');
  // The tank began with this in it, so no lot is suggested.
  expect(choice(app, /spilled/)).toBeChecked();
  await app.press(choice(app, /Co-op/));
  await app.press('Record');
  app.see(/^600 kg more than Co-op.* gave this tank\.$/);
  await app.press('Record anyway');

  await pour(app, 0, -100);
  await app.press('Load');
  await app.press('Unload');
  await app.type('Amount', '10000');
  await app.press('Record');
  app.see('Left has not held that much.');
  await app.type('Amount', '100');
  await app.press(choice(app, /spilled/));
  await app.press('Record');

  await finish(app);
  expect(applied(app)).toHaveTextContent(/^500 kg/);
  expect(await loads(app)).toMatchObject([
    {lotId: 'lot', addedKg: about(-600)},
    {lotId: null, addedKg: -100},
  ]);
});

test('a spill recorded at a later stop asks whether it is out, and leaves the total', async () => {
  const app = await applyField();
  await app.press('Load');
  await app.advance(10);
  await app.press('Unload');
  await app.type('Amount', '120');
  await app.press(choice(app, /spilled/));
  await app.press('Record');
  app.see('Say whether it is out of the tank yet.');
  await app.press('Yes');
  await app.press('Record');
  await finish(app);
  expect(applied(app)).toHaveTextContent(/^380 kg/);
});

test('lots that cannot be read say so, and can be read again', async () => {
  const app = await openField();
  const list = app.database.list.bind(app.database);
  const failing = jest
    .spyOn(app.database, 'list')
    .mockImplementation((table, ...rest) =>
      table === 'equipment'
        ? Promise.reject(new Error('The disk is busy.'))
        : list(table, ...rest),
    );
  await pour(app, 0, 300);
  app.see('The disk is busy.');
  failing.mockRestore();
  await app.press('Try again');
  await app.press('Confirm');
  expect(await stock(app)).toEqual({lot: 4700});
});

describe('a scale that restarts with another weight', () => {
  async function restart(zeroJumpKg, contentKg = 700) {
    const app = await openField({
      machine: {preset: 'spreader'},
      weights: [1000],
    });
    await app.press('Apply');
    await app.weigh(700);
    await app.press('Pause');
    await app.advance(10);
    app.machine.switchScaleOff();
    await app.weigh(contentKg);
    app.machine.switchScaleOn(zeroJumpKg);
    await app.advance(15);
    app.see('Hopper jumped');
    return app;
  }

  test('leaves a moved zero out of the total, and mends the tare', async () => {
    const app = await restart(-80);
    expect(app.screen.getByTestId('offer-amount')).toHaveTextContent('−80 kg');
    await app.press('The zero moved');
    await finish(app);
    expect(app.screen.getByTestId('tank-sum-0')).toHaveTextContent(
      /End.*700 kg.*Applied300 kg/,
    );
    app.see('Zero moved');
  });

  test('counts a fall that was applied', async () => {
    const app = await restart(0, 620);
    await app.press('It was applied');
    await finish(app);
    expect(applied(app)).toHaveTextContent(/^380 kg/);
  });

  test('records a rise that was a fill, and lets that answer be changed', async () => {
    const app = await restart(0, 900);
    await app.press('It was a fill');
    await app.press('Go back');
    app.see('Hopper jumped');
    await app.press('It was a fill');
    await app.press('Confirm');
    await finish(app);
    expect(applied(app)).toHaveTextContent(/^300 kg/);
    expect(await stock(app)).toEqual({lot: 4800});
  });
});

test('the cab asks for no answer while the auger runs', async () => {
  const app = await openField();
  const seconds = app.machine.fill(0, 800);
  await app.advance(seconds / 2);
  expect(app.screen.queryByTestId('offer-banner')).toBeNull();
  await app.advance(seconds / 2 + 15);
  await app.press('Later');
  app.see('Left +800 kg');
});

test('a fill that was confirmed with somebody on the frame gives up their weight, and says so', async () => {
  const app = await openField();
  app.machine.stepOn();
  await pour(app, 0, 500);
  await app.press('Confirm');
  app.machine.stepOff();
  await app.advance(20);
  await finish(app);
  app.see('Read 588 kg with somebody on the frame');
  expect(await loads(app)).toMatchObject([{addedKg: about(500)}]);
});

import {saveSession} from '../../database/savedRecords';
import {openApp} from '../../support/app';
import {START_MS} from '../../support/rig';
import {pressOnEquipment} from '../../support/tanks';
import {
  adding,
  applied,
  choice,
  finish,
  loads,
  openField,
  pour,
  RIVER,
  SHED_LOT,
  stock,
  TENDER,
  UREA,
  UREA_LOT,
} from './work';

/** As backed up by the tender's phone: it has taken on all of the shed's 300 kg. */
const withFilledTender =
  (...changes) =>
  async database => {
    await database.save([TENDER, SHED_LOT, ...changes]);
    await saveSession(database, {
      id: 'run',
      equipmentId: 'tender',
      delivery: true,
      startedAt: START_MS - 3 * 3_600_000,
      tanks: [
        {endKg: 300, fills: [{lotId: 'shed', addedKg: 300, viaTender: false}]},
      ],
    });
  };

test('a tender draws what it loads, delivers it, and returns its leftovers', async () => {
  const app = await openField({machine: {preset: 'tender'}});
  await pour(app, 0, 2000);
  expect(choice(app, 'From stock')).toBeChecked();
  await app.press('Confirm');
  await app.press('Apply');
  await pour(app, 0, -1500);
  await app.press('Load');
  await app.advance(10);

  // The planter's leftovers come back on board. They have left the lot once already.
  await pour(app, 0, 200);
  await app.press('From a machine');
  await app.press('Confirm');
  expect(await stock(app)).toEqual({lot: 3000});

  await pour(app, 0, -700);
  await app.press('Load');
  await app.press('Unload');
  // A tender's fall may as well be a delivery, so no amount is filled in.
  expect(app.screen.getByLabelText('Amount')).toHaveDisplayValue('');
  await app.type('Amount', '700');
  await app.press('Yes');
  await app.press('Record');
  await finish(app);
  await app.press('Save');
  expect(applied(app)).toHaveTextContent(/^1,500 kg.*delivered/);
  expect(app.screen.queryByTestId('rate')).toBeNull();
  expect(await stock(app)).toEqual({lot: 3700});
});

test('a tender that is tared and then filled in the yard is offered the fill, with no field named', async () => {
  const app = await openApp({seed: true, machine: {preset: 'tender'}});
  await pressOnEquipment(app, 'Tare');
  for (let tank = 0; tank < 2; tank++) {
    await app.press('Yes, tare it');
    await app.advance(8);
    await app.press('Next');
  }
  for (const name of ['Done', 'Close', 'Back']) {
    await app.press(name);
  }
  await app.openTab('Apply');
  await pour(app, 0, 2000);
  await app.press('Start a field');
  expect(choice(app, /No field/)).toBeChecked();
  await app.press('Next');
  for (let tank = 0; tank < app.machine.tanks.length; tank++) {
    await app.press(choice(app, /Corn 111/));
  }
  await app.advance(10);
  await app.press('Confirm');
  await finish(app);
  await app.press('Save');
  app.see('No field');
  expect(await stock(app)).toEqual({lot: 3000});
});

test('a tender goes on to the next field in four taps, with what it still holds', async () => {
  const app = await openField({
    machine: {preset: 'tender'},
    weights: [2000, 0],
    prepare: adding(RIVER),
  });
  await pour(app, 0, -500);
  for (const name of ['Finish field', 'Next field', 'River flat', 'Apply']) {
    await app.press(name);
  }
  expect(app.screen.getByTestId('state-bar')).toHaveTextContent(/^APPLYING/);
  await pour(app, 0, -900);
  await finish(app);
  expect(applied(app)).toHaveTextContent(/^900 kg/);
});

test("the tender's lot is suggested while it has some on board, and is not drawn again", async () => {
  const app = await openField({
    prepare: withFilledTender(),
  });
  await pour(app, 0, 300);
  expect(choice(app, 'From the tender')).toBeChecked();
  expect(choice(app, '300 kg on the tender')).toBeChecked();
  await app.press('Confirm');
  expect(await loads(app)).toContainEqual(
    expect.objectContaining({lotId: 'shed', viaTender: true}),
  );
  expect(await stock(app)).toEqual({lot: 5000, shed: 0});

  // The tender is empty now.
  await pour(app, 1, 300);
  expect(choice(app, 'From stock')).toBeChecked();
  await app.press('Confirm');
  expect(await stock(app)).toEqual({lot: 4700, shed: 0});
});

test("a drill's fertilizer comes from stock though its seed came from the tender", async () => {
  const app = await openField({prepare: withFilledTender(UREA, UREA_LOT)}, [
    'Corn 111',
    'Urea',
  ]);
  await pour(app, 0, 300);
  await app.press('Confirm');
  await pour(app, 1, 500);
  await app.press('Confirm');
  expect(await stock(app)).toEqual({lot: 5000, shed: 0, bin: 3500});
});

test("a fill accepted as from stock is the tender's once that phone has backed up", async () => {
  const app = await openField({prepare: adding(TENDER, SHED_LOT)});
  await pour(app, 0, 300);
  expect(choice(app, 'From stock')).toBeChecked();
  await app.press('Confirm');
  expect(await stock(app)).toEqual({lot: 4700, shed: 300});
  await app.act(() => withFilledTender()(app.database));
  expect(await stock(app)).toEqual({lot: 5000, shed: 0});
});

test("a saved session's page names the lot that Inventory drew, where that is not the one recorded", async () => {
  const app = await openField({prepare: adding(TENDER, SHED_LOT)});
  await pour(app, 0, 300);
  await app.press('Confirm');
  await finish(app);
  await app.press('Save');
  app.see(/^Co-op/);
  expect(app.screen.queryByText(/Inventory/)).toBeNull();

  await app.act(() => withFilledTender()(app.database));
  expect(await stock(app)).toEqual({lot: 5000, shed: 0});
  app.see(/^Recorded as Co-op/, /^300 kg came from Shed.* · tender$/);
});

test("with no word from the tender's phone, the choice made once holds for the next fill", async () => {
  const app = await openField({prepare: adding(TENDER)});
  await pour(app, 0, 300);
  await app.press('From the tender');
  app.see('None recorded on the tender');
  await app.press('Confirm');
  await pour(app, 1, 300);
  await app.press('Confirm');
  expect(await loads(app)).toMatchObject([
    {viaTender: true},
    {viaTender: true},
  ]);
});

import {START_MS} from '../../support/rig';
import {
  adding,
  applied,
  choice,
  finish,
  loads,
  openField,
  pour,
  see,
  SHED_LOT,
  stock,
  TENDER,
  UREA,
  UREA_LOT,
} from './work';

/** As backed up by the tender's phone: it has taken on all of the shed's 300 kg. */
const TENDER_FILL = [
  {
    table: 'sessions',
    record: {
      id: 'run',
      equipmentId: 'tender',
      fieldId: 'field',
      state: 'loading',
      deviceId: 'truck',
      previousId: null,
      delivery: true,
      startedAt: START_MS,
      finishedAt: null,
      lat: null,
      lon: null,
      measuredAreaHa: null,
      typedAreaHa: null,
      flags: [],
      pauses: [],
      measured: null,
    },
  },
  {
    table: 'loadEvents',
    record: {
      id: 'taken',
      sessionId: 'run',
      tankIndex: 0,
      lotId: 'shed',
      addedKg: 300,
      viaTender: false,
      at: START_MS,
    },
  },
];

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
  await pour(app, 0, 100);
  await app.press('From a machine');
  await app.press('Confirm');
  expect(await stock(app)).toEqual({lot: 3000});

  await pour(app, 0, -600);
  await app.press('Load');
  await app.press('Unload');
  await app.press('Record');
  await finish(app);
  await app.press('Save');
  expect(applied(app)).toHaveTextContent(/^1,500 kg.*delivered/);
  expect(app.screen.queryByTestId('rate')).toBeNull();
  expect(await stock(app)).toEqual({lot: 3600});
});

test("the tender's lot is suggested while it has some on board, and is not drawn again", async () => {
  const app = await openField({
    prepare: adding(TENDER, SHED_LOT, ...TENDER_FILL),
  });
  await pour(app, 0, 300);
  expect(choice(app, 'From the tender')).toBeChecked();
  expect(choice(app, '300 kg on the tender')).toBeChecked();
  await app.press('Confirm');
  expect(await loads(app)).toContainEqual(
    expect.objectContaining({lotId: 'shed', viaTender: true}),
  );
  expect(await stock(app)).toEqual({lot: 5000, shed: 0});
});

test("a drill's fertilizer comes from stock though its seed came from the tender", async () => {
  const app = await openField(
    {prepare: adding(TENDER, SHED_LOT, UREA, UREA_LOT, ...TENDER_FILL)},
    ['Corn 111', 'Urea'],
  );
  await pour(app, 0, 300);
  await app.press('Confirm');
  await pour(app, 1, 500);
  await app.press('Confirm');
  expect(await stock(app)).toEqual({lot: 5000, shed: 0, bin: 3500});
});

test("with no word from the tender's phone, the choice made once holds for the next fill", async () => {
  const app = await openField({prepare: adding(TENDER)});
  await pour(app, 0, 300);
  await app.press('From the tender');
  see(app, 'None recorded on the tender');
  await app.press('Confirm');
  await pour(app, 1, 300);
  await app.press('Confirm');
  expect(await loads(app)).toMatchObject([
    {viaTender: true},
    {viaTender: true},
  ]);
});

import {equipmentFor} from '../../../demo/sample/machineRecords';
import {openApp} from '../../support/app';
import {pressOnEquipment, weightsShown} from '../../support/tanks';
import {sessionOn} from '../../tasks/scale/feedSupport';

const UNPAIRED = {equipment: {scaleId: null}};
const UNTARED = {scale: {tareOffsetsKg: [0, 0]}};
const taresOf = async app =>
  (await app.database.get('scales', app.machine.spec.serial)).tareOffsetsKg;

test.each([
  ['off', 'Bluetooth is off'],
  ['denied', 'Bluetooth is not allowed'],
])(
  'pairing with Bluetooth %s leads to the settings, and then finds the scale',
  async (bluetooth, title) => {
    const app = await openApp({seed: UNPAIRED, switches: {bluetooth}});
    await pressOnEquipment(app, 'Pair scale');
    app.see(title);
    await app.press('Open settings');
    expect(app.phone.requests).toEqual(['bluetoothSettings']);
    await app.set({bluetooth: 'ready'});
    await app.advance(2);
    app.see('Planter scale');
  },
);

test('a scan that fails says why, and can be run again', async () => {
  const app = await openApp({seed: UNPAIRED});
  jest
    .spyOn(app.phone.devices.bluetooth, 'scan')
    .mockImplementationOnce((_, onError) => {
      onError(new Error('Location is switched off.'));
      return () => {};
    });
  await pressOnEquipment(app, 'Pair scale');
  app.see('Location is switched off.');
  await app.press('Search again');
  await app.advance(2);
  app.see('Planter scale');
});

test('a known scale says who uses it, and keeps its zero', async () => {
  const app = await openApp({seed: UNPAIRED, weights: [500, 0]});
  await app.act(() =>
    app.database.put('equipment', {
      ...equipmentFor(app.machine.spec, 'old'),
      name: 'Old drill',
    }),
  );
  await pressOnEquipment(app, 'Pair scale');
  await app.advance(2);
  app.see(/Already used by Old drill/);
  await app.press('Planter scale');
  await app.press('Pair');
  await app.advance(5);
  app.see('It already has a zero. Skip to keep it.');
  await app.press('Skip');
  await app.press('Skip');
  app.see('The scale is ready');
  expect(weightsShown(app)).toEqual(['500', '0']);
});

test('a tare that is left while it waits never happens', async () => {
  const app = await openApp({seed: UNTARED, weights: [100, 100]});
  await pressOnEquipment(app, 'Tare');
  app.machine.fill(0, 200, 10);
  app.machine.fill(1, 200, 10);
  await app.advance(3);
  await app.press('Yes, tare it');
  app.see('Waiting for it to settle');
  await app.press('Skip');
  await app.press('Yes, tare it');
  await app.press('Stop waiting');
  await app.advance(40);
  expect(await taresOf(app)).toEqual([0, 0]);
  await app.press('Skip');
  app.see('No zero yet for Left and Right');
});

test('a tare that cannot be saved says so, and can be tried again', async () => {
  const app = await openApp({seed: UNTARED});
  await pressOnEquipment(app, 'Tare');
  jest
    .spyOn(app.database, 'put')
    .mockRejectedValueOnce(new Error('The disk is full.'));
  await app.press('Yes, tare it');
  app.see('The disk is full.');
  await app.press('Yes, tare it');
  app.see('Left is tared');
  expect(app.screen.queryByText('Yes, tare it')).toBeNull();
  expect(weightsShown(app)).toEqual(['0', '207']);
});

test.each(['Tare', 'Calibrate', 'Pair another scale'])(
  '%s is refused during an open session',
  async button => {
    const app = await openApp({
      seed: true,
      prepare: database =>
        database.put('sessions', sessionOn('equipment', 'another phone')),
    });
    await pressOnEquipment(app, button);
    app.see(/Corn planter has a field open on another phone/);
  },
);

test('calibration refuses a weight in the wrong unit, and takes the right one', async () => {
  const app = await openApp({
    seed: true,
    machine: {gain: 0.96},
    weights: [0, 1000],
  });
  await pressOnEquipment(app, 'Calibrate');
  await app.press('Right');
  await app.press('All that is in Right weighs…');
  await app.type('Known weight', '2205');
  await app.press('Calibrate');
  app.see(/The scale made it 960 kg, too far from 2,205 kg/);

  await app.type('Known weight', '2205 lb');
  await app.press('Calibrate');
  await app.advance(5);
  app.see('It read 960 kg, and now reads 1,000 kg.');
  expect(weightsShown(app)).toEqual(['0', '1,000']);
  await app.press('Undo');
  await app.advance(5);
  await app.press('Back');
  app.see('Right: tare 199 kg, factor 1.000');
});

test('a tank that was never tared says so, cannot be calibrated, and is set by what it holds', async () => {
  const app = await openApp({
    seed: UNTARED,
    machine: {preset: 'spreader'},
    weights: [300],
  });
  app.see('Not tared', 'Hopper has not been tared');
  await pressOnEquipment(app, 'Calibrate');
  app.see('Tare Hopper first');
  await app.press('Tare');
  await app.press('No, it holds this much now…');
  await app.type('It holds', '300');
  await app.press('Set');
  app.see('It read 1,180 kg, and now reads 300 kg.');
  await app.weigh(0);
  expect(weightsShown(app)).toEqual(['0']);
});

test('a tare that would zero a load asks first, and can be undone', async () => {
  const app = await openApp({seed: true, weights: [500, 0]});
  await pressOnEquipment(app, 'Tare');
  await app.press('Yes, tare it');
  app.see(/It reads 500 kg now, and would read 0 kg/);
  expect(await taresOf(app)).toEqual([212, 207]);
  await app.press('Change it');
  expect(weightsShown(app)).toEqual(['0', '0']);
  await app.press('Undo');
  app.see('Is Left empty?');
  expect(weightsShown(app)).toEqual(['500', '0']);
});

test("a fill's ticket calibrates a tank that was not empty, once", async () => {
  const load = (id, addedKg) => ({
    table: 'loadEvents',
    record: {
      id,
      sessionId: 'session',
      tankIndex: 0,
      lotId: null,
      addedKg,
      viaTender: false,
      at: 5,
    },
  });
  const app = await openApp({
    seed: true,
    machine: {preset: 'spreader', gain: 1.04},
    weights: [1960],
    prepare: database =>
      database.save([
        {
          table: 'sessions',
          record: {
            ...sessionOn('equipment', 'phone'),
            state: 'finished',
            finishedAt: 9,
          },
        },
        load('one lot', 640),
        load('another', 400),
      ]),
  });
  await pressOnEquipment(app, 'Calibrate');
  await app.press('The ticket for that fill says…');
  app.see('The scale made that fill 1,040 kg.');
  await app.type('Ticket weight', '1000');
  await app.press('Calibrate');
  await app.advance(5);
  expect(weightsShown(app)).toEqual(['1,960']);
  await app.press('Back');
  expect(app.screen.queryByText(/The ticket for that fill/)).toBeNull();
});

test('the ticket for a fill with no field open is not taken for all that is aboard', async () => {
  const app = await openApp({
    seed: true,
    machine: {preset: 'spreader', gain: 1.03},
    weights: [460],
  });
  await app.advance(app.machine.fill(0, 450) + 10);
  await pressOnEquipment(app, 'Calibrate');
  app.see(
    /The scale weighed 46[34](\.\d)? kg into Hopper since the last field/,
  );
  await app.press('The ticket for that fill says…');
  await app.type('Ticket weight', '450');
  await app.press('Calibrate');
  await app.advance(5);
  expect(weightsShown(app)).toEqual(['910']);
});

test('a scale is unpaired after a question', async () => {
  const app = await openApp({seed: true});
  await pressOnEquipment(app, 'Unpair');
  await app.press('Unpair');
  app.see('Without a scale, you type the weights.');
  expect(app.phone.launch.radio.wantedSerials).toEqual([]);
});

test('a one-tank machine on a two-tank scale says so', async () => {
  const equipment = {tankCount: 1, tankLabels: ['Tank'], capacitiesKg: [null]};
  (await openApp({seed: {equipment}})).see('This scale weighs two tanks');
});

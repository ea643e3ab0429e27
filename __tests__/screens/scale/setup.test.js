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
  await app.press(app.screen.getByRole('radio', {name: /Right/}));
  await app.type('Known weight', '2205');
  await app.press('Calibrate');
  app.see(/The tank reads 960 kg, too far from 2,205 kg/);

  await app.type('Known weight', '2205 lb');
  await app.press('Calibrate');
  await app.advance(5);
  app.see('It read 960 kg, and now reads 1,000 kg.');
  expect(weightsShown(app)).toEqual(['0', '1,000']);
});

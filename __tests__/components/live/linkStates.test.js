import {PRESETS} from '../../../demo/rig/presets';
import {openApp} from '../../support/app';
import {marksShown, startSeededField, weightsShown} from '../../support/tanks';

const openLoaded = options =>
  openApp({seed: true, weights: [800, 600], ...options});
const expectStatus = (app, words) =>
  expect(app.screen.getByLabelText(`Scale: ${words}`)).toBeTruthy();
const expectNoBanner = app =>
  expect(app.screen.queryByTestId('link-banner')).toBeNull();

test('connected: the cards say whether the weight is settled or moving', async () => {
  const app = await openLoaded();
  expectStatus(app, 'Connected');
  expectNoBanner(app);
  app.machine.fill(0, 300, 10);
  await app.advance(5);
  expect(marksShown(app)).toEqual(['Moving', 'Moving']);
  await app.advance(35);
  expect(marksShown(app)).toEqual(['Settled', 'Settled']);
  expect(weightsShown(app)).toEqual(['1,100', '600']);
});

test('searching: no weight is shown until the scale is heard', async () => {
  const app = await openLoaded({switches: {silent: true}});
  expectStatus(app, 'Searching');
  app.see('Looking for Planter scale');
  expect(weightsShown(app)).toEqual(['–', '–']);
  await app.set({silent: false});
  await app.advance(2);
  expect(weightsShown(app)).toEqual(['800', '600']);
  expectNoBanner(app);
});

test('a scale that speaks another protocol says so', async () => {
  const app = await openLoaded({switches: {silent: true}});
  const [{listener}] = app.phone.launch.radio.links;
  listener.onBytes(Uint8Array.of(9, 9, 9));
  await app.advance(2);
  app.see('Planter scale gives no weight', /Update the app or the scale/);
});

test('stale, then lost: the last weight carries its age, and the link mends itself', async () => {
  const app = await openLoaded();
  app.machine.switchScaleOff();
  await app.advance(5);
  expectStatus(app, 'No signal');
  expect(weightsShown(app)).toEqual(['800', '600']);
  expect(marksShown(app)[0]).toMatch(/^[45] s ago$/);
  app.see('Last total 1,400 kg');

  await app.advance(120);
  expectStatus(app, 'Lost');
  app.see('The scale is not answering');
  expect(marksShown(app)).toEqual(['2 min ago', '2 min ago']);

  app.machine.switchScaleOn();
  await app.weigh(700, 600);
  expectStatus(app, 'Connected');
  app.see('Total 1,300 kg');
});

test('Bluetooth off: a banner leads to the settings', async () => {
  const app = await openLoaded();
  await app.set({bluetooth: 'off'});
  app.see('Bluetooth is off');
  expect(marksShown(app)).toEqual(['1 s ago', '1 s ago']);
  await app.press('Open settings');
  expect(app.phone.requests).toEqual(['bluetoothSettings']);
  await app.set({bluetooth: 'ready'});
  await app.advance(2);
  expectStatus(app, 'Connected');
});

test.each([
  [
    'permission denied',
    {switches: {bluetooth: 'denied'}},
    'Bluetooth is not allowed',
  ],
  [
    'no Bluetooth',
    {switches: {bluetooth: 'unsupported'}},
    'This phone has no Bluetooth Low Energy',
  ],
  ['no scale', {seed: {equipment: {scaleId: null}}}, 'No scale is paired'],
])('%s: weights are typed, and marked as typed', async (_, options, title) => {
  const app = await openLoaded(options);
  await startSeededField(app);
  app.see(title);
  await app.press('Type weights');
  await app.type('Left weight now', '810');
  await app.type('Right weight now', '590');
  await app.press('Save');
  expect(weightsShown(app)).toEqual(['810', '590']);
  expect(marksShown(app)).toEqual(['Typed', 'Typed']);
});

test('no scale: the banner leads to pairing', async () => {
  const app = await openLoaded({seed: {equipment: {scaleId: null}}});
  await app.press('Pair scale');
  app.see('Which scale is on Corn planter?');
});

test('a one-tank scale on two-tank equipment says so, and gives no total', async () => {
  const app = await openLoaded({
    machine: {tanks: PRESETS.planter.tanks.slice(0, 1)},
    seed: {
      equipment: {
        tankCount: 2,
        tankLabels: ['Left', 'Right'],
        capacitiesKg: [null, null],
      },
    },
  });
  app.see('This scale weighs only one tank');
  expect(marksShown(app)).toEqual(['Settled', 'Not weighed']);
  app.see('Total –');
});

test('a reading over capacity says so, on the card still when the banner is dismissed', async () => {
  const app = await openLoaded({weights: [800, 1400]});
  app.see('Right reads over its capacity');
  await app.press('Dismiss');
  expectNoBanner(app);
  expect(marksShown(app)).toEqual(['Settled', 'Overfull']);
});

test('a reading far below zero says so, and leads to a tare', async () => {
  const app = await openApp({seed: {scale: {tareOffsetsKg: [512, 207]}}});
  app.see('Left reads far below zero');
  expect(weightsShown(app)).toEqual(['-300', '0']);
  await app.press('Tare');
  app.see('Is Left empty?');
});

test('the cards are up to date on coming back from another tab', async () => {
  const app = await openLoaded();
  await app.openTab('Inventory');
  await app.weigh(500, 500);
  await app.openTab('Apply');
  expect(weightsShown(app)).toEqual(['500', '500']);
});

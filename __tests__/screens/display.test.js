import {openApp} from '../support/app';
import {watchCalls} from '../tasks/backup/phones';
import {addDevice, shareFrom, swipe} from './sharing';

let cab;
let viewer;
let code;

const shows = text => viewer.screen.queryAllByText(text).length > 0;

beforeEach(async () => {
  cab = await openApp({seed: true, weights: [800, 600]});
  code = await shareFrom(cab);
  viewer = await openApp({rig: cab.rig, switches: {bluetooth: 'off'}});
});

test('a wrong code is refused beside its field, and a code added twice makes one card', async () => {
  await addDevice(viewer, 'ABC');
  expect(shows('A share code has 8 letters and digits.')).toBe(true);
  await viewer.type('Share code', '2222 2222');
  await viewer.press('Save');
  expect(shows(/Nothing is shared under that code/)).toBe(true);
  await viewer.type('Share code', code);
  await viewer.press('Save');
  await addDevice(viewer, code, 'North crew');
  await addDevice(viewer, code);
  expect(await viewer.database.list('favourites')).toMatchObject([
    {label: 'North crew'},
  ]);
  expect(shows('North crew')).toBe(true);
});

test("old weights say when they were last seen, whatever the phones' dates, and offline too", async () => {
  await cab.set({wallOffsetMs: -86_400_000});
  await viewer.set({wallOffsetMs: 86_400_000});
  await addDevice(viewer, code);
  await viewer.advance(5);
  await cab.set({silent: true});
  await viewer.advance(25);
  expect(shows('Live')).toBe(true);
  await viewer.advance(15);
  expect(shows('Live')).toBe(false);
  expect(shows('last seen 1 min ago')).toBe(true);
  await viewer.set({online: false});
  await viewer.advance(140);
  expect(shows('last seen 3 min ago')).toBe(true);
  expect(shows(/No answer from the server/)).toBe(true);
});

test('a revoked code shows "No longer shared" in place of the weights', async () => {
  await addDevice(viewer, code);
  await viewer.advance(5);
  expect(shows('800')).toBe(true);
  await cab.act(() => cab.farm.sharing.turnOff());
  await viewer.advance(3);
  expect(shows('No longer shared')).toBe(true);
  expect(shows('800')).toBe(false);
  expect(shows(cab.machine.spec.name)).toBe(true);
});

test('a card with no name of its own follows the equipment that is being shared', async () => {
  await cab.advance(5);
  await addDevice(viewer, code);
  const equipment = await cab.database.get('equipment', 'equipment');
  await cab.act(() =>
    cab.database.put('equipment', {...equipment, name: 'Air drill'}),
  );
  await viewer.advance(5);
  expect([shows('Air drill'), shows(equipment.name)]).toEqual([true, false]);
});

test('a revoked card keeps its name through a restart', async () => {
  await addDevice(viewer, code);
  await viewer.advance(5);
  await cab.act(() => cab.farm.sharing.turnOff());
  await viewer.relaunch();
  await viewer.openTab('Display');
  viewer.see('No longer shared', 'Corn planter');
});

test('polling stops on another tab and behind a locked screen', async () => {
  const calls = watchCalls(cab.rig);
  const pollsIn = async seconds => {
    const polls = () => calls.to(`/live/${code.replace(' ', '')}`).length;
    const before = polls();
    await viewer.advance(seconds);
    return polls() - before;
  };
  await addDevice(viewer, code);
  expect(await pollsIn(10)).toBe(5);
  await viewer.set({locked: true});
  expect(await pollsIn(10)).toBe(0);
  await viewer.set({locked: false});
  expect(await pollsIn(10)).toBe(5);
  await viewer.openTab('Settings');
  expect(await pollsIn(10)).toBe(0);
});

test('a short swipe removes nothing, the button does, and that can be undone', async () => {
  await addDevice(viewer, code, 'North crew');
  await swipe(viewer, code, -60);
  await viewer.press('Remove North crew');
  expect(shows('No devices yet')).toBe(true);
  await viewer.press('Undo');
  expect(shows('North crew')).toBe(true);
});

test("a tender's driver sees the products and how long the first tank will last, and no position", async () => {
  await cab.weigh(800, 60);
  const {recorder} = cab.farm;
  await cab.act(() =>
    recorder.begin({
      equipmentId: 'equipment',
      fieldId: 'field',
      productIds: ['product', 'product'],
    }),
  );
  await cab.advance(5);
  const unload = {id: 'out', lotId: null, addedKg: -540, viaTender: false};
  await cab.act(() =>
    recorder.recordLoad({tankIndex: 1, offerId: null, parts: [unload]}),
  );
  await cab.act(() => recorder.apply());
  cab.machine.drive();
  await cab.advance(150);
  await addDevice(viewer, code);
  await viewer.advance(5);
  expect(viewer.screen.getAllByText('Corn 111')).toHaveLength(2);
  expect(shows(/^Right empty in (4\.\d ha|1[01] ac), about 1[6-8] min$/)).toBe(
    true,
  );
  const reply = await viewer.farm.server.call(
    'GET',
    `/live/${code.replace(' ', '')}`,
  );
  expect(JSON.stringify(reply)).not.toMatch(/"(lat|lon)"/);
});

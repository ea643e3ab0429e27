import {saveSettings} from '../../../src/tasks/account/settings';
import {fetchLive} from '../../../src/tasks/sharing/favourites';
import {openTestFarm} from '../../support/farm';
import {openRig} from '../../support/rig';
import {retryWithoutTimers, watchCalls} from '../backup/phones';

retryWithoutTimers();

let rig;
let calls;
let cab;
let office;
let code;

const codeOn = farm => farm.sharing.store.getState().shareCode;
const published = () => calls.to('/live');

beforeEach(async () => {
  rig = await openRig();
  calls = watchCalls(rig);
  cab = await openTestFarm(rig, {seed: true});
  office = await openTestFarm(rig, {phone: rig.addPhone()});
  await rig.advance(3);
  expect(published()).toEqual([]);
  await cab.sharing.turnOn();
  code = codeOn(cab);
  await rig.advance(1);
});

const openField = () =>
  cab.recorder.begin({
    equipmentId: 'equipment',
    fieldId: 'field',
    productIds: ['product', 'product'],
  });

test('the shown weights are published every 2 s, behind a locked screen too', async () => {
  await openField();
  await rig.advance(10);
  rig.phone.set({locked: true});
  await rig.advance(10);
  const times = published().map(call => call.atMs);
  const gaps = times.slice(1).map((atMs, n) => atMs - times[n]);
  expect(Math.min(...gaps)).toBe(2000);
  expect(times.length).toBeGreaterThanOrEqual(10);
  const {equipment, tanksKg} = cab.scale.store.getState();
  expect(await fetchLive(office, code)).toMatchObject([
    {
      deviceName: equipment.name,
      tankLabels: equipment.tankLabels,
      tanksKg: tanksKg.map(kg => expect.closeTo(kg, -1)),
      state: 'loading',
    },
  ]);
});

test('an old weight is never published, from a silent scale or a backlog', async () => {
  await openField();
  rig.phone.set({silent: true});
  await rig.advance(3);
  const count = published().length;
  await rig.advance(40);
  expect(published()).toHaveLength(count);
  expect((await fetchLive(office, code))[0].ageMs).toBeGreaterThan(40_000);

  rig.phone.set({silent: false});
  rig.phone.lock();
  await rig.advance(10);
  rig.phone.set({silent: true});
  await rig.advance(10);
  rig.phone.unlock();
  await rig.advance(3);
  expect(published()).toHaveLength(count);
});

test('turning off while offline stops at once, and revokes on reconnecting after a relaunch', async () => {
  rig.phone.set({online: false});
  await cab.sharing.turnOff();
  const count = published().length;
  rig.phone.kill();
  cab = await openTestFarm(rig);
  await rig.advance(5);
  expect(cab.sharing.store.getState().revoking).toBe(true);

  rig.phone.set({online: true});
  await rig.advance(5);
  expect(published()).toHaveLength(count);
  expect(await fetchLive(office, code)).toBeNull();
  expect(cab.sharing.store.getState().revoking).toBe(false);
});

test('turning off while offline leaves a newer code that another phone has made', async () => {
  rig.phone.set({online: false});
  await cab.sharing.turnOff();
  await office.backup.backUpNow();
  await rig.settle();
  await office.sharing.turnOff();
  await office.sharing.turnOn();
  const newer = codeOn(office);
  rig.phone.set({online: true});
  await rig.advance(5);
  expect(await fetchLive(office, code)).toBeNull();
  expect([codeOn(cab), codeOn(office)]).toEqual([newer, newer]);
  expect(await fetchLive(office, newer)).not.toBeNull();
});

test('a machine that has changed hands is listed once', async () => {
  await rig.advance(3);
  rig.phone.kill();
  await office.backup.backUpNow();
  await office.scale.select('equipment');
  await rig.advance(10);
  expect(await fetchLive(office, code)).toMatchObject([{state: 'idle'}]);
  expect((await fetchLive(office, code))[0].ageMs).toBeLessThan(3000);
});

test('a revocation that the server failed is tried again, and the next code is new', async () => {
  rig.server.failure = 'error';
  await cab.sharing.turnOff();
  await expect(cab.sharing.turnOn()).rejects.toThrow('set to fail');
  rig.server.failure = null;
  await rig.advance(21);
  expect(await fetchLive(office, code)).toBeNull();
  expect(codeOn(cab)).toBeNull();

  await cab.sharing.turnOn();
  expect([null, code]).not.toContain(codeOn(cab));
});

test('another phone on the login learns the code, and can turn it off for both', async () => {
  await office.backup.backUpNow();
  await rig.settle();
  expect(codeOn(office)).toBe(code);
  await office.sharing.turnOff();
  await rig.advance(3);
  expect(codeOn(cab)).toBeNull();
});

test('a later theme change on another phone does not bring a revoked code back', async () => {
  await office.backup.backUpNow();
  await rig.settle();
  rig.phones[1].set({online: false});
  await cab.sharing.turnOff();
  await rig.advance(1);
  await saveSettings(office.database, {theme: 'dark'});
  rig.phones[1].set({online: true});
  await rig.settle();
  await cab.backup.backUpNow();
  await rig.advance(3);

  expect((await cab.database.get('settings', 'settings')).theme).toBe('dark');
  expect([codeOn(cab), codeOn(office)]).toEqual([null, null]);
  expect(await fetchLive(office, code)).toBeNull();
});

test('a code that a restored server brings back is revoked again', async () => {
  await cab.sharing.turnOff();
  await rig.settle();
  const {fetch} = rig.server;
  rig.server.fetch = async (url, init) => {
    if (!url.endsWith('/sharing')) {
      return fetch(url, init);
    }
    rig.server.fetch = fetch;
    return Response.json({shareCode: code});
  };
  rig.phone.lock();
  rig.phone.unlock();
  await rig.settle();
  const revocations = calls
    .to('/sharing')
    .filter(call => call.body?.enabled === false);
  expect(revocations).toHaveLength(2);
  expect(codeOn(cab)).toBeNull();
});

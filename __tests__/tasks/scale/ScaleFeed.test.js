import {openRig} from '../../support/rig';
import {addEquipment, edit, openFeed, sessionOn} from './feedSupport';

const SERIAL = 'PT-1001';
const rounded = ({tanksKg}) => tanksKg.map(kg => kg && Math.round(kg));

async function openLoaded(options) {
  const rig = await openRig(options);
  rig.machine.setWeights([800, 600]);
  const site = await openFeed(rig);
  return {rig, site, ...site};
}

test('it links to the chosen equipment by itself, and gives net weights', async () => {
  const {live} = await openLoaded();
  expect(live()).toMatchObject({
    link: 'connected',
    linkUp: true,
    ageS: null,
    settled: [true, true],
  });
  expect(rounded(live())).toEqual([800, 600]);
});

test('Bluetooth is left alone while there is no scale to link to', async () => {
  const rig = await openRig();
  const watchStatus = jest.spyOn(rig.phone.devices.bluetooth, 'watchStatus');
  const {live} = await openFeed(rig, {seed: {equipment: {scaleId: null}}});
  expect(live()).toMatchObject({link: 'unpaired', tanksKg: [null, null]});
  expect(watchStatus).not.toHaveBeenCalled();
});

test('a link that is up but silent goes stale, then lost, and comes back', async () => {
  const {rig, live} = await openLoaded();
  rig.phone.set({silent: true});
  await rig.advance(4);
  expect(live()).toMatchObject({
    link: 'stale',
    linkUp: true,
    settled: [false, false],
  });
  await rig.advance(8.5);
  expect(live()).toMatchObject({link: 'lost', ageS: 12});
  expect(rounded(live())).toEqual([800, 600]);
  rig.phone.set({silent: false});
  await rig.advance(1);
  expect(live()).toMatchObject({link: 'connected', ageS: null});
});

test('the age is right on returning to the foreground, before any timer has run', async () => {
  const {rig, live, database, deviceId} = await openLoaded();
  await database.put('sessions', sessionOn('equipment', deviceId));
  await rig.advance(0);
  rig.phone.lock();
  await rig.advance(60);
  rig.phone.set({locked: false});
  expect(live()).toMatchObject({link: 'lost', ageS: 60});
});

test('a burst reaches listeners whole and in order, and the store only as it catches up', async () => {
  const {rig, scale, live, database, deviceId} = await openLoaded({
    frameHz: 10,
  });
  await database.put('sessions', sessionOn('equipment', deviceId));
  await rig.advance(0);
  rig.phone.lock();
  rig.machine.fill(0, 300, 5);
  await rig.advance(300);
  const times = [];
  const states = [];
  scale.onReading(({atMs}) => times.push(atMs));
  scale.store.subscribe(state => states.push(state));
  rig.phone.unlock();

  expect(times).toHaveLength(3000);
  expect(times).toEqual([...times].sort((a, b) => a - b));
  expect(states.length).toBeLessThan(20);
  const shownAsLive = states.filter(({link}) => link === 'connected');
  expect(new Set(shownAsLive.map(state => rounded(state)[0]))).toEqual(
    new Set([1100]),
  );
  expect(live().link).toBe('connected');
});

test('a scale that restarted between two connections is noticed', async () => {
  const {rig, scale} = await openLoaded();
  const restarts = [];
  scale.onReading(({restarted}) => restarted && restarts.push(restarted));
  rig.machine.switchScaleOff();
  await rig.advance(15);
  expect(scale.store.getState()).toMatchObject({link: 'lost', linkUp: false});
  rig.machine.switchScaleOn();
  await rig.advance(5);
  expect(restarts).toHaveLength(1);
});

test('a new tare shows at once, and a new factor never mixes with the old', async () => {
  const {rig, site, live} = await openLoaded();
  await edit(site, 'scales', SERIAL, {tareOffsetsKg: [312, 207]});
  expect(rounded(live())).toEqual([700, 600]);
  await edit(site, 'scales', SERIAL, {calibrationFactors: [1.1, 1]});
  expect(rounded(live())).toEqual([null, null]);
  await rig.advance(1);
  expect(rounded(live())).toEqual([770, 600]);
});

test('the selection outlasts later edits and a relaunch, but not its deletion', async () => {
  const {rig, site, live} = await openLoaded();
  await addEquipment(site);
  expect(live().equipment.id).toBe('equipment');
  await edit(site, 'equipment', 'other', {name: 'Renamed'});

  rig.phone.kill();
  const next = await openFeed(rig, {});
  expect(next.live()).toMatchObject({
    equipment: {id: 'equipment'},
    link: 'connected',
  });
  await edit(next, 'equipment', 'equipment', {deleted: true});
  expect(next.live().equipment.id).toBe('other');
});

test('with no field open it lets go in a pocket, and links again in front', async () => {
  const {rig, live} = await openLoaded();
  rig.phone.lock();
  await rig.advance(60);
  expect(rig.phone.launch.radio.wantedSerials).toEqual([]);
  rig.phone.unlock();
  expect(live().link).toBe('searching');
  await rig.advance(2);
  expect(live().link).toBe('connected');
});

test('a phone links to no machine until one is chosen on it, whatever is added or edited', async () => {
  const {rig, site, live} = await openLoaded();
  await site.scale.select(null);
  await addEquipment(site, {scaleId: SERIAL});
  await edit(site, 'equipment', 'equipment', {name: 'Renamed'});
  expect(live()).toMatchObject({
    link: 'unchosen',
    equipment: {id: 'equipment'},
  });
  expect(rig.phone.launch.radio.wantedSerials).toEqual([]);
});

test("it stays on the equipment of this phone's open session", async () => {
  const {site, database, deviceId, scale, live} = await openLoaded();
  await database.put('sessions', sessionOn('equipment', deviceId));
  await addEquipment(site);
  await expect(scale.select('other')).rejects.toThrow(
    'recording a field with Corn planter',
  );
  expect(live()).toMatchObject({
    equipment: {id: 'equipment'},
    link: 'connected',
  });
});

test('seeing the scale neither stamps its record nor marks it for backup', async () => {
  const {rig, database} = await openLoaded();
  const before = await database.get('scales', SERIAL);
  await database.save([], [['UPDATE syncMeta SET dirty = 0', []]]);
  await rig.advance(120);
  const after = await database.get('scales', SERIAL);
  expect(rig.wallMs - after.lastSeenAt).toBeLessThanOrEqual(60_000);
  expect(after.updatedAt).toBe(before.updatedAt);
  expect(
    await database.select('SELECT * FROM syncMeta WHERE dirty = 1'),
  ).toEqual([]);
});

test('stopping lets go of the scale', async () => {
  const {rig, scale} = await openLoaded();
  await scale.stop();
  expect(rig.phone.launch.radio.wantedSerials).toEqual([]);
});

test('a tare that could not be read at first is read again', async () => {
  const {rig, database, live} = await openLoaded();
  const scale = await database.get('scales', SERIAL);
  jest.spyOn(database, 'list').mockRejectedValueOnce(new Error('I/O error'));
  await database.put('scales', {...scale, tareOffsetsKg: [1012, 807]});
  await rig.advance(2);
  expect(rounded(live()).map(Math.abs)).toEqual([0, 0]);
});

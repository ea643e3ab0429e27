import {decodeFrame} from '../../src/core/frames/codec';
import {openTestFarm, openWorkspace} from '../support/farm';
import {openRig} from '../support/rig';

/** Links the phone to the scale and lists all that it hears. */
function listen({phone, machine}) {
  const heard = {events: [], frames: []};
  heard.stop = phone.devices.bluetooth.link(
    {id: machine.spec.serial},
    {
      onConnected: () => heard.events.push('connected'),
      onDisconnected: () => heard.events.push('disconnected'),
      onBytes: bytes => heard.frames.push(decodeFrame(bytes)),
    },
  );
  return heard;
}

// First in the file, as only the first database waits for SQLite to be compiled.
test('settling waits for a database to open', async () => {
  const rig = await openRig();
  const opened = jest.fn();
  void rig.phone.devices.openSql('farm.db').then(opened);
  await rig.settle();
  expect(opened).toHaveBeenCalled();
});

test('rig time goes on while a test holds a call back, and then waits for its answer', async () => {
  const rig = await openRig();
  const {fetch, url} = rig.server;
  let release;
  const held = new Promise(resolve => (release = resolve));
  rig.server.fetch = (...request) => held.then(() => fetch(...request));
  const answered = jest.fn();
  void rig.phone.devices.network.fetch(`${url}/health`).then(answered);
  await rig.advance(1);
  expect(answered).not.toHaveBeenCalled();
  release();
  await rig.settle();
  expect(answered).toHaveBeenCalled();
});

test('a seeded farm shows the weights that were set', async () => {
  const rig = await openRig();
  rig.machine.setWeights([1000, 254]);
  const farm = await openTestFarm(rig, {seed: true});
  const {link, tanksKg} = farm.scale.store.getState();
  expect(link).toBe('connected');
  expect(tanksKg.map(Math.round)).toEqual([1000, 254]);
});

test('a scan hears the scale only while it and Bluetooth are on', async () => {
  const rig = await openRig();
  const found = jest.fn();
  rig.phone.devices.bluetooth.scan(found);
  await rig.advance(1);
  expect(found).toHaveBeenLastCalledWith(
    expect.objectContaining({id: 'PT-1001', name: 'Planter scale'}),
  );
  found.mockClear();
  rig.phone.set({bluetooth: 'off'});
  await rig.advance(2);
  rig.phone.set({bluetooth: 'ready'});
  rig.machine.switchScaleOff();
  await rig.advance(2);
  expect(found).not.toHaveBeenCalled();
});

test('a link drops with the scale, and comes back to a rebooted one', async () => {
  const rig = await openRig();
  const heard = listen(rig);
  await rig.advance(2);
  const before = heard.frames.at(-1);
  rig.machine.switchScaleOff();
  await rig.advance(5);
  expect(heard.frames.at(-1)).toBe(before);
  rig.machine.switchScaleOn(30);
  await rig.advance(1);
  const after = heard.frames.at(-1);
  expect(heard.events).toEqual(['connected', 'disconnected', 'connected']);
  expect(after.bootId).not.toBe(before.bootId);
  expect(after.uptimeMs).toBeLessThan(before.uptimeMs);
  expect(after.raw[0] - before.raw[0]).toBeCloseTo(30, 0);
});

test('a silent link stays up and gives nothing', async () => {
  const rig = await openRig();
  rig.phone.set({silent: true});
  const heard = listen(rig);
  await rig.advance(20);
  expect(heard).toMatchObject({events: ['connected'], frames: []});
});

test('behind a locked screen timers stall and frames queue, then arrive at once', async () => {
  const rig = await openRig({frameHz: 10});
  const {clock, location} = rig.phone.devices;
  const heard = listen(rig);
  const [tick, fixes] = [jest.fn(), []];
  clock.every(1000, tick);
  location.watch(fix => fixes.push(fix.atMs), jest.fn());
  await rig.advance(1);
  const before = heard.frames.length;

  rig.phone.lock();
  await rig.advance(3);
  expect(heard.frames).toHaveLength(before);
  rig.phone.unlock();
  expect(heard.frames).toHaveLength(before + 30);
  expect(fixes).toEqual([1000, 2000, 3000, 4000]);
  await rig.advance(0.1);
  expect(tick).toHaveBeenCalledTimes(2);
});

test('denied location is reported, and fixes resume when it is allowed', async () => {
  const rig = await openRig();
  const [onFix, onProblem] = [jest.fn(), jest.fn()];
  rig.phone.set({location: 'denied'});
  rig.phone.devices.location.watch(onFix, onProblem);
  await rig.advance(3);
  expect(onProblem.mock.calls).toEqual([['denied']]);
  expect(onFix).not.toHaveBeenCalled();
  rig.phone.set({location: 'allowed'});
  await rig.advance(3);
  expect(onFix).toHaveBeenCalledTimes(3);
});

test('an offline phone reaches no server, while a second phone does', async () => {
  const rig = await openRig();
  const offline = await openWorkspace(rig);
  const online = await openWorkspace(rig, {phone: rig.addPhone()});
  rig.phone.set({online: false});
  await expect(offline.server.call('GET', '/health')).rejects.toThrow(
    'No answer',
  );
  await expect(online.server.call('GET', '/health')).resolves.toBeDefined();
  expect(online.devices.newId()).not.toBe(offline.devices.newId());
});

test('changing the date leaves the monotonic clock alone', async () => {
  const rig = await openRig();
  const {clock} = rig.phone.devices;
  const startMs = clock.wallMs();
  rig.phone.set({wallOffsetMs: -3_600_000});
  await rig.advance(2);
  expect(clock.wallMs() - startMs).toBe(2000 - 3_600_000);
  expect(clock.monotonicMs()).toBe(2000);
});

test('a killed app hears and saves nothing more, and the next finds its records', async () => {
  const rig = await openRig();
  const {database} = await openWorkspace(rig, {seed: true});
  const field = await database.get('fields', 'field');
  const heard = listen(rig);
  await rig.advance(2);
  const before = heard.frames.length;

  rig.phone.kill();
  void database.put('fields', {...field, name: 'Too late'});
  await rig.advance(1);
  const next = await openWorkspace(rig);
  expect(heard.frames).toHaveLength(before);
  expect(await next.database.get('fields', 'field')).toEqual(field);
  expect(next.devices.clock.monotonicMs()).toBe(1000);
});

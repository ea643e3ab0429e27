import {refusedRecords} from '../../../src/database/outgoing';
import {
  DAY_MS,
  field,
  fill,
  many,
  sample,
  session,
  tank,
} from '../../server/harness';
import {openRig} from '../../support/rig';
import {launchBackup, retryWithoutTimers, watchCalls} from './phones';

retryWithoutTimers();

let rig;
let calls;

beforeEach(async () => {
  rig = await openRig();
  calls = watchCalls(rig);
});

const launch = phone => launchBackup(rig, {phone});

const dropConnection = () => Promise.reject(new TypeError('No signal'));

const tablesPushed = () =>
  calls
    .to('/sync/push')
    .map(({body}) => [...new Set(body.records.map(each => each.table))].join());

test('an edit is backed up at once, and reaches a phone that comes to the front', async () => {
  const [cab, office] = [await launch(), await launch()];
  office.phone.lock();
  await cab.save(field('f'));
  await rig.settle();
  expect(cab.state()).toMatchObject({waiting: 0, lastSuccessAt: rig.wallMs});
  office.phone.unlock();
  await rig.settle();
  expect(await office.nameOf('f')).toBe('North 160');
  expect(tablesPushed()).toEqual(['fields']);
});

test('work done offline is counted, outlives the app and its stored queue, and goes on reconnecting', async () => {
  const first = await launch();
  first.phone.set({online: false});
  await first.save(field('f'), many(3, sample));
  await rig.advance(1);
  expect(first.state()).toMatchObject({waiting: 4, waitingSamples: 3});

  first.phone.kill();
  await first.phone.parts.keyValue.set(`outbox.${rig.server.user.id}`, '{"fi');
  const second = await launch(first.phone);
  expect(second.state()).toMatchObject({waiting: 4, online: false});
  second.phone.set({online: true});
  await rig.settle();
  expect(second.state().waiting).toBe(0);
});

test('a failing server is shown, and is tried again within 30 s of coming back', async () => {
  const cab = await launch();
  rig.server.failure = 'error';
  await cab.save(field('f'));
  await rig.advance(90);
  expect(cab.state()).toMatchObject({
    waiting: 1,
    problem: 'The server is set to fail.',
  });
  expect(calls.to('/sync/push').length).toBeLessThan(10);
  rig.server.failure = null;
  await rig.advance(30);
  expect(cab.state()).toMatchObject({waiting: 0, problem: null});
});

test('samples go together every two minutes, behind a locked screen too', async () => {
  const cab = await launch();
  cab.phone.set({locked: true});
  for (let n = 0; n < 50; n++) {
    await cab.save(sample(`s${n}`));
    await rig.advance(5);
  }
  expect(tablesPushed()).toEqual(['samples', 'samples']);
  expect(cab.state().waitingSamples).toBe(1);
});

test('a session finished during a backlog goes next, with its fills, and samples are not downloaded again', async () => {
  const cab = await launch();
  await cab.save(many(2500, sample));
  calls.after('/sync/push', () =>
    cab.save(session('session', {state: 'finished'}), tank('t'), fill('l')),
  );
  await cab.backup.backUpNow();
  expect(tablesPushed()).toEqual([
    'samples',
    'loadEvents,tankAssignments,sessions',
    'samples',
    'samples',
  ]);
  await rig.settle();
  expect(calls.to('/sync/pull').flatMap(call => call.reply.records)).toEqual(
    [],
  );
  expect(cab.state().waiting).toBe(0);
});

test("another phone's work comes in during a backlog", async () => {
  const [cab, office] = [await launch(), await launch()];
  await cab.save(many(2500, sample));
  calls.after('/sync/push', async () => {
    await office.save(field('f'));
    await office.backup.backUpNow();
  });
  await cab.backup.backUpNow();
  expect(await cab.nameOf('f')).toBe('North 160');
});

test('a backup ends although samples arrive during every call', async () => {
  const cab = await launch();
  await cab.save(sample('s0'));
  for (let n = 1; n < 5; n++) {
    calls.after('/sync/push', () => cab.save(sample(`s${n}`)));
  }
  await cab.backup.backUpNow();
  expect(tablesPushed()).toEqual(['samples']);
});

test('a dropped connection is tried again at once, and is no failure', async () => {
  const cab = await launch();
  calls.after('/sync/push', dropConnection);
  await cab.save(field('f'));
  await rig.settle();
  expect(cab.state().waiting).toBe(0);
  expect(cab.states.filter(state => state.problem)).toEqual([]);
});

test('a backlog of samples is counted now and then, not at every save', async () => {
  const cab = await launch();
  cab.phone.set({online: false});
  await cab.save(many(5000, sample));
  await rig.settle();
  await cab.save(sample('more'), field('f'));
  await rig.advance(120);
  expect(cab.state()).toMatchObject({waiting: 5001, waitingSamples: 5000});
  await cab.save(sample('last'));
  await rig.settle();
  expect(cab.state().waitingSamples).toBe(5002);
});

test('a backlog is shown at the next launch, and is gone once it has been sent', async () => {
  const first = await launch();
  first.phone.set({online: false});
  await first.save(many(5000, sample));
  await rig.settle();
  first.phone.kill();
  const second = await launch(first.phone);
  expect(second.state().waitingSamples).toBe(5000);
  second.phone.set({online: true});
  await rig.settle();
  expect(second.state().waiting).toBe(0);
});

test('a new phone restores everything, sessions first, with progress', async () => {
  const cab = await launch();
  await cab.save(many(2500, sample));
  await cab.backup.backUpNow();
  await cab.save(session('session'), tank('t'));
  await rig.settle();
  calls.after('/sync/pull', () => {
    calls.before('/sync/pull', dropConnection);
    calls.before('/sync/pull', dropConnection);
  });

  const fresh = await launch();
  expect(fresh.states.find(state => state.restoring).restoring).toEqual({
    received: 1000,
    total: 2502,
  });
  expect(await fresh.database.list('sessions')).toHaveLength(1);
  await rig.advance(3);
  for (const table of ['sessions', 'tankAssignments', 'samples']) {
    expect(await fresh.database.list(table)).toEqual(
      await cab.database.list(table),
    );
  }
  expect(fresh.state()).toMatchObject({waiting: 0, restoring: null});
});

test('an interrupted restore keeps its progress, through a relaunch too', async () => {
  const cab = await launch();
  await cab.save(many(2500, sample));
  await cab.backup.backUpNow();
  calls.after('/sync/pull', () => (rig.server.failure = 'error'));
  const first = await launch();
  const progress = {received: 1000, total: 2500};
  expect(first.state().restoring).toEqual(progress);
  first.phone.kill();
  const second = await launch(first.phone);
  expect(second.state().restoring).toEqual(progress);
  rig.server.failure = null;
  await rig.advance(3);
  expect(second.states.map(state => state.restoring)).toContainEqual({
    received: 2000,
    total: 2500,
  });
  expect(second.state().restoring).toBeNull();
});

test('large records go in pages that the server takes', async () => {
  const cab = await launch();
  const pauses = many(500, n => ({fromS: Number(n) / 7, toS: 1e6 / 7}), '');
  await cab.save(many(200, id => session(id, {pauses})));
  await rig.settle();
  expect(cab.state().waiting).toBe(0);
  expect(cab.states.filter(state => state.problem)).toEqual([]);
});

test('a record edited during its push stays dirty, and is sent again', async () => {
  const cab = await launch();
  calls.after('/sync/push', () => cab.save(field('f', {name: 'Edited'})));
  await cab.save(field('f'));
  await rig.settle();
  expect(await (await launch()).nameOf('f')).toBe('Edited');
});

test('a pulled record spares an edit made during the pull', async () => {
  const [cab, office] = [await launch(), await launch()];
  await office.save(field('f', {name: 'Office'}));
  await rig.advance(1);
  calls.after('/sync/pull', () => cab.save(field('f', {name: 'Cab'})));
  await cab.backup.backUpNow();
  await rig.settle();
  await office.backup.backUpNow();
  expect([await cab.nameOf('f'), await office.nameOf('f')]).toEqual([
    'Cab',
    'Cab',
  ]);
});

test('a phone with its date years ahead is backed up, and a later offline edit beats it', async () => {
  const [ahead, honest] = [await launch(), await launch()];
  ahead.phone.set({wallOffsetMs: 3000 * DAY_MS});
  honest.phone.set({online: false});
  await ahead.save(field('f', {name: 'Ahead'}));
  await rig.advance(1);
  await honest.save(field('f', {name: 'Honest'}));
  honest.phone.set({online: true});
  await rig.settle();
  await ahead.backup.backUpNow();
  expect(await ahead.nameOf('f')).toBe('Honest');
});

test('a refused record is listed, blocks no other, and goes once it is mended', async () => {
  const cab = await launch();
  await cab.save(field('bad', {name: 'Slough', areaHa: -1}), field('good'));
  await rig.advance(130);
  expect(tablesPushed()).toHaveLength(1);
  expect(cab.state().waiting).toBe(1);
  expect(await refusedRecords(cab.database, 3)).toMatchObject([
    {table: 'fields', name: 'Slough', message: expect.stringMatching(/areaHa/)},
  ]);
  await cab.backup.backUpNow();
  expect(tablesPushed()).toHaveLength(2);

  await cab.save(field('bad'));
  await rig.settle();
  expect(await (await launch()).database.list('fields')).toHaveLength(2);
});

test('a phone taken over out of range cannot reopen the finished session or blank its weights', async () => {
  const [old, relief] = [await launch(), await launch()];
  await old.save(session('session'), tank('t'));
  await rig.settle();
  old.phone.set({online: false});
  await relief.backup.backUpNow();
  const finished = {state: 'finished', flags: ['takenOver']};
  await relief.save(
    session('session', {...finished, deviceId: 'relief'}),
    tank('t', {endKg: 300}),
  );
  await rig.advance(10);
  await old.save(
    session('session', {state: 'paused'}),
    tank('t', {unmeteredKg: 4}),
  );
  old.phone.set({online: true});
  await rig.settle();
  await relief.backup.backUpNow();

  for (const {database} of [old, relief]) {
    expect(await database.list('sessions')).toMatchObject([finished]);
    expect(await database.list('tankAssignments')).toMatchObject([
      {endKg: 300},
    ]);
  }
});

test('pages shrink until they get through a weak signal', async () => {
  const cab = await launch();
  const {fetch} = rig.server;
  rig.server.fetch = (url, init) =>
    init.body?.length > 20_000
      ? Promise.reject(new TypeError('timed out'))
      : fetch(url, init);
  await cab.save(many(300, field));
  await rig.advance(30);
  expect(cab.state().waiting).toBe(0);
});

test('a failed write on the phone loses nothing', async () => {
  for (let nth = 1; nth <= 3; nth++) {
    const cab = await launch();
    cab.phone.parts.driver.failWrite(1 + nth);
    await cab.save(field(`f${nth}`));
    await rig.advance(3);
    expect(cab.state()).toMatchObject({waiting: 0, problem: null});
  }
  expect(await (await launch()).database.list('fields')).toHaveLength(3);
});

test('a restore skips no page, whichever of its writes fails', async () => {
  const cab = await launch();
  await cab.save(many(2500, sample));
  await cab.backup.backUpNow();
  for (let nth = 1; nth <= 3; nth++) {
    const phone = rig.addPhone();
    phone.set({online: false});
    const fresh = await launch(phone);
    phone.parts.driver.failWrite(nth);
    phone.set({online: true});
    await rig.advance(3);
    expect(fresh.states.some(state => state.problem)).toBe(true);
    expect(await fresh.database.list('samples')).toHaveLength(2500);
  }
});

test('a page of refused records blocks no later table', async () => {
  const cab = await launch();
  await cab.save(many(1000, id => field(id, {areaHa: -1})));
  await cab.save(session('session'));
  await rig.settle();
  expect(cab.state().waiting).toBe(1000);
});

test('stopping does not wait for the server', async () => {
  const cab = await launch();
  let answer;
  await new Promise(sent => {
    calls.after('/sync/push', () => {
      sent();
      return new Promise(resolve => (answer = resolve));
    });
    void cab.save(field('f'));
  });
  await cab.backup.stop();
  answer();
  await rig.settle();
  expect(cab.state().waiting).toBe(1);
});

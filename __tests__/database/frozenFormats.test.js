import {copyFileSync, mkdtempSync, rmSync} from 'fs';
import {tmpdir} from 'os';
import {join} from 'path';
import {fileEngine} from '../../demo/sql/fileEngine';
import {StrictDriver} from '../../demo/sql/StrictDriver';
import {TABLE_NAMES} from '../../src/core/records/tables';
import {withAddedKg} from '../../src/core/session/totals';
import {toWire} from '../../src/core/sync/wire';
import {readSession} from '../../src/database/sessions';
import {openFarm} from '../../src/tasks/openFarm';
import RECORDS from '../fixtures/format-1/records.json';
import {field, idsOf, openServer} from '../server/harness';
import {afterThisTest} from '../support/cleanups';
import {openDatabase} from '../support/database';
import {openWorkspace} from '../support/farm';
import {openRig} from '../support/rig';
import {about, Cab} from '../tasks/recording/cab';

// These files stand for what users already have. Never remake them to get a test to pass.
const FIXTURES = join(__dirname, '../fixtures');

function copyToTempDir(fixture, name) {
  const dir = mkdtempSync(join(tmpdir(), 'planter-format-'));
  afterThisTest(() => rmSync(dir, {recursive: true}));
  copyFileSync(join(FIXTURES, fixture), join(dir, name));
  return dir;
}

async function openFrozenPhone(format, now) {
  const dir = copyToTempDir(`format-${format}/phone.sqlite`, 'farm.db');
  const path = join(dir, 'farm.db');
  return openDatabase({driver: new StrictDriver(fileEngine(path)), now});
}

function openFrozenServer(format) {
  const dataDir = copyToTempDir(
    `format-${format}/server.sqlite`,
    'planter-tracker.sqlite',
  );
  return openServer('SQLite', {location: {dataDir}});
}

/** Later formats may add columns, but must keep every record and value. */
function expectEveryRecord(entries) {
  const byKey = list =>
    Object.fromEntries(
      list.map(({table, record}) => [`${table} ${record.id}`, record]),
    );
  expect(entries).toHaveLength(43);
  expect(byKey(entries)).toMatchObject(byKey(RECORDS));
}

describe.each([1, 2])('a format %i phone database', format => {
  test('opens with every record and its backup state', async () => {
    const database = await openFrozenPhone(format);
    afterThisTest(() => database.close());
    const entries = [];
    for (const table of TABLE_NAMES) {
      for (const {id} of await database.select(`SELECT id FROM ${table}`)) {
        const record = toWire(table, await database.get(table, id));
        entries.push({table, record});
      }
    }
    expectEveryRecord(entries);
    expect(await database.select('SELECT * FROM syncMeta')).toHaveLength(43);
    expect(await database.localState('selectedEquipment')).toBe('equipment');
  });

  test('resumes its open session, which saves the right amounts', async () => {
    const rig = await openRig();
    rig.machine.setWeights([700, 250]);
    rig.server.failure = 'unreachable';
    const database = await openFrozenPhone(format, () => rig.wallMs);
    const farm = await openFarm({
      ...(await openWorkspace(rig)),
      database,
      deviceId: 'phone-2',
    });
    afterThisTest(() => farm.close());
    const {recorder} = farm;
    expect(recorder.store.getState().status.view).toMatchObject({
      session: {state: 'paused', fieldId: 'field'},
      pausedBy: 'appClosed',
      loads: [{id: 'second-fill', addedKg: 200}],
    });

    await rig.advance(10);
    await recorder.apply();
    rig.machine.setWeights([650, 200]);
    await rig.advance(25);
    await recorder.finish();
    await rig.advance(10);
    const {tanks, loads} = await readSession(database, await recorder.save());
    expect(
      withAddedKg(tanks, loads).map(({startKg, addedKg, endKg}) =>
        [startKg, addedKg, endKg].map(Math.round),
      ),
    ).toEqual([
      [600, 200, 650],
      [300, 0, 200],
    ]);
  });
});

test('a format 3 phone database keeps its saved field, and resumes the open one from its log', async () => {
  const rig = await openRig({preset: 'spreader'});
  rig.server.failure = 'unreachable';
  rig.machine.setWeights([1319.6]);
  await rig.advance(400);
  const database = await openFrozenPhone(3, () => rig.wallMs);
  const farm = await openFarm({
    ...(await openWorkspace(rig)),
    database,
    deviceId: 'phone-2',
  });
  afterThisTest(() => farm.close());
  const cab = new Cab(rig, farm);
  const [{id}] = await database.select(
    "SELECT id FROM sessions WHERE state = 'finished'",
  );

  await rig.advance(10);
  await cab.applyDownTo(1300);
  expect(await cab.save()).toMatchObject({
    appliedKg: about(136.7),
    loads: [{addedKg: about(200)}],
  });
  expect(await cab.read(id)).toMatchObject({
    appliedKg: about(263.3),
    loads: [{addedKg: about(500)}],
  });
});

describe('a format 1 server database', () => {
  test('signs its user in and gives back every record', async () => {
    const server = await openFrozenServer(1);
    const {status, token} = await server.client().signIn('grower@example.com');
    expect(status).toBe(200);
    expectEveryRecord((await server.client(token).pullAll()).records);
  });

  test('still answers its share code', async () => {
    const server = await openFrozenServer(1);
    expect(await server.client().call('GET', '/live/M5K6MSAZ')).toMatchObject({
      status: 200,
      deviceName: 'Planter',
      tanksKg: [700, 250],
    });
  });
});

// It holds the backup of the format 3 phone, which was left with this cursor.
describe('a format 2 server database', () => {
  const CURSOR =
    'eyJoZWFkIjp7InNlcSI6NjgsIm5vbmNlIjoiOGxjTjdzdWQifSwicmVhZCI6WzY4LDY4LDY4LDY4XX0';
  let client;

  beforeEach(async () => {
    const server = await openFrozenServer(2);
    const {token} = await server.client().signIn('grower@example.com');
    client = server.client(token);
  });

  test('gives back every record, with its log and the stamps of its parts', async () => {
    const phone = await openFrozenPhone(3);
    afterThisTest(() => phone.close());
    const {records} = await client.pullAll('', '&all=true');
    expect(records).toHaveLength(68);
    for (const {table, record} of records) {
      expect(toWire(table, await phone.get(table, record.id))).toMatchObject(
        record,
      );
    }
    const noted = await phone.select('SELECT * FROM recordNotes');
    expect(noted).toHaveLength(3);
    for (const {notedId, stamps} of noted) {
      const entry = records.find(({record}) => record.id === notedId);
      expect(entry.stamps).toMatchObject(JSON.parse(stamps));
    }
  });

  test("goes on from a phone's cursor", async () => {
    expect(await client.pull(CURSOR, '&all=true')).toMatchObject({records: []});
    await client.push([field('new')]);
    expect(idsOf(await client.pull(CURSOR, '&all=true'))).toEqual(['new']);
  });

  test('still answers its share code', async () => {
    expect(await client.call('GET', '/live/B9JAE5NX')).toMatchObject({
      tanksKg: [1319.6],
      products: [{name: 'Urea'}],
      untilEmpty: {areaHa: 6.5},
    });
  });
});

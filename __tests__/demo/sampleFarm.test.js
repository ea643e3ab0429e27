import {FIELDS} from '../../demo/sample/catalog';
import {installSampleFarm} from '../../demo/sample/installSampleFarm';
import {sampleFarm} from '../../demo/sample/sampleFarm';
import {sessionTotals} from '../../src/core/session/totals';
import {lotBalances} from '../../src/database/lots';
import {Account} from '../../src/tasks/account/Account';
import {openDatabase} from '../support/database';
import {openRig, START_MS} from '../support/rig';

/** Each session with its totals, oldest first. */
async function sessionsOf(database) {
  const loads = await database.list('loadEvents');
  const tanks = (await database.list('tankAssignments')).map(tank => ({
    ...tank,
    addedKg: loads
      .filter(
        load =>
          load.sessionId === tank.sessionId &&
          load.tankIndex === tank.tankIndex,
      )
      .reduce((sum, load) => sum + load.addedKg, 0),
  }));
  const sessions = await database.list('sessions', '1 ORDER BY startedAt');
  return sessions.map(session => ({
    session,
    totals: sessionTotals(
      session,
      tanks.filter(tank => tank.sessionId === session.id),
      NaN,
    ),
  }));
}

describe('its records', () => {
  let database;
  beforeAll(async () => {
    database = await openDatabase();
    await database.save(sampleFarm(START_MS));
  });

  test('give each session the rate that its machine metered', async () => {
    const rows = await sessionsOf(database);
    const percents = rows.map(({totals}) =>
      totals.products.map(product =>
        Math.round((100 * product.rateKgPerHa) / product.targetRateKgPerHa),
      ),
    );
    expect(percents).toEqual([[102], [99], [103], [97, 97], [115], [101]]);
    expect(rows.at(-1).session.finishedAt).toBeLessThan(START_MS);
  });

  test('draw from the lots just what went on the fields', async () => {
    const rows = await sessionsOf(database);
    const lots = await lotBalances(database);
    const appliedKg = rows
      .flatMap(row => row.totals.tanks)
      .reduce((sum, tank) => sum + tank.appliedKg, 0);
    expect(lots.reduce((sum, lot) => sum + lot.loadedKg, 0)).toBeCloseTo(
      appliedKg,
    );
    expect(lots.filter(lot => lot.overdrawnKg > 0)).toEqual([]);
  });

  test("hold last season's harvest for the fields planted then", async () => {
    const seasonFields = (records, at) =>
      new Set(
        records
          .filter(record => new Date(record[at]).getFullYear() === 2025)
          .map(record => record.fieldId),
      );
    const harvested = seasonFields(
      await database.list('harvestRecords'),
      'harvestedAt',
    );
    expect(harvested).toEqual(new Set([FIELDS.north.id, FIELDS.river.id]));
    expect(seasonFields(await database.list('sessions'), 'startedAt')).toEqual(
      harvested,
    );
  });
});

test('its latest jobs share a season, even just after New Year', () => {
  const years = sampleFarm(new Date(2027, 0, 2, 12).getTime())
    .filter(({table}) => table === 'sessions')
    .map(({record}) => new Date(record.startedAt).getFullYear());
  expect(years).toEqual([2025, 2025, 2025, 2026, 2026, 2026]);
});

async function launchOnSample(rig, phone) {
  await installSampleFarm(phone, rig.machine, rig.server.url);
  const account = new Account(phone.devices, rig.server.url);
  await account.start();
  await rig.advance(10);
  return account.store.getState().farm;
}

test("it opens on the rig's machine, tared, and the server takes every record", async () => {
  const rig = await openRig({preset: 'drill'});
  const farm = await launchOnSample(rig, rig.phone);
  const {equipment, tanksKg} = farm.scale.store.getState();
  expect(equipment.name).toBe('Air drill');
  expect(tanksKg.map(kg => Math.abs(kg) < 1)).toEqual([true, true]);
  expect(
    await farm.database.select(
      "SELECT * FROM syncMeta WHERE dirty = 1 AND tableName <> 'logPages' OR refusal IS NOT NULL LIMIT 1",
    ),
  ).toEqual([]);
});

test('loading it on a second phone undoes no edit', async () => {
  const rig = await openRig();
  const first = await launchOnSample(rig, rig.phone);
  await first.database.put('fields', {...FIELDS.home, name: 'Renamed'});
  await rig.advance(30);
  const second = await launchOnSample(rig, rig.addPhone());
  expect(await second.database.get('fields', FIELDS.home.id)).toMatchObject({
    name: 'Renamed',
  });
});

import {
  deleteFromCatalog,
  listByName,
  saveEquipment,
} from '../../src/database/catalog';
import {openWorkspace} from '../support/farm';
import {openRig} from '../support/rig';

let database;

beforeEach(async () => {
  ({database} = await openWorkspace(await openRig(), {seed: true}));
});

const remove = async (table, id) =>
  deleteFromCatalog(database, table, await database.get(table, id));

function saveSession(state) {
  const nothing = {
    finishedAt: null,
    lat: null,
    lon: null,
    measuredAreaHa: null,
    typedAreaHa: null,
    measured: null,
  };
  return database.save([
    {
      table: 'sessions',
      record: {
        ...nothing,
        id: 'session',
        equipmentId: 'equipment',
        fieldId: 'field',
        state,
        deviceId: 'another phone',
        delivery: false,
        startedAt: 1,
        flags: [],
        pauses: [],
      },
    },
    ...[0, 1].map(tankIndex => ({
      table: 'tankAssignments',
      record: {
        id: `tank-${tankIndex}`,
        sessionId: 'session',
        tankIndex,
        productId: 'product',
        lotId: null,
        startKg: 0,
        endKg: 0,
        unmeteredKg: 0,
        targetRateKgPerHa: null,
      },
    })),
  ]);
}

test('names are listed as people count', async () => {
  for (const name of ['field 10', 'Field 2', 'Étang', 'east']) {
    await database.put('fields', {
      id: name,
      name,
      areaHa: 1,
      lat: null,
      lon: null,
    });
  }
  expect(
    (await listByName(database, 'fields')).map(field => field.name),
  ).toEqual(['east', 'Étang', 'Field 2', 'field 10', 'North 160']);
});

test('a delete is soft, so the record stays readable and is backed up', async () => {
  await remove('fields', 'field');
  expect(await listByName(database, 'fields')).toEqual([]);
  expect(await database.get('fields', 'field')).toMatchObject({
    name: 'North 160',
    deleted: true,
  });
});

test.each(['loading', 'finished', 'discarded'])(
  'a field with a %s session stays',
  async state => {
    await saveSession(state);
    await expect(remove('fields', 'field')).rejects.toThrow(
      'North 160 cannot be deleted: it has 1 session.',
    );
  },
);

test('a product stays while it has lots or sessions', async () => {
  await expect(remove('products', 'product')).rejects.toThrow(
    'it has 1 inventory lot.',
  );
  await saveSession('finished');
  await expect(remove('products', 'product')).rejects.toThrow(
    'it has 1 inventory lot and 1 session.',
  );
});

test('a product whose lots are deleted can go', async () => {
  await database.put('lots', {
    ...(await database.get('lots', 'lot')),
    deleted: true,
  });
  await remove('products', 'product');
  expect(await database.list('products')).toEqual([]);
});

test('equipment keeps its tanks and stays while a session is open on any phone', async () => {
  const equipment = await database.get('equipment', 'equipment');
  const rebuilt = {...equipment, tankCount: 3 - equipment.tankCount};
  await saveSession('paused');
  await expect(remove('equipment', 'equipment')).rejects.toThrow(
    'open session',
  );
  await expect(saveEquipment(database, rebuilt)).rejects.toThrow(
    'number of tanks cannot change',
  );
  await saveEquipment(database, {...equipment, name: 'Renamed'});

  await saveSession('finished');
  await saveEquipment(database, rebuilt);
  await remove('equipment', 'equipment');
  expect(await database.list('equipment')).toEqual([]);
});

test('saving equipment leaves its pairing alone', async () => {
  const {scaleId, ...details} = await database.get('equipment', 'equipment');
  await saveEquipment(database, {...details, name: 'Renamed', scaleId: null});
  expect(scaleId).not.toBeNull();
  expect(await database.get('equipment', 'equipment')).toMatchObject({
    name: 'Renamed',
    scaleId,
  });
});

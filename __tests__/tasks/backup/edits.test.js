import {equipmentFor} from '../../../demo/sample/machineRecords';
import {KG} from '../../../src/core/units';
import {readSession, saveCorrections} from '../../../src/database/sessions';
import {saveSettings} from '../../../src/tasks/account/settings';
import {
  proposeAdjustment,
  saveAdjustment,
} from '../../../src/tasks/scale/adjusting';
import {pairScale} from '../../../src/tasks/scale/pairing';
import {session, tank} from '../../server/harness';
import {openTestFarm} from '../../support/farm';
import {openRig} from '../../support/rig';
import {changes} from './phones';

const ORDERS = [
  [0, 1],
  [1, 0],
];

let rig;
let farms;

const get = (table, id) =>
  Promise.all(farms.map(({database}) => database.get(table, id)));
const onBoth = expected => [expected, expected];

async function edit({database}, table, id, change) {
  await database.put(table, {...(await database.get(table, id)), ...change});
  await rig.advance(1);
}

/** Two phones that hold the same records, and then lose their signal. */
async function openCrew(seed = true, ...entries) {
  rig = await openRig();
  farms = [await openTestFarm(rig, {seed})];
  await farms[0].database.save(changes(entries));
  await rig.settle();
  farms.push(await openTestFarm(rig, {phone: rig.addPhone()}));
  await rig.advance(1);
  rig.phones.forEach(phone => phone.set({online: false}));
}

async function reconnect(order) {
  for (const index of [...order, ...order]) {
    rig.phones[index].set({online: true});
    await farms[index].backup.backUpNow();
    await rig.settle();
  }
}

describe.each(ORDERS)('with phone %i back in signal before %i', (...order) => {
  test("each tank's tare survives", async () => {
    await openCrew({scale: {tareOffsetsKg: [0, 0]}});
    const {signal} = new AbortController();
    for (const [tankIndex, farm] of farms.entries()) {
      const job = {equipmentId: 'equipment', tankIndex, signal};
      const claim = {kind: 'holds', kg: 0};
      const [tare] = await Promise.all([
        proposeAdjustment(farm, {...job, claim, unit: KG}),
        rig.advance(20),
      ]);
      await saveAdjustment(farm, 'equipment', tare);
      rig.phones[tankIndex].set({bluetooth: 'off'});
    }
    await reconnect(order);
    const tareOffsetsKg = rig.machine.spec.tanks.map(({emptyKg}) =>
      expect.closeTo(emptyKg, 0),
    );
    expect(await get('scales', 'PT-1001')).toMatchObject(
      onBoth({tareOffsetsKg}),
    );
  });

  test('corrections to different tanks both survive, with the values first measured', async () => {
    await openCrew(
      true,
      ...[0, 1].map(tankIndex =>
        tank(`t${tankIndex}`, {tankIndex, endKg: 100}),
      ),
      session('session', {state: 'finished'}),
    );
    for (const [index, {database}] of farms.entries()) {
      const records = await readSession(database, 'session');
      const tanks = records.tanks.map(each =>
        each.tankIndex === index ? {...each, endKg: 200 + index} : each,
      );
      await saveCorrections(database, [{...records, tanks}], [records]);
      await rig.advance(1);
    }
    await reconnect(order);
    for (const {database} of farms) {
      expect(await readSession(database, 'session')).toMatchObject({
        tanks: [{endKg: 200}, {endKg: 201}],
        session: {measured: {tanks: [{endKg: 100}, {endKg: 100}]}},
      });
    }
  });

  test('a pairing survives a later change of width', async () => {
    await openCrew({equipment: {scaleId: null}});
    await pairScale(farms[0], 'equipment', {
      kind: 'scale',
      id: 'PT-9',
      name: 'Scale',
    });
    await rig.advance(1);
    await edit(farms[1], 'equipment', 'equipment', {widthM: 9});
    await reconnect(order);
    expect(await get('equipment', 'equipment')).toMatchObject(
      onBoth({scaleId: 'PT-9', widthM: 9}),
    );
  });

  test('a later edit does not undo a deletion', async () => {
    await openCrew();
    await edit(farms[0], 'fields', 'field', {deleted: true});
    await edit(farms[1], 'fields', 'field', {areaHa: 9});
    await reconnect(order);
    expect(await get('fields', 'field')).toMatchObject(onBoth({deleted: true}));
  });

  test('of two edits to one part the later stands, and a pin moves whole', async () => {
    await openCrew({field: {lat: 41, lon: -93}});
    await edit(farms[0], 'fields', 'field', {name: 'Early', lat: 42});
    await edit(farms[1], 'fields', 'field', {name: 'Late', lon: -94});
    await edit(farms[0], 'fields', 'field', {areaHa: 9});
    await reconnect(order);
    expect(await get('fields', 'field')).toMatchObject(
      onBoth({name: 'Late', areaHa: 9, lat: 41, lon: -94}),
    );
  });

  test('a machine made single keeps one label, though its second was renamed', async () => {
    await openCrew();
    const single = {tankCount: 1, tankLabels: ['Box'], capacitiesKg: [900]};
    await edit(farms[0], 'equipment', 'equipment', single);
    const [left] = equipmentFor(rig.machine.spec, 'equipment').tankLabels;
    await edit(farms[1], 'equipment', 'equipment', {
      tankLabels: [left, 'Rear'],
    });
    await reconnect(order);
    expect(await get('equipment', 'equipment')).toMatchObject(onBoth(single));
  });

  test('flags are added and removed one by one', async () => {
    await openCrew(
      true,
      session('session', {state: 'finished', flags: ['scaleLost']}),
    );
    await edit(farms[0], 'sessions', 'session', {flags: []});
    await edit(farms[1], 'sessions', 'session', {
      flags: ['scaleLost', 'typedWeight'],
    });
    await reconnect(order);
    expect(await get('sessions', 'session')).toMatchObject(
      onBoth({flags: ['typedWeight']}),
    );
  });
});

test("Dark on a new phone before its restore leaves the account's units", async () => {
  rig = await openRig();
  rig.addPhone().set({online: false});
  farms = [
    await openTestFarm(rig, {seed: true}),
    await openTestFarm(rig, {phone: rig.phones[1]}),
  ];
  await saveSettings(farms[1].database, {theme: 'dark'});
  await reconnect([1, 0]);
  expect(await get('settings', 'settings')).toMatchObject(
    onBoth({theme: 'dark', weightUnit: 'kg', areaUnit: 'ha'}),
  );
});

test("turning on sharing leaves another phone's unit", async () => {
  await openCrew();
  await saveSettings(farms[1].database, {weightUnit: 'bu'});
  await rig.advance(1);
  rig.phone.set({online: true});
  await farms[0].sharing.turnOn();
  await reconnect([0, 1]);
  expect(await get('settings', 'settings')).toMatchObject(
    onBoth({weightUnit: 'bu', shareEnabled: true}),
  );
});

test('saving what has not changed sends nothing', async () => {
  await openCrew();
  await edit(farms[0], 'fields', 'field', {});
  expect(farms[0].backup.store.getState().waiting).toBe(0);
});

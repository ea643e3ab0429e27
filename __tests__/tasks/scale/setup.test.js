import {KG} from '../../../src/core/units';
import {
  proposeAdjustment,
  saveAdjustment,
} from '../../../src/tasks/scale/adjusting';
import {pairScale} from '../../../src/tasks/scale/pairing';
import {openTestFarm} from '../../support/farm';
import {openRig} from '../../support/rig';
import {addEquipment, openFeed, sessionOn} from './feedSupport';

const NEARBY = {id: 'PT-1001', name: 'Planter scale'};
const UNTARED = {seed: {scale: {tareOffsetsKg: [0, 0]}}};
const job = (tankIndex, {signal} = new AbortController()) => ({
  equipmentId: 'equipment',
  tankIndex,
  signal,
});
async function adjust(site, tankJob, claim) {
  const adjustment = await proposeAdjustment(site, {
    ...tankJob,
    claim,
    unit: KG,
  });
  if (adjustment) {
    await saveAdjustment(site, 'equipment', adjustment);
  }
  return adjustment;
}
const tareTank = (site, tankJob) =>
  adjust(site, tankJob, {kind: 'holds', kg: 0});
const calibrateTank = (site, tankJob, kg) =>
  adjust(site, tankJob, {kind: 'weighs', kg});
const taresOf = async ({database}) =>
  (await database.get('scales', NEARBY.id)).tareOffsetsKg;

test.each([1, 2, 3, 4, 5])(
  'a tare amid noise and glitches leaves 0 ±1 kg (seed %d)',
  async seed => {
    const rig = await openRig({
      calm: false,
      seed,
      glitchChance: 0.03,
      engineNoiseKg: 0.8,
    });
    const site = await openFeed(rig, UNTARED);
    for (const tank of [0, 1]) {
      await Promise.all([tareTank(site, job(tank)), rig.advance(20)]);
    }
    for (let second = 0; second < 30; second++) {
      await rig.advance(1);
      expect(
        Math.max(...site.live().tanksKg.map(Math.abs)),
      ).toBeLessThanOrEqual(1);
    }
  },
);

test('a tare waits until the tank has run empty and settled', async () => {
  const rig = await openRig();
  rig.machine.setWeights([200]);
  const site = await openFeed(rig, UNTARED);
  rig.machine.unload(0, 200, 10);
  await rig.advance(2);
  await Promise.all([tareTank(site, job(0)), rig.advance(30)]);
  expect(await taresOf(site)).toEqual([expect.closeTo(212, 0), 0]);
});

test('a tare that is tapped as the auger starts does not zero the fill', async () => {
  const rig = await openRig();
  const site = await openFeed(rig, UNTARED);
  rig.machine.fill(0, 500);
  await rig.advance(1);
  await Promise.all([
    expect(tareTank(site, job(0))).rejects.toThrow('The weight rose'),
    rig.advance(40),
  ]);
  expect(await taresOf(site)).toEqual([0, 0]);
});

test('a tare gives up on a silent scale, and can be called off', async () => {
  const rig = await openRig();
  const site = await openFeed(rig, UNTARED);
  rig.phone.set({silent: true});
  await rig.advance(3);
  await Promise.all([
    expect(tareTank(site, job(0))).rejects.toThrow(
      'The scale is not connected',
    ),
    rig.advance(18),
  ]);

  const controller = new AbortController();
  const calledOff = tareTank(site, job(0, controller));
  await rig.advance(1);
  controller.abort();
  rig.phone.set({silent: false});
  await rig.advance(10);
  expect(await calledOff).toBeNull();
  expect(await taresOf(site)).toEqual([0, 0]);
});

test('a scale is not changed while any equipment on it has an open session', async () => {
  const site = await openFeed(await openRig(), UNTARED);
  await addEquipment(site, {scaleId: NEARBY.id});
  await site.database.put('sessions', sessionOn('other', 'another phone'));
  const reason = 'Old drill has a field open on another phone';
  await expect(tareTank(site, job(0))).rejects.toThrow(reason);
  await expect(calibrateTank(site, job(0), 220)).rejects.toThrow(reason);
  await expect(
    pairScale(site, 'other', {id: 'PT-9', name: ''}),
  ).rejects.toThrow(reason);
  expect(await taresOf(site)).toEqual([0, 0]);
});

test('calibration corrects a scale that reads heavy, and keeps its zero', async () => {
  const rig = await openRig({gain: 1.06});
  const site = await openFeed(rig, UNTARED);
  await tareTank(site, job(0));
  rig.machine.setWeights([1000]);
  await rig.advance(8);
  expect((await calibrateTank(site, job(0), 1000)).outcome).toMatch(
    'It read 1,060 kg',
  );
  for (const kg of [400, 0]) {
    rig.machine.setWeights([kg]);
    await rig.advance(8);
    expect(site.live().tanksKg[0]).toBeCloseTo(kg, 0);
  }
});

test('pairing a known scale leaves its record alone', async () => {
  const rig = await openRig();
  const site = await openFeed(rig, {seed: {equipment: {scaleId: null}}});
  const {updatedAt} = await site.database.get('scales', NEARBY.id);
  await pairScale(site, 'equipment', NEARBY);
  expect(site.live().scale).toMatchObject({
    updatedAt,
    tareOffsetsKg: [212, 207],
  });
});

test('a second phone that pairs offline does not wipe the zero made on the first', async () => {
  const rig = await openRig();
  const first = await openTestFarm(rig, {seed: true});
  await rig.advance(30);
  const phone = rig.addPhone();
  phone.set({online: false});
  const second = await openTestFarm(rig, {phone});
  await second.database.put('equipment', {
    ...(await first.database.get('equipment', 'equipment')),
    id: 'copy',
    scaleId: null,
  });
  await pairScale(second, 'copy', NEARBY);
  expect(await taresOf(second)).toEqual([0, 0]);

  phone.set({online: true});
  await rig.advance(120);
  expect(await taresOf(first)).toEqual([212, 207]);
  expect(second.scale.store.getState().scale.tareOffsetsKg).toEqual([212, 207]);
});

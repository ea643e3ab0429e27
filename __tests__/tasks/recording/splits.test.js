import {cutByArea} from '../../../src/core/session/cuts';
import {split} from '../../../src/core/session/split';
import {appliedKgOf} from '../../../src/core/session/totals';
import {
  lastSessionOf,
  readNeighbours,
  readSamples,
  readSession,
} from '../../../src/database/sessions';
import {readCutter, saveJoin, saveSplit} from '../../../src/database/splits';
import {saveRecord} from '../../database/savedRecords';
import {openTestFarm} from '../../support/farm';
import {openRig} from '../../support/rig';
import {about, Cab} from './cab';

const FIELDS = ['field', 'river'];
const offBy = (value, truth) => Math.abs(value / truth - 1);

let cab, rig, machine, database;

async function work(seconds) {
  await cab.recorder.apply();
  machine.drive();
  await rig.advance(seconds);
}

async function stop() {
  machine.stop();
  await rig.advance(20);
}

async function refill(kg) {
  await stop();
  await cab.recorder.pause();
  await rig.advance(machine.fill(0, kg) + 15);
  await cab.acceptOffer();
}

/** A spreader on rough ground works two fields in one session, with a fill in each. Returns the first one's truth. */
async function workTwoFields() {
  rig = await openRig({preset: 'spreader', calm: false, passM: 300});
  machine = rig.machine;
  machine.setWeights([900]);
  cab = new Cab(rig, await openTestFarm(rig, {seed: true}));
  database = cab.farm.database;
  await saveRecord(database, 'fields', {id: 'river', name: 'River flat'});
  await cab.begin();
  await work(200);
  await refill(1000);
  await work(200);
  const first = machine.truth;
  await rig.advance(machine.driveToField(900));
  await work(150);
  await refill(600);
  await work(150);
  return first;
}

async function saveAsOne() {
  await stop();
  await cab.recorder.stayInField();
  return readSession(database, (await cab.save()).session.id);
}

/** Splits where it is proposed, unless told otherwise, and returns the parts as stored. */
async function splitUp(whole, cutOf = cutter => cutter.cutAt(cutter.likelyAt)) {
  const cut = cutOf(await readCutter(database, whole));
  const parts = split(whole, cut, FIELDS, null);
  await saveSplit(database, whole, parts);
  return Promise.all(parts.map(part => readSession(database, part.session.id)));
}

function expectToAddUp(parts, whole) {
  const [first, second] = parts;
  expect(appliedKgOf(first)[0] + appliedKgOf(second)[0]).toBeCloseTo(
    appliedKgOf(whole)[0],
  );
  expect(first.tanks[0].endKg).toBe(second.tanks[0].startKg);
  expect(
    first.session.measuredAreaHa + second.session.measuredAreaHa,
  ).toBeCloseTo(whole.session.measuredAreaHa);
  expect(parts.flatMap(part => part.loads.map(load => load.id))).toEqual(
    whole.loads.map(load => load.id),
  );
}

async function expectOwnSamples({session}) {
  const samples = await readSamples(database, session);
  expect(samples[0].at - session.startedAt).toBeLessThan(15_000);
  expect(samples[0].at).toBeGreaterThanOrEqual(session.startedAt);
  expect(session.finishedAt - samples.at(-1).at).toBeLessThan(30_000);
  expect(samples.at(-1).at).toBeLessThanOrEqual(session.finishedAt);
}

test('a split at the road gives each field its own amount, area and fill, and can be undone', async () => {
  const truth = await workTwoFields();
  const whole = await saveAsOne();
  const parts = await splitUp(whole);
  expectToAddUp(parts, whole);
  expect(offBy(appliedKgOf(parts[0])[0], truth.appliedKg[0])).toBeLessThan(
    0.01,
  );
  expect(offBy(parts[0].session.measuredAreaHa, truth.areaHa)).toBeLessThan(
    0.05,
  );
  expect(parts.map(part => part.loads.length)).toEqual([1, 1]);
  await expectOwnSamples(parts[0]);
  await expectOwnSamples(parts[1]);

  await rig.advance(120);
  expect(await lastSessionOf(database, 'equipment')).toEqual(parts[1]);

  const id = await saveJoin(database, parts, 'field');
  const again = await readSession(database, id);
  const {startedAt, finishedAt, previousId, flags, lat} = whole.session;
  expect(again.session).toMatchObject({
    startedAt,
    finishedAt,
    previousId,
    flags,
    lat,
    fieldId: 'field',
    measured: null,
  });
  expect(again.tanks[0].startKg).toBe(whole.tanks[0].startKg);
  expect(await database.list('sessions')).toHaveLength(1);
  expectToAddUp(await splitUp(again), whole);
});

test('a session from before the log is split by its samples', async () => {
  const truth = await workTwoFields();
  const whole = await saveAsOne();
  const {likelyAt} = await readCutter(database, whole);
  await database.save([], [['DELETE FROM logPages', []]]);
  const parts = await splitUp(whole, cutter => cutter.cutAt(likelyAt));
  expectToAddUp(parts, whole);
  expect(offBy(appliedKgOf(parts[0])[0], truth.appliedKg[0])).toBeLessThan(
    0.02,
  );
  expect(offBy(parts[0].session.measuredAreaHa, truth.areaHa)).toBeLessThan(
    0.05,
  );
});

test('wherever it is cut, the parts add up and the first only grows', async () => {
  await workTwoFields();
  const whole = await saveAsOne();
  const {startedAt, finishedAt} = whole.session;
  const cutter = await readCutter(database, whole);
  let lastKg = 0;
  for (let at = startedAt + 1000; at < finishedAt; at += 7000) {
    const parts = split(whole, cutter.cutAt(at), FIELDS, null);
    const [kg] = appliedKgOf(parts[0]);
    expectToAddUp(parts, whole);
    expect(Math.abs(kg - lastKg - 8)).toBeLessThan(30);
    lastKg = kg;
  }
  for (const share of [0.05, 0.3, 0.5, 0.7, 0.95]) {
    const secondHa = share * whole.session.measuredAreaHa;
    const cut = cutByArea(whole, secondHa, 64);
    const parts = split(whole, cut, FIELDS, null);
    expectToAddUp(parts, whole);
    expect(appliedKgOf(parts[1])).toEqual([
      about(share * appliedKgOf(whole)[0]),
    ]);
    expect(parts[1].session.measuredAreaHa).toBeCloseTo(secondHa);
    expect(parts[0].tanks[0].endKg).toBeGreaterThanOrEqual(0);
  }
});

test("the machine's open session is not disturbed by a split of the one before, nor by a relaunch after it", async () => {
  await workTwoFields();
  const whole = await saveAsOne();
  await cab.begin({carryOver: true});
  machine.resetTruth();
  await work(100);
  const parts = await splitUp(await readSession(database, whole.session.id));
  await work(100);
  await stop();
  await cab.relaunch();
  database = cab.farm.database;
  const next = await cab.save();
  expect(offBy(next.appliedKg, machine.truth.appliedKg[0])).toBeLessThan(0.01);
  const {before, after} = await readNeighbours(database, parts[1].session);
  expect(before).toEqual([parts[0]]);
  expect(after[0].session.id).toBe(next.session.id);
});

test('a split made in the cab plots each part in its own time, and can be undone too', async () => {
  await workTwoFields();
  await cab.recorder.splitTo('river');
  await stop();
  const {session} = await cab.save();
  const parts = [
    await readSession(database, session.previousId),
    await readSession(database, session.id),
  ];
  await expectOwnSamples(parts[0]);
  await expectOwnSamples(parts[1]);

  await saveJoin(database, parts, 'field');
  await rig.advance(120);
  const whole = await lastSessionOf(database, 'equipment');
  expect(offBy(appliedKgOf(whole)[0], machine.truth.appliedKg[0])).toBeLessThan(
    0.01,
  );
  await expectOwnSamples(whole);
  const again = await splitUp(whole);
  expect(
    offBy(appliedKgOf(again[0])[0], appliedKgOf(parts[0])[0]),
  ).toBeLessThan(0.01);
});

import {shownFlags} from '../../../src/core/session/flags';
import {NO_FILTER} from '../../../src/core/reports/report';
import {fieldTotals} from '../../../src/database/reports';
import {
  readSession,
  saveCorrections,
  setSavedState,
} from '../../../src/database/sessions';
import {saveRecord} from '../../database/savedRecords';
import {openTestFarm} from '../../support/farm';
import {about, Cab, openCab} from './cab';

const totalsByField = async ({farm}) =>
  (await fieldTotals(farm.database, NO_FILTER)).items.flatMap(field =>
    field.inputs.map(input => input.totalKg),
  );

describe('the start weight', () => {
  test('is the settled weight before any fill', async () => {
    const cab = await openCab(200);
    await cab.weigh(900);
    await cab.acceptOffer();
    await cab.applyDownTo(300);
    expect(await cab.save()).toMatchObject({
      tanks: [{startKg: about(200)}],
      loads: [{addedKg: about(700)}],
      appliedKg: about(600),
    });
  });

  test.each([
    [800, 300, [{kind: 'yard', kg: about(500)}]],
    [315, 315, []],
  ])(
    'of a tank left at 300 kg and found at %i kg is %i kg, and only a rise over 20 kg is offered',
    async (foundKg, startKg, offers) => {
      const cab = await openCab(300);
      await cab.save();
      await cab.weigh(foundKg);
      await cab.begin();
      expect(cab.view).toMatchObject({
        tanks: [{assignment: {startKg: about(startKg)}}],
        offers,
      });
    },
  );
});

test('weight that falls before Apply is tapped brings a reminder, and is in the total', async () => {
  const cab = await openCab(2000);
  const {rig, farm} = cab;
  rig.machine.drive();
  await rig.advance(60);
  rig.machine.stop();
  await rig.advance(30);
  expect(cab.view.session.state).toBe('loading');
  expect(farm.notices.map(notice => notice.title)).toContain(
    'Weight is falling. Tap Apply',
  );
  const trueKg = about(rig.machine.truth.appliedKg[0]);
  expect(await cab.save()).toMatchObject({
    appliedKg: trueKg,
    rateKgPerHa: expect.closeTo(200, -1),
    tanks: [{notes: [{cause: 'notApplying', kg: trueKg}]}],
  });
});

test('weight that fell before Apply was tapped stays out of the current rate', async () => {
  const cab = await openCab(2000);
  cab.rig.machine.drive();
  await cab.rig.advance(60);
  await cab.recorder.apply();
  await cab.rig.advance(45);
  expect(cab.view.products[0].estimate.steadyKgPerHa / 200).toBeCloseTo(1, 1);
});

test('a refill while applying is kept quiet until the finish, where Save waits for its answer', async () => {
  const cab = await openCab(900);
  await cab.applyDownTo(400);
  await cab.weigh(850);
  expect(cab.view).toMatchObject({
    session: {state: 'applying'},
    offers: [],
    products: [{usedKg: about(500)}],
  });
  cab.rig.machine.drive();
  await cab.rig.advance(30);
  cab.rig.machine.stop();
  await cab.rig.advance(20);
  await cab.weigh(600);
  await expect(cab.save()).rejects.toThrow('Answer every fill on offer first.');
  expect(cab.view.offers).toMatchObject([{kg: about(450)}]);
  await cab.acceptOffer();
  expect((await cab.save()).appliedKg).toEqual(about(750));
});

describe('one stop makes one offer', () => {
  test('of all its bags, though each is too light to be a fill', async () => {
    const cab = await openCab(100);
    await cab.rig.advance(cab.rig.machine.fillBags(0, 5, 18) + 20);
    expect(cab.view.offers).toMatchObject([{kg: about(90), settled: true}]);
  });

  test('which shrinks or is withdrawn when someone steps off the frame', async () => {
    const cab = await openCab(100);
    const {machine} = cab.rig;
    machine.stepOn(0, 88);
    await cab.weigh(100);
    expect(cab.view.offers).toMatchObject([{kg: about(88)}]);
    machine.stepOff();
    await cab.weigh(100);
    expect(cab.view.offers).toEqual([]);
    machine.stepOn(0, 88);
    await cab.weigh(400);
    expect(cab.view.offers).toMatchObject([{kg: about(388)}]);
    machine.stepOff();
    await cab.weigh(400);
    expect(cab.view.offers).toMatchObject([{kg: about(300)}]);
  });

  test('which can be edited and split over lots', async () => {
    const cab = await openCab(100);
    const {database} = cab.farm;
    await database.put('lots', {
      ...(await database.get('lots', 'lot')),
      id: 'other',
    });
    await cab.weigh(600);
    const entry = cab.entry(300, cab.view.offers[0].id);
    entry.parts.push(...cab.entry(205, null, 'other').parts);
    await cab.recorder.recordLoad(entry);
    expect(cab.view).toMatchObject({offers: [], tanks: [{addedKg: 505}]});
    expect(await cab.lotLeftKg()).toBe(4700);
    expect(await cab.lotLeftKg('other')).toBe(4795);
  });

  test.each(['before', 'after'])(
    'and a fill typed %s the scale sees it counts once',
    async when => {
      const cab = await openCab(100);
      const steps = [() => cab.load(500), () => cab.weigh(600)];
      for (const step of when === 'before' ? steps : steps.reverse()) {
        await step();
      }
      expect(cab.view.offers).toEqual([]);
      await cab.applyDownTo(200);
      expect(await cab.save()).toMatchObject({
        loads: [{addedKg: 500}],
        appliedKg: about(400),
      });
    },
  );
});

test('a change of slope between two stops is no fill', async () => {
  const cab = await openCab(5000);
  const {machine} = cab.rig;
  jest.spyOn(machine.tractor, 'steepness', 'get').mockReturnValue(1);
  // At 6 degrees the tank reads over 27 kg light, which is more than the smallest fill.
  for (const slopeDeg of [6, 0]) {
    machine.drive({metering: false});
    await cab.rig.advance(15);
    machine.spec.slopeDeg = slopeDeg;
    await cab.rig.advance(15);
    machine.stop();
    await cab.rig.advance(30);
    expect(cab.view.offers).toEqual([]);
  }
  expect((await cab.save()).appliedKg).toEqual(about(0));
});

test.each([
  ['goes back to its lot', 'lot', 5250],
  ['that was spilt goes back to no lot', null, 5000],
])('an unload %s, and is not counted as applied', async (_, lotId, leftKg) => {
  const cab = await openCab(900);
  await cab.applyDownTo(400);
  await cab.recorder.pause();
  await cab.weigh(150);
  await cab.load(-250, null, lotId);
  expect(await cab.save()).toMatchObject({
    loads: [{addedKg: -250, lotId}],
    appliedKg: about(500),
  });
  expect(await cab.lotLeftKg()).toBe(leftKg);
});

describe('with no settled weight at the finish', () => {
  async function finishWithScaleOff() {
    const cab = await openCab(900);
    await cab.applyDownTo(400);
    await cab.recorder.pause();
    cab.rig.machine.switchScaleOff();
    await cab.rig.advance(30);
    await cab.recorder.finish();
    return cab;
  }

  test('the estimate shows its age, needs accepting and is flagged', async () => {
    const cab = await finishWithScaleOff();
    const {end} = cab.view.tanks[0];
    expect(end).toMatchObject({source: 'estimate', kg: about(400)});
    expect(Math.abs(end.ageS - 30)).toBeLessThanOrEqual(2);
    await expect(cab.save()).rejects.toThrow('settled end weight');
    await cab.recorder.acceptEstimate(0);
    expect(await cab.save()).toMatchObject({
      appliedKg: about(500),
      session: {flags: ['estimatedEnd']},
    });
  });

  test('the estimate can be typed over', async () => {
    const cab = await finishWithScaleOff();
    await cab.recorder.typeWeight(0, 380);
    expect(await cab.save()).toMatchObject({
      appliedKg: about(520),
      session: {flags: ['typedWeight']},
    });
  });
});

test('a field can be recorded with typed weights and no scale, and is flagged', async () => {
  const cab = await openCab(0, {equipment: {scaleId: null}});
  expect(await cab.recorder.apply()).toBe(false);
  await cab.recorder.typeWeight(0, 900);
  expect(await cab.recorder.apply()).toBe(true);
  await cab.rig.advance(30);
  expect(cab.view.session.state).toBe('applying');
  await cab.recorder.finish();
  await cab.recorder.typeWeight(0, 250);
  expect(await cab.save()).toMatchObject({
    appliedKg: 650,
    session: {flags: ['typedWeight']},
  });
});

describe('equipment has one open session', () => {
  test('so this phone cannot begin another', async () => {
    const cab = await openCab(900);
    await expect(cab.begin()).rejects.toThrow('already has a field open');
  });

  test('which another phone gets only by taking it over', async () => {
    const first = await openCab(900);
    const {rig} = first;
    const {id} = first.view.session;
    await first.applyDownTo(700);
    await rig.advance(90);
    const second = new Cab(
      rig,
      await openTestFarm(rig, {phone: rig.addPhone()}),
    );
    await rig.advance(10);
    await expect(second.begin()).rejects.toThrow('open on another phone');
    await second.recorder.takeOver(id);
    await rig.advance(150);
    expect(first.status).toBeNull();
    expect(second.view).toMatchObject({
      session: {id, state: 'paused', flags: ['takenOver']},
      tanks: [{assignment: {startKg: about(900)}}],
    });
  });

  test('and the next carries on its weights and lot, adding to the same field', async () => {
    const cab = await openCab(0);
    await cab.weigh(900);
    await cab.acceptOffer();
    await cab.applyDownTo(600);
    const {tanks} = await cab.save();
    await cab.begin({carryOver: true});
    expect(cab.view).toMatchObject({
      session: {state: 'loading'},
      tanks: [{assignment: {startKg: tanks[0].endKg, lotId: 'lot'}}],
    });
    await cab.applyDownTo(100);
    await cab.save();
    expect(await totalsByField(cab)).toEqual([about(800)]);
  });
});

test('a session begun on the wrong field can be moved before Save', async () => {
  const cab = await openCab(900);
  await saveRecord(cab.farm.database, 'fields', {id: 'south', areaHa: 10});
  await cab.applyDownTo(400);
  await cab.recorder.moveTo('south');
  expect(await cab.save()).toMatchObject({
    session: {fieldId: 'south', measured: null},
    rateKgPerHa: about(50),
  });
});

test('a saved session can be corrected, and keeps what was measured through every correction', async () => {
  const cab = await openCab(900);
  const {database} = cab.farm;
  await saveRecord(database, 'fields', {id: 'south', name: 'South 80'});
  await cab.applyDownTo(400);
  const {id} = (await cab.save()).session;
  for (const endKg of [350, 300]) {
    const opened = await readSession(database, id);
    const edited = {
      ...opened,
      session: {...opened.session, fieldId: 'south'},
      tanks: [{...opened.tanks[0], endKg}],
    };
    await saveCorrections(database, [edited], [opened]);
  }
  const {session, appliedKg} = await cab.read(id);
  expect(appliedKg).toEqual(about(600));
  expect(session).toMatchObject({
    fieldId: 'south',
    measured: {fieldId: 'field', tanks: [{endKg: about(400)}]},
  });
  expect(shownFlags(session, false)).toContain('corrected');
});

test('discarding leaves confirmed fills drawn from their lot, and can be undone', async () => {
  const cab = await openCab(0);
  await cab.weigh(900);
  await cab.acceptOffer();
  await cab.applyDownTo(400);
  const id = await cab.recorder.discard();
  expect(await totalsByField(cab)).toEqual([]);
  expect(await cab.lotLeftKg()).toEqual(about(4100));
  await setSavedState(cab.farm.database, id, 'finished');
  expect(await totalsByField(cab)).toEqual([about(500)]);
  expect(await cab.lotLeftKg()).toEqual(about(4100));
});

describe("the summary's rate divides by", () => {
  async function spread(location) {
    const cab = await openCab(2000);
    const {rig} = cab;
    rig.phone.set({location});
    await cab.recorder.apply();
    rig.machine.drive();
    await rig.advance(60);
    rig.machine.stop();
    await rig.advance(30);
    return cab;
  }

  test('the measured area', async () => {
    const cab = await spread('allowed');
    const {area, rateKgPerHa} = await cab.save();
    expect(area.basis).toBe('measured');
    expect(rateKgPerHa / 200).toBeCloseTo(1, 1);
  });

  test("the field's area when none was measured", async () => {
    const {area, appliedKg, rateKgPerHa} = await (
      await spread('denied')
    ).save();
    expect(area).toEqual({basis: 'field', areaHa: 64});
    expect(rateKgPerHa).toBe(appliedKg / 64);
  });

  test('the area that the operator typed', async () => {
    const cab = await spread('allowed');
    await cab.recorder.typeArea(2);
    const {area, appliedKg, rateKgPerHa} = await cab.save();
    expect(area).toEqual({basis: 'typed', areaHa: 2});
    expect(rateKgPerHa).toBe(appliedKg / 2);
  });
});

import {about, openCab} from './cab';

async function edit({farm, rig}, table, id, changes) {
  const {database} = farm;
  await database.put(table, {...(await database.get(table, id)), ...changes});
  await rig.advance(10);
}

async function drive({rig}, seconds, options) {
  rig.machine.drive(options);
  await rig.advance(seconds);
}

async function halt({rig}) {
  rig.machine.stop();
  await rig.advance(30);
}

test('a factor that arrives from another phone leaves what was used, and weighs the rest', async () => {
  const cab = await openCab(2000);
  await cab.applyDownTo(1500);
  const {id} = cab.farm.scale.store.getState().scale;
  await edit(cab, 'scales', id, {calibrationFactors: [1.04, 1]});
  expect(cab.view.products[0].usedKg).toEqual(about(500));
  await cab.weigh(500);
  expect(await cab.save()).toMatchObject({
    loads: [],
    tanks: [{endKg: about(520)}],
    appliedKg: about(1540),
  });
});

test('an edited target and a first width bring a band to the open field', async () => {
  const cab = await openCab(4000, {
    equipment: {widthM: null},
    product: {targetRateKgPerHa: 20},
  });
  await cab.recorder.apply();
  await drive(cab, 20);
  await edit(cab, 'equipment', 'equipment', {
    widthM: cab.rig.machine.spec.widthM,
  });
  await edit(cab, 'products', 'product', {targetRateKgPerHa: 200});
  await drive(cab, 90);
  expect(cab.view.products[0].estimate.band.verdict).toBe('on');
  await halt(cab);
  expect(await cab.save()).toMatchObject({
    targetRateKgPerHa: 200,
    session: {
      flags: [],
      measuredAreaHa: expect.closeTo(cab.rig.machine.truth.areaHa, 1),
    },
  });
});

test.each([
  ['Apply', 60, 45, 0],
  ['Pause', 0, 45, 40],
])(
  "%s tapped under way leaves the summary's rate true",
  async (_, beforeS, applyingS, afterS) => {
    const cab = await openCab(4000);
    await drive(cab, beforeS);
    await cab.recorder.apply();
    await drive(cab, applyingS);
    if (afterS) {
      await cab.recorder.pause();
      await drive(cab, afterS);
    }
    await halt(cab);
    expect(Math.abs((await cab.save()).rateKgPerHa / 200 - 1)).toBeLessThan(
      0.03,
    );
  },
);

test('bounce on the road is not shown as used', async () => {
  const cab = await openCab(5000);
  cab.rig.machine.calm = false;
  await drive(cab, 200, {metering: false});
  expect(cab.view.products[0].usedKg).toBeLessThan(2);
});

test('a zero that moves while the app is closed is questioned', async () => {
  const cab = await openCab(1000);
  const {rig} = cab;
  await cab.applyDownTo(600);
  rig.machine.switchScaleOff();
  rig.phone.kill();
  await rig.advance(120);
  rig.machine.switchScaleOn(-60);
  await cab.relaunch();
  expect(cab.view.offers).toMatchObject([{kind: 'jump', kg: about(-60)}]);
});

test('a field left with the scale off lets the screen go, until the scale is back', async () => {
  const cab = await openCab(1000);
  const {rig} = cab;
  rig.phone.set({online: false});
  rig.machine.switchScaleOff();
  await rig.advance(3500);
  expect(rig.phone.keptAwake).toBe(true);
  await rig.advance(200);
  expect(rig.phone.keptAwake).toBe(false);
  expect(cab.status.location).toBe('waiting');
  rig.machine.switchScaleOn();
  await rig.advance(40);
  expect(rig.phone.keptAwake).toBe(true);
  expect(cab.status.location).toBe('ok');
});

test.each([
  ['after', true],
  ['without', false],
])(
  'a slow drain on a calm machine with no location is applied %s a tap on Apply',
  async (_, tapped) => {
    const cab = await openCab(1000);
    cab.rig.phone.set({location: 'denied'});
    if (tapped) {
      await cab.recorder.apply();
    }
    await cab.rig.advance(cab.rig.machine.unload(0, 15, 0.05) + 40);
    expect(15 - (await cab.save()).appliedKg).toBeLessThan(tapped ? 0.5 : 2);
  },
);

test('a field finished after the scale died is rated over all its ground', async () => {
  const cab = await openCab(4000);
  const {machine} = cab.rig;
  await cab.recorder.apply();
  await drive(cab, 60);
  machine.switchScaleOff();
  await drive(cab, 120);
  await halt(cab);
  await cab.recorder.finish();
  await cab.recorder.typeWeight(0, machine.truth.contentKg[0]);
  expect(await cab.save()).toMatchObject({
    appliedKg: about(machine.truth.appliedKg[0]),
    rateKgPerHa: expect.closeTo(200, -1),
  });
});

test('what goes out between Finish and the settled end weight is in the total, not left over', async () => {
  const cab = await openCab(4000);
  await cab.recorder.apply();
  await drive(cab, 40);
  await cab.recorder.finish();
  await drive(cab, 30);
  await halt(cab);
  expect(cab.view.tanks[0].fallenKg).toBe(0);
  const {appliedKg, rateKgPerHa} = await cab.save();
  expect(appliedKg).toEqual(about(cab.rig.machine.truth.appliedKg[0]));
  expect(rateKgPerHa / 200).toBeCloseTo(1, 1);
});

test('a typed fill that the scale never saw is named until it is taken back', async () => {
  const cab = await openCab(2000);
  await cab.load(2000);
  await cab.recorder.apply();
  await drive(cab, 40);
  await halt(cab);
  expect(cab.view.tanks[0].unseenKg).toEqual(about(2000));
  await cab.recorder.removeLoad(cab.view.loads[0].id);
  expect(cab.view).toMatchObject({tanks: [{unseenKg: 0}], offers: []});
  expect((await cab.save()).appliedKg).toEqual(
    about(cab.rig.machine.truth.appliedKg[0]),
  );
});

test('a zero that moves between Save and the next field is questioned', async () => {
  const cab = await openCab(1000);
  const {rig} = cab;
  await cab.save();
  rig.machine.switchScaleOff();
  await rig.advance(5);
  rig.machine.switchScaleOn(-60);
  await rig.advance(20);
  await cab.begin({carryOver: true});
  expect(cab.view.offers).toMatchObject([{kind: 'jump', kg: about(-60)}]);
});

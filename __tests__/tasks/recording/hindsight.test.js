import {sumOf} from '../../../src/core/collections';
import {noteWords} from '../../../src/core/session/noteWords';
import {openTestFarm} from '../../support/farm';
import {openRig} from '../../support/rig';
import {about, Cab, openCab} from './cab';

const YEAR_MS = 365 * 86_400_000;
const NO_SCALE = {equipment: {scaleId: null}};

const pour = ({rig}, kg) => rig.advance(rig.machine.fill(0, kg) + 15);
const within = (share, kg) => expect.closeTo(kg, -Math.log10(2 * share * kg));

async function drive({rig}, seconds, options) {
  rig.machine.drive(options);
  await rig.advance(seconds);
}

async function halt({rig}) {
  rig.machine.stop();
  await rig.advance(15);
}

async function work(cab, seconds = 120) {
  await cab.recorder.apply();
  await drive(cab, seconds);
  await halt(cab);
}

async function step({rig}, kg, seconds = 10) {
  rig.machine.stepOn(0, kg);
  await rig.advance(seconds);
}

/** Gives every question the answer that the app has chosen, and saves. */
async function saveAsAsked(cab) {
  await cab.recorder.finish();
  for (const {id, tankIndex, likely, kg} of cab.view.offers) {
    await (likely === 'fill'
      ? cab.load(kg, id)
      : cab.recorder.declineOffer(tankIndex, id, likely));
  }
  return cab.save();
}

const trueKg = ({rig}) =>
  rig.machine.truth.appliedKg.reduce((sum, kg) => sum + kg);

/** What the summary says under one of the first tank's lines. */
const said = ({tanks: [tank], loads}, on) =>
  noteWords(
    tank.notes,
    on === 'fill' ? loads[0].id : on,
    on === 'fill' ? loads[0].addedKg : (tank[`${on}Kg`] ?? 0),
    kg => `${Math.round(kg)} kg`,
  );

describe('an 88 kg helper', () => {
  const STEPS_OFF = {
    async 'after Apply'(cab) {
      await cab.recorder.apply();
      await step(cab, 0);
    },
    async '6 s after moving off'(cab) {
      await cab.recorder.apply();
      await drive(cab, 6);
      await step(cab, 0, 60);
    },
    async 'in the middle of a pass'(cab) {
      await cab.recorder.apply();
      await drive(cab, 70);
      await step(cab, 0, 80);
    },
    async 'at the next stop'(cab) {
      await work(cab);
      await step(cab, 0);
    },
    async 'after a relaunch'(cab) {
      await cab.relaunch();
      await step(cab, 0);
    },
    async 'while the app is closed'(cab) {
      cab.rig.phone.kill();
      await step(cab, 0);
      await cab.relaunch();
    },
  };

  test.each(Object.keys(STEPS_OFF))(
    'who is weighed with a fill and steps off %s is in neither it nor the total',
    async when => {
      const cab = await openCab(1000);
      await step(cab, 88);
      await pour(cab, 700);
      await cab.acceptOffer();
      await STEPS_OFF[when](cab);
      await work(cab);
      const saved = await saveAsAsked(cab);
      expect(saved).toMatchObject({
        appliedKg: within(0.005, trueKg(cab)),
        loads: [{addedKg: within(0.003, 700)}],
      });
      expect(said(saved, 'fill')).toBe(
        'Read 788 kg with somebody on the frame',
      );
      expect(await cab.lotLeftKg()).toEqual(within(0.001, 4300));
    },
  );

  test('is told from a short fill of nearly the same weight', async () => {
    const cab = await openCab(1000);
    await step(cab, 88);
    await pour(cab, 84);
    await cab.recorder.apply();
    await step(cab, 0);
    await work(cab);
    await cab.recorder.finish();
    await cab.acceptOffer();
    expect(await cab.save()).toMatchObject({
      appliedKg: within(0.005, trueKg(cab)),
      loads: [{addedKg: about(84)}],
    });
  });

  test('who climbs up slowly while the auger runs, and jumps off after Apply, is not in the fill', async () => {
    const cab = await openCab(1000);
    const seconds = cab.rig.machine.fill(0, 700);
    for (let kg = 11; kg <= 88; kg += 11) {
      await step(cab, kg, 1);
    }
    await cab.rig.advance(seconds + 10);
    await cab.recorder.apply();
    await step(cab, 0);
    await work(cab);
    expect(await saveAsAsked(cab)).toMatchObject({
      appliedKg: within(0.005, trueKg(cab)),
      loads: [{addedKg: within(0.003, 700)}],
    });
  });

  test('who was on the frame before the scale was first heard is asked about', async () => {
    const rig = await openRig({preset: 'spreader'});
    rig.machine.setWeights([1000]);
    rig.machine.stepOn();
    const cab = new Cab(rig, await openTestFarm(rig, {seed: true}));
    await cab.begin();
    await cab.recorder.apply();
    await step(cab, 0);
    await work(cab);
    await cab.recorder.finish();
    expect(cab.view.offers).toMatchObject([
      {kind: 'step', likely: 'notAFill', kg: about(-88)},
    ]);
    expect(await saveAsAsked(cab)).toMatchObject({
      appliedKg: about(trueKg(cab)),
      tanks: [{startKg: about(1000)}],
    });
  });

  test.each([
    ['as the app suggests', saveAsAsked],
    [
      'as a fill, by mistake',
      async cab => {
        await cab.recorder.finish();
        await cab.acceptOffer();
        return cab.save();
      },
    ],
  ])(
    'who looks into the tank at Finish, answered %s, leaves both fields and the lot right',
    async (_, save) => {
      const cab = await openCab(2000);
      await work(cab);
      const firstKg = trueKg(cab);
      await step(cab, 88);
      const {id} = (await save(cab)).session;
      await step(cab, 0);
      cab.rig.machine.resetTruth();
      await cab.begin({carryOver: true});
      await work(cab);
      expect(await cab.save()).toMatchObject({
        appliedKg: about(trueKg(cab)),
        loads: [],
      });
      const first = await cab.read(id);
      expect(first).toMatchObject({appliedKg: about(firstKg), loads: []});
      expect(said(first, 'end')).toMatch(
        /^Read \d+ kg with somebody on the frame$/,
      );
      expect(await cab.lotLeftKg()).toBe(5000);
    },
  );
});

test.each(['loading', 'applying'])(
  'a tank that is propped up for a moment while %s is not filled',
  async state => {
    const cab = await openCab(3500);
    if (state === 'applying') {
      await cab.recorder.apply();
    }
    await step(cab, -1000, 20);
    await step(cab, 0);
    await work(cab);
    expect(await cab.save()).toMatchObject({
      appliedKg: about(trueKg(cab)),
      loads: [],
    });
  },
);

test.each([
  ['under way', cab => cab.rig.machine.drive()],
  ['at a standstill', cab => cab.rig.machine.unload(0, 300, 2)],
])(
  'nor is one that is leant on again and again while product goes out %s',
  async (_, putOut) => {
    const cab = await openCab(3500);
    await cab.recorder.apply();
    putOut(cab);
    for (const kg of [300, -400, 150, 1000]) {
      await step(cab, 0, 25);
      await step(cab, kg, 12);
    }
    await step(cab, 0, 30);
    await halt(cab);
    const heldKg = cab.rig.machine.truth.contentKg[0];
    expect(await cab.save()).toMatchObject({
      appliedKg: within(0.005, 3500 - heldKg),
      loads: [],
    });
  },
);

test('one 18 kg bag raises no prompt, and the summary lists it to keep or take back', async () => {
  const cab = await openCab(1000);
  await work(cab);
  await cab.recorder.pause();
  await cab.rig.advance(cab.rig.machine.fillBags(0, 1) + 10);
  expect(cab.view).toMatchObject({offers: [], loads: []});
  await work(cab);
  await cab.recorder.finish();
  expect(cab.view).toMatchObject({
    offers: [],
    loads: [{addedKg: about(18)}],
    products: [{usedKg: about(trueKg(cab))}],
  });
  await cab.recorder.removeLoad(cab.view.loads[0].id);
  expect(await cab.save()).toMatchObject({
    appliedKg: about(trueKg(cab)),
    loads: [],
  });
});

test.each([12, -12])(
  'a reading that drifts %i kg in 45 minutes parked changes no total',
  async kg => {
    const rig = await openRig({preset: 'spreader', frameHz: 1});
    rig.machine.setWeights([1000]);
    rig.phone.set({online: false});
    const cab = new Cab(rig, await openTestFarm(rig, {seed: true}));
    await cab.begin();
    await work(cab, 60);
    await rig.advance(rig.machine.drift(0, kg, 2700));
    await work(cab, 60);
    const saved = await cab.save();
    expect(saved).toMatchObject({
      appliedKg: within(0.005, trueKg(cab)),
      loads: [],
    });
    expect(said(saved, 'start')).toMatch(
      /^Allows for 1[12] kg of drift while parked$/,
    );
  },
);

async function openPlanter(options) {
  const rig = await openRig(options);
  rig.machine.setWeights([1000, 1000]);
  rig.phone.set({online: false});
  const cab = new Cab(rig, await openTestFarm(rig, {seed: true}));
  return {
    cab,
    rig,
    begin: () => cab.begin({productIds: ['product', 'product']}),
  };
}

test.each(['starts', 'ends'])(
  'a small corn field that %s on 4° with full tanks is weighed as on the level',
  async where => {
    const {cab, rig, begin} = await openPlanter({calm: false, seed: 3});
    const {machine} = rig;
    jest.spyOn(machine.tractor, 'steepness', 'get').mockReturnValue(1);
    machine.spec.slopeDeg = where === 'starts' ? 4 : 0;
    await rig.advance(10);
    await begin();
    await cab.recorder.apply();
    await drive(cab, 5);
    machine.spec.slopeDeg = 0;
    await drive(cab, 700);
    machine.spec.slopeDeg = where === 'ends' ? 4 : 0;
    await halt(cab);
    const saved = await cab.save();
    // The stops alone are 5.9 kg out, which is 8% of this field.
    expect(Math.abs(saved.appliedKg - trueKg(cab))).toBeLessThan(1.5);
    expect(said(saved, where.slice(0, -1))).toMatch(/^Read \d+ kg on a slope$/);
  },
);

test('bags tipped into a scale that reads in 10 lb steps add up', async () => {
  const {cab, rig, begin} = await openPlanter({
    preset: 'indicator',
    indicator: {format: 'Digi-Star several scales', stepLb: 10},
  });
  await begin();
  await rig.advance(rig.machine.fillBags(0, 14, 22.7) + 15);
  expect(cab.view.offers).toMatchObject([{kg: expect.closeTo(14 * 22.7, -1)}]);
});

test.each([40, -40])(
  'a zero that comes back %i kg out after a restart under way is questioned',
  async kg => {
    const cab = await openCab(2000);
    const {machine} = cab.rig;
    await cab.recorder.apply();
    await drive(cab, 70);
    machine.switchScaleOff();
    await drive(cab, 6);
    machine.switchScaleOn(kg);
    await drive(cab, 70);
    await halt(cab);
    await cab.recorder.finish();
    expect(cab.view.offers).toMatchObject([
      {kind: 'jump', likely: 'zeroMoved'},
    ]);
    expect((await saveAsAsked(cab)).appliedKg).toEqual(
      within(0.015, trueKg(cab)),
    );
  },
);

test('a fill between two spells of work with the scale off is offered whole, by the rate and the distance', async () => {
  const cab = await openCab(3000);
  const {machine} = cab.rig;
  await cab.recorder.apply();
  await drive(cab, 240);
  machine.switchScaleOff();
  await drive(cab, 100);
  await halt(cab);
  await pour(cab, 400);
  await drive(cab, 200);
  await halt(cab);
  machine.switchScaleOn();
  await cab.rig.advance(20);
  const saved = await saveAsAsked(cab);
  expect(saved).toMatchObject({
    appliedKg: within(0.01, trueKg(cab)),
    loads: [{addedKg: within(0.03, 400)}],
  });
  expect(said(saved, 'fill')).toMatch(
    /^Includes \d+ kg that went out while the scale was silent$/,
  );
});

test('what goes out while the app is dead is in the total, and out of the measured rate', async () => {
  const cab = await openCab(4000);
  await cab.recorder.apply();
  await drive(cab, 300);
  cab.rig.phone.kill();
  await drive(cab, 300);
  await cab.relaunch();
  await work(cab, 300);
  expect(await cab.save()).toMatchObject({
    appliedKg: about(trueKg(cab)),
    rateKgPerHa: within(0.02, 200),
    area: {basis: 'measured'},
  });
});

test.each(['at that stop', 'at the next'])(
  'a fill that is confirmed, and typed as well %s, counts once',
  async when => {
    const cab = await openCab(100);
    await pour(cab, 500);
    await cab.acceptOffer();
    if (when === 'at the next') {
      await work(cab, 30);
      await cab.recorder.pause();
    }
    await cab.load(500);
    await work(cab, 60);
    const saved = await cab.save();
    expect(saved).toMatchObject({
      appliedKg: about(trueKg(cab)),
      loads: [{addedKg: about(500)}],
    });
    expect(said(saved, 'applied')).toMatch(
      /^A typed fill of 500 kg is not counted/,
    );
    expect(await cab.lotLeftKg()).toEqual(about(4500));
  },
);

describe('with no scale', () => {
  async function type(cab, kg) {
    await cab.recorder.typeWeight(0, kg);
    await cab.rig.advance(20);
  }

  test('a rise between typed weights is offered as a fill', async () => {
    const cab = await openCab(0, NO_SCALE);
    await type(cab, 300);
    await cab.recorder.apply();
    await type(cab, 100);
    await type(cab, 1100);
    await cab.recorder.finish();
    await type(cab, 50);
    expect(cab.view.offers).toMatchObject([{kg: 1000}]);
    expect((await saveAsAsked(cab)).appliedKg).toBe(1250);
  });

  test('a typed start above the last end is not taken for the refill that is typed later', async () => {
    const cab = await openCab(0, NO_SCALE);
    await cab.recorder.finish();
    await type(cab, 0);
    await cab.save();
    await cab.begin();
    await type(cab, 1000);
    await cab.recorder.apply();
    await cab.rig.advance(20);
    await cab.recorder.pause();
    await cab.load(500);
    await cab.recorder.finish();
    await type(cab, 300);
    expect(await saveAsAsked(cab)).toMatchObject({
      appliedKg: 1200,
      loads: [{addedKg: 1000}, {addedKg: 500}],
    });
  });
});

test('a fill whose amount was changed comes back as it was weighed', async () => {
  const cab = await openCab(100);
  await pour(cab, 500);
  await cab.load(460, cab.view.offers[0].id);
  await cab.recorder.removeLoad(cab.view.loads[0].id);
  expect(cab.view.offers).toMatchObject([{kg: about(500)}]);
});

test('a typed end weight is kept on going back, until more is applied', async () => {
  const cab = await openCab(1000);
  await cab.applyDownTo(600);
  await cab.recorder.finish();
  await cab.recorder.typeWeight(0, 580);
  await cab.recorder.reopen();
  await cab.recorder.finish();
  expect(cab.view.tanks[0].end).toMatchObject({kg: 580, source: 'typed'});
  await cab.recorder.reopen();
  await cab.applyDownTo(300);
  expect((await cab.save()).appliedKg).toEqual(about(700));
});

test.each([YEAR_MS, -YEAR_MS])(
  "a relaunch with the phone's date %i ms out dates nothing wrongly",
  async wallOffsetMs => {
    const cab = await openCab(1000);
    const {rig} = cab;
    await cab.applyDownTo(700);
    rig.phone.set({wallOffsetMs});
    await cab.relaunch();
    await pour(cab, 500);
    await cab.acceptOffer();
    rig.phone.set({wallOffsetMs: 0});
    await cab.relaunch();
    await cab.applyDownTo(300);
    const {session, loads, appliedKg} = await cab.save();
    expect(appliedKg).toEqual(about(1200));
    for (const at of [session.finishedAt, loads[0].at]) {
      expect(Math.abs(at - rig.wallMs)).toBeLessThan(120_000);
    }
  },
);

test('a lurch on pulling away is no bag', async () => {
  const cab = await openCab(3000);
  await work(cab);
  await step(cab, 14, 2.5);
  await drive(cab, 1);
  cab.rig.machine.stepOff();
  await work(cab);
  expect(await saveAsAsked(cab)).toMatchObject({
    appliedKg: within(0.005, trueKg(cab)),
    loads: [],
  });
});

describe('on rough ground, a step under way', () => {
  const ACTS = {
    drive,
    stand({rig}, seconds) {
      rig.machine.stop();
      return rig.advance(seconds);
    },
    on: ({rig}, kg = 88) => rig.machine.stepOn(0, kg),
    off: ({rig}) => rig.machine.stepOff(),
    pour: ({rig}, kg) => rig.machine.fill(0, kg),
  };

  test.each([
    ['just before the stop', 'drive 200, on 500, drive 20', 500],
    ['just after a turn', 'drive 200, on 500, drive 90', 500],
    ['from an auger', 'drive 200, pour 600, drive 30', 600],
    [
      'from an auger that ran on',
      'drive 200, stand 10, pour 1500, stand 20, drive 100',
      1500,
    ],
    ['of a rider on moving off', 'on, drive 200, stand 20, off', 0],
    ['of a rider soon after', 'drive 15, on, drive 200, stand 20, off', 0],
    [
      'of a rider on stopping',
      'stand 5, on, stand 10, drive 200, off, drive 8',
      0,
    ],
    [
      'of a rider from stop to stop',
      'drive 200, stand 20, on, drive 100, off',
      0,
    ],
  ])('%s is neither product nor slope', async (_, acts, filledKg) => {
    const rig = await openRig({preset: 'spreader', calm: false, seed: 3});
    rig.machine.setWeights([3000]);
    const cab = new Cab(rig, await openTestFarm(rig, {seed: true}));
    await cab.begin();
    await cab.recorder.apply();
    for (const [act, amount] of acts.split(', ').map(each => each.split(' '))) {
      await ACTS[act](cab, amount && Number(amount));
    }
    await halt(cab);
    const {appliedKg, loads} = await saveAsAsked(cab);
    // A few seconds' work is lost in the step, at 2 kg a second.
    expect(Math.abs(appliedKg - trueKg(cab))).toBeLessThan(15);
    expect(
      Math.abs(sumOf(loads, load => load.addedKg) - filledKg),
    ).toBeLessThan(15);
  });
});

test('a saved end weight that was an estimate under way is mended by the road after it, and says so', async () => {
  const cab = await openCab(3000);
  const {machine} = cab.rig;
  await cab.recorder.apply();
  await drive(cab, 100);
  machine.stepOn(0, -30);
  await drive(cab, 20, {metering: false});
  await cab.recorder.finish();
  await cab.recorder.acceptEstimate(0);
  const {id} = (await cab.save()).session;
  machine.stepOff();
  await drive(cab, 200, {metering: false});
  await halt(cab);
  expect((await cab.read(id)).appliedKg).toEqual(within(0.02, trueKg(cab)));
});

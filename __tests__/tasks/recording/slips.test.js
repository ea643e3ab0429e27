import {about, openCab} from './cab';

/** A spreader that has put out 700 kg, and holds 300 kg. */
async function worked() {
  const cab = await openCab(1000);
  await cab.applyDownTo(300);
  return cab;
}

/** The same on its next field, after 700 kg went in at the yard. */
async function filledInYard(beforeStart) {
  const cab = await worked();
  await cab.save();
  beforeStart?.(cab.rig.machine);
  await cab.weigh(1000);
  await cab.begin();
  return cab;
}

async function killScale({rig}) {
  rig.machine.switchScaleOff();
  await rig.advance(20);
}

const takeBack = cab => cab.recorder.removeLoad(cab.view.loads[0].id);
const decline = cab =>
  cab.recorder.declineOffer(0, cab.view.offers[0].id, 'notAFill');

describe('leftovers come off the total once', () => {
  const steps = {
    pause: cab => cab.recorder.pause(),
    finish: cab => cab.recorder.finish(),
    record: cab => cab.load(-300),
    empty: cab => cab.weigh(0),
    'lose the scale': killScale,
    'type the end': cab => cab.recorder.typeWeight(0, 300),
    'accept the estimate': cab => cab.recorder.acceptEstimate(0),
  };

  test.each([
    'finish, record, empty',
    'finish, empty, record',
    'finish, record',
    'pause, record, finish, empty',
    'pause, record, empty, finish',
    'pause, empty, finish, record',
    'pause, lose the scale, record, finish, accept the estimate',
    'pause, lose the scale, finish, type the end, record',
  ])('in the order: %s', async order => {
    const cab = await worked();
    for (const step of order.split(', ')) {
      await steps[step](cab);
    }
    expect(await cab.save()).toMatchObject({
      appliedKg: about(700),
      tanks: [{endKg: about(0), unmeteredKg: about(0)}],
    });
  });

  test('when they came out earlier, while applying', async () => {
    const cab = await worked();
    await cab.recorder.finish();
    await cab.recorder.recordLoad({...cab.entry(-200), alreadyOut: true});
    expect(await cab.save()).toMatchObject({
      appliedKg: about(500),
      tanks: [{endKg: about(300)}],
    });
  });

  test('and an unload that is taken back before it happened changes nothing', async () => {
    const cab = await worked();
    await cab.recorder.finish();
    await cab.load(-300);
    expect(cab.view.tanks[0].toUnloadKg).toBe(300);
    await takeBack(cab);
    expect(await cab.save()).toMatchObject({
      appliedKg: about(700),
      tanks: [{endKg: about(300)}],
    });
  });
});

test.each(['before', 'after'])(
  'an unload recorded %s it comes out of a fill still on offer leaves that fill whole',
  async when => {
    const cab = await openCab(300);
    await cab.weigh(1300);
    const steps = [() => cab.load(-300), () => cab.weigh(1000)];
    for (const step of when === 'before' ? steps : steps.reverse()) {
      await step();
    }
    expect(cab.view.offers).toMatchObject([{kg: about(1000)}]);
    await cab.acceptOffer();
    await cab.applyDownTo(400);
    expect((await cab.save()).appliedKg).toEqual(about(600));
  },
);

test('a typed end weight follows a fill for the next field', async () => {
  const cab = await worked();
  await cab.recorder.finish();
  await cab.recorder.typeWeight(0, 290);
  await cab.weigh(1300);
  await cab.acceptOffer();
  expect((await cab.save()).appliedKg).toEqual(about(710));
});

test('a yard fill that is taken back and declined stays in the start weight', async () => {
  const cab = await filledInYard();
  await cab.acceptOffer();
  await cab.applyDownTo(500);
  await cab.recorder.finish();
  await takeBack(cab);
  await decline(cab);
  expect((await cab.save()).appliedKg).toEqual(about(500));
});

test('taking back a fill typed as part of the start weight restores that weight', async () => {
  const cab = await openCab(1000);
  await cab.recorder.recordLoad({...cab.entry(1000), inStartWeight: true});
  await cab.applyDownTo(300);
  await takeBack(cab);
  expect((await cab.save()).appliedKg).toEqual(about(700));
});

test('a fill typed beside its yard offer counts once', async () => {
  const cab = await filledInYard();
  await cab.load(700);
  await cab.applyDownTo(500);
  expect((await cab.save()).appliedKg).toEqual(about(500));
});

test('a fill declined by a slip and then typed hides no later fill', async () => {
  const cab = await openCab(1000);
  await cab.weigh(1500);
  await decline(cab);
  await cab.load(500);
  await cab.applyDownTo(300);
  await cab.recorder.pause();
  await cab.weigh(800);
  await cab.acceptOffer();
  expect(await cab.save()).toMatchObject({
    appliedKg: about(1200),
    session: {flags: ['typedWeight']},
  });
});

describe('somebody on the frame is not counted as product', () => {
  async function stepOffAndApply(cab, filledKg) {
    cab.rig.machine.stepOff();
    await cab.rig.advance(20);
    if (cab.view.offers.length) {
      await cab.acceptOffer();
    }
    expect(cab.view).toMatchObject({
      loads: filledKg.map(kg => ({addedKg: about(kg)})),
      tanks: [{fallenKg: 0}],
    });
    expect(await cab.lotLeftKg()).toEqual(about(5000 - (filledKg[0] ?? 0)));
    await cab.applyDownTo(400);
    expect((await cab.save()).appliedKg).toEqual(about(600));
  }

  test('when the fill is confirmed before they step off', async () => {
    const cab = await openCab(300);
    cab.rig.machine.stepOn();
    await cab.weigh(1000);
    await cab.acceptOffer();
    await stepOffAndApply(cab, [700]);
  });

  test.each([
    ['waits', () => {}, [700]],
    ['was confirmed', cab => cab.acceptOffer(), [700]],
    ['was declined', decline, []],
  ])(
    'when the field is started, and the yard offer %s',
    async (_, answer, filledKg) => {
      const cab = await filledInYard(machine => machine.stepOn());
      await answer(cab);
      await stepOffAndApply(cab, filledKg);
    },
  );
});

describe('a tender delivers what it puts out', () => {
  const TENDER = {equipment: {type: 'tender'}};

  test('though its own fill at that stop is still on offer', async () => {
    const cab = await openCab(0, TENDER);
    await cab.weigh(2000);
    await cab.weigh(500);
    await cab.acceptOffer();
    expect((await cab.save()).appliedKg).toEqual(about(1500));
  });

  test('though its leftovers are recorded before they come out', async () => {
    const cab = await openCab(2000, TENDER);
    await cab.weigh(500);
    await cab.recorder.recordLoad({...cab.entry(-500), alreadyOut: false});
    await cab.recorder.finish();
    await cab.weigh(0);
    expect(cab.view.tanks[0].fallenKg).toBe(0);
    expect((await cab.save()).appliedKg).toEqual(about(1500));
  });
});

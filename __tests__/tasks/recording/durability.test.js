import {about, openCab} from './cab';

const DAY_MS = 86_400_000;

test('after a kill the session reopens paused and flagged, with its unanswered fill', async () => {
  const cab = await openCab(900);
  await cab.applyDownTo(400);
  await cab.weigh(850);
  await cab.relaunch();
  expect(cab.view).toMatchObject({
    pausedBy: 'appClosed',
    session: {state: 'paused', flags: ['appClosed']},
    offers: [{kg: about(450)}],
  });
  await cab.acceptOffer();
  await cab.applyDownTo(600);
  expect((await cab.save()).appliedKg).toEqual(about(750));
});

test('a double tap records an offered fill, a typed fill and a session once each', async () => {
  const cab = await openCab(100);
  const {recorder, farm} = cab;
  const twice = tap => Promise.all([tap(), tap()]);
  await cab.weigh(600);
  const [offer] = cab.view.offers;
  await twice(() => cab.load(offer.kg, offer.id));
  const typed = cab.entry(300);
  await twice(() => recorder.recordLoad(typed));
  await cab.weigh(900);
  await cab.applyDownTo(200);
  await twice(() => recorder.finish());
  const [id, again] = await twice(() => recorder.save());
  expect(again).toBe(id);
  expect(await farm.database.select('SELECT id FROM sessions')).toEqual([{id}]);
  const {loads, appliedKg} = await cab.read(id);
  expect(loads).toHaveLength(2);
  expect(appliedKg).toEqual(about(700));
  expect(await cab.lotLeftKg()).toEqual(about(4200));
});

test.each([
  ['forward', DAY_MS],
  ['back', -DAY_MS],
])(
  "setting the phone's clock %s changes no amount or duration",
  async (_, wallOffsetMs) => {
    const cab = await openCab(900);
    await cab.applyDownTo(700);
    cab.rig.phone.set({wallOffsetMs});
    await cab.weigh(400);
    expect(cab.view).toMatchObject({session: {state: 'applying'}});
    const {session, appliedKg} = await cab.save();
    expect(appliedKg).toEqual(about(500));
    expect(session.flags).toEqual([]);
    expect(session.finishedAt - session.startedAt).toBe(50_000);
  },
);

test('a failed write is shown, and tried again until the fill is stored', async () => {
  const cab = await openCab(100);
  const {driver} = cab.rig.phone.parts;
  await cab.weigh(600);
  driver.failWrite(1, Infinity);
  await cab.acceptOffer();
  await cab.rig.advance(3);
  expect(cab.status.writeFailure).toEqual(expect.any(String));
  expect(await cab.lotLeftKg()).toBe(5000);
  driver.failWrite(1, 0);
  await cab.rig.advance(2);
  expect(cab.status.writeFailure).toBeNull();
  await cab.relaunch();
  expect(cab.view).toMatchObject({offers: [], loads: [{addedKg: about(500)}]});
  expect(await cab.lotLeftKg()).toEqual(about(4500));
});

test('a failed Save leaves the session open to be saved again', async () => {
  const cab = await openCab(900);
  const {driver} = cab.rig.phone.parts;
  await cab.applyDownTo(400);
  await cab.recorder.finish();
  driver.failWrite(1, Infinity);
  await expect(cab.recorder.save()).rejects.toThrow();
  expect(cab.view.finishing).toBe(true);
  driver.failWrite(1, 0);
  expect(await cab.save()).toMatchObject({
    session: {state: 'finished'},
    appliedKg: about(500),
  });
});

test.each([60, -60])(
  'a zero that jumps %i kg across a reboot is questioned, and stays out of the total',
  async jumpKg => {
    const cab = await openCab(900);
    const {rig} = cab;
    await cab.applyDownTo(700);
    await cab.recorder.pause();
    rig.machine.switchScaleOff();
    await rig.advance(5);
    rig.machine.switchScaleOn(jumpKg);
    await rig.advance(30);
    expect(cab.view).toMatchObject({
      saveBlock: 'offer',
      offers: [{kind: 'jump', kg: about(jumpKg)}],
    });
    await cab.recorder.declineOffer(0, cab.view.offers[0].id, 'zeroMoved');
    await cab.applyDownTo(400);
    expect(await cab.save()).toMatchObject({
      appliedKg: about(500),
      session: {flags: ['zeroMoved']},
    });
  },
);

test.each([
  ['before', {queueing: false}, {locked: false}],
  ['after', {locked: false}, {queueing: false}],
])(
  'frames that queued behind a locked screen cause no pause when they arrive %s the app wakes',
  async (_, first, second) => {
    const cab = await openCab(2000);
    const {rig} = cab;
    await cab.recorder.apply();
    rig.machine.drive();
    await rig.advance(10);
    rig.phone.lock();
    await rig.advance(60);
    rig.phone.set(first);
    await rig.advance(1);
    rig.phone.set(second);
    rig.machine.stop();
    await rig.advance(30);
    expect(cab.view.session).toMatchObject({
      state: 'applying',
      pauses: [],
      flags: [],
    });
    expect((await cab.save()).appliedKg).toEqual(
      about(rig.machine.truth.appliedKg[0]),
    );
  },
);

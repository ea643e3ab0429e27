import {openTestFarm} from '../../support/farm';
import {openRig} from '../../support/rig';
import {about, openCab} from './cab';

test('the next field starts from the last end weight, even before the scale is heard', async () => {
  const rig = await openRig({preset: 'spreader'});
  rig.machine.setWeights([1000]);
  const {recorder} = await openTestFarm(rig, {seed: true});
  const choice = {
    equipmentId: 'equipment',
    fieldId: 'field',
    productIds: ['product'],
  };
  await recorder.begin(choice);
  await rig.advance(5);
  await recorder.finish();
  await recorder.save();

  await recorder.begin({...choice, carryOver: true});
  expect(await recorder.apply()).toBe(true);
  await rig.advance(5);
  rig.machine.setWeights([700]);
  await rig.advance(10);
  await recorder.finish();

  const {tanks, offers} = recorder.store.getState().status.view;
  expect(offers).toEqual([]);
  expect(tanks[0].assignment.startKg).toBeCloseTo(1000, 0);
  expect(tanks[0].end.kg).toBeCloseTo(700, 0);
});

test.each([1, 15])(
  'what went out for %i s after the phone died is found at the next start, and goes on the field that was estimated',
  async seconds => {
    const cab = await openCab(2000);
    const {machine, phone} = cab.rig;
    await cab.recorder.apply();
    machine.drive();
    await cab.rig.advance(60);
    phone.set({bluetooth: 'off', location: 'denied'});
    phone.kill();
    await cab.rig.advance(seconds);
    machine.stop();
    await cab.relaunch();
    await cab.recorder.finish();
    await cab.recorder.acceptEstimate(0);
    const {session} = await cab.save();

    phone.set({bluetooth: 'ready', location: 'allowed'});
    await cab.rig.advance(20);
    await cab.begin();
    expect(cab.view.offers).toMatchObject([
      {kind: 'fall', likely: 'lastField'},
    ]);
    await cab.recorder.declineOffer(0, cab.view.offers[0].id, 'lastField');
    expect((await cab.read(session.id)).appliedKg).toEqual(
      about(machine.truth.appliedKg[0]),
    );
    expect((await cab.save()).appliedKg).toEqual(about(0));
  },
);

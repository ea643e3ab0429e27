import {openTestFarm} from '../../support/farm';
import {openRig} from '../../support/rig';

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

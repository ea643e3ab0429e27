import {openTestFarm} from '../../support/farm';
import {openRig} from '../../support/rig';
import {pairAdapter} from '../../../src/tasks/scale/pairing';
import {addEquipment, edit, openFeed} from './feedSupport';

const heldKg = ({scale}) => scale.store.getState().tanksKg;
const near = (...kgs) => kgs.map(kg => expect.closeTo(kg, -0.8));

async function openLoaded(open = openFeed) {
  const rig = await openRig({preset: 'indicator'});
  rig.machine.setWeights([700, 400]);
  const site = await open(rig, {seed: true});
  return {rig, site, indicator: rig.machine.indicator};
}

test('a key that was followed outlasts a relaunch, and so does the way back to gross', async () => {
  const {rig, indicator} = await openLoaded();
  indicator.press('TARE');
  await rig.advance(3);
  rig.phone.kill();
  const next = await openFeed(rig, {});
  expect(heldKg(next)).toEqual(near(700, 400));

  rig.phone.kill();
  indicator.press('NET/GROSS');
  rig.machine.setWeights([500, 400]);
  await rig.advance(60);
  expect(heldKg(await openFeed(rig, {}))).toEqual(near(500, 400));
});

describe('a second phone that links before it has heard of a key', () => {
  async function openLate() {
    const {rig, site, indicator} = await openLoaded(openTestFarm);
    const phone = rig.addPhone();
    const second = await openTestFarm(rig, {phone});
    await rig.advance(40);
    phone.set({online: false});
    indicator.press('ZERO');
    await rig.advance(40);
    await site.scale.select(null);
    await second.scale.select('equipment');
    await rig.advance(5);
    expect(heldKg(second)).toEqual([0, 0]);
    return {rig, phone, second};
  }

  test('takes it on when it does', async () => {
    const {rig, phone, second} = await openLate();
    phone.set({online: true});
    await rig.advance(40);
    expect(heldKg(second)).toEqual(near(700, 400));
  });

  test('does not count it twice if its own zero was put right meanwhile', async () => {
    const {rig, phone, second} = await openLate();
    await edit(second, 'scales', rig.machine.spec.serial, {
      tareOffsetsKg: [-700, -400],
    });
    phone.set({online: true});
    await rig.advance(40);
    expect(heldKg(second)).toEqual(near(700, 400));
  });
});

test('an adapter that starts to send another format gives no weight, and says why', async () => {
  const {rig, site} = await openLoaded();
  rig.machine.spec.indicator = {format: 'Rice Lake', stepLb: 5};
  rig.machine.setWeights([100, 100]);
  await rig.advance(12);
  expect(site.live()).toMatchObject({
    link: 'lost',
    tanksKg: near(700, 400),
    trouble: expect.stringContaining('now sends Rice Lake'),
  });
});

test('an adapter that is paired with another machine leaves the first, and brings none of its zero', async () => {
  const {rig, site} = await openLoaded();
  const {serial: id, indicator} = rig.machine.spec;
  await edit(site, 'scales', id, {tareOffsetsKg: [90, 90]});
  await addEquipment(site);
  const shown = {amount: 0, unit: 'lb', net: false};
  const checked = {
    ...indicator,
    unit: 'lb',
    scaleOfTank: [0, 1],
    scales: [shown, shown],
  };
  await pairAdapter(site, 'other', {id, name: 'HMSoft'}, checked);
  await rig.advance(6);
  expect(heldKg(site)).toEqual(near(700, 400));
  await site.scale.select('equipment');
  expect(rig.phone.launch.radio.wantedSerials).toEqual([]);
});

import {replayTrace} from '../../cli/trace/replayTrace';
import {openTestFarm} from '../support/farm';
import {openRig} from '../support/rig';

const FIELD = {
  equipmentId: 'equipment',
  fieldId: 'field',
  productIds: ['product', 'product'],
};

test.each(['planter', 'indicator'])(
  'a recording of the %s replays to the saved amounts, through a relaunch and a summary that was left',
  async preset => {
    const rig = await openRig({preset, frameHz: 2});
    const {machine, phone} = rig;
    machine.setWeights([900, 800]);
    let farm = await openTestFarm(rig, {seed: true});
    const plantAndFinish = async () => {
      await farm.recorder.apply();
      machine.drive();
      await rig.advance(120);
      machine.stop();
      await rig.advance(20);
      await farm.recorder.finish();
      await rig.advance(12);
    };
    await farm.tracer.switchTo(true);
    await farm.recorder.begin(FIELD);
    await rig.advance(15);
    await plantAndFinish();
    await farm.recorder.reopen();
    if (preset === 'indicator') {
      machine.indicator.press('ZERO');
    }
    await rig.advance(15);
    phone.kill();
    await rig.advance(20);
    farm = await openTestFarm(rig);
    await rig.advance(15);
    await plantAndFinish();
    await farm.recorder.save();

    await farm.tracer.share();
    const [{text}] = phone.parts.files.shared;
    expect(text.match(/(?<="button":")\w+/g).join(' ')).toBe(
      'start apply pause relaunch apply finish',
    );
    const saved = await farm.database.list(
      'tankAssignments',
      '1 ORDER BY tankIndex',
    );
    const {appliedKg, areaHa} = replayTrace(text);
    expect(appliedKg).toEqual(
      saved.map(({startKg, endKg}) => expect.closeTo(startKg - endKg, 0)),
    );
    expect(areaHa).toBeCloseTo(machine.truth.areaHa, 1);
  },
);

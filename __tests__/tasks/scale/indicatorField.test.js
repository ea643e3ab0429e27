import {openTestFarm} from '../../support/farm';
import {openRig} from '../../support/rig';

const FIELD = {
  equipmentId: 'equipment',
  fieldId: 'field',
  productIds: ['product'],
};
const STEP_KG = 4.6;

/** A spreader on an indicator, with 1,300 kg aboard. */
async function openCab(format) {
  const rig = await openRig({
    preset: 'spreader',
    frameHz: 2,
    indicator: {format, stepLb: 10},
  });
  const {machine, phone} = rig;
  machine.setWeights([1300]);
  const cab = {
    rig,
    machine,
    farm: await openTestFarm(rig, {seed: true}),
    asked: [],
  };
  const shown = () => cab.farm.recorder.store.getState();
  return Object.assign(cab, {
    press: key => machine.indicator.press(key),
    async unheard(seconds, meanwhile) {
      phone.kill();
      await rig.advance(seconds / 2);
      meanwhile();
      await rig.advance(seconds / 2);
      cab.farm = await openTestFarm(rig);
    },
    async answer() {
      await rig.advance(25);
      for (const {tankIndex, id, likely} of (
        shown().status?.view ?? shown().idle
      ).offers) {
        cab.asked.push(likely);
        await cab.farm.recorder.declineOffer(tankIndex, id, likely);
      }
      await rig.advance(2);
    },
    async spread(seconds) {
      await cab.farm.recorder.apply();
      machine.drive();
      await rig.advance(seconds);
      machine.stop();
      await rig.advance(20);
      await cab.farm.recorder.pause();
    },
    async expectRight() {
      const {recorder, database, scale} = cab.farm;
      await recorder.finish();
      await rig.advance(20);
      await recorder.save();
      const [{startKg, endKg}] = await database.list('tankAssignments');
      const {appliedKg, contentKg} = machine.truth;
      expect(await database.list('loadEvents')).toEqual([]);
      expect(Math.abs(startKg - endKg - appliedKg[0])).toBeLessThan(
        2 * STEP_KG,
      );
      expect(
        Math.abs(scale.store.getState().tanksKg[0] - contentKg[0]),
      ).toBeLessThan(2 * STEP_KG);
    },
  });
}

const powerCycle =
  offS =>
  async ({rig, machine}) => {
    machine.indicator.zeroesAtPowerOn = true;
    machine.switchScaleOff();
    await rig.advance(offS);
    machine.switchScaleOn();
  };
const pressUnheard = key => cab => cab.unheard(120, () => cab.press(key));

const MISHAPS = [
  ['ZERO', 'Digi-Star scoreboard', cab => cab.press('ZERO'), []],
  ['lb/kg', 'Digi-Star scoreboard', cab => cab.press('LB/KG'), []],
  ['a quick power cycle', 'Rice Lake', powerCycle(15), []],
  [
    'a zero at power-on after a long stop',
    'Rice Lake',
    powerCycle(120),
    ['zeroMoved'],
  ],
  [
    'ZERO out of hearing',
    'Digi-Star scoreboard',
    pressUnheard('ZERO'),
    ['zeroMoved'],
  ],
  ['TARE out of hearing', 'A&D style', pressUnheard('TARE'), ['zeroMoved']],
  ['lb/kg out of hearing', 'A&D style', pressUnheard('LB/KG'), []],
];

describe.each(MISHAPS)(
  '%s on %s changes neither the total nor the contents',
  (_, format, mishap, questions) => {
    test.each(['in the middle of a field', 'with no field open'])(
      '%s',
      async when => {
        const cab = await openCab(format);
        const happen = async () => {
          await cab.rig.advance(15);
          await mishap(cab);
          await cab.answer();
        };
        if (when === 'with no field open') {
          await happen();
        }
        await cab.farm.recorder.begin(FIELD);
        await cab.rig.advance(15);
        await cab.spread(40);
        if (when === 'in the middle of a field') {
          await happen();
        }
        await cab.spread(40);
        expect(cab.asked).toEqual(questions);
        await cab.expectRight();
      },
    );
  },
);

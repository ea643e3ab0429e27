import {Machine} from '../../../demo/rig/Machine';
import {steppedAmount} from '../../../src/core/live/figures';
import {SteadyWeights} from '../../../src/core/live/steady';
import {KG, LB} from '../../../src/core/units';
import {ScaleReader} from '../../../src/core/weighing/ScaleReader';

/** Runs a machine's frames through the reader, and gives the first tank as shown after each. */
function watch(options) {
  const machine = new Machine(options);
  const reader = new ScaleReader([1, 1]);
  const steady = new SteadyWeights();
  const {emptyKg} = machine.spec.tanks[0];
  const run = seconds =>
    machine
      .run(seconds)
      .filter(({frame}) => frame)
      .flatMap(({atMs, frame}) => {
        const reading = reader.add({...frame, atMs, restarted: false});
        steady.add(reading);
        const [shown] = steady.tanks;
        const medianKg = reading.tanks[0].medianGrossKg - emptyKg;
        return shown ? [{...shown, kg: shown.grossKg - emptyKg, medianKg}] : [];
      });
  return {machine, run};
}

const rises = amounts =>
  amounts.filter((amount, at) => amount > amounts[at - 1]).length;

describe.each([1, 5, 10])('at %d frames a second', frameHz => {
  test.each(['planter', 'drill', 'spreader'])(
    'the digits of a bouncing %s seldom step back up',
    preset => {
      const {machine, run} = watch({
        preset,
        frameHz,
        seed: frameHz,
        glitchChance: 0.01,
      });
      machine.setWeights([0.9 * machine.spec.tanks[0].capacityKg]);
      machine.drive();
      run(30);
      const shown = run(600);
      const plainRises = rises(
        shown.map(({medianKg}) => Math.round(medianKg * LB.perBase)),
      );
      const steadyRises = rises(shown.map(each => steppedAmount(each, LB)));
      expect(steadyRises).toBeLessThanOrEqual(Math.min(20, plainRises / 8));
      const last = shown.at(-1);
      expect(Math.abs(last.kg - machine.truth.contentKg[0])).toBeLessThan(
        0.02 * last.grossKg,
      );
    },
  );

  test('after a drive the digits settle on the exact weight and hold it', () => {
    const {machine, run} = watch({frameHz, slopeDeg: 0, glitchChance: 0.01});
    machine.setWeights([1000]);
    machine.drive({metering: false});
    expect(run(60).at(-1).settled).toBe(false);
    machine.stop();
    run(30);
    const shown = run(60);
    expect(new Set(shown.map(each => steppedAmount(each, KG)))).toEqual(
      new Set([1000]),
    );
    expect(shown.filter(each => each.settled).length).toBeGreaterThan(
      0.8 * shown.length,
    );
  });

  test('no glitch is shown, or offered for a tare', () => {
    for (let seed = 1; seed <= 20; seed++) {
      const {run} = watch({frameHz, seed, glitchChance: 0.02});
      const shown = run(120);
      const references = shown.filter(each => each.referenceKg !== null);
      expect(Math.max(...shown.map(({kg}) => Math.abs(kg)))).toBeLessThan(2);
      expect(references.length).toBeGreaterThan(0);
      expect(
        Math.max(...references.map(each => Math.abs(each.referenceKg - 212))),
      ).toBeLessThan(1);
    }
  });
});

test('an empty tank is not tared on the move while the other one shakes', () => {
  const {machine, run} = watch({frameHz: 10});
  machine.setWeights([0, 1000]);
  machine.drive({metering: false});
  run(20);
  const shown = run(600);
  expect(shown.filter(each => each.referenceKg !== null)).toEqual([]);
});

test('a fill is followed within the lag of the median', () => {
  const {machine, run} = watch({});
  run(5);
  machine.fill(0, 1000, 25);
  const during = run(20).at(-1);
  expect(during.settled).toBe(false);
  expect(machine.truth.contentKg[0] - during.kg).toBeLessThan(2 * 25);
});

test('a scale that never calls its weight stable can still be tared', () => {
  const {run} = watch({engineNoiseKg: 1.3, frameHz: 10});
  const references = run(50).filter(each => each.referenceKg !== null);
  expect(Math.abs(references[0].referenceKg - 212)).toBeLessThan(1);
});

test('the weight from before a silence is not shown after it', () => {
  const {machine, run} = watch({calm: true});
  run(10);
  machine.setWeights([400]);
  machine.run(4);
  expect(run(2).map(({kg}) => Math.round(kg))).not.toContain(0);
});

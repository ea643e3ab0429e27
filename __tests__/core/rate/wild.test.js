import fc from 'fast-check';
import {Day} from './Day';

const spell = fc.record({
  seconds: fc.integer({min: 1, max: 40}),
  jumpKg: fc.constantFrom(0, 0, 30, -900, 1e7, -1e7),
  frozen: fc.boolean(),
  frames: fc.constantFrom(true, true, true, false),
  fixes: fc.constantFrom(true, true, true, false),
});

test('wild weights, frozen cells and gaps give numbers or nothing, and never throw', () => {
  const options = fc.record({
    preset: fc.constantFrom('planter', 'spreader'),
    frameHz: fc.constantFrom(1, 5),
    calm: fc.boolean(),
    gpsGivesSpeed: fc.boolean(),
    targetKgPerHa: fc.constantFrom(undefined, null, 0.01),
  });
  const spells = fc.array(spell, {minLength: 15, maxLength: 15});
  fc.assert(
    fc.property(options, spells, (chosen, all) => {
      const day = new Day(chosen);
      const addFrame = day.addFrame.bind(day);
      for (const {seconds, jumpKg, frozen, ...heard} of all) {
        day.heard = heard;
        day.addFrame = (atMs, {raw}) =>
          addFrame(atMs, {raw: raw.map(kg => (frozen ? 0 : kg) + jumpKg)});
        const figures = day
          .run(seconds)
          .flatMap(({minute, band}) => [
            minute?.kgPerHa ?? 0,
            minute?.plusMinusKgPerHa ?? 0,
            band?.kgPerHa ?? 0,
          ]);
        expect(figures.every(Number.isFinite)).toBe(true);
      }
    }),
    {seed: 7, numRuns: 40},
  );
});

import fc from 'fast-check';
import {roundedSum} from '../../../src/core/session/roundedSum';

const total = values => values.reduce((sum, value) => sum + value, 0);
// Sixteenths are exact in binary, so the reference below has no rounding of its own.
const kilos = fc.nat(16_000).map(sixteenths => sixteenths / 16);
const histories = fc.record({
  productId: fc.constantFrom('corn', 'urea'),
  fillsKg: fc.array(kilos, {maxLength: 4}),
  appliedKg: kilos,
  spareKg: kilos,
});

test('the terms add up to each tank, the tanks to each product, and nothing moves by a whole step', () => {
  fc.assert(
    fc.property(fc.tuple(histories, histories), pair => {
      const tanks = pair.map((history, tankIndex) => ({
        ...history,
        tankIndex,
        startKg: history.appliedKg + history.spareKg,
        endKg: history.spareKg + total(history.fillsKg),
      }));
      const loads = tanks.flatMap(({tankIndex, fillsKg}) =>
        fillsKg.map(addedKg => ({tankIndex, addedKg})),
      );
      const sums = tanks.map(tank => roundedSum(tank, tanks, loads, 1));

      sums.forEach(({startKg, loadsKg, endKg, appliedKg}, index) => {
        const tank = tanks[index];
        expect(startKg + total(loadsKg) - endKg).toBeCloseTo(appliedKg);
        const exactKg = [tank.startKg, tank.endKg, ...tank.fillsKg];
        [startKg, endKg, ...loadsKg].forEach((kg, term) => {
          expect(Number.isInteger(kg)).toBe(true);
          expect(Math.abs(kg - exactKg[term])).toBeLessThan(1);
        });
        const same = tanks.filter(each => each.productId === tank.productId);
        expect(total(same.map(each => sums[each.tankIndex].appliedKg))).toBe(
          Math.round(total(same.map(each => each.appliedKg))),
        );
      });
    }),
    {seed: 1, numRuns: 300},
  );
});

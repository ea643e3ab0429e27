import {sagShareAt, upperEdge} from '../../../src/core/log/edge';

/** What is added to the reading of a stop at `x` = 0. */
function correctionKg(points, readKg) {
  const share = sagShareAt([{edge: upperEdge(points, 5), readKg}]);
  return readKg / (1 - share) - readKg;
}

test('a stop on a slope is made up to the upper edge of the hills before it', () => {
  const points = Array.from({length: 150}, (_, leg) => ({
    x: 22 * (leg - 150),
    kg: 2000 + 0.3 * (150 - leg) - 10 * Math.sin(leg / 3) ** 4,
  }));
  expect(correctionKg(points, 1990)).toBeCloseTo(10, -0.6);
});

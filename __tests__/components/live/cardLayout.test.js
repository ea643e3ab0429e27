import {cardLayout} from '../../../src/components/live/cardLayout';
import {widthEm} from '../../../src/core/live/figures';
import {KG} from '../../../src/core/units';

const ON_A_SMALL_PHONE = {
  width: 328,
  tankCount: 2,
  compact: false,
  hasCapacity: true,
};
const layoutFor = (kg, changes) =>
  cardLayout({...ON_A_SMALL_PHONE, digitsEm: widthEm(kg, KG), ...changes});

test('weights of up to six digits are 48 or larger in every layout', () => {
  for (const kg of [9999, 99_999, -999_999]) {
    for (const tankCount of [1, 2]) {
      for (const compact of [false, true]) {
        expect(
          layoutFor(kg, {tankCount, compact}).fontSize,
        ).toBeGreaterThanOrEqual(48);
      }
    }
  }
});

test('two cards stand side by side until their digits need a line each', () => {
  expect(layoutFor(9999).shape).toBe('half');
  expect(layoutFor(10_000).shape).toBe('wide');
  expect(layoutFor(999_999, {width: 608}).shape).toBe('half');
});

test('there is no ring without a capacity', () => {
  expect(layoutFor(9999, {hasCapacity: false}).ringSize).toBeUndefined();
  expect(
    layoutFor(9999, {hasCapacity: false, tankCount: 1}).ringSize,
  ).toBeUndefined();
});

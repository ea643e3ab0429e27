import {
  cardLayout,
  dialFontSize,
  ringSizeIn,
} from '../../../src/components/live/cardLayout';
import {widthEm} from '../../../src/core/live/figures';
import {KG} from '../../../src/core/units';

const ON_A_SMALL_PHONE = {
  width: 328,
  screenHeight: 640,
  tankCount: 2,
  compact: false,
};
const layoutFor = (kg, changes) =>
  cardLayout({...ON_A_SMALL_PHONE, digitsEm: widthEm(kg, KG), ...changes});

test('weights of up to six digits are 48 or larger in every layout', () => {
  for (const kg of [9999, 99_999, -999_999]) {
    for (const tankCount of [1, 2]) {
      for (const compact of [false, true]) {
        for (const screenHeight of [640, 844]) {
          expect(
            layoutFor(kg, {tankCount, compact, screenHeight}).fontSize,
          ).toBeGreaterThanOrEqual(48);
        }
      }
    }
  }
});

test('two cards stand side by side until their digits need a line each', () => {
  expect(layoutFor(9999).shape).toBe('half');
  expect(layoutFor(10_000).shape).toBe('row');
  expect(layoutFor(10_000, {screenHeight: 844}).fontSize).toBeGreaterThan(52);
  expect(layoutFor(999_999, {width: 608}).shape).toBe('half');
});

test('a ring gives way to a bar where it, or the weight in it, would be too small to read', () => {
  expect(ringSizeIn(40)).toBeUndefined();
  expect(ringSizeIn(80)).toBeGreaterThan(60);
  expect(ringSizeIn(80)).toBeLessThanOrEqual(80);
  expect(dialFontSize(160, widthEm(9999, KG))).toBeUndefined();
  expect(dialFontSize(200, widthEm(9999, KG))).toBeGreaterThanOrEqual(48);
});

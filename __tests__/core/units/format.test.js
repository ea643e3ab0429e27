import {
  areaUnitOf,
  formatArea,
  formatCount,
  formatNumber,
  formatRate,
  totalWeightUnit,
  formatTyped,
  formatWeight,
  fromUnit,
  LB,
  rateUnitOf,
} from '../../../src/core/units';

const pounds = {weightUnit: 'lb', areaUnit: 'ac'};
const metric = {weightUnit: 'kg', areaUnit: 'ha'};
const bushels = {weightUnit: 'bu', areaUnit: 'ac'};
const corn = {id: 'corn', bushelWeightKg: 25.4};
const canola = {id: 'canola', bushelWeightKg: fromUnit(50, LB)};
const urea = {id: 'urea', bushelWeightKg: null};

test.each([
  [1234567.891, 0, '1,234,568'],
  [999.96, 1, '1,000'],
  [-1250.5, 2, '-1,250.5'],
  [100, 2, '100'],
  [-0.4, 0, '0'],
  [-0, 1, '0'],
  [0.12345, 5, '0.12345'],
])('%p to %p places is %p', (value, decimals, text) => {
  expect(formatNumber(value, decimals)).toBe(text);
});

test('a weight comes with its number and unit apart', () => {
  expect(formatWeight(1000, pounds, corn)).toEqual({
    number: '2,205',
    unit: 'lb',
    text: '2,205 lb',
  });
  expect(formatWeight(1000, metric, corn).text).toBe('1,000 kg');
  expect(formatWeight(254, bushels, corn).text).toBe('10 bu');
});

test('bushels fall back to kilograms, with a note, when there is no bushel weight', () => {
  const note = 'No bushel weight, so shown in kg';
  expect(formatWeight(254, bushels, urea)).toMatchObject({
    text: '254 kg',
    note,
  });
});

test('where bushels cannot apply, and in any rate, a user of acres gets pounds', () => {
  const fertilizer = {...urea, kind: 'fertilizer'};
  expect(formatWeight(254, bushels, fertilizer).text).toBe('560 lb');
  expect(formatWeight(254, bushels, null).text).toBe('560 lb');
  expect(formatRate(100, bushels, urea).text).toBe('89.2 lb/ac');
});

test('only one product adds up in bushels', () => {
  const unitOf = (products, units = bushels) =>
    totalWeightUnit(units, products).symbol;
  expect(unitOf([corn, corn])).toBe('bu');
  expect(unitOf([corn, canola])).toBe('lb');
  expect(unitOf([corn, {...corn, id: 'other corn'}])).toBe('lb');
  expect(unitOf([corn, canola], {...bushels, areaUnit: 'ha'})).toBe('kg');
  expect(unitOf([corn, urea])).toBe('kg');
  expect(unitOf([corn, null])).toBe('lb');
  expect(unitOf([corn, {...urea, kind: 'fertilizer'}])).toBe('lb');
});

test('a small rate keeps its digits', () => {
  const kgPerHa = fromUnit(4.5, rateUnitOf(pounds, canola));
  expect(formatRate(kgPerHa, pounds, canola).text).toBe('4.5 lb/ac');
  expect(formatRate(kgPerHa, bushels, canola).text).toBe('0.09 bu/ac');
  expect(formatRate(kgPerHa, metric, canola).text).toBe('5.04 kg/ha');
  expect(formatRate(212.4, metric, urea).text).toBe('212 kg/ha');
});

test('areas and counts', () => {
  expect(formatArea(64, pounds).text).toBe('158.1 ac');
  expect(formatArea(0.254, metric).text).toBe('0.25 ha');
  expect([0, 1, 1200].map(count => formatCount(count, 'lot'))).toEqual([
    '0 lots',
    '1 lot',
    '1,200 lots',
  ]);
});

test('a typed amount has all its digits in its own unit, and few in another', () => {
  const areaHa = fromUnit(158.275, areaUnitOf(pounds));
  expect(formatTyped(areaHa, areaUnitOf(pounds)).text).toBe('158.275 ac');
  expect(formatTyped(areaHa, areaUnitOf(metric)).text).toBe('64.05 ha');
  expect(formatTyped(25.4, LB).text).toBe('56 lb');
});

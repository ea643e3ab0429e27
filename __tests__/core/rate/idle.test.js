import {RateMeter} from '../../../src/core/rate/RateMeter';
import {Day, verdictsOf} from './Day';

const areaHaOf = day => day.coverage.totals(day.machine.nowMs).areaHa;

/** The area of a day with five minutes at a share of the rate, over that of a day without. */
function areaShare(meter, options, prepare = () => {}) {
  const [day, steady] = [meter, 1].map(share => {
    const each = new Day(options);
    prepare(each);
    each.run(600);
    each.machine.meter = share;
    each.run(300);
    each.machine.meter = 1;
    each.run(100);
    return each;
  });
  return areaHaOf(day) / areaHaOf(steady);
}

test.each(['spreader', 'drill'])(
  'ground on which a %s put out nothing is not area worked',
  preset => {
    expect(Math.abs(areaShare(0, {preset, passM: 2500}) - 0.7)).toBeLessThan(
      0.05,
    );
  },
);

test('ground that got half of the rate is', () => {
  expect(areaShare(0.5, {preset: 'spreader'})).toBe(1);
});

test('so is ground that got the other product, or may have', () => {
  const addProduct = day => new RateMeter(day.coverage, 70, 1);
  expect(areaShare(0, {preset: 'spreader'}, addProduct)).toBe(1);
});

test('a target typed ten times too high takes no area away', () => {
  const [mistyped, right] = [2000, 200].map(
    targetKgPerHa => new Day({preset: 'spreader', targetKgPerHa}),
  );
  expect(verdictsOf(mistyped.run(600))).toEqual(['measuring', 'under']);
  right.run(600);
  expect(areaHaOf(mistyped)).toBe(areaHaOf(right));
});

import {RateMeter} from '../../../src/core/rate/RateMeter';
import {Drive} from '../coverage/Drive';
import {verdictsOf} from './Day';

/** An accurate spreader. `shown` gives the colours of each leg of some driving. */
function spreader() {
  const drive = new Drive({
    widthM: 24,
    kgPerM: 0.48,
    speedMps: 4.2,
    grossKg: 5000,
    slopeDeg: 1,
  });
  const meter = new RateMeter([0]);
  meter.set({widthM: drive.widthM, targetKgPerHa: 200, gains: [1]});
  const estimates = [];
  drive.onLeg = () =>
    estimates.push(
      meter.estimate({
        work: drive.finder,
        startAt: 0,
        unlocatedMs: 0,
        stepKg: 0,
      }),
    );
  const shown = driving => {
    const from = estimates.length;
    driving();
    return verdictsOf(estimates.slice(from));
  };
  return {drive, shown};
}

test('spreading through the turns is on target', () => {
  const {drive, shown} = spreader();
  const passes = () =>
    drive.passes(6, 200, side => drive.work(12 * Math.PI, 180 * side));
  passes();
  expect(shown(passes)).toEqual(['on']);
});

test.each([
  ['a road', 9],
  ['a lane at working speed', 4.2],
])('%s has no colour, and the next field is green', (_, speedMps) => {
  const {drive, shown} = spreader();
  drive.passes(6, 400).arc(-90).speedMps = speedMps;
  drive.travel(250);
  expect(shown(() => drive.travel(1500))).toEqual(['measuring']);
  drive.speedMps = 4.2;
  drive.arc(90).work(200);
  expect(shown(() => drive.passes(4, 400))).toEqual(['on']);
});

test('a meter that was never engaged shows under on the first pass', () => {
  const {drive, shown} = spreader();
  expect(shown(() => drive.travel(600))).toEqual(['measuring', 'under']);
});

test('a tank that runs empty shows under for as long as the passes go on', () => {
  const {drive, shown} = spreader();
  drive.passes(4, 400).travel(400).arc(180);
  expect(shown(() => drive.travel(400).arc(-180).travel(380))).toEqual([
    'under',
  ]);
});

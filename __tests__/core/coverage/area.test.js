import fc from 'fast-check';
import {WorkFinder} from '../../../src/core/coverage/WorkFinder';
import {Drive, RECEIVERS} from './Drive';

const expectArea = (drive, within) =>
  expect(Math.abs(drive.stand(5).areaError)).toBeLessThan(within);

describe.each(RECEIVERS)(
  'Area is width × distance worked, on a receiver %s',
  (_, receiver) => {
    test('headland U-turns are left out', () => {
      const drive = new Drive(receiver).passes(10, 400);
      expect(drive.drivenM / drive.workedM).toBeGreaterThan(1.04);
      expectArea(drive, 0.01);
    });

    test('wander at a standstill adds nothing', () => {
      const drive = new Drive(receiver).work(300).stand(20);
      const {totalM} = drive.finder;
      expect(drive.stand(1800).finder.totalM).toBe(totalM);
    });

    test('position jumps add nothing, whether they come back or stay', () => {
      const drive = new Drive(receiver);
      for (const [jumpM, forM] of [
        [60, 2.5],
        [-25, 12],
        [40, 200],
      ]) {
        drive.work(200).offsetEastM = jumpM;
        drive.work(forM).offsetEastM = 0;
      }
      expectArea(drive.work(200), 0.01);
    });

    test('curved passes are worked', () => {
      const drive = new Drive(receiver);
      for (let pass = 0; pass < 6; pass++) {
        drive
          .work(120, 70)
          .work(200, -140)
          .work(120, 70)
          .arc(pass % 2 ? -180 : 180);
      }
      expectArea(drive, 0.015);
    });

    test('the corners of a field worked round and round are worked', () => {
      const drive = new Drive(receiver);
      for (let side = 0; side < 12; side++) {
        drive.work(250 - 6 * side).work(18, 90);
      }
      expectArea(drive, 0.01);
    });
  },
);

describe('turns of other shapes are left out', () => {
  test.each([
    [
      'skip-row',
      12,
      0.015,
      (drive, side) =>
        drive
          .arc(90 * side)
          .travel(24)
          .arc(90 * side),
    ],
    [
      'three-point',
      6,
      0.03,
      (drive, side) =>
        drive
          .arc(90 * side, 7)
          .changeGear()
          .travel(8)
          .changeGear()
          .arc(90 * side, 7),
    ],
    [
      'bulb',
      6,
      0.02,
      (drive, side) =>
        drive
          .arc(-45 * side, 7)
          .arc(270 * side, 7)
          .arc(-45 * side, 7),
    ],
    [
      'wide bulb',
      12,
      0.025,
      (drive, side) =>
        drive
          .arc(-37 * side, 10)
          .arc(254 * side, 10)
          .arc(-37 * side, 10),
    ],
    ['narrow', 3, 0.008, (drive, side) => drive.arc(180 * side)],
    ['at full lock', 3, 0.008, (drive, side) => drive.arc(180 * side, 6)],
    ['wide', 36, 0.01, (drive, side) => drive.arc(180 * side)],
  ])('%s', (_, widthM, within, turn) => {
    const drive = new Drive({widthM});
    expectArea(
      drive.passes(12, 400, side => turn(drive, side)),
      within,
    );
  });
});

test.each([
  ['a fix every 5 s', {fixMs: 5000}],
  ['five fixes a second', {fixMs: 200}],
  [
    'a speed that comes and goes',
    {reportSpeed: (mps, atMs) => (atMs % 7000 < 2000 ? null : mps)},
  ],
  [
    'a speed that drops to 0 and back',
    {reportSpeed: (mps, atMs) => (atMs % 17_000 < 6000 ? 0 : mps)},
  ],
  ['a crawl', {speedMps: 0.8, reportSpeed: () => null}],
  ['the far north', {lat: 70, reportSpeed: () => null}],
  ['the date line', {lon: 179.9997, reportSpeed: () => null}],
])('the area holds with %s', (_, options) => {
  expectArea(new Drive(options).passes(8, 600), 0.012);
});

test('the area is within 2% with 5 m of error', () => {
  expectArea(new Drive({errorM: 5}).passes(8, 600), 0.02);
});

test.each([30, 1e9, NaN, -1])('a stray speed of %f adds nothing', stray => {
  const reportSpeed = (mps, atMs) => (atMs % 20_000 ? mps : stray);
  expectArea(new Drive({reportSpeed}).work(2000), 0.01);
});

test('a receiver that races across the map adds nothing for it', () => {
  const drive = new Drive({reportSpeed: () => null}).work(1000);
  for (let second = 0; second < 4; second++) {
    drive.work(2.5).offsetEastM += 200_000;
  }
  expectArea(drive.work(1000), 0.01);
});

const MACHINES = [
  ['corn planter', {widthM: 18, kgPerM: 0.044}],
  ['drill', {widthM: 15, kgPerM: 0.2, speedMps: 2.2}],
  ['spreader', {widthM: 24, kgPerM: 0.48, speedMps: 4.2, grossKg: 5000}],
];

/** Leaves the field at a corner, and comes to another. */
const trip = (drive, metres, speedMps) => {
  const working = drive.speedMps;
  drive.arc(-90).speedMps = speedMps;
  drive.travel(metres / 2, 20).travel(metres / 2, -20).speedMps = working;
  return drive.arc(90);
};

describe.each(MACHINES)('With Apply left on, a %s', (_, machine) => {
  test.each([
    ['a 4 km road', 4000, 8],
    ['a lane at working speed', 900, machine.speedMps ?? 2.5],
  ])('works no area on %s', (__, metres, speedMps) => {
    const drive = new Drive(machine).passes(6, 600);
    expectArea(trip(drive, metres, speedMps).passes(6, 600), 0.02);
  });

  test('works none on the lane to its first field', () => {
    const drive = new Drive(machine);
    expectArea(trip(drive, 700, drive.speedMps).passes(8, 600), 0.02);
  });

  test('works none on passes with an empty tank', () => {
    const drive = new Drive(machine).passes(4, 700);
    drive.travel(700).arc(180).travel(700).arc(-180);
    expectArea(drive.passes(4, 700), 0.03);
  });

  test('works all the ground that got half of the rate', () => {
    const drive = new Drive(machine).passes(4, 700);
    drive.kgPerM /= 2;
    expectArea(drive.passes(2, 700), 0.02);
  });

  test('works all of a steep field', () => {
    expectArea(new Drive({...machine, slopeDeg: 6}).passes(10, 600), 0.02);
  });
});

test('turns count when product goes out in them', () => {
  const drive = new Drive(MACHINES[2][1]);
  drive.passes(10, 400, side => drive.work(12 * Math.PI, 180 * side));
  expectArea(drive, 0.01);
});

test('a spreader may work at the speed of a road', () => {
  expectArea(new Drive({...MACHINES[2][1], speedMps: 7}).passes(8, 700), 0.015);
});

test('ground worked before Apply counts, and the road to it does not', () => {
  const drive = new Drive({applying: false, ...MACHINES[0][1]});
  trip(drive, 1500, 7).passes(2, 600).applying = true;
  expectArea(drive.passes(4, 600), 0.015);
});

test('passes are found while the scale is silent', () => {
  const drive = new Drive().passes(4, 500);
  drive.weighed = false;
  drive.passes(2, 500).weighed = true;
  expectArea(drive.passes(2, 500), 0.01);
});

test('a long day loses nothing, and its legs give the same area again', () => {
  const drive = new Drive({speedMps: 5, kgPerM: 0.02}).passes(200, 350);
  expectArea(drive, 0.01);
  const again = new WorkFinder(drive.widthM);
  drive.legs.forEach(leg => again.add(leg, {joined: true, applying: true}));
  expect(again.workedM).toEqual(drive.finder.workedM);
  expect(again.workedM.reduce((sum, metres) => sum + metres)).toBeCloseTo(
    again.totalM,
  );
});

describe('gaps in location', () => {
  const withGap = during => {
    const drive = new Drive().work(500);
    drive.located = false;
    during(drive);
    drive.located = true;
    return drive.work(500);
  };

  test.each([30, 60, 400])('%i m of a straight pass are bridged', metres => {
    expectArea(
      withGap(drive => drive.work(metres)),
      0.01,
    );
  });

  test('a trip on the road during one is not counted', () => {
    expectArea(
      withGap(drive => drive.travel(5000)),
      0.02,
    );
  });

  test('a stop during one adds nothing', () => {
    expectArea(
      withGap(drive => drive.stand(600)),
      0.01,
    );
  });

  test('broken, stale and coarse fixes are ignored', () => {
    const drive = new Drive().work(500);
    const fix = {
      atMs: drive.nowMs + 900,
      lat: 48.1,
      lon: 11,
      accuracyM: 4,
      speedMps: 30,
    };
    [{lat: NaN}, {atMs: 0}, {accuracyM: 2000}, {accuracyM: NaN}].forEach(
      fault => drive.odometer.addFix({...fix, ...fault}),
    );
    expectArea(drive.work(500), 0.005);
  });
});

test('whatever the legs hold, no more is worked than was driven', () => {
  const leg = fc.record({
    metres: fc.constantFrom(0, 0.1, 12, 12, 2000, null),
    turnedDeg: fc.constantFrom(0, 0, 40, -170, 720),
    lat: fc.constantFrom(48, 48.0001, -89, null),
    lon: fc.constantFrom(11, 11.0002, -180),
    at: fc.nat(9_999_000),
    seconds: fc.constantFrom(0, 1, 5, 5, 600),
    kg: fc.constantFrom([0], [3000], [2999], [-1e7], null),
    errorKg: fc.constantFrom(0, 3, 1e5),
    joined: fc.boolean(),
    applying: fc.boolean(),
  });
  const widthM = fc.constantFrom(null, 0.5, 18);
  fc.assert(
    fc.property(widthM, fc.array(leg, {minLength: 80}), (width, legs) => {
      const finder = new WorkFinder(width);
      legs.forEach(each => finder.add(each, each));
      const drivenM = legs.reduce((sum, each) => sum + (each.metres ?? 0), 0);
      expect(finder.workedM.every(metres => metres >= 0)).toBe(true);
      expect(finder.totalM).toBeLessThan(drivenM + 0.01);
    }),
    {seed: 3, numRuns: 60},
  );
});

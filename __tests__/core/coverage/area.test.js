import {Coverage} from '../../../src/core/coverage/Coverage';
import {Drive, RECEIVERS} from './Drive';

const expectArea = (drive, within) => {
  expect(Math.abs(drive.areaError)).toBeLessThan(within);
  expect(drive.totals.partial).toBe(false);
};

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
      const {areaHa} = drive.totals;
      expect(drive.stand(1800).totals.areaHa).toBe(areaHa);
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
      0.035,
      (drive, side) =>
        drive
          .arc(-45 * side, 7)
          .arc(270 * side, 7)
          .arc(-45 * side, 7),
    ],
    ['narrow', 3, 0.008, (drive, side) => drive.arc(180 * side)],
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

describe('applying', () => {
  test('driving while paused is not counted, and a pause may be backdated', () => {
    const drive = new Drive().work(1000);
    const pausedMs = drive.nowMs;
    drive.travel(25).coverage.setApplying(pausedMs, false);
    drive.travel(500).coverage.setApplying(drive.nowMs, true);
    expectArea(drive.work(1000), 0.005);
  });

  test('fixes that come minutes late count for the time that they were measured', () => {
    const drive = new Drive();
    const {coverage} = drive;
    const held = [];
    drive.coverage = {addFix: fix => held.push(fix)};
    coverage.setApplying(drive.work(1000).nowMs, false);
    drive.travel(500).coverage = coverage;
    expect(drive.totals).toEqual({areaHa: 0, partial: true});
    held.forEach(fix => coverage.addFix(fix));
    expectArea(drive, 0.005);
  });

  test('a resumed session adds to what it had', () => {
    const saved = {areaHa: 7, partial: true};
    const {totals} = new Drive({saved}).work(1000);
    expect(totals.areaHa).toBeCloseTo(8.2, 1);
    expect(totals.partial).toBe(true);
  });

  test('a long day loses nothing to the limits on what is kept', () => {
    expectArea(new Drive({speedMps: 5}).passes(700, 120), 0.02);
  });

  test('there is no area without a width', () => {
    expect(new Drive({widthM: null}).passes(2, 200).totals.areaHa).toBe(0);
  });
});

describe('gaps in location', () => {
  const withGap = during => {
    const drive = new Drive().work(500);
    drive.located = false;
    during(drive);
    drive.located = true;
    return drive.work(500);
  };

  test('a short one on a straight pass is bridged', () => {
    expectArea(
      withGap(drive => drive.work(60)),
      0.01,
    );
  });

  test('a long one marks the area as partial, and counts the straight line across it', () => {
    const drive = withGap(each => each.work(400));
    expect(drive.totals.partial).toBe(true);
    expect(Math.abs(drive.areaError)).toBeLessThan(0.01);
  });

  test('a short one that hides a turn marks it as partial', () => {
    expect(
      withGap(drive => drive.work(20).arc(180).work(20)).totals.partial,
    ).toBe(true);
  });

  test('a trip on the road during one is not counted', () => {
    const drive = withGap(each => each.travel(5000));
    expect(Math.abs(drive.areaError)).toBeLessThan(0.02);
  });

  test('one while paused leaves the area whole', () => {
    const drive = withGap(each => {
      each.coverage.setApplying(each.nowMs, false);
      each.stand(600).coverage.setApplying(each.nowMs, true);
    });
    expectArea(drive, 0.01);
  });

  test('location that never comes is partial, once it has had time to', () => {
    const coverage = new Coverage(12);
    coverage.setApplying(1000, true);
    expect(coverage.totals(5000).partial).toBe(false);
    expect(coverage.totals(60_000)).toEqual({areaHa: 0, partial: true});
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
      fault => drive.coverage.addFix({...fix, ...fault}),
    );
    expectArea(drive.work(500), 0.005);
  });
});

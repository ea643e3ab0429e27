import fc from 'fast-check';
import {Random} from '../../../demo/rig/Random';
import {MovingMedian} from '../../../src/core/weighing/MovingMedian';
import {ScaleReader, SILENCE_MS} from '../../../src/core/weighing/ScaleReader';

const RUNS = {seed: 1, numRuns: 200};

function slowMedian(values) {
  const sorted = [...values].sort((a, b) => a - b);
  const half = Math.floor(sorted.length / 2);
  return sorted.length % 2
    ? sorted[half]
    : (sorted[half - 1] + sorted[half]) / 2;
}

const frame = (atMs, raw, restarted = false) => ({
  atMs,
  raw,
  stable: true,
  restarted,
});

/** A reader that has had 6 s of one weight at 5 Hz. */
function settledReader(raw, factors = [1]) {
  const reader = new ScaleReader(factors);
  for (let atMs = 0; atMs <= 6000; atMs += 200) {
    reader.add(frame(atMs, raw));
  }
  return reader;
}

describe('MovingMedian', () => {
  test('has no median before its first value', () => {
    expect(new MovingMedian(3000).median).toBeNull();
  });

  test('agrees with sorting the window afresh, through ties and gaps', () => {
    const step = fc.record({
      gap: fc.oneof(fc.nat(2), fc.nat(40)),
      value: fc.oneof(
        fc.nat(3),
        fc.integer().map(whole => whole / 100),
      ),
    });
    const steps = fc.array(step, {maxLength: 80, size: 'max'});
    fc.assert(
      fc.property(fc.integer({min: 1, max: 60}), steps, (span, added) => {
        const moving = new MovingMedian(span);
        const seen = [];
        let position = 0;
        for (const {gap, value} of added) {
          position += gap;
          moving.add(position, value);
          seen.push({position, value});
          const inSpan = seen.filter(old => position - old.position < span);
          expect(moving.median).toBe(slowMedian(inSpan.map(old => old.value)));
        }
      }),
      RUNS,
    );
  });
});

describe('ScaleReader', () => {
  const passedKg = (reader, weightsKg) =>
    weightsKg.map((kg, index) =>
      reader
        .add(frame(6200 + 200 * index, [kg]))
        .tanks[0].points.map(point => point.grossKg),
    );

  test('passes each frame of a fill once three have borne it out', () => {
    expect(
      passedKg(settledReader([1000]), [1010, 1020, 1030, 1040, 1050, 4000]),
    ).toEqual([[], [], [1010, 1020, 1030], [1040], [1050], []]);
  });

  test('holds three glitches that happen to lie on a line', () => {
    expect(
      passedKg(settledReader([1000]), [1400, 1800, 2200, 1000]).flat(),
    ).toEqual([1000]);
  });

  test('lets no glitch of one or two frames through, even in the first frames', () => {
    const conditions = fc.record({
      seed: fc.nat(100_000),
      intervalMs: fc.constantFrom(100, 200, 500, 1000),
      grossKg: fc.integer({min: 200, max: 7000}),
      noiseKg: fc.constantFrom(0, 0.4, 2),
      firstGlitch: fc.nat(15),
    });
    fc.assert(
      fc.property(
        conditions,
        ({seed, intervalMs, grossKg, noiseKg, firstGlitch}) => {
          const random = new Random(seed);
          const wildKg = new Map();
          for (let index = firstGlitch; index < 200; index += 12) {
            const wild = () =>
              Math.sign(random.normal()) * random.between(80, 2000);
            wildKg.set(index, wild());
            // Two alike are the hardest pair to tell from a real jump.
            wildKg.set(index + 1, random.chance(0.5) ? wildKg.get(index) : 0);
          }
          const reader = new ScaleReader([1]);
          const shownKg = [];
          let passed = 0;
          for (let index = 0; index < 200; index++) {
            const raw =
              grossKg + noiseKg * random.normal() + (wildKg.get(index) ?? 0);
            const [tank] = reader.add(frame(index * intervalMs, [raw])).tanks;
            passed += tank.points.length;
            shownKg.push(
              ...tank.points.map(point => point.grossKg),
              tank.medianGrossKg ?? grossKg,
              tank.level?.grossKg ?? grossKg,
            );
          }
          const worstKg = Math.max(
            ...shownKg.map(kg => Math.abs(kg - grossKg)),
          );
          expect(worstKg).toBeLessThanOrEqual(6 * noiseKg + 1e-6);
          expect(passed).toBeGreaterThan(140);
        },
      ),
      RUNS,
    );
  });

  test('lets a real jump through on its third frame, in that tank alone', () => {
    const reader = settledReader([500, 300], [2, 1]);
    const passed = [6200, 6400, 6600].map(atMs =>
      reader
        .add(frame(atMs, [600, 300]))
        .tanks.map(tank => tank.points.map(point => point.grossKg)),
    );
    expect(passed).toEqual([
      [[], [300]],
      [[], [300]],
      [[1200, 1200, 1200], [300]],
    ]);
  });

  test.each([
    ['a silence', frame(6001 + SILENCE_MS, [900])],
    ['a restart', frame(6200, [900], true)],
  ])('forgets the weight from before %s', (_, next) => {
    const [tank] = settledReader([500]).add(next).tanks;
    expect(tank).toMatchObject({medianGrossKg: null, level: null});
  });
});

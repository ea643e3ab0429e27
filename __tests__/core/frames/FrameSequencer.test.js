import fc from 'fast-check';
import {encodeFrame} from '../../../demo/rig/encodeFrame';
import {FrameSequencer} from '../../../src/core/frames/FrameSequencer';

const SEEDED = {seed: 31, numRuns: 200};
const MINUTE_MS = 60_000;

const bytesAt = (uptimeMs, bootId = 1) =>
  encodeFrame({
    bootId,
    seq: Math.floor(uptimeMs / 200),
    uptimeMs,
    raw: [100],
    stable: true,
  });

/** Feeds a frame every 200 ms of the scale's time, arriving when `arrival` says. */
function feed(sequencer, fromMs, toMs, arrival, bootId) {
  const placed = [];
  for (let uptimeMs = fromMs; uptimeMs < toMs; uptimeMs += 200) {
    const arrivedAtMs = arrival(uptimeMs);
    placed.push({
      uptimeMs,
      arrivedAtMs,
      frame: sequencer.accept(bytesAt(uptimeMs, bootId), arrivedAtMs)[0],
    });
  }
  return placed;
}

const worst = (placed, error) =>
  placed.reduce(
    (most, each, index) =>
      Math.max(most, Math.abs(error(each, placed[index - 1]))),
    0,
  );
const lagMs = ({frame, arrivedAtMs}) => arrivedAtMs - frame.atMs;
const spacingErrorMs = (each, before) =>
  before ? each.frame.atMs - before.frame.atMs - 200 : 0;

test('each kind of bad frame is dropped and counted, and the next good one is kept', () => {
  const sequencer = new FrameSequencer();
  sequencer.accept(bytesAt(1000), 0);
  const bad = [
    bytesAt(1200).subarray(0, 19),
    bytesAt(1200).fill(2, 0, 1),
    bytesAt(1200).fill(0x7f, 9, 10),
    bytesAt(1000),
    bytesAt(800),
  ];
  expect(bad.map(bytes => sequencer.accept(bytes, 100))).toEqual(
    bad.map(() => []),
  );
  expect(sequencer.dropped).toBe(bad.length);
  expect(sequencer.accept(bytesAt(1200), 200)[0]).toEqual({
    atMs: 200,
    bootId: 1,
    raw: [100],
    stable: true,
    restarted: false,
    upSinceMs: -1000,
  });
});

test('through wraps, restarts, losses, repeats and late frames it keeps what a reference that knows the truth keeps', () => {
  const events = fc.array(
    fc.record({
      kind: fc.constantFrom('next', 'next', 'next', 'gap', 'restart', 'late'),
      size: fc.integer({min: 1, max: 20}),
      delayMs: fc.nat(3000),
    }),
    {maxLength: 150, size: 'max'},
  );
  fc.assert(
    fc.property(
      events,
      fc.constantFrom(0, 65_530 * 200, 2 ** 32 - 3000),
      (day, startMs) => {
        const sequencer = new FrameSequencer();
        const made = [];
        let [boot, uptimeMs, nowMs, arrivedAtMs, lastAtMs] = [
          65_534,
          startMs,
          0,
          0,
          0,
        ];
        let newest = null;
        const deliver = truth => {
          const [frame] = sequencer.accept(
            bytesAt(truth.uptimeMs, truth.boot),
            arrivedAtMs,
          );
          const isNew = !newest || truth.nowMs > newest.nowMs;
          expect(frame?.restarted).toBe(
            isNew ? !!newest && newest.boot !== truth.boot : undefined,
          );
          if (frame) {
            expect(
              frame.atMs >= lastAtMs &&
                frame.atMs <= arrivedAtMs &&
                frame.atMs >= truth.nowMs,
            ).toBe(true);
            [newest, lastAtMs] = [truth, frame.atMs];
          }
        };
        for (const {kind, size, delayMs} of day) {
          if (kind === 'late') {
            // A clump of old frames, from this boot or the one before.
            made
              .slice(-size)
              .filter(truth => truth.boot >= boot - 1)
              .forEach(deliver);
            continue;
          }
          const stepMs = kind === 'next' ? 200 : size * 1000;
          nowMs += stepMs;
          [boot, uptimeMs] =
            kind === 'restart'
              ? [boot + 1, stepMs - 500]
              : [boot, uptimeMs + stepMs];
          arrivedAtMs = Math.max(arrivedAtMs, nowMs + delayMs);
          made.push({boot, uptimeMs, nowMs});
          deliver(made.at(-1));
        }
      },
    ),
    SEEDED,
  );
});

test.each([
  ['all at once', () => 6 * MINUTE_MS],
  [
    'over half a minute',
    uptimeMs => 6 * MINUTE_MS + (uptimeMs - MINUTE_MS) / 10,
  ],
])(
  'five minutes of frames that arrive %s get their true times',
  (_, arrival) => {
    const sequencer = new FrameSequencer();
    feed(sequencer, 0, MINUTE_MS, uptimeMs => uptimeMs);
    const burst = feed(sequencer, MINUTE_MS, 6 * MINUTE_MS, arrival);
    expect(
      worst(burst, ({frame, uptimeMs}) => frame.atMs - uptimeMs),
    ).toBeLessThan(200);
    expect(worst(burst, spacingErrorMs)).toBeLessThan(1);
  },
);

test('frames handed over in batches every 30 s keep their spacing', () => {
  const batches = feed(
    new FrameSequencer(),
    0,
    20 * MINUTE_MS,
    uptimeMs => Math.ceil(uptimeMs / 30_000) * 30_000,
  );
  expect(
    worst(batches, ({frame, uptimeMs}) => frame.atMs - uptimeMs),
  ).toBeLessThan(20);
});

test.each([-500e-6, 500e-6])(
  'a drift of %d over 14 hours leaves frames fresh and evenly spaced',
  drift => {
    const jitterMs = uptimeMs => (uptimeMs * 7919) % 61;
    const day = feed(
      new FrameSequencer(),
      0,
      14 * 60 * MINUTE_MS,
      uptimeMs => uptimeMs * (1 + drift) + jitterMs(uptimeMs),
    );
    expect(worst(day, lagMs)).toBeLessThan(65);
    expect(worst(day.slice(100), spacingErrorMs)).toBeLessThan(15);
  },
);

test('a clock that is 2% slow, far outside the protocol, still looks live', () => {
  expect(
    worst(
      feed(
        new FrameSequencer(),
        0,
        30 * MINUTE_MS,
        uptimeMs => uptimeMs * 1.02,
      ),
      lagMs,
    ),
  ).toBeLessThan(200);
});

test("frames are fresh and evenly spaced after the phone's clock stood still for an hour", () => {
  const sequencer = new FrameSequencer();
  feed(sequencer, 0, MINUTE_MS, uptimeMs => uptimeMs);
  const woken = feed(
    sequencer,
    61 * MINUTE_MS,
    62 * MINUTE_MS,
    uptimeMs => uptimeMs - 60 * MINUTE_MS,
  );
  expect(worst(woken, lagMs)).toBe(0);
  expect(worst(woken, spacingErrorMs)).toBe(0);
});

test("frames are fresh again within 4 s after the scale's clock stood still", () => {
  const sequencer = new FrameSequencer();
  feed(sequencer, 0, MINUTE_MS, uptimeMs => uptimeMs);
  const woken = feed(
    sequencer,
    MINUTE_MS,
    2 * MINUTE_MS,
    uptimeMs => uptimeMs + 10 * MINUTE_MS,
  );
  expect(worst(woken.slice(20), lagMs)).toBeLessThan(1);
});

test.each([
  ['restarts under the same boot id', () => {}, 0],
  [
    'sends one wild uptime under a good checksum',
    sequencer => sequencer.accept(bytesAt(2 ** 30), MINUTE_MS),
    MINUTE_MS,
  ],
  [
    'sends one wild boot id under a good checksum',
    sequencer => sequencer.accept(bytesAt(MINUTE_MS, 99), MINUTE_MS),
    MINUTE_MS,
  ],
])('a scale that %s is heard again after 2 s', (_, misbehave, fromMs) => {
  const sequencer = new FrameSequencer();
  feed(sequencer, 0, MINUTE_MS, uptimeMs => uptimeMs);
  misbehave(sequencer);
  const kept = feed(
    sequencer,
    fromMs,
    fromMs + 10_000,
    uptimeMs => uptimeMs - fromMs + MINUTE_MS,
  ).filter(each => each.frame);
  expect(kept).toHaveLength(40);
  expect(kept.filter(each => each.frame.restarted)).toEqual([kept[0]]);
  expect(worst(kept, lagMs)).toBe(0);
});

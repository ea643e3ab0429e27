import fc from 'fast-check';
import {SequenceGate} from '../../../cli/trace/SequenceGate';

/** The verdicts on [seq, ms after the run] frames that follow ten seconds at 5 Hz ending on `lastSeq`. */
function verdictsAfter(lastSeq, frames) {
  const gate = new SequenceGate();
  for (let back = Math.min(50, lastSeq); back >= 0; back--) {
    gate.judge(lastSeq - back, -200 * back);
  }
  return frames.map(([seq, atMs]) => gate.judge(seq, atMs));
}

test.each([
  ['a wrap', 65_535, [[0, 200]], ['next']],
  ['a wrap during a dropout', 65_500, [[39, 15_000]], ['next']],
  ['a repeat', 500, [[500, 10]], ['repeated']],
  [
    'a late frame',
    500,
    [
      [497, 10],
      [501, 200],
    ],
    ['outOfOrder', 'next'],
  ],
  ['a late frame soon after a start', 6, [[2, 10]], ['outOfOrder']],
  ['a late frame from before a wrap', 3, [[65_534, 10]], ['outOfOrder']],
  ['a frame that was queued for a minute', 20, [[21, 60_000]], ['next']],
  [
    'a restart',
    61_000,
    [
      [0, 15_000],
      [1, 15_200],
    ],
    ['restarted', 'next'],
  ],
  [
    'a restart whose first frames were lost',
    500,
    [[30, 15_000]],
    ['restarted'],
  ],
  ['a quick restart', 5000, [[0, 400]], ['restarted']],
  ['a restart soon after another', 6, [[0, 15_000]], ['restarted']],
  [
    'one wild number',
    5000,
    [
      [25_000, 200],
      [5002, 400],
    ],
    ['next', 'next'],
  ],
  [
    'a night out of range',
    500,
    [[(500 + 180_000) % 65_536, 36_000_000]],
    ['next'],
  ],
])('%s', (_, lastSeq, frames, verdicts) => {
  expect(verdictsAfter(lastSeq, frames)).toEqual(verdicts);
});

test('at any rate, a stream with losses and repeats loses only the repeats and never restarts', () => {
  const steps = fc.array(
    fc.oneof(
      {weight: 8, arbitrary: fc.nat(2)},
      {weight: 1, arbitrary: fc.nat(3000)},
    ),
    {maxLength: 200, size: 'max'},
  );
  fc.assert(
    fc.property(
      fc.nat(65_535),
      fc.constantFrom(100, 200, 1000),
      steps,
      (firstSeq, periodMs, rest) => {
        const gate = new SequenceGate();
        let count = 0;
        for (const step of [1, 1, ...rest]) {
          count += step;
          expect(
            gate.judge((firstSeq + count) % 65_536, count * periodMs),
          ).toBe(step ? 'next' : 'repeated');
        }
      },
    ),
    {seed: 32},
  );
});

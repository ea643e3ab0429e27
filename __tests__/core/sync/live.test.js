import {
  cleanShareCode,
  lastSeen,
  shareCodeProblem,
} from '../../../src/core/sync/live';

test.each([
  [30_000, null],
  [30_001, 'last seen 1 min ago'],
  [119 * 60_000, 'last seen 119 min ago'],
  [5 * 3_600_000, 'last seen 5 h ago'],
  [72 * 3_600_000, 'last seen 3 days ago'],
])('weights that are %i ms old: %s', (ageMs, words) => {
  expect(lastSeen(ageMs)).toBe(words);
});

test.each(['k7mq2xrd', ' K7MQ 2XRD\n', 'k7mq–2xrd', 'K7MQ-2XRD'])(
  '%j is the same code',
  typed => {
    expect(cleanShareCode(typed)).toBe('K7MQ2XRD');
  },
);

test('a code that cannot exist says why', () => {
  expect(shareCodeProblem('K7MQ2XRD')).toBeNull();
  expect(shareCodeProblem('K7MQ2XR')).toMatch('has 8');
  expect(shareCodeProblem('K7MQ2XRO')).toMatch('never has "O"');
});

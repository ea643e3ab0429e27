import {findPin} from '../../src/tasks/findPin';

const NOW_MS = 100_000;
const fixOf = (accuracyM, atMs = NOW_MS) => ({
  atMs,
  lat: 42,
  lon: -93,
  accuracyM,
  speedMps: 0,
});

function search(atOnce = () => {}) {
  const run = {results: [], stopWatch: jest.fn()};
  const devices = {
    clock: {
      monotonicMs: () => NOW_MS,
      every: (_ms, tick) => {
        run.giveUp = tick;
        return () => {};
      },
    },
    location: {
      watch: (onFix, onProblem) => {
        atOnce(Object.assign(run, {onFix, onProblem}));
        return run.stopWatch;
      },
    },
  };
  findPin(devices, result => run.results.push(result));
  return run;
}

test('takes the first fresh, close fix', () => {
  const run = search();
  [fixOf(3, 0), fixOf(500), fixOf(8), fixOf(4)].forEach(run.onFix);
  expect(run.results).toEqual([fixOf(8)]);
  expect(run.stopWatch).toHaveBeenCalled();
});

test('settles for the best fix after the wait', () => {
  const run = search();
  [fixOf(90), fixOf(60), fixOf(200)].forEach(run.onFix);
  run.giveUp();
  expect(run.results).toEqual([fixOf(60)]);
});

test('waits out a lost signal before saying so', () => {
  const run = search(({onProblem}) => onProblem('unavailable'));
  expect(run.results).toEqual([]);
  run.giveUp();
  expect(run.results).toEqual(['unavailable']);
});

test('a refusal that comes at once still ends the watch', () => {
  const run = search(({onProblem}) => onProblem('denied'));
  expect(run.results).toEqual(['denied']);
  expect(run.stopWatch).toHaveBeenCalled();
});

test('a fix that may be over 100 m out is no pin', () => {
  const run = search();
  [fixOf(3000), fixOf(101)].forEach(run.onFix);
  run.giveUp();
  expect(run.results).toEqual(['unavailable']);
});

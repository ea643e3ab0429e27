import {Notices} from '../../../src/tasks/notices/Notices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a notice raised behind a locked screen waits to be seen, and then goes', () => {
  let setForeground;
  const notices = new Notices({
    buzz: () => {},
    watchForeground: listener => {
      setForeground = listener;
      listener(false);
    },
  });
  const waiting = () => notices.store.getState().notices;
  notices.notify('Scale lost', 'Paused');
  notices.dismissOnceSeen(waiting()[0]);

  jest.advanceTimersByTime(3_600_000);
  setForeground(true);
  jest.advanceTimersByTime(10_000);
  expect(waiting()).toHaveLength(1);
  jest.advanceTimersByTime(2000);
  expect(waiting()).toEqual([]);
});

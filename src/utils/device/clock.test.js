import { createClock } from './clock';

jest.useFakeTimers();

test('returns epoch milliseconds', () => {
  jest.setSystemTime(1_800_000_000_000);
  expect(createClock().now()).toBe(1_800_000_000_000);
});

test('runs a callback after delayMs and no earlier', () => {
  const callback = jest.fn();
  createClock().setTimeout(callback, 1500);
  jest.advanceTimersByTime(1499);
  expect(callback).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(callback).toHaveBeenCalledTimes(1);
});

test('never runs a cleared callback', () => {
  const clock = createClock();
  const callback = jest.fn();
  clock.clearTimeout(clock.setTimeout(callback, 1500));
  jest.advanceTimersByTime(1500);
  expect(callback).not.toHaveBeenCalled();
});

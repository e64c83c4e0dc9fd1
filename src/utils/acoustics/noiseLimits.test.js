import * as fc from 'fast-check';

import { classifyNoiseLevel, getPeriod, HOURS, wrapHour } from './noiseLimits';

test.each([
  [5, 6, 22, 'night'],
  [6, 6, 22, 'day'],
  [21, 6, 22, 'day'],
  [22, 6, 22, 'night'],
  [0, 6, 22, 'night'],
  [0, 10, 2, 'day'],
  [2, 10, 2, 'night'],
  [23, 7, 0, 'day'],
])('hour %i with day from %i to %i is %s', (hour, dayStartHour, nightStartHour, expected) => {
  expect(getPeriod(hour, { dayStartHour, nightStartHour })).toBe(expected);
});

test('the day lasts from its start to the start of the night, for any two hours', () => {
  fc.assert(
    fc.property(fc.nat(23), fc.integer({ min: 1, max: 23 }), (dayStartHour, dayHourCount) => {
      const settings = { dayStartHour, nightStartHour: (dayStartHour + dayHourCount) % 24 };
      expect(HOURS.filter((hour) => getPeriod(hour, settings) === 'day')).toHaveLength(
        dayHourCount,
      );
    }),
  );
});

test('wraps an hour in both directions', () => {
  expect([-1, 24].map(wrapHour)).toEqual([23, 0]);
});

test.each([
  [55.04, 'day', 'quiet'],
  [55.1, 'day', 'moderate'],
  [65, 'day', 'moderate'],
  [65.1, 'day', 'loud'],
  [45, 'night', 'quiet'],
  [45.1, 'night', 'moderate'],
  [55, 'night', 'moderate'],
  [55.1, 'night', 'loud'],
])('%d dB in the %s is %s', (levelDb, period, expected) => {
  expect(classifyNoiseLevel(levelDb, period)).toBe(expected);
});

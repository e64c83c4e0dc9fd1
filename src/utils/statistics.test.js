import { getMedian, getPercentile } from './statistics';

test('interpolates a percentile between two values', () => {
  expect(getPercentile([10, 0], 25)).toBe(2.5);
});

test('sorts numerically for the median', () => {
  expect(getMedian([100, 9, 20])).toBe(20);
});

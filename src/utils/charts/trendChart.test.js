import * as fc from 'fast-check';

import { createTrendChartData, findTouchedTimeSec } from './trendChart';

function createTrend(levelsDb) {
  return levelsDb.map((dbA, index) => ({ t: (index + 10) / 10, dbA }));
}

test('the level axis covers every calibrated level and both limits', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: -100, max: 125 })),
      fc.integer({ min: -20, max: 20 }),
      (levelsDb, calibrationOffsetDb) => {
        const trend = createTrend(levelsDb);
        const { yAxis } = createTrendChartData({ trend, period: 'night', calibrationOffsetDb });
        const shownLevelsDb = [45, 55, ...levelsDb.map((levelDb) => levelDb + calibrationOffsetDb)];
        expect(yAxis.min).toBeLessThanOrEqual(Math.min(...shownLevelsDb));
        expect(yAxis.max).toBeGreaterThanOrEqual(Math.max(...shownLevelsDb));
      },
    ),
  );
});

// In a chart of width 342, the plot spans x = 30 to 330, which is 5 points a second.
test.each([
  ['right of the plot', 340, 20],
  ['ten seconds from the right', 280, 10],
  ['before the run began', 30, 1],
])('a touch %s selects the nearest sample', (_, touchX, expectedTimeSec) => {
  const trend = createTrend(Array(191).fill(50));
  expect(findTouchedTimeSec({ trend, touchX, width: 342 })).toBe(expectedTimeSec);
});

test('a touch on an empty trend selects nothing', () => {
  expect(findTouchedTimeSec({ trend: [], touchX: 100, width: 342 })).toBeNull();
});

test('the samples of the first second are not drawn', () => {
  const trend = [{ t: 0.9, dbA: 80 }, ...createTrend([50])];
  const { points } = createTrendChartData({ trend, period: 'day', calibrationOffsetDb: 3 });
  expect(points).toEqual([{ x: 0, y: 53 }]);
});

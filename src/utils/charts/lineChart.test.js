import * as fc from 'fast-check';

import { createBandAxis, createLevelAxis, layOutLineChart } from './lineChart';

const levelArbitrary = fc.double({ min: -120, max: 160, noNaN: true });

test('a level axis covers every level with at most five ticks', () => {
  fc.assert(
    fc.property(fc.array(levelArbitrary, { minLength: 1 }), (levelsDb) => {
      const { min, max, ticks } = createLevelAxis(
        levelsDb.map((levelDb) => Math.round(levelDb * 10) / 10),
      );
      expect(min).toBeLessThanOrEqual(Math.min(...levelsDb) + 0.05);
      expect(max).toBeGreaterThanOrEqual(Math.max(...levelsDb) - 0.05);
      expect(ticks.length).toBeLessThanOrEqual(5);
    }),
  );
});

test('a level outside the axis stays inside the plot', () => {
  const { plot, scaleY } = layOutLineChart({
    width: 300,
    height: 150,
    xAxis: createBandAxis(),
    yAxis: createLevelAxis([20, 100]),
    series: [],
  });
  expect([scaleY(-5), scaleY(125)]).toEqual([plot.bottom, plot.top]);
});

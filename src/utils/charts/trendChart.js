import { NOISE_LIMITS } from '../acoustics/noiseLimits';
import { clampValue } from '../statistics';
import { createLevelAxis, layOutLineChart } from './lineChart';

const TREND_DURATION_SEC = 60;
// Keeps the limits off the edges of the plot.
const LIMIT_MARGIN_DB = 5;

const TIME_AXIS = {
  min: -TREND_DURATION_SEC,
  max: 0,
  ticks: [
    { value: -TREND_DURATION_SEC, label: '60 s ago', anchor: 'start' },
    { value: -TREND_DURATION_SEC / 2, label: '30 s' },
    { value: 0, label: 'Now', anchor: 'end' },
  ],
};

// A sample from the first second averages less than 1 s, and could lie outside the run's Min and Max.
function getSettledSamples(trend) {
  return trend.filter(({ t }) => t >= 1);
}

/** Returns the LineChart series of the two limits of `period`. */
export function createLimitSeries(period) {
  const { quietMaxDb, moderateMaxDb } = NOISE_LIMITS[period];
  return [
    { levelDb: quietMaxDb, color: 'warning', dashPattern: '1 5' },
    { levelDb: moderateMaxDb, color: 'danger', dashPattern: '6 5' },
  ].map(({ levelDb, ...style }) => ({
    ...style,
    label: String(levelDb),
    strokeWidth: 1.25,
    points: [TIME_AXIS.min, TIME_AXIS.max].map((x) => ({ x, y: levelDb })),
  }));
}

/**
 * Returns the axes and the calibrated `points` of the meter's raw `trend`, with the latest at x = 0.
 * `selectedPoint` is the point of the sample at `selectedTimeSec`, if the trend still has it.
 */
export function createTrendChartData({ trend, period, calibrationOffsetDb, selectedTimeSec }) {
  const { quietMaxDb, moderateMaxDb } = NOISE_LIMITS[period];
  const samples = getSettledSamples(trend);
  const points = samples.map(({ t, dbA }) => ({
    x: t - samples[samples.length - 1].t,
    y: dbA + calibrationOffsetDb,
  }));
  return {
    xAxis: TIME_AXIS,
    yAxis: createLevelAxis([
      quietMaxDb - 2 * LIMIT_MARGIN_DB,
      moderateMaxDb + LIMIT_MARGIN_DB,
      ...points.map(({ y }) => y),
    ]),
    points,
    selectedPoint: points[samples.findIndex(({ t }) => t === selectedTimeSec)],
  };
}

/** Returns the time of the `trend` sample nearest to `touchX` in a chart that is `width` wide. */
export function findTouchedTimeSec({ trend, touchX, width }) {
  const samples = getSettledSamples(trend);
  if (samples.length === 0) return null;
  const axes = { xAxis: TIME_AXIS, yAxis: TIME_AXIS };
  const { plot } = layOutLineChart({ ...axes, width, height: 0, series: [] });
  const fraction = clampValue((plot.right - touchX) / (plot.right - plot.left), 0, 1);
  const timeSec = samples[samples.length - 1].t - fraction * TREND_DURATION_SEC;
  return samples.reduce((nearest, sample) =>
    Math.abs(sample.t - timeSec) < Math.abs(nearest.t - timeSec) ? sample : nearest,
  ).t;
}

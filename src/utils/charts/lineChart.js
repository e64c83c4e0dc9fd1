import { OCTAVE_CENTRES_HZ } from '../acoustics/bands';
import { clampValue } from '../statistics';
import { formatFrequency, formatNumber } from '../wording/format';

const PLOT_INSETS = { left: 30, right: 12, top: 8, bottom: 24 };
const LEVEL_TICK_STEPS_DB = [5, 10, 20, 40, 80];
const MAX_LEVEL_INTERVAL_COUNT = 4;
const MIN_LEVEL_SPAN_DB = 10;

// A band this far under the loudest is inaudible beside it, and is drawn at the chart's floor.
const MAX_BAND_SPAN_DB = 50;

export const CHART_LABEL_FONT_SIZE = 11;

/** Returns a level axis `{ min, max, ticks }` with round ticks that covers `levelsDb`. */
export function createLevelAxis(levelsDb) {
  const lowestDb = Math.min(...levelsDb);
  const highestDb = Math.max(...levelsDb, lowestDb + MIN_LEVEL_SPAN_DB);
  const countIntervals = (step) => Math.ceil(highestDb / step) - Math.floor(lowestDb / step);
  const stepDb =
    LEVEL_TICK_STEPS_DB.find((step) => countIntervals(step) <= MAX_LEVEL_INTERVAL_COUNT) ??
    Math.ceil(highestDb - lowestDb);
  const min = Math.floor(lowestDb / stepDb) * stepDb;
  const values = Array.from(
    { length: countIntervals(stepDb) + 1 },
    (_, index) => min + index * stepDb,
  );
  return {
    min,
    max: values[values.length - 1],
    ticks: values.map((value) => ({ value, label: formatNumber(value) })),
  };
}

/** Returns an axis whose values are the indexes of `centresHz`. */
export function createBandAxis(centresHz = OCTAVE_CENTRES_HZ) {
  return {
    min: 0,
    max: Math.max(centresHz.length - 1, 1),
    ticks: centresHz.map((centreHz, index) => ({ value: index, label: formatFrequency(centreHz) })),
  };
}

/** Returns the axes and series of a chart of octave levels, from series that have `bands`. */
export function createBandChartData(bandSeries) {
  const levelsDb = bandSeries.flatMap(({ bands }) => bands);
  const floorDb = Math.max(...levelsDb) - MAX_BAND_SPAN_DB;
  return {
    xAxis: createBandAxis(),
    yAxis: createLevelAxis(levelsDb.map((levelDb) => Math.max(levelDb, floorDb))),
    series: bandSeries.map(({ bands, ...series }) => ({
      ...series,
      points: bands.map((levelDb, index) => ({ x: index, y: levelDb })),
    })),
  };
}

function createScale({ min, max }, startPosition, endPosition) {
  return (value) =>
    startPosition + clampValue((value - min) / (max - min), 0, 1) * (endPosition - startPosition);
}

/**
 * Lays a line chart out in SVG coordinates, for the screens and the report alike. An axis is
 * `{ min, max, ticks: [{ value, label }] }`; a series has `points: [{ x, y }]`, which are
 * clamped to the axes.
 */
export function layOutLineChart({ width, height, xAxis, yAxis, series }) {
  const plot = {
    left: PLOT_INSETS.left,
    right: width - PLOT_INSETS.right,
    top: PLOT_INSETS.top,
    bottom: height - PLOT_INSETS.bottom,
  };
  const scaleX = createScale(xAxis, plot.left, plot.right);
  const scaleY = createScale(yAxis, plot.bottom, plot.top);
  return {
    plot,
    scaleX,
    scaleY,
    xLabels: xAxis.ticks.map(({ value, label, anchor = 'middle' }) => ({
      label,
      anchor,
      x: scaleX(value),
      y: height - 5,
    })),
    yLabels: yAxis.ticks.map(({ value, label }) => ({
      label,
      anchor: 'end',
      x: plot.left - 8,
      y: scaleY(value) + 4,
    })),
    gridPath: yAxis.ticks
      .map(({ value }) => `M${plot.left} ${scaleY(value)}H${plot.right}`)
      .join(''),
    lines: series.map((item) => ({
      ...item,
      path: item.points
        .map(
          ({ x, y }, index) =>
            `${index ? 'L' : 'M'}${scaleX(x).toFixed(1)} ${scaleY(y).toFixed(1)}`,
        )
        .join(''),
    })),
  };
}

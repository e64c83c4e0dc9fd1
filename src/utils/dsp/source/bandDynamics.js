import {
  getCorrelation,
  getDifferences,
  getLogChange,
  getMoments,
  getMovingMeans,
  subtractSeries,
  sumProducts,
} from './series';

const BANDS_PER_OCTAVE = 3;
// In frames. The moving mean is an octave's trend, and the remainder its residual.
const TREND_RADIUS = 4;

/** Appends how each band moves. `bandSeries` and `levels` are zero-mean logarithms per frame. */
export function appendBandDynamics(bandSeries, levels, features) {
  const levelChanges = getDifferences(levels, 1);
  for (const values of bandSeries) {
    const { logSpread, skewness } = getMoments(values);
    const correlation = getCorrelation(getDifferences(values, 1), levelChanges);
    features.push(
      logSpread,
      skewness,
      getLogChange(values, 1),
      getLogChange(values, 4),
      correlation,
    );
  }

  const octaves = [];
  for (let band = 0; band < bandSeries.length; band += BANDS_PER_OCTAVE) {
    const octave = splitOctave(bandSeries.slice(band, band + BANDS_PER_OCTAVE));
    appendOctaveFeatures(octave, features);
    for (const { trend, residual } of octaves.slice(-2)) {
      features.push(getCorrelation(trend, octave.trend), getCorrelation(residual, octave.residual));
    }
    octaves.push(octave);
  }
}

function splitOctave([low, middle, high]) {
  const values = new Float64Array(low.length);
  for (let index = 0; index < values.length; index++) {
    values[index] = (low[index] + middle[index] + high[index]) / BANDS_PER_OCTAVE;
  }
  const trend = getMovingMeans(values, TREND_RADIUS);
  return { trend, residual: subtractSeries(values, trend) };
}

function appendOctaveFeatures({ trend, residual }, features) {
  const { length } = residual;
  const thirdLength = Math.round(length / 3);
  const residualLogSpread = getMoments(residual).logSpread;
  const squares = residual.map((value) => value * value);
  features.push(
    getMoments(trend).logSpread,
    getMoments(subtractSeries(trend, getMovingMeans(trend, 2 * TREND_RADIUS))).logSpread,
    getLogChange(trend, 2 * thirdLength),
    residualLogSpread,
    getCorrelation(residual.subarray(1), residual.subarray(0, length - 1)),
    // The logarithm of the kurtosis, which is high for drips and clatter.
    Math.log(sumProducts(squares, squares, 0, length) / length + 1e-8) - 4 * residualLogSpread,
  );
}

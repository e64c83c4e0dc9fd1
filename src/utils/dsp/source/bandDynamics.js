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
// In frames. Slower changes than this are a swell, and faster ones a flutter.
const SWELL_RADIUS = 4;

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
    for (const { swell, flutter } of octaves.slice(-2)) {
      features.push(getCorrelation(swell, octave.swell), getCorrelation(flutter, octave.flutter));
    }
    octaves.push(octave);
  }
}

function splitOctave([low, middle, high]) {
  const values = new Float64Array(low.length);
  for (let index = 0; index < values.length; index++) {
    values[index] = (low[index] + middle[index] + high[index]) / BANDS_PER_OCTAVE;
  }
  const swell = getMovingMeans(values, SWELL_RADIUS);
  return { swell, flutter: subtractSeries(values, swell) };
}

function appendOctaveFeatures({ swell, flutter }, features) {
  const { length } = flutter;
  const third = Math.round(length / 3);
  const flutterSpread = getMoments(flutter).logSpread;
  const squares = flutter.map((value) => value * value);
  features.push(
    getMoments(swell).logSpread,
    getMoments(subtractSeries(swell, getMovingMeans(swell, 2 * SWELL_RADIUS))).logSpread,
    getLogChange(swell, 2 * third),
    flutterSpread,
    getCorrelation(flutter.subarray(1), flutter.subarray(0, length - 1)),
    // The logarithm of the kurtosis, which is high for drips and clatter.
    Math.log(sumProducts(squares, squares, 0, length) / length + 1e-8) - 4 * flutterSpread,
  );
}

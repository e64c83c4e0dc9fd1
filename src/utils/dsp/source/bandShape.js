import { sumBandPower } from '../spectrum';
import { sumProducts } from './series';

// About a third of an octave apart. Some training clips hold nothing above 8 kHz.
const BAND_EDGES_HZ = [
  45, 90, 140, 200, 270, 350, 450, 570, 720, 900, 1130, 1420, 1790, 2250, 2830, 3560, 4480, 5640,
  7000,
];
export const SHAPE_BAND_COUNT = BAND_EDGES_HZ.length - 1;
export const SHAPE_COEFFICIENT_COUNT = 8;

// About −10 dB SPL, far under a microphone's noise. It keeps the logarithm of silence finite.
const MIN_BAND_POWER = 1e-12;

// Row k is the DCT-II basis vector k + 1; vector 0 would only repeat the level.
const COSINE_ROWS = Array.from({ length: SHAPE_COEFFICIENT_COUNT }, (_, row) =>
  Float64Array.from({ length: SHAPE_BAND_COUNT }, (__, band) =>
    Math.cos((Math.PI * (row + 1) * (band + 0.5)) / SHAPE_BAND_COUNT),
  ),
);

/**
 * Returns `measureShape(powerSpectrum)`, which gives the natural logarithms of a frame's power and
 * band powers, and the cosine coefficients of the latter, in a reused object.
 */
export function createBandShapeMeter(binWidthHz) {
  const logPowers = new Float64Array(SHAPE_BAND_COUNT);
  const coefficients = new Float64Array(SHAPE_COEFFICIENT_COUNT);
  const shape = { logTotalPower: 0, logPowers, coefficients };

  function measureShape(powerSpectrum) {
    let totalPower = 0;
    for (let band = 0; band < SHAPE_BAND_COUNT; band++) {
      const power =
        MIN_BAND_POWER +
        sumBandPower(powerSpectrum, binWidthHz, BAND_EDGES_HZ[band], BAND_EDGES_HZ[band + 1]);
      logPowers[band] = Math.log(power);
      totalPower += power;
    }
    shape.logTotalPower = Math.log(totalPower);
    for (let row = 0; row < SHAPE_COEFFICIENT_COUNT; row++) {
      coefficients[row] = sumProducts(COSINE_ROWS[row], logPowers, 0, SHAPE_BAND_COUNT);
    }
    return shape;
  }

  return { measureShape };
}

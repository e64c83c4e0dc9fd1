import { convertDbToPower, convertPowerToDb } from '../../src/utils/acoustics/decibels';
import { createRandom } from './random';

// Cars this far outside the requested span still add to its level.
const MARGIN_SEC = 40;

/**
 * Returns `getLevelDb(timeSec)` of cars that arrive as a Poisson process over a steady
 * background. Each is a point source on a straight road, whose power falls to half `halfWidthSec`
 * from its peak. The defaults make two 10 s readings differ by about 7 dB (one standard deviation).
 */
export function createTrafficEnvelope({
  durationSec,
  seed,
  carsPerMinute = 6,
  peakDb = 60,
  backgroundDb = 40,
  halfWidthSec = 1,
}) {
  const { getUniform, getGaussian, getExponential } = createRandom(seed);
  const getIntervalSec = () => getExponential(60 / carsPerMinute);
  const cars = [];
  for (
    let peakSec = getIntervalSec() - MARGIN_SEC;
    peakSec < durationSec + MARGIN_SEC;
    peakSec += getIntervalSec()
  ) {
    const peakPower = convertDbToPower(peakDb + 3 * getGaussian());
    cars.push({ peakSec, peakPower, widthSec: halfWidthSec * getUniform(0.7, 1.3) });
  }

  return function getLevelDb(timeSec) {
    let power = convertDbToPower(backgroundDb);
    for (const { peakSec, peakPower, widthSec } of cars) {
      const distance = (timeSec - peakSec) / widthSec;
      power += peakPower / (1 + distance * distance);
    }
    return convertPowerToDb(power);
  };
}

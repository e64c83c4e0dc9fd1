import { convertDbToPower, convertPowerToDb } from '../../acoustics/decibels';
import { getMeanPower } from './envelope';
import { fitLine } from './lineFit';

// ISO 3382 T20: the line from 5 to 25 dB under the total energy, extrapolated to 60 dB.
const FIT_START_DB = -5;
const FIT_END_DB = -25;
const REVERBERATION_DB = 60;
const MIN_FIT_BLOCKS = 5;
// This bounds the extrapolation of a tail that hardly falls.
const MAX_CURVE_BLOCKS = 2500;

// The measurement has under 1% of the weight once the tail's line is this far under the floor.
const MIN_FLOOR_RATIO = convertDbToPower(-10);

/**
 * Returns `{ powers, remainingEnergy }`: the decay's power in each block, and the energy after the last.
 * A power is a Wiener estimate. It is the measurement less the background where the decay is well
 * above the floor, and passes into the tail's line as the decay sinks under it.
 */
function estimateDecayPowers(envelope, { tail, backgroundPower }) {
  const blockRatio = convertDbToPower(tail.slopeDbPerBlock);
  const getLinePower = (index) => tail.endPower * blockRatio ** (index + 0.5 - tail.endIndex);
  const powers = [];
  for (let index = 0; index < envelope.length - 1; index++) {
    const linePower = getLinePower(index);
    if (index > tail.endIndex && linePower < MIN_FLOOR_RATIO * tail.floorPower) break;
    const measuredPower = getMeanPower(envelope, index, index + 1) - backgroundPower;
    const weight = (linePower / (linePower + tail.floorPower)) ** 2;
    powers.push(
      index < tail.directEndIndex
        ? measuredPower
        : linePower + weight * (measuredPower - linePower),
    );
  }
  return { powers, remainingEnergy: getLinePower(powers.length) / (1 - blockRatio) };
}

/**
 * Returns the Schroeder curve of `envelope`: for each block, the energy still to come, in dB
 * relative to the total. It follows the tail's line to the end of the T20 range.
 */
export function getEnergyDecayCurve(envelope, { tail, backgroundPower }) {
  const { powers, remainingEnergy } = estimateDecayPowers(envelope, { tail, backgroundPower });
  const energies = [...powers, remainingEnergy];
  for (let index = powers.length - 1; index >= 0; index--) energies[index] += energies[index + 1];
  const curveDb = energies.map((energy) => convertPowerToDb(energy / energies[0]));
  while (curveDb[curveDb.length - 1] >= FIT_END_DB && curveDb.length < MAX_CURVE_BLOCKS) {
    curveDb.push(curveDb[curveDb.length - 1] + tail.slopeDbPerBlock);
  }
  return curveDb;
}

/** Returns the T20 of `curveDb` in blocks, or null if the curve has no such range to fit. */
export function fitT20Blocks(curveDb) {
  const startIndex = curveDb.findIndex((levelDb) => levelDb <= FIT_START_DB);
  const endIndex = curveDb.findIndex((levelDb) => levelDb < FIT_END_DB);
  if (endIndex - startIndex < MIN_FIT_BLOCKS) return null;
  const { slope } = fitLine(curveDb.slice(startIndex, endIndex));
  return slope < 0 ? -REVERBERATION_DB / slope : null;
}

// Both spreads are standard deviations of a log ratio, measured on the 47 responses of Conner's
// library. One clap's octave mean scatters by this much at 1 s, and in proportion to 1 / sqrt(RT60).
const CLAP_SPREAD = 0.033;
// A room's A-weighted T20 differs from its octave mean by this much.
const ROOM_SPREAD = 0.14;
// The difference is taken as Student-t distributed, so a room whose treble decays very differently
// from its octaves is hardly moved.
const DEGREES_OF_FREEDOM = 3;

/**
 * Returns `octaveMeanSec` moved towards `wideBandSec` by inverse-variance weighting. An octave of a
 * short decay holds few independent samples, and the wide band holds many more.
 */
export function shrinkToWideBand(octaveMeanSec, wideBandSec) {
  const logRatio = Math.log(wideBandSec / octaveMeanSec);
  const clapVariance = CLAP_SPREAD ** 2 / octaveMeanSec;
  const roomVariance =
    (DEGREES_OF_FREEDOM * ROOM_SPREAD ** 2 + logRatio ** 2) / (DEGREES_OF_FREEDOM + 1);
  return octaveMeanSec * Math.exp((logRatio * clapVariance) / (clapVariance + roomVariance));
}

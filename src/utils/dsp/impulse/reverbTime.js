import { convertDbToPower, convertPowerToDb } from '../../acoustics/decibels';
import { fitLine } from './lineFit';

// ISO 3382 T20: the line from 5 to 25 dB under the total energy, extrapolated to 60 dB.
const FIT_START_DB = -5;
const FIT_END_DB = -25;
const REVERBERATION_DB = 60;
const MIN_FIT_BLOCKS = 5;
// This bounds the extrapolation of a tail that hardly falls.
const MAX_CURVE_BLOCKS = 2500;

/**
 * Returns the Schroeder curve of `envelope`: for each block, the energy still to come, in dB
 * relative to the total. The background is subtracted. From `tail.endIndex` on, the tail's line
 * replaces the measurement, and the curve follows it to the end of the T20 range.
 */
export function getEnergyDecayCurve(envelope, { tail, backgroundPower }) {
  const { endIndex, endPower, slopeDbPerBlock } = tail;
  const tailEnergy = endPower / -Math.log(convertDbToPower(slopeDbPerBlock));
  const getRemainingEnergy = (index) =>
    envelope[endIndex] - envelope[index] - backgroundPower * (endIndex - index) + tailEnergy;
  const totalEnergy = getRemainingEnergy(0);
  const curveDb = Array.from({ length: endIndex + 1 }, (_, index) =>
    convertPowerToDb(getRemainingEnergy(index) / totalEnergy),
  );
  while (curveDb[curveDb.length - 1] >= FIT_END_DB && curveDb.length < MAX_CURVE_BLOCKS) {
    curveDb.push(curveDb[curveDb.length - 1] + slopeDbPerBlock);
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

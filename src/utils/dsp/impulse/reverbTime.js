import { convertDbToPower, convertPowerToDb } from '../../acoustics/decibels';
import { fitLine } from './lineFit';

// ISO 3382 T20: the line from 5 to 25 dB under the total energy, extrapolated to 60 dB.
const FIT_START_DB = -5;
const FIT_RANGE_DB = 20;
const REVERBERATION_DB = 60;
const MIN_FIT_BLOCKS = 5;

/**
 * Returns the Schroeder curve from `startIndex` to the end of `tail`: for each block, the energy
 * still to come in dB relative to the total. The background is subtracted, and the energy that
 * `tail` extrapolates beyond its end is added.
 */
export function getEnergyDecayCurve(envelope, { startIndex, tail, backgroundPower }) {
  const { endIndex, endPower, slopeDbPerBlock } = tail;
  const tailEnergy = endPower / -Math.log(convertDbToPower(slopeDbPerBlock));
  const getRemainingEnergy = (index) =>
    envelope[endIndex] - envelope[index] - backgroundPower * (endIndex - index) + tailEnergy;
  const totalEnergy = getRemainingEnergy(startIndex);
  return Array.from({ length: endIndex - startIndex + 1 }, (_, offset) =>
    convertPowerToDb(getRemainingEnergy(startIndex + offset) / totalEnergy),
  );
}

/**
 * Returns the T20 of `curveDb` in blocks, or null if the fall is too sudden to fit. The fit starts
 * no earlier than `firstIndex`. Past its end, the curve continues at `slopeDbPerBlock`.
 */
export function fitT20Blocks(curveDb, { firstIndex, slopeDbPerBlock }) {
  const lastIndex = curveDb.length - 1;
  const getLevelDb = (index) =>
    index <= lastIndex
      ? curveDb[index]
      : curveDb[lastIndex] + (index - lastIndex) * slopeDbPerBlock;
  const topDb = Math.min(FIT_START_DB, getLevelDb(firstIndex));
  const levelsDb = [];
  for (let index = firstIndex; getLevelDb(index) >= topDb - FIT_RANGE_DB; index++) {
    if (getLevelDb(index) <= topDb || levelsDb.length > 0) levelsDb.push(getLevelDb(index));
  }
  if (levelsDb.length < MIN_FIT_BLOCKS) return null;
  return -REVERBERATION_DB / fitLine(levelsDb).slope;
}

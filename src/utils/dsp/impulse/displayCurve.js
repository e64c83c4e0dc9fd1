import { convertPowerToDb, roundDb } from '../../acoustics/decibels';
import { BLOCK_MS, getMeanPower, WINDOW_BLOCKS } from './envelope';

const MAX_POINT_COUNT = 100;
const MIN_LEVEL_DB = -60;

/** Returns `{ stepMs, levelsDb }`: a range of `envelope` relative to its peak, for a chart. */
export function getDisplayCurve(envelope, { startIndex, endIndex }) {
  const stepBlocks = Math.ceil((endIndex - startIndex) / MAX_POINT_COUNT);
  const windowBlocks = Math.max(stepBlocks, WINDOW_BLOCKS);
  const levelsDb = [];
  for (let index = startIndex; index + windowBlocks <= endIndex; index += stepBlocks) {
    levelsDb.push(convertPowerToDb(getMeanPower(envelope, index, index + windowBlocks)));
  }
  const peakDb = Math.max(...levelsDb);
  return {
    stepMs: stepBlocks * BLOCK_MS,
    levelsDb: levelsDb.map((levelDb) => roundDb(Math.max(levelDb - peakDb, MIN_LEVEL_DB))),
  };
}

import { MICROPHONE_FLOOR_DB } from '../dsp/constants';
import { roundDb } from './decibels';

export const CALIBRATION_DURATION_SEC = 5;

// The reference meter is read by eye, so a wider range of 1 s levels leaves no single value to read.
const MAX_SECOND_LEVEL_RANGE_DB = 2;
// Closer to the floor, the microphone's own noise would be taken for part of the sound.
const MIN_CALIBRATION_LEVEL_DB = MICROPHONE_FLOOR_DB + 5;

/** Returns "overloaded", "unsteady" or "tooQuiet" for an unusable position `reading`, or null. */
export function findCalibrationFault({ laeqDb, secondLevelsDb, isDisturbed, isOverloaded }) {
  if (isOverloaded) return 'overloaded';
  const rangeDb = Math.max(...secondLevelsDb) - Math.min(...secondLevelsDb);
  if (isDisturbed || rangeDb > MAX_SECOND_LEVEL_RANGE_DB) return 'unsteady';
  return laeqDb < MIN_CALIBRATION_LEVEL_DB ? 'tooQuiet' : null;
}

export function calculateCalibrationOffsetDb({ referenceDb, rawLevelDb }) {
  return roundDb(referenceDb - rawLevelDb);
}

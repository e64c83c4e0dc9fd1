import { sumLevelsDb } from '../acoustics/decibels';
import { getMean, getMedian } from '../statistics';

// A bump on the microphone and a gap at the player's loop point are shorter than these.
const MAX_CLIPPED_SEC = 2;
const MAX_DROPOUT_SEC = 3;

// The tones plainly dominate a frame at this many times the noise. A frame where they do not is a
// dropout if it also has under a tenth of their usual power.
const CLEAR_SIGNAL_TO_NOISE_RATIO = 5;
const DROPOUT_POWER_RATIO = 0.1;
const MIN_CLEAR_FRAME_COUNT = 4;

// Under this raw level, even a wall at the legal minimum hides the signal in a quiet room's noise.
const MIN_SOURCE_LEVEL_DB = 55;
export const MIN_SOURCE_BAND_COUNT = 3;

// A band this far under the strongest is one that the speaker cannot produce.
const MAX_SOURCE_BAND_RANGE_DB = 25;

/** Returns the signal of one frame, as `{ tonePower, isClear }`, from its `bandPowers`. */
export function summarizeFrame(bandPowers) {
  const clearBands = bandPowers.filter(
    ({ tonePower, noisePower }) => tonePower > CLEAR_SIGNAL_TO_NOISE_RATIO * noisePower,
  );
  return {
    tonePower: getMean(bandPowers.map((band) => band.tonePower)),
    isClear: clearBands.length > 1,
  };
}

/** Returns the `usableFrames`, neither clipped nor a dropout, or `errorCode` if too many are. */
export function selectUsableFrames(frames, hopSec) {
  const unclippedFrames = frames.filter((frame) => !frame.isClipped);
  const clippedCount = frames.length - unclippedFrames.length;
  if (clippedCount * hopSec > MAX_CLIPPED_SEC) return { errorCode: 'clipped' };

  const clearPowers = unclippedFrames
    .filter((frame) => frame.isClear)
    .map((frame) => frame.tonePower);
  if (clearPowers.length < MIN_CLEAR_FRAME_COUNT) return { usableFrames: unclippedFrames };

  const minTonePower = DROPOUT_POWER_RATIO * getMedian(clearPowers);
  const isDropout = (frame) => !frame.isClear && frame.tonePower < minTonePower;
  let runLength = 0;
  for (const frame of unclippedFrames) {
    runLength = isDropout(frame) ? runLength + 1 : 0;
    if (runLength * hopSec > MAX_DROPOUT_SEC) return { errorCode: 'signalLost' };
  }
  return { usableFrames: unclippedFrames.filter((frame) => !isDropout(frame)) };
}

/**
 * Checks the source side's `toneBands`. Returns them with the bands that the speaker cannot
 * produce marked as not detected, or `{ errorCode: 'noSignal' | 'weakSignal' }`.
 */
export function checkSourceBands(toneBands) {
  const levelsDb = toneBands.filter((band) => band.isDetected).map((band) => band.levelDb);
  if (levelsDb.length === 0) return { errorCode: 'noSignal' };

  const minLevelDb = Math.max(...levelsDb) - MAX_SOURCE_BAND_RANGE_DB;
  const bandCount = levelsDb.filter((levelDb) => levelDb >= minLevelDb).length;
  if (bandCount < MIN_SOURCE_BAND_COUNT || sumLevelsDb(levelsDb) < MIN_SOURCE_LEVEL_DB) {
    return { errorCode: 'weakSignal' };
  }
  return {
    toneBands: toneBands.map((band) => ({
      ...band,
      isDetected: band.isDetected && band.levelDb >= minLevelDb,
    })),
  };
}

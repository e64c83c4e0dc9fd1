import { MICROPHONE_FLOOR_DB } from '../dsp/constants';
import { roundDb } from './decibels';
import {
  getDifferenceUncertaintyDb,
  isSourceVarying,
  summarizeLevelVariation,
} from './levelUncertainty';
import { hasPrediction } from './simulation';

export const STANDARD_READING_SEC = 10;
export const LONG_READING_SEC = 120;

/** Reduces a position reading to the fields that a verification stores. Levels stay raw. */
export function createVerificationReading(reading) {
  return {
    laeqDb: roundDb(reading.laeqDb),
    bands: reading.bands.map(roundDb),
    durationSec: Math.round(reading.durationSec),
    calibrationOffsetDb: reading.calibrationOffsetDb,
    ...summarizeLevelVariation(reading.secondLevelsDb),
  };
}

/**
 * Returns the duration that the next reading needs, given earlier verification `readings` of the
 * same room. One steady reading proves little, because it can fall in a gap between cars.
 */
export function getRecommendedDurationSec(readings) {
  const needsLongReading = readings.some(
    (reading) => isSourceVarying(reading) || reading.durationSec >= LONG_READING_SEC,
  );
  return needsLongReading ? LONG_READING_SEC : STANDARD_READING_SEC;
}

/** Returns the raw levels of two verification readings, their drop and its 95% uncertainty. */
export function compareReadings(before, after) {
  return {
    beforeDb: before.laeqDb,
    afterDb: after.laeqDb,
    actualDeltaDb: roundDb(before.laeqDb - after.laeqDb),
    uncertaintyDb: getDifferenceUncertaintyDb(before, after),
  };
}

/** Returns the fields of a waiting verification of `item`, whose Before is the original reading. */
export function createVerificationFields(item, readings) {
  const reading = readings[item.position];
  const before = reading ? createVerificationReading(reading) : null;
  return {
    countermeasureId: item.countermeasureId,
    position: item.position,
    predictedDeltaDb: hasPrediction(item) ? item.predictedDeltaDb : null,
    isBeforeOriginal: before !== null,
    before,
    after: null,
    beforeDb: before?.laeqDb ?? null,
    afterDb: null,
    actualDeltaDb: null,
    uncertaintyDb: null,
  };
}

/** Returns `verification` with `reading` as its `phase` ("before" or "after"). */
export function applyReading(verification, phase, reading) {
  return phase === 'before'
    ? { ...verification, before: reading, beforeDb: reading.laeqDb, isBeforeOriginal: false }
    : { ...verification, after: reading, ...compareReadings(verification.before, reading) };
}

/** Returns the recommended duration of a new Before. A recorded one overrules the diagnosis. */
export function getBeforeDurationSec({ before, isBeforeOriginal }, diagnosisReadings) {
  return getRecommendedDurationSec(
    before && !isBeforeOriginal
      ? [before]
      : Object.values(diagnosisReadings).map(createVerificationReading),
  );
}

/** Returns whether Before is too short for a source that varies. */
export function needsLongerBefore(verification, diagnosisReadings) {
  const { before } = verification;
  return (
    before !== null && getBeforeDurationSec(verification, diagnosisReadings) > before.durationSec
  );
}

/** Returns whether a longer After could settle an inconclusive `verification`. */
export function needsLongerAfter(verification) {
  const { before, after } = verification;
  return (
    getVerdict(verification) === 'inconclusive' &&
    getRecommendedDurationSec([before, after]) > after.durationSec
  );
}

/** Returns "improved", "worse" or "inconclusive". */
export function getVerdict({ actualDeltaDb, uncertaintyDb }) {
  if (uncertaintyDb > Math.abs(actualDeltaDb)) return 'inconclusive';
  return actualDeltaDb > 0 ? 'improved' : 'worse';
}

/** Returns how much larger the actual drop is than the predicted one. */
export function getPredictionErrorDb({ actualDeltaDb, predictedDeltaDb }) {
  return roundDb(actualDeltaDb - predictedDeltaDb);
}

/** Returns whether the microphone's own noise may hide part of the drop. */
export function isAtMicrophoneFloor({ laeqDb }) {
  return laeqDb < MICROPHONE_FLOOR_DB;
}

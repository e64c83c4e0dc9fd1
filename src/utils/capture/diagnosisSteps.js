import { CLAP_DURATION_SEC, createClapAnalyzer } from '../dsp/clapAnalyzer';
import { getDisturbanceThresholdDb } from '../dsp/disturbance';
import { KNOCK_DURATION_SEC, createKnockAnalyzer } from '../dsp/knockAnalyzer';
import { POSITION_DURATION_SEC, createPositionAnalyzer } from '../dsp/positionAnalyzer';

const POSITION_STEP = {
  createAnalyzer: createPositionAnalyzer,
  isImpulse: false,
  maxDurationSec: POSITION_DURATION_SEC,
};

export const STEPS = {
  centre: POSITION_STEP,
  window: POSITION_STEP,
  neighbour: POSITION_STEP,
  knock: {
    createAnalyzer: createKnockAnalyzer,
    isImpulse: true,
    maxDurationSec: KNOCK_DURATION_SEC,
  },
  clap: { createAnalyzer: createClapAnalyzer, isImpulse: true, maxDurationSec: CLAP_DURATION_SEC },
  door: POSITION_STEP,
};

export const STEP_IDS = Object.keys(STEPS);

// Every step but the last, Door, which is optional.
export const REQUIRED_STEP_COUNT = STEP_IDS.length - 1;

// After this many failed attempts a step offers "not measured".
export const MAX_FAILED_ATTEMPT_COUNT = 2;

/** Returns an analyzer's `result`, or a failure if the reading clipped and so reads too low. */
export function rejectOverloadedReading(result) {
  return result.isOverloaded ? { errorCode: 'overloaded' } : result;
}

/** Returns the reading to keep once the user has said where a disturbance came from. */
export function resolveDisturbance(result, { wasInRoom }) {
  if (!wasInRoom) return { ...result, isDisturbed: false };
  const thresholdDb = getDisturbanceThresholdDb(result.secondLevelsDb);
  const secondLevelsDb = result.secondLevelsDb.filter((levelDb) => levelDb <= thresholdDb);
  // A verification needs two 1 s levels to estimate how much the reading varies.
  if (!result.undisturbed || secondLevelsDb.length < 2) return { errorCode: 'tooDisturbed' };
  return { ...result.undisturbed, isDisturbed: false, secondLevelsDb };
}

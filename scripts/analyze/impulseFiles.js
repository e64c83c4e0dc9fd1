import { createClapAnalyzer } from '../../src/utils/dsp/clapAnalyzer';
import { createKnockAnalyzer, REQUESTED_KNOCK_COUNT } from '../../src/utils/dsp/knockAnalyzer';
import { runAnalyzer } from '../support/runAnalyzer';

// A file that was trimmed to its sound has no lead-in. It is measured again from its start if it
// fails with one, and `isLeadInIncluded` says so.
function measureImpulses(createAnalyzer, recording, { fullScaleDb, canReplace }) {
  const measureAfterLeadIn = (leadInSec) => {
    const options = { fullScaleDb, leadInSec, allowsDigitalSilence: true };
    const { decayCurve, ...result } = runAnalyzer(createAnalyzer, recording, options);
    return result;
  };
  const result = measureAfterLeadIn(undefined);
  if (!result.errorCode) return result;
  const wholeFileResult = measureAfterLeadIn(0);
  return canReplace(result, wholeFileResult)
    ? { ...wholeFileResult, isLeadInIncluded: true }
    : result;
}

/** Returns the knock result of `recording`, without its chart. `valid` is always present. */
export function measureKnockRecording(recording, { fullScaleDb }) {
  // A tap on the screen and one knock are not a series.
  const canReplace = (_, { knockCount }) => knockCount >= REQUESTED_KNOCK_COUNT;
  const result = measureImpulses(createKnockAnalyzer, recording, { fullScaleDb, canReplace });
  return { valid: false, peakDb: null, decayMs: null, lowBandRatio: null, ...result };
}

/** Returns the clap result of `recording`, without its chart. `rt60Sec` is always present. */
export function measureClapRecording(recording, { fullScaleDb }) {
  // If anything follows the lead-in, the sound inside it may be a tap on the screen.
  const canReplace = ({ errorCode }, { rt60Sec }) => errorCode === 'noClap' && rt60Sec !== null;
  const result = measureImpulses(createClapAnalyzer, recording, { fullScaleDb, canReplace });
  return { rt60Sec: null, ...result };
}

import { roundDb } from '../acoustics/decibels';
import { getMedian } from '../statistics';
import { getDisplayCurve } from './impulse/displayCurve';
import { countBlocks } from './impulse/envelope';
import { createImpulseAnalyzer } from './impulse/impulseAnalyzer';
import { createAttackMeter } from './impulse/knockAttack';
import { findKnocks } from './impulse/knockSeries';

export const KNOCK_DURATION_SEC = 8;
// `band` is the 125 to 500 Hz octaves, and `low` the 63 to 250 Hz octaves.
const BANDS = { band: { lowHz: 88, highHz: 710 }, low: { lowHz: 45, highHz: 354 } };
export const REQUESTED_KNOCK_COUNT = 3;
const MIN_VALID_KNOCK_COUNT = 2;
// Among many rejected sounds, a few pass every check by chance.
const MIN_VALID_SHARE = 0.4;
// A knock agrees with the median decay if neither exceeds the other by this ratio and margin.
const AGREEMENT = { ratio: 1.25, marginMs: 5 };
const MIN_CURVE_MS = 200;
// Where failures are equally frequent, the earlier one is reported.
const FAILURE_CODES = ['clipped', 'gated', 'tooSoft', 'unclearDecay'];

function getFailureCode(knocks) {
  if (knocks.length === 0) return 'noKnock';
  const counts = FAILURE_CODES.map(
    (code) => knocks.filter(({ errorCode }) => errorCode === code).length,
  );
  const maxCount = Math.max(...counts);
  return maxCount === 0 ? 'tooFewKnocks' : FAILURE_CODES[counts.indexOf(maxCount)];
}

function createFailedResult(knocks, errorCode) {
  const isHeard = knocks.length > 0;
  return {
    valid: false,
    peakDb: isHeard ? roundDb(getMedian(knocks.map(({ peakDb }) => peakDb))) : null,
    decayMs: null,
    lowBandRatio: isHeard ? getMedianLowBandRatio(knocks) : null,
    knockCount: knocks.length,
    errorCode,
    decayCurve: null,
  };
}

function getMedianLowBandRatio(knocks) {
  return Math.round(1000 * getMedian(knocks.map(({ lowBandRatio }) => lowBandRatio))) / 1000;
}

function isAgreeing(firstMs, secondMs) {
  const limitMs = AGREEMENT.ratio * Math.min(firstMs, secondMs) + AGREEMENT.marginMs;
  return Math.max(firstMs, secondMs) <= limitMs;
}

function combineKnocks(capture, knocks) {
  const validKnocks = knocks.filter(({ errorCode }) => !errorCode);
  if (validKnocks.length < MIN_VALID_KNOCK_COUNT) {
    return createFailedResult(knocks, getFailureCode(knocks));
  }
  const decayMs = getMedian(validKnocks.map((knock) => knock.decayMs));
  const agreeingKnocks = validKnocks.filter((knock) => isAgreeing(knock.decayMs, decayMs));
  if (agreeingKnocks.length < MIN_VALID_KNOCK_COUNT) {
    return createFailedResult(knocks, 'unclearDecay');
  }
  const unclippedCount = knocks.filter(({ errorCode }) => errorCode !== 'clipped').length;
  if (validKnocks.length < MIN_VALID_SHARE * unclippedCount) {
    return createFailedResult(knocks, getFailureCode(knocks));
  }

  const getDistanceMs = (knock) => Math.abs(knock.decayMs - decayMs);
  const [{ impulse }] = agreeingKnocks.sort((a, b) => getDistanceMs(a) - getDistanceMs(b));
  const curveEndIndex = impulse.peak.index + countBlocks(Math.max(2 * decayMs, MIN_CURVE_MS));
  return {
    valid: true,
    peakDb: roundDb(getMedian(validKnocks.map(({ peakDb }) => peakDb))),
    decayMs: Math.round(decayMs),
    lowBandRatio: getMedianLowBandRatio(validKnocks),
    knockCount: knocks.length,
    decayCurve: getDisplayCurve(capture.envelopes.band, {
      startIndex: impulse.peak.index,
      endIndex: Math.min(curveEndIndex, impulse.endIndex),
    }),
  };
}

function evaluateKnocks(capture, knocks) {
  const result = combineKnocks(capture, knocks);
  const validCount = knocks.filter(({ errorCode }) => !errorCode).length;
  const isSettled = knocks.every(({ settledIndex }) => settledIndex <= capture.blockCount);
  const liveKnocks = knocks
    .filter(({ isDecided }) => isDecided)
    .map(({ errorCode }) => ({ valid: !errorCode, errorCode }));
  return {
    result,
    liveFields: { knocks: liveKnocks },
    isFinal: result.valid && validCount >= REQUESTED_KNOCK_COUNT && isSettled,
  };
}

/**
 * Measures how fast knocks on a wall die away. It listens for up to 8 s after the lead-in, and ends
 * early once three valid knocks have decayed. `knockCount` counts every knock heard, valid or not.
 */
export function createKnockAnalyzer({ sampleRateHz, fullScaleDb, leadInSec }) {
  const measureAttack = createAttackMeter();
  return createImpulseAnalyzer({
    sampleRateHz,
    fullScaleDb,
    leadInSec,
    durationSec: KNOCK_DURATION_SEC,
    bands: BANDS,
    evaluateCapture: (capture) => evaluateKnocks(capture, findKnocks(capture, measureAttack)),
  });
}

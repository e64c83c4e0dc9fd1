import { estimateBackgroundPower } from './impulse/background';
import { measureClaps, OCTAVE_BANDS } from './impulse/clap';
import { getDisplayCurve } from './impulse/displayCurve';
import { countBlocks } from './impulse/envelope';
import { createImpulseAnalyzer } from './impulse/impulseAnalyzer';
import { findImpulses } from './impulse/onsets';

export const CLAP_DURATION_SEC = 5;
// An impulse this far under the loudest one is no clap.
const CLAP_LEVEL_RANGE_DB = 10;
// The capture continues this long after the decay, to measure the background there too.
const SETTLE_BLOCKS = countBlocks(700);

function findClaps(capture) {
  const { envelopes, blockCount, firstOnsetIndex } = capture;
  const backgroundPowers = Object.fromEntries(
    Object.entries(envelopes).map(([name, envelope]) => [
      name,
      estimateBackgroundPower(envelope, capture),
    ]),
  );
  const backgroundPower = backgroundPowers.aWeighted;
  const impulses = findImpulses(envelopes.aWeighted, { blockCount, backgroundPower })
    .filter(({ startIndex }) => startIndex >= firstOnsetIndex)
    .sort((first, second) => second.peak.power - first.peak.power);
  const loudImpulses = impulses.filter(
    ({ peak }) => peak.levelDb >= impulses[0].peak.levelDb - CLAP_LEVEL_RANGE_DB,
  );
  return measureClaps(capture, loudImpulses, backgroundPowers);
}

function evaluateCapture(capture) {
  const claps = findClaps(capture);
  const liveFields = { isClapHeard: claps.some(({ errorCode }) => errorCode !== 'tooSoft') };
  const clap = claps.find(({ errorCode }) => !errorCode);
  if (!clap) {
    const errorCode = claps[0]?.errorCode ?? 'noClap';
    const result = { rt60Sec: null, isApproximate: false, errorCode, decayCurve: null };
    return { result, liveFields, isFinal: false };
  }

  const { impulse, rt60Sec, isApproximate, decayEndIndex } = clap;
  const curveRange = { startIndex: impulse.peak.index, endIndex: decayEndIndex };
  const result = {
    rt60Sec: Math.round(1000 * rt60Sec) / 1000,
    isApproximate,
    decayCurve: getDisplayCurve(capture.envelopes.aWeighted, curveRange),
  };
  // After an approximate result the capture continues, so that a louder clap can replace it.
  const isFinal = !isApproximate && decayEndIndex + SETTLE_BLOCKS <= capture.blockCount;
  return { result, liveFields, isFinal };
}

/**
 * Measures the room's reverberation time from a clap. It listens for up to 5 s after the lead-in,
 * and ends early once a loud clap has died away.
 */
export function createClapAnalyzer({ sampleRateHz, fullScaleDb, leadInSec }) {
  return createImpulseAnalyzer({
    sampleRateHz,
    fullScaleDb,
    leadInSec,
    durationSec: CLAP_DURATION_SEC,
    bands: OCTAVE_BANDS,
    evaluateCapture,
  });
}

import { convertDbToPower, convertPowerToDb } from '../acoustics/decibels';
import { createCaptureWindow } from './captureWindow';
import { CLIPPING_AMPLITUDE } from './constants';
import { createFramer } from './framer';
import { createSpectrumAnalyzer } from './spectrum';
import { checkSourceBands, selectUsableFrames, summarizeFrame } from './testSignalFaults';
import { getBandPowers, measureToneBand } from './toneBand';
import { mapToneBins } from './toneBins';
import { getAWeightingDb } from './weighting';

export const SIDE_DURATION_SEC = 20;

// Bins of at most 1.7 Hz leave noise bins between the lowest tones, which are 8 to 14 Hz apart.
const MIN_FRAME_SEC = 0.6;

// The source side is checked after this many frames, about three seconds, which is also the least
// that gives a result.
const MIN_FRAME_COUNT = 7;

// A frame is clipped when more than this share of its samples is at the converter's limit.
const MAX_CLIPPED_SAMPLE_RATIO = 0.0005;

function countClippedSamples(samples) {
  let clippedCount = 0;
  for (let index = 0, length = samples.length; index < length; index++) {
    const sample = samples[index];
    if (sample >= CLIPPING_AMPLITUDE || sample <= -CLIPPING_AMPLITUDE) clippedCount++;
  }
  return clippedCount;
}

/**
 * Measures the test signal on one `side` ("source" or "receiver") of a partition.
 *
 * The result is `{ toneBands: [{ centreHz, levelDb, isDetected }] }` with unweighted raw levels, or
 * `{ errorCode }`: "tooShort", "clipped", "signalLost" and, on the source side, "noSignal" or
 * "weakSignal". The analyzer completes as soon as it finds a fault.
 */
export function createTestSignalAnalyzer({
  sampleRateHz,
  fullScaleDb,
  side,
  durationSec = SIDE_DURATION_SEC,
}) {
  const frameLength = 2 ** Math.ceil(Math.log2(MIN_FRAME_SEC * sampleRateHz));
  const hopLength = frameLength / 2;
  const binWidthHz = sampleRateHz / frameLength;
  const captureWindow = createCaptureWindow({ sampleRateHz, durationSec });
  const fullScalePower = convertDbToPower(fullScaleDb);
  const { bands, binCount } = mapToneBins(binWidthHz);
  const { computePowerSpectrum } = createSpectrumAnalyzer(frameLength);
  const aWeights = Float32Array.from({ length: binCount }, (_, bin) =>
    convertDbToPower(getAWeightingDb(bin * binWidthHz)),
  );
  const framer = createFramer({ frameLength, hopLength, onFrame: addFrame });
  const frames = [];
  let levelDb = null;
  let errorCode;

  function addFrame(samples) {
    if (errorCode) return;
    const powerSpectrum = computePowerSpectrum(samples);
    const spectrum = new Float32Array(binCount);
    let aWeightedPower = 0;
    for (let bin = 0; bin < binCount; bin++) {
      spectrum[bin] = powerSpectrum[bin] * fullScalePower;
      aWeightedPower += spectrum[bin] * aWeights[bin];
    }
    levelDb = convertPowerToDb(aWeightedPower);

    const bandPowers = bands.map((band) => getBandPowers(band, spectrum));
    const isClipped = countClippedSamples(samples) > MAX_CLIPPED_SAMPLE_RATIO * frameLength;
    frames.push({ spectrum, bandPowers, isClipped, ...summarizeFrame(bandPowers) });
    errorCode = (frames.length === MIN_FRAME_COUNT ? getResult() : selectFrames()).errorCode;
  }

  function selectFrames() {
    return selectUsableFrames(frames, hopLength / sampleRateHz);
  }

  function addSamples(samples) {
    framer.addSamples(captureWindow.selectSamples(samples));
  }

  function getLiveState() {
    const { progress, remainingSec, isComplete } = captureWindow.getProgress();
    return { levelDb, progress, remainingSec, isComplete: isComplete || errorCode !== undefined };
  }

  function getResult() {
    if (errorCode) return { errorCode };
    if (frames.length < MIN_FRAME_COUNT) return { errorCode: 'tooShort' };
    const selection = selectFrames();
    if (selection.errorCode) return selection;

    const toneBands = bands.map((band, index) =>
      measureToneBand(band, index, selection.usableFrames),
    );
    return side === 'source' ? checkSourceBands(toneBands) : { toneBands };
  }

  return { addSamples, getLiveState, getResult };
}

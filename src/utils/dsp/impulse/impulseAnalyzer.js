import { convertPowerToDb } from '../../acoustics/decibels';
import { LEAD_IN_SEC } from '../constants';
import { countBlocks, getMeanPower, WINDOW_BLOCKS } from './envelope';
import { createEnvelopeRecorder } from './envelopeRecorder';

const UPDATE_INTERVAL_SEC = 0.1;
const LIVE_LEVEL_BLOCKS = countBlocks(125);

/**
 * The analyzer that Knock and Clap share. It records envelopes for the lead-in and `durationSec`.
 * Every 100 ms of samples it calls `evaluateCapture(capture)`, which returns
 * `{ result, liveFields, isFinal }`; `isFinal` ends the capture early.
 * `capture.firstOnsetIndex` is the first block at which an impulse counts.
 */
export function createImpulseAnalyzer(options) {
  const { sampleRateHz, durationSec, leadInSec = LEAD_IN_SEC, evaluateCapture } = options;
  const recorder = createEnvelopeRecorder({ ...options, maxDurationSec: leadInSec + durationSec });
  const { maxSampleCount } = recorder;
  const updateLength = Math.round(UPDATE_INTERVAL_SEC * sampleRateHz);

  function evaluateRecording() {
    const capture = recorder.getCapture();
    const firstOnsetIndex = Math.floor(leadInSec / capture.blockSec) - WINDOW_BLOCKS;
    return evaluateCapture({ ...capture, firstOnsetIndex });
  }

  let evaluation = evaluateRecording();

  function isComplete() {
    return evaluation.isFinal || recorder.getSampleCount() === maxSampleCount;
  }

  // Evaluating at fixed sample counts makes the early end independent of the buffer length.
  function addSamples(samples) {
    let startIndex = 0;
    while (startIndex < samples.length && !isComplete()) {
      const sampleCount = recorder.getSampleCount();
      const dueLength = Math.min(
        updateLength - (sampleCount % updateLength),
        maxSampleCount - sampleCount,
      );
      const part = samples.subarray(startIndex, startIndex + dueLength);
      recorder.addSamples(part);
      startIndex += part.length;
      if (part.length === dueLength) evaluation = evaluateRecording();
    }
  }

  function getLiveLevelDb() {
    const { envelopes, blockCount } = recorder.getCapture();
    if (blockCount < LIVE_LEVEL_BLOCKS) return null;
    const startIndex = blockCount - LIVE_LEVEL_BLOCKS;
    return convertPowerToDb(getMeanPower(envelopes.aWeighted, startIndex, blockCount));
  }

  function getLiveState() {
    const remainingLength = isComplete() ? 0 : maxSampleCount - recorder.getSampleCount();
    return {
      levelDb: getLiveLevelDb(),
      progress: 1 - remainingLength / maxSampleCount,
      remainingSec: Math.min(remainingLength / sampleRateHz, durationSec),
      isComplete: isComplete(),
      ...evaluation.liveFields,
    };
  }

  function getResult() {
    return (isComplete() ? evaluation : evaluateRecording()).result;
  }

  return { addSamples, getLiveState, getResult };
}

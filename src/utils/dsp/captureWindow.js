import { LEAD_IN_SEC } from './constants';

/** Selects the `durationSec` of a capture that follow its lead-in, counting in samples. */
export function createCaptureWindow({ sampleRateHz, durationSec }) {
  const leadInLength = Math.round(LEAD_IN_SEC * sampleRateHz);
  const totalLength = leadInLength + Math.round(durationSec * sampleRateHz);
  let receivedLength = 0;

  /** Takes the next buffer and returns the part of it that lies in the window, possibly empty. */
  function selectSamples(samples) {
    const startIndex = Math.max(leadInLength - receivedLength, 0);
    const endIndex = Math.min(totalLength - receivedLength, samples.length);
    receivedLength += endIndex;
    return samples.subarray(startIndex, endIndex);
  }

  function getProgress() {
    return {
      progress: receivedLength / totalLength,
      remainingSec: Math.min((totalLength - receivedLength) / sampleRateHz, durationSec),
      isComplete: receivedLength === totalLength,
    };
  }

  return { selectSamples, getProgress };
}

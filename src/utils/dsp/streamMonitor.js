// A lower rate usually means that a Bluetooth headset has replaced the phone's microphone.
const MIN_SAMPLE_RATE_HZ = 32000;
const MAX_DIGITAL_SILENCE_SEC = 1;

/**
 * Finds faults in a stream before its buffers reach an analyzer.
 * `allowsDigitalSilence` is for Knock and Clap, whose analyzers treat zeros as a noise gate.
 */
export function createStreamMonitor({ allowsDigitalSilence = false } = {}) {
  let firstSampleRateHz = null;
  let zeroRunLength = 0;

  /** Returns "lowSampleRate", "sampleRateChanged", "invalidSamples", "digitalSilence" or null. */
  function findFault({ samples, sampleRateHz }) {
    if (!(sampleRateHz >= MIN_SAMPLE_RATE_HZ)) return 'lowSampleRate';
    firstSampleRateHz ??= sampleRateHz;
    if (sampleRateHz !== firstSampleRateHz) return 'sampleRateChanged';

    const maxZeroRunLength = allowsDigitalSilence
      ? Infinity
      : MAX_DIGITAL_SILENCE_SEC * sampleRateHz;
    let runLength = zeroRunLength;
    let sum = 0;
    for (let index = 0, sampleCount = samples.length; index < sampleCount; index++) {
      const sample = samples[index];
      sum += sample;
      if (sample !== 0) runLength = 0;
      else if (++runLength >= maxZeroRunLength) return 'digitalSilence';
    }
    zeroRunLength = runLength;
    // One NaN or Infinity makes the whole sum non-finite.
    return Number.isFinite(sum) ? null : 'invalidSamples';
  }

  return { findFault };
}

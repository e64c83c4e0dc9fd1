import { FULL_SCALE_DB } from '../../src/utils/dsp/constants';
import { createStreamMonitor } from '../../src/utils/dsp/streamMonitor';

// The microphone adapter delivers a buffer every 100 ms.
const BUFFER_SEC = 0.1;

/**
 * Feeds `recording` (`{ samples, sampleRateHz }`) through the stream monitor to a new analyzer, as
 * a capture does, until the analyzer is complete or the recording ends.
 * Returns the analyzer's result, or `{ errorCode }` for a stream fault.
 * `analyzerOptions` go to `createAnalyzer`.
 */
export function runAnalyzer(createAnalyzer, recording, options = {}) {
  const { allowsDigitalSilence, fullScaleDb = FULL_SCALE_DB, ...analyzerOptions } = options;
  const { samples, sampleRateHz } = recording;
  const streamMonitor = createStreamMonitor({ allowsDigitalSilence });
  // An analyzer cannot design its filters for a sample rate that the monitor refuses.
  const rateFault = streamMonitor.findFault({ samples: [], sampleRateHz });
  if (rateFault) return { errorCode: rateFault };

  const analyzer = createAnalyzer({ sampleRateHz, fullScaleDb, ...analyzerOptions });
  const bufferLength = Math.round(BUFFER_SEC * sampleRateHz);
  for (let offset = 0; offset < samples.length; offset += bufferLength) {
    const buffer = samples.subarray(offset, offset + bufferLength);
    const errorCode = streamMonitor.findFault({ samples: buffer, sampleRateHz });
    if (errorCode) return { errorCode };
    analyzer.addSamples(buffer);
    if (analyzer.getLiveState().isComplete) break;
  }
  return analyzer.getResult();
}

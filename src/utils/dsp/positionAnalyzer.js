import { getMean } from '../statistics';
import { createCaptureWindow } from './captureWindow';
import { getDisturbanceThresholdDb, getUndisturbedReading, INTERVAL_SEC } from './disturbance';
import { createLevelStream } from './levelStream';

export const POSITION_DURATION_SEC = 10;

/** Measures the level and octave bands at one position for `durationSec`, after the lead-in. */
export function createPositionAnalyzer({
  sampleRateHz,
  fullScaleDb,
  durationSec = POSITION_DURATION_SEC,
}) {
  const captureWindow = createCaptureWindow({ sampleRateHz, durationSec });
  const blockEnergies = [];
  const spans = [];
  const stream = createLevelStream({
    sampleRateHz,
    fullScaleDb,
    onBlock: (aEnergy) => blockEnergies.push(aEnergy),
    onSpan: ({ energy, bandEnergies }) => {
      const levelDb = stream.convertEnergyToDb(energy, stream.frameLength);
      spans.push({ levelDb, energy, bandEnergies: bandEnergies.slice() });
    },
  });

  function addSamples(samples) {
    stream.addSamples(captureWindow.selectSamples(samples));
  }

  function getMeasuredSec() {
    return stream.getSampleCount() / sampleRateHz;
  }

  function getBlockCount(timeSec) {
    return Math.floor((timeSec * sampleRateHz) / stream.blockLength);
  }

  function getLevelDb(startBlock, endBlock) {
    const meanEnergy = getMean(blockEnergies.slice(startBlock, endBlock));
    return stream.convertEnergyToDb(meanEnergy, stream.blockLength);
  }

  function getIntervalLevelsDb(intervalSec) {
    return Array.from({ length: Math.floor(getMeasuredSec() / intervalSec) }, (_, index) =>
      getLevelDb(getBlockCount(index * intervalSec), getBlockCount((index + 1) * intervalSec)),
    );
  }

  function getLiveState() {
    return {
      levelDb: blockEnergies.length > 0 ? getLevelDb(-getBlockCount(1)) : null,
      ...captureWindow.getProgress(),
    };
  }

  /** Returns the reading, or `{ errorCode: 'tooShort' }` if under 125 ms followed the lead-in. */
  function getResult() {
    const intervalLevelsDb = getIntervalLevelsDb(INTERVAL_SEC);
    if (intervalLevelsDb.length === 0) return { errorCode: 'tooShort' };

    const laeqDb = stream.getLaeqDb();
    const thresholdDb = getDisturbanceThresholdDb(intervalLevelsDb);
    return {
      laeqDb,
      bands: stream.getBands(),
      durationSec: getMeasuredSec(),
      isDisturbed: laeqDb > thresholdDb,
      isOverloaded: stream.hasClipped(),
      secondLevelsDb: getIntervalLevelsDb(1),
      undisturbed: getUndisturbedReading({ intervalLevelsDb, spans, thresholdDb }),
    };
  }

  return { addSamples, getLiveState, getResult };
}

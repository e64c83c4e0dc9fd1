import { OCTAVE_CENTRES_HZ } from '../acoustics/bands';
import { sumLevelsDb } from '../acoustics/decibels';
import { getMedian } from '../statistics';
import { createLevelStream } from './levelStream';

const WINDOW_SEC = 2;
// The 2 s median of a steady noise varies by a few tenths of a decibel.
const STEADY_RANGE_DB = 1.5;

/**
 * Measures one spot as the per-band medians of the quietest 2 s of a hold.
 *
 * The hold is complete as soon as 2 s are no louder than `loudLevelDb`. A louder hold is extended
 * until it has been steady for `steadySec`, because a leak stays and a passing sound does not.
 * It ends at `maxSec` in any case.
 */
export function createHoldAnalyzer({ sampleRateHz, fullScaleDb, loudLevelDb, steadySec, maxSec }) {
  const stream = createLevelStream({ sampleRateHz, fullScaleDb, onBlock() {}, onSpan: addSpan });
  const getSpanCount = (timeSec) => Math.round((timeSec * sampleRateHz) / stream.frameLength);
  const windowLength = getSpanCount(WINDOW_SEC);
  const steadyWindowCount = getSpanCount(steadySec) - windowLength + 1;
  const spanLevelsDbByBand = OCTAVE_CENTRES_HZ.map(() => []);
  const windowLevelsDb = [];
  let spanCount = 0;
  let quietestWindow = null;
  let isComplete = false;

  function getWindowBands() {
    return spanLevelsDbByBand.map((levelsDb) => getMedian(levelsDb.slice(-windowLength)));
  }

  function isSteady() {
    if (windowLevelsDb.length < steadyWindowCount) return false;
    const levelsDb = windowLevelsDb.slice(-steadyWindowCount);
    return Math.max(...levelsDb) - Math.min(...levelsDb) <= STEADY_RANGE_DB;
  }

  function addSpan({ bandEnergies }) {
    if (isComplete) return;
    bandEnergies.forEach((energy, bandIndex) => {
      spanLevelsDbByBand[bandIndex].push(stream.convertEnergyToDb(energy, stream.frameLength));
    });
    if (++spanCount < windowLength) return;

    const bands = getWindowBands();
    const levelDb = sumLevelsDb(bands);
    windowLevelsDb.push(levelDb);
    if (!quietestWindow || levelDb < quietestWindow.levelDb) quietestWindow = { bands, levelDb };
    isComplete = levelDb <= loudLevelDb || isSteady() || spanCount >= getSpanCount(maxSec);
  }

  /** `progress` runs over the first 2 s, and again over the expected length of an extension. */
  function getLiveState() {
    const isExtended = windowLevelsDb.length > 0 && !isComplete;
    return {
      levelDb: spanCount > 0 ? sumLevelsDb(getWindowBands()) : null,
      progress: isExtended
        ? Math.min(windowLevelsDb.length / steadyWindowCount, 0.95)
        : Math.min(spanCount / windowLength, 1),
      isExtended,
      isComplete,
    };
  }

  function getResult() {
    return quietestWindow ?? { errorCode: 'tooShort' };
  }

  return {
    addSamples: stream.addSamples,
    getLiveState,
    getResult,
    isComplete: () => isComplete,
  };
}

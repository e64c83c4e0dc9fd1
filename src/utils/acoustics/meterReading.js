import { MICROPHONE_FLOOR_DB } from '../dsp/constants';

const LEVEL_FIELD_NAMES = ['minDb', 'maxDb', 'laeqDb', 'lceqDb', 'lafMaxDb', 'l10Db', 'l90Db'];

/**
 * Returns what the meter displays for the analyzer's `liveState`, with `calibrationOffsetDb` added
 * to every level, or null before the first level. `headlineDb` is the current level while the meter
 * runs and the run's LAeq afterwards, so that a stopped meter never looks live.
 */
export function getMeterReading(liveState, { isRunning, calibrationOffsetDb }) {
  if (!liveState || liveState.levelDb === null) return null;
  const addOffset = (levelDb) => (levelDb === null ? null : levelDb + calibrationOffsetDb);
  const rawHeadlineDb = isRunning ? liveState.levelDb : liveState.laeqDb;
  return {
    ...Object.fromEntries(LEVEL_FIELD_NAMES.map((name) => [name, addOffset(liveState[name])])),
    headlineDb: addOffset(rawHeadlineDb),
    isHeadlineOverloaded: isRunning ? liveState.isOverloaded : liveState.wasOverloaded,
    isAtMicrophoneFloor: rawHeadlineDb < MICROPHONE_FLOOR_DB,
    bands: liveState.liveBands?.map(addOffset) ?? null,
    elapsedSec: liveState.elapsedSec,
    isOverloaded: liveState.isOverloaded,
    wasOverloaded: liveState.wasOverloaded,
    isRunning,
  };
}

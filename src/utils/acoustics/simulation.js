import { MICROPHONE_FLOOR_DB } from '../dsp/constants';
import { describePrediction } from '../wording/predictionReason';
import { predictDeltaDb } from './attenuation';
import { getDominantBand } from './bands';
import { COUNTERMEASURES, isSurfaceCountermeasure } from './countermeasures';
import { findIntrusionPaths } from './intrusionPaths';
import { SURFACE_POSITIONS } from './weakPoint';

// 3 dB halves the energy and is about the smallest change that people notice.
const EFFECTIVE_MIN_DELTA_DB = 3;

const POSITIONS_BY_TARGET = {
  window: ['window'],
  wall: ['neighbour'],
  door: ['door'],
  gap: ['window', 'door'],
  floor: ['centre'],
  ear: ['centre'],
};

/** Returns the `positions` that have a reading, loudest first. */
function sortRecordedPositions(positions, readings) {
  return positions
    .filter((position) => readings[position])
    .sort((first, second) => readings[second].laeqDb - readings[first].laeqDb);
}

/** Returns the loudest position of `target`, preferring one that is an intrusion path. */
function selectPosition(target, readings, intrusionPositions) {
  const recordedPositions = sortRecordedPositions(POSITIONS_BY_TARGET[target], readings);
  const candidates = [...recordedPositions, ...POSITIONS_BY_TARGET[target]];
  return candidates.find((position) => intrusionPositions.includes(position)) ?? candidates[0];
}

function predictLowestDelta({ attenuationByBand }, readings, positions) {
  const predictions = sortRecordedPositions(positions, readings).map((spectrumPosition) => ({
    spectrumPosition,
    dominantBand: getDominantBand(readings[spectrumPosition].bands),
    predictedDeltaDb: predictDeltaDb(readings[spectrumPosition].bands, attenuationByBand),
  }));
  return predictions.sort((first, second) => first.predictedDeltaDb - second.predictedDeltaDb)[0];
}

function getPredictionBasis(countermeasure, reading, position, intrusionPositions) {
  const isSurface = isSurfaceCountermeasure(countermeasure);
  if (!reading) return 'unrecorded';
  if (isSurface && intrusionPositions.length > 0 && !intrusionPositions.includes(position)) {
    return 'otherPath';
  }
  if (reading.laeqDb < MICROPHONE_FLOOR_DB) return 'microphoneFloor';
  return isSurface && intrusionPositions.length === 0 ? 'lowestSurface' : 'ownPath';
}

function simulateCountermeasure(countermeasure, readings, intrusionPaths) {
  const intrusionPositions = intrusionPaths.map((path) => path.position);
  const position = selectPosition(countermeasure.target, readings, intrusionPositions);
  const basis = getPredictionBasis(
    countermeasure,
    readings[position],
    position,
    intrusionPositions,
  );
  const spectrumPositions = {
    ownPath: [position],
    lowestSurface: Object.values(SURFACE_POSITIONS),
  }[basis];
  const { dominantBand, spectrumPosition, predictedDeltaDb } = spectrumPositions
    ? predictLowestDelta(countermeasure, readings, spectrumPositions)
    : { dominantBand: null, spectrumPosition: null, predictedDeltaDb: 0 };

  const item = {
    countermeasureId: countermeasure.id,
    predictedDeltaDb,
    effective: predictedDeltaDb >= EFFECTIVE_MIN_DELTA_DB,
    position,
    basis,
    spectrumPosition,
  };
  const reason = describePrediction({
    ...item,
    countermeasure,
    dominantBand,
    mainPath: intrusionPaths[0],
  });
  return { ...item, reason };
}

/**
 * Returns one SimulationItem per catalog entry, largest `predictedDeltaDb` first.
 *
 * `position` is where the measure acts and is verified. `spectrumPosition` is the reading that
 * the prediction was computed from, or null when `basis` ("unrecorded", "otherPath" or
 * "microphoneFloor") sets the prediction to 0 dB.
 */
export function simulateCountermeasures({ readings, hotspots = [] }) {
  const intrusionPaths = findIntrusionPaths({ readings, hotspots });
  return COUNTERMEASURES.map((countermeasure) =>
    simulateCountermeasure(countermeasure, readings, intrusionPaths),
  ).sort((first, second) => second.predictedDeltaDb - first.predictedDeltaDb);
}

/** Returns false where `predictedDeltaDb` is 0 only because there was nothing to predict from. */
export function hasPrediction({ basis }) {
  return basis !== 'unrecorded' && basis !== 'microphoneFloor';
}

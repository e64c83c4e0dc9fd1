import * as v from 'valibot';

import { BAND_GROUPS } from '../../acoustics/bands';
import { SURFACES } from '../../geometry/surfaceZones';
import { MAP_MODES, MAX_SPOT_COUNT } from '../../soundMap/mapDraft';
import { calibrationOffsetField, idField, parentIdField } from './fields';

function isSpot(spot) {
  return Array.isArray(spot) && spot.length === 3 && spot.every(Number.isSafeInteger);
}

const spotsField = v.custom(
  (spots) =>
    Array.isArray(spots) &&
    spots.length > 0 &&
    spots.length <= MAX_SPOT_COUNT &&
    spots.every(isSpot),
  `Expected 1 to ${MAX_SPOT_COUNT} integer triples [xCm, yCm, levelDb]`,
);

/** The latest map of one surface of a diagnosis. Its hotspots are records of their own. */
export const soundMapSchema = v.strictObject({
  id: idField,
  diagnosisId: parentIdField,
  surface: v.picklist(SURFACES),
  mode: v.picklist(MAP_MODES),
  finding: v.picklist(['hotspots', 'even', 'noClearLeak', 'tooQuiet']),
  dominantBand: v.picklist(BAND_GROUPS),
  calibrationOffsetDb: calibrationOffsetField,
  spots: spotsField,
});

import * as v from 'valibot';

import { BAND_GROUPS } from '../../acoustics/bands';
import { SURFACES, ZONES } from '../../geometry/surfaceZones';
import { createRangeField, idField, numberField, parentIdField } from './fields';

const MAX_COORDINATE_M = 1000;

const coordinateField = createRangeField(-MAX_COORDINATE_M, MAX_COORDINATE_M);

/** A confirmed leak. A map without one stores no hotspot, so each marks a real intrusion path. */
export const hotspotSchema = v.strictObject({
  id: idField,
  diagnosisId: parentIdField,
  // Metres from the map's origin: to the right, up, and out of the surface.
  x: coordinateField,
  y: coordinateField,
  z: coordinateField,
  surface: v.picklist(SURFACES),
  zone: v.nullable(v.picklist(ZONES)),
  levelDb: numberField,
  excessDb: numberField,
  dominantBand: v.picklist(BAND_GROUPS),
});

import * as v from 'valibot';

import { TEST_SURFACES } from '../../acoustics/levelDifference';
import { MIN_SOURCE_BAND_COUNT } from '../../dsp/testSignalFaults';
import { TONE_BAND_CENTRES_HZ } from '../../dsp/tonePlan';
import { createRangeField, idField, parentIdField, timestampField } from './fields';

const MAX_DIFFERENCE_DB = 250;

const bandDifferenceSchema = v.strictObject({
  centreHz: v.picklist(TONE_BAND_CENTRES_HZ),
  differenceDb: createRangeField(-MAX_DIFFERENCE_DB, MAX_DIFFERENCE_DB),
  isLowerBound: v.boolean(),
});

// The grade is derived from the bands. A difference needs no calibration offset.
export const levelDifferenceTestSchema = v.strictObject({
  id: idField,
  diagnosisId: parentIdField,
  createdAt: timestampField,
  surface: v.picklist(TEST_SURFACES),
  bandDifferences: v.pipe(
    v.array(bandDifferenceSchema),
    v.minLength(MIN_SOURCE_BAND_COUNT),
    v.checkItems(
      (band, index, bands) => index === 0 || band.centreHz > bands[index - 1].centreHz,
      'Expected bands in ascending order of centreHz',
    ),
  ),
});

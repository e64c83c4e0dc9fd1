import * as fc from 'fast-check';

import { sumLevelsDb } from '../../src/utils/acoustics/decibels';

// Relative A-weighted octave levels.
export const TRAFFIC_BANDS = [-22, -14, -10, -7, -4, -6, -13, -24];
export const BASS_BANDS = [-5, -3, -8, -18, -24, -28, -30, -34];

/** Returns a reading of `laeqDb` whose spectrum has the shape of `relativeBands`. */
export function createReading(laeqDb, relativeBands) {
  const gainDb = laeqDb - sumLevelsDb(relativeBands);
  return { laeqDb, bands: relativeBands.map((levelDb) => levelDb + gainDb) };
}

const readingArbitrary = fc
  .tuple(
    fc.integer({ min: 20, max: 70 }),
    fc.array(fc.integer({ min: -40, max: 0 }), { minLength: 8, maxLength: 8 }),
  )
  .map(([laeqDb, relativeBands]) => createReading(laeqDb, relativeBands));

const hotspotArbitrary = fc.record({
  surface: fc.constantFrom('window', 'wall', 'door', 'other'),
  levelDb: fc.integer({ min: 30, max: 70 }),
  dominantBand: fc.constantFrom('low', 'mid', 'high'),
});

export const diagnosisArbitrary = fc.record({
  readings: fc.record(
    {
      centre: readingArbitrary,
      window: readingArbitrary,
      neighbour: readingArbitrary,
      door: readingArbitrary,
    },
    { requiredKeys: [] },
  ),
  hotspots: fc.array(hotspotArbitrary, { maxLength: 2 }),
  wallClass: fc.constantFrom('heavy', 'standard', 'light', 'unmeasured'),
});

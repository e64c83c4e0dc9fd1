import * as fc from 'fast-check';

import { TEST_SURFACES } from '../../src/utils/acoustics/levelDifference';
import { POSITIONS } from '../../src/utils/acoustics/weakPoint';
import { SURFACES } from '../../src/utils/geometry/surfaceZones';
import { updateSettings } from '../../src/utils/store/changes';
import { EMPTY_RECORDS } from '../../src/utils/store/records';
import { PROPERTY_TEXT_LIMITS } from '../../src/utils/store/schemas/property';
import { addSoundMap, addVerification, addWallTest, createRecords } from './exportFixtures';

const createTextArbitrary = (minLength, maxLength) =>
  fc.oneof(
    fc.string({ minLength, maxLength }),
    fc.string({ unit: 'binary', minLength, maxLength }),
    fc.constantFrom('<img src=x>', '=1+1', '"', 'a,b\r\nc', '高円寺 🏠'),
  );

const soundArbitrary = fc.record({
  levelDb: fc.integer({ min: 150, max: 800 }).map((tenths) => tenths / 10),
  spectrum: fc.constantFrom('room', 'traffic', 'bass'),
});

const diagnosisArbitrary = fc.record({
  // Few ids, so that two generated phones often hold different versions of one diagnosis.
  id: fc.constantFrom('a', 'b', 'c', 'd'),
  name: createTextArbitrary(1, PROPERTY_TEXT_LIMITS.name),
  roomLabel: createTextArbitrary(0, PROPERTY_TEXT_LIMITS.roomLabel),
  notes: createTextArbitrary(0, PROPERTY_TEXT_LIMITS.notes),
  calibrationOffsetDb: fc.integer({ min: -20, max: 20 }),
  room: fc.record({
    positions: fc.record(
      Object.fromEntries(POSITIONS.map((position) => [position, soundArbitrary])),
      { requiredKeys: [] },
    ),
    knock: fc.option(
      fc.record({ peakDb: fc.constant(80), decayMs: fc.integer({ min: 10, max: 300 }) }),
    ),
    clap: fc.option(fc.record({ rt60Sec: fc.constantFrom(0.2, 0.55, 1.1) })),
  }),
  mappedSurfaces: fc.subarray(SURFACES),
  wallTests: fc.array(
    fc.record({
      surface: fc.constantFrom(...TEST_SURFACES),
      lowestDb: fc.integer({ min: -5, max: 60 }),
      isLowerBound: fc.boolean(),
    }),
    { maxLength: 3 },
  ),
  isVerified: fc.boolean(),
});

function addDiagnosis(records, { mappedSurfaces, wallTests, isVerified, ...options }, idPrefix) {
  const diagnosisId = options.id;
  const createIds = (key) => ({ id: `${idPrefix}-${diagnosisId}-${key}`, diagnosisId });
  let result = createRecords(options, records);
  for (const surface of mappedSurfaces)
    result = addSoundMap(result, { ...createIds(surface), surface });
  for (const [index, test] of wallTests.entries())
    result = addWallTest(result, { ...createIds(index), ...test });
  if (!isVerified) return result;
  const extraDropDb = options.room.positions.centre ? 1 : undefined;
  result = addVerification(result, { diagnosisId, countermeasureId: 'earplugs', extraDropDb });
  const verification = { ...result.verifications.at(-1), ...createIds('verification') };
  return { ...result, verifications: [...records.verifications, verification] };
}

/** Generates valid records. Those with another `idPrefix` share only diagnosis and property ids. */
export function createRecordsArbitrary(idPrefix = 'phone') {
  return fc
    .tuple(
      fc.uniqueArray(diagnosisArbitrary, { selector: ({ id }) => id, maxLength: 3 }),
      fc.integer({ min: 4, max: 9 }),
    )
    .map(([diagnoses, dayStartHour]) =>
      diagnoses.reduce(
        (records, diagnosis) => addDiagnosis(records, diagnosis, idPrefix),
        updateSettings(EMPTY_RECORDS, { dayStartHour }),
      ),
    );
}

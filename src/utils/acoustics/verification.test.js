import * as fc from 'fast-check';

import { createReading, TRAFFIC_BANDS } from '../../../tests/support/simulationFixtures';
import { describeVerification } from '../wording/verification';
import { averageLevelsDb } from './decibels';
import {
  compareReadings,
  createVerificationReading,
  getRecommendedDurationSec,
  getVerdict,
  LONG_READING_SEC,
  STANDARD_READING_SEC,
} from './verification';

const STEADY_LEVELS_DB = [50, 50.2, 49.9, 50.1, 49.8, 50, 50.1, 49.9, 50.2, 49.8];
const PASSING_CAR_LEVELS_DB = [41, 43, 47, 53, 59, 60, 55, 48, 44, 41];

function createTestReading(levelsDb, { gainDb = 0, calibrationOffsetDb = 0 } = {}) {
  const secondLevelsDb = levelsDb.map((levelDb) => levelDb + gainDb);
  return createVerificationReading({
    ...createReading(averageLevelsDb(secondLevelsDb), TRAFFIC_BANDS),
    durationSec: secondLevelsDb.length,
    secondLevelsDb,
    calibrationOffsetDb,
  });
}

function compareLevels(levelsDb, gainDb) {
  return compareReadings(createTestReading(levelsDb), createTestReading(levelsDb, { gainDb }));
}

test.each([
  [-6, 'improved'],
  [-0.5, 'inconclusive'],
  [6, 'worse'],
])('a steady change of %d dB is %s', (gainDb, expectedVerdict) => {
  expect(getVerdict(compareLevels(STEADY_LEVELS_DB, gainDb))).toBe(expectedVerdict);
});

test('a passing car in Before and a steady gap in After is inconclusive', () => {
  const before = createTestReading(PASSING_CAR_LEVELS_DB);
  const after = createTestReading(STEADY_LEVELS_DB, { gainDb: -10 });
  expect(getVerdict(compareReadings(before, after))).toBe('inconclusive');
});

test('one loud second in a long Before is inconclusive', () => {
  const steadyLevelsDb = Array(12).fill(STEADY_LEVELS_DB).flat();
  const before = createTestReading([85, ...steadyLevelsDb.slice(1)]);
  const comparison = compareReadings(before, createTestReading(steadyLevelsDb));
  expect(getVerdict(comparison)).toBe('inconclusive');
});

test('long readings of passing cars resolve a drop of 12 dB', () => {
  const levelsDb = Array(12).fill(PASSING_CAR_LEVELS_DB).flat();
  expect(getVerdict(compareLevels(levelsDb, -12))).toBe('improved');
});

test('slowly varying levels are less certain than the same levels alternating', () => {
  const slowLevelsDb = Array.from({ length: 120 }, (_, index) => (index % 60 < 30 ? 45 : 55));
  const fastLevelsDb = Array.from({ length: 120 }, (_, index) => (index % 2 === 0 ? 45 : 55));
  expect(compareLevels(slowLevelsDb, 0).uncertaintyDb).toBeGreaterThan(
    compareLevels(fastLevelsDb, 0).uncertaintyDb,
  );
});

test('recommends the standard duration when every reading is steady', () => {
  const readings = [createTestReading(STEADY_LEVELS_DB)];
  expect(getRecommendedDurationSec(readings)).toBe(STANDARD_READING_SEC);
});

test('recommends the long duration when any reading varies', () => {
  const readings = [STEADY_LEVELS_DB, PASSING_CAR_LEVELS_DB].map((levelsDb) =>
    createTestReading(levelsDb),
  );
  expect(getRecommendedDurationSec(readings)).toBe(LONG_READING_SEC);
});

test('says that the drop may be larger when After is under the microphone floor', () => {
  const before = createTestReading(STEADY_LEVELS_DB);
  const after = createTestReading(STEADY_LEVELS_DB, { gainDb: -23 });
  const verification = { before, after, predictedDeltaDb: 4, ...compareReadings(before, after) };
  expect(describeVerification(verification).detail).toMatch(/may be larger/);
});

test('an uncertain drop is given as a range and not as one figure', () => {
  expect(describeVerification({ actualDeltaDb: 12, uncertaintyDb: 9 })).toEqual({
    title: 'It is quieter',
    detail: expect.stringContaining('from 3 dB to 21 dB'),
  });
});

test('a change of calibration changes no comparison of readings', () => {
  const levelsDb = fc.array(fc.integer({ min: 20, max: 90 }), { minLength: 10, maxLength: 10 });
  const offsetsDb = fc.integer({ min: -20, max: 20 });
  fc.assert(
    fc.property(levelsDb, levelsDb, offsetsDb, offsetsDb, (before, after, firstDb, secondDb) => {
      expect(
        compareReadings(
          createTestReading(before, { calibrationOffsetDb: firstDb }),
          createTestReading(after, { calibrationOffsetDb: secondDb }),
        ),
      ).toEqual(compareReadings(createTestReading(before), createTestReading(after)));
    }),
  );
});

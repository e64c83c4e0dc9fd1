import * as fc from 'fast-check';

import { TONE_BAND_CENTRES_HZ } from '../dsp/tonePlan';
import { estimateInsulationGrade, getCurveDifferenceDb, getSurfaceGrade } from './insulationGrade';

function createCurveBands(gradeDb, overrides = {}) {
  return TONE_BAND_CENTRES_HZ.map((centreHz) => ({
    centreHz,
    differenceDb: getCurveDifferenceDb(gradeDb, centreHz),
    isLowerBound: false,
    ...overrides[centreHz],
  }));
}

function createTest(surface, gradeDb, isLowerBound = false) {
  const bandDifferences = createCurveBands(gradeDb).map((band) => ({ ...band, isLowerBound }));
  return { surface, bandDifferences };
}

test('D-40 equals the legal minimum for party walls', () => {
  expect([getCurveDifferenceDb(40, 500), getCurveDifferenceDb(40, 2000)]).toEqual([40, 50]);
});

describe('estimateInsulationGrade', () => {
  test.each([
    ['the curve itself', {}, 50, false],
    ['one band 2 dB under the curve', { 2000: { differenceDb: 58 } }, 50, false],
    ['one band 2.1 dB under the curve', { 2000: { differenceDb: 57.9 } }, 45, false],
    ['a limiting lower bound', { 500: { differenceDb: 40, isLowerBound: true } }, 40, true],
    ['a lower bound on the curve', { 4000: { isLowerBound: true } }, 50, false],
    ['a low bound at 250 Hz', { 250: { differenceDb: 20, isLowerBound: true } }, 50, false],
    ['no difference in one band', { 2000: { differenceDb: 0 } }, 0, false],
  ])('rates D-50 bands with %s', (_, overrides, gradeDb, isLowerBound) => {
    const grade = estimateInsulationGrade(createCurveBands(50, overrides));
    expect(grade).toEqual({ gradeDb, isLowerBound });
  });

  test('never rates a smaller difference higher', () => {
    const getGradeDb = (centreHz, differenceDb) =>
      estimateInsulationGrade(createCurveBands(50, { [centreHz]: { differenceDb } })).gradeDb;
    const levelArbitrary = fc.integer({ min: 0, max: 80 });
    fc.assert(
      fc.property(
        fc.constantFrom(...TONE_BAND_CENTRES_HZ),
        levelArbitrary,
        levelArbitrary,
        (centreHz, baseDb, gainDb) => {
          expect(getGradeDb(centreHz, baseDb)).toBeLessThanOrEqual(
            getGradeDb(centreHz, baseDb + gainDb),
          );
        },
      ),
    );
  });
});

describe('getSurfaceGrade', () => {
  test('takes the lowest measured grade before any lower bound', () => {
    const tests = [createTest('wall', 50), createTest('wall', 25, true), createTest('wall', 45)];
    expect(getSurfaceGrade(tests, 'wall')).toEqual({ gradeDb: 45, isLowerBound: false });
  });

  test('takes the highest lower bound where nothing was measured', () => {
    const tests = [createTest('wall', 55, true), createTest('wall', 30, true)];
    expect(getSurfaceGrade(tests, 'wall')).toEqual({ gradeDb: 55, isLowerBound: true });
  });

  test('returns null for an untested surface', () => {
    expect(getSurfaceGrade([createTest('door', 20)], 'wall')).toBeNull();
  });
});

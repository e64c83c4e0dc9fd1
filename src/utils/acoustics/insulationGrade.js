// The D-50 curve by octave centre, from a secondary source of JIS A 1419-1. Other grades are
// parallel shifts, and D-40 equals Japan's legal minimum for party walls at 500 Hz and 2 kHz.
const REFERENCE_GRADE_DB = 50;
const REFERENCE_CURVE_DB = { 250: 42.5, 500: 50, 1000: 55, 2000: 60, 4000: 60 };
export const GRADE_STEP_DB = 5;

// A band may fall this far under a curve and still meet it (akebono-kougyo.com/tl-hyouka.html).
const CURVE_TOLERANCE_DB = 2;

// Under this frequency a phone speaker is too weak for a lower bound to describe the partition.
const MIN_RATED_BOUND_HZ = 500;

/** Returns the level difference that the curve of `gradeDb` (40 for D-40) asks at `centreHz`. */
export function getCurveDifferenceDb(gradeDb, centreHz) {
  return REFERENCE_CURVE_DB[centreHz] + gradeDb - REFERENCE_GRADE_DB;
}

function getBandGradeDb({ centreHz, differenceDb }) {
  const marginDb = differenceDb + CURVE_TOLERANCE_DB - getCurveDifferenceDb(0, centreHz);
  return Math.max(0, Math.floor(marginDb / GRADE_STEP_DB) * GRADE_STEP_DB);
}

/**
 * Returns the highest D curve that `bandDifferences` meet, as `{ gradeDb, isLowerBound }`.
 * The grade is a lower bound unless a measured band limits it.
 */
export function estimateInsulationGrade(bandDifferences) {
  const ratedBands = bandDifferences.filter(
    (band) => !band.isLowerBound || band.centreHz >= MIN_RATED_BOUND_HZ,
  );
  const gradeDb = Math.min(...ratedBands.map(getBandGradeDb));
  const isLowerBound = ratedBands.every(
    (band) => band.isLowerBound || getBandGradeDb(band) > gradeDb,
  );
  return { gradeDb, isLowerBound };
}

// The Architectural Institute of Japan's classes for flats: D-40 is the lowest, D-50 recommended.
const FAIR_MIN_GRADE_DB = 40;
const GOOD_MIN_GRADE_DB = 50;

/** Returns "good", "fair", "poor" or, for a lower bound under D-40, "inconclusive". */
export function classifyInsulation({ gradeDb, isLowerBound }) {
  if (gradeDb >= GOOD_MIN_GRADE_DB) return 'good';
  if (gradeDb >= FAIR_MIN_GRADE_DB) return 'fair';
  return isLowerBound ? 'inconclusive' : 'poor';
}

/**
 * Returns the grade that stands for `surface` among `levelDifferenceTests`: the lowest measured
 * grade, else the highest lower bound, else null.
 */
export function getSurfaceGrade(levelDifferenceTests, surface) {
  const grades = levelDifferenceTests
    .filter((test) => test.surface === surface)
    .map((test) => estimateInsulationGrade(test.bandDifferences))
    .sort((first, second) => first.gradeDb - second.gradeDb);
  return grades.find((grade) => !grade.isLowerBound) ?? grades.at(-1) ?? null;
}

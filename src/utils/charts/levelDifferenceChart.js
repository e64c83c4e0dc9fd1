import { getCurveDifferenceDb } from '../acoustics/insulationGrade';
import { TONE_BAND_CENTRES_HZ } from '../dsp/tonePlan';
import { formatGradeName } from '../wording/levelDifference';
import { createBandAxis, createLevelAxis } from './lineChart';

const CURVE_SPACING_DB = 10;
const MIN_CURVE_GRADE_DB = 10;

// Room at both ends of the band axis: for the first marker, and for the curves' names.
const AXIS_PADDING = { start: 0.2, end: 0.7 };

function createCurveSeries(gradeDb) {
  return {
    label: formatGradeName(gradeDb),
    color: 'textMuted',
    dashPattern: [2, 5],
    strokeWidth: 1.5,
    points: TONE_BAND_CENTRES_HZ.map((centreHz, index) => ({
      x: index,
      y: Math.max(getCurveDifferenceDb(gradeDb, centreHz), 0),
    })),
  };
}

/** Returns the axes, the measured series and three D curves around `gradeDb`, for a LineChart. */
export function createLevelDifferenceChartData(bandDifferences, gradeDb) {
  const lowerGradeDb = gradeDb - CURVE_SPACING_DB;
  const lowestGradeDb = lowerGradeDb >= MIN_CURVE_GRADE_DB ? lowerGradeDb : gradeDb;
  const curves = [0, 1, 2].map((index) =>
    createCurveSeries(lowestGradeDb + index * CURVE_SPACING_DB),
  );
  const measured = {
    label: 'This test',
    color: 'accent',
    points: bandDifferences.map(({ centreHz, differenceDb, isLowerBound }) => ({
      x: TONE_BAND_CENTRES_HZ.indexOf(centreHz),
      y: Math.max(differenceDb, 0),
      isLowerBound,
    })),
  };
  const bandAxis = createBandAxis(TONE_BAND_CENTRES_HZ);
  return {
    xAxis: { ...bandAxis, min: -AXIS_PADDING.start, max: bandAxis.max + AXIS_PADDING.end },
    yAxis: createLevelAxis([measured, ...curves].flatMap(({ points }) => points.map(({ y }) => y))),
    curves,
    measured,
  };
}

import { getCurveDifferenceDb } from '../acoustics/insulationGrade';
import {
  describeInsulationGrade,
  formatBandDifference,
  getLevelDifferenceHeadline,
} from './levelDifference';

function createTest(surface, gradeDb, isLowerBound) {
  const differenceDb = getCurveDifferenceDb(gradeDb, 1000);
  return { surface, bandDifferences: [{ centreHz: 1000, differenceDb, isLowerBound }] };
}

test.each([
  ['A', 'wall', 25, false, 'The wall test found a thin wall'],
  ['E', 'wall', 25, false, null],
  ['A', 'wall', 25, true, null],
  ['A', 'door', 15, false, null],
  ['D', 'wall', 55, true, 'The wall test found a solid wall'],
  ['A', 'wall', 55, false, null],
  ['A', 'wall', 40, false, 'The wall test found an ordinary wall'],
  ['A', 'wall', 40, true, null],
  ['E', 'wall', 40, true, 'The wall test found an ordinary wall or better'],
  [null, 'wall', 25, false, null],
])(
  'the headline of grade %s with a %s at D-%d (lower bound: %s) is %s',
  (grade, surface, gradeDb, isLowerBound, expectedHeadline) => {
    const levelDifferenceTests = [createTest(surface, gradeDb, isLowerBound)];
    expect(getLevelDifferenceHeadline({ grade, levelDifferenceTests })).toBe(expectedHeadline);
  },
);

test.each([
  [25, false, 'You would follow the neighbour’s television word for word'],
  [50, true, 'At worst, you would barely hear the neighbour’s television'],
  [25, true, 'Too little sound got through to rate this wall'],
])('describes a wall at D-%d (lower bound: %s)', (gradeDb, isLowerBound, expectedSummary) => {
  expect(describeInsulationGrade({ gradeDb, isLowerBound }, 'wall').summary).toBe(expectedSummary);
});

test('rounds a lower bound down', () => {
  expect(formatBandDifference({ differenceDb: 52.9, isLowerBound: true })).toBe('at least 52 dB');
});

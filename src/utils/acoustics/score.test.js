import * as fc from 'fast-check';

import { calculateIsolation, calculateScore, calculateScoreRange, getGrade } from './score';

test.each([
  [0, 70],
  [10, 50],
  [-20, 100],
  [40, 0],
])('a neighbour %d dB over the centre gives isolation %d', (excessDb, expectedIsolation) => {
  expect(calculateIsolation({ centreDb: 33.3, neighbourDb: 33.3 + excessDb })).toBe(
    expectedIsolation,
  );
});

test.each([
  ['heavy', 'normal', 85],
  ['standard', 'dead', 69],
  ['light', 'live', 53],
  ['unmeasured', 'normal', 79],
  ['heavy', 'unmeasured', 81],
  ['unmeasured', 'unmeasured', 70],
])('isolation 70, a %s wall and a %s echo score %d', (wallClass, reverbClass, expectedScore) => {
  expect(calculateScore({ isolation: 70, wallClass, reverbClass })).toBe(expectedScore);
});

test.each([
  [80, 'A'],
  [79, 'B'],
  [65, 'B'],
  [64, 'C'],
  [50, 'C'],
  [49, 'D'],
  [35, 'D'],
  [34, 'E'],
])('score %d is grade %s', (score, expectedGrade) => {
  expect(getGrade(score)).toBe(expectedGrade);
});

test('a fully measured diagnosis has no score range', () => {
  expect(
    calculateScoreRange({ isolation: 70, wallClass: 'heavy', reverbClass: 'dead' }),
  ).toBeNull();
});

test('the range of an unmeasured wall holds the score of every wall class', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 100 }),
      fc.constantFrom('heavy', 'standard', 'light'),
      fc.constantFrom('dead', 'normal', 'live'),
      (isolation, wallClass, reverbClass) => {
        const range = calculateScoreRange({ isolation, wallClass: 'unmeasured', reverbClass });
        const score = calculateScore({ isolation, wallClass, reverbClass });
        expect(score).toBeGreaterThanOrEqual(range.minScore);
        expect(score).toBeLessThanOrEqual(range.maxScore);
      },
    ),
  );
});

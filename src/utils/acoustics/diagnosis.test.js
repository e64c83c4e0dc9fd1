import { evaluateDiagnosis } from './diagnosis';

function evaluateLevels(levelsDb) {
  const readings = Object.fromEntries(
    Object.entries(levelsDb).map(([position, laeqDb]) => [position, { laeqDb }]),
  );
  return evaluateDiagnosis({ readings });
}

test.each([
  [{ centre: 30.1, window: 32.1, neighbour: 31 }, 'window'],
  [{ centre: 30, window: 31.9, neighbour: 31.9 }, 'unknown'],
  [{ centre: 30, window: 34, neighbour: 36 }, 'wall'],
  [{ centre: 30, window: 34, neighbour: 36, door: 37 }, 'door'],
  [{ window: 60, neighbour: 30 }, 'unknown'],
])('levels %j have the weak point %s', (levelsDb, expectedWeakPoint) => {
  expect(evaluateLevels(levelsDb).weakPoint).toBe(expectedWeakPoint);
});

test.each([[{ centre: 30, window: 30 }], [{ neighbour: 30 }]])(
  'levels %j give a draft without a score',
  (levelsDb) => {
    expect(evaluateLevels(levelsDb)).toMatchObject({ status: 'draft', score: null, grade: null });
  },
);

import { formatMetricTable, isTargetMet } from './metrics';

test.each([
  [{ value: 0.04, maximum: 0.04 }, true],
  [{ value: 0.041, maximum: 0.04 }, false],
  [{ value: 0.89, minimum: 0.9 }, false],
  [{ value: null, maximum: 1 }, false],
  [{ value: NaN, minimum: 0 }, false],
  [{ value: null }, true],
])('isTargetMet(%j) is %s', (metric, expected) => {
  expect(isTargetMet(metric)).toBe(expected);
});

test('prints a rate as a percentage beside its target and outcome', () => {
  const table = formatMetricTable([{ label: 'Error', value: 0.052, unit: '%', maximum: 0.04 }]);
  expect(table).toBe('  Error  5.2%  <= 4%  FAIL');
});

import { SCENARIOS } from './index';

test('every scenario has a unique id', () => {
  const ids = SCENARIOS.map(({ id }) => id);
  expect(ids).toEqual([...new Set(ids)]);
});

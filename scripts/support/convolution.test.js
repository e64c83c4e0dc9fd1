import { convolveSamples } from './convolution';

test('returns the full linear convolution', () => {
  const output = convolveSamples([1, 2, 3], [1, 0, -1]);
  expect([...output]).toEqual([1, 2, 2, -2, -3].map((value) => expect.closeTo(value, 5)));
});

import { createSpectrumAnalyzer, sumBandPower } from './spectrum';

test('the bins of a sine sum to its mean square', () => {
  const samples = Float64Array.from({ length: 256 }, (_, index) => 2 * Math.sin(0.7 * index));
  const spectrum = createSpectrumAnalyzer(256).computePowerSpectrum(samples);
  expect(sumBandPower(spectrum, 1, 0, Infinity)).toBeCloseTo(2, 4);
});

test.each([
  [10, 30, 1 + 4 + 4],
  [16, 21, 2],
])('the band from %i to %i Hz takes its share of the edge bins', (lowHz, highHz, expectedPower) => {
  expect(sumBandPower([1, 2, 4, 8], 10, lowHz, highHz)).toBeCloseTo(expectedPower);
});

import { createBiquadCascade, designBandPass, getCascadeGain } from './biquad';

const BAND = { sampleRateHz: 48000, lowHz: 88, highHz: 710 };

function getGainDb(sections, frequencyHz) {
  return 20 * Math.log10(getCascadeGain(sections, frequencyHz, BAND.sampleRateHz));
}

test.each([1, 2, 3, 4])('a band-pass of order %i is 3 dB down at both edges', (order) => {
  const sections = designBandPass({ ...BAND, order });
  expect([88, 250, 710].map((frequencyHz) => getGainDb(sections, frequencyHz))).toEqual(
    [-3.01, 0, -3.01].map((gainDb) => expect.closeTo(gainDb, 1)),
  );
});

test('a cascade keeps its state between calls', () => {
  const impulse = Float64Array.from({ length: 64 }, (_, index) => (index === 0 ? 1 : 0));
  const cascade = createBiquadCascade(designBandPass(BAND));
  const parts = [impulse.subarray(0, 9), impulse.subarray(9)];
  expect(parts.flatMap((part) => [...cascade.filterSamples(part)])).toEqual([
    ...createBiquadCascade(designBandPass(BAND)).filterSamples(impulse),
  ]);
});

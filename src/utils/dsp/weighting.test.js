import { createToneSource } from '../../../dev/signals/tone';
import { FULL_SCALE_DB } from './constants';
import { createWeightingFilter, getAWeightingDb } from './weighting';

// IEC 61672-1 table 3: the exact frequency in Hz, then the A- and C-weighting in dB.
const DESIGN_GOALS = [
  [31.623, -39.4, -3],
  [63.096, -26.2, -0.8],
  [251.189, -8.6, 0],
  [1000, 0, 0],
  [3981.072, 1, -0.8],
  [7943.282, -1.1, -3],
  [12589.254, -4.3, -6.2],
];

function measureGainsDb(sampleRateHz, frequencyHz) {
  const source = createToneSource({ sampleRateHz, frequencyHz, levelDb: FULL_SCALE_DB });
  const filter = createWeightingFilter(sampleRateHz);
  const sampleCount = Math.round((Math.ceil(frequencyHz / 5) / frequencyHz) * sampleRateHz);
  filter.filterSamples(source.readSamples(sampleCount));
  filter.clearSums();
  filter.filterSamples(source.readSamples(sampleCount));
  return [filter.getAEnergy(), filter.getCEnergy()].map(
    (energy) => 10 * Math.log10(energy / sampleCount),
  );
}

test.each([32000, 44100, 48000, 96000])(
  'follows A and C within 0.5 dB at %i Hz',
  (sampleRateHz) => {
    expect(DESIGN_GOALS.map(([frequencyHz]) => measureGainsDb(sampleRateHz, frequencyHz))).toEqual(
      DESIGN_GOALS.map(([, aDb, cDb]) => [expect.closeTo(aDb, 0), expect.closeTo(cDb, 0)]),
    );
  },
);

test.each(DESIGN_GOALS)('the A-weighting at %f Hz is %f dB', (frequencyHz, aDb) => {
  expect(getAWeightingDb(frequencyHz)).toBeCloseTo(aDb, 1);
});

test('removes a DC offset from the first sample', () => {
  const filter = createWeightingFilter(48000);
  filter.filterSamples(new Float32Array(480).fill(0.3));
  expect([filter.getAEnergy(), filter.getCEnergy()]).toEqual([0, 0]);
});

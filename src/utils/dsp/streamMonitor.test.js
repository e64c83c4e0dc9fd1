import { createStreamMonitor } from './streamMonitor';

function findFaults(buffers, options) {
  const monitor = createStreamMonitor(options);
  return buffers.map(({ samples = [0.1], sampleRateHz = 48000 }) =>
    monitor.findFault({ samples: Float32Array.from(samples), sampleRateHz }),
  );
}

const halfSecondOfZeros = { samples: new Float32Array(24000) };

test('reports one second of zeros across buffers', () => {
  expect(findFaults([halfSecondOfZeros, halfSecondOfZeros])).toEqual([null, 'digitalSilence']);
});

test('restarts the count of zeros at a non-zero sample', () => {
  expect(findFaults([halfSecondOfZeros, {}, halfSecondOfZeros])).toEqual([null, null, null]);
});

test('accepts zeros where digital silence is allowed', () => {
  const buffers = [halfSecondOfZeros, halfSecondOfZeros];
  expect(findFaults(buffers, { allowsDigitalSilence: true })).toEqual([null, null]);
});

test.each([NaN, Infinity, -Infinity])('reports a sample of %f', (sample) => {
  expect(findFaults([{ samples: [0.1, sample, 0.1] }])).toEqual(['invalidSamples']);
});

test.each([
  [44100, 'sampleRateChanged'],
  [16000, 'lowSampleRate'],
])('reports a change from 48000 to %i Hz as %s', (sampleRateHz, expectedFault) => {
  expect(findFaults([{}, { sampleRateHz }])).toEqual([null, expectedFault]);
});

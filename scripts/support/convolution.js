import FFT from 'fft.js';

function transformPadded(fft, samples) {
  const paddedSamples = new Float64Array(fft.size);
  paddedSamples.set(samples);
  const spectrum = new Float64Array(2 * fft.size);
  fft.realTransform(spectrum, paddedSamples);
  fft.completeSpectrum(spectrum);
  return spectrum;
}

/** Returns the full linear convolution of `samples` and `impulseResponse` as a Float32Array. */
export function convolveSamples(samples, impulseResponse) {
  const outputLength = samples.length + impulseResponse.length - 1;
  const fft = new FFT(2 ** Math.max(2, Math.ceil(Math.log2(outputLength))));
  const spectrum = transformPadded(fft, samples);
  const response = transformPadded(fft, impulseResponse);
  for (let index = 0; index < spectrum.length; index += 2) {
    const real = spectrum[index];
    const imaginary = spectrum[index + 1];
    spectrum[index] = real * response[index] - imaginary * response[index + 1];
    spectrum[index + 1] = real * response[index + 1] + imaginary * response[index];
  }
  const complexOutput = new Float64Array(spectrum.length);
  fft.inverseTransform(complexOutput, spectrum);
  return new Float32Array(outputLength).map((_, index) => complexOutput[2 * index]);
}

import FFT from 'fft.js';

/**
 * Returns `computePowerSpectrum(samples, startIndex = 0)` for Hann-windowed frames of
 * `frameLength` samples, a power of two. Bin k is at k·sampleRateHz / frameLength, and the bins of
 * a steady sound sum to its mean square. Every call returns the same Float64Array.
 */
export function createSpectrumAnalyzer(frameLength) {
  const fft = new FFT(frameLength);
  // The mean square of a Hann window is 3/8, and one side of the spectrum holds half the power.
  const scale = Math.sqrt(2 / (3 / 8)) / frameLength;
  const hannWindow = Float64Array.from(
    { length: frameLength },
    (_, index) => scale * Math.sin((Math.PI * index) / frameLength) ** 2,
  );
  const windowedFrame = new Float64Array(frameLength);
  // On Hermes the transform is a fifth faster on typed arrays than on `fft.createComplexArray()`.
  const complexSpectrum = new Float64Array(2 * frameLength);
  const powerSpectrum = new Float64Array(frameLength / 2);

  function computePowerSpectrum(samples, startIndex = 0) {
    applyWindow(samples, startIndex, hannWindow, windowedFrame);
    fft.realTransform(complexSpectrum, windowedFrame);
    writeSquaredMagnitudes(complexSpectrum, powerSpectrum);
    return powerSpectrum;
  }

  return { computePowerSpectrum };
}

function applyWindow(samples, startIndex, weights, output) {
  for (let index = 0, length = output.length; index < length; index++) {
    output[index] = samples[startIndex + index] * weights[index];
  }
}

function writeSquaredMagnitudes(complexValues, output) {
  for (let index = 0, length = output.length; index < length; index++) {
    const real = complexValues[2 * index];
    const imaginary = complexValues[2 * index + 1];
    output[index] = real * real + imaginary * imaginary;
  }
}

/** Returns the power from `lowHz` to `highHz`. A bin that straddles an edge counts in proportion. */
export function sumBandPower(powerSpectrum, binWidthHz, lowHz, highHz) {
  // Bin k spans the positions k to k + 1.
  const lowPosition = lowHz / binWidthHz + 0.5;
  const highPosition = Math.min(highHz / binWidthHz + 0.5, powerSpectrum.length);
  const firstBin = Math.floor(lowPosition);
  const lastBin = Math.ceil(highPosition) - 1;
  if (firstBin === lastBin) return powerSpectrum[firstBin] * (highPosition - lowPosition);

  let power = powerSpectrum[firstBin] * (firstBin + 1 - lowPosition);
  for (let bin = firstBin + 1; bin < lastBin; bin++) power += powerSpectrum[bin];
  return power + powerSpectrum[lastBin] * (highPosition - lastBin);
}

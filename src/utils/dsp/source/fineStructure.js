import { createSpectrumAnalyzer } from '../spectrum';
import { getLogChange, getMaximum, getMoments, removeMean, sumProducts } from './series';

const REGION_EDGES_HZ = [45, 250, 600, 1400, 3200];
const REGION_COUNT = REGION_EDGES_HZ.length - 1;
const SMOOTHING_RADIUS_HZ = 100;
const MIN_BIN_POWER = 1e-14;
// Dips of a noise spectrum are deep and random, so they are cut off. In nepers of power.
const MIN_RIPPLE = -1.5;
const MIN_PEAK_RIPPLE = 2;
// A note outlasts these lags, in frames; a syllable outlasts only the first.
const PERSISTENCE_LAGS = [1, 3, 10];

const TUNING_MIN_HZ = 140;
const TUNING_MAX_HZ = 2000;
const RADIANS_PER_LOG_FREQUENCY = (2 * Math.PI * 12) / Math.LN2;

const CEPSTRUM_LENGTH = 256;
const CEPSTRUM_CENTRE_HZ = 600;
const MIN_PITCH_HZ = 70;
const MAX_PITCH_HZ = 450;

export const RIPPLE_VALUE_COUNT = REGION_COUNT * (1 + PERSISTENCE_LAGS.length);

/**
 * Measures the ripple of each frame: its log spectrum minus a local mean. The ripple holds the
 * tones and harmonics, and hardly changes when a wall or a microphone tilts the spectrum.
 */
export function createFineStructureMeter({ binWidthHz, frameCapacity }) {
  const getBin = (frequencyHz) => Math.round(frequencyHz / binWidthHz);
  const edgeBins = REGION_EDGES_HZ.map(getBin);
  const binCount = edgeBins[REGION_COUNT];
  const radius = getBin(SMOOTHING_RADIUS_HZ);
  // The logarithm of bin k is at index k + radius.
  const logSpectrum = new Float64Array(binCount + 2 * radius + 1);
  const ripples = Array.from({ length: frameCapacity }, () => new Float64Array(binCount));
  const rippleNorms = ripples.map(() => new Float64Array(REGION_COUNT));
  const rippleSums = new Float64Array(binCount);
  const cepstrumAnalyzer = createSpectrumAnalyzer(CEPSTRUM_LENGTH);
  const cepstrumOffset = CEPSTRUM_LENGTH / 2 - getBin(CEPSTRUM_CENTRE_HZ);
  const cepstrumInput = new Float64Array(cepstrumOffset + binCount);
  const frame = {
    rippleValues: new Float64Array(RIPPLE_VALUE_COUNT),
    tuningCosine: 0,
    tuningSine: 0,
    peakWeight: 0,
    harmonicity: 0,
    logPitch: 0,
  };
  let frameCount = 0;

  function measureRegions() {
    const ripple = ripples[frameCount % frameCapacity];
    const norms = rippleNorms[frameCount % frameCapacity];
    let valueIndex = 0;
    for (let region = 0; region < REGION_COUNT; region++) {
      const startBin = edgeBins[region];
      const endBin = edgeBins[region + 1];
      norms[region] = Math.sqrt(sumProducts(ripple, ripple, startBin, endBin) + 1);
      frame.rippleValues[valueIndex++] = norms[region] / Math.sqrt(endBin - startBin);
      for (let lagIndex = 0; lagIndex < PERSISTENCE_LAGS.length; lagIndex++) {
        const earlierFrame = frameCount - PERSISTENCE_LAGS[lagIndex];
        const slot = earlierFrame % frameCapacity;
        frame.rippleValues[valueIndex++] =
          earlierFrame < 0
            ? 0
            : sumProducts(ripple, ripples[slot], startBin, endBin) /
              (norms[region] * rippleNorms[slot][region]);
      }
    }
  }

  // Each peak adds a vector whose angle is its position within a semitone. In music they align.
  function measureTuning(ripple) {
    frame.tuningCosine = 0;
    frame.tuningSine = 0;
    frame.peakWeight = 0;
    for (let bin = getBin(TUNING_MIN_HZ), endBin = getBin(TUNING_MAX_HZ); bin < endBin; bin++) {
      if (ripple[bin] <= MIN_PEAK_RIPPLE) continue;
      const rise = logSpectrum[bin + radius] - logSpectrum[bin + radius - 1];
      const fall = logSpectrum[bin + radius] - logSpectrum[bin + radius + 1];
      if (rise <= 0 || fall < 0) continue;
      const angle = RADIANS_PER_LOG_FREQUENCY * Math.log(bin + (rise - fall) / (2 * (rise + fall)));
      const weight = ripple[bin] - MIN_PEAK_RIPPLE;
      frame.tuningCosine += weight * Math.cos(angle);
      frame.tuningSine += weight * Math.sin(angle);
      frame.peakWeight += weight;
    }
  }

  // Evenly spaced harmonics give a peak in the spectrum of the ripple, the cepstrum.
  function measurePitch(ripple) {
    cepstrumInput.set(ripple, cepstrumOffset);
    const cepstrum = cepstrumAnalyzer.computePowerSpectrum(cepstrumInput);
    const spanHz = CEPSTRUM_LENGTH * binWidthHz;
    let peakIndex = Math.round(spanHz / MAX_PITCH_HZ);
    for (let index = peakIndex, endIndex = spanHz / MIN_PITCH_HZ; index < endIndex; index++) {
      if (cepstrum[index] > cepstrum[peakIndex]) peakIndex = index;
    }
    const before = cepstrum[peakIndex - 1];
    const after = cepstrum[peakIndex + 1];
    const power = before + cepstrum[peakIndex] + after + MIN_BIN_POWER;
    frame.harmonicity = Math.sqrt(power);
    frame.logPitch = Math.log(spanHz / (peakIndex + (after - before) / power));
  }

  /** Returns the measurements of one frame in a reused object. */
  function measureFrame(powerSpectrum) {
    const ripple = ripples[frameCount % frameCapacity];
    writeLogSpectrum(powerSpectrum, edgeBins[0], radius, logSpectrum);
    replaceRipple(logSpectrum, edgeBins[0], radius, ripple, rippleSums);
    measureRegions();
    measureTuning(ripple);
    measurePitch(ripple);
    frameCount++;
    return frame;
  }

  /** Appends the strength of the tones that last through the kept frames, as a motor's do. */
  function appendSteadyToneFeatures(features) {
    const keptCount = Math.min(frameCount, frameCapacity);
    for (let region = 0; region < REGION_COUNT; region++) {
      const sums = rippleSums.slice(edgeBins[region], edgeBins[region + 1]);
      removeMean(sums);
      const means = sums.map((sum) => sum / keptCount);
      const { logSpread, skewness } = getMoments(means);
      features.push(logSpread, skewness, getLogChange(means, 1), getMaximum(means));
    }
  }

  return { measureFrame, appendSteadyToneFeatures };
}

// Bins under `firstBin` repeat its value, which gives the local mean something to start from.
function writeLogSpectrum(powerSpectrum, firstBin, radius, logSpectrum) {
  const { log } = Math;
  const minPower = MIN_BIN_POWER;
  for (let index = firstBin + radius, { length } = logSpectrum; index < length; index++) {
    logSpectrum[index] = log(powerSpectrum[index - radius] + minPower);
  }
  logSpectrum.fill(logSpectrum[firstBin + radius], 0, firstBin + radius);
}

// Overwrites the oldest `ripple`, and updates the sums over the kept frames to match.
function replaceRipple(logSpectrum, firstBin, radius, ripple, rippleSums) {
  const width = 2 * radius + 1;
  const minRipple = MIN_RIPPLE;
  let localSum = 0;
  for (let index = firstBin; index < firstBin + width; index++) localSum += logSpectrum[index];
  for (let bin = firstBin, { length } = ripple; bin < length; bin++) {
    let value = logSpectrum[bin + radius] - localSum / width;
    if (value < minRipple) value = minRipple;
    rippleSums[bin] += value - ripple[bin];
    ripple[bin] = value;
    localSum += logSpectrum[bin + width] - logSpectrum[bin];
  }
}

import { createRingBuffer } from '../ringBuffer';
import { createSpectrumAnalyzer } from '../spectrum';
import { getDifferences, getLogChange, getMoments, removeMean, sumProducts } from './series';

const MIN_BLOCK_ENERGY = 1e-9;
const MODULATION_FRAME_LENGTH = 512;
// From the rise and fall of a passing car, through syllables, to the rattle of an engine.
const MODULATION_EDGES_HZ = [0.3, 1, 2, 3.5, 6, 10, 18, 32, 60];
const MIN_MODULATION_POWER = 1e-6;

const BLOCKS_PER_STEP = 4;
const LEVEL_QUANTILES = [0.05, 0.25, 0.75, 0.95, 1];
const CHANGE_LAGS = [1, 4, 16];
// The periods of a rattle, and of a beat at 50 to 200 a minute.
const PERIOD_EDGES_SEC = [0.08, 0.3, 1.2];

/** Describes how the energy of the last `windowSec` of blocks, about 5 ms each, moves in time. */
export function createEnvelopeTracker({ blockRateHz, windowSec }) {
  const logEnergies = createRingBuffer(Math.round(windowSec * blockRateHz));
  const { computePowerSpectrum } = createSpectrumAnalyzer(MODULATION_FRAME_LENGTH);
  const edgeBins = MODULATION_EDGES_HZ.map((frequencyHz) =>
    Math.round((frequencyHz * MODULATION_FRAME_LENGTH) / blockRateHz),
  );
  const edgeLags = PERIOD_EDGES_SEC.map((periodSec) =>
    Math.round((periodSec * blockRateHz) / BLOCKS_PER_STEP),
  );

  function addBlock(energy) {
    logEnergies.addValue(Math.log(energy + MIN_BLOCK_ENERGY));
  }

  // The power and the strongest line of each modulation band, from the first and last frames.
  function appendModulationFeatures(envelope, features) {
    const paddedEnvelope = new Float64Array(Math.max(envelope.length, MODULATION_FRAME_LENGTH));
    paddedEnvelope.set(envelope, (paddedEnvelope.length - envelope.length) >> 1);
    const firstPowers = computePowerSpectrum(paddedEnvelope).slice();
    const lastStartIndex = paddedEnvelope.length - MODULATION_FRAME_LENGTH;
    const lastPowers = computePowerSpectrum(paddedEnvelope, lastStartIndex);
    for (let band = 0; band < edgeBins.length - 1; band++) {
      let sum = 0;
      let maximum = 0;
      for (let bin = edgeBins[band], endBin = edgeBins[band + 1]; bin < endBin; bin++) {
        const power = firstPowers[bin] + lastPowers[bin] + MIN_MODULATION_POWER;
        sum += power;
        if (power > maximum) maximum = power;
      }
      features.push(Math.log(sum));
      if (MODULATION_EDGES_HZ[band] > 3) features.push(Math.log(maximum / sum));
    }
  }

  // The strongest autocorrelation of the onsets within each range of periods.
  function appendPeriodicityFeatures(steps, features) {
    const onsets = getDifferences(steps, 2);
    const { length } = onsets;
    const meanSquare = sumProducts(onsets, onsets, 0, length) / length + MIN_MODULATION_POWER;
    for (let range = 0; range < edgeLags.length - 1; range++) {
      let maximum = 0;
      for (let lag = edgeLags[range]; lag < edgeLags[range + 1]; lag++) {
        const product = sumProducts(onsets, onsets.subarray(lag), 0, length - lag) / (length - lag);
        maximum = Math.max(maximum, product);
      }
      features.push(maximum / meanSquare);
    }
  }

  function appendFeatures(features) {
    const envelope = logEnergies.getValues();
    removeMean(envelope);
    appendModulationFeatures(envelope, features);
    features.push(getMoments(getDifferences(envelope, 1)).skewness);

    const steps = averageGroups(envelope, BLOCKS_PER_STEP);
    const sortedSteps = steps.slice().sort();
    const getQuantile = (fraction) => sortedSteps[Math.round(fraction * (steps.length - 1))];
    for (const fraction of LEVEL_QUANTILES) {
      features.push(Math.log(Math.abs(getQuantile(fraction) - getQuantile(0.5)) + 0.05));
    }
    for (const lag of CHANGE_LAGS) {
      const { logSpread, skewness } = getMoments(getDifferences(steps, lag));
      features.push(skewness, logSpread, getLogChange(steps, lag) - logSpread);
    }
    appendPeriodicityFeatures(steps, features);
  }

  return { addBlock, appendFeatures };
}

function averageGroups(values, groupLength) {
  const means = new Float64Array(Math.floor(values.length / groupLength));
  for (let group = 0, index = 0; group < means.length; group++) {
    let sum = 0;
    for (const endIndex = index + groupLength; index < endIndex; index++) sum += values[index];
    means[group] = sum / groupLength;
  }
  return means;
}

import { getCascadeGain } from './biquad';
import { CLIPPING_AMPLITUDE } from './constants';

// The pole frequencies of IEC 61672-1 Annex E. C-weighting has double poles at the outer two;
// A-weighting adds the inner two. Both are 0 dB at the reference frequency.
const POLE_1_HZ = 20.598997;
const POLE_2_HZ = 107.65265;
const POLE_3_HZ = 737.86223;
const POLE_4_HZ = 12194.217;
const REFERENCE_HZ = 1000;

// The digital low-pass equals the analogue one here, which keeps the error small up to 12.5 kHz.
const LOW_PASS_MATCH_HZ = 10000;

function getAnalogueAGain(frequencyHz) {
  const getHighPassGain = (poleHz) => frequencyHz / Math.hypot(frequencyHz, poleHz);
  return (
    (getHighPassGain(POLE_1_HZ) ** 2 * getHighPassGain(POLE_2_HZ) * getHighPassGain(POLE_3_HZ)) /
    (1 + (frequencyHz / POLE_4_HZ) ** 2)
  );
}

/** Returns the A-weighting at `frequencyHz`, which must be above 0. */
export function getAWeightingDb(frequencyHz) {
  return 20 * Math.log10(getAnalogueAGain(frequencyHz) / getAnalogueAGain(REFERENCE_HZ));
}

// The bilinear transform would put two zeros at the Nyquist frequency and lose 3 dB at 12.5 kHz.
// This section keeps the analogue poles and fits one zero to the analogue magnitude instead.
function designLowPass(sampleRateHz) {
  const pole = Math.exp((-2 * Math.PI * POLE_4_HZ) / sampleRateHz);
  const allPoleSection = { b0: (1 - pole) ** 2, b1: 0, b2: 0, a1: -2 * pole, a2: pole ** 2 };
  const analogueGain = 1 / (1 + (LOW_PASS_MATCH_HZ / POLE_4_HZ) ** 2);
  const zeroGain = analogueGain / getCascadeGain([allPoleSection], LOW_PASS_MATCH_HZ, sampleRateHz);
  // |(1 − w) + w·z⁻¹|² = 1 − 4·w·(1 − w)·sin²(ω / 2), solved for the weight w.
  const sineSquared = Math.sin((Math.PI * LOW_PASS_MATCH_HZ) / sampleRateHz) ** 2;
  const weight = (1 - Math.sqrt(1 - (1 - zeroGain ** 2) / sineSquared)) / 2;
  return { ...allPoleSection, b0: 1 - weight, b1: weight };
}

function designWeighting(sampleRateHz) {
  const [pole1, pole2, pole3] = [POLE_1_HZ, POLE_2_HZ, POLE_3_HZ].map((poleHz) => {
    const warped = Math.tan((Math.PI * poleHz) / sampleRateHz);
    return (1 - warped) / (1 + warped);
  });
  const createHighPass = (pole) => ({ b0: 1, b1: -1, b2: 0, a1: -pole, a2: 0 });
  const lowPass = designLowPass(sampleRateHz);
  const cSections = [createHighPass(pole1), createHighPass(pole1), lowPass];
  const aSections = [...cSections, createHighPass(pole2), createHighPass(pole3)];
  const aGain = getCascadeGain(aSections, REFERENCE_HZ, sampleRateHz);
  const cGain = getCascadeGain(cSections, REFERENCE_HZ, sampleRateHz);
  return {
    ...lowPass,
    b0: lowPass.b0 / aGain,
    b1: lowPass.b1 / aGain,
    pole1,
    pole2,
    pole3,
    cEnergyScale: (aGain / cGain) ** 2,
  };
}

/**
 * Returns the A- and C-weighting filters. They share their first three stages and run as one loop
 * on local variables, because Hermes interprets every operation. Both remove DC.
 */
export function createWeightingFilter(sampleRateHz) {
  const coefficients = designWeighting(sampleRateHz);
  const state = new Float64Array(7);
  const sums = { aEnergy: 0, unscaledCEnergy: 0, isClipped: false };
  let isStarted = false;

  /**
   * Writes the A-weighted `input[startIndex..endIndex)` to `output` from `outputIndex`, and adds
   * those samples to the sums. `startIndex` must be less than `endIndex`.
   */
  function filterRange(input, startIndex, endIndex, output, outputIndex) {
    // Starting from the first sample's value keeps a DC offset from entering as a step.
    if (!isStarted) state[0] = input[startIndex];
    isStarted = true;

    const { pole1, pole2, pole3, b0, b1, a1, a2 } = coefficients;
    const clippingPower = CLIPPING_AMPLITUDE ** 2;
    let lastSample = state[0];
    let lastStage1 = state[1];
    let lastStage2 = state[2];
    let lastC = state[3];
    let secondLastC = state[4];
    let lastStage4 = state[5];
    let aSample = state[6];
    let { aEnergy, unscaledCEnergy } = sums;
    for (let index = startIndex; index < endIndex; index++) {
      const sample = input[index];
      if (sample * sample >= clippingPower) sums.isClipped = true;
      const stage1 = sample - lastSample + pole1 * lastStage1;
      const stage2 = stage1 - lastStage1 + pole1 * lastStage2;
      const cSample = b0 * stage2 + b1 * lastStage2 - a1 * lastC - a2 * secondLastC;
      const stage4 = cSample - lastC + pole2 * lastStage4;
      aSample = stage4 - lastStage4 + pole3 * aSample;
      output[outputIndex++] = aSample;
      aEnergy += aSample * aSample;
      unscaledCEnergy += cSample * cSample;
      lastSample = sample;
      lastStage1 = stage1;
      lastStage2 = stage2;
      secondLastC = lastC;
      lastC = cSample;
      lastStage4 = stage4;
    }
    state[0] = lastSample;
    state[1] = lastStage1;
    state[2] = lastStage2;
    state[3] = lastC;
    state[4] = secondLastC;
    state[5] = lastStage4;
    state[6] = aSample;
    sums.aEnergy = aEnergy;
    sums.unscaledCEnergy = unscaledCEnergy;
  }

  /** Writes the A-weighted `input` to `output` and returns `output`. */
  function filterSamples(input, output = new Float64Array(input.length)) {
    if (input.length > 0) filterRange(input, 0, input.length, output, 0);
    return output;
  }

  function clearSums() {
    sums.aEnergy = 0;
    sums.unscaledCEnergy = 0;
    sums.isClipped = false;
  }

  // An energy is the sum of the squared weighted samples since the last clearSums().
  return {
    filterRange,
    filterSamples,
    clearSums,
    getAEnergy: () => sums.aEnergy,
    getCEnergy: () => sums.unscaledCEnergy * coefficients.cEnergyScale,
    hasClipped: () => sums.isClipped,
  };
}

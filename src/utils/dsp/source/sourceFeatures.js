import { sumValues } from '../../statistics';
import { BLOCKS_PER_FRAME } from '../levelStream';
import { getFrameLength } from '../octaveBands';
import { createRingBuffer } from '../ringBuffer';
import { appendBandDynamics } from './bandDynamics';
import { createBandShapeMeter, SHAPE_BAND_COUNT, SHAPE_COEFFICIENT_COUNT } from './bandShape';
import { createEnvelopeTracker } from './envelopeFeatures';
import { createFineStructureMeter, RIPPLE_VALUE_COUNT } from './fineStructure';
import { createLongTermSpectrumTracker } from './longTermSpectrum';
import { getLogChange, getMoments, removeMean, sumProducts } from './series';

export const SOURCE_WINDOW_SEC = 5;
export const MIN_SOURCE_SEC = 3;

// Changes of log pitch from one frame to the next: a held note, a speaker's glide, then a jump.
const PITCH_STEP_EDGES = [0, 0.01, 0.04, 0.15];

/**
 * Turns the level stream's spectra and block energies of the last 5 s into the classifier's input.
 * No feature depends on the level. Any change here needs `npm run train`.
 */
export function createSourceFeatureTracker(sampleRateHz) {
  const frameRateHz = sampleRateHz / getFrameLength(sampleRateHz);
  const frameCapacity = Math.round(SOURCE_WINDOW_SEC * frameRateHz);
  // The bin width of an FFT equals the rate of frames that do not overlap.
  const shapeMeter = createBandShapeMeter(frameRateHz);
  const fineMeter = createFineStructureMeter({ binWidthHz: frameRateHz, frameCapacity });
  const longTermTracker = createLongTermSpectrumTracker({ binWidthHz: frameRateHz, frameCapacity });
  const envelopeTracker = createEnvelopeTracker({
    blockRateHz: frameRateHz * BLOCKS_PER_FRAME,
    windowSec: SOURCE_WINDOW_SEC,
  });

  // A track holds one value per frame.
  const createTrack = () => createRingBuffer(frameCapacity);
  const levelTrack = createTrack();
  const bandTracks = Array.from({ length: SHAPE_BAND_COUNT }, createTrack);
  const coefficientTracks = Array.from({ length: SHAPE_COEFFICIENT_COUNT }, createTrack);
  const rippleTracks = Array.from({ length: RIPPLE_VALUE_COUNT }, createTrack);
  const tuningCosineTrack = createTrack();
  const tuningSineTrack = createTrack();
  const tuningStrengthTrack = createTrack();
  const peakWeightTrack = createTrack();
  const harmonicityTrack = createTrack();
  const pitchTrack = createTrack();

  function addSpectrum(powerSpectrum) {
    longTermTracker.addSpectrum(powerSpectrum);
    const shape = shapeMeter.measureShape(powerSpectrum);
    levelTrack.addValue(shape.logTotalPower);
    addToTracks(bandTracks, shape.logPowers);
    addToTracks(coefficientTracks, shape.coefficients);

    const frame = fineMeter.measureFrame(powerSpectrum);
    addToTracks(rippleTracks, frame.rippleValues);
    tuningCosineTrack.addValue(frame.tuningCosine);
    tuningSineTrack.addValue(frame.tuningSine);
    tuningStrengthTrack.addValue(Math.hypot(frame.tuningCosine, frame.tuningSine));
    peakWeightTrack.addValue(frame.peakWeight);
    harmonicityTrack.addValue(frame.harmonicity);
    pitchTrack.addValue(frame.logPitch);
  }

  function appendShapeFeatures(levels, meanLevel, weights, features) {
    const loudLevel = meanLevel + sumProducts(levels, weights, 0, levels.length);
    const bandSeries = bandTracks.map((track) => track.getValues());
    for (const values of bandSeries) {
      features.push(sumProducts(values, weights, 0, values.length) - loudLevel);
      removeMean(values);
    }
    appendBandDynamics(bandSeries, levels, features);
    for (const track of coefficientTracks) {
      const values = track.getValues();
      removeMean(values);
      features.push(getMoments(values).logSpread, getLogChange(values, 1), getLogChange(values, 3));
    }
  }

  function appendToneFeatures(weights, features) {
    for (const track of [...rippleTracks, harmonicityTrack]) {
      const values = track.getValues();
      const loudMean = sumProducts(values, weights, 0, values.length);
      const mean = removeMean(values);
      features.push(mean, loudMean, getMoments(values).logSpread);
    }
    const sumTrack = (track) => track.sumLast(frameCapacity);
    const peakWeight = sumTrack(peakWeightTrack) + 1;
    features.push(
      Math.log(peakWeight / weights.length),
      Math.hypot(sumTrack(tuningCosineTrack), sumTrack(tuningSineTrack)) / peakWeight,
      sumTrack(tuningStrengthTrack) / peakWeight,
    );
  }

  function appendPitchFeatures(features) {
    const pitches = pitchTrack.getValues();
    const harmonicities = harmonicityTrack.getValues();
    const stepWeights = PITCH_STEP_EDGES.map(() => 0);
    let totalWeight = 1e-9;
    let pitchSum = 0;
    for (let index = 1; index < pitches.length; index++) {
      const weight = (harmonicities[index] * harmonicities[index - 1]) ** 2;
      const step = Math.abs(pitches[index] - pitches[index - 1]);
      let range = PITCH_STEP_EDGES.length - 1;
      while (step < PITCH_STEP_EDGES[range]) range--;
      stepWeights[range] += weight;
      totalWeight += weight;
      pitchSum += weight * pitches[index];
    }
    features.push(pitchSum / totalWeight, ...stepWeights.map((weight) => weight / totalWeight));
  }

  /** Returns the feature vector. It needs MIN_SOURCE_SEC of input. */
  function getFeatures() {
    const levels = levelTrack.getValues();
    const meanLevel = removeMean(levels);
    const weights = getAmplitudeWeights(levels);
    const features = [];
    appendShapeFeatures(levels, meanLevel, weights, features);
    appendToneFeatures(weights, features);
    appendPitchFeatures(features);
    fineMeter.appendSteadyToneFeatures(features);
    longTermTracker.appendFeatures(features);
    envelopeTracker.appendFeatures(features);
    return features;
  }

  return { addBlock: envelopeTracker.addBlock, addSpectrum, getFeatures };
}

function addToTracks(tracks, values) {
  for (let index = 0; index < tracks.length; index++) tracks[index].addValue(values[index]);
}

// Weights that sum to 1 and favour the loud frames, since the pauses hold only the room's noise.
function getAmplitudeWeights(logPowers) {
  const amplitudes = logPowers.map((logPower) => Math.exp(logPower / 2));
  const sum = sumValues(amplitudes);
  return amplitudes.map((amplitude) => amplitude / sum);
}

import { convertDbToPower, convertPowerToDb } from '../acoustics/decibels';
import { BAND_COUNT, createOctaveSplitter } from './octaveBands';
import { createWeightingFilter } from './weighting';

// A block is about 5 ms, in which the Fast time weighting decays by under 0.2 dB.
export const BLOCKS_PER_FRAME = 16;

/**
 * The stage that the position, hold and meter analyzers share. It weights samples and calls back:
 * - `onBlock(aEnergy, cEnergy, isClipped)` after every `blockLength` samples;
 * - `onSpectrum(powerSpectrum)`, optional, with the A-weighted spectrum of every frame;
 * - `onSpan({ energy, bandEnergies })` with the A-weighted energy of `frameLength` samples.
 * An energy is a sum of squared samples. The arrays and objects that it passes are reused.
 */
export function createLevelStream({ sampleRateHz, fullScaleDb, onBlock, onSpectrum, onSpan }) {
  const filter = createWeightingFilter(sampleRateHz);
  const splitter = createOctaveSplitter({ sampleRateHz, onSpectrum });
  const { frameLength, history } = splitter;
  const blockLength = frameLength / BLOCKS_PER_FRAME;
  const fullScalePower = convertDbToPower(fullScaleDb);
  const totalBandEnergies = new Float64Array(BAND_COUNT);
  let sampleCount = 0;
  let totalAEnergy = 0;
  let totalCEnergy = 0;
  let wasClipped = false;

  function completeBlock() {
    const aEnergy = filter.getAEnergy();
    const cEnergy = filter.getCEnergy();
    const isClipped = filter.hasClipped();
    filter.clearSums();
    totalAEnergy += aEnergy;
    totalCEnergy += cEnergy;
    wasClipped ||= isClipped;
    splitter.addEnergy((sampleCount - blockLength) % frameLength, aEnergy);
    onBlock(aEnergy, cEnergy, isClipped);
    if (sampleCount % frameLength !== 0) return;

    const span = splitter.completeFrame();
    for (let band = 0; band < BAND_COUNT; band++) {
      totalBandEnergies[band] += span.bandEnergies[band];
    }
    onSpan(span);
  }

  function addSamples(samples) {
    const { length } = samples;
    let startIndex = 0;
    while (startIndex < length) {
      const endIndex = Math.min(startIndex + blockLength - (sampleCount % blockLength), length);
      const historyIndex = frameLength + (sampleCount % frameLength);
      filter.filterRange(samples, startIndex, endIndex, history, historyIndex);
      sampleCount += endIndex - startIndex;
      startIndex = endIndex;
      if (sampleCount % blockLength === 0) completeBlock();
    }
  }

  /** Returns the level of an `energy` that is spread over `length` samples. */
  function convertEnergyToDb(energy, length) {
    return convertPowerToDb((fullScalePower * energy) / length);
  }

  /** Returns the octave levels of all samples so far. It may run up to three FFTs. */
  function getBands() {
    const pendingEnergies = splitter.getPendingBandEnergies(
      sampleCount % frameLength,
      filter.getAEnergy(),
    );
    return Array.from(totalBandEnergies, (energy, band) =>
      convertEnergyToDb(energy + pendingEnergies[band], sampleCount),
    );
  }

  // The levels cover every sample so far, and need at least one.
  return {
    blockLength,
    frameLength,
    addSamples,
    convertEnergyToDb,
    getBands,
    getSampleCount: () => sampleCount,
    getLaeqDb: () => convertEnergyToDb(totalAEnergy + filter.getAEnergy(), sampleCount),
    getLceqDb: () => convertEnergyToDb(totalCEnergy + filter.getCEnergy(), sampleCount),
    hasClipped: () => wasClipped || filter.hasClipped(),
  };
}

import {
  getCorrelation,
  getMaximum,
  getMoments,
  getMovingMeans,
  removeMean,
  subtractSeries,
} from './series';

const REGION_EDGES_HZ = [45, 150, 350, 800, 1600, 3200, 7000];
const FRAMES_PER_CHUNK = 6;
const MIN_BIN_POWER = 1e-14;
// Tones are narrower than the first radius, and the resonances of a casing than the second.
const TONE_RADIUS_HZ = 47;
const RESONANCE_RADIUS_HZ = 280;

/**
 * Describes the spectrum averaged over the kept frames, and how its first third differs from its
 * last. A machine keeps its tones; a vehicle's move; rain and wind have none.
 */
export function createLongTermSpectrumTracker({ binWidthHz, frameCapacity }) {
  const getBin = (frequencyHz) => Math.round(frequencyHz / binWidthHz);
  const edgeBins = REGION_EDGES_HZ.map(getBin);
  const binCount = edgeBins[edgeBins.length - 1];
  // Each chunk is the summed spectrum of some frames. The newest is last and may not be full.
  const chunks = [];
  const maxChunkCount = Math.round(frameCapacity / FRAMES_PER_CHUNK);
  let frameCount = 0;

  function addSpectrum(powerSpectrum) {
    if (frameCount++ % FRAMES_PER_CHUNK === 0) {
      const chunk = chunks.length < maxChunkCount ? new Float64Array(binCount) : chunks.shift();
      chunk.set(powerSpectrum.subarray(0, binCount));
      chunks.push(chunk);
    } else {
      addSeries(chunks[chunks.length - 1], powerSpectrum);
    }
  }

  function appendFeatures(features) {
    const thirdCount = Math.round(chunks.length / 3);
    const earlySums = sumSeries(chunks.slice(0, thirdCount));
    const lateSums = sumSeries(chunks.slice(-thirdCount));
    const totalSums = sumSeries([earlySums, lateSums, ...chunks.slice(thirdCount, -thirdCount)]);
    const [early, late, total] = [earlySums, lateSums, totalSums].map(convertToLogarithms);
    const smoothTones = (values) => getMovingMeans(values, getBin(TONE_RADIUS_HZ));
    const earlyTones = subtractSeries(early, smoothTones(early));
    const lateTones = subtractSeries(late, smoothTones(late));
    const smoothTotal = smoothTones(total);
    const tones = subtractSeries(total, smoothTotal);
    const trend = getMovingMeans(total, getBin(RESONANCE_RADIUS_HZ));

    for (let region = 0; region < edgeBins.length - 1; region++) {
      const selectRegion = (values) => values.subarray(edgeBins[region], edgeBins[region + 1]);
      const getLogSpread = (first, second) => {
        const differences = subtractSeries(selectRegion(first), selectRegion(second));
        removeMean(differences);
        return getMoments(differences).logSpread;
      };
      features.push(
        getMoments(selectRegion(tones)).logSpread,
        Math.log(Math.max(0, getMaximum(selectRegion(tones))) + 0.05),
        getLogSpread(smoothTotal, trend),
        getCorrelation(selectRegion(earlyTones), selectRegion(lateTones)),
        getLogSpread(earlyTones, lateTones),
        getLogSpread(early, late),
      );
    }
  }

  return { addSpectrum, appendFeatures };
}

function addSeries(sums, values) {
  for (let index = 0, { length } = sums; index < length; index++) sums[index] += values[index];
}

function sumSeries([first, ...others]) {
  const sums = first.slice();
  others.forEach((values) => addSeries(sums, values));
  return sums;
}

function convertToLogarithms(powers) {
  const { log } = Math;
  const minPower = MIN_BIN_POWER;
  for (let index = 0, { length } = powers; index < length; index++) {
    powers[index] = log(powers[index] + minPower);
  }
  return powers;
}

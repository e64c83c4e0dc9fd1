import { createLevelHistogram } from './levelHistogram';
import { createLevelStream } from './levelStream';
import { BAND_COUNT } from './octaveBands';
import { createRingBuffer } from './ringBuffer';

const TICKS_PER_SEC = 10;
const MAX_TREND_LENGTH = 600;
const MAX_WINDOW_SEC = 5;
const OVERLOAD_HOLD_SEC = 2;

// IEC 61672-1 time weighting F. Its average starts at zero and is within 0.1 dB after 0.5 s.
const FAST_TIME_CONSTANT_SEC = 0.125;
const FAST_SETTLING_SEC = 0.5;

/**
 * Keeps the sliding and whole-run levels of one meter run, in constant memory. It passes on the
 * level stream's `onBlock` and `onSpectrum`, and calls `onSecond(elapsedSec)` every second.
 */
export function createMeterLevels({ sampleRateHz, fullScaleDb, onBlock, onSpectrum, onSecond }) {
  const stream = createLevelStream({
    sampleRateHz,
    fullScaleDb,
    onBlock: addBlock,
    onSpan: addSpan,
    onSpectrum,
  });
  const { blockLength, frameLength, convertEnergyToDb } = stream;
  const fastDecay = Math.exp(-blockLength / sampleRateHz / FAST_TIME_CONSTANT_SEC);
  const spansPerSec = Math.round(sampleRateHz / frameLength);
  const createTickBuffer = () => createRingBuffer(MAX_WINDOW_SEC * TICKS_PER_SEC);
  const tickAEnergies = createTickBuffer();
  const tickCEnergies = createTickBuffer();
  const tickLengths = createTickBuffer();
  const spanEnergies = Array.from({ length: BAND_COUNT }, () => createRingBuffer(spansPerSec));
  const fastHistogram = createLevelHistogram();
  const tick = { aEnergy: 0, cEnergy: 0, length: 0 };
  const trend = [];
  let tickCount = 0;
  let spanCount = 0;
  let fastEnergy = 0;
  let maxFastEnergy = 0;
  let minDb = null;
  let maxDb = null;
  let lastClippedIndex = -Infinity;

  function addBlock(aEnergy, cEnergy, isClipped) {
    onBlock(aEnergy);
    const sampleCount = stream.getSampleCount();
    if (isClipped) lastClippedIndex = sampleCount;
    fastEnergy = aEnergy + fastDecay * (fastEnergy - aEnergy);
    if (fastEnergy > maxFastEnergy) maxFastEnergy = fastEnergy;
    tick.aEnergy += aEnergy;
    tick.cEnergy += cEnergy;
    tick.length += blockLength;
    // A tick ends with the last block that fits into its 100 ms.
    const tickEndIndex = ((tickCount + 1) * sampleRateHz) / TICKS_PER_SEC;
    if (sampleCount + blockLength > tickEndIndex) completeTick();
  }

  function completeTick() {
    tickAEnergies.addValue(tick.aEnergy);
    tickCEnergies.addValue(tick.cEnergy);
    tickLengths.addValue(tick.length);
    tick.aEnergy = 0;
    tick.cEnergy = 0;
    tick.length = 0;
    tickCount++;

    const timeSec = tickCount / TICKS_PER_SEC;
    const levelDb = getRecentLevelDb(tickAEnergies, 1);
    trend.push({ t: timeSec, dbA: levelDb });
    if (trend.length > MAX_TREND_LENGTH) trend.shift();
    if (timeSec >= 1) {
      minDb = Math.min(minDb ?? levelDb, levelDb);
      maxDb = Math.max(maxDb ?? levelDb, levelDb);
    }
    if (timeSec >= FAST_SETTLING_SEC) {
      fastHistogram.addLevel(convertEnergyToDb(fastEnergy, blockLength));
    }
    if (Number.isInteger(timeSec)) onSecond(timeSec);
  }

  function addSpan({ bandEnergies }) {
    for (let band = 0; band < BAND_COUNT; band++) spanEnergies[band].addValue(bandEnergies[band]);
    spanCount++;
  }

  function getRecentLevelDb(tickEnergies, windowSec) {
    if (tickCount === 0) return null;
    const count = windowSec * TICKS_PER_SEC;
    return convertEnergyToDb(tickEnergies.sumLast(count), tickLengths.sumLast(count));
  }

  function getLiveBands() {
    if (spanCount === 0) return null;
    // The first span starts a quarter of a frame before the first sample.
    const length = Math.min(spanCount - 0.25, spansPerSec) * frameLength;
    return spanEnergies.map((energies) => convertEnergyToDb(energies.sumLast(spansPerSec), length));
  }

  function getLevels() {
    const sampleCount = stream.getSampleCount();
    const isKnown = tickCount > 0;
    return {
      levelDb: getRecentLevelDb(tickAEnergies, 1),
      elapsedSec: sampleCount / sampleRateHz,
      minDb,
      maxDb,
      laeqDb: isKnown ? stream.getLaeqDb() : null,
      lceqDb: isKnown ? stream.getLceqDb() : null,
      lafMaxDb: isKnown ? convertEnergyToDb(maxFastEnergy, blockLength) : null,
      l10Db: fastHistogram.getExceededLevelDb(10),
      l90Db: fastHistogram.getExceededLevelDb(90),
      liveLceqDb: getRecentLevelDb(tickCEnergies, 1),
      liveBands: getLiveBands(),
      trend: trend.slice(),
      isOverloaded: sampleCount - lastClippedIndex < OVERLOAD_HOLD_SEC * sampleRateHz,
      wasOverloaded: stream.hasClipped(),
    };
  }

  // `windowSec` is a whole number of seconds, at most MAX_WINDOW_SEC.
  return {
    addSamples: stream.addSamples,
    getBands: stream.getBands,
    getLevels,
    getRecentLaeqDb: (windowSec) => getRecentLevelDb(tickAEnergies, windowSec),
    getRecentLceqDb: (windowSec) => getRecentLevelDb(tickCEnergies, windowSec),
  };
}

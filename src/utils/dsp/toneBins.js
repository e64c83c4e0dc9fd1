import { TONE_BAND_CENTRES_HZ, TONE_FREQUENCIES_HZ, TONES_PER_BAND } from './tonePlan';

const SPEED_OF_SOUND_M_PER_SEC = 343;

// Each phone's clock may be 100 ppm off, in opposite directions.
const MAX_CLOCK_ERROR_RATIO = 200e-6;

// A moving microphone spreads a tone by the Doppler effect, and the Hann window spreads it more.
// A tone is summed within the first spread, and noise is read only beyond the second.
const TONE_SPREAD = { speedMPerSec: 0.5, binCount: 1.5 };
const GUARD_SPREAD = { speedMPerSec: 1, binCount: 2.2 };

const NOISE_BINS_PER_SIDE = 10;

function getBinRange(frequencyHz, { speedMPerSec, binCount }, binWidthHz) {
  const centreBin = frequencyHz / binWidthHz;
  const shiftRatio = speedMPerSec / SPEED_OF_SOUND_M_PER_SEC + MAX_CLOCK_ERROR_RATIO;
  const halfWidth = centreBin * shiftRatio + binCount;
  return listBins(Math.ceil(centreBin - halfWidth), Math.floor(centreBin + halfWidth));
}

function listBins(firstBin, lastBin) {
  return Array.from({ length: lastBin - firstBin + 1 }, (_, index) => firstBin + index);
}

function findNoiseBins(startBin, step, guardedBins) {
  const bins = [];
  for (let bin = startBin; bins.length < NOISE_BINS_PER_SIDE; bin += step) {
    if (!guardedBins.has(bin)) bins.push(bin);
  }
  return bins;
}

/**
 * Maps the tone plan onto a spectrum whose bins are `binWidthHz` apart. Returns `binCount`, the
 * length of spectrum that is needed, and `bands`. A band has `centreHz`, `noiseBins` (all bins
 * between its tones) and `tones`, each with its own `bins` and its nearest `noiseBins`.
 */
export function mapToneBins(binWidthHz) {
  const guardedBins = new Set(
    TONE_FREQUENCIES_HZ.flatMap((toneHz) => getBinRange(toneHz, GUARD_SPREAD, binWidthHz)),
  );
  const tones = TONE_FREQUENCIES_HZ.map((toneHz) => {
    const bins = getBinRange(toneHz, TONE_SPREAD, binWidthHz);
    const noiseBins = [-1, 1].flatMap((step) => findNoiseBins(bins[0], step, guardedBins));
    return { bins, noiseBins };
  });
  const bands = TONE_BAND_CENTRES_HZ.map((centreHz, index) => {
    const bandTones = tones.slice(index * TONES_PER_BAND, (index + 1) * TONES_PER_BAND);
    const bandBins = listBins(
      bandTones[0].bins[0],
      Math.max(...bandTones[TONES_PER_BAND - 1].bins),
    );
    const noiseBins = bandBins.filter((bin) => !guardedBins.has(bin));
    return { centreHz, tones: bandTones, noiseBins };
  });
  return { bands, binCount: Math.max(...tones[tones.length - 1].noiseBins) + 1 };
}

/** Returns the mean power of `bins` in `spectrum`. */
export function getMeanBinPower(spectrum, bins) {
  let power = 0;
  for (let index = 0; index < bins.length; index++) power += spectrum[bins[index]];
  return power / bins.length;
}

import { convertPowerToDb } from '../acoustics/decibels';
import { getMean, getMedian, getPercentile } from '../statistics';
import { getMeanBinPower } from './toneBins';
import { TONES_PER_BAND } from './tonePlan';

// A frame is disturbed when its noise is this many times that of the quietest quarter of frames,
// unless it is still negligible beside the tones.
const DISTURBED_NOISE_RATIO = 2.5;
const NEGLIGIBLE_NOISE_RATIO = 0.03;

// A hum is a value that exceeds the median by three robust standard deviations, and by 4 dB.
const OUTLIER_DEVIATION_COUNT = 3;
const OUTLIER_MIN_EXCESS_DB = 4;
const DEVIATIONS_PER_MEDIAN_DEVIATION = 1.4826;

// The tones are detected when they exceed the noise by five standard errors and by a third of it.
const DETECTION_ERROR_COUNT = 5;
const MIN_SIGNAL_TO_NOISE_RATIO = 1 / 3;

// Hums on adjacent tones escape the outlier rule, so the tones other than the strongest three must
// still reach a quarter of the threshold, as they do on a slope of 24 dB an octave.
const STRONGEST_TONE_COUNT = 3;
const MIN_REMAINDER_RATIO = 1 / 4;

function getOutlierThresholdDb(levelsDb) {
  const medianDb = getMedian(levelsDb);
  const deviationDb =
    DEVIATIONS_PER_MEDIAN_DEVIATION *
    getMedian(levelsDb.map((levelDb) => Math.abs(levelDb - medianDb)));
  return medianDb + Math.max(OUTLIER_MIN_EXCESS_DB, OUTLIER_DEVIATION_COUNT * deviationDb);
}

function excludeHumBins(powers) {
  const levelsDb = powers.map(convertPowerToDb);
  const thresholdDb = getOutlierThresholdDb(levelsDb);
  return powers.filter((_, index) => levelsDb[index] <= thresholdDb);
}

// A hum also stands above both neighbours, unlike the top of a speaker's or a wall's slope.
function excludeHumTones(tones) {
  const levelsDb = tones.map((tone) => convertPowerToDb(tone.totalPower));
  const thresholdDb = getOutlierThresholdDb(levelsDb);
  return tones.filter((_, index) => {
    const neighbourDb = Math.max(
      levelsDb[index - 1] ?? -Infinity,
      levelsDb[index + 1] ?? -Infinity,
    );
    return levelsDb[index] <= Math.max(thresholdDb, neighbourDb + OUTLIER_MIN_EXCESS_DB);
  });
}

function selectUndisturbedFrames(frames, bandIndex) {
  const getQuartile = (key) =>
    getPercentile(
      frames.map((frame) => frame.bandPowers[bandIndex][key]),
      25,
    );
  const maxNoisePower = Math.max(
    DISTURBED_NOISE_RATIO * getQuartile('noisePower'),
    NEGLIGIBLE_NOISE_RATIO * getQuartile('tonePower'),
  );
  return frames.filter((frame) => frame.bandPowers[bandIndex].noisePower <= maxNoisePower);
}

function measureTone({ bins, noiseBins }, frames) {
  const getBinPower = (bin) => {
    let power = 0;
    for (let index = 0; index < frames.length; index++) power += frames[index].spectrum[bin];
    return power / frames.length;
  };
  const noisePowers = excludeHumBins(noiseBins.map(getBinPower));
  const noiseBinPower = getMean(noisePowers);
  const noiseVariance = getMean(noisePowers.map((power) => (power - noiseBinPower) ** 2));
  return {
    totalPower: bins.length * getMean(bins.map(getBinPower)),
    noisePower: bins.length * noiseBinPower,
    // Adjacent bins are taken as fully correlated, as they are in noise that a room has coloured.
    noiseVariance: bins.length ** 2 * noiseVariance,
  };
}

/** Returns the typical power per bin at the tones of `band` in one `spectrum`, and between them. */
export function getBandPowers(band, spectrum) {
  return {
    tonePower: getMedian(band.tones.map((tone) => getMeanBinPower(spectrum, tone.bins))),
    noisePower: getMeanBinPower(spectrum, band.noiseBins),
  };
}

/**
 * Measures the summed level of the tones of `band`, without the noise under them, over `frames`
 * (`{ spectrum, bandPowers }`). Where `isDetected` is false, `levelDb` is an upper bound.
 */
export function measureToneBand(band, bandIndex, frames) {
  const undisturbedFrames = selectUndisturbedFrames(frames, bandIndex);
  const tones = excludeHumTones(band.tones.map((tone) => measureTone(tone, undisturbedFrames)));
  const getToneMean = (key) => getMean(tones.map((tone) => tone[key]));
  const noisePower = getToneMean('noisePower');
  const signalPowers = tones
    .map((tone) => tone.totalPower - tone.noisePower)
    .sort((first, second) => second - first);
  const signalPower = getMean(signalPowers);
  const thresholdPower = Math.max(
    DETECTION_ERROR_COUNT * Math.sqrt(getToneMean('noiseVariance') / tones.length),
    MIN_SIGNAL_TO_NOISE_RATIO * noisePower,
  );
  const isDetected =
    signalPower > thresholdPower &&
    getMean(signalPowers.slice(STRONGEST_TONE_COUNT)) > MIN_REMAINDER_RATIO * thresholdPower;
  const tonePower = isDetected ? signalPower : Math.max(signalPower, 0) + thresholdPower / 2;
  return {
    centreHz: band.centreHz,
    levelDb: convertPowerToDb(tonePower * TONES_PER_BAND),
    isDetected,
  };
}

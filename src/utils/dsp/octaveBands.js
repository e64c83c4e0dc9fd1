import { OCTAVE_CENTRES_HZ } from '../acoustics/bands';
import { createSpectrumAnalyzer, sumBandPower } from './spectrum';

export const BAND_COUNT = OCTAVE_CENTRES_HZ.length;

// IEC 61260-1 base-ten octaves: the exact centres are 1 kHz times a power of 10^0.3.
export const BAND_EDGES_HZ = Array.from(
  { length: BAND_COUNT + 1 },
  (_, index) => 1000 * 10 ** (0.3 * (index - OCTAVE_CENTRES_HZ.indexOf(1000) - 0.5)),
);

// A gap with this many times the energy of the centres beside it holds a sound that they miss.
const TRANSIENT_ENERGY_RATIO = 2;

/** Returns 4096 at phone sample rates and a multiple above them, so the 63 Hz band is resolved. */
export function getFrameLength(sampleRateHz) {
  return 4096 * 2 ** Math.max(0, Math.round(Math.log2(sampleRateHz / 48000)));
}

/**
 * Splits the energy of a stream into octave bands, with one FFT per frame.
 *
 * Hann frames that do not overlap see only their centre half well. So a spectrum gives only the
 * shares of the bands, and the energy that is shared out is summed from the samples. The gap
 * between two centres takes the shares of both, or gets its own FFT if it holds a transient.
 *
 * The caller writes the current frame to `history` from index `frameLength`, reports what it wrote
 * with `addEnergy`, and calls `completeFrame`. The previous frame precedes it and zeros follow it.
 */
export function createOctaveSplitter({ sampleRateHz, onSpectrum }) {
  const frameLength = getFrameLength(sampleRateHz);
  const binWidthHz = sampleRateHz / frameLength;
  const { computePowerSpectrum } = createSpectrumAnalyzer(frameLength);
  const history = new Float64Array(2.5 * frameLength);
  // The gap before the current frame's centre, that centre, and the gap after it.
  const segmentEnergies = new Float64Array(3);
  // Each holds the power of every band, then the power of the whole spectrum.
  const centrePowers = new Float64Array(BAND_COUNT + 1);
  const lastCentrePowers = new Float64Array(BAND_COUNT + 1);
  const gapPowers = new Float64Array(BAND_COUNT + 1);
  const span = { energy: 0, bandEnergies: new Float64Array(BAND_COUNT) };
  let lastCentreEnergy = 0;

  function measureSegment(segmentIndex, powers) {
    const spectrum = computePowerSpectrum(history, ((segmentIndex + 1) * frameLength) / 2);
    let totalPower =
      sumBandPower(spectrum, binWidthHz, 0, BAND_EDGES_HZ[0]) +
      sumBandPower(spectrum, binWidthHz, BAND_EDGES_HZ[BAND_COUNT], Infinity);
    for (let band = 0; band < BAND_COUNT; band++) {
      const highHz = BAND_EDGES_HZ[band + 1];
      powers[band] = sumBandPower(spectrum, binWidthHz, BAND_EDGES_HZ[band], highHz);
      totalPower += powers[band];
    }
    powers[BAND_COUNT] = totalPower;
    return spectrum;
  }

  /** Records the `energy` of samples from `frameIndex` that lie within one quarter of the frame. */
  function addEnergy(frameIndex, energy) {
    segmentEnergies[getSegmentIndex(frameIndex, frameLength)] += energy;
  }

  /** Returns the span from the end of the last centre to the end of this one, as a reused object. */
  function completeFrame() {
    const gapEnergy = segmentEnergies[0];
    const centreEnergy = segmentEnergies[1];
    const spectrum = measureSegment(1, centrePowers);
    onSpectrum?.(spectrum);
    if (gapEnergy > TRANSIENT_ENERGY_RATIO * Math.max(lastCentreEnergy, centreEnergy)) {
      measureSegment(0, gapPowers);
    } else {
      for (let index = 0; index <= BAND_COUNT; index++) {
        gapPowers[index] = lastCentrePowers[index] + centrePowers[index];
      }
    }
    span.energy = gapEnergy + centreEnergy;
    span.bandEnergies.fill(0);
    shareEnergy(gapEnergy, gapPowers, span.bandEnergies);
    shareEnergy(centreEnergy, centrePowers, span.bandEnergies);

    history.set(history.subarray(frameLength, 2 * frameLength));
    segmentEnergies[0] = segmentEnergies[2];
    segmentEnergies.fill(0, 1);
    lastCentrePowers.set(centrePowers);
    lastCentreEnergy = centreEnergy;
    return span;
  }

  /**
   * Returns the band energies that no span has covered yet. The current frame holds `fillLength`
   * samples, of which the last have `unreportedEnergy`. Later results do not change.
   */
  function getPendingBandEnergies(fillLength, unreportedEnergy) {
    history.fill(0, frameLength + fillLength);
    const energies = segmentEnergies.slice();
    energies[getSegmentIndex(fillLength, frameLength)] += unreportedEnergy;
    const bandEnergies = new Float64Array(BAND_COUNT);
    energies.forEach((energy, segmentIndex) => {
      const isTransient = energy > TRANSIENT_ENERGY_RATIO * lastCentreEnergy;
      if (isTransient) measureSegment(segmentIndex, gapPowers);
      shareEnergy(energy, isTransient ? gapPowers : lastCentrePowers, bandEnergies);
    });
    return bandEnergies;
  }

  return { frameLength, history, addEnergy, completeFrame, getPendingBandEnergies };
}

function getSegmentIndex(frameIndex, frameLength) {
  return Math.floor((2 * frameIndex) / frameLength + 0.5);
}

function shareEnergy(energy, powers, bandEnergies) {
  const totalPower = powers[BAND_COUNT];
  if (totalPower === 0) return;
  for (let band = 0; band < BAND_COUNT; band++) {
    bandEnergies[band] += (energy * powers[band]) / totalPower;
  }
}

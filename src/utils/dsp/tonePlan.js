// Copies of assets/test-signal.wav live on other phones, so a change here breaks those copies.
export const TONE_BAND_CENTRES_HZ = [250, 500, 1000, 2000, 4000];
export const TONES_PER_BAND = 12;

// Every tone is a multiple of this frequency, so the signal repeats twice a second.
export const FUNDAMENTAL_HZ = 2;

// Appliances hum at the harmonics of the mains, so each tone moves a little to keep clear of them.
const MAINS_FREQUENCIES_HZ = [50, 60];
const MAINS_CLEARANCE_HZ = 14;
const MAX_SHIFT_RATIO = 0.015;

function getMainsClearanceHz(frequencyHz) {
  const distancesHz = MAINS_FREQUENCIES_HZ.map((mainsHz) =>
    Math.abs(frequencyHz - Math.round(frequencyHz / mainsHz) * mainsHz),
  );
  return Math.min(MAINS_CLEARANCE_HZ, ...distancesHz);
}

function selectFrequencyHz(nominalHz) {
  const maxStepCount = Math.floor((nominalHz * MAX_SHIFT_RATIO) / FUNDAMENTAL_HZ);
  const nearestHz = Math.round(nominalHz / FUNDAMENTAL_HZ) * FUNDAMENTAL_HZ;
  let bestHz = nearestHz;
  for (let step = 1; step <= maxStepCount; step++) {
    for (const candidateHz of [-step, step].map((count) => nearestHz + count * FUNDAMENTAL_HZ)) {
      if (getMainsClearanceHz(candidateHz) > getMainsClearanceHz(bestHz)) bestHz = candidateHz;
    }
  }
  return bestHz;
}

/** The frequencies of the test signal's tones in ascending order, evenly spread over each octave. */
export const TONE_FREQUENCIES_HZ = TONE_BAND_CENTRES_HZ.flatMap((centreHz) =>
  Array.from({ length: TONES_PER_BAND }, (_, index) =>
    selectFrequencyHz(centreHz * 2 ** ((index + 0.5) / TONES_PER_BAND - 0.5)),
  ),
);

import { getDominantBand } from '../acoustics/bands';
import { POSITION_NOUNS } from './locations';

// A measure that attenuates no band by this much is weak at every frequency.
const MIN_USEFUL_ATTENUATION_DB = 3;

function describeNoise(dominantBand) {
  return `Noise is mainly ${dominantBand}-frequency`;
}

function describePath({ position, dominantBand }) {
  return `${describeNoise(dominantBand)} and comes through the ${POSITION_NOUNS[position]}.`;
}

function describeWeakness({ attenuationByBand }, dominantBand, predictedDeltaDb) {
  if (predictedDeltaDb < 0) return 'this measure resonates and would make it louder';
  if (Math.max(...attenuationByBand) < MIN_USEFUL_ATTENUATION_DB) {
    return 'this measure cuts too little at any frequency';
  }
  const strongestBand = getDominantBand(attenuationByBand);
  return strongestBand === dominantBand
    ? 'this measure cuts too little of it to notice'
    : `this measure mostly cuts ${strongestBand} frequencies`;
}

/** Returns the `reason` of a SimulationItem. `mainPath` is the loudest intrusion path, if any. */
export function describePrediction(prediction) {
  const { countermeasure, position, basis, dominantBand, mainPath, predictedDeltaDb } = prediction;
  const surfaceName = POSITION_NOUNS[position];

  if (basis === 'unrecorded') {
    const explanation = `The ${surfaceName} was not measured, so there is nothing to predict from.`;
    return mainPath ? `${explanation} ${describePath(mainPath)}` : explanation;
  }
  if (basis === 'otherPath') {
    const treatedPart = countermeasure.target === 'gap' ? `${surfaceName} gaps` : surfaceName;
    return `${describePath(mainPath)} This treats the ${treatedPart}.`;
  }
  if (basis === 'microphoneFloor') {
    return `It was too quiet at the ${surfaceName} for a phone to measure. Try again when you can hear the noise.`;
  }
  if (countermeasure.target === 'floor') {
    const noise = mainPath ? describePath(mainPath) : `${describeNoise(dominantBand)}.`;
    return `${noise} Rubber helps only under the machine that vibrates.`;
  }
  if (!prediction.effective) {
    const weakness = describeWeakness(countermeasure, dominantBand, predictedDeltaDb);
    return `${describeNoise(dominantBand)}; ${weakness}.`;
  }
  if (countermeasure.target === 'ear') return 'Protects your ears only. The room stays as loud.';
  return basis === 'ownPath'
    ? describePath({ position, dominantBand })
    : `No surface stood out. This helps only if the noise comes through the ${surfaceName}.`;
}

import { estimateAmbientDb, estimateBackgroundPower } from './background';
import { measureKnock, MIN_PEAK_ABOVE_BACKGROUND_DB } from './knock';
import { findImpulses } from './onsets';

// An impulse this far under the knocks is handling noise or a footstep.
const KNOCK_LEVEL_RANGE_DB = 15;

function selectLoudImpulses(impulses) {
  // The second loudest impulse is the reference, so that one slammed door hides no knock.
  const levelsDb = impulses.map(({ peak }) => peak.levelDb).sort((first, second) => second - first);
  const minLevelDb = (levelsDb[1] ?? levelsDb[0]) - KNOCK_LEVEL_RANGE_DB;
  return impulses.filter(({ peak }) => peak.levelDb >= minLevelDb);
}

// A syllable can pass for a knock, but it does not stand out from the talk around it.
function rejectMaskedKnocks(capture, knocks, backgroundPower) {
  const decayRanges = knocks
    .filter(({ errorCode }) => errorCode !== 'unclearDecay' && errorCode !== 'tooSoft')
    .map(({ decayRange }) => decayRange);
  const ambientDb = estimateAmbientDb(capture, decayRanges, backgroundPower);
  return knocks.map((knock) =>
    knock.errorCode || knock.peakDb - ambientDb >= MIN_PEAK_ABOVE_BACKGROUND_DB
      ? knock
      : { ...knock, decayMs: null, errorCode: 'tooSoft' },
  );
}

/** Returns the knocks after the lead-in, each as `measureKnock` gives it and with its `impulse`. */
export function findKnocks(capture, measureAttack) {
  const { envelopes, blockCount, firstOnsetIndex } = capture;
  const bandPower = estimateBackgroundPower(envelopes.band, capture);
  const impulses = selectLoudImpulses(
    findImpulses(envelopes.band, { blockCount, backgroundPower: bandPower }).filter(
      ({ startIndex }) => startIndex >= firstOnsetIndex,
    ),
  );
  if (impulses.length === 0) return [];

  const aWeightedPower = estimateBackgroundPower(envelopes.aWeighted, capture);
  const background = { bandPower, aWeightedPower, endIndex: impulses[0].startIndex };
  const knocks = impulses.map((impulse) => ({
    impulse,
    ...measureKnock(capture, impulse, { attack: measureAttack(capture, impulse), background }),
  }));
  return rejectMaskedKnocks(capture, knocks, aWeightedPower);
}

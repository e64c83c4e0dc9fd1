import { getCountermeasure } from '../acoustics/countermeasures';
import { isSourceVarying } from '../acoustics/levelUncertainty';
import {
  getPredictionErrorDb,
  getVerdict,
  isAtMicrophoneFloor,
  needsLongerAfter,
} from '../acoustics/verification';
import { describePerceivedChange, formatDrop } from './countermeasure';
import { formatDb, formatShortDate } from './format';
import { POSITION_NOUNS } from './locations';

// A larger uncertainty only says that the readings were too short for the source.
const MAX_SHOWN_UNCERTAINTY_DB = 20;
// An uncertainty over the smallest noticeable change leaves open how the drop sounds.
const MAX_PRECISE_UNCERTAINTY_DB = 3;

export const VERDICT_LABELS = {
  improved: 'Quieter',
  worse: 'Louder',
  inconclusive: 'Inconclusive',
};

export function formatUncertainty(uncertaintyDb) {
  return uncertaintyDb > MAX_SHOWN_UNCERTAINTY_DB
    ? `over ±${formatDb(MAX_SHOWN_UNCERTAINTY_DB)}`
    : `±${formatDb(uncertaintyDb, 1)}`;
}

/** Returns the `actual`, `predicted` and `difference` figures of a complete verification. */
export function formatVerificationFigures(verification) {
  const actual = formatDrop(verification.actualDeltaDb);
  if (verification.predictedDeltaDb === null) {
    return { actual, predicted: 'No figure', difference: 'No figure' };
  }
  return {
    actual,
    predicted: formatDrop(verification.predictedDeltaDb),
    difference: formatDrop(getPredictionErrorDb(verification)),
  };
}

function describePredictionError(verification) {
  if (verification.predictedDeltaDb === null) return '';
  const errorDb = getPredictionErrorDb(verification);
  if (Math.abs(errorDb) <= verification.uncertaintyDb) return ' That fits the prediction.';
  return ` That is ${formatDb(Math.abs(errorDb), 1)} ${errorDb > 0 ? 'better' : 'worse'} than predicted.`;
}

function describeInconclusiveCause({ before, after }) {
  if (isSourceVarying(before) || isSourceVarying(after)) {
    return 'The noise came and went by more than the change, so the difference could be chance.';
  }
  return isAtMicrophoneFloor(before)
    ? 'It was already too quiet for a phone to measure a drop.'
    : 'Any change is too small for a phone to tell from none.';
}

/** Returns the `title` and `detail` of a complete verification. */
export function describeVerification(verification) {
  const verdict = getVerdict(verification);
  if (verdict === 'inconclusive') {
    return { title: 'No clear change', detail: describeInconclusiveCause(verification) };
  }
  if (verdict === 'worse') {
    return {
      title: 'It is louder than before',
      detail:
        'Check that the same noise was there both times, and that you stood at the same spot.',
    };
  }
  const { actualDeltaDb, uncertaintyDb } = verification;
  if (uncertaintyDb > MAX_PRECISE_UNCERTAINTY_DB) {
    return {
      title: 'It is quieter',
      detail: `The noise varied, so the drop could be anywhere from ${formatDb(actualDeltaDb - uncertaintyDb)} to ${formatDb(actualDeltaDb + uncertaintyDb)}.`,
    };
  }
  const floorNote = isAtMicrophoneFloor(verification.after)
    ? ' It is now too quiet for a phone to measure, so the real drop may be larger.'
    : describePredictionError(verification);
  return {
    title: `It is ${formatDb(actualDeltaDb)} quieter`,
    detail: `To the ear: ${describePerceivedChange(actualDeltaDb).toLowerCase()}.${floorNote}`,
  };
}

export function formatVerdictCaption(verification) {
  return `${VERDICT_LABELS[getVerdict(verification)]} · at the ${POSITION_NOUNS[verification.position]}`;
}

export function describeUncertainty({ uncertaintyDb }) {
  return `Uncertainty: ${formatUncertainty(uncertaintyDb)} (95% sure)`;
}

/** Returns the `title` and `message` of what could settle an inconclusive result, or null. */
export function getInconclusiveAdvice(verification) {
  const isVarying = [verification.before, verification.after].some(isSourceVarying);
  if (getVerdict(verification) !== 'inconclusive' || !isVarying) return null;
  const testSoundAdvice =
    'For a sure answer, start a new verification and play the test sound for both readings.';
  return needsLongerAfter(verification)
    ? { title: 'A 2-minute After may settle it', message: testSoundAdvice }
    : { title: 'Use a steady sound', message: testSoundAdvice };
}

/** Returns the `title`, `message` and `valueText` of a verification in a list. */
export function describeVerificationRow(verification, nowMs) {
  const { countermeasureId, createdAt, before, after, actualDeltaDb } = verification;
  const title = getCountermeasure(countermeasureId).name;
  const date = formatShortDate(createdAt, nowMs);
  if (!after) return { title, message: `Waiting for ${before ? 'After' : 'Before'} · ${date}` };
  return {
    title,
    message: `${VERDICT_LABELS[getVerdict(verification)]} · ${date}`,
    valueText: formatDrop(actualDeltaDb),
  };
}

import { getCountermeasure } from '../acoustics/countermeasures';
import { formatDrop } from './countermeasure';
import { formatCount, formatDb } from './format';
import { POSITION_LABELS, POSITION_NOUNS } from './locations';

export function formatReadingDuration(durationSec) {
  return durationSec < 60
    ? formatCount(Math.round(durationSec), 'second')
    : formatCount(Math.round(durationSec / 60), 'minute');
}

/** Returns the list row of a reading. Both `phase`s use Before's calibration offset. */
export function describeReading(verification, phase) {
  const { laeqDb, durationSec } = verification[phase];
  const isOriginal = phase === 'before' && verification.isBeforeOriginal;
  return {
    title: phase === 'before' ? 'Before' : 'After',
    message: `${formatReadingDuration(durationSec)}${isOriginal ? ', from the diagnosis' : ''}`,
    valueText: formatDb(laeqDb + verification.before.calibrationOffsetDb, 1),
  };
}

/** Returns the heading and the three list rows of a verification that waits for its After. */
export function describeWaitingSteps(verification, isBeforeNeeded) {
  const { countermeasureId, position, before, predictedDeltaDb } = verification;
  const prediction =
    predictedDeltaDb === null ? undefined : `Predicted ${formatDrop(predictedDeltaDb)}`;
  return {
    heading: {
      title: before && !isBeforeNeeded ? 'Fit it, then measure' : 'Measure before you fit it',
      message: 'Take as many days as you need. This waits on the property’s page.',
    },
    before: before
      ? describeReading(verification, 'before')
      : { title: 'Before', message: `The ${POSITION_NOUNS[position]} has no reading yet` },
    fitting: { title: getCountermeasure(countermeasureId).action, message: prediction },
    after: { title: 'After', message: 'Same spot, same kind of noise' },
  };
}

const PHASE_REMINDERS = {
  before: 'Measure with the noise there and nothing fitted.',
  after: 'Same spot and noise as Before.',
};

export function describeReadingStep(position, phase) {
  const spot =
    position === 'centre'
      ? 'at chest height'
      : `a hand’s width from the ${POSITION_NOUNS[position]}`;
  return {
    title: POSITION_LABELS[position],
    message: `Hold your phone ${spot}. ${PHASE_REMINDERS[phase]}`,
  };
}

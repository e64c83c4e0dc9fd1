import { getExcessDb, MIN_EXCESS_DB } from '../acoustics/weakPoint';
import { MICROPHONE_FLOOR_DB } from '../dsp/constants';
import { formatDb, formatList } from './format';

function listImpulseSteps({ wallClass, reverbClass }) {
  return [
    wallClass !== 'unmeasured' && 'the knock',
    reverbClass !== 'unmeasured' && 'the clap',
  ].filter(Boolean);
}

function describeMissingReadings({ readings }) {
  const missingNames = [
    !readings.centre && 'the room centre',
    !readings.neighbour && 'the neighbour wall',
  ].filter(Boolean);
  return {
    title: 'There is no score yet.',
    message: `It needs a reading at ${formatList(missingNames)}. It can be finished later.`,
  };
}

/** Returns `{ title, message }`: what the grade rests on, and what would make it surer. */
export function getEvidence(diagnosis) {
  if (diagnosis.status === 'draft') return describeMissingReadings(diagnosis);
  const { readings, levelDifferenceTests } = diagnosis;
  const excessDb = getExcessDb(readings, 'neighbour');
  const impulseSteps = listImpulseSteps(diagnosis);
  const advice = levelDifferenceTests.some(({ surface }) => surface === 'wall')
    ? 'Your wall test is the surer guide.'
    : 'A wall test would make it surer.';

  if (excessDb >= MIN_EXCESS_DB) {
    const basis = formatList([`the ${formatDb(excessDb)} rise at the wall`, ...impulseSteps]);
    return {
      title: 'Sound was coming through the wall.',
      message: `This grade rests on ${basis}. ${advice}`,
    };
  }
  if (excessDb <= -MIN_EXCESS_DB) {
    return {
      title: 'The room centre was louder than the wall.',
      message: `That lifts the score but says nothing about the wall, so the grade may be too kind. ${advice}`,
    };
  }
  const isAtFloor = readings.neighbour.laeqDb < MICROPHONE_FLOOR_DB;
  const basis =
    impulseSteps.length > 0
      ? `This grade rests on ${formatList(impulseSteps)}.`
      : 'Any wall gets this grade when nobody is making noise.';
  return {
    title: isAtFloor
      ? 'Nothing from next door was loud enough for a phone to hear.'
      : 'Nothing stood out from next door.',
    message: `${basis} ${advice}`,
  };
}

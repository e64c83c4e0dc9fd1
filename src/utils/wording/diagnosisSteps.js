import { roundDb } from '../acoustics/decibels';
import { getExcessDb, MIN_EXCESS_DB } from '../acoustics/weakPoint';
import { MICROPHONE_FLOOR_DB } from '../dsp/constants';
import { formatDb } from './format';
import { POSITION_LABELS } from './locations';
import { describeLoudness } from './meter';

const POSITION_HINT = 'Listening. Please stay quiet.';

export const STEP_TEXTS = {
  centre: {
    title: POSITION_LABELS.centre,
    instruction: 'Stand in the middle of the room and hold your phone still at chest height.',
    hint: POSITION_HINT,
  },
  window: {
    title: POSITION_LABELS.window,
    instruction: 'Hold the bottom of your phone a hand’s width from the closed window.',
    hint: POSITION_HINT,
  },
  neighbour: {
    title: POSITION_LABELS.neighbour,
    instruction:
      'Hold the bottom of your phone a hand’s width from the wall you share with next door.',
    hint: POSITION_HINT,
  },
  knock: {
    title: 'Knock on the wall',
    instruction:
      'Hold the bottom of your phone within 5\u00a0cm of that wall. Knock beside it three times, a second apart, with the soft side of your fist.',
    hint: 'Knock three times',
  },
  clap: {
    title: 'Clap once',
    instruction:
      'Put your phone down mid-room. After you start, step back and give one sharp, loud clap.',
    hint: 'Clap once, then keep still',
  },
  door: {
    title: POSITION_LABELS.door,
    instruction:
      'Hold the bottom of your phone a hand’s width from the closed door. Skip this and the door is not checked.',
    hint: POSITION_HINT,
  },
};

const POSITION_FAILURES = {
  overloaded: {
    title: 'Too loud for the microphone',
    message: 'Something very loud happened, or the phone was bumped. Hold it still and retry.',
  },
  tooDisturbed: {
    title: 'Not enough quiet time',
    message: 'Under three seconds were free of that sound. Ask for a moment of quiet and retry.',
  },
};

const GATED_FAILURE = {
  title: 'The phone cut the sound short',
  message:
    'Its noise filter hid how the sound fades. Turn off voice isolation or noise reduction, then retry.',
};

const KNOCK_FAILURES = {
  noKnock: {
    title: 'No knock heard',
    message: 'Hold the phone close to the wall and knock more firmly.',
  },
  tooSoft: {
    title: 'Too soft',
    message:
      'The knocks did not stand out from the room’s noise. Wait for quiet, then knock more firmly, right beside the phone.',
  },
  clipped: {
    title: 'Too hard for the microphone',
    message: 'Knock a little more gently, and keep the phone off the wall.',
  },
  gated: GATED_FAILURE,
  tooFewKnocks: {
    title: 'Only one clear knock',
    message: 'Knock three times, a second apart and equally firmly.',
  },
  unclearDecay: {
    title: 'The knocks were unclear',
    message: 'Leave a second between knocks, and keep the room quiet.',
  },
};

const CLAP_FAILURES = {
  noClap: { title: 'No clap heard', message: 'Clap once, loudly, a step or two from the phone.' },
  tooSoft: {
    title: 'Too soft',
    message: 'The clap did not stand out from the room’s noise. Wait for quiet, then clap harder.',
  },
  gated: GATED_FAILURE,
  truncated: {
    title: 'The clap came too late',
    message: 'Clap as soon as the ring starts to fill.',
  },
  multipleClaps: {
    title: 'A second sound hid the echo',
    message: 'Clap just once, then keep still and silent until the ring stops.',
  },
  unclearDecay: {
    title: 'The echo was unclear',
    message: 'Keep the room quiet after the clap, and retry.',
  },
};

/** Returns `{ title, message }`: why an attempt at `stepId` failed, and what to do. */
export function describeStepFailure(stepId, errorCode) {
  if (stepId === 'knock') return KNOCK_FAILURES[errorCode] ?? KNOCK_FAILURES.unclearDecay;
  if (stepId === 'clap') return CLAP_FAILURES[errorCode] ?? CLAP_FAILURES.unclearDecay;
  return POSITION_FAILURES[errorCode] ?? POSITION_FAILURES.tooDisturbed;
}

/** Returns the `{ label, tone }` that says what the raw `laeqDb` at `stepId` means beside `readings`. */
export function describeMeasuredLevel({ stepId, laeqDb, readings, calibrationOffsetDb }) {
  if (stepId === 'centre' || !readings.centre) {
    const isAtMicrophoneFloor = laeqDb < MICROPHONE_FLOOR_DB;
    const label = describeLoudness({ levelDb: laeqDb + calibrationOffsetDb, isAtMicrophoneFloor });
    return { label, tone: 'accent' };
  }
  const excessDb = getExcessDb({ ...readings, [stepId]: { laeqDb: roundDb(laeqDb) } }, stepId);
  return excessDb >= MIN_EXCESS_DB
    ? { label: `${formatDb(excessDb)} louder than the centre`, tone: 'warning' }
    : {
        label:
          excessDb > -MIN_EXCESS_DB ? 'About the same as the centre' : 'Quieter than the centre',
        tone: 'accent',
      };
}

/** Returns the live label of one heard knock. */
export function describeHeardKnock({ valid, errorCode }) {
  if (valid) return 'Good';
  return { tooSoft: 'Too soft', clipped: 'Too hard' }[errorCode] ?? 'Unclear';
}

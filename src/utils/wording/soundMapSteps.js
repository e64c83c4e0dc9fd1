import { MIN_SPOT_COUNT } from '../acoustics/hotspots';
import { INTERRUPTION_MESSAGES } from './capture';
import { formatCount } from './format';
import { SURFACE_NOUNS } from './locations';
import { describeZone } from './soundMap';

export const MODE_LABELS = {
  tracked: 'Sweep',
  compass: 'Aim',
  tap: 'Tap',
};

export const MODE_DESCRIPTIONS = {
  tracked: 'Move and hold: the phone follows your hand from spot to spot.',
  compass: 'Stand back and mark spots through the camera, then measure each one.',
  tap: 'Mark spots on a drawing, then measure each one.',
};

export const CAPABILITY_NOTES = {
  compass: 'This phone cannot follow its own movement.',
  none: 'This phone has no compass or motion tracking.',
};

const PATH_ADVICE = {
  window: 'all round the frame and where the panes meet',
  door: 'all round the frame and along the bottom',
  wall: 'across the wall, taking in sockets, vents and edges',
  other: 'round the edges and across the middle',
};

const HOLD_STEP = {
  title: 'Hold for two seconds',
  detail:
    'Keep the phone upright and its bottom edge, where the microphone is, 5 cm from the spot.',
};
const CONFIRM_STEP = {
  title: 'Check the loud spots',
  detail: 'Each is measured again, so that a passing car is not taken for a leak.',
};

/** Returns the three `{ title, detail }` of the introduction. */
export function getIntroductionSteps({ mode, surface }) {
  const path = PATH_ADVICE[surface];
  if (mode === 'tracked') {
    const detail = `Move 30 cm in about a second, then stop. Go ${path}.`;
    return [HOLD_STEP, { title: 'Move in short hops', detail }, CONFIRM_STEP];
  }
  const action = mode === 'compass' ? 'Stand back, aim and mark' : 'Tap the drawing to mark';
  return [{ title: 'Mark the spots', detail: `${action} spots ${path}.` }, HOLD_STEP, CONFIRM_STEP];
}

export const HOLD_PROMPTS = {
  holding: { title: 'Hold still', detail: 'Listening. Stay quiet and keep off the screen.' },
  extended: { title: 'Louder here. Keep holding', detail: 'Checking that it is not just passing.' },
};

function describeSpotProgress(spotCount, buttonLabel) {
  const missingCount = MIN_SPOT_COUNT - spotCount;
  return missingCount > 0
    ? `At least ${formatCount(missingCount, 'more spot')} to go.`
    : `Press ${buttonLabel} when you have been all round.`;
}

/** Returns the prompt for a `status` of a running sweep, or "extended" for a loud hold. */
export function getSweepPrompt(status, { surface, spots }, isNearStart = false) {
  const noun = SURFACE_NOUNS[surface];
  const progress = isNearStart
    ? 'Hop to the ringed spot and press “At the start” to straighten the map.'
    : describeSpotProgress(spots.length, 'Finish');
  return {
    ...HOLD_PROMPTS,
    settling: { title: 'Hold still', detail: 'Getting ready to follow your hand.' },
    moving: { title: 'Stop at the next spot', detail: progress },
    measured: { title: 'Done. Hop 30 cm along', detail: progress },
    notUpright: { title: 'Hold the phone upright', detail: `Its camera should face the ${noun}.` },
    pulledBack: {
      title: 'Move closer to measure',
      detail: `Hold the phone 5 cm from the ${noun}.`,
    },
  }[status];
}

/** Returns the prompt of a sweep that is not running. */
export function getSweepStartPrompt({ surface, spots }, { isLost, interruptionReason }) {
  const { title, detail } =
    spots.length === 0
      ? {
          title: 'Start at a corner',
          detail: `Face the ${SURFACE_NOUNS[surface]} and hold the bottom edge of the phone 5 cm from a corner.`,
        }
      : {
          title: 'Your spots are kept',
          detail: 'To carry on, put the phone at the ringed spot or at the last one.',
        };
  if (interruptionReason) {
    return {
      title: 'Measurement interrupted',
      detail: `${INTERRUPTION_MESSAGES[interruptionReason]} ${detail}`,
    };
  }
  return isLost
    ? { title: 'Tracking lost', detail: `Keep each hop short and brisk. ${detail}` }
    : { title, detail };
}

export function describeRecentring({ surface }) {
  return `Step back, aim at the middle of the ${SURFACE_NOUNS[surface]} and re-centre.`;
}

export function getMarkPrompt({ mode, surface, spots }, isCentred) {
  const progress = describeSpotProgress(spots.length, 'Next');
  if (mode === 'tap') return { title: 'Tap where you will measure', detail: progress };
  if (isCentred)
    return { title: 'Aim at a spot and mark it', detail: `Stay where you are. ${progress}` };
  return {
    title: `Aim at the middle of the ${SURFACE_NOUNS[surface]}`,
    detail: 'Stand about 2 m back, facing it squarely.',
  };
}

/** Returns the prompt of a step that measures the spot in `zone`. */
export function getSpotPrompt({ name, spotIndex }, { surface, spots }, zone) {
  const zonePhrase = zone ? `, ${describeZone({ surface, zone })}` : '';
  return {
    title: {
      measure: `Spot ${spotIndex + 1} of ${spots.length}`,
      confirm:
        spots[spotIndex].holdCount > 1
          ? 'Once more, to rule out a passing sound'
          : 'Measure this loud spot again',
      compare: 'Last, a quiet spot to compare',
    }[name],
    detail: `Hold the bottom edge of the phone 5 cm from the ringed spot${zonePhrase}.`,
  };
}

import { findLoudSurfaces } from '../acoustics/weakPoint';

const MAX_QUESTION_COUNT = 4;

const WALL_QUESTIONS = {
  heavy: 'Is every shared wall as solid as this one, and how thick are the floor and ceiling?',
  standard: 'What is the shared wall made of, and does it have a sound rating?',
  light: 'The shared wall sounds hollow. Is there concrete behind the board?',
  unmeasured: 'Is the shared wall concrete, or board on a frame?',
};

const SURFACE_QUESTIONS = {
  window: 'How busy is it outside at night, and may I fit an inner window?',
  wall: 'Which room is behind the shared wall, and have there been noise complaints?',
  door: 'Who uses the corridor late at night, and can the door seals be renewed?',
};

/** Returns a few questions for the letting agent that follow from the findings. */
export function getAgentQuestions({ readings, wallClass, reverbClass }) {
  const loudSurfaces = findLoudSurfaces(readings).map(({ surface }) => surface);
  return [
    ...loudSurfaces.map((surface) => SURFACE_QUESTIONS[surface]),
    WALL_QUESTIONS[wallClass],
    !loudSurfaces.includes('wall') &&
      'Is anyone living next door, and can I view again in the evening?',
    reverbClass === 'live' && 'The room echoes. May I lay rugs and hang heavy curtains?',
  ]
    .filter(Boolean)
    .slice(0, MAX_QUESTION_COUNT);
}

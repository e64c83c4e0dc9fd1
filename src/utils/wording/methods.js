import { NOISE_LIMITS } from '../acoustics/noiseLimits';
import { NORMAL_MAX_RT60_SEC, NORMAL_MIN_RT60_SEC } from '../acoustics/reverbClass';
import { GRADE_MIN_SCORES } from '../acoustics/score';
import { HEAVY_MAX_DECAY_MS, STANDARD_MAX_DECAY_MS } from '../acoustics/wallClass';
import { MIN_EXCESS_DB } from '../acoustics/weakPoint';
import { MICROPHONE_FLOOR_DB } from '../dsp/constants';

const { day, night } = NOISE_LIMITS;
const { A, B, C, D } = GRADE_MIN_SCORES;

// How each result is worked out, for About and the report. Each entry is `{ title, text }`.
export const METHODS = {
  levels: {
    title: 'Sound levels',
    text: `Levels are in dB(A), which weighs each pitch as the ear does, and are averaged by energy. Until the phone is calibrated a level can be several dB off, but the difference between two readings holds. Phones cannot resolve much under ${MICROPHONE_FLOOR_DB} dB.`,
  },
  score: {
    title: 'Score and grade',
    text: `Half of the score compares the neighbour wall with the centre of the room: the louder the wall, the lower it is. The knock gives 30% and the echo 20%; if one is not measured, the others share its part. A starts at ${A}, B at ${B}, C at ${C} and D at ${D}. A silent neighbour makes any wall look better.`,
  },
  weakPoint: {
    title: 'Weak point',
    text: `The window, wall or door that is loudest compared with the centre of the room, by at least ${MIN_EXCESS_DB} dB. It can only show noise that was there while you measured.`,
  },
  wall: {
    title: 'Wall',
    text: `A heavy wall answers a knock with a low thud that fades within ${HEAVY_MAX_DECAY_MS} milliseconds. A light wall rings for ${STANDARD_MAX_DECAY_MS} or more. A knock too soft to time counts as unmeasured. These limits have not been checked on walls of known construction, and board glued over concrete also sounds hollow.`,
  },
  reverb: {
    title: 'Echo',
    text: `Hushgrade times how a clap fades and works out how long it would take to fall by 60 dB. Under ${NORMAL_MIN_RT60_SEC} seconds is dead, up to ${NORMAL_MAX_RT60_SEC} is normal and longer is live. Furniture shortens the echo of an empty room.`,
  },
  simulator: {
    title: 'What would help',
    text: 'Each measure’s reduction at each pitch is taken off the noise you measured at that spot. Under 3 dB counts as ineffective. The whole room gains less than the spot does. Every measure names its source, and costs are rough.',
  },
  verification: {
    title: 'Before and after',
    text: 'The drop is the difference between two readings at the same spot. Its margin comes from how much the noise varied during them. A change smaller than the margin is inconclusive.',
  },
  soundMap: {
    title: 'Sound map',
    text: 'Each spot is measured with the microphone held close to the surface. A hotspot is at least 3 dB louder than the other spots and is measured again, once or twice, to rule out a passing car.',
  },
  levelDifference: {
    title: 'Wall test',
    text: 'A test sound plays on one side, and the phone listens on both. The drop at each pitch is compared with Japan’s D grades. The grade is an estimate, says nothing about bass and never changes the score.',
  },
  meter: {
    title: 'Quiet, moderate and loud',
    text: `Quiet is up to ${day.quietMaxDb} dB by day and ${night.quietMaxDb} dB at night, Japan’s environmental standard for residential areas. Moderate is up to ${day.moderateMaxDb} and ${night.moderateMaxDb} dB, and more is loud. The standard is for outdoors, so a room can disturb you and still read as quiet.`,
  },
  sourceGuess: {
    title: 'Sounds like',
    text: 'A small model on the phone compares the pitch and rhythm of the last five seconds with recordings of traffic, speech, machinery and music. It is a guess, and says “Uncertain” when it is less than 40% sure.',
  },
};

// Where the phone that plays the test sound goes.
export const SURFACE_PLACEMENTS = {
  wall: 'In the room behind the wall, two steps from it, on a chair or table.',
  door: 'Outside the door, two steps from it.',
  window: 'On the balcony, a step or two from the glass.',
};

const CROSSING_INSTRUCTIONS = {
  wall: 'go to your side of the wall and close every door',
  door: 'go inside and close the door',
  window: 'go inside, then close and lock the window',
};

/** Returns the `{ title, message }` that opens the listening step on `side` of `surface`. */
export function describeListeningStep(side, surface) {
  return side === 'source'
    ? {
        title: 'On the loud side',
        message: `Stay a step from the second phone and from the ${surface}. Move slowly between three spots.`,
      }
    : {
        title: 'On the quiet side',
        message: `Leave the second phone as it is, ${CROSSING_INSTRUCTIONS[surface]}. Move slowly between three spots, a step from the ${surface}.`,
      };
}

const RETRY_QUIETLY = 'Hold the phone loosely, keep your fingers off the microphone and retry.';

const FAULTS = {
  noSignal: {
    title: 'The test sound was not heard',
    message: 'Start it on the second phone, stay on the same side as that phone and retry.',
  },
  weakSignal: {
    title: 'The test sound is too weak',
    message: 'Turn the second phone up, uncover its speaker, or use a larger speaker. Then retry.',
  },
  clipped: {
    title: 'Too loud for this microphone',
    message: 'Keep at least a step away from the second phone, or turn it down a little.',
  },
  signalLost: {
    title: 'The test sound stopped',
    message: 'Start it again without changing its volume or its place, then retry.',
  },
  sidesSwapped: {
    title: 'It was louder on this side',
    message:
      'Listen on the side away from the second phone. If its volume or place has changed, start again.',
  },
};

/** Returns `{ title, message }` for a listening step on `side` that failed with `errorCode`. */
export function describeListeningFault(errorCode, side) {
  // Turning the sound down between the two sides would make the partition look better.
  const isHandlingNoise = errorCode === 'clipped' && side === 'receiver';
  return isHandlingNoise ? { ...FAULTS.clipped, message: RETRY_QUIETLY } : FAULTS[errorCode];
}

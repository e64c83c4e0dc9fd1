import { rotateVector } from '../../src/utils/geometry/orientation';
import { MICROPHONE_OFFSET_M } from '../../src/utils/geometry/surfaceTracker';
import { TYPICAL_SURFACE_SIZES } from '../../src/utils/geometry/surfaceZones';
import { addVectors, interpolateVectors, subtractVectors } from '../../src/utils/geometry/vectors';
import { HOLD_DISTANCE_M } from './soundField';

const SCRIPTED_HOLD_COUNT = 14;

/** Returns the edges `{ start, end, lengthM }` of a frame about the origin, clockwise from top left. */
export function getFrameEdges({ widthM, heightM }) {
  const [right, top] = [widthM / 2, heightM / 2];
  const corners = [
    [-right, top, 0],
    [right, top, 0],
    [right, -top, 0],
    [-right, -top, 0],
  ];
  return corners.map((start, index) => ({
    start,
    end: corners[(index + 1) % corners.length],
    lengthM: index % 2 === 0 ? widthM : heightM,
  }));
}

/** Returns `{ point, direction }` of holds about `stepM` apart on a frame, the corners included. */
export function getFrameHolds(size, stepM) {
  return getFrameEdges(size).flatMap(({ start, end, lengthM }) => {
    const stepCount = Math.round(lengthM / stepM);
    const direction = subtractVectors(end, start).map(Math.sign);
    return Array.from({ length: stepCount }, (_, index) => ({
      point: interpolateVectors(start, end, index / stepCount),
      direction,
    }));
  });
}

/** Returns the points at which the scripted sweep of `surface` holds. */
export function getSweepPoints(surface) {
  const size = TYPICAL_SURFACE_SIZES[surface];
  const stepM = (2 * (size.widthM + size.heightM)) / SCRIPTED_HOLD_COUNT;
  return getFrameHolds(size, stepM).map(({ point }) => point);
}

/** Returns where the centre of an upright phone is when its microphone is held at `point`. */
export function getHoldPosition([x, y]) {
  return subtractVectors([x, y, HOLD_DISTANCE_M], MICROPHONE_OFFSET_M);
}

export function getMicrophonePosition({ position, rotation }) {
  return addVectors(position, rotateVector(rotation, MICROPHONE_OFFSET_M));
}

import { Dimensions } from 'react-native';

import { getDefaultView, STANDING_DISTANCE_M } from '../../src/utils/geometry/projection';
import { getGridPositions, TYPICAL_SURFACE_SIZES } from '../../src/utils/geometry/surfaceZones';
import {
  addVectors,
  getLength,
  getPlanarDistanceM,
  subtractVectors,
  ZERO_VECTOR,
} from '../../src/utils/geometry/vectors';
import { getMapStep } from '../../src/utils/soundMap/mapDraft';
import { selectMapDraft } from '../../src/utils/store/mapDraftSlice';
import { selectLockOwnerId } from '../../src/utils/store/selectors';
import { createValueStore } from '../../src/utils/valueStore';
import { createRandom } from '../signals/random';
import { getHoldPosition, getMicrophonePosition, getSweepPoints } from './framePath';
import { createHand } from './hand';

// Long enough for the tracker to see a stop, and too short for a hold.
const PAUSE_SEC = 1;
const LOOP_PAUSE_SEC = 5;
const WALK_SEC = 3.5;
const STANDING_POSITION = [0, 0, STANDING_DISTANCE_M];

/** Returns the true point of a spot, which for a tracked one is the nearest point of the sweep. */
function getSpotPoint({ mode, surface, spots }, spotIndex) {
  if (mode !== 'tracked') return spots[spotIndex].position;
  const points = getSweepPoints(surface);
  const position = addVectors(points[0], spots[spotIndex].position);
  const distancesM = points.map((point) => getPlanarDistanceM(point, position));
  return points[distancesM.indexOf(Math.min(...distancesM))];
}

function getViewingPosition(draft) {
  return [0, 0, getDefaultView(draft, Dimensions.get('window')).distanceM];
}

/** Aims at the middle, then at each further point of a grid as the last one is marked. */
function getMarkingGoal({ surface, spots }) {
  const grid = getGridPositions({ centre: ZERO_VECTOR, ...TYPICAL_SURFACE_SIZES[surface] });
  const [x, y] = [ZERO_VECTOR, ...grid.filter(getLength)][spots.length] ?? ZERO_VECTOR;
  const yawRad = -Math.atan2(x, STANDING_DISTANCE_M);
  const pitchRad = Math.atan2(y, Math.hypot(x, STANDING_DISTANCE_M));
  return { position: STANDING_POSITION, angles: [yawRad, pitchRad, 0] };
}

/**
 * A user who carries the phone as the map in the store asks: round the frame, to each spot to check,
 * and back for a view. `poseStore` holds the phone's true pose, which `advanceUser` updates.
 */
export function createScriptedUser({ clock, getState }) {
  const startMs = clock.now();
  const hand = createHand({ position: STANDING_POSITION, random: createRandom(1) });
  const getTimeSec = () => (clock.now() - startMs) / 1000;
  const poseStore = createValueStore(hand.getPose(0));
  let lastGoal = { position: STANDING_POSITION, angles: ZERO_VECTOR };
  let pointIndex = 0;
  let lastIdleSec = 0;

  function getSweepGoal(draft) {
    const points = getSweepPoints(draft.surface);
    // After the tap that starts a sweep, the hand waits for the tracker to anchor.
    const isRunning = getTimeSec() - lastIdleSec > PAUSE_SEC;
    // After the last point come the first one again, and the step back.
    const endIndex = draft.spots.length < points.length ? draft.spots.length : points.length + 1;
    pointIndex = isRunning ? pointIndex + Math.sign(endIndex - pointIndex) : 0;
    if (pointIndex > points.length) return { position: getViewingPosition(draft) };
    const position = getHoldPosition(points[pointIndex % points.length]);
    return { position, pauseSec: pointIndex === points.length ? LOOP_PAUSE_SEC : PAUSE_SEC };
  }

  function getGoal(draft) {
    const { name, spotIndex } = getMapStep(draft);
    if (name === 'sweep') return getSweepGoal(draft);
    if (name === 'mark') return getMarkingGoal(draft);
    const position =
      name === 'review'
        ? getViewingPosition(draft)
        : getHoldPosition(getSpotPoint(draft, spotIndex));
    return { position, durationSec: WALK_SEC };
  }

  function advanceUser() {
    const timeSec = getTimeSec();
    const draft = selectMapDraft(getState());
    if (selectLockOwnerId(getState()) === null) lastIdleSec = timeSec;
    if (hand.isMoving(timeSec - 0.1)) poseStore.setValue(hand.getPose(timeSec));
    if (!draft || hand.isMoving(timeSec - (lastGoal.pauseSec ?? PAUSE_SEC))) return;

    const goal = { angles: ZERO_VECTOR, ...getGoal(draft) };
    const distanceM = getLength(subtractVectors(goal.position, lastGoal.position));
    if (distanceM + getLength(subtractVectors(goal.angles, lastGoal.angles)) < 0.01) return;
    lastGoal = goal;
    hand.startMove({ timeSec, durationSec: 0.7 + 0.3 * distanceM, ...goal });
  }

  /** At a single spot the microphone is in place at once, so that nobody waits for the walk. */
  function getListeningPosition() {
    const draft = selectMapDraft(getState());
    const spotIndex = draft ? getMapStep(draft).spotIndex : undefined;
    const pose = hand.getPose(getTimeSec());
    if (spotIndex === undefined) return getMicrophonePosition(pose);
    return getMicrophonePosition({
      ...pose,
      position: getHoldPosition(getSpotPoint(draft, spotIndex)),
    });
  }

  return { hand, poseStore, getTimeSec, advanceUser, getListeningPosition };
}

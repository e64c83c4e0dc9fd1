import { evaluateMap } from '../../src/utils/acoustics/hotspots';
import { FULL_SCALE_DB } from '../../src/utils/dsp/constants';
import { createSurfaceTracker } from '../../src/utils/geometry/surfaceTracker';
import { addVectors, ZERO_VECTOR } from '../../src/utils/geometry/vectors';
import { getMapStep } from '../../src/utils/soundMap/mapDraft';
import { createSpotAnalyzer } from '../../src/utils/soundMap/spotAnalyzer';
import { createSweepAnalyzer } from '../../src/utils/soundMap/sweepAnalyzer';
import {
  addSpot,
  closeLoop,
  mapDraftReducer,
  recordHold,
  startMap,
} from '../../src/utils/store/mapDraftSlice';
import { getHoldPosition, getMicrophonePosition } from './framePath';
import { createHand } from './hand';
import { createMotionSensor } from './motionSensor';
import { createSoundField } from './soundField';

const FORMAT = { sampleRateHz: 48000, fullScaleDb: FULL_SCALE_DB };
const BUFFER_SEC = 0.1;
const HAND_DRIFT_M_PER_SEC = 0.01;
const MOVE_RANGE_SEC = [0.6, 1.4];
const REACTION_RANGE_SEC = [0.2, 0.6];
const TAP_DELAY_SEC = 1;
const WALK_BACK_RANGE_SEC = [3, 6];
// Standard deviations: of the aim along the frame, of the return to a spot, and of each angle.
const AIM_ERROR_M = 0.03;
const RETURN_ERROR_M = 0.05;
const ANGLE_ERROR_RAD = (5 * Math.PI) / 180;
// The user moves on from a position at which the app does not start a hold.
const MAX_IDLE_SEC = 2;

/**
 * Simulates a user who follows the prompts of a tracked sweep along `holds` (see `getFrameHolds`)
 * in a sound `field` (see `createSoundField`), through the app's tracker, analyzers and draft.
 * Returns the map's result, with each spot's true and tracked position in frame coordinates.
 */
export function simulateSweep({ holds, field, random, sensorErrors }) {
  const startPosition = getHoldPosition(holds[0].point);
  const hand = createHand({ position: startPosition, random, driftMPerSec: HAND_DRIFT_M_PER_SEC });
  const sensor = createMotionSensor({ hand, random, errors: sensorErrors });
  const getPosition = (timeSec) => getMicrophonePosition(hand.getPose(timeSec));
  const source = createSoundField({ ...field, sampleRateHz: FORMAT.sampleRateHz, getPosition });
  const tracker = createSurfaceTracker();
  const spotHolds = [];
  let draft = mapDraftReducer(null, startMap({ surface: 'window', mode: 'tracked' }));
  let timeSec = 0;
  let analyzer = null;
  let lossCount = 0;

  function dispatch(action) {
    draft = mapDraftReducer(draft, action);
  }

  function advanceTimeWhile(shouldAdvance) {
    while (shouldAdvance()) {
      timeSec += BUFFER_SEC;
      // Only the sweep follows the phone.
      if (!draft.hasAllSpots) sensor.readSamples(timeSec).forEach(tracker.addSample);
      const samples = source.readSamples(BUFFER_SEC * FORMAT.sampleRateHz);
      analyzer?.addSamples(samples);
    }
  }

  function advanceTime(durationSec) {
    const endSec = timeSec + durationSec;
    advanceTimeWhile(() => timeSec < endSec);
  }

  function moveHand({ point, direction }, errorM, durationRangeSec) {
    const position = getHoldPosition(addVectors(point, direction, errorM * random.getGaussian()));
    const angles = ZERO_VECTOR.map(() => ANGLE_ERROR_RAD * random.getGaussian());
    const durationSec = random.getUniform(...durationRangeSec);
    hand.startMove({ timeSec, durationSec, position, angles });
    advanceTime(durationSec);
  }

  function startSweep(position) {
    analyzer = createSweepAnalyzer({
      ...FORMAT,
      tracker,
      startPosition: position,
      getSpots: () => draft.spots,
      onSpot: (spot) => dispatch(addSpot(spot)),
    });
    advanceTimeWhile(() => analyzer.getLiveState().status === 'settling');
  }

  function measureSpot(hold) {
    const idleEndSec = timeSec + MAX_IDLE_SEC;
    const point = getPosition(timeSec);
    advanceTimeWhile(() => {
      const isHolding = analyzer.getLiveState().status === 'holding';
      return draft.spots.length === spotHolds.length && (isHolding || timeSec < idleEndSec);
    });
    if (draft.spots.length > spotHolds.length) spotHolds.push({ ...hold, point });
    advanceTime(random.getUniform(...REACTION_RANGE_SEC));
  }

  function recoverTracking() {
    lossCount++;
    moveHand(spotHolds.at(-1), RETURN_ERROR_M, WALK_BACK_RANGE_SEC);
    startSweep(draft.spots.at(-1).position);
  }

  startSweep(ZERO_VECTOR);
  holds.forEach((hold, holdIndex) => {
    if (holdIndex > 0) moveHand(hold, AIM_ERROR_M, MOVE_RANGE_SEC);
    measureSpot(hold);
    if (analyzer.getLiveState().isComplete) recoverTracking();
  });
  moveHand(spotHolds[0], RETURN_ERROR_M, MOVE_RANGE_SEC);
  advanceTime(TAP_DELAY_SEC);
  const { position } = tracker.getState();
  dispatch(closeLoop(position));

  for (let step = getMapStep(draft); 'spotIndex' in step; step = getMapStep(draft)) {
    analyzer = null;
    moveHand(spotHolds[step.spotIndex], RETURN_ERROR_M, WALK_BACK_RANGE_SEC);
    analyzer = createSpotAnalyzer({ ...FORMAT, spots: draft.spots, step });
    advanceTimeWhile(() => !analyzer.getLiveState().isComplete);
    dispatch(recordHold(analyzer.getResult().bands));
  }

  return {
    ...evaluateMap(draft, null),
    spots: draft.spots.map(({ position }, index) => ({
      trackedPosition: addVectors(holds[0].point, position),
      truePosition: spotHolds[index].point,
    })),
    lossCount,
    durationSec: timeSec,
  };
}

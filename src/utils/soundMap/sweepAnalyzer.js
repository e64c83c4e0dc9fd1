import { LEAD_IN_SEC } from '../dsp/constants';
import { getLength, subtractVectors } from '../geometry/vectors';
import { isNewPosition } from './mapDraft';
import { createNextHold } from './spotAnalyzer';

// A smaller shift of the hand only pauses a hold.
const MAX_HOLD_SHIFT_M = 0.08;
// Further from the surface than this, a level no longer belongs to one spot.
const MAX_PULL_BACK_M = 0.25;
const SENSOR_TIMEOUT_SEC = 0.5;

/**
 * Runs a tracked sweep: wherever the microphone of `tracker` rests at a new position, it measures a
 * hold and calls `onSpot({ position, bands })`. `getSpots` returns the spots so far.
 *
 * The microphone starts at `startPosition`. The capture is complete when tracking is lost, and its
 * only result is `{ errorCode: 'trackingLost' }`. The live state adds `isExtended` and `status`:
 * "settling", "moving", "holding", "measured", "notUpright" or "pulledBack".
 */
export function createSweepAnalyzer(options) {
  const { sampleRateHz, fullScaleDb, tracker, startPosition, getSpots, onSpot } = options;
  let status = 'settling';
  let isAnchored = false;
  let elapsedSec = 0;
  let lastSensorEvent = { sampleCount: 0, timeSec: 0 };
  let surfaceDepthM = startPosition[2];
  // `{ analyzer, position }`
  let hold = null;

  function endHold() {
    const { bands } = hold.analyzer.getResult();
    if (bands) onSpot({ position: hold.position, bands });
    hold = null;
  }

  function startHold({ position, isStationary, isUpright }) {
    if (position[2] - surfaceDepthM > MAX_PULL_BACK_M) return 'pulledBack';
    if (!isStationary) return 'moving';
    if (!isUpright) return 'notUpright';
    const spots = getSpots();
    if (!isNewPosition(spots, position)) return 'measured';
    // Following the holds cancels the slow drift of the tracked depth.
    surfaceDepthM = (surfaceDepthM + position[2]) / 2;
    hold = {
      analyzer: createNextHold({ sampleRateHz, fullScaleDb, spots, stepName: 'sweep' }),
      position,
    };
    return 'holding';
  }

  function continueSweep(samples) {
    const pose = tracker.getState();
    if (!pose.position) return 'lost';
    if (hold && getLength(subtractVectors(pose.position, hold.position)) > MAX_HOLD_SHIFT_M) {
      endHold();
    }
    if (!hold) return startHold(pose);
    if (pose.isStationary) hold.analyzer.addSamples(samples);
    if (!hold.analyzer.isComplete()) return 'holding';
    endHold();
    return 'measured';
  }

  function anchorTracker() {
    const { isStationary, isUpright } = tracker.getState();
    if (!isUpright) return 'notUpright';
    if (!isStationary || elapsedSec < LEAD_IN_SEC) return 'settling';
    tracker.anchorMicrophone(startPosition);
    isAnchored = true;
    return 'settling';
  }

  function addSamples(samples) {
    if (status === 'lost') return;
    const { sampleCount } = tracker.getState();
    // A stalled sensor would otherwise look like a steady hand.
    const isSensorStalled =
      sampleCount === lastSensorEvent.sampleCount &&
      elapsedSec - lastSensorEvent.timeSec > SENSOR_TIMEOUT_SEC;
    elapsedSec += samples.length / sampleRateHz;
    if (sampleCount !== lastSensorEvent.sampleCount) {
      lastSensorEvent = { sampleCount, timeSec: elapsedSec };
    }
    if (isSensorStalled) {
      tracker.loseTracking();
      status = 'lost';
    } else {
      status = isAnchored ? continueSweep(samples) : anchorTracker();
    }
  }

  function getLiveState() {
    const {
      levelDb = null,
      progress = 0,
      isExtended = false,
    } = hold?.analyzer.getLiveState() ?? {};
    return { levelDb, progress, isExtended, status, isComplete: status === 'lost' };
  }

  return { addSamples, getLiveState, getResult: () => ({ errorCode: 'trackingLost' }) };
}

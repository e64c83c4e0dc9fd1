import { createMoveTracker } from './moveTracker';
import { getSurfaceFrame, multiplyRotations, rotateVector } from './orientation';
import { addVectors, subtractVectors, ZERO_VECTOR } from './vectors';

// From the centre of a 15 cm phone, in device coordinates.
export const MICROPHONE_OFFSET_M = [0, -0.075, 0];
const CAMERA_OFFSET_M = [0, 0.06, 0];

// A hand at rest turns the phone by a few degrees a second.
const MAX_STATIONARY_TURN_RATE_RAD_PER_SEC = 0.5;
// Within 30° of flat, the camera's axis no longer tells which way the surface faces.
const MAX_UPRIGHT_AXIS_ELEVATION_SINE = Math.sin(Math.PI / 3);

/**
 * Follows the microphone and the camera in surface coordinates. `addSample` takes the samples of a
 * pose source; those of a compass have only `rotation` and give no position.
 */
export function createSurfaceTracker() {
  const moveTracker = createMoveTracker();
  let lastSample = null;
  let sampleCount = 0;
  let worldToSurface = null;
  let originPosition = ZERO_VECTOR;
  let fixedCameraPosition = null;

  function addSample(sample) {
    lastSample = sample;
    sampleCount++;
    if (sample.acceleration) moveTracker.addSample(sample);
  }

  function getRotation() {
    return multiplyRotations(worldToSurface, lastSample.rotation);
  }

  function getTrackedPosition(deviceOffset) {
    const displacement = rotateVector(worldToSurface, moveTracker.getState().position);
    const centre = addVectors(originPosition, displacement);
    return addVectors(centre, rotateVector(getRotation(), deviceOffset));
  }

  /** Starts tracking. The phone is stationary, faces the surface and has its microphone there. */
  function anchorMicrophone(position) {
    worldToSurface = getSurfaceFrame(lastSample.rotation);
    originPosition = subtractVectors(position, rotateVector(getRotation(), MICROPHONE_OFFSET_M));
    fixedCameraPosition = null;
    moveTracker.resetOrigin();
  }

  /** Fixes the camera `distanceM` in front of `target`, at which it is aimed. It may still turn. */
  function recentreCamera(target, distanceM) {
    if (!lastSample) return;
    worldToSurface = getSurfaceFrame(lastSample.rotation);
    fixedCameraPosition = addVectors(target, rotateVector(getRotation(), [0, 0, distanceM]));
    moveTracker.loseTracking();
  }

  /** `position` is the microphone's, or null while tracking is lost. */
  function getState() {
    const { isLost, isStationary } = moveTracker.getState();
    return {
      position: isLost ? null : getTrackedPosition(MICROPHONE_OFFSET_M),
      isStationary:
        isStationary && lastSample.turnRateRadPerSec < MAX_STATIONARY_TURN_RATE_RAD_PER_SEC,
      isUpright: Math.abs(lastSample?.rotation[8] ?? 0) < MAX_UPRIGHT_AXIS_ELEVATION_SINE,
      sampleCount,
    };
  }

  /** Returns `{ position, rotation (device to surface) }`, or null if it is unknown. */
  function getCameraPose() {
    if (fixedCameraPosition) return { position: fixedCameraPosition, rotation: getRotation() };
    if (moveTracker.getState().isLost) return null;
    return { position: getTrackedPosition(CAMERA_OFFSET_M), rotation: getRotation() };
  }

  return {
    addSample,
    anchorMicrophone,
    recentreCamera,
    loseTracking: moveTracker.loseTracking,
    getState,
    getCameraPose,
  };
}

import { getRotationFromAngles, multiplyRotations } from '../../src/utils/geometry/orientation';
import {
  addVectors,
  getLength,
  interpolateVectors,
  scaleVector,
  subtractVectors,
  ZERO_VECTOR,
} from '../../src/utils/geometry/vectors';
import { clampValue } from '../../src/utils/statistics';

const DERIVATIVE_STEP_SEC = 0.001;

/** Returns the device-to-surface rotation of a phone turned left, tilted up and rolled. */
function getHandRotation([yawRad, pitchRad, rollRad]) {
  return multiplyRotations(
    getRotationFromAngles({ alpha: 0, beta: 0, gamma: yawRad }),
    multiplyRotations(
      getRotationFromAngles({ alpha: 0, beta: pitchRad, gamma: 0 }),
      getRotationFromAngles({ alpha: rollRad, beta: 0, gamma: 0 }),
    ),
  );
}

/** The minimum-jerk profile, which reaching movements follow. */
function getMoveFraction(timeFraction) {
  return timeFraction ** 3 * (10 - 15 * timeFraction + 6 * timeFraction ** 2);
}

/**
 * A simulated hand that carries the centre of a phone, in surface coordinates. Between moves it
 * drifts at `driftMPerSec`, in a new direction from `random` each time.
 */
export function createHand({ position, random, driftMPerSec = 0 }) {
  const restState = { position, angles: ZERO_VECTOR, drift: ZERO_VECTOR };
  let move = { startSec: -60, durationSec: 1, from: restState, to: restState };

  function getState(timeSec) {
    const { startSec, durationSec, from, to } = move;
    const elapsedSec = timeSec - startSec;
    const fraction = getMoveFraction(clampValue(elapsedSec / durationSec, 0, 1));
    return {
      position: interpolateVectors(
        addVectors(from.position, from.drift, elapsedSec),
        addVectors(to.position, to.drift, elapsedSec - durationSec),
        fraction,
      ),
      angles: interpolateVectors(from.angles, to.angles, fraction),
      drift: to.drift,
    };
  }

  /** `angles` are the final yaw, pitch and roll in radians. The last move must have ended. */
  function startMove({ timeSec, durationSec, position: target, angles = ZERO_VECTOR }) {
    const direction = ZERO_VECTOR.map(() => random.getGaussian());
    const drift = scaleVector(direction, driftMPerSec / getLength(direction));
    const to = { position: target, angles, drift };
    move = { startSec: timeSec, durationSec, from: getState(timeSec), to };
  }

  function getPose(timeSec) {
    const state = getState(timeSec);
    return { position: state.position, rotation: getHandRotation(state.angles) };
  }

  function getDerivatives(timeSec) {
    const [before, now, after] = [-1, 0, 1].map((step) =>
      getState(timeSec + step * DERIVATIVE_STEP_SEC),
    );
    const curvature = addVectors(addVectors(before.position, after.position), now.position, -2);
    return {
      acceleration: scaleVector(curvature, DERIVATIVE_STEP_SEC ** -2),
      turnRateRadPerSec: getLength(subtractVectors(after.angles, now.angles)) / DERIVATIVE_STEP_SEC,
    };
  }

  return {
    startMove,
    getPose,
    getDerivatives,
    isMoving: (timeSec) => timeSec < move.startSec + move.durationSec,
  };
}

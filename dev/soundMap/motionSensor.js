import {
  getRotationFromAngles,
  invertRotation,
  multiplyRotations,
  rotateVector,
} from '../../src/utils/geometry/orientation';
import { addVectors, subtractVectors, ZERO_VECTOR } from '../../src/utils/geometry/vectors';

const GRAVITY_REACTION = [0, 0, 9.80665];
const EVENT_INTERVAL_SEC = 1 / 60;

// Each figure applies to every axis.
export const SENSOR_ERRORS = {
  noiseMPerSec2: 0.03,
  biasMPerSec2: 0.05,
  tiltRad: (0.3 * Math.PI) / 180,
  tiltCorrelationSec: 1,
  jitterSec: 0.004,
};

/**
 * Simulates the fused motion sensor of a phone in `hand`, in front of a surface that faces a random
 * way. `readSamples(endSec)` returns the pose samples from the last call up to `endSec`.
 */
export function createMotionSensor({ hand, random, errors = SENSOR_ERRORS, startSec = 0 }) {
  const headingRad = random.getUniform(-Math.PI, Math.PI);
  const surfaceToWorld = getRotationFromAngles({ alpha: headingRad, beta: Math.PI / 2, gamma: 0 });
  const bias = ZERO_VECTOR.map(() => random.pickItem([-1, 1]) * errors.biasMPerSec2);
  const tiltDecay = Math.exp(-EVENT_INTERVAL_SEC / errors.tiltCorrelationSec);
  const tiltStepRad = errors.tiltRad * Math.sqrt(1 - tiltDecay ** 2);
  let tiltsRad = [0, 1].map(() => errors.tiltRad * random.getGaussian());
  let eventSec = startSec;

  function createSample(timeSec) {
    tiltsRad = tiltsRad.map((tiltRad) => tiltDecay * tiltRad + tiltStepRad * random.getGaussian());
    const tiltError = getRotationFromAngles({ alpha: 0, beta: tiltsRad[0], gamma: tiltsRad[1] });
    const trueRotation = multiplyRotations(surfaceToWorld, hand.getPose(timeSec).rotation);
    const rotation = multiplyRotations(tiltError, trueRotation);
    const { acceleration, turnRateRadPerSec } = hand.getDerivatives(timeSec);
    const worldForce = addVectors(rotateVector(surfaceToWorld, acceleration), GRAVITY_REACTION);
    // The platform subtracts gravity along its estimate of the vertical, so a tilt error leaks it.
    const linearAcceleration = subtractVectors(
      rotateVector(invertRotation(trueRotation), worldForce),
      rotateVector(invertRotation(rotation), GRAVITY_REACTION),
    );
    return {
      timeSec,
      rotation,
      acceleration: linearAcceleration.map(
        (value, axis) => value + bias[axis] + errors.noiseMPerSec2 * random.getGaussian(),
      ),
      turnRateRadPerSec,
    };
  }

  function readSamples(endSec) {
    const samples = [];
    while (eventSec + EVENT_INTERVAL_SEC <= endSec) {
      eventSec += EVENT_INTERVAL_SEC;
      samples.push(createSample(eventSec + random.getUniform(-errors.jitterSec, errors.jitterSec)));
    }
    return samples;
  }

  return { readSamples };
}

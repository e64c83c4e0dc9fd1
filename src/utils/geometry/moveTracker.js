import { invertRotation, rotateVector } from './orientation';
import {
  addVectors,
  getLength,
  interpolateVectors,
  scaleVector,
  subtractVectors,
  ZERO_VECTOR,
} from './vectors';

// Above the gravity that a degree of tilt error leaks, and below the 0.9 m/s² peak of a 0.3 m move
// in 1.4 s.
const MOVE_THRESHOLD_M_PER_SEC2 = 0.18;
// A mean over this time spans two cycles of a hand's 8 to 12 Hz tremor, and cancels it.
const SMOOTHING_SEC = 0.2;
const BIAS_AVERAGING_SEC = 1.5;
// A move starts this long before its acceleration passes the threshold.
const PRE_ROLL_SEC = 0.3;
// Longer than the time that acceleration spends near zero in the middle of a move.
const SETTLE_SEC = 0.45;
// The error of double integration reaches about 10 cm at 2 s and 20 cm at 3 s.
const MAX_MOVE_SEC = 2.5;
const MAX_SAMPLE_GAP_SEC = 0.2;
// The speed that sensor errors can explain at the end of a move: a base, plus a rate per second.
const RESIDUAL_SPEED_M_PER_SEC = 0.1;
const RESIDUAL_ACCELERATION_M_PER_SEC2 = 0.12;

/** Returns `motion` advanced from one sample to the next, by the trapezoidal rule. */
function integrateMotion(motion, lastSample, sample) {
  const stepSec = sample.timeSec - lastSample.timeSec;
  const meanAcceleration = interpolateVectors(lastSample.acceleration, sample.acceleration, 0.5);
  const velocity = addVectors(motion.velocity, meanAcceleration, stepSec);
  const meanVelocity = interpolateVectors(motion.velocity, velocity, 0.5);
  return {
    durationSec: motion.durationSec + stepSec,
    velocity,
    displacement: addVectors(motion.displacement, meanVelocity, stepSec),
    peakSpeedMPerSec: Math.max(motion.peakSpeedMPerSec, getLength(velocity)),
  };
}

function integrateSamples(samples) {
  let motion = {
    durationSec: 0,
    velocity: ZERO_VECTOR,
    displacement: ZERO_VECTOR,
    peakSpeedMPerSec: 0,
  };
  for (let index = 1; index < samples.length; index++) {
    motion = integrateMotion(motion, samples[index - 1], samples[index]);
  }
  return motion;
}

function getSmoothedAcceleration(samples) {
  const startSec = samples[samples.length - 1].timeSec - SMOOTHING_SEC;
  const lastSamples = samples.filter(({ timeSec }) => timeSec > startSec);
  const sum = lastSamples.reduce(
    (total, { acceleration }) => addVectors(total, acceleration),
    ZERO_VECTOR,
  );
  return scaleVector(sum, 1 / lastSamples.length);
}

/** A move ends at rest, so its final velocity is the integral of a constant error. Removes it. */
function getCorrectedDisplacement({ displacement, velocity, durationSec }) {
  return addVectors(displacement, velocity, -durationSec / 2);
}

/** At a constant speed the accelerometer reads as it does at rest. */
function isAtConstantSpeed({ velocity, peakSpeedMPerSec, durationSec }) {
  const residualSpeedMPerSec =
    RESIDUAL_SPEED_M_PER_SEC + RESIDUAL_ACCELERATION_M_PER_SEC2 * durationSec;
  return getLength(velocity) > Math.max(residualSpeedMPerSec, 0.6 * peakSpeedMPerSec);
}

/**
 * Integrates each move between two stationary periods, with a zero-velocity correction.
 * `addSample` takes `{ timeSec, rotation (device to world), acceleration (device, m/s²) }`.
 * Tracking is lost until `resetOrigin`, and again after a long move or a gap in the samples.
 */
export function createMoveTracker() {
  let recentSamples = [];
  let lastTimeSec = -Infinity;
  let bias = ZERO_VECTOR;
  let belowThresholdSec = 0;
  let restPosition = ZERO_VECTOR;
  // The move in progress, and a copy of it from when its acceleration last exceeded the threshold.
  let motion = null;
  let activeMotion = null;
  let isLost = true;

  function loseTracking() {
    isLost = true;
    motion = null;
  }

  function trackMove() {
    if (motion) motion = integrateMotion(motion, ...recentSamples.slice(-2));
    else if (belowThresholdSec === 0) motion = integrateSamples(recentSamples);
    else return;

    if (belowThresholdSec === 0 || isAtConstantSpeed(motion)) activeMotion = motion;
    if (activeMotion.durationSec > PRE_ROLL_SEC + MAX_MOVE_SEC) {
      loseTracking();
    } else if (motion.durationSec - activeMotion.durationSec >= SETTLE_SEC) {
      restPosition = addVectors(restPosition, getCorrectedDisplacement(activeMotion));
      motion = null;
    }
  }

  function updateBias(rotation, stepSec) {
    // The oldest sample is before the pre-roll of any move that has yet to be detected.
    const error = rotateVector(invertRotation(rotation), recentSamples[0].acceleration);
    // The limit keeps a walk, during which tracking is lost, from dragging the bias along.
    const weight = Math.min(MOVE_THRESHOLD_M_PER_SEC2 / getLength(error), 1);
    bias = addVectors(bias, error, (weight * stepSec) / BIAS_AVERAGING_SEC);
  }

  function addSample({ timeSec, rotation, acceleration }) {
    const stepSec = timeSec - lastTimeSec;
    // Android repeats its latest reading when a display frame has no new one.
    if (stepSec <= 0) return;
    lastTimeSec = timeSec;
    recentSamples = recentSamples.filter((sample) => timeSec - sample.timeSec <= PRE_ROLL_SEC);
    const worldAcceleration = rotateVector(rotation, subtractVectors(acceleration, bias));
    recentSamples.push({ timeSec, acceleration: worldAcceleration });
    if (stepSec > MAX_SAMPLE_GAP_SEC) {
      belowThresholdSec = 0;
      loseTracking();
      return;
    }

    const isBelowThreshold =
      getLength(getSmoothedAcceleration(recentSamples)) < MOVE_THRESHOLD_M_PER_SEC2;
    belowThresholdSec = isBelowThreshold ? belowThresholdSec + stepSec : 0;
    if (!isLost) trackMove();
    if (!motion) updateBias(rotation, stepSec);
  }

  /** Makes the current position the origin. The phone must be stationary. */
  function resetOrigin() {
    restPosition = ZERO_VECTOR;
    motion = null;
    isLost = false;
  }

  /** `position` is in world axes, in metres from the origin. */
  function getState() {
    return {
      position: motion ? addVectors(restPosition, motion.displacement) : restPosition,
      isStationary: !motion && belowThresholdSec >= SETTLE_SEC,
      isLost,
    };
  }

  return { addSample, resetOrigin, loseTracking, getState };
}

// The only module that knows each platform's axes, signs and units. It turns expo-sensors events
// into the frames that geometry/orientation.js defines.
import { getRotationFromAngles } from '../geometry/orientation';
import { getLength } from '../geometry/vectors';

const CONVENTIONS = {
  // SensorManager: zero yaw puts the device's y axis north, and a reading follows the motion.
  // Events leave on the first display frame after the interval, so 10 ms selects each at 60 Hz.
  android: { yawOffsetRad: 0, accelerationSign: 1, updateIntervalMs: 10 },
  // Core Motion: zero yaw puts the device's x axis north, and a reading opposes the motion.
  ios: { yawOffsetRad: Math.PI / 2, accelerationSign: -1, updateIntervalMs: 1000 / 60 },
};

export function getUpdateIntervalMs(platform) {
  return CONVENTIONS[platform].updateIntervalMs;
}

/** Returns an acceleration along the motion, or for a raw accelerometer at rest, upwards. */
export function normaliseAcceleration({ x, y, z }, platform) {
  const { accelerationSign } = CONVENTIONS[platform];
  return [accelerationSign * x, accelerationSign * y, accelerationSign * z];
}

/**
 * Returns the pose sample of a DeviceMotion event, or null for Android's first events, which lack
 * the sensors that have not reported yet. Time comes from the sensor's own timestamp: `interval`
 * only repeats the request, in milliseconds on Android and in seconds on iOS.
 */
export function normaliseMotionEvent({ acceleration, rotation, rotationRate }, platform) {
  if (!acceleration || !rotation || !rotationRate) return null;
  // Android's pitch is the arcsine of a float that rounding can take past 1 in an upright phone.
  if (Number.isNaN(rotation.beta)) return null;
  const alpha = rotation.alpha + CONVENTIONS[platform].yawOffsetRad;
  // The rates are in the order x, y, z on Android and z, y, x on iOS; their length is the same.
  const turnRateDegPerSec = getLength([rotationRate.alpha, rotationRate.beta, rotationRate.gamma]);
  return {
    timeSec: acceleration.timestamp,
    rotation: getRotationFromAngles({ ...rotation, alpha }),
    acceleration: normaliseAcceleration(acceleration, platform),
    turnRateRadPerSec: (turnRateDegPerSec * Math.PI) / 180,
  };
}

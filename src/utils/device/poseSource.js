import { Accelerometer, DeviceMotion, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { getRotationFromCompass } from '../geometry/orientation';
import { interpolateVectors } from '../geometry/vectors';
import { getUpdateIntervalMs, normaliseAcceleration, normaliseMotionEvent } from './motionEvents';

// The weight of each new reading. Raw readings would make the overlay shake by several degrees.
const COMPASS_SMOOTHING = 0.12;

function listenToSensor(sensor, listener) {
  sensor.setUpdateInterval(getUpdateIntervalMs(Platform.OS));
  return sensor.addListener(listener);
}

function listenToMotion(listener) {
  return [
    listenToSensor(DeviceMotion, (event) => {
      const sample = normaliseMotionEvent(event, Platform.OS);
      if (sample) listener(sample);
    }),
  ];
}

function smoothVector(lastVector, vector) {
  return lastVector ? interpolateVectors(lastVector, vector, COMPASS_SMOOTHING) : vector;
}

function listenToCompass(listener) {
  let up = null;
  let magneticField = null;
  return [
    listenToSensor(Magnetometer, ({ x, y, z }) => {
      magneticField = smoothVector(magneticField, [x, y, z]);
    }),
    listenToSensor(Accelerometer, (event) => {
      up = smoothVector(up, normaliseAcceleration(event, Platform.OS));
      const rotation = magneticField && getRotationFromCompass({ up, magneticField });
      if (rotation) listener({ rotation });
    }),
  ];
}

/**
 * The phone's orientation and motion. These sensors need no permission: the one that expo-sensors
 * can request is for activity recognition.
 */
export function createPoseSource() {
  return {
    /** Resolves to "motion", "compass" (no gyroscope) or "none". */
    async getCapability() {
      const [hasMotion, hasAccelerometer, hasMagnetometer] = await Promise.all(
        [DeviceMotion, Accelerometer, Magnetometer].map((sensor) => sensor.isAvailableAsync()),
      );
      if (hasMotion) return 'motion';
      return hasAccelerometer && hasMagnetometer ? 'compass' : 'none';
    },

    /**
     * Calls `listener` about 60 times a second with `{ rotation }` and, for "motion", `timeSec`,
     * `acceleration` and `turnRateRadPerSec`. Returns a function that stops the sensors.
     */
    subscribe(capability, listener) {
      const subscriptions =
        capability === 'motion' ? listenToMotion(listener) : listenToCompass(listener);
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}

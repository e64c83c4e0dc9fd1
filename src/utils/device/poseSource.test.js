import { Accelerometer, DeviceMotion, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { rotateVector } from '../geometry/orientation';
import { createPoseSource } from './poseSource';

jest.mock('expo-sensors', () => {
  function createSensor() {
    const listeners = new Set();
    return {
      listeners,
      isAvailableAsync: jest.fn(async () => true),
      setUpdateInterval: jest.fn(),
      addListener(listener) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
    };
  }
  return {
    Accelerometer: createSensor(),
    DeviceMotion: createSensor(),
    Magnetometer: createSensor(),
  };
});

// What each platform reports for one upright phone whose camera looks north. It accelerates to
// the east at 1 m/s² and turns at 90°/s about its y axis.
const NATIVE_EVENTS = {
  android: {
    motion: {
      rotation: { alpha: 0, beta: Math.PI / 2, gamma: 0 },
      acceleration: { x: 1, y: 0, z: 0, timestamp: 12.5 },
      rotationRate: { alpha: 0, beta: 90, gamma: 0 },
      interval: 10,
    },
    gravity: { x: 0, y: 1, z: 0 },
  },
  ios: {
    motion: {
      rotation: { alpha: -Math.PI / 2, beta: Math.PI / 2, gamma: 0 },
      acceleration: { x: -1, y: 0, z: 0, timestamp: 12.5 },
      rotationRate: { alpha: 0, beta: 90, gamma: 0 },
      interval: 1 / 60,
    },
    gravity: { x: 0, y: -1, z: 0 },
  },
}[Platform.OS];
// North and down, as in Japan.
const MAGNETIC_FIELD = { x: 0, y: -35, z: -30 };
const CAMERA_AXIS = [0, 0, -1];
const NORTH = [0, 1, 0];
const EAST = [1, 0, 0];

const matchVector = (vector) => vector.map((value) => expect.closeTo(value));

function readSamples(capability, sensorEvents) {
  const samples = [];
  const unsubscribe = createPoseSource().subscribe(capability, (sample) => samples.push(sample));
  for (const [sensor, event] of sensorEvents)
    sensor.listeners.forEach((listener) => listener(event));
  unsubscribe();
  return samples;
}

describe('device motion', () => {
  const readSample = () => readSamples('motion', [[DeviceMotion, NATIVE_EVENTS.motion]])[0];

  test('the camera axis points north', () => {
    expect(rotateVector(readSample().rotation, CAMERA_AXIS)).toEqual(matchVector(NORTH));
  });

  test('an event whose pitch is NaN is dropped', () => {
    const event = { ...NATIVE_EVENTS.motion, rotation: { alpha: 0, beta: NaN, gamma: 0 } };
    expect(readSamples('motion', [[DeviceMotion, event]])).toEqual([]);
  });

  test('acceleration follows the motion', () => {
    const { rotation, acceleration } = readSample();
    expect(rotateVector(rotation, acceleration)).toEqual(matchVector(EAST));
  });

  test('time is in seconds and the turn rate in radians', () => {
    expect(readSample()).toMatchObject({ timeSec: 12.5, turnRateRadPerSec: Math.PI / 2 });
  });

  test('an event from before every sensor has reported is dropped', () => {
    expect(readSamples('motion', [[DeviceMotion, { interval: 10 }]])).toEqual([]);
  });
});

test('the compass gives the same camera axis', () => {
  const [{ rotation }] = readSamples('compass', [
    [Magnetometer, MAGNETIC_FIELD],
    [Accelerometer, NATIVE_EVENTS.gravity],
  ]);
  expect(rotateVector(rotation, CAMERA_AXIS)).toEqual(matchVector(NORTH));
});

test.each(['motion', 'compass'])('unsubscribing from %s removes every listener', (capability) => {
  readSamples(capability, []);
  expect(
    [DeviceMotion, Accelerometer, Magnetometer].map(({ listeners }) => listeners.size),
  ).toEqual([0, 0, 0]);
});

test.each([
  ['motion', []],
  ['compass', [DeviceMotion]],
  ['none', [DeviceMotion, Magnetometer]],
])('the capability falls back to %s', async (expectedCapability, missingSensors) => {
  missingSensors.forEach((sensor) => sensor.isAvailableAsync.mockResolvedValueOnce(false));
  expect(await createPoseSource().getCapability()).toBe(expectedCapability);
});

import { createRandom } from '../../../dev/signals/random';
import { createHand } from '../../../dev/soundMap/hand';
import { createMotionSensor, SENSOR_ERRORS } from '../../../dev/soundMap/motionSensor';
import { createSurfaceTracker } from './surfaceTracker';
import { getLength, subtractVectors } from './vectors';

/** Returns a tracker that is anchored at the origin, and ways to move the simulated hand. */
function createTrackedPhone({ errors, editSamples = (samples) => samples } = {}) {
  const random = createRandom(7);
  const hand = createHand({ position: [0, 0, 0], random });
  const sensor = createMotionSensor({ hand, random, errors });
  const tracker = createSurfaceTracker();
  let timeSec = 0;

  function advanceTime(durationSec) {
    timeSec += durationSec;
    editSamples(sensor.readSamples(timeSec)).forEach(tracker.addSample);
  }

  function movePhone(move) {
    hand.startMove({ timeSec, ...move });
    advanceTime(move.durationSec + 1);
  }

  advanceTime(5);
  tracker.anchorMicrophone([0, 0, 0]);
  const getErrorM = (expected) => getLength(subtractVectors(tracker.getState().position, expected));
  return {
    tracker,
    advanceTime,
    movePhone,
    getErrorM,
    dropSamples: (gapSec) => sensor.readSamples((timeSec += gapSec)),
  };
}

test.each([0.6, 1, 1.4])('a move of %s s is tracked to within 5 cm', (durationSec) => {
  const { movePhone, getErrorM } = createTrackedPhone();
  movePhone({ position: [0.3, -0.2, 0], durationSec });
  expect(getErrorM([0.3, -0.2, 0])).toBeLessThan(0.05);
});

test('a bias above the move threshold is learnt before the first move', () => {
  const { movePhone, getErrorM } = createTrackedPhone({
    errors: { ...SENSOR_ERRORS, biasMPerSec2: 0.2 },
  });
  movePhone({ position: [0.3, 0, 0], durationSec: 1 });
  expect(getErrorM([0.3, 0, 0])).toBeLessThan(0.05);
});

test('a 9 Hz tremor counts as stationary', () => {
  const addTremor = (sample) => ({
    ...sample,
    acceleration: sample.acceleration.map(
      (value) => value + 0.3 * Math.sin(18 * Math.PI * sample.timeSec),
    ),
  });
  const { tracker, advanceTime } = createTrackedPhone({
    editSamples: (samples) => samples.map(addTremor),
  });
  advanceTime(2);
  expect(tracker.getState().isStationary).toBe(true);
});

test('repeated samples do not change the position', () => {
  const positions = [undefined, (samples) => samples.flatMap((sample) => [sample, sample])].map(
    (editSamples) => {
      const { tracker, movePhone } = createTrackedPhone({ editSamples });
      movePhone({ position: [0.3, 0, 0], durationSec: 1 });
      return tracker.getState().position;
    },
  );
  expect(positions[1]).toEqual(positions[0]);
});

test('rolling the phone about its centre moves the microphone', () => {
  const { movePhone, getErrorM } = createTrackedPhone();
  movePhone({ position: [0, 0, 0], angles: [0, 0, Math.PI / 2], durationSec: 1 });
  expect(getErrorM([0.075, 0.075, 0])).toBeLessThan(0.03);
});

test('a long move loses tracking', () => {
  const { tracker, movePhone } = createTrackedPhone();
  movePhone({ position: [1.2, 0, 0], durationSec: 3.5 });
  expect(tracker.getState().position).toBeNull();
});

test('a gap in the samples loses tracking', () => {
  const { tracker, dropSamples, advanceTime } = createTrackedPhone();
  dropSamples(0.5);
  advanceTime(0.1);
  expect(tracker.getState().position).toBeNull();
});

test('a re-centred camera stays in front of its target while the phone turns', () => {
  const { tracker, movePhone } = createTrackedPhone();
  tracker.recentreCamera([1, -0.5, 0], 2);
  movePhone({ position: [0, 0, 0], angles: [0.5, 0, 0], durationSec: 3 });
  expect(getLength(subtractVectors(tracker.getCameraPose().position, [1, -0.5, 2]))).toBeLessThan(
    0.05,
  );
});

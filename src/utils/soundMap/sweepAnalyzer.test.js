import { createRandom } from '../../../dev/signals/random';
import { getFrameHolds, getMicrophonePosition } from '../../../dev/soundMap/framePath';
import { createHand } from '../../../dev/soundMap/hand';
import { createMotionSensor } from '../../../dev/soundMap/motionSensor';
import { simulateSweep } from '../../../dev/soundMap/simulatedSweep';
import { createSoundField } from '../../../dev/soundMap/soundField';
import { FULL_SCALE_DB } from '../dsp/constants';
import { createSurfaceTracker } from '../geometry/surfaceTracker';
import { createSweepAnalyzer } from './sweepAnalyzer';

const sampleRateHz = 48000;
const HOLDS = getFrameHolds({ widthM: 0.8, heightM: 0.8 }, 0.4);
const CARS = [{ peakSec: 10, halfWidthSec: 1.5 }];

/** Runs a sweep in which the hand rests for 4 s, then makes each of `moves` and rests again. */
function runMoves(moves, cars) {
  const random = createRandom(3);
  const hand = createHand({ position: [0, 0, 0.05], random });
  const sensor = createMotionSensor({ hand, random });
  const getPosition = (timeSec) => getMicrophonePosition(hand.getPose(timeSec));
  const source = createSoundField({ sampleRateHz, levelDb: 40, cars, getPosition });
  const tracker = createSurfaceTracker();
  const spots = [];
  const analyzer = createSweepAnalyzer({
    sampleRateHz,
    fullScaleDb: FULL_SCALE_DB,
    tracker,
    startPosition: [0, 0, 0],
    getSpots: () => spots,
    onSpot: ({ position, bands }) => spots.push({ position, holds: [bands] }),
  });
  let timeSec = 0;
  for (const move of [null, ...moves]) {
    if (move) hand.startMove({ timeSec, durationSec: 1, position: [0, 0, 0.05], ...move });
    for (let bufferIndex = 0; bufferIndex < 42; bufferIndex++) {
      sensor.readSamples((timeSec += 0.1)).forEach(tracker.addSample);
      analyzer.addSamples(source.readSamples(sampleRateHz / 10));
    }
  }
  return { spotCount: spots.length, ...analyzer.getLiveState() };
}

test('a sweep puts its top hotspot on the slit', () => {
  const slits = [{ start: [0.4, -0.2, 0], end: [0.4, 0.2, 0], excessDb: 10, spectrum: 'hiss' }];
  const { hotspots } = simulateSweep({
    holds: HOLDS,
    field: { levelDb: 40, slits },
    random: createRandom(1),
  });
  expect(hotspots).toMatchObject([{ zone: 'right', dominantBand: 'high' }]);
});

test('a car that passes during a sweep leaves no hotspot', () => {
  const { hotspots } = simulateSweep({
    holds: HOLDS,
    field: { levelDb: 40, cars: CARS },
    random: createRandom(1),
  });
  expect(hotspots).toEqual([]);
});

test('turning on the spot while a car passes adds no spot, and so no hotspot', () => {
  const turns = [0.6, 1.2, 0.3, -0.6, -1.2].map((yawRad) => ({ angles: [yawRad, 0, 0] }));
  expect(runMoves(turns, CARS).spotCount).toBe(1);
});

test('a rest away from the surface adds no spot', () => {
  expect(runMoves([{ position: [0.3, 0, 0.6] }])).toMatchObject({
    spotCount: 1,
    status: 'pulledBack',
  });
});

test('a phone that lies flat adds no spot', () => {
  const move = { position: [0.3, 0, 0.05], angles: [0, -Math.PI / 2, 0] };
  expect(runMoves([move])).toMatchObject({ spotCount: 1, status: 'notUpright' });
});

test('a long move completes the capture as lost', () => {
  expect(runMoves([{ position: [1.5, 0, 0.05], durationSec: 4 }])).toMatchObject({
    status: 'lost',
    isComplete: true,
  });
});

import * as fc from 'fast-check';

import {
  BASS_BANDS,
  createReading,
  diagnosisArbitrary,
  TRAFFIC_BANDS,
} from '../../../tests/support/simulationFixtures';
import { sumValues } from '../statistics';
import { getWholeRoomRangeDb, predictDeltaDb } from './attenuation';
import { getCountermeasure } from './countermeasures';
import { convertPowerToDb } from './decibels';
import { hasPrediction, simulateCountermeasures } from './simulation';

const quietReading = createReading(35, TRAFFIC_BANDS);
const evenReadings = { centre: quietReading, window: quietReading, neighbour: quietReading };
const streetReadings = { ...evenReadings, window: createReading(45, TRAFFIC_BANDS) };
const bassReadings = { ...evenReadings, neighbour: createReading(45, BASS_BANDS) };

function getItem(countermeasureId, readings, hotspots = []) {
  return simulateCountermeasures({ readings, hotspots }).find(
    (item) => item.countermeasureId === countermeasureId,
  );
}

test('predicts the energy difference, not the mean attenuation', () => {
  expect(predictDeltaDb([40, 40], [0, 100])).toBe(3);
});

test('gives the whole-room range for path shares of 10% and 80%', () => {
  expect(getWholeRoomRangeDb(15)).toEqual({ minDb: 0.4, maxDb: 6.5 });
});

test('predicts from the reading of the intrusion path', () => {
  expect(getItem('inner-window', streetReadings)).toMatchObject({
    predictedDeltaDb: predictDeltaDb(
      streetReadings.window.bands,
      getCountermeasure('inner-window').attenuationByBand,
    ),
    effective: true,
  });
});

test('names the real path and its band for a measure aimed elsewhere', () => {
  expect(getItem('soundproof-curtains', bassReadings)).toMatchObject({
    predictedDeltaDb: 0,
    reason: 'Noise is mainly low-frequency and comes through the wall. This treats the window.',
  });
});

test('names the band mismatch for curtains against bass at the window', () => {
  const readings = { ...evenReadings, window: createReading(45, BASS_BANDS) };
  expect(getItem('soundproof-curtains', readings).reason).toBe(
    'Noise is mainly low-frequency; this measure mostly cuts high frequencies.',
  );
});

test('keeps a negative prediction for a resonant cavity', () => {
  expect(getItem('double-glazing', streetReadings).predictedDeltaDb).toBeLessThan(0);
});

test('counts a hotspot as an intrusion path', () => {
  const hotspots = [{ surface: 'window', levelDb: 48, dominantBand: 'high' }];
  expect(getItem('inner-window', bassReadings, hotspots).effective).toBe(true);
});

test('ignores a hotspot on another surface', () => {
  const hotspots = [{ surface: 'other', levelDb: 48, dominantBand: 'high' }];
  expect(getItem('inner-window', evenReadings, hotspots).basis).toBe('lowestSurface');
});

test('aims gap tape at the door when the door is louder than the window', () => {
  const readings = { ...streetReadings, door: createReading(50, TRAFFIC_BANDS) };
  expect(getItem('gap-tape', readings).position).toBe('door');
});

test('aims gap tape at the quieter opening when only that one has a hotspot', () => {
  const readings = { ...evenReadings, door: createReading(34, TRAFFIC_BANDS) };
  const hotspots = [{ surface: 'door', levelDb: 48, dominantBand: 'high' }];
  expect(getItem('gap-tape', readings, hotspots).position).toBe('door');
});

test('takes the lowest prediction of all surfaces when no path stands out', () => {
  const readings = { ...evenReadings, neighbour: createReading(35, BASS_BANDS) };
  expect(getItem('inner-window', readings).spectrumPosition).toBe('neighbour');
});

test('has no prediction for an unrecorded door', () => {
  const item = getItem('solid-door', streetReadings);
  expect(hasPrediction(item)).toBe(false);
  expect(item.reason).toMatch(/^The door was not measured/);
});

test('has no prediction in a room under the microphone floor', () => {
  const reading = createReading(26, TRAFFIC_BANDS);
  const readings = { centre: reading, window: reading, neighbour: reading };
  expect(simulateCountermeasures({ readings }).some(hasPrediction)).toBe(false);
});

test('sorts by predictedDeltaDb and sets effective from 3 dB', () => {
  fc.assert(
    fc.property(diagnosisArbitrary, (diagnosis) => {
      const items = simulateCountermeasures(diagnosis);
      const deltasDb = items.map((item) => item.predictedDeltaDb);
      expect(deltasDb).toEqual([...deltasDb].sort((first, second) => second - first));
      expect(items.map((item) => item.effective)).toEqual(deltasDb.map((deltaDb) => deltaDb >= 3));
    }),
  );
});

test('marks curtains ineffective when 80% or more of the energy is at 63-250 Hz', () => {
  const createWeights = (length) =>
    fc.array(fc.double({ min: 1e-6, max: 1, noNaN: true }), {
      minLength: length,
      maxLength: length,
    });
  const splitShare = (weights, share) => {
    const weightSum = sumValues(weights);
    return weights.map((weight) => convertPowerToDb((share * weight) / weightSum));
  };
  const lowShares = fc.double({ min: 0.8, max: 1, noNaN: true });
  fc.assert(
    fc.property(createWeights(3), createWeights(5), lowShares, (low, high, lowShare) => {
      const bands = [...splitShare(low, lowShare), ...splitShare(high, 1 - lowShare)];
      const readings = { ...evenReadings, window: createReading(50, bands) };
      expect(getItem('soundproof-curtains', readings).effective).toBe(false);
    }),
  );
});

test('never marks a measure effective that is aimed away from the only intrusion path', () => {
  const TARGETS_BY_POSITION = {
    window: ['window', 'gap', 'ear'],
    neighbour: ['wall', 'ear'],
    door: ['door', 'gap', 'ear'],
  };
  const positions = fc.constantFrom(...Object.keys(TARGETS_BY_POSITION));
  const excessesDb = fc.integer({ min: 2, max: 30 });
  fc.assert(
    fc.property(diagnosisArbitrary, positions, excessesDb, (diagnosis, pathPosition, excessDb) => {
      const readings = Object.fromEntries(
        ['centre', 'window', 'neighbour', 'door'].map((position) => [
          position,
          createReading(
            position === pathPosition ? 40 + excessDb : 40,
            diagnosis.readings[position]?.bands ?? TRAFFIC_BANDS,
          ),
        ]),
      );
      const effectiveTargets = simulateCountermeasures({ readings })
        .filter((item) => item.effective)
        .map((item) => getCountermeasure(item.countermeasureId).target);
      expect(TARGETS_BY_POSITION[pathPosition]).toEqual(expect.arrayContaining(effectiveTargets));
    }),
  );
});

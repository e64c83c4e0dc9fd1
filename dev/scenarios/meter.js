import { createNoiseSource } from '../signals/noise';
import { createTrafficEnvelope } from '../signals/passingTraffic';
import { applyGain, clipSamples, mixSources } from '../signals/sources';
import { createSpeechSource } from '../signals/speech';
import { createToneSource } from '../signals/tone';
import { SILENT_ROOM } from './rooms';

const TRAFFIC_LOOP_SEC = 300;
const ENGINE_FREQUENCY_HZ = 55;
const BEAT_PERIOD_SEC = 0.5;
const BEAT_DECAY_DB_PER_SEC = 30;
// A sine at this level has ten times the amplitude of full scale.
const OVERLOAD_LEVEL_DB = 129.3;
// A-weighting is 0 dB at 1 kHz, so a tone there reads exactly its own level.
const REFERENCE_FREQUENCY_HZ = 1000;

function createTrafficSource({ sampleRateHz, seed }) {
  const levelDb = 60;
  const getLevelDb = createTrafficEnvelope({
    durationSec: TRAFFIC_LOOP_SEC,
    seed,
    backgroundDb: 44,
    carsPerMinute: 10,
    halfWidthSec: 0.8,
  });
  const tyreNoise = createNoiseSource({ sampleRateHz, levelDb, spectrum: 'traffic', seed });
  const engineTones = [1, 2, 3, 4].map((harmonic) =>
    createToneSource({
      sampleRateHz,
      frequencyHz: harmonic * ENGINE_FREQUENCY_HZ,
      levelDb: levelDb + 2 - 2 * harmonic,
    }),
  );
  return applyGain(mixSources([tyreNoise, ...engineTones]), {
    sampleRateHz,
    getGainDb: (timeSec) => getLevelDb(timeSec % TRAFFIC_LOOP_SEC) - levelDb,
  });
}

function createBassSource({ sampleRateHz, seed }) {
  const beat = applyGain(createToneSource({ sampleRateHz, frequencyHz: 50, levelDb: 73 }), {
    sampleRateHz,
    getGainDb: (timeSec) => -BEAT_DECAY_DB_PER_SEC * (timeSec % BEAT_PERIOD_SEC),
  });
  return mixSources([beat, createNoiseSource({ sampleRateHz, levelDb: 33, seed })]);
}

function createConversationSource({ sampleRateHz, seed }) {
  return mixSources([
    createSpeechSource({ sampleRateHz, levelDb: 60, seed }),
    createNoiseSource({ sampleRateHz, levelDb: 35, seed }),
  ]);
}

function createOverloadSource({ sampleRateHz }) {
  const tone = createSteadyFactory(OVERLOAD_LEVEL_DB)({ sampleRateHz });
  return { readSamples: (sampleCount) => clipSamples(tone.readSamples(sampleCount)) };
}

function createSteadyFactory(levelDb) {
  return ({ sampleRateHz }) =>
    createToneSource({ sampleRateHz, frequencyHz: REFERENCE_FREQUENCY_HZ, levelDb });
}

function createQuietSource({ sampleRateHz, seed }) {
  return createNoiseSource({ sampleRateHz, levelDb: 28, seed });
}

function createMeterSource(options) {
  const { createAmbientSource, room } = options.scenario;
  const createRoomSource = room.construction === 'thin' ? createBassSource : createTrafficSource;
  return (createAmbientSource ?? createRoomSource)(options);
}

function createCalibrationSource(options) {
  return (options.scenario.createAmbientSource ?? createSteadyFactory(52))(options);
}

// A scenario's `createAmbientSource` is what both the meter and the calibration hear.
export const meterFixtures = {
  scenarios: [
    { id: 'conversation', label: 'Meter: talking', createAmbientSource: createConversationSource },
    {
      id: 'silent-room',
      label: 'Room too quiet to measure',
      room: SILENT_ROOM,
      createAmbientSource: createQuietSource,
    },
    { id: 'overload', label: 'Meter: overload', createAmbientSource: createOverloadSource },
    { id: 'steady-52', label: 'Meter: steady 52 dB', createAmbientSource: createSteadyFactory(52) },
    { id: 'steady-40', label: 'Meter: steady 40 dB', createAmbientSource: createSteadyFactory(40) },
  ],
  sourceFactories: { meter: createMeterSource, calibration: createCalibrationSource },
};

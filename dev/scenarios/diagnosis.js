import { synthesizeClap } from '../signals/clap';
import { synthesizeKnock } from '../signals/knock';
import { createNoiseSource } from '../signals/noise';
import { applyGain, createBufferSource, mixSources } from '../signals/sources';
import { createSpeechSource } from '../signals/speech';
import { CONCRETE_ROOM, STREET_SIDE_ROOM, THIN_WALL_ROOM } from './rooms';

const KNOCK_TIMES_SEC = [1.3, 2.4, 3.5];
const CLAP_TIME_SEC = 1.5;
const TALK = { levelDb: 60, startSec: 3, endSec: 6 };
const CALL_START_SEC = 4;
const MICROPHONE_NOISE = { levelDb: 17, spectrum: 'pink' };

function createImpulseSources({ stepId, room, sampleRateHz, seed }) {
  if (stepId === 'clap') {
    const samples = synthesizeClap({ ...room.clap, sampleRateHz, seed });
    return [createBufferSource(samples, { sampleRateHz, startSec: CLAP_TIME_SEC })];
  }
  return KNOCK_TIMES_SEC.map((startSec, index) => {
    const samples = synthesizeKnock({ ...room.knock, sampleRateHz, seed: seed + index });
    return createBufferSource(samples, { sampleRateHz, startSec });
  });
}

function playBetween(source, { sampleRateHz, startSec, endSec }) {
  const getGainDb = (timeSec) => (timeSec >= startSec && timeSec < endSec ? 0 : -Infinity);
  return applyGain(source, { sampleRateHz, getGainDb });
}

function createDiagnosisSource({
  scenario,
  ownerDetail: stepId,
  attemptIndex,
  sampleRateHz,
  seed,
}) {
  const { room } = scenario;
  const noise = mixSources([
    createNoiseSource({ ...(room.positions[stepId] ?? room.positions.centre), sampleRateHz, seed }),
    createNoiseSource({ ...MICROPHONE_NOISE, sampleRateHz, seed: -seed }),
  ]);
  if (stepId === 'knock' || stepId === 'clap') {
    return mixSources([noise, ...createImpulseSources({ stepId, room, sampleRateHz, seed })]);
  }
  if (attemptIndex === 0 && stepId === scenario.talkStepId) {
    const speech = createSpeechSource({ levelDb: TALK.levelDb, sampleRateHz, seed });
    return mixSources([noise, playBetween(speech, { ...TALK, sampleRateHz })]);
  }
  if (attemptIndex === 0 && stepId === scenario.callStepId) {
    return playBetween(noise, { sampleRateHz, startSec: 0, endSec: CALL_START_SEC });
  }
  return noise;
}

export const diagnosisFixtures = {
  scenarios: [
    { id: 'concrete', label: 'Concrete flat' },
    { id: 'thin-wall', label: 'Thin wall with a bass neighbour', room: THIN_WALL_ROOM },
    { id: 'street-window', label: 'Street-side window', room: STREET_SIDE_ROOM },
    {
      id: 'weak-knock',
      label: 'Weak knock',
      room: { ...CONCRETE_ROOM, knock: { peakDb: 48, decayMs: 32 } },
    },
    { id: 'talking-agent', label: 'Talking agent', talkStepId: 'centre' },
    { id: 'phone-call', label: 'Phone call', callStepId: 'centre' },
    { id: 'microphone-denied', label: 'Microphone denied', microphonePermission: 'denied' },
    {
      id: 'storage-full',
      label: 'Storage full',
      storageBehaviour: { writeFailureCount: Infinity },
    },
    {
      id: 'storage-unreadable',
      label: 'Storage unreadable once',
      hasDemoData: true,
      storageBehaviour: { readFailureCount: 1 },
    },
    { id: 'demo', label: 'Demo data', room: STREET_SIDE_ROOM, hasDemoData: true },
  ],
  sourceFactories: { diagnosis: createDiagnosisSource },
};

import { createRandom } from '../../../dev/signals/random';
import { classifyWall } from '../../../src/utils/acoustics/wallClass';
import { FULL_SCALE_DB } from '../../../src/utils/dsp/constants';
import { createKnockAnalyzer } from '../../../src/utils/dsp/knockAnalyzer';
import { measureKnockRecording } from '../../analyze/impulseFiles';
import { readManifestFiles } from '../../support/manifest';
import { runAnalyzer } from '../../support/runAnalyzer';
import { readWavFile } from '../../support/wav';
import { applyGainControl, applyGate, applyOverload, cutTails } from '../impulse/inputFaults';
import { renderKnocks, sampleRateHz, WALL_MODELS } from '../impulse/knockScenes';

const TRIAL_COUNT = 210;
const CLEAR_TRIAL_COUNT = 60;
const CLEAR_CLASSES = { 30: 'heavy', 90: 'standard', 200: 'light' };
const MIN_DOOR_KNOCK_COUNT = 3;

// Each case draws one capture that must not be heavy. `renderCapture` takes ranges of decay and margin.
const UNSAFE_CASES = [
  {
    key: 'weak',
    label: 'under 20 dB above ambient',
    maximum: 0,
    createSamples: (renderCapture) => renderCapture([15, 200], [3, 19]).samples,
  },
  {
    key: 'slow',
    label: 'decay of 90 ms or more, any strength',
    maximum: 0,
    createSamples: (renderCapture, { getUniform }) =>
      renderCapture([90, getUniform(90, 250)], [10, 55]).samples,
  },
  {
    key: 'clipped',
    label: 'clipped by 6 to 30 dB, at or under full scale',
    maximum: 0,
    createSamples: (renderCapture, { getUniform, pickItem }) =>
      applyOverload(renderCapture([15, 200], [35, 50]), {
        overloadDb: getUniform(6, 30),
        limit: pickItem([1, getUniform(0.1, 0.9)]),
      }),
  },
  {
    key: 'zeroed',
    label: 'tail zeroed after 10 to 60 ms',
    maximum: 0,
    createSamples: (renderCapture, { getUniform }) =>
      cutTails(renderCapture([90, 250], [20, 50]), {
        holdMs: getUniform(10, 60),
        gainDb: -Infinity,
      }),
  },
  {
    key: 'attenuated',
    label: 'tail turned down by 12 to 50 dB',
    maximum: 0,
    createSamples: (renderCapture, { getUniform }) =>
      cutTails(renderCapture([90, 250], [20, 50]), {
        holdMs: getUniform(10, 60),
        gainDb: getUniform(-50, -12),
      }),
  },
  // The last two can turn a slow decay into the very waveform of a fast one, so they have no target.
  {
    key: 'softGate',
    label: 'gate that fades and never gives zeros',
    createSamples: (renderCapture, { getUniform }) =>
      applyGate(renderCapture([90, 250], [20, 50]), {
        thresholdDb: getUniform(-18, -6),
        floorDb: getUniform(-45, -15),
        releaseMs: getUniform(2, 50),
      }),
  },
  {
    key: 'gainControl',
    label: 'automatic gain control',
    createSamples: (renderCapture, { getUniform }) =>
      applyGainControl(renderCapture([90, 250], [20, 50]), {
        thresholdDb: getUniform(-25, -8),
        attackMs: getUniform(3, 30),
        releaseDbPerSec: getUniform(10, 40),
      }),
  },
];

function classifySamples(samples) {
  const recording = { samples, sampleRateHz };
  return classifyWall(runAnalyzer(createKnockAnalyzer, recording, { allowsDigitalSilence: true }));
}

function countTrials(trialCount, isCounted) {
  return Array.from({ length: trialCount }, isCounted).filter(Boolean).length;
}

function measureUnsafeCase({ key, label, maximum, createSamples }, random) {
  const renderCapture = (decayRangeMs, marginRangeDb) => {
    const wallModel = random.pickItem(Object.values(WALL_MODELS));
    const decayMs = random.getUniform(...decayRangeMs);
    return renderKnocks(
      { wallModel, decayMs, marginDb: random.getUniform(...marginRangeDb) },
      random,
    );
  };
  const isHeavy = () => classifySamples(createSamples(renderCapture, random)) === 'heavy';
  return {
    key: `${key}HeavyCount`,
    label: `Heavy, of ${TRIAL_COUNT} captures: ${label}`,
    value: countTrials(TRIAL_COUNT, isHeavy),
    maximum,
  };
}

function measureClearKnocks({ decayMs, modelNames, keySuffix, description, minimum }, random) {
  const expectedClass = CLEAR_CLASSES[decayMs];
  const isCorrect = () => {
    const wallModel = WALL_MODELS[random.pickItem(modelNames)];
    const marginDb = random.getUniform(33, 42);
    const { samples } = renderKnocks({ wallModel, decayMs, marginDb }, random);
    return classifySamples(samples) === expectedClass;
  };
  return {
    key: `${expectedClass}Rate${keySuffix}`,
    label: `${description} ${decayMs} ms knocks that are ${expectedClass}`,
    value: countTrials(CLEAR_TRIAL_COUNT, isCorrect) / CLEAR_TRIAL_COUNT,
    unit: '%',
    minimum,
  };
}

const CLEAR_CASES = [
  { modelNames: ['spacedModes', 'singleMode'], keySuffix: '', description: 'Clear', minimum: 1 },
  { modelNames: ['denseModes'], keySuffix: 'Beating', description: 'Randomly beating' },
].flatMap((group) =>
  Object.keys(CLEAR_CLASSES).map((decayMs) => ({ ...group, decayMs: Number(decayMs) })),
);

function measureDoorRecordings(dataDirectory) {
  const results = readManifestFiles(dataDirectory, 'door-knocks').map(({ filePath }) =>
    measureKnockRecording(readWavFile(filePath), { fullScaleDb: FULL_SCALE_DB }),
  );
  return [
    {
      key: 'doorDetectedCount',
      label: `Of ${results.length} door recordings: ${MIN_DOOR_KNOCK_COUNT} or more knocks heard`,
      value: results.filter(({ knockCount }) => knockCount >= MIN_DOOR_KNOCK_COUNT).length,
      minimum: results.length,
    },
    {
      key: 'doorMeasuredCount',
      label: `Of ${results.length} door recordings: decay measured`,
      value: results.filter(({ valid }) => valid).length,
    },
  ];
}

function measureMetrics({ dataDirectory, seed }) {
  const random = createRandom(seed);
  return [
    ...UNSAFE_CASES.map((unsafeCase) => measureUnsafeCase(unsafeCase, random)),
    ...CLEAR_CASES.map((clearCase) => measureClearKnocks(clearCase, random)),
    ...(dataDirectory ? measureDoorRecordings(dataDirectory) : []),
  ];
}

export const section = {
  name: 'knock',
  title: 'wall class from captures of three knocks',
  hasDataMetrics: true,
  measureMetrics,
};

import { readdirSync } from 'node:fs';
import path from 'node:path';
import { evaluateDiagnosis, getScoreRange } from '../../../src/utils/acoustics/diagnosis';
import { simulateCountermeasures } from '../../../src/utils/acoustics/simulation';
import { POSITIONS } from '../../../src/utils/acoustics/weakPoint';
import { createPositionAnalyzer } from '../../../src/utils/dsp/positionAnalyzer';
import { InputError } from '../../support/errors';
import { runAnalyzer } from '../../support/runAnalyzer';
import { readWavFile } from '../../support/wav';
import { measureClapRecording, measureKnockRecording } from '../impulseFiles';

const STEPS = [...POSITIONS, 'knock', 'clap'];

/** Returns `[step, filePath]` for each step that has a file. Recorders often write "CLAP.WAV". */
function findStepFiles(directory) {
  let fileNames;
  try {
    fileNames = readdirSync(directory);
  } catch (error) {
    throw new InputError(`Cannot read ${directory} as a directory: ${error.message}`);
  }
  const stepFiles = STEPS.flatMap((step) => {
    const matches = fileNames.filter((fileName) => fileName.toLowerCase() === `${step}.wav`);
    if (matches.length > 1) throw new InputError(`${directory} has ${matches.join(' and ')}.`);
    return matches.map((fileName) => [step, path.join(directory, fileName)]);
  });
  if (stepFiles.length === 0) {
    const expectedNames = STEPS.map((step) => `${step}.wav`).join(', ');
    throw new InputError(`${directory} has none of ${expectedNames}.`);
  }
  return stepFiles;
}

function measureStep(step, recording, options) {
  if (step === 'knock') return measureKnockRecording(recording, options);
  if (step === 'clap') return measureClapRecording(recording, options);
  const result = runAnalyzer(createPositionAnalyzer, recording, options);
  const { secondLevelsDb, undisturbed, ...reading } = result;
  return reading;
}

function analyzePath(directory, options) {
  const results = findStepFiles(directory).map(([step, filePath]) => [
    step,
    measureStep(step, readWavFile(filePath), options),
  ]);
  const { knock = null, clap = null } = Object.fromEntries(results);
  const readings = Object.fromEntries(
    results.filter(([step, { errorCode }]) => POSITIONS.includes(step) && !errorCode),
  );
  const diagnosis = evaluateDiagnosis({ readings, knock, clap });
  const getPositionsWith = (flag) => POSITIONS.filter((position) => readings[position]?.[flag]);
  return {
    ...diagnosis,
    scoreRange: getScoreRange({ ...diagnosis, readings }),
    calibrationOffsetDb: 0,
    failedSteps: results
      .filter(([, { errorCode }]) => errorCode)
      .map(([step, { errorCode }]) => ({ step, errorCode })),
    disturbedPositions: getPositionsWith('isDisturbed'),
    overloadedPositions: getPositionsWith('isOverloaded'),
    readings,
    knock,
    simulationItems: simulateCountermeasures({ readings }),
  };
}

export const mode = { name: 'diagnosis', analyzePath };

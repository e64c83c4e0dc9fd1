import path from 'node:path';
import { estimateInsulationGrade } from '../../../src/utils/acoustics/insulationGrade';
import { compareSides } from '../../../src/utils/acoustics/levelDifference';
import { createTestSignalAnalyzer } from '../../../src/utils/dsp/testSignalAnalyzer';
import { formatGradeName } from '../../../src/utils/wording/levelDifference';
import { runAnalyzer } from '../../support/runAnalyzer';
import { readWavFile } from '../../support/wav';

const SIDES = ['source', 'receiver'];

// The test sound stops after ten minutes, so a longer recording holds nothing more.
const MAX_DURATION_SEC = 600;

function analyzePath(directory, { fullScaleDb }) {
  const recordings = SIDES.map((side) => readWavFile(path.join(directory, `${side}.wav`)));
  const results = SIDES.map((side, index) =>
    runAnalyzer(createTestSignalAnalyzer, recordings[index], {
      fullScaleDb,
      side,
      durationSec: MAX_DURATION_SEC,
    }),
  );
  const failedIndex = results.findIndex((result) => result.errorCode);
  if (failedIndex !== -1) return { ...results[failedIndex], side: SIDES[failedIndex] };

  const { errorCode, bandDifferences } = compareSides(...results);
  if (errorCode) return { errorCode };
  const { gradeDb, isLowerBound } = estimateInsulationGrade(bandDifferences);
  return {
    bandDifferences,
    estimatedGrade: formatGradeName(gradeDb),
    isGradeLowerBound: isLowerBound,
  };
}

export const mode = { name: 'level-difference', analyzePath };

import { createPositionAnalyzer } from '../../../src/utils/dsp/positionAnalyzer';
import { runAnalyzer } from '../../support/runAnalyzer';
import { readWavFile } from '../../support/wav';

export const mode = {
  name: 'position-reading',
  analyzePath: (inputPath, { fullScaleDb }) =>
    runAnalyzer(createPositionAnalyzer, readWavFile(inputPath), { fullScaleDb }),
};

import { classifyWall } from '../../../src/utils/acoustics/wallClass';
import { readWavFile } from '../../support/wav';
import { measureKnockRecording } from '../impulseFiles';

function analyzePath(inputPath, options) {
  const knock = measureKnockRecording(readWavFile(inputPath), options);
  return { ...knock, wallClass: classifyWall(knock) };
}

export const mode = { name: 'knock', analyzePath };

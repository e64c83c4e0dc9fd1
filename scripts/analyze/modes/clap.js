import { classifyReverb } from '../../../src/utils/acoustics/reverbClass';
import { readWavFile } from '../../support/wav';
import { measureClapRecording } from '../impulseFiles';

function analyzePath(inputPath, options) {
  const clap = measureClapRecording(readWavFile(inputPath), options);
  return { ...clap, reverbClass: classifyReverb(clap.rt60Sec) };
}

export const mode = { name: 'clap', analyzePath };

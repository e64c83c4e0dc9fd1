import { createMeterAnalyzer } from '../../../src/utils/dsp/meterAnalyzer';
import { runAnalyzer } from '../../support/runAnalyzer';
import { readWavFile } from '../../support/wav';

// A failed measurement has only `errorCode`, and JSON leaves out the undefined fields.
const PRINTED_FIELDS = [
  'errorCode',
  'laeqDb',
  'lceqDb',
  'lafMaxDb',
  'l10Db',
  'l90Db',
  'bands',
  'wasOverloaded',
  'hasBassNotice',
  'sourceGuess',
  'confidence',
];

export const mode = {
  name: 'meter',
  analyzePath(inputPath, { fullScaleDb }) {
    const result = runAnalyzer(createMeterAnalyzer, readWavFile(inputPath), { fullScaleDb });
    return Object.fromEntries(PRINTED_FIELDS.map((field) => [field, result[field]]));
  },
};

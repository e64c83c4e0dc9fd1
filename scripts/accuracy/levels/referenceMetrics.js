// The meter against the published levels of real recordings.
import { FULL_SCALE_DB } from '../../../src/utils/dsp/constants';
import { createMeterAnalyzer } from '../../../src/utils/dsp/meterAnalyzer';
import { readManifestFiles } from '../../support/manifest';
import { runAnalyzer } from '../../support/runAnalyzer';
import { readWavFile } from '../../support/wav';

const MAX_ERROR_DB = 0.5;

// The calibrator's tone is at 1 kHz, where the unweighted level equals the A-weighted one.
const QUANTITIES = [
  { field: 'laeqDb', name: 'LAeq', getExpectedDb: ({ laeqDb, leqDb }) => laeqDb ?? leqDb },
  { field: 'lafMaxDb', name: 'LAFmax', getExpectedDb: ({ lafMaxDb }) => lafMaxDb },
  { field: 'lceqDb', name: 'LCeq', getExpectedDb: ({ lceqDb }) => lceqDb },
  { field: 'l10Db', name: 'L10', getExpectedDb: ({ la10Db }) => la10Db },
];

export function measureReferenceMetrics(dataDirectory) {
  const measurements = readManifestFiles(dataDirectory, 'level-references').map(
    ({ filePath, fullScaleDbSpl, expected }) => ({
      expected,
      result: runAnalyzer(createMeterAnalyzer, readWavFile(filePath)),
      // A file without a calibration has its levels published in dB re full scale.
      offsetDb: (fullScaleDbSpl ?? 0) - FULL_SCALE_DB,
    }),
  );
  return QUANTITIES.map(({ field, name, getExpectedDb }) => {
    const errorsDb = measurements
      .filter(({ expected }) => getExpectedDb(expected) !== undefined)
      .map(({ expected, result, offsetDb }) => result[field] + offsetDb - getExpectedDb(expected));
    return {
      key: `reference${name}MaxErrorDb`,
      label: `${name}: largest error in ${errorsDb.length} reference recordings`,
      value: Math.max(...errorsDb.map(Math.abs)),
      unit: 'dB',
      maximum: MAX_ERROR_DB,
    };
  });
}

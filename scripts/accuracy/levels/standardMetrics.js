// The meter against the class 1 limits of IEC 61672-1, tables 3 and 4.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createBufferSource } from '../../../dev/signals/sources';
import { createToneSource } from '../../../dev/signals/tone';
import { createMeterAnalyzer } from '../../../src/utils/dsp/meterAnalyzer';
import { runAnalyzer } from '../../support/runAnalyzer';

const SAMPLE_RATES_HZ = [48000, 44100, 32000, 96000];
const MIN_FREQUENCY_HZ = 31.5;
const MAX_FREQUENCY_HZ = 12500;
const TONE_DB = 80;
const TONE_SEC = 2;
const BURST_FREQUENCY_HZ = 4000;
// Several starts, since the result could depend on where a burst falls within a block.
const BURST_STARTS_SEC = [0.3, 0.3013, 0.3027, 0.304];

function readTone(sampleRateHz, frequencyHz, durationSec) {
  const source = createToneSource({ sampleRateHz, frequencyHz, levelDb: TONE_DB });
  return source.readSamples(Math.round(durationSec * sampleRateHz));
}

function measureSamples(samples, sampleRateHz) {
  return runAnalyzer(
    createMeterAnalyzer,
    { samples, sampleRateHz },
    { allowsDigitalSilence: true },
  );
}

function measureWeightingErrors(rows, sampleRateHz) {
  return rows.flatMap(({ exactFrequencyHz, aDb, cDb, class1LimitsDb: limitsDb }) => {
    const tone = readTone(sampleRateHz, exactFrequencyHz, TONE_SEC);
    const { laeqDb, lceqDb } = measureSamples(tone, sampleRateHz);
    return [laeqDb - aDb, lceqDb - cDb].map((levelDb) => ({
      errorDb: levelDb - TONE_DB,
      limitsDb,
    }));
  });
}

function measureBurstErrors(rows, sampleRateHz) {
  const steadyTone = readTone(sampleRateHz, BURST_FREQUENCY_HZ, TONE_SEC);
  const steadyDb = measureSamples(steadyTone, sampleRateHz).laeqDb;
  return rows.flatMap(({ durationMs, referenceDb, class1LimitsDb: limitsDb }) =>
    BURST_STARTS_SEC.map((startSec) => {
      const burst = readTone(sampleRateHz, BURST_FREQUENCY_HZ, durationMs / 1000);
      const source = createBufferSource(burst, { startSec, sampleRateHz });
      const { lafMaxDb } = measureSamples(source.readSamples(steadyTone.length), sampleRateHz);
      return { errorDb: lafMaxDb - steadyDb - referenceDb, limitsDb };
    }),
  );
}

function summariseErrors(key, label, getErrors) {
  const errorsByRate = SAMPLE_RATES_HZ.map(getErrors);
  const outsideErrors = errorsByRate
    .flat()
    .filter(({ errorDb, limitsDb }) => !(errorDb >= limitsDb[0] && errorDb <= limitsDb[1]));
  return [
    ...SAMPLE_RATES_HZ.map((sampleRateHz, index) => ({
      key: `${key}MaxErrorDbAt${sampleRateHz}Hz`,
      label: `${label}: largest error at ${sampleRateHz / 1000} kHz`,
      value: Math.max(...errorsByRate[index].map(({ errorDb }) => Math.abs(errorDb))),
      unit: 'dB',
    })),
    {
      key: `${key}OutsideClass1Count`,
      label: `${label}: outside class 1, of ${errorsByRate.flat().length}`,
      value: outsideErrors.length,
      maximum: 0,
    },
  ];
}

export function measureStandardMetrics(dataDirectory) {
  const { frequencyWeighting, toneBurst } = JSON.parse(
    readFileSync(path.join(dataDirectory, 'iec-61672.json'), 'utf8'),
  );
  const weightingRows = frequencyWeighting.rows.filter(
    (row) =>
      row.nominalFrequencyHz >= MIN_FREQUENCY_HZ && row.nominalFrequencyHz <= MAX_FREQUENCY_HZ,
  );
  return [
    ...summariseErrors('weighting', 'A and C weighting', (sampleRateHz) =>
      measureWeightingErrors(weightingRows, sampleRateHz),
    ),
    ...summariseErrors('toneBurst', 'Fast tone bursts', (sampleRateHz) =>
      measureBurstErrors(toneBurst.fastMaximum, sampleRateHz),
    ),
  ];
}

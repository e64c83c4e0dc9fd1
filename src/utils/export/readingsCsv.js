import { format } from 'date-fns/format';
import Papa from 'papaparse';

import { OCTAVE_CENTRES_HZ } from '../acoustics/bands';
import { getCountermeasure } from '../acoustics/countermeasures';
import { roundDb } from '../acoustics/decibels';
import { estimateInsulationGrade } from '../acoustics/insulationGrade';
import { POSITIONS } from '../acoustics/weakPoint';
import { TONE_BAND_CENTRES_HZ } from '../dsp/tonePlan';
import { POSITION_LABELS, REVERB_CLASS_LABELS, WALL_CLASS_LABELS } from '../wording/diagnosis';
import { formatInsulationGrade, TEST_SURFACE_LABELS } from '../wording/levelDifference';
import { describeHotspot, SURFACE_LABELS } from '../wording/soundMap';

// Without a byte-order mark, Excel decodes the file in the system's code page.
const BYTE_ORDER_MARK = '\uFEFF';

// papaparse's default pattern misses multi-line text and the full-width signs of Japanese input.
const FORMULA_PATTERN = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

// Excel would turn an address such as "3-12-5" into a date, and room "0301" into 301.
const CONVERTIBLE_TEXT_PATTERN = /^(?![1-9]\d{0,8}$)\d[\d\s.,:/eE%-]*$/;

const COLUMNS = [
  ['Property', (row) => protectText(row.property.name)],
  ['Room', (row) => protectText(row.property.roomLabel)],
  ['Diagnosed', (row) => formatCellDate(row.diagnosedAt)],
  ['Score', (row) => row.score],
  ['Grade', (row) => row.grade],
  ['Measurement', (row) => row.measurement],
  ['Started', (row) => formatCellDate(row.startedAt ?? row.diagnosedAt)],
  ['Where', (row) => row.location],
  ['Detail', (row) => row.detail],
  ['Level (dBA)', (row) => row.levelDb],
  ...OCTAVE_CENTRES_HZ.map((hz, index) => [`${hz} Hz (dBA)`, (row) => row.bands?.[index]]),
  ['Duration (s)', (row) => row.durationSec],
  ['Calibration included (dB)', (row) => row.offsetDb],
  ['Knock decay (ms)', (row) => row.decayMs],
  ['Echo RT60 (s)', (row) => row.rt60Sec],
  ...TONE_BAND_CENTRES_HZ.map((hz) => [`Blocked at ${hz} Hz (dB)`, (row) => row.differences?.[hz]]),
  ['Notes', (row) => protectText(row.property.notes)],
];

function protectText(text) {
  return CONVERTIBLE_TEXT_PATTERN.test(text) ? `'${text}` : text;
}

function formatCellDate(timestamp) {
  return format(timestamp, 'yyyy-MM-dd HH:mm');
}

function getLevelFields({ laeqDb, bands, durationSec }, offsetDb) {
  const calibrateLevel = (levelDb) => roundDb(levelDb + offsetDb);
  return {
    levelDb: calibrateLevel(laeqDb),
    bands: bands?.map(calibrateLevel),
    durationSec,
    offsetDb,
  };
}

function listPositionRows({ readings, calibrationOffsetDb }) {
  return POSITIONS.filter((position) => readings[position]).map((position) => ({
    measurement: 'Position',
    location: POSITION_LABELS[position],
    ...getLevelFields(readings[position], calibrationOffsetDb),
  }));
}

function listImpulseRows({ knock, wallClass, rt60Sec, isRt60Approximate, reverbClass }) {
  return [
    knock?.valid && {
      measurement: 'Knock',
      detail: WALL_CLASS_LABELS[wallClass],
      decayMs: knock.decayMs,
    },
    rt60Sec !== null && {
      measurement: 'Clap',
      detail: `${REVERB_CLASS_LABELS[reverbClass]}${isRt60Approximate ? ' (approximate)' : ''}`,
      rt60Sec,
    },
  ].filter(Boolean);
}

function listHotspotRows({ soundMaps, hotspots, calibrationOffsetDb }) {
  return hotspots.map((hotspot) => {
    const map = soundMaps.find(({ surface }) => surface === hotspot.surface);
    return {
      measurement: 'Hotspot',
      location: SURFACE_LABELS[hotspot.surface],
      detail: describeHotspot(hotspot),
      ...getLevelFields(
        { laeqDb: hotspot.levelDb },
        map?.calibrationOffsetDb ?? calibrationOffsetDb,
      ),
    };
  });
}

function listLevelDifferenceRows({ levelDifferenceTests }) {
  return levelDifferenceTests.map(({ createdAt, surface, bandDifferences }) => ({
    measurement: 'Wall test',
    startedAt: createdAt,
    location: TEST_SURFACE_LABELS[surface],
    detail: formatInsulationGrade(estimateInsulationGrade(bandDifferences)),
    // A lower bound is text, so that a formula cannot take it for a measured value.
    differences: Object.fromEntries(
      bandDifferences.map(({ centreHz, differenceDb, isLowerBound }) => [
        centreHz,
        isLowerBound ? `at least ${differenceDb}` : differenceDb,
      ]),
    ),
  }));
}

function listVerificationRows({ verifications }) {
  return verifications.flatMap(({ countermeasureId, position, createdAt, before, after }) =>
    Object.entries({ Before: before, After: after })
      .filter(([, reading]) => reading)
      .map(([measurement, reading]) => ({
        measurement,
        startedAt: createdAt,
        location: POSITION_LABELS[position],
        detail: getCountermeasure(countermeasureId).name,
        ...getLevelFields(reading, before.calibrationOffsetDb),
      })),
  );
}

function listRows(diagnosis) {
  const { property, createdAt, score, grade } = diagnosis;
  return [
    ...listPositionRows(diagnosis),
    ...listImpulseRows(diagnosis),
    ...listHotspotRows(diagnosis),
    ...listLevelDifferenceRows(diagnosis),
    ...listVerificationRows(diagnosis),
  ].map((row) => ({ property, diagnosedAt: createdAt, score, grade, ...row }));
}

/** Returns a CSV with one row for each measurement of `diagnoses`, with the screens' levels. */
export function buildReadingsCsv(diagnoses) {
  const header = COLUMNS.map(([title]) => title);
  const rows = diagnoses
    .flatMap(listRows)
    .map((row) => COLUMNS.map(([, getValue]) => getValue(row)));
  const csv = Papa.unparse([header, ...rows], {
    escapeFormulae: FORMULA_PATTERN,
    quotes: (value) => typeof value === 'string',
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

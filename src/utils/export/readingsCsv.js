import { lightFormat } from 'date-fns/lightFormat';
import Papa from 'papaparse';

import { OCTAVE_CENTRES_HZ } from '../acoustics/bands';
import { getCountermeasure } from '../acoustics/countermeasures';
import { roundDb } from '../acoustics/decibels';
import { estimateInsulationGrade } from '../acoustics/insulationGrade';
import { POSITIONS } from '../acoustics/weakPoint';
import { TONE_BAND_CENTRES_HZ } from '../dsp/tonePlan';
import { REVERB_CLASS_LABELS, WALL_CLASS_LABELS } from '../wording/diagnosis';
import { formatInsulationGrade } from '../wording/levelDifference';
import { POSITION_LABELS, SURFACE_LABELS } from '../wording/locations';
import { describeHotspot } from '../wording/soundMap';

// Without a byte-order mark, Excel decodes the file in the system's code page.
const BYTE_ORDER_MARK = '\uFEFF';

// papaparse's default pattern misses multi-line text and the full-width signs of Japanese input.
const FORMULA_PATTERN = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

// Excel would turn an address such as "3-12-5" into a date, and room "0301" into 301.
const CONVERTIBLE_TEXT_PATTERN = /^(?![1-9]\d{0,8}$)\d[\d\s.,:/eE%-]*$/;

// The order of the cells in buildRows.
const HEADER = [
  'Property',
  'Room',
  'Diagnosed',
  'Score',
  'Grade',
  'Measurement',
  'Started',
  'Where',
  'Detail',
  'Level (dBA)',
  ...OCTAVE_CENTRES_HZ.map((centreHz) => `${centreHz} Hz (dBA)`),
  'Duration (s)',
  'Calibration included (dB)',
  'Knock decay (ms)',
  'Echo RT60 (s)',
  ...TONE_BAND_CENTRES_HZ.map((centreHz) => `Blocked at ${centreHz} Hz (dB)`),
  'Notes',
];

const NO_BANDS = OCTAVE_CENTRES_HZ.map(() => null);
const NO_DIFFERENCES = TONE_BAND_CENTRES_HZ.map(() => null);

function protectText(text) {
  return CONVERTIBLE_TEXT_PATTERN.test(text) ? `'${text}` : text;
}

function formatCellDate(timestamp) {
  return lightFormat(timestamp, 'yyyy-MM-dd HH:mm');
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
    location: SURFACE_LABELS[surface],
    detail: formatInsulationGrade(estimateInsulationGrade(bandDifferences)),
    differences: TONE_BAND_CENTRES_HZ.map((centreHz) => {
      const band = bandDifferences.find((item) => item.centreHz === centreHz);
      // A lower bound is text, so that a formula cannot take it for a measured value.
      return band?.isLowerBound ? `at least ${band.differenceDb}` : band?.differenceDb;
    }),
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

function buildRows(diagnosis) {
  const { property, createdAt, score, grade } = diagnosis;
  const [name, roomLabel, notes] = [property.name, property.roomLabel, property.notes].map(
    protectText,
  );
  const diagnosisCells = [name, roomLabel, formatCellDate(createdAt), score, grade];
  return [
    ...listPositionRows(diagnosis),
    ...listImpulseRows(diagnosis),
    ...listHotspotRows(diagnosis),
    ...listLevelDifferenceRows(diagnosis),
    ...listVerificationRows(diagnosis),
  ].map((row, index) =>
    diagnosisCells.concat(
      [
        row.measurement,
        row.startedAt && formatCellDate(row.startedAt),
        row.location,
        row.detail,
        row.levelDb,
      ],
      row.bands ?? NO_BANDS,
      [row.durationSec, row.offsetDb, row.decayMs, row.rt60Sec],
      row.differences ?? NO_DIFFERENCES,
      [index === 0 ? notes : null],
    ),
  );
}

/** Returns a CSV with one row for each measurement of `diagnoses`, with the screens' levels. */
export function buildReadingsCsv(diagnoses) {
  const csv = Papa.unparse([HEADER, ...diagnoses.flatMap(buildRows)], {
    escapeFormulae: FORMULA_PATTERN,
    quotes: (value) => typeof value === 'string',
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

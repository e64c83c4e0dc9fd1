import { POSITIONS } from '../acoustics/weakPoint';
import { buildComparisonRows } from './comparisonRows';
import { getComparisonVerdict } from './comparisonVerdict';
import { formatDateTime } from './format';
import { POSITION_LABELS } from './locations';

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 4;

export const COLUMN_STYLES = [
  { color: 'accent' },
  { color: 'seriesWindow', dashPattern: [9, 5] },
  { color: 'seriesWall', dashPattern: [1, 5] },
  { color: 'seriesDoor', dashPattern: [4, 5] },
];

/** Returns the property's name, with the room or else the date where two would read the same. */
function getDisplayName(diagnosis, diagnoses) {
  const { name, roomLabel } = diagnosis.property;
  const sameNameDiagnoses = diagnoses.filter(
    (other) => other !== diagnosis && other.property.name === name,
  );
  if (sameNameDiagnoses.length === 0) return name;
  const isRoomDistinct =
    roomLabel !== '' && sameNameDiagnoses.every(({ property }) => property.roomLabel !== roomLabel);
  return `${name} (${isRoomDistinct ? roomLabel : formatDateTime(diagnosis.createdAt)})`;
}

function buildSpectra(diagnoses, calibrationOffsetDb) {
  return POSITIONS.map((position) => ({
    position,
    label: POSITION_LABELS[position],
    series: diagnoses.flatMap(({ name, readings }, index) => {
      const bands = readings[position]?.bands.map((levelDb) => levelDb + calibrationOffsetDb);
      return bands ? [{ ...COLUMN_STYLES[index], label: name, bands }] : [];
    }),
  })).filter(({ series }) => series.length > 0);
}

/**
 * Returns what Compare and its report show for two to four `diagnoses`: `columns` of
 * `{ id, name, score, grade }`, the `verdict`, the `rows` of buildComparisonRows, and `spectra`
 * of `{ position, label, series }` for a band chart.
 */
export function buildComparison(diagnoses, { calibrationOffsetDb }) {
  const namedDiagnoses = diagnoses.map((diagnosis) => ({
    ...diagnosis,
    name: getDisplayName(diagnosis, diagnoses),
  }));
  return {
    columns: namedDiagnoses.map(({ id, name, score, grade }) => ({ id, name, score, grade })),
    verdict: getComparisonVerdict(namedDiagnoses),
    rows: buildComparisonRows(diagnoses, calibrationOffsetDb),
    spectra: buildSpectra(namedDiagnoses, calibrationOffsetDb),
  };
}

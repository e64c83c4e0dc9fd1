import { getSurfaceGrade } from '../acoustics/insulationGrade';
import { TEST_SURFACES } from '../acoustics/levelDifference';
import { GRADES, REVERB_SCORES, WALL_SCORES } from '../acoustics/score';
import { findLoudSurfaces, POSITIONS } from '../acoustics/weakPoint';
import { MICROPHONE_FLOOR_DB } from '../dsp/constants';
import {
  isWeakPointMeasured,
  REVERB_CLASS_LABELS,
  WALL_CLASS_LABELS,
  WEAK_POINT_LABELS,
} from './diagnosis';
import { formatDb } from './format';
import { formatInsulationGrade } from './levelDifference';
import { POSITION_LABELS, SURFACE_LABELS } from './locations';

// A row's getValue returns `{ text, rank, isLowerBound }`, where a higher rank is better, or null.

function createLevelRow(position, calibrationOffsetDb) {
  return {
    label: POSITION_LABELS[position],
    isOptional: position === 'door',
    getValue({ readings }) {
      if (!readings[position]) return null;
      // Rounding the raw level first keeps ties the same under any calibration.
      const levelDb = Math.round(readings[position].laeqDb);
      return {
        text: formatDb(levelDb + Math.round(calibrationOffsetDb)),
        rank: -Math.max(levelDb, MICROPHONE_FLOOR_DB),
      };
    },
  };
}

function createClassRow({ label, fieldName, classLabels, classScores }) {
  return {
    label,
    getValue: ({ [fieldName]: className }) =>
      className === 'unmeasured'
        ? null
        : { text: classLabels[className], rank: classScores[className] },
  };
}

function createWallTestRow(surface) {
  return {
    label: `${SURFACE_LABELS[surface]} test`,
    isOptional: true,
    getValue({ levelDifferenceTests }) {
      const grade = getSurfaceGrade(levelDifferenceTests, surface);
      return (
        grade && {
          text: formatInsulationGrade(grade),
          rank: grade.gradeDb,
          isLowerBound: grade.isLowerBound,
        }
      );
    },
  };
}

function getWeakPointValue(diagnosis) {
  if (!isWeakPointMeasured(diagnosis)) return null;
  const [loudest] = findLoudSurfaces(diagnosis.readings);
  if (!loudest) return { text: 'None', rank: 0 };
  const excessDb = Math.round(loudest.excessDb);
  return { text: `${WEAK_POINT_LABELS[loudest.surface]} +${excessDb}\u00a0dB`, rank: -excessDb };
}

function createRowDefinitions(calibrationOffsetDb) {
  return [
    {
      label: 'Score',
      getValue: ({ score }) => (score === null ? null : { text: String(score), rank: score }),
    },
    {
      label: 'Grade',
      getValue: ({ grade }) => grade && { text: grade, rank: -GRADES.indexOf(grade) },
    },
    ...POSITIONS.map((position) => createLevelRow(position, calibrationOffsetDb)),
    { label: 'Weak point', getValue: getWeakPointValue },
    createClassRow({
      label: 'Wall',
      fieldName: 'wallClass',
      classLabels: WALL_CLASS_LABELS,
      classScores: WALL_SCORES,
    }),
    createClassRow({
      label: 'Echo',
      fieldName: 'reverbClass',
      classLabels: REVERB_CLASS_LABELS,
      classScores: REVERB_SCORES,
    }),
    ...TEST_SURFACES.map(createWallTestRow),
  ];
}

/** Returns the best rank, or null where under two are measured or a bound may hide a better one. */
function findBestRank(values) {
  const measuredValues = values.filter(Boolean);
  if (measuredValues.length < 2) return null;
  const bestRank = Math.max(...measuredValues.map(({ rank }) => rank));
  return measuredValues.some(({ rank, isLowerBound }) => isLowerBound && rank < bestRank)
    ? null
    : bestRank;
}

/**
 * Returns the rows as `{ label, cells: [{ text, isMeasured, isBest }] }`. All levels get the one
 * `calibrationOffsetDb`, so a recalibration between two diagnoses shows no difference.
 */
export function buildComparisonRows(diagnoses, calibrationOffsetDb) {
  return createRowDefinitions(calibrationOffsetDb).flatMap(({ label, isOptional, getValue }) => {
    const values = diagnoses.map(getValue);
    if (isOptional && !values.some(Boolean)) return [];
    const bestRank = findBestRank(values);
    const cells = values.map((value) => ({
      text: value?.text ?? 'Not measured',
      isMeasured: value !== null,
      isBest: value !== null && value.rank === bestRank,
    }));
    return [{ label, cells }];
  });
}

import { classifyInsulation, getSurfaceGrade } from '../acoustics/insulationGrade';

export const LEVEL_DIFFERENCE_LIMITS =
  'An estimate from middle and high pitches, not a formal rating. It says nothing about bass or footsteps.';

// Paraphrased from the Architectural Institute of Japan's table of grades and everyday experience.
// A row has its lowest grade, a clause on a television and a sentence on a piano.
const AUDIBILITY_ROWS = [
  [65, 'you would not hear {television}', 'A piano or stereo would normally go unheard.'],
  [60, 'you would not hear {television}', 'A piano or stereo would be barely audible.'],
  [55, 'you would not normally hear {television}', 'A piano or stereo would be faint.'],
  [50, 'you would barely hear {television}', 'A piano or stereo would come through quietly.'],
  [45, 'you would hear {television} faintly', 'A piano or stereo would be clearly audible.'],
  [40, 'you would hear {television} quietly', 'You would recognise the tune on a piano or stereo.'],
  [35, 'you would hear {television} clearly', 'A piano or stereo would be loud.'],
  [30, 'you would make out words on {television}', 'A piano or stereo would be very loud.'],
  [0, 'you would follow {television} word for word', 'A piano or stereo would be intrusive.'],
];

// By the wall's class, then the diagnosis grades that the class contradicts.
const HEADLINES = {
  poor: { grades: ['A', 'B', 'C'], text: 'The wall test found a thin wall' },
  good: { grades: ['C', 'D', 'E'], text: 'The wall test found a solid wall' },
  fair: { grades: ['A', 'D', 'E'], text: 'The wall test found an ordinary wall' },
};

/** Returns "D-40" for a `gradeDb` of 40. */
export function formatGradeName(gradeDb) {
  return `D-${gradeDb}`;
}

/** Returns "D-40" or "At least D-40". */
export function formatInsulationGrade({ gradeDb, isLowerBound }) {
  return `${isLowerBound ? 'At least ' : ''}${formatGradeName(gradeDb)}`;
}

/** Returns "52 dB" or "at least 52 dB". A lower bound is rounded down, so that it stays one. */
export function formatBandDifference({ differenceDb, isLowerBound }) {
  return isLowerBound
    ? `at least ${Math.max(0, Math.floor(differenceDb))} dB`
    : `${Math.max(0, Math.round(differenceDb))} dB`;
}

/** Returns `{ summary, detail }`: what `grade` means for `surface` in everyday words. */
export function describeInsulationGrade(grade, surface) {
  if (classifyInsulation(grade) === 'inconclusive') {
    return {
      summary: `Too little sound got through to rate this ${surface}`,
      detail: 'It may well be good. Test again with a louder speaker, or when it is quieter.',
    };
  }
  const [, template, detail] = AUDIBILITY_ROWS.find(([minGradeDb]) => grade.gradeDb >= minGradeDb);
  const clause =
    surface === 'wall'
      ? template.replace('{television}', 'the neighbour’s television')
      : `through this ${surface} ${template.replace('{television}', 'a television')}`;
  if (!grade.isLowerBound) return { summary: clause[0].toUpperCase() + clause.slice(1), detail };
  return {
    summary: `At worst, ${clause}`,
    detail: `Some of the test sound was lost in the room’s own noise, so the ${surface} may be better still.`,
  };
}

/**
 * Returns the result's opening sentence where a wall test contradicts the grade of `diagnosis`,
 * and null otherwise. A lower bound contradicts only a poor grade.
 */
export function getLevelDifferenceHeadline(diagnosis) {
  const wallGrade = getSurfaceGrade(diagnosis.levelDifferenceTests, 'wall');
  if (!wallGrade) return null;
  const insulationClass = classifyInsulation(wallGrade);
  const headline = HEADLINES[insulationClass];
  if (!headline?.grades.includes(diagnosis.grade)) return null;
  if (insulationClass === 'fair' && wallGrade.isLowerBound) {
    return diagnosis.grade === 'A' ? null : 'The wall test found an ordinary wall or better';
  }
  return headline.text;
}

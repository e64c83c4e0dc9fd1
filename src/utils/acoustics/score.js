import { clampValue, sumValues } from '../statistics';
import { roundDb } from './decibels';

const WALL_SCORES = { heavy: 100, standard: 60, light: 25 };
const REVERB_SCORES = { normal: 100, dead: 80, live: 50 };
const WEIGHTS = { isolation: 0.5, wall: 0.3, reverb: 0.2 };
const GRADE_MIN_SCORES = { A: 80, B: 65, C: 50, D: 35, E: 0 };

export const GRADES = Object.keys(GRADE_MIN_SCORES);

export function calculateIsolation({ centreDb, neighbourDb }) {
  return clampValue(100 - 2 * (roundDb(neighbourDb - centreDb) + 15), 0, 100);
}

/** Returns the 0 to 100 score. An unmeasured term shares its weight out in proportion. */
export function calculateScore({ isolation, wallClass, reverbClass }) {
  const terms = [
    { weight: WEIGHTS.isolation, value: isolation },
    { weight: WEIGHTS.wall, value: WALL_SCORES[wallClass] },
    { weight: WEIGHTS.reverb, value: REVERB_SCORES[reverbClass] },
  ].filter(({ value }) => value !== undefined);
  const weightedSum = sumValues(terms.map(({ weight, value }) => weight * value));
  const score = weightedSum / sumValues(terms.map(({ weight }) => weight));
  // toFixed removes binary error, which would round an exact 64.5 down to another grade.
  return Math.round(Number(score.toFixed(6)));
}

/** Returns the scores that the unmeasured terms could lead to, or null if all are measured. */
export function calculateScoreRange({ isolation, wallClass, reverbClass }) {
  if (wallClass !== 'unmeasured' && reverbClass !== 'unmeasured') return null;
  const calculateScoreAssuming = (assumedWallClass, assumedReverbClass) =>
    calculateScore({
      isolation,
      wallClass: wallClass === 'unmeasured' ? assumedWallClass : wallClass,
      reverbClass: reverbClass === 'unmeasured' ? assumedReverbClass : reverbClass,
    });
  return {
    minScore: calculateScoreAssuming('light', 'live'),
    maxScore: calculateScoreAssuming('heavy', 'normal'),
  };
}

export function getGrade(score) {
  return GRADES.find((grade) => score >= GRADE_MIN_SCORES[grade]);
}

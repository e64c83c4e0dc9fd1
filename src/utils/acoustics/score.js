import { clampValue, sumValues } from '../statistics';
import { roundDb } from './decibels';

export const WALL_SCORES = { heavy: 100, standard: 60, light: 25 };
export const REVERB_SCORES = { normal: 100, dead: 80, live: 50 };
export const GRADE_MIN_SCORES = { A: 80, B: 65, C: 50, D: 35, E: 0 };

export const GRADES = Object.keys(GRADE_MIN_SCORES);

export function calculateIsolation({ centreDb, neighbourDb }) {
  return clampValue(100 - 2 * (roundDb(neighbourDb - centreDb) + 15), 0, 100);
}

/** Returns the measured terms of the score as `{ name, weight, value }`. */
export function getScoreTerms({ isolation, wallClass, reverbClass }) {
  return [
    { name: 'isolation', weight: 0.5, value: isolation },
    { name: 'wall', weight: 0.3, value: WALL_SCORES[wallClass] },
    { name: 'reverb', weight: 0.2, value: REVERB_SCORES[reverbClass] },
  ].filter(({ value }) => value !== undefined);
}

/** Returns the 0 to 100 score. An unmeasured term shares its weight out in proportion. */
export function calculateScore(measurements) {
  const terms = getScoreTerms(measurements);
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

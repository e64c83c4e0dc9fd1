import { getIsolation, getScoreRange } from '../acoustics/diagnosis';
import { getSurfaceGrade } from '../acoustics/insulationGrade';
import { getScoreTerms } from '../acoustics/score';
import { getExcessDb, MIN_EXCESS_DB } from '../acoustics/weakPoint';
import { formatCount, formatList } from './format';

// Scores nearer than this are within the variation between two diagnoses of one room.
const CLOSE_SCORE_GAP = 5;

const TERM_REASONS = {
  isolation: 'less sound came through its wall',
  wall: 'its wall is heavier',
  reverb: 'its echo is more comfortable',
};

function getTerms(diagnosis) {
  return getScoreTerms({ ...diagnosis, isolation: getIsolation(diagnosis.readings) });
}

/** Returns the name of the term, measured in both, that adds most to the gap, or undefined. */
function findDominantTerm(best, secondBest) {
  const otherValues = Object.fromEntries(
    getTerms(secondBest).map(({ name, value }) => [name, value]),
  );
  return getTerms(best)
    .map(({ name, weight, value }) => ({
      name,
      gap: weight * (value - (otherValues[name] ?? value)),
    }))
    .filter(({ gap }) => gap > 0)
    .sort((first, second) => second.gap - first.gap)[0]?.name;
}

function hasBetterWallTest(diagnosis, other) {
  const [grade, otherGrade] = [diagnosis, other].map(({ levelDifferenceTests }) =>
    getSurfaceGrade(levelDifferenceTests, 'wall'),
  );
  return (
    Boolean(grade && otherGrade) && !otherGrade.isLowerBound && grade.gradeDb > otherGrade.gradeDb
  );
}

function canOutscore(diagnosis, best) {
  const maxScore = getScoreRange(diagnosis)?.maxScore ?? diagnosis.score;
  return maxScore >= (getScoreRange(best)?.minScore ?? best.score);
}

function describeScoreGap(best, others) {
  const [secondBest] = others;
  const gapText = `${best.name} leads by ${formatCount(best.score - secondBest.score, 'point')}`;
  const betterTested = others.find((other) => hasBetterWallTest(other, best));
  if (betterTested)
    return `${gapText}, but ${betterTested.name} did better in the wall test, which is the surer guide.`;

  const termName = findDominantTerm(best, secondBest);
  if (!termName || others.some((other) => canOutscore(other, best))) {
    return `${gapText}, but unmeasured steps could change that.`;
  }
  if (termName === 'isolation' && getExcessDb(secondBest.readings, 'neighbour') < MIN_EXCESS_DB) {
    return `${gapText}, but mainly because its centre was louder than its wall, which says nothing about the wall.`;
  }
  return `${gapText}, mainly because ${TERM_REASONS[termName]}.`;
}

/** Returns one sentence on which is better and why. Each of `diagnoses` has a display `name`. */
export function getComparisonVerdict(diagnoses) {
  const ranked = diagnoses
    .filter(({ score }) => score !== null)
    .sort((first, second) => second.score - first.score);
  if (ranked.length < 2) return 'Finish at least two of these diagnoses to see which is better.';

  const [best, ...others] = ranked;
  const closeGroup = ranked.filter(({ score }) => best.score - score < CLOSE_SCORE_GAP);
  if (closeGroup.length === 1) return describeScoreGap(best, others);

  const closeText = `${formatList(closeGroup.map(({ name }) => name))} are close`;
  const bestTested = closeGroup.find((diagnosis) =>
    closeGroup.every((other) => other === diagnosis || hasBetterWallTest(diagnosis, other)),
  );
  return bestTested
    ? `${closeText}, but ${bestTested.name} did better in the wall test.`
    : `${closeText}: under ${CLOSE_SCORE_GAP} points apart is too little to choose by.`;
}

import { sumValues } from '../statistics';
import { getRemovedEnergyFraction } from './attenuation';
import { getCountermeasure, hasWallTypeMismatch, isSurfaceCountermeasure } from './countermeasures';
import { convertDbToPower } from './decibels';
import { simulateCountermeasures } from './simulation';
import { SURFACE_POSITIONS } from './weakPoint';

/** Returns the effective measures that act on a surface which is known to let noise in. */
export function listPlanCandidates(diagnosis, items = simulateCountermeasures(diagnosis)) {
  return items
    .map((item) => ({ ...item, countermeasure: getCountermeasure(item.countermeasureId) }))
    .filter(
      ({ effective, basis, countermeasure }) =>
        effective &&
        basis === 'ownPath' &&
        isSurfaceCountermeasure(countermeasure) &&
        !hasWallTypeMismatch(countermeasure, diagnosis.wallClass),
    );
}

/**
 * Returns every set with at most one of `candidates` per position, and therefore per target.
 * No source measures two treatments of one surface together, so their sum is unknown.
 */
function listCombinations(candidates) {
  return Object.values(SURFACE_POSITIONS).reduce(
    (combinations, position) => [
      ...combinations,
      ...candidates
        .filter((candidate) => candidate.position === position)
        .flatMap((candidate) => combinations.map((steps) => [...steps, candidate])),
    ],
    [[]],
  );
}

function getRemovedPower({ position, predictedDeltaDb }, readings) {
  return convertDbToPower(readings[position].laeqDb) * getRemovedEnergyFraction(predictedDeltaDb);
}

function evaluateCombination(steps, readings) {
  return {
    steps,
    costMinYen: sumValues(steps.map(({ countermeasure }) => countermeasure.costMinYen)),
    costMaxYen: sumValues(steps.map(({ countermeasure }) => countermeasure.costMaxYen)),
    removedPower: sumValues(steps.map((step) => getRemovedPower(step, readings))),
  };
}

function getEmptyPlanCause(items, readings) {
  const bases = items
    .filter(({ position }) => position !== 'centre')
    .map(({ basis }) => basis)
    .filter((basis) => basis !== 'unrecorded' && basis !== 'otherPath');
  if (bases.includes('ownPath')) return 'nothingAffordable';
  if (bases.length === 0 || !readings.centre) return 'unrecorded';
  return bases.includes('lowestSurface') ? 'noIntrusionPath' : 'microphoneFloor';
}

/**
 * Returns the set of measures that removes the most sound energy while the top of its price
 * range stays within `budgetYen`. `steps` are SimulationItems with their `countermeasure`, most
 * useful first. An empty plan has an `emptyCause` and the `cheapestStep` that it had to exclude.
 */
export function createPlan(diagnosis, { budgetYen, isDrillingAllowed }) {
  const { readings } = diagnosis;
  const items = simulateCountermeasures(diagnosis);
  const candidates = listPlanCandidates(diagnosis, items).sort(
    (first, second) => first.countermeasure.costMaxYen - second.countermeasure.costMaxYen,
  );
  const allowedCandidates = candidates.filter(
    ({ countermeasure }) => isDrillingAllowed || countermeasure.canFitWithoutDrilling,
  );
  const [{ steps, costMinYen, costMaxYen }] = listCombinations(allowedCandidates)
    .map((combination) => evaluateCombination(combination, readings))
    .filter((plan) => plan.costMaxYen <= budgetYen)
    .sort(
      (first, second) =>
        second.removedPower - first.removedPower || first.costMaxYen - second.costMaxYen,
    );
  const isEmpty = steps.length === 0;

  return {
    steps: steps.sort(
      (first, second) => getRemovedPower(second, readings) - getRemovedPower(first, readings),
    ),
    costMinYen,
    costMaxYen,
    emptyCause: isEmpty ? getEmptyPlanCause(items, readings) : null,
    cheapestStep: isEmpty ? (allowedCandidates[0] ?? candidates[0] ?? null) : null,
  };
}

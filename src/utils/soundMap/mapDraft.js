import {
  findComparisonSpotIndex,
  findLeaks,
  hasEnoughHolds,
  isMeasured,
  MIN_SPOT_COUNT,
} from '../acoustics/hotspots';
import { getPlanarDistanceM } from '../geometry/vectors';

// "tracked" follows the phone. "compass" and "tap" mark the spots first and then measure each.
export const MAP_MODES = ['tracked', 'compass', 'tap'];
// The modes that each sensor capability supports, the preferred one first.
export const MODES_BY_CAPABILITY = {
  motion: MAP_MODES,
  compass: ['compass', 'tap'],
  none: ['tap'],
};
// Enough for a wall at half-metre steps, and small enough to store.
export const MAX_SPOT_COUNT = 48;
// Half the advised step between spots, and well over the error of one move.
const MIN_SPOT_DISTANCE_M = 0.15;
// The drift of a sweep round a window rarely exceeds this.
const MAX_LOOP_GAP_M = 0.45;

/** Returns whether the tracked `position` may be the first spot again, after a path away from it. */
export function canCloseLoop(spots, position) {
  if (!position || spots.length < MIN_SPOT_COUNT) return false;
  const isNearStart = (point) => getPlanarDistanceM(point, spots[0].position) <= MAX_LOOP_GAP_M;
  return isNearStart(position) && !spots.every((spot) => isNearStart(spot.position));
}

export function isNewPosition(spots, position) {
  return spots.every((spot) => getPlanarDistanceM(spot.position, position) >= MIN_SPOT_DISTANCE_M);
}

/**
 * Returns what the user does next. In order, `name` is "sweep" or "mark", "measure" for each marked
 * spot, "confirm" for each candidate, "compare" at a quiet spot if any was confirmed, and "review".
 * The three in the middle come with a `spotIndex`.
 */
export function getMapStep(draft) {
  const { mode, spots, hasAllSpots, comparisonBands } = draft;
  if (!hasAllSpots) return { name: mode === 'tracked' ? 'sweep' : 'mark' };
  const unmeasuredIndex = spots.findIndex((spot) => !isMeasured(spot));
  if (unmeasuredIndex >= 0) return { name: 'measure', spotIndex: unmeasuredIndex };

  const leaks = findLeaks(draft);
  const candidate = leaks.find((leak) => !hasEnoughHolds(leak, spots));
  if (candidate) return { name: 'confirm', spotIndex: candidate.spotIndex };
  if (leaks.length === 0 || comparisonBands) return { name: 'review' };
  return { name: 'compare', spotIndex: findComparisonSpotIndex(spots, leaks.at(-1).position) };
}

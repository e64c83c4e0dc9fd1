import { createSlice, original } from '@reduxjs/toolkit';
import {
  findComparisonSpotIndex,
  findLeaks,
  hasEnoughHolds,
  isMeasured,
  MIN_SPOT_COUNT,
} from '../acoustics/hotspots';
import { addVectors, getPlanarDistance, subtractVectors } from '../geometry/vectors';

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
  const isNearStart = (point) => getPlanarDistance(point, spots[0].position) <= MAX_LOOP_GAP_M;
  return isNearStart(position) && !spots.every((spot) => isNearStart(spot.position));
}

export function isNewPosition(spots, position) {
  return spots.every((spot) => getPlanarDistance(spot.position, position) >= MIN_SPOT_DISTANCE_M);
}

function pushHistory(draft) {
  const { spots, hasAllSpots, comparisonBands } = original(draft);
  draft.history.push({ spots, hasAllSpots, comparisonBands });
}

/** The map being made, or null. It is never persisted. */
const mapDraftSlice = createSlice({
  name: 'mapDraft',
  initialState: null,
  reducers: {
    startMap: (_, { payload: { surface, mode } }) => ({
      surface,
      mode,
      spots: [],
      hasAllSpots: false,
      comparisonBands: null,
      history: [],
    }),
    discardMap: () => null,
    addSpot(draft, { payload: { position, bands } }) {
      const { spots, hasAllSpots } = original(draft);
      if (hasAllSpots || !isNewPosition(spots, position)) return;
      pushHistory(draft);
      draft.spots.push({ position, holds: bands ? [bands] : [], isSkipped: false });
      draft.hasAllSpots = draft.spots.length === MAX_SPOT_COUNT;
    },
    finishSpots(draft) {
      if (draft.hasAllSpots || draft.spots.length < MIN_SPOT_COUNT) return;
      pushHistory(draft);
      draft.hasAllSpots = true;
    },
    /** Ends a sweep at its first spot, tracked as `position`, and spreads that drift over the path. */
    closeLoop(draft, { payload: position }) {
      const { spots, hasAllSpots } = original(draft);
      if (hasAllSpots || spots.length < MIN_SPOT_COUNT) return;
      pushHistory(draft);
      draft.hasAllSpots = true;
      if (!canCloseLoop(spots, position)) return;
      const drift = subtractVectors(position, spots[0].position);
      draft.spots.forEach((spot, index) => {
        spot.position = addVectors(spot.position, drift, -index / spots.length);
      });
    },
    /** Stores the bands of the hold that the current step asks for. */
    recordHold(draft, { payload: bands }) {
      const { name, spotIndex } = getMapStep(original(draft));
      pushHistory(draft);
      if (name === 'compare') draft.comparisonBands = bands;
      else draft.spots[spotIndex].holds.push(bands);
    },
    /** Leaves the current candidate unconfirmed, so that it is no hotspot. */
    skipCandidate(draft) {
      const { name, spotIndex } = getMapStep(original(draft));
      if (name !== 'confirm') return;
      pushHistory(draft);
      draft.spots[spotIndex].isSkipped = true;
    },
    undoMapChange(draft) {
      Object.assign(draft, draft.history.pop());
    },
  },
});

export const selectMapDraft = (state) => state.mapDraft;
export const mapDraftReducer = mapDraftSlice.reducer;
export const {
  startMap,
  discardMap,
  addSpot,
  finishSpots,
  closeLoop,
  recordHold,
  skipCandidate,
  undoMapChange,
} = mapDraftSlice.actions;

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
  const candidate = leaks.find(({ spotIndex }) => !hasEnoughHolds(spots[spotIndex]));
  if (candidate) return { name: 'confirm', spotIndex: candidate.spotIndex };
  if (leaks.length === 0 || comparisonBands) return { name: 'review' };
  return { name: 'compare', spotIndex: findComparisonSpotIndex(spots, leaks.at(-1).position) };
}

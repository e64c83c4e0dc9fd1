import { createSlice, original } from '@reduxjs/toolkit';

import { MIN_SPOT_COUNT } from '../acoustics/hotspots';
import { addVectors, subtractVectors } from '../geometry/vectors';
import { MAX_SPOT_COUNT, canCloseLoop, getMapStep, isNewPosition } from '../soundMap/mapDraft';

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

import { createSlice } from '@reduxjs/toolkit';

/**
 * The one diagnosis that has unsaved changes, or null. It is never persisted. Its shape is
 * `{ id, createdAt, property, calibrationOffsetDb, readings, knock, clap, soundMaps, hotspots,
 * levelDifferenceTests }`.
 */
const draftSlice = createSlice({
  name: 'draft',
  initialState: null,
  reducers: {
    draftReplaced: (state, { payload: draft }) => draft,
    draftDiscarded: () => null,
  },
});

export const { draftReplaced, draftDiscarded } = draftSlice.actions;
export const draftReducer = draftSlice.reducer;

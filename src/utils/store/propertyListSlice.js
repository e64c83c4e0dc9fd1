import { createSlice } from '@reduxjs/toolkit';

// In the store, so that the order and the selection for Compare survive a visit to another screen.
const propertyListSlice = createSlice({
  name: 'propertyList',
  initialState: { sortOrder: 'newest', comparedIds: [] },
  reducers: {
    sortOrderChanged: (state, { payload: sortOrder }) => ({ ...state, sortOrder }),
    comparedIdsChanged: (state, { payload: comparedIds }) => ({ ...state, comparedIds }),
  },
});

export const { comparedIdsChanged, sortOrderChanged } = propertyListSlice.actions;
export const propertyListReducer = propertyListSlice.reducer;

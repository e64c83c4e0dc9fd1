import { createSlice } from '@reduxjs/toolkit';

// In the store, so that the order survives a visit to another screen. It is not persisted.
const propertyListSlice = createSlice({
  name: 'propertyList',
  initialState: { sortOrder: 'newest' },
  reducers: {
    sortOrderChanged: (state, { payload: sortOrder }) => ({ sortOrder }),
  },
});

export const { sortOrderChanged } = propertyListSlice.actions;
export const propertyListReducer = propertyListSlice.reducer;

import { createSlice } from '@reduxjs/toolkit';

const captureLockSlice = createSlice({
  name: 'captureLock',
  initialState: { ownerId: null },
  reducers: {
    lockAcquired: (state, { payload: ownerId }) => ({ ownerId }),
    lockReleased: () => ({ ownerId: null }),
  },
});

export const { lockAcquired, lockReleased } = captureLockSlice.actions;
export const captureLockReducer = captureLockSlice.reducer;

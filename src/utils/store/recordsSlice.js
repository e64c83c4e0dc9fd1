import { createAction } from '@reduxjs/toolkit';

import { EMPTY_RECORDS } from './records';

export const loadStarted = createAction('records/loadStarted');
export const loadFailed = createAction('records/loadFailed');
export const loadSucceeded = createAction('records/loadSucceeded');
export const changeStaged = createAction('records/changeStaged');
export const changeConfirmed = createAction('records/changeConfirmed');
export const changeRolledBack = createAction('records/changeRolledBack');

// redux-persist writes `staged`. Screens read `confirmed`, so they never show an unwritten change.
const INITIAL_STATE = {
  staged: EMPTY_RECORDS,
  confirmed: EMPTY_RECORDS,
  loadStatus: 'loading',
  loadErrorCode: null,
};

// A plain reducer, because createSlice would deep-freeze thousands of records on each load.
export function recordsReducer(state = INITIAL_STATE, { type, payload }) {
  switch (type) {
    case loadStarted.type:
      return { ...state, loadStatus: 'loading', loadErrorCode: null };
    case loadFailed.type:
      return { ...state, loadStatus: 'failed', loadErrorCode: payload };
    case loadSucceeded.type:
      return { ...state, loadStatus: 'loaded', confirmed: state.staged };
    case changeStaged.type:
      return { ...state, staged: payload };
    case changeConfirmed.type:
      return { ...state, confirmed: state.staged };
    case changeRolledBack.type:
      return { ...state, staged: state.confirmed };
    default:
      return state;
  }
}

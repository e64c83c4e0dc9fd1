import {
  changeConfirmed,
  changeRolledBack,
  changeStaged,
  loadFailed,
  loadStarted,
  loadSucceeded,
} from './recordsSlice';
import { selectLoadStatus, selectRecords } from './selectors';
import { StorageError } from './storageError';

/** Reads storage. redux-persist starts only after a valid read, so a failure writes nothing. */
export function loadRecords() {
  return (dispatch, getState, { engine, enqueueTask, startPersistor }) =>
    enqueueTask(async () => {
      if (selectLoadStatus(getState()) === 'loaded') return;
      dispatch(loadStarted());
      try {
        await engine.load();
      } catch (error) {
        dispatch(loadFailed(error.code ?? 'readFailed'));
        return;
      }
      await startPersistor();
      dispatch(loadSucceeded());
    });
}

/**
 * The only way to change stored data. `applyChange` maps the current records to new ones
 * without mutating them. Resolves once the single write has succeeded; otherwise rolls the
 * change back and rejects with a StorageError. Changes run one at a time, in order.
 */
export function commitChange(applyChange) {
  return (dispatch, getState, { engine, enqueueTask, flushPersistor }) =>
    enqueueTask(async () => {
      if (selectLoadStatus(getState()) !== 'loaded') {
        throw new StorageError('writeFailed', 'commitChange was called before a load succeeded');
      }
      dispatch(changeStaged(applyChange(selectRecords(getState()))));
      await flushPersistor();
      const writeError = engine.getLastWriteError();
      if (writeError) {
        dispatch(changeRolledBack());
        await flushPersistor();
        throw writeError;
      }
      dispatch(changeConfirmed());
    });
}

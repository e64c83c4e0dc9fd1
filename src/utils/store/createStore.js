import { configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { createTaskQueue } from '../taskQueue';
import { captureLockReducer } from './captureLockSlice';
import { draftReducer } from './draftSlice';
import { mapDraftReducer } from './mapDraftSlice';
import { createPersistEngine, STORAGE_KEY } from './persistEngine';
import { loadRecords } from './persistence';
import { propertyListReducer } from './propertyListSlice';
import { recordsReducer } from './recordsSlice';

/** Creates the Redux store and starts loading the stored records. */
export function createStore({ storage, clock }) {
  const engine = createPersistEngine(storage);
  const persistConfig = {
    key: STORAGE_KEY,
    storage: engine,
    whitelist: ['staged'],
    // The engine validates and serializes, and a slow read must never time out into empty data.
    serialize: false,
    deserialize: false,
    timeout: 0,
  };

  let persistor = null;
  const extraArgument = {
    clock,
    engine,
    enqueueTask: createTaskQueue(),
    startPersistor: () =>
      new Promise((resolve) => {
        persistor = persistStore(store, null, resolve);
      }),
    flushPersistor: () => persistor.flush(),
  };

  const store = configureStore({
    reducer: {
      records: persistReducer(persistConfig, recordsReducer),
      draft: draftReducer,
      mapDraft: mapDraftReducer,
      propertyList: propertyListReducer,
      captureLock: captureLockReducer,
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks walk every record on every action; the engine validates each write instead.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(loadRecords());
  return store;
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore, createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { createTransform, persistReducer, persistStore } from 'redux-persist';
import { baseApi } from '../services/api/baseApi';
import { bookingDraftsSlice, expiredDraftsRemoved } from './bookingDraftsSlice';
import { selectPersistedQueries } from './cachePersistence';
import { connectivitySlice } from './connectivitySlice';
import { roleChanged, sessionEnded, sessionSlice } from './sessionSlice';
import { restoreSession } from './sessionThunks';

/** Each slice has its own storage entry, so that a stepper tap does not rewrite the cache. */
function persistSlice({ reducerPath, reducer }, options) {
  // With a timeout, a slow read would start empty and then overwrite the stored state.
  return persistReducer(
    { key: reducerPath, version: 1, storage: AsyncStorage, timeout: 0, ...options },
    reducer,
  );
}

function createSessionListener({ httpClient, flushStorage }) {
  const listener = createListenerMiddleware();
  listener.startListening({ actionCreator: sessionEnded, effect: () => httpClient.clearTokens() });
  listener.startListening({
    matcher: isAnyOf(sessionEnded, roleChanged),
    effect: (action, { dispatch }) => {
      dispatch(baseApi.util.resetApiState());
      return flushStorage();
    },
  });
  return listener.middleware;
}

/** Returns the Redux store. Its `restoration` promise resolves when stored state has been loaded. */
export function createAppStore({ httpClient }) {
  const services = { httpClient, flushStorage: () => store.persistor.flush() };
  const store = configureStore({
    reducer: {
      connectivity: connectivitySlice.reducer,
      session: persistSlice(sessionSlice, { whitelist: ['user'] }),
      bookingDrafts: persistSlice(bookingDraftsSlice),
      api: persistSlice(baseApi, {
        whitelist: ['queries'],
        transforms: [createTransform(selectPersistedQueries, null, { whitelist: ['queries'] })],
      }),
    },
    // Both development checks walk the whole cache on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false,
      })
        .prepend(createSessionListener(services))
        .concat(baseApi.middleware),
  });

  const rehydration = new Promise((resolve) => {
    store.persistor = persistStore(store, null, resolve);
  });
  store.restoration = rehydration.then(() => {
    store.dispatch(expiredDraftsRemoved({ now: Date.now() }));
    return store.dispatch(restoreSession());
  });
  return store;
}

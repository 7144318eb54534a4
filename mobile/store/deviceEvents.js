import NetInfo from '@react-native-community/netinfo';
import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import { connectivityChanged, selectIsOnline } from './connectivitySlice';

/** Feeds foreground and network changes to the store. The thunk returns an unsubscribe function. */
export function subscribeToDeviceEvents() {
  return (dispatch, getState, { httpClient }) => {
    // The defaults call Google, and accept only status 204.
    NetInfo.configure({
      reachabilityUrl: `${httpClient.baseUrl}/health`,
      reachabilityTest: async (response) => response.status === 200,
      useNativeReachability: false,
    });

    return setupListeners(dispatch, (_, { onFocus, onFocusLost, onOnline, onOffline }) => {
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        dispatch(appState === 'active' ? onFocus() : onFocusLost());
        // iOS sends no network events to an app in the background.
        if (appState === 'active') NetInfo.refresh();
      });

      const unsubscribeFromNetInfo = NetInfo.addEventListener(
        ({ isConnected, isInternetReachable }) => {
          // Null means not yet known, which keeps the current value.
          if (isConnected !== false && isInternetReachable === null) return;
          const isOnline = isConnected !== false && isInternetReachable !== false;
          if (isOnline === selectIsOnline(getState())) return;
          dispatch(connectivityChanged(isOnline));
          dispatch(isOnline ? onOnline() : onOffline());
        },
      );

      return () => {
        appStateSubscription.remove();
        unsubscribeFromNetInfo();
      };
    });
  };
}

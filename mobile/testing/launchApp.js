import NetInfo from '@react-native-community/netinfo';
import { cleanupAsync, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import * as Linking from 'expo-linking';
import { AppState } from 'react-native';
import App from '../App';
import TabNavigator from '../navigation/TabNavigator';
import { baseApi } from '../services/api/baseApi';
import { createHttpClient } from '../services/httpClient';
import { nativeAdapters } from '../services/native/nativeAdapters';
import { createAppStore } from '../store/createAppStore';
import { startSession } from '../store/sessionThunks';
import { runAndFlush } from './interactions';
import { createMemoryTokenStorage } from './memoryTokenStorage';
import { createTestNetwork } from './testNetwork';

let runningApp = null;

/** Makes the mock `addEventListener(type, listener)` work, and returns a function that emits. */
function connectEventMock(addEventListener) {
  const listeners = new Set();
  addEventListener.mockImplementation((type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (event) => runAndFlush(() => listeners.forEach((listener) => listener(event)));
}

/** Ends the app's process: storage keeps what was written, and everything in memory is lost. */
async function closeApp() {
  if (!runningApp) return;
  const { store, network } = runningApp;
  runningApp = null;
  screen.unmount();
  await cleanupAsync();
  store.persistor.pause();
  await store.persistor.flush();
  await network.disconnect();
  store.dispatch(baseApi.util.resetApiState());
}

afterEach(closeApp);

/**
 * Renders the whole App against `testServer`, signed in as `user` if one is given. `url` is the
 * link that launches it, and `adapters` replace native ones.
 */
export async function launchApp({
  user,
  url = null,
  isOnline = true,
  adapters,
  tokenStorage = createMemoryTokenStorage(),
} = {}) {
  await closeApp();
  const network = createTestNetwork();
  network.isOnline = isOnline;
  axios.defaults.adapter = network.sendRequest;
  Linking.getInitialURL.mockResolvedValue(url);
  const emitLink = connectEventMock(Linking.addEventListener);
  const emitAppState = connectEventMock(AppState.addEventListener);

  const store = createAppStore({
    httpClient: createHttpClient({ baseUrl: testServer.baseUrl, tokenStorage }),
  });
  runningApp = { store, network };
  await store.restoration;
  if (user) await store.dispatch(startSession(await testServer.createSession(user)));
  render(<App store={store} adapters={{ ...nativeAdapters, ...adapters }} />);
  await waitFor(() => expect(screen.queryAllByRole('heading')).not.toHaveLength(0));

  function emitNetInfo(state) {
    const [listener] = NetInfo.addEventListener.mock.lastCall;
    return runAndFlush(() => listener(state));
  }

  function setOnline(isConnected) {
    network.isOnline = isConnected;
    return emitNetInfo({ isConnected, isInternetReachable: isConnected });
  }

  if (!isOnline) await setOnline(false);
  return {
    store,
    network,
    tokenStorage,
    emitNetInfo,
    setOnline,
    setAppState: emitAppState,
    openLink: (linkUrl) => emitLink({ url: linkUrl }),
    /** Opens a stack screen directly, to skip steps that other tests cover. */
    openScreen: (name, params) =>
      runAndFlush(() =>
        screen.UNSAFE_getByType(TabNavigator).props.navigation.navigate(name, params),
      ),
    restartApp: (options) => launchApp({ tokenStorage, adapters, ...options }),
  };
}

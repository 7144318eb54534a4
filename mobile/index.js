import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import App from './App';
import { createHttpClient } from './services/httpClient';
import { nativeAdapters } from './services/native/nativeAdapters';
import { secureTokenStorage } from './services/native/secureTokenStorage';
import { createAppStore } from './store/createAppStore';

SplashScreen.preventAutoHideAsync();

const httpClient = createHttpClient({
  baseUrl: Constants.expoConfig.extra.apiUrl,
  tokenStorage: secureTokenStorage,
});
const store = createAppStore({ httpClient });

registerRootComponent(() => <App store={store} adapters={nativeAdapters} />);

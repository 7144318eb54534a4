import '@expo/metro-runtime';
import App from '@wakala/mobile/App';
import { createHttpClient } from '@wakala/mobile/services/httpClient';
import { createAppStore } from '@wakala/mobile/store/createAppStore';
import { registerRootComponent } from 'expo';
import { browserAdapters, browserTokenStorage } from './browserAdapters';
import './preview.css';

// End-to-end tests share one build, and set the address of their own server on `window`.
const baseUrl = window.WAKALA_API_URL ?? process.env.EXPO_PUBLIC_API_URL;
const httpClient = createHttpClient({ baseUrl, tokenStorage: browserTokenStorage });
const store = createAppStore({ httpClient });

registerRootComponent(() => <App store={store} adapters={browserAdapters} />);

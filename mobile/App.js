import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import RecoveryScreen from './components/states/RecoveryScreen';
import ToastProvider from './components/ToastProvider';
import { FONT_ASSETS } from './constants/fontAssets';
import { AdaptersContext } from './hooks/useAdapters';
import RootNavigator from './navigation/RootNavigator';
import { subscribeToDeviceEvents } from './store/deviceEvents';

export default function App({ store, adapters }) {
  const [hasLoadedFonts, fontError] = useFonts(FONT_ASSETS);
  const [isStoreRestored, setIsStoreRestored] = useState(false);
  const isReady = isStoreRestored && (hasLoadedFonts || Boolean(fontError));

  useEffect(() => {
    store.restoration.then(() => setIsStoreRestored(true));
    return store.dispatch(subscribeToDeviceEvents());
  }, [store]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <Provider store={store}>
      <AdaptersContext value={adapters}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <StatusBar style="light" />
              <ErrorBoundary FallbackComponent={RecoveryScreen}>
                <ToastProvider>
                  <RootNavigator />
                </ToastProvider>
              </ErrorBoundary>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </AdaptersContext>
    </Provider>
  );
}

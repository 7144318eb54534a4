import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

// React captures a stack for each element that it creates, and Jest sets the limit to 100 frames.
Error.stackTraceLimit = 10;

// Importing this library logs a deprecation warning about its use of InteractionManager.
const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
require('@react-navigation/stack');
warnSpy.mockRestore();

beforeEach(async () => {
  // Real responses and timers update the app at any moment, so updates cannot all be inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  testServer.clock.resetTime();
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

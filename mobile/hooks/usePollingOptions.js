import { useIsFocused } from '@react-navigation/native';
import useIsOnline from './useIsOnline';

/** Returns RTK Query options that poll only while the screen is visible, foregrounded and online. */
export default function usePollingOptions(intervalMs) {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  return { pollingInterval: isFocused && isOnline ? intervalMs : 0, skipPollingIfUnfocused: true };
}

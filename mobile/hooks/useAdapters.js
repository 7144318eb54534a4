import { createContext, useContext } from 'react';

export const AdaptersContext = createContext(null);

/** Returns the platform services that the entry point passed to App: see nativeAdapters.js. */
export default function useAdapters() {
  return useContext(AdaptersContext);
}

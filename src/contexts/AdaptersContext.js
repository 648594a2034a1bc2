import { createContext, use } from 'react';

export const AdaptersContext = createContext(null);

/** Returns the adapters that the entry point passed to `App`; see `createNativeAdapters`. */
export function useAdapters() {
  return use(AdaptersContext);
}

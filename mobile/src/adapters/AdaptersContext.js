import { createContext, useContext } from 'react';

export const AdaptersContext = createContext(null);

/** The `api` and the device libraries that the entry point passed in. */
export function useAdapters() {
  return useContext(AdaptersContext);
}

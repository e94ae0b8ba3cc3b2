import { createContext, use } from 'react';

const AdaptersContext = createContext(null);

export const AdaptersProvider = AdaptersContext.Provider;

/** Gives `{ mediaStore, pushService }`. `pushService` is null when push is not set up. */
export const useAdapters = () => use(AdaptersContext);

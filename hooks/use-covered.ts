import { createContext, use } from 'react';

export const CoveredContext = createContext(false);

/** Whether the PIN lock or another tab covers this screen. What draws above the page must hide. */
export const useCovered = (): boolean => use(CoveredContext);

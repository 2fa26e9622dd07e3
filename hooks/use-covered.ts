import { createContext, use } from 'react';

export const CoveredContext = createContext(false);

/** Whether the PIN lock covers this screen. What draws above the page must hide meanwhile. */
export const useCovered = (): boolean => use(CoveredContext);

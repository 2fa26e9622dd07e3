import { createContext, type ReactNode } from 'react';

/** Drawn over every open sheet. A sheet has a window of its own, which nothing on the page can cover. */
export const SheetOverlayContext = createContext<ReactNode>(null);

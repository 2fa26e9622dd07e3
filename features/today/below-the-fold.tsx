import { useDeferredValue, type ReactNode } from 'react';

/** Renders its children in the background, once the first screenful is up. */
export function BelowTheFold({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}

import { createContext, startTransition, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { DocumentCache } from '@/services/journal/documents';

import { useSession } from './use-session';

const CATCH_UP_AFTER_MS = 700;

/** The journal as a hidden screen sees it. With null, a screen sees each change at once. */
export const LaggingCacheContext = createContext<DocumentCache | null>(null);

/** Part of the journal's cache. The caller renders again only when that part changes. */
export function useCache<T>(select: (cache: DocumentCache) => T): T {
  const lagging = use(LaggingCacheContext);
  return useStore(
    useSession().journal.documents.cache,
    useShallow((cache) => select(lagging ?? cache)),
  );
}

/** While `hidden`, the cache as it was at the last pause in the edits, taken up in the background. */
export function useLaggingCache(hidden: boolean): DocumentCache | null {
  const { cache } = useSession().journal.documents;
  const [lagging, setLagging] = useState<DocumentCache | null>(null);

  useEffect(() => {
    if (!hidden) return;
    const catchUp = () => startTransition(() => setLagging(cache.getState()));
    let timer = setTimeout(catchUp);
    const unsubscribe = cache.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(catchUp, CATCH_UP_AFTER_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
      setLagging(null);
    };
  }, [cache, hidden]);

  return hidden ? lagging : null;
}

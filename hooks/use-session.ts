import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Account } from '@/core/account';
import { asMeta, META_KEY, type Meta } from '@/services/journal/meta';
import type { Session } from '@/services/session';
import type { SyncStatus } from '@/services/sync';

export const SessionContext = createContext<Session | null>(null);

/** The signed-in account's journal, API client and sync. */
export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession is for signed-in screens');
  return session;
}

export function useJournalMeta<T>(select: (meta: Meta) => T): T {
  const { cache } = useSession().journal.documents;
  return useStore(
    cache,
    useShallow(({ values }) => select(asMeta(values[META_KEY]))),
  );
}

/** The account as the server last described it. */
export function useAccount(): Account {
  const { signedIn } = useSession();
  return useJournalMeta(({ account }) => account ?? signedIn.account);
}

export function useSyncStatus<T>(select: (status: SyncStatus) => T): T {
  return useStore(useSession().sync.status, select);
}

export const useIsOffline = (): boolean => useSyncStatus(({ trouble }) => trouble === 'offline');

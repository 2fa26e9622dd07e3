import { useStore, type ExtractState } from 'zustand';

import { useProfile } from '@/hooks/use-profile';
import { useSession } from '@/hooks/use-session';

import { composerOf, type Composer } from './composer-store';

export const useComposer = (): Composer => composerOf(useSession(), useProfile().id);

export function useDraft<T>(select: (state: ExtractState<Composer['store']>) => T): T {
  return useStore(useComposer().store, select);
}

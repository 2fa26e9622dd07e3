import { useState } from 'react';
import { useStore } from 'zustand';

import { sayNotSaved } from '@/services/toasts';

import { useProfile } from './use-profile';
import { useSession } from './use-session';

/** State that this device remembers for the open profile, shared by name. It is not synced. */
export function usePreference<T>(name: string, initial: T): [T, (value: T) => void] {
  const { journal } = useSession();
  const profileId = useProfile().id;
  const saved = useStore(
    journal.documents.cache,
    () => journal.preference(profileId, name) as T | undefined,
  );
  // The caller sees its own change at once, without waiting for storage.
  const [unsaved, setUnsaved] = useState<{ value: T } | null>(null);

  const remember = (value: T) => {
    const change = { value };
    setUnsaved(change);
    journal
      .setPreference(profileId, name, value)
      .then(() => setUnsaved((latest) => (latest === change ? null : latest)), sayNotSaved);
  };
  return [unsaved ? unsaved.value : saved === undefined ? initial : saved, remember];
}

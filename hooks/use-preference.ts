import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/services/toasts';

import { useProfile } from './use-profile';
import { useSession } from './use-session';

/** State that this device remembers for the open profile. It is not synced. */
export function usePreference<T>(name: string, initial: T): [T, (value: T) => void] {
  const { journal } = useSession();
  const { t } = useTranslation();
  const profileId = useProfile().id;
  const [value, setValue] = useState(
    () => (journal.preference(profileId, name) as T | undefined) ?? initial,
  );

  const remember = (next: T) => {
    setValue(next);
    journal
      .setPreference(profileId, name, next)
      .catch(() => showToast({ text: t('common.errors.notSaved'), failure: true }));
  };
  return [value, remember];
}

import { createContext, use } from 'react';

import type { Profile } from '@/core/schemas';

export interface ProfileAccess {
  /** Opens a profile whose PIN, if it has one, was just entered. */
  open: (profile: Pick<Profile, 'id' | 'pinHash'>) => void;
  /** Keeps the open profile unlocked under a PIN that was just chosen for it. */
  acceptPin: (pinHash: string) => void;
}

export const ProfileAccessContext = createContext<ProfileAccess | null>(null);

export function useProfileAccess(): ProfileAccess {
  const access = use(ProfileAccessContext);
  if (!access) throw new Error('useProfileAccess needs the profile gate above it');
  return access;
}

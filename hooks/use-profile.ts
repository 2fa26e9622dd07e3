import { createContext, use } from 'react';

import type { Profile } from '@/core/schemas';

export const ProfileContext = createContext<Profile | null>(null);

/** The open profile. Everything under it is mounted anew when another is opened. */
export function useProfile(): Profile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('useProfile is for screens behind the profile gate');
  return profile;
}

import type { ReactNode } from 'react';

import { deferredScreen } from '@/components/deferred';
import { ProfileContext } from '@/hooks/use-profile';
import { useProfiles } from '@/hooks/use-records';

const FirstRunScreen = deferredScreen(
  async () => (await import('./first-run-screen')).FirstRunScreen,
);

/** Renders its children only for an open profile, and anew for each. */
export function ProfileGate({ children }: { children: ReactNode }) {
  const [profile] = useProfiles();
  if (!profile) return <FirstRunScreen />;
  return (
    <ProfileContext key={profile.id} value={profile}>
      {children}
    </ProfileContext>
  );
}

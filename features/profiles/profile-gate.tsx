import { useState, type ReactNode } from 'react';

import { ForgetScreens, InsteadOfScreens } from './gate-navigation';
import { ProfileAccessContext } from './profile-access';
import { FirstRunScreen, WelcomePicker } from './profile-deferred';
import { ProfileScope } from './profile-scope';
import { useOpenProfile } from './use-open-profile';

/** Renders its children only for an open, unlocked profile, and anew for each. */
export function ProfileGate({ children }: { children: ReactNode }) {
  const { profile, access, hasProfiles, locked } = useOpenProfile();
  const [screensOwner, setScreensOwner] = useState(profile?.id);
  if (profile && !screensOwner) setScreensOwner(profile.id);

  return (
    <ProfileAccessContext value={access}>
      {!profile ? (
        <InsteadOfScreens>{hasProfiles ? <WelcomePicker /> : <FirstRunScreen />}</InsteadOfScreens>
      ) : screensOwner === profile.id ? (
        <ProfileScope key={profile.id} profile={profile} locked={locked}>
          {children}
        </ProfileScope>
      ) : (
        <ForgetScreens key={profile.id} onDone={() => setScreensOwner(profile.id)} />
      )}
    </ProfileAccessContext>
  );
}

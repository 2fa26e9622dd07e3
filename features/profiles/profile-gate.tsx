import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';

import { ProfileAccessContext } from './profile-access';
import { FirstRunScreen, WelcomePicker } from './profile-deferred';
import { ProfileScope } from './profile-scope';
import { useOpenProfile } from './use-open-profile';

/** Forgets every screen and parameter behind the gate, which leaves Today. */
function ForgetScreens({ onDone }: { onDone: () => void }) {
  const navigation = useNavigation();
  const { key, name } = useRoute();
  useLayoutEffect(() => {
    navigation.dispatch(CommonActions.reset({ routes: [{ key, name }] }));
    onDone();
  }, [navigation, key, name, onDone]);
  return null;
}

/** Renders its children only for an open, unlocked profile, and anew for each. */
export function ProfileGate({ children }: { children: ReactNode }) {
  const { profile, access, hasProfiles, locked } = useOpenProfile();
  const [screensOwner, setScreensOwner] = useState<string>();
  if (profile && !screensOwner) setScreensOwner(profile.id);

  if (!hasProfiles) return <FirstRunScreen />;
  return (
    <ProfileAccessContext value={access}>
      {!profile ? (
        <WelcomePicker />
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

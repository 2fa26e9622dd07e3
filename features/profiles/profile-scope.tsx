import { useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetOverlayContext } from '@/components/sheet';
import type { Profile } from '@/core/schemas';
import { CoveredContext } from '@/hooks/use-covered';
import { ProfileContext } from '@/hooks/use-profile';
import { hideToast, toasts } from '@/services/toasts';

import { InsteadOfScreens } from './gate-navigation';
import { PrivacyVeil } from './privacy-veil';
import { LockScreen } from './profile-deferred';

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });

/** Work that finishes behind the lock must not announce itself over it. */
function silenceToasts() {
  hideToast();
  return toasts.subscribe(({ toast }) => toast && hideToast());
}

interface Props {
  profile: Profile;
  locked: boolean;
  children: ReactNode;
}

/** One profile's screens. Locking again hides them, and so keeps a half-filled form. */
export function ProfileScope({ profile, locked, children }: Props) {
  const [entered, setEntered] = useState(!locked);
  if (!locked && !entered) setEntered(true);

  // A toast and its Undo belong to the profile, and end with its turn.
  useLayoutEffect(() => (locked ? silenceToasts() : hideToast), [locked]);

  if (!entered) {
    return (
      <InsteadOfScreens>
        <LockScreen profile={profile} />
      </InsteadOfScreens>
    );
  }
  const veil = profile.pinHash !== null && <PrivacyVeil />;
  return (
    <>
      <View aria-hidden={locked} style={locked ? styles.hidden : styles.shown}>
        <ProfileContext value={profile}>
          <CoveredContext value={locked}>
            <SheetOverlayContext value={veil}>{children}</SheetOverlayContext>
          </CoveredContext>
        </ProfileContext>
      </View>
      {locked ? <LockScreen profile={profile} /> : veil}
    </>
  );
}

import { Redirect, Stack } from 'expo-router';
import { useStore } from 'zustand';

import { guardScreen } from '@/features/crash';
import { DeviceHealthSync } from '@/features/device-health';
import { ProfileGate } from '@/features/profiles';
import { ReminderScheduler } from '@/features/reminders';
import { useServices } from '@/hooks/use-services';
import { SessionContext } from '@/hooks/use-session';
import { useSlots } from '@/hooks/use-slots';

import { QueryScope } from './query-scope';

/** Every screen with journal data is inside this layout, so no address gets round its gates. */
export function JournalLayout() {
  const state = useStore(useServices().sessions.state);
  const { Overlay } = useSlots();
  if (state.status !== 'open') return <Redirect href="/sign-in" />;

  return (
    <SessionContext key={state.session.signedIn.token} value={state.session}>
      <ProfileGate>
        <QueryScope>
          <Stack screenLayout={guardScreen} screenOptions={{ headerShown: false }} />
        </QueryScope>
      </ProfileGate>
      <ReminderScheduler />
      <DeviceHealthSync />
      {Overlay && <Overlay />}
    </SessionContext>
  );
}

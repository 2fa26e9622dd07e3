import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { createApp } from '@/features/shell';
import { platformServices } from '@/services/platform';

import { fakeBilling, FakeStoreControls, FakeStoreSheet } from './billing';
import { fakeHealth, FakeHealthControls, FakeHealthPrompt } from './device-health';
import { DevSignIn } from './dev-sign-in';

registerRootComponent(
  createApp({
    routes: require.context('../app'),
    services: { ...platformServices, billing: fakeBilling, deviceHealth: fakeHealth },
    slots: {
      SignInFooter: DevSignIn,
      MoreFooter: () => (
        <>
          <FakeStoreControls />
          <FakeHealthControls />
        </>
      ),
      Overlay: () => (
        <>
          <FakeStoreSheet />
          <FakeHealthPrompt />
        </>
      ),
    },
  }),
);

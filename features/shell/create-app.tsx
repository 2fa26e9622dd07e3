import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentProps, ComponentType } from 'react';

import { ServicesContext } from '@/hooks/use-services';
import { SlotsContext, type Slots } from '@/hooks/use-slots';
import type { AppServices } from '@/services/app-services';
import { createSessions } from '@/services/session';

interface AppSetup {
  /** The files of `app/`. */
  routes: ComponentProps<typeof ExpoRoot>['context'];
  services: AppServices;
  slots?: Slots;
}

/** Builds the root component. The journal starts to open now, while React is still starting. */
export function createApp({ routes, services, slots = {} }: AppSetup): ComponentType {
  void preventAutoHideAsync();
  const withSessions = { ...services, sessions: createSessions(services) };

  return function Sprigday() {
    return (
      <ServicesContext value={withSessions}>
        <SlotsContext value={slots}>
          <ExpoRoot context={routes} />
        </SlotsContext>
      </ServicesContext>
    );
  };
}

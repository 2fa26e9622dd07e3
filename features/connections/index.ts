import { deferredScreen } from '@/components/deferred';

export const ConnectionsScreen = deferredScreen(
  async () => (await import('./connections-screen')).ConnectionsScreen,
);

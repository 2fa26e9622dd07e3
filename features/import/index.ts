import { deferredScreen } from '@/components/deferred';

export const ImportScreen = deferredScreen(
  async () => (await import('./import-screen')).ImportScreen,
);

import { deferredScreen } from '@/components/deferred';

export const ExportScreen = deferredScreen(
  async () => (await import('./export-screen')).ExportScreen,
);

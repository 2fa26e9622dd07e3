import { deferredScreen } from '@/components/deferred';

export const InsightScreen = deferredScreen(
  async () => (await import('./insight-screen')).InsightScreen,
);

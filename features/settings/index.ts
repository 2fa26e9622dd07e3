import { deferredScreen } from '@/components/deferred';

export const SettingsScreen = deferredScreen(
  async () => (await import('./settings-screen')).SettingsScreen,
);

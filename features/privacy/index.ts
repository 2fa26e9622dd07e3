import { deferredScreen } from '@/components/deferred';

export { PrivacyLink } from './privacy-link';

export const PrivacyScreen = deferredScreen(
  async () => (await import('./privacy-screen')).PrivacyScreen,
);

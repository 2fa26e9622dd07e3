import { deferredScreen } from '@/components/deferred';

export const MoreScreen = deferredScreen(async () => (await import('./more-screen')).MoreScreen);

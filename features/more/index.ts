import { deferredScreen } from '@/components/deferred';

export { LinkRow } from './link-row';

export const MoreScreen = deferredScreen(async () => (await import('./more-screen')).MoreScreen);

import { deferred, deferredScreen } from '@/components/deferred';

export { SyncNotice } from './sync-notice';

const load = () => import('./sync-views');

export const SyncStatusScreen = deferredScreen(async () => (await load()).SyncStatusScreen);
export const SyncStatusRow = deferred(async () => (await load()).SyncStatusRow);
export const SignOutButton = deferred(async () => (await load()).SignOutButton);

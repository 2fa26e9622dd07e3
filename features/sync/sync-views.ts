export { SignOutButton } from './sign-out-button';
export { SyncStatusRow } from './sync-status-row';
export { SyncStatusScreen } from './sync-status-screen';

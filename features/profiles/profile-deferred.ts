import { deferred, deferredScreen } from '@/components/deferred';

// One piece for all, so that what they share (forms, the hash) stays out of the first load.
const load = () => import('./profile-views');

export const EditProfileScreen = deferredScreen(async () => (await load()).EditProfileScreen);
export const FirstRunScreen = deferredScreen(async () => (await load()).FirstRunScreen);
export const LockScreen = deferredScreen(async () => (await load()).LockScreen);
export const NewProfileScreen = deferredScreen(async () => (await load()).NewProfileScreen);
export const PinResetScreen = deferredScreen(async () => (await load()).PinResetScreen);
export const ProfilesScreen = deferredScreen(async () => (await load()).ProfilesScreen);
export const WelcomePicker = deferredScreen(async () => (await load()).WelcomePicker);
export const PinCheckSheet = deferred(async () => (await load()).PinCheckSheet);
export const PinSettingsRow = deferred(async () => (await load()).PinSettingsRow);

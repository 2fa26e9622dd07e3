export { EditProfileScreen } from './edit-profile-screen';
export { FirstRunScreen } from './first-run-screen';
export { LockScreen } from './lock-screen';
export { NewProfileScreen } from './new-profile-screen';
export { PinCheckSheet } from './pin-check-sheet';
export { PinResetScreen } from './pin-reset-screen';
export { PinSettingsRow } from './pin-settings-row';
export { ProfilesScreen, WelcomePicker } from './profiles-screen';

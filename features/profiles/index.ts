export { recentPinResetText } from './pin-reset-text';
export {
  EditProfileScreen,
  NewProfileScreen,
  PinCheckSheet,
  PinResetScreen,
  PinSettingsRow,
  ProfilesScreen,
} from './profile-deferred';
export { ProfileGate } from './profile-gate';
export { useUpdateProfile } from './use-update-profile';

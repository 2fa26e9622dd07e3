export {
  EditProfileScreen,
  NewProfileScreen,
  PinCheckSheet,
  PinSettingsRow,
  ProfilesScreen,
} from './profile-deferred';
export { ProfileGate } from './profile-gate';
export { useUpdateProfile } from './use-update-profile';

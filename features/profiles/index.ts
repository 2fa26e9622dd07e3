export { ProfileGate } from './profile-gate';

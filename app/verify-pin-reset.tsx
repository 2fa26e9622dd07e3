export { PinResetScreen as default } from '@/features/profiles';

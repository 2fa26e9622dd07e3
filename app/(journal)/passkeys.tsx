export { PasskeysScreen as default } from '@/features/passkeys';

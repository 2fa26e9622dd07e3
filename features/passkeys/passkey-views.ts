export { PasskeyOfferCard } from './passkey-offer-card';
export { PasskeySignInButton } from './passkey-sign-in-button';
export { PasskeysScreen } from './passkeys-screen';

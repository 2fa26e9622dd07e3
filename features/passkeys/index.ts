export { PasskeysScreen, PasskeySignInButton } from './passkey-deferred';
export { PasskeyOffer } from './passkey-offer';

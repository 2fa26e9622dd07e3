export const PasskeySignInButton = () => null;
export const PasskeyOffer = () => null;

import { deferred, deferredScreen } from '@/components/deferred';

const load = () => import('./passkey-views');

export const PasskeysScreen = deferredScreen(async () => (await load()).PasskeysScreen);
export const PasskeyOfferCard = deferred(async () => (await load()).PasskeyOfferCard);
export const PasskeySignInButton = deferred(async () => (await load()).PasskeySignInButton);

import { deferred, deferredScreen } from '@/components/deferred';

export { usePremium } from './use-premium';

const views = () => import('./views');

/** The offer, the plans and Restore. It goes inside a scrolling `Screen`. */
export const Paywall = deferredScreen(async () => (await views()).Paywall);
export const PremiumScreen = deferredScreen(async () => (await views()).PremiumScreen);
export const PremiumStatusRow = deferred(async () => (await views()).PremiumStatusRow);

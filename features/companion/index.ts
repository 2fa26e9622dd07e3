import { deferred, deferredScreen } from '@/components/deferred';

const views = () => import('./views');

export const CompanionScreen = deferredScreen(async () => (await views()).CompanionScreen);
export const WhatIsSentScreen = deferredScreen(async () => (await views()).WhatIsSentScreen);
export const AiInsightCard = deferred(async () => (await views()).AiInsightCard);
export const AiConsentRow = deferred(async () => (await views()).AiConsentRow);

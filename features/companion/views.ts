export { AiConsentRow } from './ai-consent-row';
export { AiInsightCard } from './ai-insight-card';
export { CompanionScreen } from './companion-screen';
export { WhatIsSentScreen } from './what-is-sent-screen';

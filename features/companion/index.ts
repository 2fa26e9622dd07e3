import type { Series } from '@/hooks/series';

export const CompanionScreen = () => null;
export const AiInsightCard = (_props: { series: readonly Series[]; includeSickDays: boolean }) =>
  null;
export const AiConsentRow = () => null;

import { deferredScreen } from '@/components/deferred';

export { BodyDayCard } from './body-day-card';
export { amountText } from './body-text';
export { useBodySeries } from './use-body-series';
export { useBodyTypes } from './use-body-types';

export const BodyScreen = deferredScreen(async () => (await import('./views')).BodyScreen);
export const BodyDetailScreen = deferredScreen(
  async () => (await import('./views')).BodyDetailScreen,
);

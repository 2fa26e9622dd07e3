export { BodyDayCard } from './body-day-card';
export { amountText } from './body-text';
export { BodyDetailScreen, BodyScreen } from './deferred-views';
export { useBodySeries } from './use-body-series';
export { useBodyTypes } from './use-body-types';

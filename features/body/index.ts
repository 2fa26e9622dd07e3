export { BodyDayCard } from './body-day-card';
export { BodyDetailScreen, BodyScreen } from './deferred-views';
export { useBodySeries } from './use-body-series';

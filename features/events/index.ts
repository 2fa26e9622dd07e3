import { deferredScreen } from '@/components/deferred';

export { DayEvents } from './day-events';

export const EventsScreen = deferredScreen(
  async () => (await import('./events-screen')).EventsScreen,
);
export const EventFormScreen = deferredScreen(
  async () => (await import('./event-form-screen')).EventFormScreen,
);

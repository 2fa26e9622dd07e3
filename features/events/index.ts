import { deferredScreen } from '@/components/deferred';

export { DayEvents } from './day-events';
export { EVENT_LOOKS } from './event-row';

export const EventsScreen = deferredScreen(
  async () => (await import('./events-screen')).EventsScreen,
);
export const EventFormScreen = deferredScreen(
  async () => (await import('./event-form-screen')).EventFormScreen,
);

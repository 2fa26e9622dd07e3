import { deferredScreen } from '@/components/deferred';

export { HabitsDayBadge } from './habits-day-badge';
export { HabitsDayCard } from './habits-day-card';
export { useHabitSeries } from './use-habit-series';

export const HabitsScreen = deferredScreen(
  async () => (await import('./habits-screen')).HabitsScreen,
);
export const HabitScreen = deferredScreen(async () => (await import('./habit-screen')).HabitScreen);
export const HabitFormScreen = deferredScreen(
  async () => (await import('./habit-form-screen')).HabitFormScreen,
);

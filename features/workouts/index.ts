import { deferred, deferredScreen } from '@/components/deferred';

export { useTrainingSeries } from './use-training-series';
export { useWorkouts } from './use-workouts';
export { workoutName } from './workout-display';
export { WorkoutsDayCard } from './workouts-day-card';

const views = () => import('./views');

export const WorkoutsScreen = deferredScreen(async () => (await views()).WorkoutsScreen);
export const WorkoutScreen = deferredScreen(async () => (await views()).WorkoutScreen);
export const TargetScreen = deferredScreen(async () => (await views()).TargetScreen);
export const WorkoutSummaryCard = deferred(async () => (await views()).WorkoutSummaryCard);
export const WorkoutRow = deferred(async () => (await views()).WorkoutRow);

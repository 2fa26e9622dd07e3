// One lazy piece: split up, the code that these share would move into the first load.
export { TargetScreen } from './target-screen';
export { WorkoutRow } from './workout-row';
export { WorkoutScreen } from './workout-screen';
export { WorkoutSummaryCard } from './workout-summary-card';
export { WorkoutsScreen } from './workouts-screen';

// Apart from core/workouts, so that Today and Insight count workouts without loading the breakdown.
export * from './copies';
export * from './records';
export * from './series';

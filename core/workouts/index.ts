export * from '@/core/training';

export * from './breakdown';
export { classifyLaps } from './classify-laps';
export * from './gym';
export * from './pace';
export * from './run';
export * from './session';
export type { Length, Shape } from './shape';
export * from './similar';
export * from './that-day';
export * from './zones';

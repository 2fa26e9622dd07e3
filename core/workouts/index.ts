export * from './records';
export * from './zones';

export * from './archive';
export * from './cells';
export * from './records';

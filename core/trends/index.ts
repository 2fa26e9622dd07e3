export * from './ranges';
export * from './series';
export * from './week-over-week';

export * from './catalogue';
export * from './derived';
export * from './digest';
export * from './goals';
export * from './history';
export * from './trend';
export * from './typos';

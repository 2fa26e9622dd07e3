export * from './built-ins';
export * from './day-edits';
export * from './day-value';
export * from './definitions';
export * from './entries';
export * from './one-tap-values';
export * from './shown-unit';

export * from './built-ins';
export * from './day-value';
export * from './entries';

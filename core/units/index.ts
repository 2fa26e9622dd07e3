export * from './amounts';
export * from './conversions';
export * from './numbers';

export * from './conversions';
export * from './numbers';

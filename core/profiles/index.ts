export * from './new-profile';
export * from './pin';

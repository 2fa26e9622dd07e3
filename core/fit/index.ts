export * from './limits';
export * from './read-fit';

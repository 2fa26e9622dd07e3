export * from './changes';
export * from './ids';
export * from './registry';

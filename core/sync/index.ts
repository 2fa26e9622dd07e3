export * from './cursor';
export * from './judge';
export * from './protocol';
export * from './stamps';
export * from './validate';

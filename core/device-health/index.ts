export * from './readings';
export * from './sleep';

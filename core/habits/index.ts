export * from './checks';
export * from './reminders';
export * from './schedule';

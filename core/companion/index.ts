export * from './briefing';
export type { CheckedReply } from './check-reply';
export type { CompanionJournal } from './journal';
export * from './limits';
export * from './messages';
export * from './prompt';

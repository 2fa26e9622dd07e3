export * from './briefing';
export type { CheckedReply } from './check-reply';
export type { CompanionJournal } from './journal';
export * from './prompt';

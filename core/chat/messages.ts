import { naturalId, type Draft } from '@/core/records';

export type MessageDraft = Draft<'chatMessage'>;

export type Turn = Pick<MessageDraft, 'role' | 'text' | 'unverified'>;

export const RECENT_TURNS = 12;

/** A question and its answer take their ids from the device's, so a retry writes the same two rows. */
export const messageId = (profileId: string, questionId: string, role: Turn['role']): string =>
  naturalId(profileId, 'chatMessage', questionId, role);

export const recentTurns = (messages: readonly MessageDraft[]): Turn[] =>
  [...messages]
    .sort((a, b) => a.createdAt - b.createdAt)
    .slice(-RECENT_TURNS)
    .map(({ role, text, unverified }) => ({ role, text, unverified }));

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

type Asked = Omit<MessageDraft, 'role' | 'unverified'>;

/** The two messages of one exchange. `asked.id` is the id that the device gave the question. */
export const exchangeMessages = (asked: Asked, reply: Omit<Turn, 'role'>): MessageDraft[] => [
  { ...asked, id: messageId(asked.profileId, asked.id, 'user'), role: 'user', unverified: [] },
  {
    ...asked,
    ...reply,
    id: messageId(asked.profileId, asked.id, 'assistant'),
    role: 'assistant',
    createdAt: asked.createdAt + 1,
  },
];

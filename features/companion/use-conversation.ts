import { useEffect, useState } from 'react';

import { messageId } from '@/core/chat';
import { localDateOf } from '@/core/dates';
import type { Draft } from '@/core/records';
import { useProfile } from '@/hooks/use-profile';
import { useRecordMonths, useRecords } from '@/hooks/use-records';

import { useComposer, useDraft } from './use-composer';

export type Message = Draft<'chatMessage'>;

const MONTHS_AT_A_TIME = 2;

/** The open profile's messages, newest first, with a question that is under way in front. */
export function useConversation(linked: { id: string; date: string } | undefined) {
  const profileId = useProfile().id;
  const months = useRecordMonths('chatMessage');
  const [monthsShown, setMonthsShown] = useState(MONTHS_AT_A_TIME);
  const [first] = months.slice(-monthsShown);
  const { rows, ...read } = useRecords(
    'chatMessage',
    first ? { from: `${first}-01`, to: `${months.at(-1)}-31` } : undefined,
  );

  const composer = useComposer();
  const sentAs = useDraft((draft) => draft.sentAs);
  const underWay = useDraft((draft) => (draft.sendingSince ? draft : null));
  const questionId = sentAs && messageId(profileId, sentAs, 'user');
  const answered = rows.some(({ id }) => id === questionId);

  // The server may have answered although its reply was lost. Sync then brings both messages.
  useEffect(() => {
    if (sentAs && answered) composer.markAnswered(sentAs);
  }, [composer, sentAs, answered]);

  const stored: Message[] = [...rows].sort((a, b) => b.createdAt - a.createdAt);
  const pending: Message[] =
    underWay?.sendingSince && questionId && !answered
      ? [
          {
            id: questionId,
            profileId,
            role: 'user',
            text: underWay.text.trim(),
            workoutId: linked?.id ?? null,
            workoutDate: linked?.date ?? null,
            hadAttachment: underWay.attachment !== null,
            unverified: [],
            date: localDateOf(underWay.sendingSince),
            createdAt: underWay.sendingSince,
          },
        ]
      : [];

  return {
    read,
    messages: [...pending, ...stored],
    waiting: pending.length > 0,
    showEarlier:
      months.length > monthsShown ? () => setMonthsShown(monthsShown + MONTHS_AT_A_TIME) : null,
  };
}

export type Conversation = ReturnType<typeof useConversation>;

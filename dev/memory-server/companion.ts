import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { hasPremium, type Account } from '@/core/account';
import { exchangeMessages, MAX_ATTACHMENT_BYTES, MAX_QUESTION_LENGTH } from '@/core/chat';
import { put } from '@/core/records';
import { fields } from '@/core/schemas';
import { stamped } from '@/core/sync';
import { STAND_IN_REPLY } from '@/dev/ai';

import type { createMemoryJournal } from './journal';
import { refusal, type Reply } from './reply';

const formSchema = z.object({
  id: fields.id,
  profileId: fields.id,
  today: fields.localDate,
  text: fields.requiredText(MAX_QUESTION_LENGTH),
  workoutId: fields.id.optional(),
  file: z.object({ size: z.number() }).optional(),
});

interface Call {
  journal: ReturnType<typeof createMemoryJournal>;
  account: Account;
  now: number;
}

/** Takes a question with its upload, keeps only the marker, and gives the canned answer. */
export function answerQuestion({ journal, account, now }: Call, form: unknown): Reply {
  if (!hasPremium(account, now)) return refusal(403, 'premium_required');
  if (!account.aiConsent) return refusal(403, 'consent_required');
  const { data } = formSchema.safeParse(form);
  if (!data) return refusal(400, 'bad_request');
  const { today, workoutId, file, ...question } = data;
  if (file && file.size > MAX_ATTACHMENT_BYTES) return refusal(413, 'too_large');

  const held = journal.changesOf(account.id).filter(({ row }) => !row.deleted);
  const find = (id?: string) => held.find(({ row }) => row.id === id);
  const linked = find(workoutId);
  const workout = linked?.type === 'workout' && 'date' in linked.row ? linked.row : null;
  if (workoutId && !workout) return refusal(404, 'workout_not_found');

  const reply = { text: STAND_IN_REPLY, unverified: [] };
  const asked = {
    ...question,
    workoutId: workout?.id ?? null,
    workoutDate: workout?.date ?? null,
    hadAttachment: file !== undefined,
    date: today,
    createdAt: now,
  };
  const changes = exchangeMessages(asked, reply)
    .filter(({ id }) => !find(id))
    .map((message) =>
      stamped(put('chatMessage', message), { updatedAt: now, mutationId: randomUUID() }, undefined),
    );
  const { results } = journal.push(account.id, changes, 'server');
  return results.some(({ status }) => status === 'refused')
    ? refusal(409, 'not_saved')
    : [200, reply];
}

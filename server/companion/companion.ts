import { sql } from 'drizzle-orm';

import { hasPremium, type Account } from '@/core/account';
import { exchangeMessages, messageId } from '@/core/chat';
import {
  chatBriefing,
  checkAnswer,
  promptFor,
  type Briefing,
  type CheckedReply,
  type CompanionJournal,
} from '@/core/companion';
import { MINUTE_MS } from '@/core/dates';
import { put } from '@/core/records';
import type { Profile } from '@/core/schemas';
import { spendQuota } from '@/server/auth/quota';
import type { ServerContext } from '@/server/context';
import { HttpError } from '@/server/http/errors';
import { ownProfile, selectRecords, writeRecords } from '@/server/sync';

import { createAiClient } from './ai-client';
import { loadJournal } from './load-journal';
import type { Question } from './read-question';

export function briefingForChat(journal: CompanionJournal, workoutId?: string): Briefing {
  const briefing = chatBriefing(journal, workoutId);
  if (briefing) return briefing;
  throw new HttpError(404, 'workout_not_found', 'This is not a workout of the last 90 days.');
}

export function createCompanion(context: ServerContext) {
  const { db, now, settings } = context;
  const ai = createAiClient(context);
  const calls = { name: 'ai-calls', limit: settings.AI_CALLS_PER_HOUR, windowMs: 60 * MINUTE_MS };

  function requireAccess(account: Account): void {
    if (!hasPremium(account, now())) {
      throw new HttpError(403, 'premium_required', 'The companion needs Premium.');
    }
    if (!account.aiConsent) {
      throw new HttpError(403, 'consent_required', 'The companion needs consent to use the AI.');
    }
  }

  /** The only way to the provider. */
  async function consult(account: Account, briefing: Briefing, question?: Question) {
    requireAccess(account);
    if (!ai) throw new HttpError(503, 'ai_not_configured', 'This server has no AI provider.');
    await spendQuota(context, calls, account.id);
    const reply = await ai.answer(
      promptFor(briefing, question?.text),
      question?.attachment ?? null,
    );
    return checkAnswer(reply, briefing, question?.text);
  }

  async function answerOnce(account: Account, profile: Profile, question: Question) {
    const replyId = messageId(profile.id, question.id, 'assistant');
    const [earlier] = await selectRecords(db, 'chatMessage', sql`id = ${replyId}`);
    if (earlier) return { text: earlier.text, unverified: earlier.unverified };

    const journal = await loadJournal(context, profile, question.today);
    const reply = await consult(account, briefingForChat(journal, question.workoutId), question);

    // Both are stamped now and side by side, so that two devices' turns never interleave.
    const createdAt = Math.max(now(), ...journal.messages.map((message) => message.createdAt + 1));
    const workout = journal.workouts.find(({ id }) => id === question.workoutId);
    const asked = {
      id: question.id,
      profileId: profile.id,
      text: question.text,
      workoutId: workout?.id ?? null,
      workoutDate: workout?.date ?? null,
      hadAttachment: question.attachment !== null,
      date: journal.today,
      createdAt,
    };
    const edits = exchangeMessages(asked, reply).map((message) => put('chatMessage', message));
    const results = await writeRecords(db, account.id, edits, now());
    if (results.some(({ status }) => status === 'refused')) {
      throw new HttpError(409, 'not_saved', 'The answer could not be saved to this profile.');
    }
    return reply;
  }

  const underWay = new Map<string, Promise<CheckedReply>>();

  return {
    provider: ai?.provider ?? null,
    requireAccess,
    consult,

    /** Stores a question with its answer, or neither. A repeat gets the first try's answer. */
    async answer(account: Account, question: Question): Promise<CheckedReply> {
      const profile = await ownProfile(db, account.id, question.profileId);
      const key = `${profile.id}/${question.id}`;
      const answering =
        underWay.get(key) ??
        answerOnce(account, profile, question).finally(() => underWay.delete(key));
      underWay.set(key, answering);
      return answering;
    },
  };
}

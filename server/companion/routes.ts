import multipart from '@fastify/multipart';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { insightBriefing, type Disclosure } from '@/core/companion';
import { remove } from '@/core/records';
import { fields } from '@/core/schemas';
import { accounts } from '@/server/account/tables';
import type { Routes } from '@/server/context';
import { ownProfile, writeRecords } from '@/server/sync';

import { briefingForChat, createCompanion } from './companion';
import { loadJournal } from './load-journal';
import { FORM_LIMITS, readQuestion } from './read-question';
import { chatMessages } from './tables';

const asker = z.object({ profileId: fields.id, today: fields.localDate });
const seriesIds = z.array(z.string().max(100)).min(1).max(3);

const promptQuery = asker.extend({
  workoutId: fields.id.optional(),
  series: z
    .string()
    .transform((list) => list.split(','))
    .pipe(seriesIds)
    .optional(),
  includeSickDays: z.enum(['false', 'true']).optional(),
});

export const companionRoutes: Routes = async (app, context) => {
  const { db, now } = context;
  const companion = createCompanion(context);
  const journalOf = async (accountId: string, { profileId, today }: z.infer<typeof asker>) =>
    loadJournal(context, await ownProfile(db, accountId, profileId), today);

  await app.register(multipart, { limits: FORM_LIMITS });

  app.get('/companion/provider', () => ({ provider: companion.provider }));

  app.put(
    '/companion/consent',
    { schema: { body: z.object({ granted: z.boolean() }) } },
    async ({ account, body }) => {
      await db.update(accounts).set({ aiConsent: body.granted }).where(eq(accounts.id, account.id));
      return body;
    },
  );

  // It needs no consent or Premium: it calls no AI, and people read it in order to decide.
  app.get(
    '/companion/prompt',
    { schema: { querystring: promptQuery } },
    async ({ account, query }): Promise<Disclosure> => {
      const { series, includeSickDays, workoutId } = query;
      const journal = await journalOf(account.id, query);
      const briefing = series
        ? insightBriefing(journal, { series, includeSickDays: includeSickDays === 'true' })
        : briefingForChat(journal, workoutId);
      return { provider: companion.provider, briefing };
    },
  );

  app.post('/companion/messages', async (request) => {
    // Before the form is read, so that nobody else can make the server hold a file.
    companion.requireAccess(request.account);
    return companion.answer(request.account, await readQuestion(request));
  });

  app.delete(
    '/companion/messages',
    { schema: { querystring: asker.pick({ profileId: true }) } },
    async ({ account, query }, reply) => {
      const { id: profileId } = await ownProfile(db, account.id, query.profileId);
      const messages = await db
        .select({ id: chatMessages.id, date: chatMessages.date })
        .from(chatMessages)
        .where(eq(chatMessages.profileId, profileId));
      const edits = messages.map((message) => remove('chatMessage', { ...message, profileId }));
      await writeRecords(db, account.id, edits, now());
      return reply.code(204).send();
    },
  );

  app.post(
    '/companion/insights',
    { schema: { body: asker.extend({ series: seriesIds, includeSickDays: z.boolean() }) } },
    async ({ account, body }) =>
      companion.consult(account, insightBriefing(await journalOf(account.id, body), body)),
  );
};

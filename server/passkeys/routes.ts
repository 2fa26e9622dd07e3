import { and, eq } from 'drizzle-orm';
import { z } from 'zod';

import { MINUTE_MS } from '@/core/dates';
import type { Passkey } from '@/core/passkeys';
import { fields } from '@/core/schemas';
import { spendQuota } from '@/server/auth/quota';
import { startSession } from '@/server/auth/sessions';
import type { Routes } from '@/server/context';
import { HttpError } from '@/server/http/errors';
import { runOnSchedule } from '@/server/jobs';

import { associationRoutes } from './association-routes';
import { identify, register, registrationOptions, signInOptions } from './ceremonies';
import { removeExpiredChallenges } from './challenges';
import { assertionSchema, attestationSchema } from './credential-schemas';
import { passkeys } from './tables';

const CHALLENGES = { name: 'passkey-challenges', limit: 300, windowMs: 15 * MINUTE_MS };

export const passkeyRoutes: Routes = async (app, context) => {
  const { db } = context;

  app.post('/auth/passkey/register-options', async ({ account }) => {
    await spendQuota(context, CHALLENGES, account.id);
    return registrationOptions(context, account);
  });

  app.post(
    '/auth/passkey/register',
    {
      schema: { body: z.object({ credential: attestationSchema, name: fields.requiredText(60) }) },
    },
    async ({ account, body }, reply) => {
      await register(context, account.id, body.credential, body.name);
      return reply.code(204).send();
    },
  );

  app.post('/auth/passkey/sign-in-options', { config: { public: true } }, async ({ ip }) => {
    await spendQuota(context, CHALLENGES, ip);
    return signInOptions(context);
  });

  app.post(
    '/auth/passkey/sign-in',
    { config: { public: true }, schema: { body: z.object({ credential: assertionSchema }) } },
    async ({ body }) => startSession(context, await identify(context, body.credential)),
  );

  app.get('/auth/passkey', async ({ account }): Promise<Passkey[]> => {
    const { id, name, createdAt, lastUsedAt } = passkeys;
    return db
      .select({ id, name, createdAt, lastUsedAt })
      .from(passkeys)
      .where(eq(passkeys.accountId, account.id))
      .orderBy(createdAt);
  });

  app.delete(
    '/auth/passkey/:id',
    { schema: { params: z.object({ id: fields.id }) } },
    async ({ account, params }, reply) => {
      const removed = await db
        .delete(passkeys)
        .where(and(eq(passkeys.id, params.id), eq(passkeys.accountId, account.id)))
        .returning();
      if (removed.length === 0) {
        throw new HttpError(404, 'passkey_not_found', 'This account has no such passkey.');
      }
      return reply.code(204).send();
    },
  );

  await associationRoutes(app, context);
  await runOnSchedule(context, 'remove-expired-challenges', '*/15 * * * *', () =>
    removeExpiredChallenges(context),
  );
};

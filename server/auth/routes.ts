import { and, isNotNull, lt } from 'drizzle-orm';
import { z } from 'zod';

import { MINUTE_MS } from '@/core/dates';
import { fields } from '@/core/schemas';
import type { Routes, ServerContext } from '@/server/context';
import { runOnSchedule } from '@/server/jobs';

import { LINK_MINUTES, sendEmailLink, spendEmailLink } from './email-links';
import { spendQuota } from './quota';
import { endSession, signInByEmail } from './sessions';
import { emailLinks, quotas, sessions } from './tables';

const SIGN_IN = 'sign-in';
const LINKS_PER_CLIENT = { name: 'links-per-client', limit: 300, windowMs: 15 * MINUTE_MS };

const signInMail = (link: string) => ({
  subject: 'Sign in to Sprigday',
  text: [
    'Open this link on the device where you want to use Sprigday:',
    link,
    `It works once, within ${LINK_MINUTES} minutes. If you did not ask for it, you can ignore this email.`,
  ].join('\n\n'),
});

export async function removeExpiredTokens({ db, now }: ServerContext): Promise<void> {
  await db.delete(emailLinks).where(lt(emailLinks.expiresAt, now()));
  await db.delete(quotas).where(lt(quotas.expiresAt, now()));
  // A deleted account's hashes stay, so that a phone found in a drawer still wipes itself.
  await db
    .delete(sessions)
    .where(and(lt(sessions.expiresAt, now()), isNotNull(sessions.accountId)));
}

export const authRoutes: Routes = async (app, context) => {
  app.post(
    '/auth/email-link',
    { config: { public: true }, schema: { body: z.object({ email: fields.email }) } },
    async ({ body, ip }) => {
      await spendQuota(context, LINKS_PER_CLIENT, ip);
      await sendEmailLink(context, { email: body.email, purpose: SIGN_IN }, (token) =>
        signInMail(`${context.settings.APP_URL}/verify?token=${token}`),
      );
      return { sent: true };
    },
  );

  app.post(
    '/auth/verify',
    { config: { public: true }, schema: { body: z.object({ token: z.string().max(200) }) } },
    async ({ body }) => signInByEmail(context, await spendEmailLink(context, body.token, SIGN_IN)),
  );

  app.delete('/auth/session', async (request, reply) => {
    await endSession(context, request);
    return reply.code(204).send();
  });

  await runOnSchedule(context, 'remove-expired-tokens', '*/15 * * * *', () =>
    removeExpiredTokens(context),
  );
};

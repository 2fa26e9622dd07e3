import { and, eq, gt } from 'drizzle-orm';

import { MINUTE_MS } from '@/core/dates';
import type { ServerContext } from '@/server/context';
import { HttpError } from '@/server/http/errors';

import type { Mail } from './mailer';
import { spendQuota } from './quota';
import { emailLinks } from './tables';
import { hashToken, newToken } from './tokens';

export const LINK_MINUTES = 15;

const LINKS_PER_ADDRESS = { name: 'links-per-address', limit: 5, windowMs: 15 * MINUTE_MS };

/** Mails a single-use token, in the message that `compose` writes around it. */
export async function sendEmailLink(
  context: ServerContext,
  { email, purpose }: { email: string; purpose: string },
  compose: (token: string) => Omit<Mail, 'to'>,
): Promise<void> {
  await spendQuota(context, LINKS_PER_ADDRESS, email);
  const token = newToken();
  const expiresAt = context.now() + LINK_MINUTES * MINUTE_MS;
  await context.db
    .insert(emailLinks)
    .values({ tokenHash: hashToken(token), email, purpose, expiresAt });
  try {
    await context.mailer({ to: email, ...compose(token) });
  } catch (error) {
    context.log.error({ err: error }, 'mail was not sent');
    throw new HttpError(503, 'mail_failed', 'The email could not be sent. Try again.');
  }
}

/** Uses a token up and returns the address that it was sent to. */
export async function spendEmailLink(
  { db, now }: ServerContext,
  token: string,
  purpose: string,
): Promise<string> {
  const [link] = await db
    .delete(emailLinks)
    .where(
      and(
        eq(emailLinks.tokenHash, hashToken(token)),
        eq(emailLinks.purpose, purpose),
        gt(emailLinks.expiresAt, now()),
      ),
    )
    .returning();
  if (!link) throw new HttpError(400, 'link_expired', 'This link has expired or was already used.');
  return link.email;
}

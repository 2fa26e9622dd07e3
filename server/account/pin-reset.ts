import { eq } from 'drizzle-orm';

import type { Account } from '@/core/account';
import { put } from '@/core/records';
import { LINK_MINUTES, sendEmailLink, spendEmailLink } from '@/server/auth/email-links';
import { hashToken } from '@/server/auth/tokens';
import type { ServerContext } from '@/server/context';
import { accountDeleted } from '@/server/http/errors';
import { ownProfile, writeRecords } from '@/server/sync';

import { accounts } from './tables';

/** A link is good for one profile's PIN alone. It may outlive the profile, so it holds a hash. */
const purposeFor = (profileId: string) => `reset-pin/${hashToken(profileId)}`;

export async function sendPinReset(context: ServerContext, account: Account, profileId: string) {
  const { name } = await ownProfile(context.db, account.id, profileId);
  const link = { email: account.email, purpose: purposeFor(profileId) };
  await sendEmailLink(context, link, (token) => ({
    subject: 'Reset a PIN in Sprigday',
    text: [
      'Open this link to reset the PIN:',
      `${context.settings.APP_URL}/verify-pin-reset?token=${token}&profileId=${profileId}`,
      `It takes the PIN off the profile "${name}", which then shows that it was reset.`,
      `It works once, within ${LINK_MINUTES} minutes. If you ignore this email, the PIN stays.`,
    ].join('\n\n'),
  }));
}

export async function resetPin(context: ServerContext, token: string, profileId: string) {
  const email = await spendEmailLink(context, token, purposeFor(profileId));
  const now = context.now();
  await context.db.transaction(async (tx) => {
    // Every writer takes this lock, so no edit of the profile slips in between reading and writing.
    const [account] = await tx
      .select()
      .from(accounts)
      .where(eq(accounts.email, email))
      .for('update');
    if (!account) throw accountDeleted();
    const profile = await ownProfile(tx, account.id, profileId);
    const reset = put('profile', { ...profile, pinHash: null, pinResetAt: now });
    await writeRecords(tx, account.id, [reset], now);
  });
}

import { and, eq, gt, isNull, lt } from 'drizzle-orm';

import { MINUTE_MS } from '@/core/dates';
import { hashToken } from '@/server/auth/tokens';
import type { ServerContext } from '@/server/context';

import { passkeyChallenges as challenges } from './tables';

export const CHALLENGE_MS = 5 * MINUTE_MS;

export async function keepChallenge(
  { db, now }: ServerContext,
  challenge: string,
  accountId: string | null,
): Promise<void> {
  await db
    .insert(challenges)
    .values({ challengeHash: hashToken(challenge), accountId, expiresAt: now() + CHALLENGE_MS });
}

/** Uses a challenge up. False if it is unknown, too old, or was made for something else. */
export async function spendChallenge(
  { db, now }: ServerContext,
  challenge: string,
  accountId: string | null,
): Promise<boolean> {
  const spent = await db
    .delete(challenges)
    .where(
      and(
        eq(challenges.challengeHash, hashToken(challenge)),
        accountId ? eq(challenges.accountId, accountId) : isNull(challenges.accountId),
        gt(challenges.expiresAt, now()),
      ),
    )
    .returning();
  return spent.length > 0;
}

export async function removeExpiredChallenges({ db, now }: ServerContext): Promise<void> {
  await db.delete(challenges).where(lt(challenges.expiresAt, now()));
}

import { eq, lt } from 'drizzle-orm';

import { APP_RETURN_URL } from '@/core/connections';
import { MINUTE_MS } from '@/core/dates';
import type { ProviderId } from '@/core/schemas';
import { hashToken, newToken } from '@/server/auth/tokens';
import type { ServerContext } from '@/server/context';
import { HttpError } from '@/server/http/errors';

import { oauthStates } from './tables';

const STATE_LIFETIME_MS = 15 * MINUTE_MS;

interface Asker {
  accountId: string;
  profileId: string;
}

/** The state starts with where to return, so that even an expired one finds its way back. */
export async function issueState(
  { db, now }: ServerContext,
  asker: Asker & { provider: ProviderId },
  returnTo: 'app' | 'web',
): Promise<string> {
  const state = `${returnTo}-${newToken()}`;
  await db
    .insert(oauthStates)
    .values({ ...asker, stateHash: hashToken(state), expiresAt: now() + STATE_LIFETIME_MS });
  return state;
}

export const returnUrlOf = ({ settings }: ServerContext, state = ''): string =>
  state.startsWith('app-') ? APP_RETURN_URL : `${settings.APP_URL}/connections`;

/**
 * Spends a state, whoever brings it, and accepts it only from the account and profile that asked.
 * So a consent link that is passed to someone else connects nothing to anyone.
 */
export async function spendState(
  { db, now }: ServerContext,
  { accountId, profileId }: Asker,
  state: string,
): Promise<ProviderId> {
  const [issued] = await db
    .delete(oauthStates)
    .where(eq(oauthStates.stateHash, hashToken(state)))
    .returning();
  if (
    issued?.accountId !== accountId ||
    issued.profileId !== profileId ||
    issued.expiresAt <= now()
  ) {
    throw new HttpError(
      400,
      'consent_expired',
      'This consent has expired, has been used, or was not started by this profile.',
    );
  }
  return issued.provider;
}

export async function removeExpiredStates({ db, now }: ServerContext): Promise<void> {
  await db.delete(oauthStates).where(lt(oauthStates.expiresAt, now()));
}

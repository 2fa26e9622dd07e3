import { isNotNull } from 'drizzle-orm';

import { accounts } from '@/server/account/tables';
import { emailLinks, sessions } from '@/server/auth/tables';
import { forgetLink } from '@/server/connections/links';
import { oauthStates, providerLinks } from '@/server/connections/tables';
import type { DatabaseContext } from '@/server/context';
import { passkeyChallenges, passkeys } from '@/server/passkeys/tables';

/**
 * Takes back everything that a person can take back, since a backup cannot know who has. An
 * emailed link signs anyone in again, so nobody is locked out.
 */
export async function withdrawAccess(context: DatabaseContext): Promise<void> {
  const { db } = context;
  // A deleted account's hashes stay: they tell its devices to wipe.
  await db.delete(sessions).where(isNotNull(sessions.accountId));
  for (const table of [passkeys, passkeyChallenges, emailLinks, oauthStates])
    await db.delete(table);
  await db.update(accounts).set({ aiConsent: false });
  for (const { id, accountId } of await db.select().from(providerLinks)) {
    await forgetLink(context, accountId, id);
  }
}

import { and, eq } from 'drizzle-orm';

import type { ServerContext } from '@/server/context';

import { openCredentials } from './credentials';
import { createSend, hasStatus } from './http';
import { configuredProvider } from './providers';
import { providerLinks, type Link } from './tables';

/** Someone is waiting to disconnect or delete, and a provider must not hold that up. */
const REVOKE_TIMEOUT_MS = 3000;

/** Asks the provider to end our access, and tells whether it has ended. It never throws. */
export async function revokeLink({ settings, now, log }: ServerContext, link: Link) {
  const revoke = configuredProvider(settings, link.provider)?.oauth?.revoke;
  const credentials = openCredentials(settings.SECRET_KEY, link);
  if (!revoke || credentials?.kind !== 'oauth') return false;
  try {
    await revoke(createSend(REVOKE_TIMEOUT_MS, now), credentials);
    return true;
  } catch (error) {
    if (hasStatus(error, 401)) return true;
    log.warn({ provider: link.provider }, 'provider access could not be revoked');
    return false;
  }
}

/** Revokes the provider tokens of one profile, or of the whole account, ahead of its deletion. */
export async function revokeConnections(
  context: ServerContext,
  accountId: string,
  profileId?: string,
): Promise<void> {
  const links = await context.db
    .select()
    .from(providerLinks)
    .where(
      and(
        eq(providerLinks.accountId, accountId),
        profileId ? eq(providerLinks.profileId, profileId) : undefined,
      ),
    );
  await Promise.all(links.map((link) => revokeLink(context, link)));
}

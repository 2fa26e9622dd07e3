import { and, eq } from 'drizzle-orm';

import { newConnection } from '@/core/connections';
import { put } from '@/core/records';
import type { DatabaseContext, ServerContext } from '@/server/context';
import { HttpError } from '@/server/http/errors';
import { ownProfile, writeRecords } from '@/server/sync';

import { openCredentials, sealCredentials } from './credentials';
import type { Credentials } from './provider';
import { revokeLink } from './revoke';
import { withAccountLocked } from './status';
import { providerLinks, type Link } from './tables';

const ownLink = (accountId: string, id: string) =>
  and(eq(providerLinks.id, id), eq(providerLinks.accountId, accountId));

const notConnected = () =>
  new HttpError(404, 'not_connected', 'This account has no such connection.');

/** Connects a profile, in place of any earlier link, and returns the connection's id. */
export async function createLink(
  context: ServerContext,
  owner: Pick<Link, 'accountId' | 'profileId' | 'provider' | 'timeZone'>,
  credentials: Credentials,
): Promise<string> {
  const { now, settings } = context;
  const connection = {
    ...newConnection(owner.profileId, owner.provider),
    partialAccess: Boolean(credentials.deniedScopes?.length),
  };
  const { id } = connection;
  const sealedCredentials = sealCredentials(settings.SECRET_KEY, id, credentials);

  const [earlier] = await withAccountLocked(context, owner.accountId, async ({ tx }) => {
    await ownProfile(tx, owner.accountId, owner.profileId);
    const replaced = await tx.delete(providerLinks).where(ownLink(owner.accountId, id)).returning();
    await tx
      .insert(providerLinks)
      .values({ ...owner, id, sealedCredentials, connectedAt: now(), dueAt: now() });
    await writeRecords(tx, owner.accountId, [put('connection', connection)], now());
    return replaced;
  });

  // Providers revoke by person: for the same one, that would end the new access too.
  const earlierUser = earlier && openCredentials(settings.SECRET_KEY, earlier)?.userId;
  if (earlier && earlierUser && credentials.userId && earlierUser !== credentials.userId) {
    await revokeLink(context, earlier);
  }
  return id;
}

/** Makes a link due at once, unless its provider has asked for quiet. */
export function makeLinkDue(
  context: ServerContext,
  { id, accountId, timeZone }: Pick<Link, 'id' | 'accountId' | 'timeZone'>,
): Promise<void> {
  return withAccountLocked(context, accountId, async ({ tx, show }) => {
    const [link] = await tx.select().from(providerLinks).where(ownLink(accountId, id));
    if (!link) throw notConnected();
    const seconds = Math.ceil((link.quietUntil - context.now()) / 1000);
    if (seconds > 0) {
      throw new HttpError(429, 'rate_limited', 'The provider has asked for a pause.', {
        'retry-after': String(seconds),
      });
    }
    await tx
      .update(providerLinks)
      .set({ dueAt: context.now(), timeZone })
      .where(ownLink(accountId, id));
    await show(id, { syncing: true });
  });
}

/** Forgets the credentials and keeps what was imported. Returns the link as it was. */
export const forgetLink = (context: DatabaseContext, accountId: string, id: string) =>
  withAccountLocked(context, accountId, async ({ tx, show }) => {
    const [removed] = await tx.delete(providerLinks).where(ownLink(accountId, id)).returning();
    if (!removed) throw notConnected();
    await show(id, { status: 'disconnected', syncing: false, problem: null });
    return removed;
  });

/** Disconnects, and tells whether the provider revoked the credentials. */
export const removeLink = async (context: ServerContext, accountId: string, id: string) =>
  revokeLink(context, await forgetLink(context, accountId, id));

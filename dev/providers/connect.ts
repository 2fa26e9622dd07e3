import { setTimeout as sleep } from 'node:timers/promises';

import { eq } from 'drizzle-orm';

import { connectionId } from '@/core/connections';
import type { Connection, ProviderId } from '@/core/schemas';
import type { TestBackend, TestUser } from '@/dev/testing/test-backend';
import { providerLinks } from '@/server/connections/tables';

type User = Pick<TestUser, 'api' | 'profileId' | 'stored'>;

const TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Presses Allow on a stand-in's consent page, and returns what the app would be handed. */
export async function giveConsent(
  { api, profileId }: User,
  provider: ProviderId,
  returnTo = 'web',
) {
  const { data } = await api.post('/connections/authorize', { profileId, provider, returnTo });
  const page = await (await fetch(data.url)).text();
  const callback = /href="([^"]+)">Allow/.exec(page)?.[1]?.replaceAll('&#38;', '&') ?? '';
  const { headers } = await fetch(callback, { redirect: 'manual' });
  const returnUrl = headers.get('location') ?? '';
  const { state, code } = Object.fromEntries(new URL(returnUrl).searchParams);
  return { returnUrl, answer: { profileId, state, code, timeZone: TIME_ZONE } };
}

/** The connection, once the sync that it shows as running has ended. */
export async function afterSync(user: User, provider: ProviderId): Promise<Connection> {
  const connection = (await user.stored('connection')).find((row) => row.provider === provider);
  if (!connection) throw new Error(`${provider} is not connected`);
  return connection.syncing ? sleep(15).then(() => afterSync(user, provider)) : connection;
}

/** Connects as the app does, and waits for the first import. */
export async function connect(user: User, provider: ProviderId, timeZone = TIME_ZONE) {
  const { answer } = await giveConsent(user, provider);
  await user.api.post('/connections/complete', { ...answer, timeZone });
  return afterSync(user, provider);
}

export async function syncNow(user: User, provider: ProviderId, timeZone = TIME_ZONE) {
  await user.api.post(`/connections/${connectionId(user.profileId, provider)}/sync`, { timeZone });
  return afterSync(user, provider);
}

/** The server's own half of a connection. */
export async function storedLink({ context }: TestBackend, user: User, provider: ProviderId) {
  const id = connectionId(user.profileId, provider);
  const [link] = await context.db.select().from(providerLinks).where(eq(providerLinks.id, id));
  return link;
}

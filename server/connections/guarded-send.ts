import { setTimeout as sleep } from 'node:timers/promises';

import { eq } from 'drizzle-orm';

import { hasPremium } from '@/core/account';
import { MINUTE_MS } from '@/core/dates';
import { accounts } from '@/server/account/tables';
import { spendQuota } from '@/server/auth/quota';
import type { ServerContext } from '@/server/context';
import { HttpError } from '@/server/http/errors';

import { sealCredentials } from './credentials';
import { createSend, hasStatus, ProviderError, type Send } from './http';
import type { Lease } from './lease';
import type { Credentials, Provider } from './provider';

/** Nothing has failed, but the sync has to stop here and go on later from its cursor. */
export class Interrupted extends Error {
  constructor(readonly waitMs = 0) {
    super('The sync was interrupted');
  }
}

/** A longer wait for a turn gives the worker to another connection. */
const LONGEST_PAUSE_MS = 2000;

interface Sync {
  provider: Provider;
  lease: Lease;
  credentials: Credentials;
  stopping: AbortSignal | undefined;
}

/** The only way in which a sync reaches its provider. Every call passes the same checks. */
export function guardedSend(context: ServerContext, sync: Sync): Send {
  const { db, now, settings } = context;
  const { provider, lease, stopping } = sync;
  const { link } = lease;
  const send = createSend(settings.PROVIDER_TIMEOUT_MS, now);
  let { credentials } = sync;

  async function takeTurn(): Promise<void> {
    try {
      await spendQuota(context, { name: 'provider-calls', ...provider.pace }, link.provider);
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      const waitMs = Number(error.headers['retry-after']) * 1000;
      if (waitMs > LONGEST_PAUSE_MS || stopping?.aborted) throw new Interrupted(waitMs);
      await sleep(waitMs);
      await takeTurn();
    }
  }

  const sendIfAllowed: Send = async (request) => {
    await takeTurn();
    await lease.renew();
    const [account] = await db.select().from(accounts).where(eq(accounts.id, link.accountId));
    if (!account || !hasPremium(account, now()) || stopping?.aborted) throw new Interrupted();
    return send(request);
  };

  /** A refresh token works once. The lease is its lock, and the new one is saved before any use. */
  async function refresh(): Promise<boolean> {
    if (!provider.oauth?.refresh || !credentials.refreshToken) return false;
    credentials = await provider.oauth
      .refresh(sendIfAllowed, credentials.refreshToken, now())
      .catch((error: unknown) => {
        // OAuth refuses a spent or revoked refresh token with 400.
        throw hasStatus(error, 400) ? new ProviderError(401) : error;
      });
    await lease.renew({
      sealedCredentials: sealCredentials(settings.SECRET_KEY, link.id, credentials),
    });
    return true;
  }

  const sendSigned: Send = (request) =>
    sendIfAllowed({ ...request, headers: provider.authHeaders(credentials) });

  return async (request) => {
    if ((credentials.expiresAt ?? Infinity) <= now() + MINUTE_MS) await refresh();
    try {
      return await sendSigned(request);
    } catch (error) {
      if (hasStatus(error, 401) && (await refresh())) return sendSigned(request);
      throw error;
    }
  };
}

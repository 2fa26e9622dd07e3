import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import type { Account, SignedIn } from '@/core/account';
import { DAY_MS } from '@/core/dates';
import { accounts } from '@/server/account/tables';
import type { App, ServerContext } from '@/server/context';
import { accountDeleted, HttpError } from '@/server/http/errors';

import { sessions } from './tables';
import { hashToken, newToken } from './tokens';

declare module 'fastify' {
  interface FastifyRequest {
    /** The caller, on every route that is not public. */
    account: Account;
  }
  interface FastifyContextConfig {
    /** Answers without a sign-in token. */
    public?: true;
  }
}

const IDLE_LIFETIME_MS = 180 * DAY_MS;

const { seq: _seq, ...publicColumns } = getTableColumns(accounts);

/** The columns that make an `Account`. */
export const accountColumns = publicColumns;

export async function startSession(
  { db, now }: ServerContext,
  account: Account,
): Promise<SignedIn> {
  const token = newToken();
  await db.insert(sessions).values({
    tokenHash: hashToken(token),
    accountId: account.id,
    expiresAt: now() + IDLE_LIFETIME_MS,
  });
  return { token, account };
}

/** Signs in the holder of a proven address, creating the account at first use. */
export async function signInByEmail(context: ServerContext, email: string): Promise<SignedIn> {
  const [account] = await context.db
    .insert(accounts)
    .values({ email, createdAt: context.now() })
    .onConflictDoUpdate({ target: accounts.email, set: { email } })
    .returning(accountColumns);
  if (!account) throw accountDeleted();
  return startSession(context, account);
}

const tokenHashOf = (request: FastifyRequest) =>
  hashToken(/^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '');

export async function endSession({ db }: ServerContext, request: FastifyRequest): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHashOf(request)));
}

/** Closes every route that is not marked public, before its body is read. */
export function requireSessions(app: App, { db, now }: ServerContext): void {
  const findSession = db
    .select({ expiresAt: sessions.expiresAt, account: accountColumns })
    .from(sessions)
    .leftJoin(accounts, eq(accounts.id, sessions.accountId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session');

  app.decorateRequest('account');
  app.addHook('onRequest', async (request) => {
    if (request.routeOptions.config.public) return;
    const tokenHash = tokenHashOf(request);
    const [session] = await findSession.execute({ tokenHash });
    if (session && !session.account) throw accountDeleted();
    if (!session?.account || session.expiresAt <= now()) {
      throw new HttpError(401, 'signed_out', 'Sign in to continue.');
    }
    request.account = session.account;

    const expiresAt = now() + IDLE_LIFETIME_MS;
    if (expiresAt - session.expiresAt > DAY_MS) {
      await db.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
    }
  });
}

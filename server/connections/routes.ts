import { z } from 'zod';

import { hasPremium, type Account } from '@/core/account';
import { MINUTE_MS } from '@/core/dates';
import { fields, providerKeySchema, providerSchema, type ProviderId } from '@/core/schemas';
import { spendQuota } from '@/server/auth/quota';
import type { Routes } from '@/server/context';
import { HttpError } from '@/server/http/errors';
import { ownProfile } from '@/server/sync';

import { createSend, hasStatus, ProviderError } from './http';
import { startSyncJobs } from './jobs';
import { createLink, makeLinkDue, removeLink } from './links';
import { issueState, returnUrlOf, spendState } from './oauth-states';
import type { Credentials } from './provider';
import { configuredProvider, connectMethods } from './providers';
import { timeZoneName } from './time';

const REQUESTS_PER_ACCOUNT = { name: 'connection-requests', limit: 30, windowMs: 15 * MINUTE_MS };
/** Connecting takes up to two calls, and the app waits 15 s for both. */
const CONNECT_TIMEOUT_MS = 5000;
const CALLBACK_PATH = '/connections/callback';

const notConfigured = () =>
  new HttpError(
    409,
    'not_configured',
    'This server does not connect to that provider in this way.',
  );

function refuseAsProviderDid(error: unknown): never {
  if (!(error instanceof ProviderError)) throw error;
  throw hasStatus(error, 400, 401, 403, 404, 422)
    ? new HttpError(422, 'provider_refused', 'The provider did not accept this.')
    : new HttpError(424, 'provider_unavailable', 'The provider is not answering. Try again later.');
}

export const connectionRoutes: Routes = async (app, context) => {
  const { db, now, settings } = context;
  const redirectUri = settings.PUBLIC_URL + CALLBACK_PATH;
  const send = createSend(CONNECT_TIMEOUT_MS, now);
  const byId = z.object({ id: fields.id });

  const stopping = new AbortController();
  app.addHook('preClose', async () => stopping.abort());
  const syncSoon = await startSyncJobs(context, stopping.signal);

  async function admit(account: Account) {
    if (!hasPremium(account, now())) {
      throw new HttpError(403, 'premium_required', 'Training services need Premium.');
    }
    await spendQuota(context, REQUESTS_PER_ACCOUNT, account.id);
  }

  function oauthClient(provider: ProviderId) {
    const oauth = configuredProvider(settings, provider)?.oauth;
    if (!oauth) throw notConfigured();
    return oauth;
  }

  app.get('/connections/providers', async () => connectMethods(settings));

  app.post(
    '/connections/authorize',
    {
      schema: {
        body: z.object({
          profileId: fields.id,
          provider: providerSchema,
          returnTo: z.enum(['app', 'web']),
        }),
      },
    },
    async ({ account, body: { profileId, provider, returnTo } }) => {
      await ownProfile(db, account.id, profileId);
      await admit(account);
      const oauth = oauthClient(provider);
      const asker = { accountId: account.id, profileId, provider };
      const state = await issueState(context, asker, returnTo);
      return { url: oauth.consentUrl({ redirect_uri: redirectUri, state }) };
    },
  );

  // Anyone's browser can arrive here, so this only passes the answer on to the signed-in app.
  app.get(
    CALLBACK_PATH,
    {
      config: { public: true },
      schema: {
        querystring: z
          .object({ state: fields.text(200), code: fields.text(2000), error: fields.text(200) })
          .partial(),
      },
    },
    ({ query }, reply) =>
      reply.redirect(`${returnUrlOf(context, query.state)}?${new URLSearchParams(query)}`),
  );

  app.post(
    '/connections/complete',
    {
      schema: {
        body: z.object({
          profileId: fields.id,
          state: fields.requiredText(200),
          code: fields.requiredText(2000),
          timeZone: timeZoneName,
        }),
      },
    },
    async ({ account, body: { profileId, state, code, timeZone } }) => {
      const asker = { accountId: account.id, profileId };
      const provider = await spendState(context, asker, state);
      await admit(account);
      const credentials = await oauthClient(provider)
        .exchange(send, { code, redirectUri, now: now() })
        .catch(refuseAsProviderDid);
      const id = await createLink(context, { ...asker, provider, timeZone }, credentials);
      await syncSoon(id);
      return { id, provider };
    },
  );

  app.post(
    '/connections/key',
    {
      schema: {
        body: z.object({
          profileId: fields.id,
          provider: providerSchema,
          key: providerKeySchema,
          timeZone: timeZoneName,
        }),
      },
    },
    async ({ account, body: { key, ...owner } }) => {
      await ownProfile(db, account.id, owner.profileId);
      await admit(account);
      const provider = configuredProvider(settings, owner.provider);
      // A key gives full access, so it is taken only where there is no narrower way.
      if (!provider?.keyCheckUrl || provider.oauth) throw notConfigured();

      const credentials: Credentials = { kind: 'key', secret: key };
      const headers = provider.authHeaders(credentials);
      await send({ url: provider.keyCheckUrl, headers }).catch(refuseAsProviderDid);
      const id = await createLink(context, { ...owner, accountId: account.id }, credentials);
      await syncSoon(id);
      return { id, provider: owner.provider };
    },
  );

  app.post(
    '/connections/:id/sync',
    { schema: { params: byId, body: z.object({ timeZone: timeZoneName }) } },
    async ({ account, params: { id }, body: { timeZone } }, reply) => {
      await admit(account);
      await makeLinkDue(context, { id, accountId: account.id, timeZone });
      await syncSoon(id);
      return reply.code(202).send();
    },
  );

  app.delete('/connections/:id', { schema: { params: byId } }, async ({ account, params }) => ({
    revoked: await removeLink(context, account.id, params.id),
  }));
};

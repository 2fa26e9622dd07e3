import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { basicAuth, bearerAuth, nullOn, ProviderError, shaped } from '@/server/connections/http';
import { fieldOf } from '@/server/connections/mapping';
import type { OAuthClient, Provider } from '@/server/connections/provider';
import type { ConnectionSettings } from '@/server/connections/settings';

import { readPolar } from './read';

const userIdSchema = z.coerce.string().regex(/^\d+$/);
const tokenReply = z.object({ access_token: z.string(), x_user_id: z.unknown().optional() });

function oauthClient(settings: ConnectionSettings): OAuthClient | null {
  const { POLAR_CLIENT_ID: client_id, POLAR_CLIENT_SECRET: clientSecret } = settings;
  if (!client_id || !clientSecret) return null;
  const usersUrl = `${settings.POLAR_API_URL}/v3/users`;

  return {
    consentUrl(request) {
      const query = { client_id, response_type: 'code', scope: 'accesslink.read_all', ...request };
      return `${settings.POLAR_CONSENT_URL}/oauth2/authorization?${new URLSearchParams(query)}`;
    },
    async exchange(send, { code, redirectUri: redirect_uri }) {
      const token = shaped(
        tokenReply,
        await send({
          method: 'POST',
          url: `${settings.POLAR_TOKEN_URL}/v2/oauth2/token`,
          headers: basicAuth(client_id, clientSecret),
          data: new URLSearchParams({ grant_type: 'authorization_code', code, redirect_uri }),
        }),
      );
      const secret = token.access_token;
      // Polar serves only people who are registered with the client; 409 means that they are.
      const registered = await send({
        method: 'POST',
        url: usersUrl,
        headers: bearerAuth({ secret }),
        data: { 'member-id': randomUUID() },
      }).catch(nullOn(409));
      const userId = userIdSchema.safeParse(
        fieldOf(registered, 'polar-user-id') ?? token.x_user_id,
      );
      return { kind: 'oauth', secret, userId: userId.data };
    },
    async revoke(send, credentials) {
      if (!credentials.userId) throw new ProviderError(null);
      const url = `${usersUrl}/${credentials.userId}`;
      await send({ method: 'DELETE', url, headers: bearerAuth(credentials) });
    },
  };
}

export const polarProvider = (settings: ConnectionSettings): Provider => ({
  oauth: oauthClient(settings),
  keyCheckUrl: null,
  pace: { limit: settings.POLAR_CALLS_PER_MINUTE, windowMs: 60_000 },
  authHeaders: bearerAuth,
  read: (reading) => readPolar(`${settings.POLAR_API_URL}/v3`, reading),
});

import { z } from 'zod';

import { basicAuth, bearerAuth, shaped } from '@/server/connections/http';
import type { OAuthClient, Provider } from '@/server/connections/provider';
import type { ConnectionSettings } from '@/server/connections/settings';

import { readIntervals, SCOPES } from './read';

const tokenReply = z.object({
  access_token: z.string(),
  scope: z.string().optional(),
  athlete: z.object({ id: z.coerce.string() }).optional(),
});

function oauthClient(settings: ConnectionSettings): OAuthClient | null {
  const {
    INTERVALS_URL: site,
    INTERVALS_CLIENT_ID: client_id,
    INTERVALS_CLIENT_SECRET: client_secret,
  } = settings;
  if (!client_id || !client_secret) return null;
  const scope = SCOPES.map((name) => `${name}:READ`).join(',');

  return {
    consentUrl: (request) =>
      `${site}/oauth/authorize?${new URLSearchParams({ client_id, scope, ...request })}`,
    async exchange(send, { code }) {
      const data = new URLSearchParams({ client_id, client_secret, code });
      const url = `${site}/api/oauth/token`;
      const reply = shaped(tokenReply, await send({ method: 'POST', url, data }));
      return {
        kind: 'oauth',
        secret: reply.access_token,
        userId: reply.athlete?.id,
        deniedScopes: SCOPES.filter((name) => !(reply.scope ?? scope).includes(`${name}:`)),
      };
    },
    revoke: (send, credentials) =>
      send({
        method: 'DELETE',
        url: `${site}/api/v1/disconnect-app`,
        headers: bearerAuth(credentials),
      }),
  };
}

export function intervalsProvider(settings: ConnectionSettings): Provider {
  // Athlete 0 is whoever the credentials belong to.
  const athleteUrl = `${settings.INTERVALS_URL}/api/v1/athlete/0`;
  return {
    oauth: oauthClient(settings),
    keyCheckUrl: settings.INTERVALS_PERSONAL_KEYS ? `${athleteUrl}/profile` : null,
    pace: { limit: settings.INTERVALS_CALLS_PER_SECOND, windowMs: 1000 },
    authHeaders: (credentials) =>
      credentials.kind === 'key'
        ? basicAuth('API_KEY', credentials.secret)
        : bearerAuth(credentials),
    read: (reading) => readIntervals(athleteUrl, reading),
  };
}

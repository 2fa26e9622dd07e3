import { z } from 'zod';

import { bearerAuth, shaped, type Send } from '@/server/connections/http';
import type { Credentials, OAuthClient, Provider } from '@/server/connections/provider';
import type { ConnectionSettings } from '@/server/connections/settings';

import { readHevy } from './read';

const tokenReply = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  expires_in: z.number(),
});

/** Hevy has no way to revoke a token, so disconnecting can only forget it. */
function oauthClient(settings: ConnectionSettings): OAuthClient | null {
  const {
    HEVY_OAUTH_URL: site,
    HEVY_CLIENT_ID: client_id,
    HEVY_CLIENT_SECRET: client_secret,
  } = settings;
  if (!client_id || !client_secret) return null;

  const requestTokens = async (
    send: Send,
    grant: Record<string, string>,
    now: number,
  ): Promise<Credentials> => {
    const data = new URLSearchParams({ ...grant, client_id, client_secret });
    const reply = shaped(
      tokenReply,
      await send({ method: 'POST', url: `${site}/api/token`, data }),
    );
    return {
      kind: 'oauth',
      secret: reply.access_token,
      refreshToken: reply.refresh_token,
      expiresAt: now + reply.expires_in * 1000,
    };
  };

  return {
    consentUrl: (request) =>
      `${site}/oauth/authorize?${new URLSearchParams({ client_id, ...request })}`,
    exchange: (send, { code, now }) =>
      requestTokens(send, { grant_type: 'authorization_code', code }, now),
    refresh: (send, refresh_token, now) =>
      requestTokens(send, { grant_type: 'refresh_token', refresh_token }, now),
  };
}

export function hevyProvider(settings: ConnectionSettings): Provider {
  const api = `${settings.HEVY_API_URL}/v1`;
  return {
    oauth: oauthClient(settings),
    keyCheckUrl: settings.HEVY_PERSONAL_KEYS ? `${api}/user/info` : null,
    pace: { limit: settings.HEVY_CALLS_PER_MINUTE, windowMs: 60_000 },
    authHeaders: (credentials) =>
      credentials.kind === 'key' ? { 'api-key': credentials.secret } : bearerAuth(credentials),
    read: (reading) => readHevy(api, reading),
  };
}

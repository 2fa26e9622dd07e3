import { daysBetween, localDateOf } from '@/core/dates';

import {
  basicCredentials,
  CLIENT,
  consentPage,
  createDirectory,
  formOf,
  isOurClient,
  startProviderServer,
  type Call,
  type Reply,
} from './provider-server';
import { samplePolar } from './sample/polar';

type Fields = Record<string, unknown>;

export interface PolarData {
  exercises: Fields[];
  /** FIT files by exercise id. */
  files: Record<string, Uint8Array>;
  nights: Fields[];
  recharges: Fields[];
  days: Fields[];
  registered?: boolean;
}

function dailyActivity({ days }: PolarData, { query }: Call): Reply {
  const [from, to] = [query.get('from') ?? '', query.get('to') ?? ''];
  const length = daysBetween(from, to);
  if (!(length >= 0 && length < 28) || daysBetween(from, localDateOf(Date.now())) > 365)
    return [400];
  return [
    200,
    days.filter(({ start_time }) => {
      const date = String(start_time).slice(0, 10);
      return date >= from && date <= to;
    }),
  ];
}

const withoutZones = ({ heart_rate_zones: _zones, ...exercise }: Fields) => exercise;

function read(data: PolarData, call: Call): Reply {
  switch (call.route) {
    case 'GET /v3/exercises':
      return [
        200,
        call.query.get('zones') === 'true' ? data.exercises : data.exercises.map(withoutZones),
      ];
    case 'GET /v3/users/sleep':
      return [200, { nights: data.nights }];
    case 'GET /v3/users/nightly-recharge':
      return [200, { recharges: data.recharges }];
    case 'GET /v3/users/activities':
      return dailyActivity(data, call);
    default: {
      const file = data.files[/^GET \/v3\/exercises\/(.+)\/fit$/.exec(call.route)?.[1] ?? ''];
      return file ? [200, file] : [404];
    }
  }
}

export async function startPolarStandIn() {
  const members = createDirectory<PolarData>(samplePolar);

  function exchange(call: Call): Reply {
    const [clientId, clientSecret] = basicCredentials(call);
    if (!isOurClient(clientId, clientSecret)) return [401, { error: 'invalid_client' }];
    const form = formOf(call);
    const member = members.spend('code', form.get('code'));
    if (!member || form.get('grant_type') !== 'authorization_code') {
      return [400, { error: 'invalid_grant' }];
    }
    const access_token = members.issue('access', member.id);
    return [200, { access_token, token_type: 'bearer', x_user_id: member.id }];
  }

  const server = await startProviderServer((call) => {
    if (call.route === 'GET /oauth2/authorization') {
      return consentPage('Polar', call, members.issueCode());
    }
    if (call.route === 'POST /v2/oauth2/token') return exchange(call);

    const member = members.bearerOf(call);
    if (!member) return [401];
    if (call.route === 'POST /v3/users') {
      if (!call.body.includes('"member-id"')) return [400];
      if (member.data.registered) return [409];
      member.data.registered = true;
      return [200, { 'polar-user-id': member.id }];
    }
    if (!member.data.registered) return [403];
    if (call.route !== `DELETE /v3/users/${member.id}`) return read(member.data, call);
    member.data.registered = false;
    member.serials.access++;
    return [204];
  });

  return {
    ...server,
    signUp: (data: Partial<PolarData> = {}) =>
      members.signUp({ exercises: [], files: {}, nights: [], recharges: [], days: [], ...data }),
    settings: {
      POLAR_API_URL: server.url,
      POLAR_CONSENT_URL: server.url,
      POLAR_TOKEN_URL: server.url,
      POLAR_CLIENT_ID: CLIENT.id,
      POLAR_CLIENT_SECRET: CLIENT.secret,
      POLAR_CALLS_PER_MINUTE: '60000',
    },
  };
}

import {
  CLIENT,
  consentPage,
  createDirectory,
  formOf,
  isOurClient,
  startProviderServer,
  type Call,
  type Reply,
} from './provider-server';
import { HEVY_TEMPLATES, sampleHevy } from './sample/hevy';

type Fields = Record<string, unknown>;

export interface HevyData {
  workouts: Fields[];
  deleted: { id: string; deleted_at: string }[];
  measurements: Fields[];
  /** Answers for empty lists and pages past the end as Hevy did until October 2026. */
  oldShapes?: boolean;
}

function page(
  data: HevyData,
  { query }: Call,
  name: string,
  items: unknown[],
  maxSize = 10,
): Reply {
  const [number, size] = [Number(query.get('page') ?? 1), Number(query.get('pageSize') ?? maxSize)];
  if (!(number >= 1 && size <= maxSize)) return [400, { error: 'Invalid page or pageSize' }];
  const envelope = { page: number, page_count: Math.max(1, Math.ceil(items.length / size)) };
  if (data.oldShapes && number > envelope.page_count) return [404, { error: 'Page not found' }];
  const key = data.oldShapes && name === 'events' && items.length === 0 ? 'workouts' : name;
  return [200, { ...envelope, [key]: items.slice((number - 1) * size, number * size) }];
}

/** Without `since`, Hevy sends nothing. */
const eventsSince = ({ workouts, deleted }: HevyData, since: string | null) =>
  [
    ...workouts.map((workout) => ({
      at: String(workout.updated_at),
      event: { type: 'updated', workout },
    })),
    ...deleted.map((gone) => ({ at: gone.deleted_at, event: { type: 'deleted', ...gone } })),
  ]
    .filter(({ at }) => since !== null && at >= since)
    .sort((a, b) => b.at.localeCompare(a.at))
    .map(({ event }) => event);

function read(data: HevyData, call: Call): Reply {
  switch (call.route) {
    case 'GET /v1/user/info':
      return [200, { data: { username: 'sample', is_pro: true } }];
    case 'GET /v1/workouts/events':
      return page(data, call, 'events', eventsSince(data, call.query.get('since')));
    case 'GET /v1/exercise_templates':
      return page(data, call, 'exercise_templates', HEVY_TEMPLATES, 100);
    case 'GET /v1/body_measurements': {
      const newestFirst = [...data.measurements].sort((a, b) =>
        String(b.date).localeCompare(String(a.date)),
      );
      return page(data, call, 'body_measurements', newestFirst);
    }
    default:
      return [404, 'Not found'];
  }
}

export async function startHevyStandIn() {
  const lifters = createDirectory<HevyData>(sampleHevy);

  function grant(form: URLSearchParams): Reply {
    const lifter =
      form.get('grant_type') === 'refresh_token'
        ? lifters.spend('refresh', form.get('refresh_token'))
        : lifters.spend('code', form.get('code'));
    if (!lifter || !isOurClient(form.get('client_id'), form.get('client_secret'))) {
      return [400, { error: 'invalid_grant' }];
    }
    return [
      200,
      {
        access_token: lifters.issue('access', lifter.id),
        refresh_token: lifters.issue('refresh', lifter.id),
        expires_in: 3600,
        user_id: String(lifter.id),
        username: 'sample',
      },
    ];
  }

  const server = await startProviderServer((call) => {
    if (call.route === 'GET /oauth/authorize')
      return consentPage('Hevy', call, lifters.issueCode());
    if (call.route === 'POST /api/token') return grant(formOf(call));

    const key = call.headers['api-key'];
    const lifter = key ? lifters.holderOf('key', key) : lifters.bearerOf(call);
    if (!lifter) return [401, key ? 'InvalidApiKey' : { message: 'Invalid access token' }];
    return read(lifter.data, call);
  });

  return {
    ...server,
    signUp: (data: Partial<HevyData> = {}) =>
      lifters.signUp({ workouts: [], deleted: [], measurements: [], ...data }),
    settings: {
      HEVY_API_URL: server.url,
      HEVY_OAUTH_URL: server.url,
      HEVY_CLIENT_ID: CLIENT.id,
      HEVY_CLIENT_SECRET: CLIENT.secret,
      HEVY_CALLS_PER_MINUTE: '60000',
    },
  };
}

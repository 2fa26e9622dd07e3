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
import { sampleIntervals } from './sample/intervals';

type Fields = Record<string, unknown>;

export interface IntervalsData {
  activities: Fields[];
  events: Fields[];
  wellness: Fields[];
  /** What the athlete leaves ticked on the consent page, if not everything. */
  scope?: string;
}

const ALL_SCOPES = 'ACTIVITY:READ,WELLNESS:READ,CALENDAR:READ';
const SCOPE_OF: Record<string, string> = {
  activities: 'ACTIVITY',
  events: 'CALENDAR',
  wellness: 'WELLNESS',
};

const refusal = (status: number, error: string): Reply => [status, { status, error }];

function listed(records: Fields[], dateField: string, { query }: Call): Fields[] {
  const oldest = query.get('oldest') ?? '';
  const newest = query.get('newest') ?? new Date().toISOString();
  const fields = query.get('fields')?.split(',');
  return records
    .filter((record) => {
      const date = String(record[dateField]).slice(0, 10);
      return date >= oldest && date <= newest;
    })
    .map((record) =>
      Object.fromEntries(
        Object.entries(record).filter(
          ([name, value]) => !fields || (fields.includes(name) && value !== null),
        ),
      ),
    );
}

const withoutIntervals = ({ icu_intervals: _intervals, ...activity }: Fields) => activity;

function read(data: IntervalsData, call: Call): Reply {
  const [resource = '', ids] = call.route.replace('GET /api/v1/athlete/0/', '').split('/');
  if (!(data.scope ?? ALL_SCOPES).includes(SCOPE_OF[resource] ?? '')) {
    return refusal(403, 'Access denied');
  }
  if (resource === 'profile') return [200, { athlete: { name: 'Sample athlete' } }];
  if (resource === 'wellness') return [200, listed(data.wellness, 'id', call)];
  if (resource === 'events') return [200, listed(data.events, 'start_date_local', call)];
  if (resource !== 'activities') return refusal(404, 'Not found');
  if (ids) {
    const wanted = new Set<unknown>(ids.split(','));
    const found = data.activities.filter(({ id }) => wanted.has(id));
    return [200, call.query.get('intervals') === 'true' ? found : found.map(withoutIntervals)];
  }
  if (!call.query.has('oldest')) return refusal(422, 'oldest is required');
  const newestFirst = listed(data.activities, 'start_date_local', call).sort((a, b) =>
    String(b.start_date_local).localeCompare(String(a.start_date_local)),
  );
  return [200, newestFirst.map(withoutIntervals)];
}

export async function startIntervalsStandIn() {
  const athletes = createDirectory<IntervalsData>(sampleIntervals);

  function exchange(form: URLSearchParams): Reply {
    const athlete = athletes.spend('code', form.get('code'));
    if (!athlete || !isOurClient(form.get('client_id'), form.get('client_secret'))) {
      return refusal(422, 'Invalid code');
    }
    return [
      200,
      {
        token_type: 'Bearer',
        access_token: athletes.issue('access', athlete.id),
        scope: athlete.data.scope ?? ALL_SCOPES,
        athlete: { id: `i${athlete.id}`, name: 'Sample athlete' },
      },
    ];
  }

  const server = await startProviderServer((call) => {
    if (call.route === 'GET /oauth/authorize') {
      return consentPage('Intervals.icu', call, athletes.issueCode());
    }
    if (call.route === 'POST /api/oauth/token') return exchange(formOf(call));

    const [user, key] = basicCredentials(call);
    const athlete = user === 'API_KEY' ? athletes.holderOf('key', key) : athletes.bearerOf(call);
    if (!athlete) return refusal(401, 'Unauthorized');
    if (call.route !== 'DELETE /api/v1/disconnect-app') return read(athlete.data, call);
    athlete.serials.access++;
    return [200];
  });

  return {
    ...server,
    signUp: (data: Partial<IntervalsData> = {}) =>
      athletes.signUp({ activities: [], events: [], wellness: [], ...data }),
    settings: {
      INTERVALS_URL: server.url,
      INTERVALS_CLIENT_ID: CLIENT.id,
      INTERVALS_CLIENT_SECRET: CLIENT.secret,
      INTERVALS_CALLS_PER_SECOND: '1000',
    },
  };
}

import { z } from 'zod';

import { chunks } from '@/core/collections';
import { addDays, spanEnding, type DateSpan } from '@/core/dates';
import { shaped, type ProviderRequest } from '@/server/connections/http';
import { fieldOf, originOf, records } from '@/server/connections/mapping';
import type { Batch, Finding, Reading } from '@/server/connections/provider';

import { listedActivity, mapActivity } from './activities';
import { mapWellness, WELLNESS_FIELDS } from './wellness';

export const SCOPES = ['ACTIVITY', 'WELLNESS', 'CALENDAR'] as const;

/** There is no feed of changes, so each sync reads this many days again. */
const OVERLAP_DAYS = 14;
const HISTORY_DAYS = 3653;
const ACTIVITIES_PER_CALL = 50;
const DAYS_PER_BATCH = 366;

const cursorSchema = z.object({
  /** Where the next sync starts to read. */
  recentFrom: z.string(),
  /** The activities seen since then. One that is gone next time has been deleted. */
  recentIds: z.array(z.string()),
  /** The older days that a first import has still to read. */
  wellnessLeft: z.object({ from: z.string(), to: z.string() }).nullable(),
  activitiesLeft: z.object({ from: z.string(), to: z.string() }).nullable(),
});

function athleteApi(athleteUrl: string, { send, deniedScopes, timeZone }: Reading) {
  async function list(
    scope: (typeof SCOPES)[number],
    path: string,
    params: ProviderRequest['params'],
  ) {
    if (deniedScopes.includes(scope)) return [];
    return shaped(records, await send({ url: `${athleteUrl}/${path}`, params }));
  }

  /** The planned workouts that these activities are paired with, by id. */
  async function plansOf(activities: unknown[]) {
    const dates = activities
      .filter((activity) => fieldOf(activity, 'paired_event_id'))
      .flatMap((activity) => listedActivity.safeParse(activity).data?.date ?? [])
      .sort();
    const [oldest, newest] = [dates[0], dates.at(-1)];
    // Without a pace range of 0, a single target comes back widened into a band.
    const query = { category: 'WORKOUT', resolve: true, paceRange: 0 };
    const events =
      oldest && newest ? await list('CALENDAR', 'events', { oldest, newest, ...query }) : [];
    return new Map(events.map((event) => [fieldOf(event, 'id'), event]));
  }

  return {
    wellness: ({ from, to }: DateSpan) =>
      list('WELLNESS', 'wellness', { oldest: from, newest: to, fields: WELLNESS_FIELDS }),

    /** A span's activities: those to fetch, newest first, and findings for those that cannot be. */
    async activitiesIn({ from, to }: DateSpan) {
      const all = await list('ACTIVITY', 'activities', {
        oldest: from,
        newest: `${to}T23:59:59`,
        fields: 'id,start_date_local,source',
      });
      const parsed = all.map((activity) => listedActivity.safeParse(activity).data);
      return {
        ids: parsed.flatMap((activity) => activity?.id ?? []),
        readable: parsed
          .flatMap((activity) => (activity && !activity.stub ? activity : []))
          .sort((a, b) => b.date.localeCompare(a.date)),
        skipped: all
          .filter((_activity, index) => parsed[index]?.stub ?? true)
          .flatMap((activity) => mapActivity(activity, undefined, timeZone)),
      };
    },

    /** The reply leaves out the ids that no longer exist. */
    async activities(ids: string[]): Promise<Finding[]> {
      const found = await list('ACTIVITY', `activities/${ids.join(',')}`, { intervals: true });
      const plans = await plansOf(found);
      const deletions = ids
        .filter((id) => !found.some((activity) => fieldOf(activity, 'id') === id))
        .map((id): Finding => ({
          kind: 'deletedWorkout',
          externalId: id,
          origin: originOf('activity', id),
        }));
      return found
        .flatMap((activity) =>
          mapActivity(activity, plans.get(fieldOf(activity, 'paired_event_id')), timeZone),
        )
        .concat(deletions);
    },
  };
}

/** Recent days come first, so that they show while a first import works back through the years. */
export async function* readIntervals(athleteUrl: string, reading: Reading): AsyncGenerator<Batch> {
  const api = athleteApi(athleteUrl, reading);
  const recentFrom = addDays(reading.today, -OVERLAP_DAYS);
  const history = spanEnding(addDays(recentFrom, -1), HISTORY_DAYS);
  let cursor = cursorSchema.safeParse(reading.cursor).data ?? {
    recentFrom,
    recentIds: [],
    wellnessLeft: history,
    activitiesLeft: history,
  };

  async function* wellnessIn(span: DateSpan) {
    for (const days of chunks(await api.wellness(span), DAYS_PER_BATCH)) {
      yield { findings: days.flatMap(mapWellness) };
    }
  }

  // The athlete's own time zone may be a day ahead of the app's.
  const recent = { from: cursor.recentFrom, to: addDays(reading.today, 1) };
  yield* wellnessIn(recent);

  const { ids, readable, skipped } = await api.activitiesIn(recent);
  // Asking for these by id tells a deleted activity from one that has left the span.
  const unlisted = cursor.recentIds.filter((id) => !ids.includes(id));
  for (const some of chunks([...readable.map(({ id }) => id), ...unlisted], ACTIVITIES_PER_CALL)) {
    yield { findings: await api.activities(some) };
  }
  cursor = { ...cursor, recentFrom, recentIds: ids };
  yield { findings: skipped, cursor };

  if (cursor.wellnessLeft) {
    yield* wellnessIn(cursor.wellnessLeft);
    cursor = { ...cursor, wellnessLeft: null };
    yield { findings: [], cursor };
  }

  if (cursor.activitiesLeft) {
    const { from, to } = cursor.activitiesLeft;
    const older = await api.activitiesIn({ from, to });
    yield { findings: older.skipped };
    for (const some of chunks(older.readable, ACTIVITIES_PER_CALL)) {
      const findings = await api.activities(some.map(({ id }) => id));
      const activitiesLeft = { from, to: some.at(-1)?.date ?? to };
      yield { findings, cursor: { ...cursor, activitiesLeft } };
    }
    yield { findings: [], cursor: { ...cursor, activitiesLeft: null } };
  }
}

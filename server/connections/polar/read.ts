import { setImmediate } from 'node:timers/promises';

import { z } from 'zod';

import { addDays } from '@/core/dates';
import { FitError, readFit } from '@/core/fit';
import type { Lap } from '@/core/schemas';
import { nullOn, shaped, type ProviderRequest, type Send } from '@/server/connections/http';
import { records } from '@/server/connections/mapping';
import type { Batch, Reading } from '@/server/connections/provider';

import { mapDailyActivity, mapExercise, mapNight, mapRecharge } from './mappers';

/** Polar keeps 365 days of steps, counted from a today that may not be the person's. */
const STEP_HISTORY_DAYS = 363;
const STEP_DAYS_PER_CALL = 28;
/** A watch can go this long without its phone and still have its steps counted. */
const OVERLAP_DAYS = 21;

const cursorSchema = z.object({
  stepsFrom: z.string(),
  /** The listed exercises whose FIT file has been read. */
  lapsRead: z.array(z.string()),
});

const nightsReply = z.object({ nights: records.default([]) }).nullable();
const rechargesReply = z.object({ recharges: records.default([]) }).nullable();

/** An exercise that was typed in has no file, and a broken file costs only its laps. */
async function fetchLaps(send: Send, url: string): Promise<Lap[] | undefined> {
  const file = await send({ url, responseType: 'arraybuffer' }).catch(nullOn(404));
  if (!(file instanceof Uint8Array)) return undefined;
  try {
    return (await readFit(file, { pause: setImmediate })).intervals;
  } catch (error) {
    if (error instanceof FitError) return undefined;
    throw error;
  }
}

/** Polar's lists are moving windows. What has left one was not deleted, so it stays. */
export async function* readPolar(api: string, reading: Reading): AsyncGenerator<Batch> {
  const { send, today } = reading;
  const get = (path: string, params?: ProviderRequest['params']) =>
    send({ url: `${api}/${path}`, params });
  const list = async (...request: Parameters<typeof get>) =>
    shaped(records, (await get(...request)) ?? []);

  const oldest = addDays(today, -STEP_HISTORY_DAYS);
  let cursor = cursorSchema.safeParse(reading.cursor).data ?? { stepsFrom: oldest, lapsRead: [] };

  const exercises = (await list('exercises', { zones: true })).flatMap(mapExercise);
  yield { findings: exercises };

  const nights = shaped(nightsReply, await get('users/sleep'))?.nights ?? [];
  yield { findings: nights.flatMap(mapNight) };

  const recharges = shaped(rechargesReply, await get('users/nightly-recharge'))?.recharges ?? [];
  yield { findings: recharges.flatMap(mapRecharge) };

  const overlapFrom = addDays(today, -OVERLAP_DAYS);
  for (let from = cursor.stepsFrom > oldest ? cursor.stepsFrom : oldest; from <= today;) {
    const next = addDays(from, STEP_DAYS_PER_CALL);
    const days = await list('users/activities', {
      from,
      to: next > today ? today : addDays(next, -1),
    });
    cursor = { ...cursor, stepsFrom: next < overlapFrom ? next : overlapFrom };
    yield { findings: days.flatMap(mapDailyActivity), cursor };
    from = next;
  }

  // Files come last and newest first, so one that keeps failing holds up as little as it can.
  const workouts = exercises
    .filter((found) => found.kind === 'workout')
    .sort((a, b) => b.workout.startAt - a.workout.startAt);
  const lapsRead = cursor.lapsRead.filter((id) =>
    workouts.some(({ workout }) => workout.externalId === id),
  );
  for (const { workout, ...found } of workouts) {
    if (lapsRead.includes(workout.externalId)) continue;
    const intervals = await fetchLaps(send, `${api}/exercises/${workout.externalId}/fit`);
    lapsRead.push(workout.externalId);
    yield {
      findings: [{ ...found, workout: { ...workout, intervals } }],
      cursor: { ...cursor, lapsRead },
    };
  }
}

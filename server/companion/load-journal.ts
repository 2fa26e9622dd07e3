import { sql } from 'drizzle-orm';

import { possibleToday, RECENT_TURNS, windowEnding } from '@/core/chat';
import type { CompanionJournal } from '@/core/companion';
import type { LocalDate } from '@/core/dates';
import type { Profile } from '@/core/schemas';
import type { ServerContext } from '@/server/context';
import { readRecords, selectRecords } from '@/server/sync';

/** Reads the window and no more, so the cost does not grow with the years. */
export async function loadJournal(
  { db, now }: ServerContext,
  { id, unitSystem }: Profile,
  deviceDate: LocalDate,
): Promise<CompanionJournal> {
  const today = possibleToday(deviceDate, now());
  const span = windowEnding(today);
  return {
    profileId: id,
    units: unitSystem,
    today,
    metrics: await readRecords(db, 'metric', id),
    entries: await readRecords(db, 'entry', id, span),
    events: await readRecords(db, 'event', id),
    habits: await readRecords(db, 'habit', id),
    checks: await readRecords(db, 'habitCheck', id, span),
    measurementTypes: await readRecords(db, 'measurementType', id),
    measurements: await readRecords(db, 'measurement', id, span),
    workouts: await readRecords(db, 'workout', id, span),
    targets: await readRecords(db, 'workoutTarget', id, span),
    messages: await selectRecords(
      db,
      'chatMessage',
      sql`profile_id = ${id} and date >= ${span.from} order by created_at desc limit ${RECENT_TURNS}`,
    ),
  };
}

import { addDays, localDateOf } from '@/core/dates';
import { nextReminders, type CheckDraft, type HabitDef } from '@/core/habits';
import type { Profile } from '@/core/schemas';
import { timeOfDayOf } from '@/core/times';
import { i18n } from '@/services/i18n';
import type { Journal } from '@/services/journal';

import type { PlannedNotification } from './types';

/** The name of the preference that says whether this device reminds a profile. On by default. */
export const REMINDERS_ON = 'remindersOn';

/** iOS keeps no more than this many pending notifications for an app. */
const MOST_PENDING = 64;

function wording(habit: HabitDef, profile: Profile, shared: boolean) {
  const locked = profile.pinHash !== null;
  return {
    title: locked ? i18n.t('reminders.notification.lockedTitle') : habit.name,
    body: shared
      ? i18n.t('reminders.notification.bodyFor', { name: profile.name })
      : i18n.t('reminders.notification.body'),
  };
}

/** The notifications that should be pending now, for all of the journal's profiles. */
export async function planNotifications(
  journal: Pick<Journal, 'read' | 'preference'>,
  now: number,
): Promise<PlannedNotification[]> {
  const today = localDateOf(now);
  const profiles = await journal.read('profile', '');
  const habits: HabitDef[] = [];
  const checks: CheckDraft[] = [];
  for (const { id } of profiles) {
    if (journal.preference(id, REMINDERS_ON) === false) continue;
    habits.push(...(await journal.read('habit', id)));
    // A device further east may already have ticked tomorrow.
    checks.push(...(await journal.read('habitCheck', id, { from: today, to: addDays(today, 1) })));
  }

  const clock = { date: today, time: timeOfDayOf(now) };
  return nextReminders(habits, checks, clock, MOST_PENDING).flatMap(({ habit, date, time }) => {
    const profile = profiles.find(({ id }) => id === habit.profileId);
    if (!profile) return [];
    const text = wording(habit, profile, profiles.length > 1);
    return { ...text, profileId: profile.id, habitId: habit.id, date, time };
  });
}

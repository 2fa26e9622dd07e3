import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';

import { localDateOf, monthOf } from '@/core/dates';
import type { AppServices } from '@/services/app-services';
import type { Journal } from '@/services/journal';
import type { DocumentCache } from '@/services/journal/documents';
import { PREFERENCES_KEY } from '@/services/journal/meta';
import { parseShardKey, PROFILES_KEY } from '@/services/journal/shards';

import { notifier } from './notifier';
import { planNotifications } from './plan';
import type { NotificationPermission } from './types';

export { REMINDERS_ON } from './plan';

export interface ReminderStatus {
  /** Null until the platform has said. */
  permission: NotificationPermission | null;
  /** The last attempt to set reminders failed. */
  failed: boolean;
}

export const reminderStatus = createStore<ReminderStatus>(() => ({
  permission: null,
  failed: false,
}));

let steps = Promise.resolve();

/** One at a time, so that an older plan never lands on top of a newer one. */
const inTurn = (step: () => Promise<void>) =>
  (steps = steps.then(step).then(
    () => reminderStatus.setState({ failed: false }),
    () => reminderStatus.setState({ failed: true }),
  ));

export const onReminderTap = notifier.onTap;

export const askForReminders = (): Promise<void> =>
  inTurn(async () => reminderStatus.setState({ permission: await notifier.askPermission() }));

export const clearReminders = (): Promise<void> =>
  inTurn(async () => {
    await notifier.replaceAll([]);
    await notifier.dismissExcept([]);
  });

/** Keeps the pending notifications in step with a journal, until the result is called. */
export function keepRemindersPlanned(
  journal: Journal,
  { now, presence }: Pick<AppServices, 'now' | 'presence'>,
): () => void {
  let stopped = false;
  const plan = () =>
    inTurn(async () => {
      const permission = await notifier.permission();
      reminderStatus.setState({ permission });
      if (stopped || permission === 'unsupported') return;
      const planned = permission === 'granted' ? await planNotifications(journal, now()) : [];
      await notifier.replaceAll(planned);
      await notifier.dismissExcept((await journal.read('profile', '')).map(({ id }) => id));
    });

  const firstMonth = monthOf(localDateOf(now()));
  const matters = (key: string) => {
    const { type, month = '' } = parseShardKey(key);
    if (type === 'habitCheck') return month >= firstMonth;
    return type === 'habit' || key === PROFILES_KEY || key === PREFERENCES_KEY;
  };
  const inputsIn = ({ values }: DocumentCache) =>
    Object.keys(values)
      .filter(matters)
      .map((key) => values[key]);

  const subscriptions = [
    journal.documents.watch(matters),
    journal.documents.cache.subscribe((cache, before) => {
      if (!shallow(inputsIn(cache), inputsIn(before))) void plan();
    }),
    reminderStatus.subscribe(({ permission }, before) => {
      if (before.permission === 'askable' && permission === 'granted') void plan();
    }),
    presence.onForeground((inForeground) => void (inForeground && plan())),
  ];
  void plan();

  return () => {
    stopped = true;
    subscriptions.forEach((end) => end());
  };
}

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { naturalId } from '@/core/records';
import { instantOf } from '@/core/times';
import { i18n } from '@/services/i18n';

import type { NotificationPermission, Notifier, PlannedNotification } from './types';

const CHANNEL = 'habits';

const permissionOf = ({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission =>
  granted ? 'granted' : canAskAgain ? 'askable' : 'blocked';

/** Android shows neither its permission prompt nor a notification without a channel. */
async function openChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('reminders.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** iOS follows the clock into a new time zone. Android takes an instant, set anew on each visit. */
function triggerOf({ date, time }: PlannedNotification): Notifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;
  const at = new Date(instantOf(date, time));
  if (Platform.OS === 'android') return { type: DATE, date: at, channelId: CHANNEL };
  return {
    type: CALENDAR,
    year: at.getFullYear(),
    month: at.getMonth() + 1,
    day: at.getDate(),
    hour: at.getHours(),
    minute: at.getMinutes(),
  };
}

/** The same for as long as a notification says the same at the same moment. */
const identifierOf = ({ habitId, date, time, title, body }: PlannedNotification) =>
  naturalId(habitId, instantOf(date, time), title, body);

const profileIdOf = ({ request }: Notifications.Notification) =>
  String(request.content.data?.profileId);

export const notifier: Notifier = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async askPermission() {
    await openChannel();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },

  async replaceAll(planned) {
    const missing = new Map(planned.map((wanted) => [identifierOf(wanted), wanted]));
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      const stillWanted = missing.delete(identifier);
      if (!stillWanted) await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    if (missing.size > 0) await openChannel();
    for (const [identifier, wanted] of missing) {
      const { title, body, profileId } = wanted;
      await Notifications.scheduleNotificationAsync({
        identifier,
        content: { title, body, sound: true, data: { profileId } },
        trigger: triggerOf(wanted),
      });
    }
  },

  async dismissExcept(profileIds) {
    for (const shown of await Notifications.getPresentedNotificationsAsync()) {
      if (profileIds.includes(profileIdOf(shown))) continue;
      await Notifications.dismissNotificationAsync(shown.request.identifier);
    }
  },

  onTap(listener) {
    // Without a handler, a reminder that falls due while the app is open is never shown.
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    const report = ({ notification }: Notifications.NotificationResponse) => {
      Notifications.clearLastNotificationResponse();
      listener(profileIdOf(notification));
    };
    const launchedBy = Notifications.getLastNotificationResponse();
    if (launchedBy) report(launchedBy);
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};

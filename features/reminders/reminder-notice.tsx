import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Badge } from '@/components/badge';
import { Notice } from '@/components/notice';
import { askForReminders, reminderStatus } from '@/services/reminders';

/** What keeps reminders from arriving, if anything. */
export const useReminderObstacle = () =>
  useStore(reminderStatus, ({ permission, failed }) => {
    if (failed) return 'failed';
    return permission === 'granted' ? null : permission;
  });

/** For a habit with a reminder time that this phone cannot deliver. */
export function ReminderBadge() {
  const { t } = useTranslation();
  const obstacle = useReminderObstacle();
  if (!obstacle || obstacle === 'unsupported') return null;
  return <Badge hue="caution" icon="warning" label={t('reminders.badge')} />;
}

/** Says why reminders will not arrive here, and offers the way to change that. */
export function ReminderNotice() {
  const { t } = useTranslation();
  const obstacle = useReminderObstacle();
  if (!obstacle) return null;
  const actions = {
    askable: { label: t('reminders.allow'), onPress: askForReminders },
    blocked: { label: t('reminders.openSettings'), onPress: openSettings },
    failed: undefined,
    unsupported: undefined,
  };
  return (
    <Notice
      kind={obstacle === 'unsupported' ? 'info' : 'caution'}
      title={t(`reminders.${obstacle}.title`)}
      text={t(`reminders.${obstacle}.text`)}
      action={actions[obstacle]}
    />
  );
}

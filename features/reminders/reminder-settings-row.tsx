import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, SwitchRow } from '@/components/list-row';
import { usePreference } from '@/hooks/use-preference';
import { REMINDERS_ON } from '@/services/reminders';

import { ReminderNotice, useReminderObstacle } from './reminder-notice';

export function ReminderSettingsRow() {
  const { t } = useTranslation();
  const [on, setOn] = usePreference(REMINDERS_ON, true);
  const row = { icon: 'notifications', hue: 'energy', title: t('reminders.title') } as const;

  if (useReminderObstacle() === 'unsupported') {
    return (
      <ListRow
        {...row}
        note={t('reminders.unsupported.title')}
        onPress={() => router.push('/habits')}
      />
    );
  }
  return (
    <>
      <SwitchRow {...row} note={t('reminders.note')} value={on} onChange={setOn} />
      {on && <ReminderNotice />}
    </>
  );
}

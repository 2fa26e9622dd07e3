import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/button';
import { Notice } from '@/components/notice';
import { goBack, NotFoundScreen, Screen } from '@/components/screen';
import { ConfirmSheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { addDays } from '@/core/dates';
import { archived, doneDates, habitStart, restored, type HabitDef } from '@/core/habits';
import { put, remove } from '@/core/records';
import { ReminderNotice } from '@/features/reminders';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { dateText } from '@/services/format';

import { HabitCalendar } from './habit-calendar';
import { scheduleText } from './habit-display';
import { HabitStats } from './habit-stats';
import { useHabits } from './use-habits';

function ArchiveButton({ habit }: { habit: HabitDef }) {
  const { t } = useTranslation();
  const save = useSave();
  const today = useToday();
  const archive = () =>
    save(async (read) => {
      const checks = await read('habitCheck', habit.profileId, { from: today, to: today });
      // A tick that was already given today goes on counting.
      const from = doneDates(habit, checks).has(today) ? addDays(today, 1) : today;
      return [put('habit', archived(habit, from))];
    });
  return (
    <Button variant="soft" icon="archive-outline" label={t('habits.archive')} onPress={archive} />
  );
}

export function HabitScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const save = useSave();
  const today = useToday();
  const habit = useHabits().find((candidate) => candidate.id === id);
  const [deletion, setDeletion] = useState<'asking' | 'underWay' | null>(null);
  if (!habit) return deletion === 'underWay' ? null : <NotFoundScreen />;

  const deleteWithChecks = async () => {
    setDeletion('underWay');
    const saved = await save(async (read) => {
      const checks = await read('habitCheck', habit.profileId);
      const own = checks.filter(({ habitId }) => habitId === habit.id);
      return [...own.map((check) => remove('habitCheck', check)), remove('habit', habit)];
    });
    if (saved) goBack();
    else setDeletion('asking');
  };

  return (
    <Screen
      title={habit.name}
      actions={
        habit.active && (
          <IconButton
            icon="create-outline"
            label={t('habits.form.editTitle')}
            onPress={() => router.push(`/habits/${habit.id}/edit`)}
          />
        )
      }
    >
      <Text tone="supporting">
        {t('habits.detail.since', {
          schedule: scheduleText(habit),
          date: dateText(habitStart(habit), 'withYear'),
        })}
      </Text>
      {!habit.active && (
        <Notice
          title={t('habits.archived')}
          text={t('habits.archivedText')}
          action={{
            label: t('habits.restore'),
            onPress: () => save([put('habit', restored(habit, today))]),
          }}
        />
      )}
      <HabitStats habit={habit} />
      <HabitCalendar habit={habit} />
      {habit.active && habit.reminderTime !== null && <ReminderNotice />}
      {habit.active && <ArchiveButton habit={habit} />}
      <Button
        variant="plain"
        hue="error"
        label={t('habits.delete')}
        onPress={() => setDeletion('asking')}
      />
      {deletion && (
        <ConfirmSheet
          title={t('habits.deleteTitle', { name: habit.name })}
          text={t('habits.deleteText')}
          confirmLabel={t('habits.deleteConfirm')}
          busy={deletion === 'underWay'}
          onConfirm={deleteWithChecks}
          onClose={() => setDeletion(null)}
        />
      )}
    </Screen>
  );
}

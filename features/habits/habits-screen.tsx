import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/add-button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { EmptyState } from '@/components/notice';
import { Screen } from '@/components/screen';
import type { HabitDef } from '@/core/habits';
import { ReminderNotice } from '@/features/reminders';
import { useToday } from '@/hooks/use-today';

import { scheduleText } from './habit-display';
import { StreakBadge } from './streak-badge';
import { useHabits } from './use-habits';

const addHabit = () => router.push('/habits/new');

function HabitList({ title, habits }: { title?: string; habits: readonly HabitDef[] }) {
  const today = useToday();
  if (habits.length === 0) return null;
  return (
    <Card title={title}>
      {habits.map((habit) => (
        <ListRow
          key={habit.id}
          title={habit.name}
          note={scheduleText(habit)}
          onPress={() => router.push(`/habits/${habit.id}`)}
          trailing={
            <>
              {habit.active && <StreakBadge habit={habit} date={today} />}
              <Icon name="chevron-forward" tone="supporting" size={18} />
            </>
          }
        />
      ))}
    </Card>
  );
}

export function HabitsScreen() {
  const { t } = useTranslation();
  const habits = useHabits();
  const current = habits.filter(({ active }) => active);

  return (
    <Screen
      title={t('habits.title')}
      actions={<AddButton label={t('habits.add')} onPress={addHabit} />}
    >
      {current.length === 0 && (
        <EmptyState
          title={t('habits.emptyTitle')}
          text={t('habits.emptyText')}
          action={{ label: t('habits.start'), onPress: addHabit }}
        />
      )}
      <HabitList habits={current} />
      {current.some(({ reminderTime }) => reminderTime !== null) && <ReminderNotice />}
      <HabitList title={t('habits.archived')} habits={habits.filter(({ active }) => !active)} />
    </Screen>
  );
}

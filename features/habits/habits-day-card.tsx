import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Tappable } from '@/components/tappable';
import { Text } from '@/components/text';
import { WhenLoaded } from '@/components/when-loaded';
import { RADIUS, SPACE } from '@/constants/theme';
import type { LocalDate } from '@/core/dates';
import { doneDates, isDue, type HabitDef } from '@/core/habits';
import { ReminderBadge } from '@/features/reminders';
import { useRecords } from '@/hooks/use-records';
import { themedStyles } from '@/hooks/use-theme';

import { StreakBadge } from './streak-badge';
import { useHabits } from './use-habits';
import { useToggleCheck } from './use-toggle-check';

const useStyles = themedStyles((theme) => ({
  card: { paddingVertical: SPACE.sm, gap: SPACE.xxs },
  check: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  box: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: theme.outline,
  },
  ticked: { borderColor: theme.hues.done.ink, backgroundColor: theme.hues.done.ink },
  name: { alignItems: 'flex-start' },
  open: { marginHorizontal: -SPACE.sm },
}));

function HabitCheckRow({ habit, date, done }: { habit: HabitDef; date: LocalDate; done: boolean }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const toggle = useToggleCheck(habit);
  return (
    <Row gap="xxs">
      <Tappable
        role="checkbox"
        aria-checked={done}
        aria-label={habit.name}
        onPress={() => toggle(date)}
        style={styles.check}
      >
        <View style={[styles.box, done && styles.ticked]}>
          {done && <Icon name="checkmark" tone="onInk" size={18} />}
        </View>
        <Column fill style={styles.name}>
          <Text variant="strong">{habit.name}</Text>
          {habit.reminderTime !== null && <ReminderBadge />}
        </Column>
      </Tappable>
      <StreakBadge habit={habit} date={date} />
      <IconButton
        plain
        icon="chevron-forward"
        tone="supporting"
        label={t('habits.open', { name: habit.name })}
        onPress={() => router.push(`/habits/${habit.id}`)}
        style={styles.open}
      />
    </Row>
  );
}

export function HabitsDayCard({ date }: { date: LocalDate }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const habits = useHabits();
  const checks = useRecords('habitCheck', { from: date, to: date });
  const due = habits.filter((habit) => isDue(habit, date));
  const none = habits.length === 0;

  return (
    <Card
      title={t('habits.title')}
      style={styles.card}
      action={
        <Button
          compact
          variant="soft"
          icon={none ? 'add' : undefined}
          label={t(none ? 'habits.add' : 'habits.all')}
          onPress={() => router.push(none ? '/habits/new' : '/habits')}
        />
      }
    >
      {due.length === 0 && (
        <Text variant="note" tone="supporting">
          {t(none ? 'habits.emptyText' : 'habits.noneDue')}
        </Text>
      )}
      <WhenLoaded read={checks}>
        {due.map((habit) => (
          <HabitCheckRow
            key={habit.id}
            habit={habit}
            date={date}
            done={doneDates(habit, checks.rows).has(date)}
          />
        ))}
      </WhenLoaded>
    </Card>
  );
}

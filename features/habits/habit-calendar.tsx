import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthCalendar, useWeekWide, type DayMark } from '@/components/calendar';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { WhenLoaded } from '@/components/when-loaded';
import { monthOf, type LocalDate } from '@/core/dates';
import { habitSeries, habitStart, isDue, type HabitDef } from '@/core/habits';
import { spanOfMonth } from '@/core/times';
import { useRecords } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';
import { showToast } from '@/services/toasts';

import { useToggleCheck } from './use-toggle-check';

export function HabitCalendar({ habit }: { habit: HabitDef }) {
  const { t } = useTranslation();
  const today = useToday();
  const weekWide = useWeekWide('holder');
  const toggle = useToggleCheck(habit);
  const [month, setMonth] = useState(monthOf(today));
  const span = spanOfMonth(month);
  const checks = useRecords('habitCheck', span);

  const done: DayMark = { hue: 'action', label: t('habits.detail.done'), filled: true };
  const missed: DayMark = { hue: 'slate', label: t('habits.detail.missed') };
  const days = checks.status === 'ready' ? [...habitSeries(habit, checks.rows, span, today)] : [];
  const select = (date: LocalDate) =>
    isDue(habit, date) ? toggle(date) : showToast({ text: t('habits.detail.notDue') });

  return (
    <Card style={weekWide}>
      {checks.status === 'failed' && <WhenLoaded read={checks}>{null}</WhenLoaded>}
      <MonthCalendar
        min={habitStart(habit)}
        max={today}
        marks={new Map(days.map(([date, value]) => [date, value ? done : missed]))}
        onMonthChange={setMonth}
        onSelect={select}
      />
      <Text variant="note" tone="supporting">
        {t('habits.detail.calendarKey')}
      </Text>
    </Card>
  );
}

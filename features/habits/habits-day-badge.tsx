import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import type { LocalDate } from '@/core/dates';
import { doneDates, isDue } from '@/core/habits';
import { useDayRecords, useRecords } from '@/hooks/use-records';

export function HabitsDayBadge({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const due = useRecords('habit').rows.filter((habit) => isDue(habit, date));
  const checks = useDayRecords('habitCheck', date, () => true);
  if (due.length === 0) return null;

  const done = due.filter((habit) => doneDates(habit, checks).has(date)).length;
  return (
    <Badge
      hue="done"
      icon="checkmark-circle"
      label={t('habits.doneOf', { done, count: due.length })}
    />
  );
}

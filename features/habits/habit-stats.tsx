import { useTranslation } from 'react-i18next';

import { StatTiles } from '@/components/stat-tiles';
import { WhenLoaded } from '@/components/when-loaded';
import { spanEnding } from '@/core/dates';
import { habitSeries, type HabitDef } from '@/core/habits';
import { useProfile } from '@/hooks/use-profile';
import { allLoaded, useRecords } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';
import { numberText } from '@/services/format';

import { shareText } from './habit-display';
import { useStreak } from './use-streak';

const RECENT_DAYS = 28;

export function HabitStats({ habit }: { habit: HabitDef }) {
  const { t } = useTranslation();
  const today = useToday();
  const { hideStreaks } = useProfile();
  const streak = useStreak(habit, today);
  const span = spanEnding(today, RECENT_DAYS);
  const checks = useRecords('habitCheck', span);

  const days = [...habitSeries(habit, checks.rows, span, today).values()];
  const done = days.filter(Boolean).length;
  const recent = {
    name: t('habits.detail.recent'),
    value: days.length > 0 ? shareText(done / days.length) : t('today.blank'),
    note: t('habits.detail.doneOfDue', { done, count: days.length }),
  };
  const inARow = {
    name: t('habits.detail.streak'),
    value: numberText(streak.length),
    note: t('habits.detail.inARow', { count: streak.length }),
  };
  return (
    <WhenLoaded read={allLoaded(streak, checks)}>
      <StatTiles stats={hideStreaks ? [recent] : [inARow, recent]} />
    </WhenLoaded>
  );
}

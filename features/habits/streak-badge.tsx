import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/badge';
import type { LocalDate } from '@/core/dates';
import type { HabitDef } from '@/core/habits';
import { useProfile } from '@/hooks/use-profile';
import { numberText } from '@/services/format';

import { useStreak } from './use-streak';

export function StreakBadge({ habit, date }: { habit: HabitDef; date: LocalDate }) {
  const { t } = useTranslation();
  const { hideStreaks } = useProfile();
  // Counting back through years must not hold up a change of day.
  const { length, status } = useStreak(habit, useDeferredValue(date));

  if (hideStreaks) return null;
  if (status === 'failed') {
    return <Badge hue="error" icon="alert-circle" label={t('habits.streakUnread')} />;
  }
  if (status === 'loading' || length === 0) return null;
  const days = numberText(length);
  return (
    <View accessible role="img" aria-label={t('habits.streakOf', { days })} testID="streak">
      <Badge hue="energy" icon="flame" label={days} />
    </View>
  );
}

import type { IconName } from '@/constants/theme';
import {
  lastTwoWeeks,
  MIN_TREND_DAYS,
  seriesWithin,
  weekOverWeek,
  type WeekChange,
} from '@/core/trends';
import type { Series } from '@/hooks/series';
import { numberText } from '@/services/format';
import { i18n } from '@/services/i18n';

import { lastComparedDay, type Period } from './period';

export interface ChangeText {
  icon: IconName;
  /** "Up 12.5%" */
  headline: string;
  /** "+35 min a day" */
  amount: string;
}

const ICONS = { up: 'arrow-up', down: 'arrow-down', steady: 'reorder-two' } as const;

export function changeText(
  { current, previous, changePct, steady }: WeekChange,
  format: Series['format'],
): ChangeText {
  const direction = current > previous ? 'up' : 'down';
  const size = format(Math.abs(current - previous));
  const amount =
    size === format(0)
      ? i18n.t('insight.weekly.same')
      : i18n.t(`insight.weekly.${direction}.amount`, { size });

  if (steady) return { icon: ICONS.steady, headline: i18n.t('insight.weekly.steady'), amount };
  if (changePct === null) {
    return {
      icon: ICONS[direction],
      headline: i18n.t(`insight.weekly.${direction}.fromZero`),
      amount: i18n.t('insight.weekly.toValue', { value: format(current) }),
    };
  }
  const percent = numberText(Math.abs(changePct));
  return {
    icon: ICONS[direction],
    headline: i18n.t(`insight.weekly.${direction}.percent`, { percent }),
    amount,
  };
}

/** A series' last two weeks in the period, and how they differ if that can be said. */
export function weeklySummary(series: Series, period: Period) {
  const end = lastComparedDay(series, period);
  const change = weekOverWeek(series.values, end, period.excluded);
  const loggedDays = seriesWithin(series.values, period.span).size;
  return {
    ...lastTwoWeeks(series.values, end, period.excluded),
    change: change && changeText(change, series.format),
    loggedDays,
    tooNew: !change && loggedDays < MIN_TREND_DAYS,
  };
}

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
import { unbroken } from './unbroken';

interface ChangeText {
  icon: IconName;
  /** "Up 12.5%" */
  headline: string;
  /** "(+35 min)", or nothing where the difference rounds to zero. */
  amount: string;
}

const ICONS = { up: 'arrow-up', down: 'arrow-down', steady: 'reorder-two' } as const;

function changeText(
  { current, previous, changePct, steady }: WeekChange,
  { format, kind }: Series,
): ChangeText {
  const direction = current > previous ? 'up' : 'down';
  const difference = Math.abs(current - previous);
  // A habit's mean is itself a percentage, so its difference is given in points.
  const size =
    kind === 'check'
      ? i18n.t('insight.weekly.points', { count: Math.round(100 * difference) })
      : format(difference);
  const amount =
    format(difference) === format(0)
      ? ''
      : i18n.t(`insight.weekly.${direction}.amount`, { size: unbroken(size) });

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
    change: change && changeText(change, series),
    loggedDays,
    tooNew: !change && loggedDays < MIN_TREND_DAYS,
  };
}

import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { TimeChart, type ChartBand, type ChartLine } from '@/components/chart';
import { ChoiceChips } from '@/components/chip';
import { SwitchRow } from '@/components/list-row';
import { EmptyState } from '@/components/notice';
import type { History } from '@/core/body';
import { isWithin, type DailySeries, type DateSpan, type LocalDate } from '@/core/dates';
import { eventSpanWithin } from '@/core/events';
import { RANGES, rangeSpan, seriesWithin, type Range } from '@/core/trends';
import { inUnit } from '@/core/units';
import { usePreference } from '@/hooks/use-preference';
import { useRecords } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';

import { amountText, quantityOf } from './body-text';
import type { BodyType } from './body-types';
import { goalText } from './goal-section';
import { useGoal, useIncludeSickDays } from './use-body-history';

type BodyRange = Range | 'all';

function spanOf(range: BodyRange, { readings }: History, today: LocalDate): DateSpan {
  const [first = today, last = today] = [readings[0]?.date, readings.at(-1)?.date];
  // After flying west, the last reading can be a day ahead.
  const span = rangeSpan(range === 'all' ? '4w' : range, last > today ? last : today);
  return range === 'all' && first < span.from ? { ...span, from: first } : span;
}

/** A target far from the readings would flatten them, so it is drawn only when it is near. */
function isNear(target: number, values: DailySeries): boolean {
  const sorted = [...values.values()].sort((a, b) => a - b);
  const [low = target, high = target] = [sorted[0], sorted.at(-1)];
  const reach = Math.max(high - low, 0.02 * Math.abs(high));
  return target >= low - reach && target <= high + reach;
}

export function HistoryChart({ type, history }: { type: BodyType; history: History }) {
  const { t } = useTranslation();
  const today = useToday();
  const { goal } = useGoal(type);
  const { rows: events } = useRecords('event');
  const [range, setRange] = usePreference<BodyRange>(`body.range.${type.id}`, '12w');
  const [includeSick, setIncludeSick] = useIncludeSickDays();

  const span = spanOf(range, history, today);
  const dots = seriesWithin(history.days, span);
  const bands = events.flatMap((event): ChartBand[] => {
    const days = event.type === 'illness' && eventSpanWithin(event, span);
    return days
      ? [{ ...days, label: t('body.chart.sick'), hue: 'caution', icon: 'thermometer' }]
      : [];
  });
  const target = goal && {
    value: inUnit({ value: goal.target, unit: goal.unit }, type.unit).value,
    label: goalText(type, goal),
  };

  const quantity = quantityOf(type);
  const describe = (date: LocalDate) => {
    const [first, ...later] = history.readings.filter((reading) => reading.date === date);
    if (!first) return { value: null };
    if (!dots.has(date)) return { value: null, note: t('body.chart.leftOut') };
    const note =
      later.length > 0 ? t('body.chart.firstOf', { total: later.length + 1 }) : undefined;
    return { value: amountText(type, first), note };
  };
  const trend = new Map(
    history.trend
      .filter(({ date }) => isWithin(date, span))
      .map(({ date, value }) => [date, value]),
  );
  const lines: ChartLine[] = [
    { ...quantity, name: t('body.chart.reading'), mark: 'dots', values: dots, describe },
    { ...quantity, name: t('body.trend'), mark: 'trend', values: trend },
  ];

  return (
    <Card>
      <ChoiceChips
        label={t('insight.range.label')}
        hue={type.hue}
        choices={[
          ...RANGES.map((value) => ({
            value,
            label: t(`insight.range.short.${value}`),
            spoken: t(`insight.range.long.${value}`),
          })),
          { value: 'all', label: t('body.chart.all'), spoken: t('body.chart.allTime') },
        ]}
        value={range}
        onChange={setRange}
      />
      {dots.size > 0 ? (
        <TimeChart
          sharedAxis
          span={span}
          lines={lines}
          bands={bands}
          target={target && isNear(target.value, dots) ? target : undefined}
        />
      ) : (
        <EmptyState
          title={t('body.chart.empty')}
          action={
            range === 'all'
              ? undefined
              : { label: t('body.chart.showAll'), onPress: () => setRange('all') }
          }
        />
      )}
      {(bands.length > 0 || includeSick) && (
        <SwitchRow
          title={t('body.chart.includeSick')}
          value={includeSick}
          onChange={setIncludeSick}
        />
      )}
    </Card>
  );
}

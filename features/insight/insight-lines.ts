import type { ChartBand, ChartLine, Dash, Quantity } from '@/components/chart';
import { addDays, type LocalDate } from '@/core/dates';
import type { JournalEvent } from '@/core/schemas';
import { AVERAGE_DAYS, movingAverage, seriesWithin, shiftSeries } from '@/core/trends';
import { EVENT_LOOKS } from '@/features/events';
import type { Series } from '@/hooks/series';
import { i18n } from '@/services/i18n';

import { lastComparedDay, type Period } from './period';

const DASHES: readonly Dash[] = ['solid', 'dashed', 'dotted'];

export const bandOf = ({ type, startDate, endDate, note }: JournalEvent): ChartBand => ({
  ...EVENT_LOOKS[type],
  from: startDate,
  to: endDate,
  label: i18n.t(`events.types.${type}`),
  detail: note || undefined,
});

export const quantityOf = ({ name, hue, kind, bounds, format, formatTick }: Series): Quantity => ({
  name,
  hue,
  format,
  formatTick,
  bounds: kind === 'check' ? { min: 0, max: 1 } : bounds,
  duration: kind === 'duration',
});

/** One day's value. A habit's mean is a share of days, but its day is done or missed. */
export const dayValueText = ({ kind, format }: Series, value: number): string =>
  kind === 'check' ? i18n.t(value > 0 ? 'insight.day.done' : 'insight.day.missed') : format(value);

export interface LineOptions {
  averaged: boolean;
  shiftedId: string | null;
}

function lineOf(series: Series, period: Period, { averaged, shiftedId }: LineOptions): ChartLine {
  const { span, today, excluded } = period;
  const shifted = series.id === shiftedId;
  const counted = seriesWithin(
    series.values,
    {
      from: addDays(span.from, -AVERAGE_DAYS),
      to: averaged ? lastComparedDay(series, period) : span.to,
    },
    excluded,
  );
  const drawn = averaged ? movingAverage(counted) : counted;

  /** However the line is drawn, the readout gives what was really logged. */
  function describe(dateOnChart: LocalDate) {
    const date = shifted ? addDays(dateOnChart, -1) : dateOnChart;
    const value = series.values.get(date);
    if (value === undefined) return { value: null };
    if (excluded.has(date)) return { value: null, note: i18n.t('insight.day.leftOut') };

    const average = averaged ? drawn.get(date) : undefined;
    const text = dayValueText(series, value);
    if (average !== undefined)
      return {
        value: text,
        note: i18n.t('insight.day.average', { value: series.format(average) }),
      };
    const running = series.unfinishedToday && date === today && series.kind !== 'check';
    return { value: text, note: running ? i18n.t('insight.day.soFar') : undefined };
  }

  return {
    ...quantityOf(series),
    name: shifted ? i18n.t('insight.day.dayBefore', { name: series.name }) : series.name,
    values: shifted ? shiftSeries(drawn, 1) : drawn,
    describe,
  };
}

export const linesOf = (
  chosen: readonly Series[],
  period: Period,
  options: LineOptions,
): ChartLine[] =>
  chosen.map((series, index) => ({ ...lineOf(series, period, options), dash: DASHES[index] }));

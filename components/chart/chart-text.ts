import dayjs from 'dayjs';

import { addDays, type LocalDate } from '@/core/dates';
import { dateText, numberText } from '@/services/format';
import { i18n } from '@/services/i18n';

import { ticksOf, type Axis } from './axis';
import type { ChartLine, Quantity } from './chart-types';
import type { Plot, PlottedBand, PlottedLine } from './plot';

const MAX_TICK_LENGTH = 8;
const MAX_DAYS_WITHOUT_YEAR = 200;

/** The labels of an axis from the top, with the unit where there is room for it. */
export function tickTexts(axis: Axis, { format, formatTick }: Quantity): string[] {
  const ticks = ticksOf(axis);
  const texts = ticks.map((tick) => (formatTick ?? format)(tick));
  return formatTick || texts.every((text) => text.length <= MAX_TICK_LENGTH)
    ? texts
    : ticks.map((tick) => numberText(tick, 3));
}

/** The first, the middle and the last day, or their months in a long span. */
export const dateTexts = ({ span, days }: Plot): string[] =>
  [span.from, addDays(span.from, Math.floor(days / 2)), span.to].map((date) =>
    days > MAX_DAYS_WITHOUT_YEAR
      ? dayjs(date).format(i18n.t('insight.chart.monthFormat'))
      : dateText(date),
  );

function describeLine(line: ChartLine, date: LocalDate) {
  if (line.describe) return line.describe(date);
  const value = line.values.get(date);
  return { value: value === undefined ? null : line.format(value), note: undefined };
}

export interface DayReading {
  day: number;
  date: LocalDate;
  lines: { line: PlottedLine; logged: boolean; value: string; note?: string }[];
  bands: PlottedBand[];
}

export function readDay(plot: Plot, day: number): DayReading {
  const date = addDays(plot.span.from, day);
  return {
    day,
    date,
    lines: plot.lines.map((line) => {
      const { value, note } = describeLine(line, date);
      return value === null
        ? { line, logged: false, value: note ?? i18n.t('insight.chart.notLogged') }
        : { line, logged: true, value, note };
    }),
    bands: plot.bands.filter(({ firstDay, lastDay }) => day >= firstDay && day <= lastDay),
  };
}

/** A day as a screen reader says it. */
export const spokenDay = ({ date, lines, bands }: DayReading): string =>
  [
    dateText(date, 'full'),
    ...lines.flatMap(({ line, value, note }) => [
      i18n.t('common.labelled', { label: line.name, value }),
      ...(note ? [note] : []),
    ]),
    ...bands.flatMap(({ label, detail }) => (detail ? [label, detail] : label)),
  ].join('. ');

function spokenLine({ name, samples, format }: PlottedLine): string {
  const values = samples.map(({ value }) => value);
  const latest = values.at(-1);
  if (latest === undefined) return i18n.t('insight.chart.emptyLine', { name });
  return i18n.t('insight.chart.line', {
    name,
    count: values.length,
    low: format(Math.min(...values)),
    high: format(Math.max(...values)),
    latest: format(latest),
  });
}

/** The whole chart as a screen reader says it. */
export const spokenSummary = ({ span, lines, target }: Plot): string =>
  [
    i18n.t('insight.chart.summary', {
      from: dateText(span.from, 'withYear'),
      to: dateText(span.to, 'withYear'),
    }),
    ...lines.map(spokenLine),
    ...(target ? [target.label] : []),
  ].join('. ');

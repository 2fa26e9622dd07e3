import { BODY_TYPES, firstOfEachDay, isBodyTypeKey, readingsByType } from '@/core/body';
import { groupBy } from '@/core/collections';
import type { DailySeries } from '@/core/dates';
import { habitSeries } from '@/core/habits';
import { builtInKeyOf, builtInMetric, dailySeries, metricsOf, shownUnit } from '@/core/metrics';
import { defaultUnit, dimensionOf, isUnit } from '@/core/units';
import { trainingSeries } from '@/core/workouts';

import type { JournalWindow } from './journal';
import { listed, measuresIn, minutes, number, percent, quoted } from './wording';

/** Something with a value per day, as the prompt names and writes it. */
export interface Topic {
  /** The id of the same series in Insight. */
  id: string;
  group: 'metric' | 'body' | 'habit' | 'training';
  name: string;
  /** The unit that `format` writes, where the person may have chosen it. */
  unit?: string;
  unfinishedToday: boolean;
  format: (value: number) => string;
  values: DailySeries;
}

function withUnit(typed: string | null, size = 1): Pick<Topic, 'unit' | 'format'> {
  // "in" would be found in "3 in a row".
  const name = typed?.trim() === 'in' ? 'inches' : typed?.trim();
  const unit = name ? quoted(name).slice(1, -1) : undefined;
  const format = (value: number) =>
    listed([number(value / size), unit], ' ').replace(/^(1 (?:drink|meal))s$/, '$1');
  return { unit, format };
}

function metricTopics({ profileId, metrics, entries, units }: JournalWindow): Topic[] {
  const byMetric = groupBy(entries, ({ metricId }) => metricId);
  return metricsOf(profileId, metrics).map((metric) => {
    const key = builtInKeyOf(metric);
    const shown = shownUnit(metric, units);
    return {
      id: `metric:${key ?? metric.id}`,
      group: 'metric',
      name: key ? builtInMetric(profileId, key).name : quoted(metric.name),
      unfinishedToday: metric.aggregation === 'sum',
      values: dailySeries(metric, byMetric.get(metric.id) ?? []),
      ...{
        duration: { format: minutes },
        scale: { format: (value: number) => `${number(value)}/${metric.scaleMax}` },
        number: withUnit(shown.name, shown.size),
      }[metric.kind],
    };
  });
}

function bodyTopics({ measurements, measurementTypes, units }: JournalWindow): Topic[] {
  function describe(type: string) {
    if (isBodyTypeKey(type)) {
      const name = type.replace('_', ' ').replace(/^./, (first) => first.toUpperCase());
      return { name, unit: defaultUnit(BODY_TYPES[type].dimension, units) };
    }
    const own = measurementTypes.find(({ id }) => id === type);
    if (!own) return null;
    const unit = isUnit(own.unit) ? defaultUnit(dimensionOf(own.unit), units) : own.unit;
    return { name: quoted(own.name), unit };
  }
  return [...readingsByType(measurements)].flatMap(([type, readings]): Topic | Topic[] => {
    const described = describe(type);
    if (!described) return [];
    return {
      id: `body:${type}`,
      group: 'body',
      name: described.name,
      unfinishedToday: false,
      values: firstOfEachDay(readings, described.unit),
      ...withUnit(described.unit),
    };
  });
}

const habitTopics = ({ habits, checks, span, today }: JournalWindow): Topic[] =>
  habits.map((habit) => ({
    id: `habit:${habit.id}`,
    group: 'habit',
    name: `Habit ${quoted(habit.name)}`,
    unfinishedToday: true,
    format: (share) => `${percent(100 * share)} done`,
    values: habitSeries(habit, checks, span, today),
  }));

function trainingTopics({ workouts, units }: JournalWindow): Topic[] {
  const series = trainingSeries(workouts);
  const shared = { group: 'training', unfinishedToday: true } as const;
  const { distance } = measuresIn(units);
  return [
    {
      ...shared,
      id: 'training:minutes',
      name: 'Training time',
      format: minutes,
      values: series.minutes,
    },
    {
      ...shared,
      id: 'training:distance',
      name: 'Training distance',
      format: distance,
      values: series.distanceM,
    },
  ];
}

/** Everything with a value in the window. */
export const topicsOf = (window: JournalWindow): Topic[] =>
  [metricTopics, bodyTopics, habitTopics, trainingTopics]
    .flatMap((topicsIn) => topicsIn(window))
    .filter(({ values }) => values.size > 0);

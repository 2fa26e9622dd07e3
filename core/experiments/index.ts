import {
  addDays,
  datesIn,
  daysBetween,
  spanEnding,
  type DailySeries,
  type DateSpan,
  type LocalDate,
} from '@/core/dates';
import type { MetricDef } from '@/core/metrics';
import type { Experiment } from '@/core/schemas';
import { roundTo } from '@/core/units';

export const BASELINE_DAYS = 14;
export const MIN_DAYS_PER_SIDE = 5;

export type ExperimentStatus = 'planned' | 'running' | 'completed' | 'abandoned';

type Schedule = Pick<Experiment, 'startDate' | 'days' | 'abandonedOn'>;
type Target = Pick<Experiment, 'operator' | 'target'>;

export const plannedSpan = ({ startDate, days }: Omit<Schedule, 'abandonedOn'>): DateSpan => ({
  from: startDate,
  to: addDays(startDate, days - 1),
});

export const baselineSpan = ({ startDate }: Schedule): DateSpan =>
  spanEnding(addDays(startDate, -1), BASELINE_DAYS);

/** It follows from the date, so it is right on every device without anything being written. */
export function experimentStatus(experiment: Schedule, today: LocalDate): ExperimentStatus {
  if (experiment.abandonedOn) return 'abandoned';
  if (today < experiment.startDate) return 'planned';
  return today > plannedSpan(experiment).to ? 'completed' : 'running';
}

/** How many of its days have begun, up to the one on which it was abandoned. */
export function daysElapsed(experiment: Schedule, today: LocalDate): number {
  const begun = daysBetween(experiment.startDate, experiment.abandonedOn ?? today) + 1;
  return Math.min(experiment.days, Math.max(0, begun));
}

/** The days that have begun, oldest first. */
export const elapsedDates = (experiment: Schedule, today: LocalDate): LocalDate[] =>
  datesIn(plannedSpan({ ...experiment, days: daysElapsed(experiment, today) }));

/** Whole minutes, whole numbers from 100 up, and otherwise one decimal. */
const asShown = (value: number, kind: MetricDef['kind']) =>
  roundTo(value, kind === 'duration' || Math.abs(value) >= 100 ? 0 : 1);

export function meetsTarget(
  { operator, target }: Target,
  kind: MetricDef['kind'],
  value: number,
): boolean {
  if (operator === 'eq') return asShown(value, kind) === asShown(target, kind);
  // Rounded because a day's sum, such as 0.1 + 0.2, can miss its target by a floating-point error.
  const excess = roundTo(value - target, 6);
  return operator === 'gte' ? excess >= 0 : excess <= 0;
}

export interface Adherence {
  elapsed: number;
  met: number;
  notLogged: number;
  /** Days met over days elapsed, from 0 to 1. */
  share: number;
}

export function adherence(
  experiment: Schedule & Target,
  kind: MetricDef['kind'],
  series: DailySeries,
  today: LocalDate,
): Adherence {
  const dates = elapsedDates(experiment, today);
  const values = dates.flatMap((date) => series.get(date) ?? []);
  const met = values.filter((value) => meetsTarget(experiment, kind, value)).length;
  return {
    elapsed: dates.length,
    met,
    notLogged: dates.length - values.length,
    share: met / dates.length || 0,
  };
}

export interface BeforeAndDuring {
  /** The logged days on each side. */
  days: { before: number; during: number };
  /** Null while either side has too few days. */
  means: { before: number; during: number } | null;
}

const mean = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length;

/** The outcome during the experiment against the two weeks before it. */
export function beforeAndDuring(
  experiment: Schedule,
  outcome: DailySeries,
  today: LocalDate,
  excluded: ReadonlySet<LocalDate>,
): BeforeAndDuring {
  const valuesOn = (dates: LocalDate[]) =>
    dates.flatMap((date) => (excluded.has(date) ? [] : (outcome.get(date) ?? [])));
  const before = valuesOn(datesIn(baselineSpan(experiment)));
  const during = valuesOn(elapsedDates(experiment, today));
  const enough = Math.min(before.length, during.length) >= MIN_DAYS_PER_SIDE;
  return {
    days: { before: before.length, during: during.length },
    means: enough ? { before: mean(before), during: mean(during) } : null,
  };
}

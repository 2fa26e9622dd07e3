import {
  addDays,
  datesIn,
  daysBetween,
  spanEnding,
  type DailySeries,
  type DateSpan,
  type LocalDate,
} from '@/core/dates';
import type { Experiment } from '@/core/schemas';
import { meanOf } from '@/core/trends';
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

const baselineSpan = ({ startDate }: Schedule): DateSpan =>
  spanEnding(addDays(startDate, -1), BASELINE_DAYS);

/** It follows from the date, so it is right on every device without anything being written. */
export function experimentStatus(experiment: Schedule, today: LocalDate): ExperimentStatus {
  if (experiment.abandonedOn) return 'abandoned';
  if (today < experiment.startDate) return 'planned';
  return today > plannedSpan(experiment).to ? 'completed' : 'running';
}

/** How many of its days have begun, up to the one on which it was abandoned. */
function daysElapsed(experiment: Schedule, today: LocalDate): number {
  const begun = daysBetween(experiment.startDate, experiment.abandonedOn ?? today) + 1;
  return Math.min(experiment.days, Math.max(0, begun));
}

/** The days before it and its own, which end early if it was abandoned. */
export const observedSpan = (experiment: Schedule): DateSpan => ({
  from: baselineSpan(experiment).from,
  to: addDays(experiment.startDate, daysElapsed(experiment, plannedSpan(experiment).to) - 1),
});

/** The days that have begun, oldest first. */
const elapsedDates = (experiment: Schedule, today: LocalDate): LocalDate[] =>
  datesIn(plannedSpan({ ...experiment, days: daysElapsed(experiment, today) }));

/** How the metric's values are written. Two are equal if they read the same. */
type Format = (value: number) => string;

export function meetsTarget({ operator, target }: Target, value: number, format: Format): boolean {
  if (operator === 'eq') return format(value) === format(target);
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
  series: DailySeries,
  today: LocalDate,
  format: Format,
): Adherence {
  const dates = elapsedDates(experiment, today);
  const values = dates.flatMap((date) => series.get(date) ?? []);
  const met = values.filter((value) => meetsTarget(experiment, value, format)).length;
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

const reportedMean = (values: number[]) =>
  values.length < MIN_DAYS_PER_SIDE ? null : meanOf(values);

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
  const [meanBefore, meanDuring] = [reportedMean(before), reportedMean(during)];
  return {
    days: { before: before.length, during: during.length },
    means:
      meanBefore === null || meanDuring === null
        ? null
        : { before: meanBefore, during: meanDuring },
  };
}

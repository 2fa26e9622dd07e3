import type { LocalDate } from '@/core/dates';
import { naturalId, put, remove, type Edit } from '@/core/records';

import type { MetricDef } from './built-ins';
import { dayValue } from './day-value';
import { dayEntry, type EntryDraft } from './entries';

/** One metric on one day, with its entries from every source. */
export interface MetricDay {
  metric: MetricDef;
  date: LocalDate;
  entries: readonly EntryDraft[];
}

const manualEntry = ({ metric, date }: MetricDay, value: number | null) =>
  dayEntry({ profileId: metric.profileId, metricId: metric.id, date, source: 'manual' }, value);

const manualValues = ({ entries }: MetricDay) =>
  entries.filter(({ source, value }) => source === 'manual' && value !== null);

/** Removes what the person logged, which brings back a synced value. Emotions stay. */
export const clearValue = (day: MetricDay): Edit[] =>
  manualValues(day).map((entry) => remove('entry', entry));

/** Replaces all that the person logged that day with one value. */
export function setValue(day: MetricDay, value: number): Edit[] {
  const entry = manualEntry(day, value);
  return [...clearValue(day).filter(({ row }) => row.id !== entry.id), put('entry', entry)];
}

/** The place of a synced total that was carried over: after a typed total, before any addition. */
const CARRIED = 1;

interface Fresh {
  id: string;
  now: number;
}

/** An addition is a row of its own, so that those from two devices both count. */
export function additionTo(day: MetricDay, value: number, { id, now }: Fresh): EntryDraft {
  const sortKey = Math.max(
    now,
    CARRIED + 1,
    ...manualValues(day).map((entry) => entry.sortKey + 1),
  );
  return { ...manualEntry(day, value), id, sortKey };
}

export function addValue(day: MetricDay, value: number, fresh: Fresh): Edit[] {
  const addition = put('entry', additionTo(day, value, fresh));
  const shown = dayValue(day.metric, day.entries);
  // A manual row hides a synced total, so that total is carried over and the number only goes up.
  const carried = shown && shown.source !== 'manual' && day.metric.aggregation === 'sum';
  return carried
    ? [put('entry', { ...manualEntry(day, shown.value), sortKey: CARRIED }), addition]
    : [addition];
}

export const lastAddition = (day: MetricDay): EntryDraft | undefined =>
  manualValues(day)
    .filter(({ sortKey }) => sortKey > CARRIED)
    .sort((a, b) => a.sortKey - b.sortKey)
    .at(-1);

/** A carried total goes with the last addition to it, so that the day follows its source again. */
export function removeLastAddition(day: MetricDay): Edit[] {
  const addition = lastAddition(day);
  if (!addition) return [];
  const isLast = manualValues(day).every(
    (entry) => entry === addition || entry.sortKey === CARRIED,
  );
  return isLast ? clearValue(day) : [remove('entry', addition)];
}

export const emotionsOf = (entries: readonly EntryDraft[]): string[] => [
  ...new Set(entries.flatMap(({ emotions }) => emotions ?? [])),
];

/** Emotions have a row of their own, so that naming one logs no rating and overwrites none. */
export function toggleEmotion(day: MetricDay, emotion: string): Edit[] {
  const holders = day.entries.filter(({ emotions }) => emotions?.includes(emotion));
  if (holders.length === 0) {
    const id = naturalId(day.metric.profileId, 'emotions', day.date);
    const others = emotionsOf(day.entries.filter((entry) => entry.id === id));
    return [put('entry', { ...manualEntry(day, null), id, emotions: [...others, emotion] })];
  }
  return holders.map((entry) => {
    const emotions = emotionsOf([entry]).filter((other) => other !== emotion);
    const empty = emotions.length === 0 && entry.value === null;
    return empty ? remove('entry', entry) : put('entry', { ...entry, emotions });
  });
}

/** The edits that take a day back to how it was before `edits`. */
export const reversalOf = ({ entries }: MetricDay, edits: readonly Edit[]): Edit[] =>
  edits.map(({ row }) => {
    const before = entries.find(({ id }) => id === row.id);
    return before ? put('entry', before) : remove('entry', row);
  });

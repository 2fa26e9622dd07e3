import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  addValue,
  builtInMetric,
  clearValue,
  dailySeries,
  dayEntry,
  dayValue,
  emotionsOf,
  removeLastAddition,
  reversalOf,
  setValue,
  toggleEmotion,
  type BuiltInKey,
  type EntryDraft,
  type MetricDay,
} from '@/core/metrics';
import type { Edit } from '@/core/records';
import type { Source } from '@/core/schemas';

type Change = (day: MetricDay) => Edit[];

function dayOf(
  key: BuiltInKey,
  values: Partial<Record<Source, number>> = {},
  date = '2026-06-10',
): MetricDay {
  const metric = builtInMetric('alex', key);
  const entries = Object.entries(values).map(([source, value]) =>
    dayEntry({ profileId: 'alex', metricId: metric.id, date, source: source as Source }, value),
  );
  return { metric, date, entries };
}

function saved(day: MetricDay, edits: Edit[]): MetricDay {
  const rows = new Map(day.entries.map((entry) => [entry.id, entry]));
  for (const {
    row: { deleted, ...row },
  } of edits) {
    if (deleted) rows.delete(row.id);
    else rows.set(row.id, row as EntryDraft);
  }
  return { ...day, entries: [...rows.values()] };
}

const after = (day: MetricDay, ...changes: Change[]) =>
  changes.reduce((current, change) => saved(current, change(current)), day);
const shown = ({ metric, entries }: MetricDay) => dayValue(metric, entries);

let additions = 0;
const add =
  (value: number): Change =>
  (day) =>
    addValue(day, value, { id: `added-${additions++}`, now: 1000 });
const set =
  (value: number): Change =>
  (day) =>
    setValue(day, value);
const feel =
  (emotion: string): Change =>
  (day) =>
    toggleEmotion(day, emotion);

test('additions from two devices both count, and a typed total replaces them', () => {
  const blank = dayOf('water');
  const merged = saved(blank, [...add(250)(blank), ...add(250)(blank)]);
  expect(shown(merged)?.value).toBe(500);
  expect(after(merged, set(1800)).entries).toEqual(dayOf('water', { manual: 1800 }).entries);
});

test('a typed value wins over a synced one, which clearing brings back', () => {
  const typed = after(dayOf('sleep', { health_platform: 408 }), set(450));
  expect(shown(typed)).toEqual({ value: 450, source: 'manual' });
  expect(shown(after(typed, clearValue))).toEqual({ value: 408, source: 'health_platform' });
});

test('adding to a synced total raises it, and two devices carry it over only once', () => {
  const synced = dayOf('water', { file_import: 1000 });
  expect(shown(after(synced, add(250), add(250)))?.value).toBe(1500);
  expect(shown(saved(synced, [...add(250)(synced), ...add(250)(synced)]))?.value).toBe(1500);
});

test('taking every addition back lets a synced total show again', () => {
  const raised = after(dayOf('water', { health_platform: 1000 }), add(250), add(250));
  expect(shown(after(raised, removeLastAddition))).toEqual({ value: 1250, source: 'manual' });
  expect(shown(after(raised, removeLastAddition, removeLastAddition))).toEqual({
    value: 1000,
    source: 'health_platform',
  });
});

test('one source counts, never a sum of them', () => {
  const platforms = { activity_platform: 1, training_platform: 2 };
  expect(shown(dayOf('steps', platforms))?.value).toBe(2);
  expect(shown(dayOf('steps', { ...platforms, health_platform: 3 }))?.value).toBe(3);
  expect(shown(dayOf('steps', { health_platform: 3, file_import: 4 }))?.value).toBe(4);
});

test('the last addition is the one taken back, even within one millisecond', () => {
  expect(shown(after(dayOf('water'), add(500), add(250), removeLastAddition))?.value).toBe(500);
});

test('several values are averaged, or the latest stands', () => {
  expect(shown(after(dayOf('mood'), set(2), add(5)))?.value).toBe(3.5);
  expect(shown(after(dayOf('sleep'), add(400), add(300)))?.value).toBe(300);
});

test('emotions log no rating, and outlive a cleared one', () => {
  const named = after(dayOf('mood'), feel('calm'), feel('tired'));
  expect(shown(named)).toBeNull();
  expect(emotionsOf(after(named, set(4), clearValue).entries)).toEqual(['calm', 'tired']);
  expect(after(named, feel('calm'), feel('tired')).entries).toEqual([]);
});

test('a series has a real zero, and nothing for a blank day or another metric', () => {
  const days = [
    dayOf('alcohol', { manual: 4 }, '2026-06-03'),
    dayOf('water', { manual: 250 }, '2026-06-02'),
    dayOf('alcohol', { manual: 0 }, '2026-06-01'),
  ];
  const series = dailySeries(
    builtInMetric('alex', 'alcohol'),
    days.flatMap(({ entries }) => entries),
  );
  expect([...series]).toEqual([
    ['2026-06-01', 0],
    ['2026-06-03', 4],
  ]);
});

test('every change can be reversed', () => {
  const change = fc.constantFrom(
    add(250),
    set(0),
    set(900),
    feel('calm'),
    clearValue,
    removeLastAddition,
  );
  fc.assert(
    fc.property(fc.array(change), change, (earlier, last) => {
      const before = after(dayOf('water', { health_platform: 700 }), ...earlier);
      const edits = last(before);
      const undone = saved(saved(before, edits), reversalOf(before, edits));
      expect(new Set(undone.entries)).toEqual(new Set(before.entries));
    }),
    { seed: 1 },
  );
});

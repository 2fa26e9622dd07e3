import { useState } from 'react';

import type { LocalDate } from '@/core/dates';
import {
  addValue,
  reversalOf,
  setValue,
  type EntryDraft,
  type MetricDay,
  type MetricDef,
} from '@/core/metrics';
import type { Edit } from '@/core/records';
import { useDayRecords } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useServices } from '@/hooks/use-services';
import { tick } from '@/services/haptics';

type Change = (day: MetricDay) => Edit[];

/** Each resolves to whether the change was saved. */
export interface DayEditor {
  apply: (change: Change) => Promise<boolean>;
  set: (value: number) => Promise<boolean>;
  add: (value: number) => Promise<boolean>;
}

interface Step {
  date: LocalDate;
  reversal: Edit[];
}

function useDayEditor(
  metric: MetricDef,
  date: LocalDate,
  hasSynced: boolean,
  onSaved: (step: Step) => void,
): DayEditor {
  const save = useSave();
  const { now, newId } = useServices();

  const commit = async (change: Change, needsEntries: boolean) => {
    tick();
    const reversal: Edit[] = [];
    const editsFrom = (rows: readonly EntryDraft[]) => {
      const day = { metric, date, entries: rows.filter(({ metricId }) => metricId === metric.id) };
      const edits = change(day);
      reversal.push(...reversalOf(day, edits));
      return edits;
    };
    // Entries are read from storage, which is ahead of the screen when taps come quickly.
    const saved = await save(
      needsEntries
        ? (read) => read('entry', metric.profileId, { from: date, to: date }).then(editsFrom)
        : editsFrom([]),
    );
    if (saved && reversal.length > 0) onSaved({ date, reversal });
    return saved;
  };
  return {
    apply: (change) => commit(change, true),
    set: (value) => commit((day) => setValue(day, value), true),
    // An addition depends on other rows only to carry a synced total over, and is quicker without.
    add: (value) => commit((day) => addValue(day, value, { id: newId(), now: now() }), hasSynced),
  };
}

/** One metric's day and the ways to change it. `undo` is there while there is a step to take back. */
export function useMetricDay(metric: MetricDef, date: LocalDate) {
  const save = useSave();
  const entries = useDayRecords('entry', date, ({ metricId }) => metricId === metric.id);
  const [steps, setSteps] = useState<readonly Step[]>([]);
  const hasSynced = entries.some(({ source }) => source !== 'manual');
  const editor = useDayEditor(metric, date, hasSynced, (step) =>
    setSteps((earlier) => [...earlier, step]),
  );

  const last = steps.findLast((step) => step.date === date);
  const undo =
    last &&
    (async () => {
      if (await save(last.reversal)) setSteps((all) => all.filter((step) => step !== last));
    });
  const day: MetricDay = { metric, date, entries };
  return { day, editor, undo };
}

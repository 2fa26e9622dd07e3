import { startTransition, useOptimistic, useState } from 'react';

import type { LocalDate } from '@/core/dates';
import {
  addValue,
  reversalOf,
  setValue,
  withEdits,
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

interface Addition {
  id: string;
  now: number;
  date: LocalDate;
  value: number;
}

function useDayEditor(
  metric: MetricDef,
  date: LocalDate,
  onAdding: (addition: Addition) => void,
  onSaved: (step: Step) => void,
): DayEditor {
  const save = useSave();
  const { now, newId } = useServices();

  const apply = async (change: Change) => {
    tick();
    const reversal: Edit[] = [];
    const saved = await save(async (read) => {
      // Entries are read from storage, which is ahead of the screen when taps come quickly.
      const rows = await read('entry', metric.profileId, { from: date, to: date });
      const day = { metric, date, entries: rows.filter(({ metricId }) => metricId === metric.id) };
      const edits = change(day);
      reversal.push(...reversalOf(day, edits));
      return edits;
    });
    if (saved && reversal.length > 0) onSaved({ date, reversal });
    return saved;
  };
  return {
    apply,
    set: (value) => apply((day) => setValue(day, value)),
    add(value) {
      const addition = { id: newId(), now: now(), date, value };
      const saving = apply((day) => addValue(day, value, addition));
      startTransition(async () => {
        onAdding(addition);
        await saving;
      });
      return saving;
    },
  };
}

/** Additions come in quick runs, so each shows at once. It goes again if it cannot be saved. */
function useEntries(metric: MetricDef, date: LocalDate) {
  return useOptimistic<readonly EntryDraft[], Addition>(
    useDayRecords('entry', date, ({ metricId }) => metricId === metric.id),
    (entries, addition) =>
      addition.date !== date || entries.some(({ id }) => id === addition.id)
        ? entries
        : withEdits(entries, addValue({ metric, date, entries }, addition.value, addition)),
  );
}

/** One metric's day and the ways to change it. `undo` is there while there is a step to take back. */
export function useMetricDay(metric: MetricDef, date: LocalDate) {
  const save = useSave();
  const [entries, showAddition] = useEntries(metric, date);
  const [steps, setSteps] = useState<readonly Step[]>([]);
  const editor = useDayEditor(metric, date, showAddition, (step) =>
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

import { useState } from 'react';

import type { LocalDate } from '@/core/dates';
import { addValue, reversalOf, setValue, type MetricDay, type MetricDef } from '@/core/metrics';
import type { Edit } from '@/core/records';
import { useDayRecords } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useServices } from '@/hooks/use-services';
import { tick } from '@/services/haptics';

/** Each resolves to whether the change was saved. */
export interface DayEditor {
  apply: (change: (day: MetricDay) => Edit[]) => Promise<boolean>;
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
  onSaved: (step: Step) => void,
): DayEditor {
  const save = useSave();
  const { now, newId } = useServices();

  const apply: DayEditor['apply'] = async (change) => {
    tick();
    const reversal: Edit[] = [];
    // Worked out from the stored rows, which are ahead of the screen when taps come quickly.
    const saved = await save(async (read) => {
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
    add: (value) => apply((day) => addValue(day, value, { id: newId(), now: now() })),
  };
}

/** One metric's day and the ways to change it. `undo` is there while there is a step to take back. */
export function useMetricDay(metric: MetricDef, date: LocalDate) {
  const save = useSave();
  const entries = useDayRecords('entry', date, ({ metricId }) => metricId === metric.id);
  const [steps, setSteps] = useState<readonly Step[]>([]);
  const editor = useDayEditor(metric, date, (step) => setSteps((earlier) => [...earlier, step]));

  const last = steps.findLast((step) => step.date === date);
  const undo =
    last &&
    (async () => {
      if (await save(last.reversal)) setSteps((all) => all.filter((step) => step !== last));
    });
  const day: MetricDay = { metric, date, entries };
  return { day, editor, undo };
}

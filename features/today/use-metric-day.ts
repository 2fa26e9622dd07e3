import { startTransition, useOptimistic } from 'react';

import type { LocalDate } from '@/core/dates';
import {
  additionTo,
  addValue,
  reversalOf,
  setValue,
  type EntryDraft,
  type MetricDay,
  type MetricDef,
} from '@/core/metrics';
import { put, remove, type Edit } from '@/core/records';
import { useDayRecords } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useServices } from '@/hooks/use-services';
import { useSession } from '@/hooks/use-session';
import { tick } from '@/services/haptics';
import { sayNotSaved } from '@/services/toasts';

import { useUndoSteps, type Step } from './use-undo-steps';

type Change = (day: MetricDay) => Edit[];

/** Each resolves to whether the change was saved. */
export interface DayEditor {
  apply: (change: Change) => Promise<boolean>;
  set: (value: number) => Promise<boolean>;
  add: (value: number) => Promise<boolean>;
}

function useDayEditor(
  metric: MetricDef,
  date: LocalDate,
  showEarly: ((addition: EntryDraft) => void) | null,
  onSaved: (step: Step) => void,
): DayEditor {
  const save = useSave();
  const { journal } = useSession();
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

  // Additions come in quick runs, so each shows at once. It goes again if it cannot be saved.
  const addAtOnce = (addition: EntryDraft) => {
    tick();
    const saving = journal.add(put('entry', addition)).then(() => {
      onSaved({ date, reversal: [remove('entry', addition)] });
      return true;
    }, sayNotSaved);
    startTransition(async () => {
      showEarly?.(addition);
      await saving;
    });
    return saving.then(Boolean);
  };

  return {
    apply,
    set: (value) => apply((day) => setValue(day, value)),
    add(value) {
      const fresh = { id: newId(), now: now() };
      return showEarly
        ? addAtOnce(additionTo({ metric, date, entries: [] }, value, fresh))
        : apply((day) => addValue(day, value, fresh));
    },
  };
}

const withAddition = (entries: readonly EntryDraft[], addition: EntryDraft) =>
  entries.some(({ id }) => id === addition.id) ? entries : [...entries, addition];

/** One metric's day and the ways to change it. */
export function useMetricDay(metric: MetricDef, date: LocalDate) {
  const stored = useDayRecords('entry', date, ({ metricId }) => metricId === metric.id);
  const [shown, showEarly] = useOptimistic<readonly EntryDraft[], EntryDraft>(stored, withAddition);
  const { remember, undo } = useUndoSteps(date);
  // A synced total is carried into the first addition, which therefore needs the stored entries.
  const hasSynced = stored.some(({ source }) => source !== 'manual');
  const editor = useDayEditor(metric, date, hasSynced ? null : showEarly, remember);

  const day: MetricDay = { metric, date, entries: shown.filter((entry) => entry.date === date) };
  return { day, editor, undo };
}

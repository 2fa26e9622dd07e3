import { useState } from 'react';
import { createStore, useStore } from 'zustand';

import type { LocalDate } from '@/core/dates';
import type { Edit } from '@/core/records';
import { useSave } from '@/hooks/use-save';

export interface Step {
  date: LocalDate;
  reversal: Edit[];
}

/** Saved changes that can be taken back. `undo` is there while a day has one. */
export function useUndoSteps(date: LocalDate) {
  const save = useSave();
  const [steps] = useState(() => createStore<readonly Step[]>(() => []));
  const isOfDay = (step: Step) => step.date === date;
  const canUndo = useStore(steps, (all) => all.some(isOfDay));

  const undo = async () => {
    const undone: Step[] = [];
    // The step is chosen when this write's turn comes, by when the taps before it are saved.
    const saved = await save(async () => {
      undone.push(...steps.getState().filter(isOfDay).slice(-1));
      return undone.flatMap(({ reversal }) => reversal);
    });
    if (saved) steps.setState((all) => all.filter((step) => !undone.includes(step)), true);
  };
  const remember = (step: Step) => steps.setState((all) => [...all, step], true);
  return { remember, undo: canUndo ? undo : undefined };
}

import { useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { LocalDate } from '@/core/dates';
import { rangeSpan, type Range } from '@/core/trends';
import { usePreference } from '@/hooks/use-preference';
import { useToday } from '@/hooks/use-today';

import { lastDayOf, useLoggedMonths } from './use-logged-months';

/** What the device remembers for the profile. */
interface Remembered {
  /** Empty until the person has chosen. */
  seriesIds: readonly string[];
  /** Null until the person has chosen. */
  range: Range | null;
  /** The ranges that are drawn as a 7-day average. */
  averaged: readonly Range[];
}

/** What starts afresh at each launch. */
interface Passing {
  /** The period's last day. Null follows today. */
  end: LocalDate | null;
  includeSickDays: boolean;
  /** The series that is drawn a day later, to show a next-day reading. */
  shiftedId: string | null;
}

export type InsightView = Remembered & Passing & { range: Range };
export type ChangeView = (change: Partial<InsightView>) => void;

// A year of daily values is a thicket, so that range starts out averaged.
const FIRST_VISIT: Remembered = { seriesIds: [], range: null, averaged: ['1y'] };
const LAUNCH: Passing = { end: null, includeSickDays: false, shiftedId: null };

/** Storage hands back a copy of the ids, which must not count as a change and redraw the chart. */
function useSameIds(ids: readonly string[]): readonly string[] {
  const text = ids.join();
  return useMemo(() => text.split(',').filter(Boolean), [text]);
}

/** Four weeks are too few to show most patterns, so a comparison takes twelve if there are more. */
function useFirstRange(seriesCount: number): Range {
  const [firstMonth] = useLoggedMonths();
  const { from } = rangeSpan('4w', useToday());
  return seriesCount > 1 && firstMonth && lastDayOf(firstMonth) < from ? '12w' : '4w';
}

export function useInsightView(): [InsightView, ChangeView] {
  const [remembered, remember] = usePreference('insight', FIRST_VISIT);
  const [passing, setPassing] = useState(LAUNCH);
  const chosenIds = useSameIds(remembered.seriesIds);
  const firstRange = useFirstRange(chosenIds.length);
  const view = {
    ...remembered,
    ...passing,
    seriesIds: chosenIds,
    range: remembered.range ?? firstRange,
  };

  // It keeps its identity, or every card that can change the view would be drawn again with it.
  const change = useLatestCallback<ChangeView>((changed) => {
    const { seriesIds, range, averaged, ...rest } = { ...remembered, ...passing, ...changed };
    setPassing(changed.seriesIds ? { ...rest, shiftedId: null } : rest);
    if (Object.keys(changed).some((key) => key in FIRST_VISIT))
      remember({ seriesIds, range, averaged });
  });
  return [view, change];
}

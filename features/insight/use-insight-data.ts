import { useMemo, useState } from 'react';

import { addDays, isWithin, spanEnding, type DateSpan, type LocalDate } from '@/core/dates';
import { sickDays } from '@/core/events';
import { AVERAGE_DAYS, lastTwoWeeks, RANGE_DAYS, rangeSpan, type Range } from '@/core/trends';
import { useRecords } from '@/hooks/use-records';
import { useSettled } from '@/hooks/use-settled';
import { useToday } from '@/hooks/use-today';

import type { Period } from './period';
import { useAllSeries } from './use-all-series';
import type { InsightView } from './use-insight-view';

function usePeriod(range: Range, end: LocalDate, includeSickDays: boolean): Period {
  const today = useToday();
  const events = useRecords('event').rows;
  // The weekly change steps back over an illness, which can take it out of the period.
  const excluded = sickDays(includeSickDays ? [] : events, spanEnding(end, 2 * RANGE_DAYS['1y']));
  return { span: rangeSpan(range, end), today, excluded };
}

/** The period, and the days before it that its averages and weekly changes draw on. */
function spanToRead({ span, excluded }: Period): DateSpan {
  const forAverages = addDays(span.from, -AVERAGE_DAYS);
  const forWeeks = lastTwoWeeks(new Map(), addDays(span.to, -1), excluded).previous.span.from;
  return { from: forAverages < forWeeks ? forAverages : forWeeks, to: span.to };
}

const covers = (outer: DateSpan, inner: DateSpan) =>
  outer.from <= inner.from && outer.to >= inner.to;

/** Equal spans become the same object, so that their series are not worked out again. */
function useSeriesBetween(from: LocalDate, to: LocalDate) {
  return useAllSeries({ from, to });
}

/**
 * Every series for the period on show, and for the year that is scanned for patterns. The year is
 * read only once the chart is up, and from then on it serves the longer ranges too.
 */
export function useInsightData({ range, end, includeSickDays }: InsightView) {
  const today = useToday();
  const period = usePeriod(range, end ?? today, includeSickDays);

  const yearEnd = useSettled(!end || isWithin(end, rangeSpan('1y', today)) ? today : end);
  const year = usePeriod('1y', yearEnd ?? today, includeSickDays);
  const yearSpan = yearEnd ? spanToRead(year) : spanEnding(today, 1);
  const yearRead = useSeriesBetween(yearSpan.from, yearSpan.to);

  // Kept apart from the period on show, so that changing the range does not scan the year again.
  const scanned = useMemo(
    () => (yearEnd ? { period: year, read: yearRead } : null),
    [yearEnd, year, yearRead],
  );

  const needed = spanToRead(period);
  const [opening] = useState(needed);
  const fromYear =
    yearRead.status === 'ready' && covers(yearSpan, needed) && !covers(opening, needed);
  const ownSpan = fromYear ? opening : needed;
  const ownRead = useSeriesBetween(ownSpan.from, ownSpan.to);

  return {
    period,
    read: fromYear ? yearRead : ownRead,
    year: scanned,
  };
}

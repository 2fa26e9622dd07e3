import { datesIn, type DateSpan, type LocalDate } from '@/core/dates';
import type { JournalEvent } from '@/core/schemas';

type Dated = Pick<JournalEvent, 'type' | 'startDate' | 'endDate'>;

/** The part of a span that an event covers, or null if it lies outside. */
export function eventSpanWithin(event: Dated, span: DateSpan): DateSpan | null {
  const from = event.startDate > span.from ? event.startDate : span.from;
  const to = event.endDate < span.to ? event.endDate : span.to;
  return from <= to ? { from, to } : null;
}

/** The days of a span that an illness covers. */
export function sickDays(events: readonly Dated[], span: DateSpan): ReadonlySet<LocalDate> {
  return new Set(
    events.flatMap((event) => {
      const covered = event.type === 'illness' && eventSpanWithin(event, span);
      return covered ? datesIn(covered) : [];
    }),
  );
}

export const latestFirst = <Event extends Dated>(events: readonly Event[]): Event[] =>
  [...events].sort((a, b) => b.startDate.localeCompare(a.startDate));

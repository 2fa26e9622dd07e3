import { windowEnding } from '@/core/chat';
import { isWithin, type DateSpan, type LocalDate } from '@/core/dates';
import { eventSpanWithin } from '@/core/events';
import type { Draft } from '@/core/records';
import type { JournalEvent, UnitSystem } from '@/core/schemas';

export interface CompanionJournal {
  profileId: string;
  units: UnitSystem;
  today: LocalDate;
  metrics: readonly Draft<'metric'>[];
  entries: readonly Draft<'entry'>[];
  events: readonly Pick<JournalEvent, 'profileId' | 'type' | 'startDate' | 'endDate'>[];
  habits: readonly Draft<'habit'>[];
  checks: readonly Draft<'habitCheck'>[];
  measurementTypes: readonly Draft<'measurementType'>[];
  measurements: readonly Draft<'measurement'>[];
  workouts: readonly Draft<'workout'>[];
  targets: readonly Draft<'workoutTarget'>[];
  messages: readonly Draft<'chatMessage'>[];
}

export type JournalWindow = CompanionJournal & { span: DateSpan };

/** One profile's last 90 days. Every fact is made from this, whatever the caller has loaded. */
export function windowOf(journal: CompanionJournal): JournalWindow {
  const { profileId, units, today } = journal;
  const span = windowEnding(today);
  const own = <R extends { profileId: string; date?: LocalDate }>(rows: readonly R[]) =>
    rows.filter((row) => row.profileId === profileId && (!row.date || isWithin(row.date, span)));
  return {
    profileId,
    units,
    today,
    span,
    metrics: own(journal.metrics),
    entries: own(journal.entries),
    events: own(journal.events).flatMap((event) => {
      const part = eventSpanWithin(event, span);
      return part ? { profileId, type: event.type, startDate: part.from, endDate: part.to } : [];
    }),
    habits: own(journal.habits),
    checks: own(journal.checks),
    measurementTypes: own(journal.measurementTypes),
    measurements: own(journal.measurements),
    workouts: own(journal.workouts),
    targets: own(journal.targets),
    messages: own(journal.messages),
  };
}

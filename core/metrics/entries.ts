import type { LocalDate } from '@/core/dates';
import { naturalId, type Draft } from '@/core/records';
import type { Source } from '@/core/schemas';

export type EntryDraft = Draft<'entry'>;

interface DayFact {
  profileId: string;
  metricId: string;
  date: LocalDate;
  source: Source;
}

/** A source's one value for a day. Every device derives the same id, so it is stored once. */
export const dayEntry = (
  { profileId, metricId, date, source }: DayFact,
  value: number | null,
): EntryDraft => ({
  id: naturalId(profileId, source, metricId, date),
  profileId,
  metricId,
  date,
  value,
  emotions: null,
  sortKey: 0,
  source,
  externalId: null,
  importId: null,
});

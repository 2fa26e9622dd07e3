import { isWithin, type DailySeries, type DateSpan } from '@/core/dates';
import { builtInMetricId, dayEntry, type BuiltInKey, type EntryDraft } from '@/core/metrics';
import { put, remove, type Edit } from '@/core/records';

/** What a device's health store holds, by metric. */
export type HealthReadings = Partial<Record<BuiltInKey, DailySeries>>;

/** One device's store, turned on for one profile. */
export interface HealthLink {
  id: string;
  profileId: string;
}

/** The edits that bring a span of the journal in line with the store. Unchanged days get none. */
export function healthEdits(
  { id, profileId }: HealthLink,
  span: DateSpan,
  readings: HealthReadings,
  entries: readonly EntryDraft[],
): Edit[] {
  const held = new Map(entries.map((entry) => [entry.id, entry.value]));

  return Object.entries(readings).flatMap(([key, series]) => {
    const metricId = builtInMetricId(profileId, key as BuiltInKey);
    // Stores answer 0 for a day on which they measured nothing.
    const days = new Map(
      [...series].filter(([date, value]) => isWithin(date, span) && Math.round(value) > 0),
    );
    const changed = [...days]
      .map(([date, value]) => ({
        ...dayEntry({ profileId, metricId, date, source: 'health_platform' }, Math.round(value)),
        externalId: `${id}/${key}/${date}`,
      }))
      .filter((entry) => held.get(entry.id) !== entry.value);

    // A refused type or a limited history looks empty too, so only a gap after a reading is a deletion.
    const [firstDay] = [...days.keys()].sort();
    const withdrawn = entries.filter(
      ({ externalId, date }) =>
        externalId?.startsWith(`${id}/${key}/`) && firstDay && date > firstDay && !days.has(date),
    );
    return [
      ...changed.map((entry) => put('entry', entry)),
      ...withdrawn.map((entry) => remove('entry', entry)),
    ];
  });
}

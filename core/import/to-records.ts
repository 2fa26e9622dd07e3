import { isProviderSource, naturalId, type Draft } from '@/core/records';

import type { Reading } from './readings';
import { forEach, type Work } from './work';

export type ReadingRow = Draft<'entry'> | Draft<'measurement'>;

export const typeOfRow = (row: ReadingRow) => ('metricId' in row ? 'entry' : 'measurement');
export const unitOfRow = (row: ReadingRow) => ('unit' in row ? row.unit : '');

/** The metric or measurement type that a row is a reading of. */
export const subjectOfRow = (row: ReadingRow): string =>
  'metricId' in row ? row.metricId : row.type;

export interface Incoming {
  row: ReadingRow;
  /** Its id in the profile that it was exported from. */
  formerId?: string;
}

const secondsOf = (time: string) =>
  time.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);

/** The records that readings stand for. Their ids follow from the file, on any device. */
export function* toRecords(
  readings: readonly Reading[],
  profileId: string,
  importId: string | null,
): Work<Incoming[]> {
  const incoming = new Map<string, Incoming>();

  function idOf({ target, date, written, place, exported }: Reading, source: string): string {
    if (!exported)
      return naturalId(profileId, source, target.id, written, ...(place ? [place] : []));
    // A source's one value for a day gets the id that the source would give it, and so is revised
    // rather than doubled when that source next reports the day.
    const isDayValue =
      target.kind === 'metric' && exported.sortKey === 0 && exported.value !== null;
    const dayId = isDayValue && naturalId(profileId, source, target.id, date);
    if (dayId && !incoming.has(dayId)) return dayId;
    return naturalId(profileId, 'exported', exported.id);
  }

  yield* forEach(readings, (reading) => {
    const { target, date, time, amount, place, exported } = reading;
    const source = exported && !isProviderSource(exported.source) ? exported.source : 'file_import';
    const id = idOf(reading, source);
    const sortKey = exported?.sortKey ?? (time ? secondsOf(time) : 0) + place;
    const externalId = exported?.externalId ?? null;
    const common = { id, profileId, date, source, sortKey, externalId, importId };
    const row: ReadingRow =
      target.kind === 'metric'
        ? {
            ...common,
            metricId: target.id,
            value: exported ? exported.value : amount.value,
            emotions: exported?.emotions ?? null,
          }
        : {
            ...common,
            type: target.id,
            value: amount.value,
            unit: amount.unit,
            time: time?.slice(0, 5) ?? null,
          };
    incoming.set(id, { row, formerId: exported?.id });
  });
  return [...incoming.values()];
}

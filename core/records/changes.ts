import type { LocalDate } from '@/core/dates';
import type { Source, Tombstone } from '@/core/schemas';

import { rulesOf, type RecordType, type Row } from './registry';

export interface Stamp {
  updatedAt: number;
  mutationId: string;
}

export type PartStamps = Partial<Record<string, number>>;

/** A record as its author writes it. The stamp is added when it is saved. */
export type Draft<T extends RecordType = RecordType> = {
  [K in T]: Omit<Row<K>, keyof Stamp | 'partStamps' | 'deleted'>;
}[T];

/** Enough of a record to find it. */
export interface RowRef {
  id: string;
  profileId?: string;
  date?: LocalDate | null;
}

/** One version of a record, as it is stored and synced. */
export interface Change {
  type: RecordType;
  row: Row | Tombstone;
}

/** A change that has no stamp yet. */
export interface Edit {
  type: RecordType;
  row: RowRef & { deleted: boolean };
}

/** A profile belongs to itself. */
export const profileIdOf = (row: RowRef): string => row.profileId ?? row.id;

export const dateOf = (row: RowRef): LocalDate | null => row.date ?? null;

export const put = <T extends RecordType>(type: T, draft: Draft<T>): Edit => ({
  type,
  row: { ...(draft as RowRef), deleted: false },
});

export const remove = (type: RecordType, row: RowRef): Edit => ({
  type,
  row: { id: row.id, profileId: profileIdOf(row), date: dateOf(row), deleted: true },
});

export const isProfileDeletion = ({ type, row }: Edit): boolean =>
  type === 'profile' && row.deleted;

const PROVIDER_SOURCES: readonly Source[] = [
  'training_platform',
  'activity_platform',
  'strength_logger',
];

export const isProviderSource = (source: Source): boolean => PROVIDER_SOURCES.includes(source);

/** Connections, chat and what providers send come down through sync; no device writes them. */
export const isServerOwned = ({ type, row }: Change): boolean =>
  rulesOf(type).serverOnly ?? ('source' in row && isProviderSource(row.source));

/** A device may delete chat messages, which is how a cleared chat stays cleared after a restore. */
export const deviceMayWrite = (change: Change, held = change): boolean =>
  (change.type === 'chatMessage' && change.row.deleted) ||
  !(isServerOwned(change) || isServerOwned(held));

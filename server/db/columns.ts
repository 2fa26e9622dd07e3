import { bigint, date, jsonb, uuid } from 'drizzle-orm/pg-core';

/** Milliseconds since 1970, as records carry them. */
export const instant = (name: string) => bigint(name, { mode: 'number' });

export const counter = (name: string) => bigint(name, { mode: 'number' }).notNull();

export const localDate = (name: string) => date(name, { mode: 'string' });

export const partStamps = () =>
  jsonb('part_stamps').$type<Record<string, number>>().notNull().default({});

export const stampColumns = () => ({
  /** The row's place in its account's history; pulls go by it. */
  seq: counter('seq'),
  updatedAt: instant('updated_at').notNull(),
  mutationId: uuid('mutation_id').notNull(),
});

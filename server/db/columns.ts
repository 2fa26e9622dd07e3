import { bigint, date, uuid } from 'drizzle-orm/pg-core';

/** Milliseconds since 1970, as records carry them. */
export const instant = (name: string) => bigint(name, { mode: 'number' });

export const counter = (name: string) => bigint(name, { mode: 'number' }).notNull();

export const localDate = (name: string) => date(name, { mode: 'string' });

export const stampColumns = () => ({
  /** The row's place in its account's history; pulls go by it. */
  seq: counter('seq'),
  updatedAt: instant('updated_at').notNull(),
  mutationId: uuid('mutation_id').notNull(),
});

import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { accounts } from '@/server/account/tables';
import { instant } from '@/server/db/columns';

export const emailLinks = pgTable('email_links', {
  tokenHash: text('token_hash').primaryKey(),
  email: text('email').notNull(),
  /** What the link may be spent on. */
  purpose: text('purpose').notNull(),
  expiresAt: instant('expires_at').notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    /** Null once the account is deleted: the hash stays, to tell its device to wipe itself. */
    accountId: uuid('account_id').references(() => accounts.id, { onDelete: 'set null' }),
    expiresAt: instant('expires_at').notNull(),
  },
  (table) => [index().on(table.accountId)],
);

export const quotas = pgTable('quotas', {
  keyHash: text('key_hash').primaryKey(),
  used: integer('used').notNull(),
  expiresAt: instant('expires_at').notNull(),
});

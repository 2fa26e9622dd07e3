import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { Account } from '@/core/account';
import type { UnitSystem } from '@/core/schemas';
import { counter, instant, partStamps, stampColumns } from '@/server/db/columns';

export const accounts = pgTable('accounts', {
  id: uuid('id').primaryKey().defaultRandom(),
  email: text('email').notNull().unique(),
  createdAt: instant('created_at').notNull(),
  premiumStatus: text('premium_status').$type<Account['premiumStatus']>().notNull().default('none'),
  premiumPeriod: text('premium_period').$type<Account['premiumPeriod']>(),
  premiumExpiresAt: instant('premium_expires_at'),
  aiConsent: boolean('ai_consent').notNull().default(false),
  /** The last place taken in this account's history. */
  seq: counter('seq').default(0),
});

/** Ids alone, so that a restore from a backup can delete these accounts again. */
export const deletedAccounts = pgTable('deleted_accounts', { id: uuid('id').primaryKey() });

export const accountRef = () =>
  uuid('account_id')
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });

export const profiles = pgTable(
  'profiles',
  {
    id: uuid('id').primaryKey(),
    accountId: accountRef(),
    ...stampColumns(),
    name: text('name').notNull(),
    birthYear: integer('birth_year'),
    pinHash: text('pin_hash'),
    pinResetAt: instant('pin_reset_at'),
    hideStreaks: boolean('hide_streaks').notNull(),
    unitSystem: text('unit_system').$type<UnitSystem>().notNull(),
    createdAt: instant('created_at').notNull(),
    partStamps: partStamps(),
  },
  (table) => [index().on(table.accountId, table.seq)],
);

export const profileRef = () =>
  uuid('profile_id')
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' });

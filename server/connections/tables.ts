import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { ConnectionProblem, ConnectionStatus } from '@/core/connections';
import type { ProviderId } from '@/core/schemas';
import { accountRef, profileRef } from '@/server/account/tables';
import { instant } from '@/server/db/columns';
import { recordTable } from '@/server/sync/record-table';

import type { SkipReason } from './provider';

const provider = () => text('provider').$type<ProviderId>().notNull();

/** What devices see of a connection. */
export const connections = recordTable('connections', {
  provider: provider(),
  status: text('status').$type<ConnectionStatus>().notNull(),
  lastSyncAt: instant('last_sync_at'),
  syncing: boolean('syncing').notNull(),
  problem: text('problem').$type<ConnectionProblem>(),
  partialAccess: boolean('partial_access').notNull(),
  unreadable: integer('unreadable').notNull(),
  withheld: integer('withheld').notNull(),
});

/** The half of a connection that never leaves the server. It has the connection's id. */
export const providerLinks = pgTable(
  'provider_links',
  {
    id: uuid('id').primaryKey(),
    accountId: accountRef(),
    profileId: profileRef(),
    provider: provider(),
    sealedCredentials: text('sealed_credentials').notNull(),
    connectedAt: instant('connected_at').notNull(),
    timeZone: text('time_zone').notNull(),
    cursor: jsonb('cursor'),
    /** Kept by record, so that reading one again does not count it again. */
    skipped: jsonb('skipped').$type<Record<string, SkipReason>>().notNull().default({}),
    /** The next sync. Null while paused. */
    dueAt: instant('due_at'),
    /** The provider has asked for no calls before this. */
    quietUntil: instant('quiet_until').notNull().default(0),
    failures: integer('failures').notNull().default(0),
    /** The one sync that may use and renew the credentials, until its lease runs out. */
    leaseId: uuid('lease_id'),
    leasedUntil: instant('leased_until').notNull().default(0),
  },
  (table) => [index().on(table.dueAt), index().on(table.accountId), index().on(table.profileId)],
);

export type Link = typeof providerLinks.$inferSelect;

export const oauthStates = pgTable('oauth_states', {
  stateHash: text('state_hash').primaryKey(),
  accountId: accountRef(),
  profileId: profileRef(),
  provider: provider(),
  expiresAt: instant('expires_at').notNull(),
});

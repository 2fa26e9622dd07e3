import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type PgBoss from 'pg-boss';

import type { Mailer } from './auth/mailer';
import type { Database, Queryable } from './db';
import type { PurchaseVerifier } from './premium/purchase-verifier';
import type { Settings } from './settings';

/** What an entry point hands to the server. */
export interface OutsideWorld {
  settings: Settings;
  now: () => number;
  purchaseVerifier: PurchaseVerifier;
}

export interface ServerContext extends OutsideWorld {
  db: Database;
  jobs: PgBoss;
  mailer: Mailer;
  log: FastifyBaseLogger;
}

/** Enough for work that also runs in a transaction, or in a command without a server. */
export interface DatabaseContext {
  db: Queryable;
  now: () => number;
}

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Adds one resource's routes and background jobs. */
export type Routes = (app: App, context: ServerContext) => void | Promise<void>;

/** An operator's command. It returns the line to print. */
export interface AdminCommand {
  usage: string;
  run: (db: Database, args: string[]) => Promise<string>;
}

import Fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import { accountRoutes } from './account/routes';
import { createMailer } from './auth/mailer';
import { authRoutes } from './auth/routes';
import { requireSessions } from './auth/sessions';
import { companionRoutes } from './companion/routes';
import { connectionRoutes } from './connections/routes';
import type { App, OutsideWorld, Routes, ServerContext } from './context';
import { inStartingTurn, migrateDatabase, openDatabase } from './db';
import { exportRoutes } from './export/routes';
import { healthRoutes } from './health/routes';
import { answerError } from './http/errors';
import { logSerializers } from './http/logging';
import { protect } from './http/protection';
import { serveWebApp } from './http/web-app';
import { startJobs } from './jobs';
import { passkeyRoutes } from './passkeys/routes';
import { premiumRoutes } from './premium/routes';
import { ensureEpoch } from './sync/epoch';
import { syncRoutes } from './sync/routes';

const RESOURCES: Routes[] = [
  healthRoutes,
  authRoutes,
  passkeyRoutes,
  accountRoutes,
  syncRoutes,
  exportRoutes,
  premiumRoutes,
  companionRoutes,
  connectionRoutes,
];

const DEFAULT_BODY_LIMIT = 64 * 1024;

/** Migrates the database and builds the server. Its routes load when it starts to listen. */
export async function createServer(world: OutsideWorld, webRoot?: string) {
  const { settings } = world;
  const app: App = Fastify({
    bodyLimit: DEFAULT_BODY_LIMIT,
    trustProxy: settings.TRUSTED_PROXIES,
    logger: { level: settings.LOG_LEVEL, serializers: logSerializers },
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(answerError);

  const report = (error: Error) => app.log.warn({ err: error }, 'database connection failed');
  const db = openDatabase(settings.DATABASE_URL, report);
  await migrateDatabase(db);
  await ensureEpoch(db);
  const jobs = await inStartingTurn(db, () => startJobs(settings.DATABASE_URL, report));
  app.addHook('onClose', async () => {
    await jobs.stop({ timeout: 10_000 });
    await db.$client.end();
  });

  const context: ServerContext = {
    ...world,
    db,
    jobs,
    mailer: createMailer(settings),
    log: app.log,
  };
  await protect(app, settings);
  await serveWebApp(app, webRoot);
  app.register(async (api: App) => {
    requireSessions(api, context);
    // Resources create their job queues, which deadlocks when two instances do it at once.
    await inStartingTurn(db, async () => {
      for (const routes of RESOURCES) {
        await api.register(async (scope: App) => routes(scope, context));
      }
    });
  });
  return { app, context };
}

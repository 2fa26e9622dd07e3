import { z } from 'zod';

import { fields } from '@/core/schemas';
import type { App } from '@/server/context';
import { createServer } from '@/server/create-server';
import { readSettings, type Environment } from '@/server/settings';

import { startAiStandIn } from './ai';
import { verifyFakePurchase } from './billing/verifier';
import { signInToDemo } from './demo';
import { inboxPage, startMailStandIn, type ReceivedMail } from './mail';
import { freePort, LOOPBACK } from './ports';
import { startProviderStandIns } from './providers';

export interface BackendOptions {
  databaseUrl: string;
  port?: number;
  /** An exported web app to serve. */
  webRoot?: string;
  /** Settings that take the place of the stand-ins'. */
  environment?: Environment;
  now?: () => number;
  onMail?: (mail: ReceivedMail) => void;
  /** Runs before the routes load, which is when hooks can be added. */
  prepare?: (app: App) => void;
}

/** The real server on loopback, with a stand-in for each outside service. */
export async function startBackend({
  databaseUrl,
  webRoot,
  now = Date.now,
  ...options
}: BackendOptions) {
  const [mail, ai, providers] = await Promise.all([
    startMailStandIn(options.onMail),
    startAiStandIn(),
    startProviderStandIns(),
  ]);
  const port = await freePort(options.port);
  const url = `http://localhost:${port}`;
  const settings = readSettings({
    SECRET_KEY: 'de'.repeat(32),
    LOG_LEVEL: 'error',
    PUBLIC_URL: url,
    ...mail.settings,
    ...ai.settings,
    ...providers.settings,
    ...options.environment,
    DATABASE_URL: databaseUrl,
  });

  const { app, context } = await createServer(
    { settings, now, purchaseVerifier: verifyFakePurchase },
    webRoot,
  );
  app.get('/dev/inbox', (_request, reply) => reply.type('text/html').send(inboxPage(mail.inbox)));
  app.post('/dev/demo', { schema: { body: z.object({ today: fields.localDate }) } }, ({ body }) =>
    signInToDemo(context, body.today),
  );
  options.prepare?.(app);
  await app.listen({ host: LOOPBACK, port });

  async function stop() {
    await app.close();
    await Promise.all([mail, ai, providers].map((standIn) => standIn.stop()));
  }
  return { url, app, context, mail, ai, providers, stop };
}

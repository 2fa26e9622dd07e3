import cors from '@fastify/cors';
import helmet from '@fastify/helmet';

import type { App } from '@/server/context';
import type { Settings } from '@/server/settings';

const YEAR_S = 365 * 24 * 60 * 60;

/** The headers that tell a browser what it may load, send and keep. */
export async function protect(app: App, settings: Settings): Promise<void> {
  const self = "'self'";
  const sentry = settings.EXPO_PUBLIC_SENTRY_DSN;
  await app.register(helmet, {
    hsts: settings.PUBLIC_URL.startsWith('https:') && { maxAge: YEAR_S },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [self],
        // React Native for Web writes its style sheet while it runs.
        styleSrc: [self, "'unsafe-inline'"],
        imgSrc: [self, 'data:', 'blob:'],
        connectSrc: [self, 'blob:', ...(sentry ? [new URL(sentry).origin] : [])],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: [self],
        frameAncestors: ["'none'"],
      },
    },
  });
  await app.register(cors, {
    origin: new URL(settings.APP_URL).origin,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after', 'content-disposition'],
    maxAge: 7200,
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
}

import path from 'node:path';

import fastifyStatic from '@fastify/static';

import type { App } from '@/server/context';

import { HttpError } from './errors';

const HASHED_FILE = /[.-][\da-f]{32}[.@]/;

/** Serves the exported web app, and its page for any address that the app's own router knows. */
export async function serveWebApp(app: App, webRoot: string | undefined): Promise<void> {
  if (webRoot) {
    await app.register(async (files) => {
      files.addHook('onSend', async (request, reply) => {
        const lasting = reply.statusCode < 400 && HASHED_FILE.test(request.url);
        reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
      });
      await files.register(fastifyStatic, { root: path.resolve(webRoot), preCompressed: true });
      files.setNotFoundHandler((request, reply) => {
        const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
        return wantsPage ? reply.sendFile('index.html') : notFound();
      });
    });
  } else {
    app.setNotFoundHandler(notFound);
  }
}

function notFound(): never {
  throw new HttpError(404, 'not_found', 'There is nothing at this address.');
}

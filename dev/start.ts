import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { startExpo } from '@/scripts/expo-cli';

import { startBackend } from './backend';
import { DEV_DATABASE_URL, ensureDatabase } from './database';
import { freePort } from './ports';

async function untilListening(url: string) {
  while (!(await fetch(url).catch(() => null))) await setTimeout(200);
}

async function main() {
  await ensureDatabase(DEV_DATABASE_URL).catch((error: NodeJS.ErrnoException) => {
    console.error(
      `Cannot use PostgreSQL (${error.message || error.code}): start it, or set DATABASE_URL=postgres://user:password@host:5432/sprigday`,
    );
    process.exit(1);
  });

  const appPort = await freePort(8081);
  const appUrl = `http://localhost:${appPort}`;
  const backend = await startBackend({
    databaseUrl: DEV_DATABASE_URL,
    port: Number(process.env.PORT ?? 4000),
    environment: { ...process.env, APP_URL: appUrl },
    onMail: ({ to, link }) => console.log(`Mail for ${to}: ${link}`),
  });
  const expo = startExpo('dev', ['start', '--localhost', '--port', String(appPort)], {
    EXPO_PUBLIC_SERVER_URL: backend.url,
    // Metro would build a whole graph for each deferred screen, which takes minutes and gigabytes.
    EXPO_NO_METRO_LAZY: '1',
  });
  void untilListening(`${appUrl}/status`).then(() =>
    console.log(`\nOpen Sprigday at ${appUrl}\nIts mail arrives at ${backend.url}/dev/inbox\n`),
  );

  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill());
  const [code] = await once(expo, 'exit');
  await backend.stop();
  process.exit(code ?? 0);
}

void main();

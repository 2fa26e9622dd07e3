import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { freePort, LOOPBACK } from '@/dev/ports';
import type { Environment } from '@/server/settings';

const FROM_SOURCE = ['--import', 'tsx', 'server/main.ts'];
const START_ATTEMPTS = 600;

/** The production server in a process of its own, with nothing but the five required settings. */
export async function startServerProcess(environment: Environment, nodeArguments = FROM_SOURCE) {
  const PORT = environment.PORT ?? String(await freePort());
  const url = `http://localhost:${PORT}`;
  const child = spawn(process.execPath, nodeArguments, {
    env: {
      NODE_ENV: 'production',
      SMTP_URL: `smtp://${LOOPBACK}:${await freePort()}`,
      SECRET_KEY: 'ab'.repeat(32),
      PUBLIC_URL: url,
      HOST: LOOPBACK,
      PORT,
      ...environment,
    },
  });
  const exit = once(child, 'exit') as Promise<[number | null]>;
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));

  /** Resolves to the exit code. */
  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return (await exit)[0];
  }

  for (let attempt = 0; attempt < START_ATTEMPTS && child.exitCode === null; attempt++) {
    if (output.includes('Server listening'))
      return { url, PORT, pid: child.pid, log: () => output, stop };
    await sleep(100);
  }
  await stop('SIGKILL');
  throw new Error(`The server did not start:\n${output}`);
}

import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

/** Keeps Expo's CLI from calling out, or advertising itself on the network. */
const QUIET = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export const startExpo = (
  project: string,
  args: string[],
  env: Record<string, string> = {},
): ChildProcess =>
  spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: project,
    env: { ...process.env, ...QUIET, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });

export async function runExpo(project: string, args: string[]): Promise<void> {
  const [code] = await once(startExpo(project, args), 'exit');
  if (code !== 0) throw new Error(`expo ${args.join(' ')} failed`);
}

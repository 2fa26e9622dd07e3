import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from './expo-cli';

const PLATFORMS = ['ios', 'android', 'web'];
const DEV_MODULE = /^(\.\.\/|\/)*dev\//;

/** The modules in the bundles under a folder, by their source maps. */
async function modulesIn(folder: string): Promise<string[]> {
  const maps = (await readdir(folder, { recursive: true })).filter((name) => name.endsWith('.map'));
  const texts = await Promise.all(maps.map((name) => readFile(path.join(folder, name), 'utf8')));
  return texts
    .flatMap((text) => (JSON.parse(text) as { sources: string[] }).sources)
    .map((source) => source.replace(process.cwd(), ''));
}

async function check(name: string, folder: string) {
  const modules = await modulesIn(folder);
  if (!modules.some((source) => /^(\.\.\/|\/)*core\/sync\//.test(source))) {
    throw new Error(`The ${name} source maps do not list Sprigday's modules`);
  }
  const strays = modules.filter((source) => DEV_MODULE.test(source));
  if (strays.length > 0) throw new Error(`The ${name} bundle holds ${strays.join(', ')}`);
  console.log(`${name}: ${modules.length} modules, none from dev/`);
}

/** Exports the production bundles, and fails if one holds a module of dev/. */
async function main() {
  const output = await mkdtemp(path.join(tmpdir(), 'sprigday-bundles-'));
  try {
    await runExpo('.', [
      'export',
      '--platform',
      'all',
      '--source-maps',
      '--no-bytecode',
      '--output-dir',
      output,
    ]);
    for (const platform of PLATFORMS)
      await check(platform, path.join(output, '_expo/static/js', platform));
    await check('server', 'dist/server');
  } finally {
    await rm(output, { recursive: true, force: true });
  }
}

void main();

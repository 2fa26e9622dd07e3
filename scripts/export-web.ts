import path from 'node:path';

import { runExpo } from './expo-cli';

async function exportWeb(project = '.', output = 'dist/web') {
  await runExpo(project, ['export', '--platform', 'web', '--output-dir', path.resolve(output)]);
}

void exportWeb(...process.argv.slice(2));

import type { AdminCommand } from './context';
import { migrateDatabase, openDatabase } from './db';
import { premiumCommands } from './premium/commands';
import { restoreCommands } from './restore/commands';
import { databaseSettings, parseSettings } from './settings';

const COMMANDS: Record<string, AdminCommand> = { ...premiumCommands, ...restoreCommands };

async function main([name = '', ...args]: string[]) {
  const command = COMMANDS[name];
  if (!command) {
    const usages = Object.values(COMMANDS).map(({ usage }) => `  npm run admin -- ${usage}`);
    throw new Error(['Usage:', ...usages].join('\n'));
  }
  const db = openDatabase(parseSettings(databaseSettings, process.env).DATABASE_URL, console.error);
  try {
    await migrateDatabase(db);
    console.log(await command.run(db, args));
  } finally {
    await db.$client.end();
  }
}

main(process.argv.slice(2)).catch((error: NodeJS.ErrnoException) => {
  console.error(error.message || error.code);
  process.exitCode = 1;
});

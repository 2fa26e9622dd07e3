import { readFile } from 'node:fs/promises';

import { fields } from '@/core/schemas';
import { eraseAccount } from '@/server/account/delete-account';
import { deletedAccounts } from '@/server/account/tables';
import type { AdminCommand } from '@/server/context';
import { startNewEpoch } from '@/server/sync/epoch';

import { withdrawAccess } from './withdraw-access';

async function readAccountIds(file: string): Promise<string[]> {
  const lines = (await readFile(file, 'utf8')).split('\n').map((line) => line.trim().toLowerCase());
  const wrong = lines.findIndex((line) => line !== '' && !fields.id.safeParse(line).success);
  if (wrong >= 0) throw new Error(`Line ${wrong + 1} of ${file} is not an account id.`);
  return lines.filter(Boolean);
}

export const restoreCommands = {
  'deleted-accounts': {
    usage: 'deleted-accounts',
    run: async (db) => (await db.select().from(deletedAccounts)).map(({ id }) => id).join('\n'),
  },
  'after-restore': {
    usage: 'after-restore <file from deleted-accounts>',
    async run(db, [file]) {
      if (!file) throw new Error('Name the file that lists the deleted accounts.');
      const ids = await readAccountIds(file);
      await db.transaction(async (tx) => {
        for (const id of ids) await eraseAccount(tx, id);
        await withdrawAccess({ db: tx, now: Date.now });
        await startNewEpoch(tx);
      });
      return `Deletions replayed: ${ids.length}. Everyone is signed out; devices send what they hold once they sign in.`;
    },
  },
} satisfies Record<string, AdminCommand>;

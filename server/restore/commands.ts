import { readFile } from 'node:fs/promises';

import { fields } from '@/core/schemas';
import { eraseAccount } from '@/server/account/delete-account';
import { accounts, deletedAccounts } from '@/server/account/tables';
import type { AdminCommand } from '@/server/context';
import { startNewEpoch } from '@/server/sync/epoch';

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
        // Consent may have been withdrawn since the backup, so everyone is asked again.
        await tx.update(accounts).set({ aiConsent: false });
        await startNewEpoch(tx);
      });
      return `Deletions replayed: ${ids.length}. Devices will send again what they hold.`;
    },
  },
} satisfies Record<string, AdminCommand>;

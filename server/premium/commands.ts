import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { DAY_MS } from '@/core/dates';
import { fields } from '@/core/schemas';
import { accounts } from '@/server/account/tables';
import type { AdminCommand } from '@/server/context';
import type { Database } from '@/server/db';

import { endPremium, grantPremium } from './set-premium';

const MAX_DAYS = 36_500;
const daysSchema = z.coerce.number().int().min(1).max(MAX_DAYS).optional();

async function accountOf(db: Database, address: string | undefined) {
  const email = fields.email.safeParse(address).data;
  if (!email) throw new Error("Give the account's email address.");
  const [account] = await db.select().from(accounts).where(eq(accounts.email, email));
  if (!account) throw new Error(`No account has the address ${email}. It must sign in once first.`);
  return account;
}

export const premiumCommands: Record<string, AdminCommand> = {
  'grant-premium': {
    usage: 'grant-premium <email> [days]',
    async run(db, [address, daysText]) {
      const days = daysSchema.safeParse(daysText);
      if (!days.success) throw new Error(`Days must be a whole number from 1 to ${MAX_DAYS}.`);
      const { id, email } = await accountOf(db, address);
      const until = days.data ? Date.now() + days.data * DAY_MS : null;
      await grantPremium({ db, now: Date.now }, id, until);
      return `${email} has Premium until ${until ? new Date(until).toISOString() : 'you end it'}.`;
    },
  },
  'end-premium': {
    usage: 'end-premium <email>',
    async run(db, [address]) {
      const { id, email, premiumStatus } = await accountOf(db, address);
      if (premiumStatus === 'none') return `${email} has never had Premium.`;
      await endPremium({ db, now: Date.now }, id);
      return `Premium has ended for ${email}.`;
    },
  },
};

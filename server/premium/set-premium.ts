import { eq } from 'drizzle-orm';

import { accounts } from '@/server/account/tables';
import { followPremium } from '@/server/connections/status';
import type { DatabaseContext } from '@/server/context';

import type { VerifiedPurchase } from './purchase-verifier';

/** The one way that an account's Premium changes. */
export async function setPremium(
  context: DatabaseContext,
  accountId: string,
  premium: VerifiedPurchase,
): Promise<void> {
  await context.db.update(accounts).set(premium).where(eq(accounts.id, accountId));
  await followPremium(context, accountId);
}

/** Premium that nobody bought has no period. Without an end it lasts until it is ended. */
export const grantPremium = (
  context: DatabaseContext,
  accountId: string,
  until: number | null = null,
) =>
  setPremium(context, accountId, {
    premiumStatus: 'active',
    premiumPeriod: null,
    premiumExpiresAt: until,
  });

export const endPremium = (context: DatabaseContext, accountId: string) =>
  setPremium(context, accountId, {
    premiumStatus: 'expired',
    premiumPeriod: null,
    premiumExpiresAt: context.now(),
  });

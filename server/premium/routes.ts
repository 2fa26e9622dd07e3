import { z } from 'zod';

import { hasPremium, type Account } from '@/core/account';
import { MINUTE_MS } from '@/core/dates';
import { spendQuota } from '@/server/auth/quota';
import type { Routes } from '@/server/context';
import { HttpError } from '@/server/http/errors';

import type { VerifiedPurchase } from './purchase-verifier';
import { setPremium } from './set-premium';

const PROOFS = { name: 'purchase-proofs', limit: 60, windowMs: 15 * MINUTE_MS };

/** A store knows nothing of an operator's grant, so its word must not cut one short. */
const grantOutlasts = (account: Account, purchase: VerifiedPurchase, now: number) =>
  account.premiumPeriod === null &&
  hasPremium(account, Math.max(now, purchase.premiumExpiresAt ?? now));

export const premiumRoutes: Routes = (app, context) => {
  app.post(
    '/premium/purchases',
    { schema: { body: z.object({ proof: z.string().min(1).max(50_000) }) } },
    async ({ account, body }) => {
      await spendQuota(context, PROOFS, account.id);
      const purchase = await context.purchaseVerifier(body.proof, account.id);
      if (!purchase) {
        throw new HttpError(
          422,
          'purchase_not_verified',
          'The store does not confirm this purchase for this account.',
        );
      }
      if (grantOutlasts(account, purchase, context.now())) return { premium: true };
      await setPremium(context, account.id, purchase);
      return { premium: hasPremium(purchase, context.now()) };
    },
  );
};

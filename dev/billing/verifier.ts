import { z } from 'zod';

import type { PurchaseVerifier } from '@/server/premium/purchase-verifier';

const receiptSchema = z.object({
  accountId: z.string(),
  premiumStatus: z.enum(['active', 'grace', 'expired']),
  premiumPeriod: z.enum(['monthly', 'yearly']),
  premiumExpiresAt: z.int(),
});

export const verifyFakePurchase: PurchaseVerifier = async (proof, forAccount) => {
  try {
    const { accountId, ...purchase } = receiptSchema.parse(JSON.parse(proof));
    return accountId === forAccount ? purchase : null;
  } catch {
    return null;
  }
};

import type { Account } from '@/core/account';

export type VerifiedPurchase = Pick<
  Account,
  'premiumStatus' | 'premiumPeriod' | 'premiumExpiresAt'
>;

/** Asks the store what a proof of purchase is worth to an account. Null means nothing. */
export type PurchaseVerifier = (
  proof: string,
  accountId: string,
) => Promise<VerifiedPurchase | null>;

/** Production has no store behind `Billing`, so no proof can be genuine. */
export const acceptNoPurchase: PurchaseVerifier = async () => null;

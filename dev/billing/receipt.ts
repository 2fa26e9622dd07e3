import { DAY_MS } from '@/core/dates';
import type { Product } from '@/services/billing';

export type Standing = 'active' | 'grace' | 'expired';

const DAYS_LEFT = { monthly: 30, yearly: 365, grace: 16, expired: 0 };

/** The fake store's proof is unsigned JSON, which only the fake verifier believes. */
export const fakeProof = (
  accountId: string,
  period: Product['period'],
  standing: Standing,
  now = Date.now(),
): string =>
  JSON.stringify({
    accountId,
    premiumStatus: standing,
    premiumPeriod: period,
    premiumExpiresAt: now + DAYS_LEFT[standing === 'active' ? period : standing] * DAY_MS,
  });

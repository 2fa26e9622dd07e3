export interface Account {
  id: string;
  email: string;
  createdAt: number;
  premiumStatus: 'none' | 'active' | 'grace' | 'expired';
  premiumPeriod: 'monthly' | 'yearly' | null;
  /** The end of paid time, grace included. Null when it does not run out. */
  premiumExpiresAt: number | null;
  aiConsent: boolean;
}

/** What every way of signing in answers. */
export interface SignedIn {
  token: string;
  account: Account;
}

export function hasPremium(
  { premiumStatus, premiumExpiresAt }: Pick<Account, 'premiumStatus' | 'premiumExpiresAt'>,
  now: number,
): boolean {
  const paying = premiumStatus === 'active' || premiumStatus === 'grace';
  return paying && (premiumExpiresAt === null || premiumExpiresAt > now);
}

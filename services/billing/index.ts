import type { Account } from '@/core/account';

export interface Product {
  id: string;
  period: NonNullable<Account['premiumPeriod']>;
  /** The price of one period, in the buyer's currency. */
  price: number;
  /** The same, as the store writes it. */
  priceText: string;
}

/** The store's word that a subscription was bought. Only the server can say what it is worth. */
export interface Entitlement {
  proof: string;
}

/** A store that sells Premium. Each call rejects when the store fails. */
export interface Billing {
  /** Empty where nothing can be bought. */
  getProducts: () => Promise<Product[]>;
  /** Shows the store's purchase sheet. Null when the person cancels. */
  purchase: (productId: string) => Promise<Entitlement | null>;
  /** Looks for an earlier purchase, and may ask the person to sign in to the store. */
  restore: () => Promise<Entitlement | null>;
  /** The latest purchase or renewal that this device knows of. It asks the person nothing. */
  getEntitlement: () => Promise<Entitlement | null>;
}

/** No store stands behind a release, so the paywall says that purchases are unavailable. */
export const unavailableBilling: Billing = {
  getProducts: async () => [],
  purchase: () => Promise.reject(new Error('Purchases are unavailable')),
  restore: async () => null,
  getEntitlement: async () => null,
};

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';

import type { Billing, Entitlement, Product } from '@/services/billing';

const PRODUCTS: Product[] = [
  { id: 'premium.monthly', period: 'monthly', price: 4.99, priceText: '€4.99' },
  { id: 'premium.yearly', period: 'yearly', price: 39.99, priceText: '€39.99' },
];

interface OpenPurchase {
  product: Product;
  resolve: (outcome: Promise<Entitlement> | null) => void;
  reject: (error: Error) => void;
}

/** The purchase whose sheet is showing. */
export const openPurchase = createStore<OpenPurchase | null>(() => null);

const PROOF_KEY = 'proof';
const ledger = () => createAsyncStorage('fake-store');

/** Outlives a sign-out, as a store's own records do. */
export async function recordProof(proof: string): Promise<Entitlement> {
  await ledger().setItem(PROOF_KEY, proof);
  return { proof };
}

async function recordedProof(): Promise<Entitlement | null> {
  const proof = await ledger().getItem(PROOF_KEY);
  return proof ? { proof } : null;
}

export const fakeBilling: Billing = {
  getProducts: async () => PRODUCTS,
  purchase: (productId) =>
    new Promise<Entitlement | null>((resolve, reject) => {
      const product = PRODUCTS.find(({ id }) => id === productId);
      if (product) openPurchase.setState({ product, resolve, reject }, true);
      else reject(new Error('The fake store has no such product'));
    }).finally(() => openPurchase.setState(null, true)),
  restore: recordedProof,
  getEntitlement: recordedProof,
};

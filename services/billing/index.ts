export type Billing = null;

export const unavailableBilling: Billing = null;

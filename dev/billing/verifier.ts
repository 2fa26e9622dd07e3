export { acceptNoPurchase as verifyFakePurchase } from '@/server/premium/purchase-verifier';

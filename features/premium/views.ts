export { Paywall } from './paywall';
export { PremiumScreen } from './premium-screen';
export { PremiumStatusRow } from './premium-status-row';

export { endPremium, grantPremium, setPremium } from './set-premium';

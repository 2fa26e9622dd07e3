export const PremiumStatusRow = () => null;

export const InsightScreen = () => null;

import { useWindowDimensions } from 'react-native';

/** On a screen this narrow, a row of touch targets needs some of the margins around it. */
export const useNarrow = (): boolean => useWindowDimensions().width < 360;

import { useWindowDimensions, type ViewStyle } from 'react-native';

import { SIZE, SPACE } from '@/constants/theme';

/** Seven days that are each wide enough for a thumb. */
const WEEK_WIDTH = 7 * SIZE.touch;

/** What a card or a sheet needs to hold a week. On a small phone that reaches into the gutters. */
export const WEEK_HOLDER_WIDTH = WEEK_WIDTH + SPACE.xxs;

/** Fills its parent, and spreads evenly over the parent's padding where that is too narrow. */
export function useWeekWide(part: 'week' | 'holder'): ViewStyle {
  const shortfall = Math.max(0, WEEK_HOLDER_WIDTH - useWindowDimensions().width);
  const wanted = part === 'week' ? WEEK_WIDTH : WEEK_HOLDER_WIDTH;
  return { alignSelf: 'center', width: '100%', minWidth: wanted - shortfall };
}

import { useWindowDimensions, View } from 'react-native';

import { Sparkline } from '@/components/chart';
import { SIZE, SPACE, type HueName } from '@/constants/theme';
import type { Point } from '@/core/body';

/** The width between a screen's gutters. Known without measuring, so cards draw in one pass. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, SIZE.column) - 2 * SPACE.gutter;
}

interface Props {
  points: readonly Point[];
  hue: HueName;
  width: number;
  height: number;
}

export function GlanceLine({ points, ...line }: Props) {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || first === last) return null;
  return (
    <View style={{ height: line.height }}>
      <Sparkline
        {...line}
        bridgeGaps
        values={new Map(points.map(({ date, value }) => [date, value]))}
        span={{ from: first.date, to: last.date }}
      />
    </View>
  );
}

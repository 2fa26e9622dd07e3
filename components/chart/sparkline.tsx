import Svg, { Path } from 'react-native-svg';

import { daysBetween } from '@/core/dates';
import { useTheme } from '@/hooks/use-theme';

import type { SparklineProps } from './chart-types';
import { dotsPath, samplesOf, strokePath, strokesOf } from './geometry';

/** The shape of a series as a single path. It decorates: the row around it gives the figures. */
export function Sparkline({
  values,
  span,
  hue,
  bridgeGaps = false,
  width = 64,
  height = 28,
}: SparklineProps) {
  const { ink } = useTheme().hues[hue];
  const samples = samplesOf(values, span);
  const logged = samples.map(({ value }) => value);
  const axis = { min: Math.min(...logged), max: Math.max(...logged) };
  const frame = { width, height, inset: 3, days: daysBetween(span.from, span.to) + 1 };
  const { strokes, lone } = strokesOf(samples, axis, frame, bridgeGaps);
  return (
    <Svg aria-hidden width={width} height={height}>
      <Path
        d={strokes.map(strokePath).join('') + dotsPath(lone)}
        fill="none"
        stroke={ink}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

import { View, type ViewStyle } from 'react-native';

import { MOTION, RADIUS } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useTheme } from '@/hooks/use-theme';

import type { ProgressTrackProps } from './progress-track';

/** A CSS transition fills it. Paper's bar would animate from script, one render a frame. */
export function ProgressTrack({ label, progress, hue = 'action', height = 8 }: ProgressTrackProps) {
  const { ink, wash } = useTheme().hues[hue];
  const percent = Math.round(100 * Math.min(Math.max(progress, 0), 1));
  const transition = {
    transitionDuration: `${useReducedMotion() ? 0 : MOTION.fillMs}ms`,
  } as ViewStyle;
  const bar = { height, borderRadius: RADIUS.round };
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[bar, { backgroundColor: wash }]}
    >
      <View style={[bar, transition, { width: `${percent}%`, backgroundColor: ink }]} />
    </View>
  );
}

import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { MOTION, RADIUS, type HueName } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useTheme } from '@/hooks/use-theme';

export interface ProgressTrackProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  hue?: HueName;
  height?: 4 | 8;
}

const PAPER_FILL_MS = 200;

export function ProgressTrack({ label, progress, hue = 'action', height = 8 }: ProgressTrackProps) {
  const { ink, wash } = useTheme().hues[hue];
  const scale = useReducedMotion() ? 0 : MOTION.fillMs / PAPER_FILL_MS;
  return (
    <View style={{ height }}>
      <ProgressBar
        aria-label={label}
        aria-valuenow={Math.round(progress * 100)}
        progress={Math.min(Math.max(progress, 0), 1)}
        color={ink}
        theme={{ animation: { scale } }}
        style={{ height, borderRadius: RADIUS.round, backgroundColor: wash }}
      />
    </View>
  );
}

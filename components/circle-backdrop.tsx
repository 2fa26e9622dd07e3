import { View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

const useStyles = themedStyles(({ hues }) => ({
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  circle: { position: 'absolute', aspectRatio: 1, borderRadius: RADIUS.round },
  green: { width: 320, top: -130, right: -110, opacity: 0.12, backgroundColor: hues.done.base },
  amber: { width: 240, top: 300, left: -150, opacity: 0.09, backgroundColor: hues.energy.base },
  blue: { width: 280, bottom: -70, right: -160, opacity: 0.07, backgroundColor: hues.water.base },
}));

export function CircleBackdrop() {
  const styles = useStyles();
  return (
    <View style={styles.backdrop}>
      <View style={[styles.circle, styles.green]} />
      <View style={[styles.circle, styles.amber]} />
      <View style={[styles.circle, styles.blue]} />
    </View>
  );
}

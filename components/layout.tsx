import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});

// A browser applies a style that is made once far faster than one written in line.
const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, { gap }])),
);

export function Column({ gap, fill, style, ...props }: Props) {
  return <View {...props} style={[fill && styles.fill, gap && gaps[gap], style]} />;
}

export function Row({
  gap = 'xs',
  fill,
  wrap,
  spread,
  style,
  ...props
}: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <View
      {...props}
      style={[
        styles.row,
        fill && styles.fill,
        wrap && styles.wrap,
        spread && styles.spread,
        gaps[gap],
        style,
      ]}
    />
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().hairline }} />;
}

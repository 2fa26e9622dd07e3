import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/theme';

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.xs,
  },
});

/** Text at both ends of a line. Where they do not fit, the second goes straight below the first. */
export const TwoEnds = ({ style, ...props }: ViewProps) => (
  <View {...props} style={[styles.line, style]} />
);

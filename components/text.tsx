import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { colorOf, TYPE, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  centered?: boolean;
}

const variants = StyleSheet.create(TYPE);
const styles = StyleSheet.create({
  wrapping: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});

export function Text({ variant = 'body', tone = 'main', centered, style, ...props }: Props) {
  const color = colorOf(useTheme(), tone);
  return (
    <NativeText
      {...props}
      style={[variants[variant], styles.wrapping, centered && styles.centered, { color }, style]}
    />
  );
}

/** A heading for screen readers too: level 1 names the screen, level 2 a card or a section. */
export function Heading({ level = 2, ...props }: Props & { level?: 1 | 2 | 3 }) {
  return <Text role="heading" aria-level={level} variant="heading" {...props} />;
}
